package login_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"deskrover/server/internal/apitest"
	"deskrover/server/internal/servertest"
)

const invalidCodeText = "This code is wrong or has expired."

func requestSignUp(login *servertest.Login, email string) *servertest.Page {
	return login.Page.FollowLink("Create an account").SubmitForm("Send code", servertest.Fields{"email": email})
}

func confirmSignUp(page *servertest.Page, code string) *servertest.Page {
	return page.SubmitForm("Create account", servertest.Fields{"code": code, "displayName": " Night Shift ", "password": servertest.Password})
}

func TestInvitedAddressSignsUpWithTheMailedCode(t *testing.T) {
	server := servertest.StartServer(t)
	email, login := servertest.GenerateEmail(), server.StartLogin()
	owner := server.NewAPIClient(server.SignIn(server.CreateUser())).CreateWorkspace("Ops")
	owner.CreateRecord("/invitations", apitest.Body{"email": strings.ToUpper(email), "role": "admin"})
	server.Inbox.WaitForMail(email)

	page := requestSignUp(login, email)
	token := login.RequireTokens(confirmSignUp(page, server.Inbox.WaitForCode(email)))

	user := server.NewAPIClient(token).User
	assert.Equal(t, "Night Shift", user.DisplayName)
	assert.Equal(t, user.ID, server.NewAPIClient(server.SignIn(email)).User.ID)
}

func TestSignUpPageRevealsNothingAndOnlyAnAllowedAddressGetsACode(t *testing.T) {
	server := servertest.StartServer(t, allowExampleDomain)
	uninvitedEmail, existingEmail, allowedEmail := "visitor@sub.example.test", server.CreateUser(), servertest.GenerateEmail()

	for _, email := range []string{uninvitedEmail, existingEmail, allowedEmail} {
		page := requestSignUp(server.StartLogin(), email)
		assert.Equal(t, http.StatusOK, page.Status)
		assert.Contains(t, page.Text, "If "+email+" can sign up here, a code is on its way.")
	}

	assert.Equal(t, "You already have a Deskrover account", server.Inbox.WaitForMail(existingEmail).Subject)
	assert.Equal(t, "Confirm your email address for Deskrover", server.Inbox.WaitForMail(allowedEmail).Subject)
	server.Stop()
	_, isMailed := server.Inbox.DequeueMail(uninvitedEmail)
	assert.False(t, isMailed)
}

func TestInvalidFieldsKeepTheCodeUsable(t *testing.T) {
	server := servertest.StartServer(t, allowExampleDomain)
	email := servertest.GenerateEmail()
	page := requestSignUp(server.StartLogin(), email)
	code := server.Inbox.WaitForCode(email)

	page = page.SubmitForm("Create account", servertest.Fields{"code": code[:3] + " " + code[3:], "displayName": " ", "password": "too short"})

	assert.Contains(t, page.Text, "Enter your name, in up to 80 characters.")
	assert.Contains(t, page.Text, "Use 12 to 256 characters.")
	assert.NotEmpty(t, confirmSignUp(page, page.GetFieldValue("code")).AppParameters.Get("code"))
}

func TestCodeExpiresAfter15Minutes(t *testing.T) {
	server := servertest.StartServer(t, allowExampleDomain)
	email := servertest.GenerateEmail()
	page := requestSignUp(server.StartLogin(), email)
	code := server.Inbox.WaitForCode(email)

	server.AdvanceClock(15 * time.Minute)

	assert.Contains(t, confirmSignUp(page, code).Text, invalidCodeText)
}

func TestNewCodeDoesNotResetTheLimitOnWrongCodes(t *testing.T) {
	server := servertest.StartServer(t, allowExampleDomain)
	email := servertest.GenerateEmail()
	page := requestSignUp(server.StartLogin(), email)
	server.Inbox.WaitForCode(email)
	for range 15 {
		require.Contains(t, confirmSignUp(page, "wrong").Text, invalidCodeText)
	}

	page = page.SubmitForm("Send a new code", nil)

	assert.Contains(t, confirmSignUp(page, server.Inbox.WaitForCode(email)).Text, "Too many attempts. Try again in 24 hours.")
}

func TestSixthCodeRequestInAnHourIsRefused(t *testing.T) {
	t.Parallel()
	page := requestSignUp(servertest.StartServer(t).StartLogin(), servertest.GenerateEmail())
	for range 4 {
		require.Equal(t, http.StatusOK, page.SubmitForm("Send a new code", nil).Status)
	}

	assert.Equal(t, http.StatusTooManyRequests, page.SubmitForm("Send a new code", nil).Status)
}
