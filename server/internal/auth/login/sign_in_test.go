package login_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"deskrover/server/internal/servertest"
)

func TestSignInIgnoresCaseAndSurroundingSpacesOfTheAddress(t *testing.T) {
	t.Parallel()
	server := servertest.StartServer(t)
	email := server.CreateUser()

	token := server.SignIn(" " + strings.ToUpper(email) + " ")

	assert.Equal(t, email, server.NewAPIClient(token).User.Email)
}

func TestWrongPasswordAndUnknownAddressGetTheSameAnswer(t *testing.T) {
	t.Parallel()
	server := servertest.StartServer(t)
	for _, email := range []string{server.CreateUser(), servertest.GenerateEmail()} {
		page := server.StartLogin().SubmitPassword(email, "wrong password")

		assert.Equal(t, http.StatusUnprocessableEntity, page.Status)
		assert.Contains(t, page.Text, "The email address or password is wrong.")
		assert.Equal(t, email, page.GetFieldValue("email"))
		assert.Empty(t, page.GetFieldValue("password"))
	}
}

func TestInvalidAddressStaysTextInItsField(t *testing.T) {
	t.Parallel()

	page := servertest.StartServer(t).StartLogin().SubmitPassword(`"><b>admin`, servertest.Password)

	assert.Contains(t, page.Text, "Enter an address like name@company.com.")
	assert.Equal(t, `"><b>admin`, page.GetFieldValue("email"))
}

func TestPasswordLimitHoldsAcrossReplicasFor15Minutes(t *testing.T) {
	t.Parallel()
	replicas := []*servertest.Server{servertest.StartServer(t), servertest.StartServer(t)}
	email := replicas[0].CreateUser()
	for index := range 10 {
		page := replicas[index%2].StartLogin().SubmitPassword(email, "wrong password")
		require.Equal(t, http.StatusUnprocessableEntity, page.Status)
	}

	limitedPage := replicas[0].StartLogin().SubmitPassword(email, servertest.Password)
	replicas[0].AdvanceClock(15 * time.Minute)
	laterPage := replicas[0].StartLogin().SubmitPassword(email, servertest.Password)

	assert.Equal(t, http.StatusTooManyRequests, limitedPage.Status)
	assert.Regexp(t, `Too many attempts\. Try again in \d+ minutes\.`, limitedPage.Text)
	assert.Equal(t, http.StatusSeeOther, laterPage.Status)
}

func TestClientLimitAppliesToOneIPAddress(t *testing.T) {
	t.Parallel()
	server := servertest.StartServer(t)
	email, unknownEmail, login := server.CreateUser(), servertest.GenerateEmail(), server.StartLogin()
	for range 300 {
		login.SubmitPassword(unknownEmail, "wrong password")
	}

	assert.Equal(t, http.StatusTooManyRequests, login.SubmitPassword(email, servertest.Password).Status)
	assert.Equal(t, http.StatusSeeOther, server.StartLogin().SubmitPassword(email, servertest.Password).Status)
}

func TestCrossSiteFormPostIsRefused(t *testing.T) {
	t.Parallel()
	server := servertest.StartServer(t)
	page := server.StartLogin().Page
	page.Browser.Header.Set("Sec-Fetch-Site", "cross-site")

	for _, path := range passwordFormPaths {
		response := page.Browser.SendRequest(http.MethodPost, server.URL+path+"?"+page.URL.RawQuery, nil)

		assert.Equal(t, http.StatusForbidden, response.Status, path)
	}
}

func TestOversizedFormIsRefused(t *testing.T) {
	t.Parallel()

	page := servertest.StartServer(t).StartLogin().SubmitPassword(servertest.GenerateEmail(), strings.Repeat("p", 20_000))

	assert.Equal(t, http.StatusRequestEntityTooLarge, page.Status)
}

func TestLoginPageForbidsFramingAndCaching(t *testing.T) {
	t.Parallel()

	header := servertest.StartServer(t).StartLogin().Page.Header

	assert.Equal(t, "DENY", header.Get("X-Frame-Options"))
	assert.Equal(t, "no-store", header.Get("Cache-Control"))
	assert.Contains(t, header.Get("Content-Security-Policy"), "frame-ancestors 'none'; form-action 'self' app.deskrover.auth:")
}

func TestPageAssetsAreServed(t *testing.T) {
	t.Parallel()
	server := servertest.StartServer(t)
	for name, expectedType := range map[string]string{"style.css": "text/css", "logo.svg": "image/svg+xml", "manrope.woff2": "font/woff2"} {
		response := servertest.NewBrowser(t).OpenURL(server.URL + "/oauth/assets/" + name)

		assert.Contains(t, response.Header.Get("Content-Type"), expectedType)
	}
}
