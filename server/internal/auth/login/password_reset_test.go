package login_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"deskrover/server/internal/servertest"
)

const newPassword = "another long password"

func requestReset(login *servertest.Login, email string) *servertest.Page {
	return login.Page.FollowLink("Forgot your password?").SubmitForm("Send code", servertest.Fields{"email": email})
}

func confirmReset(page *servertest.Page, code string) *servertest.Page {
	return page.SubmitForm("Save and sign in", servertest.Fields{"code": code, "password": newPassword})
}

func TestResetReplacesThePasswordAndEndsSessions(t *testing.T) {
	server := servertest.StartServer(t)
	email, login := server.CreateUser(), server.StartLogin()
	oldToken := server.SignIn(email)
	page := requestReset(login, email)

	newToken := login.RequireTokens(confirmReset(page, server.Inbox.WaitForCode(email)))

	requireSessionEnded(t, server, oldToken)
	requireRefresh(t, server, newToken)
	assert.Equal(t, http.StatusUnprocessableEntity, login.SubmitPassword(email, servertest.Password).Status)
	assert.Equal(t, http.StatusSeeOther, login.SubmitPassword(email, newPassword).Status)
}

func TestResetCodeWorksOnce(t *testing.T) {
	server := servertest.StartServer(t)
	email := server.CreateUser()
	page := requestReset(server.StartLogin(), email)
	code := server.Inbox.WaitForCode(email)

	firstUsePage, secondUsePage := confirmReset(page, code), confirmReset(page, code)

	assert.NotEmpty(t, firstUsePage.AppParameters.Get("code"))
	assert.Contains(t, secondUsePage.Text, invalidCodeText)
}

func TestResetCodeIsRefusedForAnotherAddress(t *testing.T) {
	server := servertest.StartServer(t)
	email := server.CreateUser()
	page := requestReset(server.StartLogin(), email)
	code := server.Inbox.WaitForCode(email)

	page = page.SubmitForm("Save and sign in", servertest.Fields{"email": server.CreateUser(), "code": code, "password": newPassword})

	assert.Contains(t, page.Text, invalidCodeText)
}

func TestResetPageRevealsNothingAboutTheAddress(t *testing.T) {
	t.Parallel()
	server := servertest.StartServer(t)
	for _, email := range []string{server.CreateUser(), servertest.GenerateEmail()} {
		page := requestReset(server.StartLogin(), email)

		assert.Equal(t, http.StatusOK, page.Status)
		assert.Contains(t, page.Text, "If "+email+" has an account, a code is on its way.")
	}
}
