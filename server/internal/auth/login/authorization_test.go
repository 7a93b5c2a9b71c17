package login_test

import (
	"net/http"
	"net/url"
	"strings"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/coreos/go-oidc/v3/oidc"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/oauth2"

	"deskrover/server/internal/servertest"
)

func TestIndependentClientCompletesTheFlow(t *testing.T) {
	t.Parallel()
	server := servertest.StartServer(t)
	email, login := server.CreateUser(), server.StartLogin()

	token := login.RequireTokens(login.SubmitPassword(email, servertest.Password))

	verifier := server.Provider.Verifier(&oidc.Config{ClientID: "deskrover-app"})
	idToken, err := verifier.Verify(t.Context(), token.Extra("id_token").(string))
	require.NoError(t, err)
	user := server.NewAPIClient(token).User
	assert.Equal(t, login.Nonce, idToken.Nonce)
	assert.Equal(t, user.ID.String(), idToken.Subject)
	assert.Equal(t, email, user.Email)
}

func TestDiscoveryIdentifiesDeskrover(t *testing.T) {
	t.Parallel()
	var document map[string]any

	require.NoError(t, servertest.StartServer(t).Provider.Claims(&document))

	assert.EqualValues(t, 1, document["deskrover_api_version"])
	assert.Equal(t, []any{"S256"}, document["code_challenge_methods_supported"])
}

func TestAuthorizeNeverRedirectsToForeignURIOrForUnknownClient(t *testing.T) {
	t.Parallel()
	server := servertest.StartServer(t)
	for _, parameter := range [][2]string{
		{"redirect_uri", "other.app:/callback"},
		{"redirect_uri", "app.deskrover.auth:/callback/other"},
		{"redirect_uri", ""},
		{"client_id", "other-app"},
	} {
		page := server.StartLogin(oauth2.SetAuthURLParam(parameter[0], parameter[1])).Page

		assert.Equal(t, http.StatusBadRequest, page.Status, parameter)
		assert.Contains(t, page.Text, "This sign-in link doesn't work")
	}
}

func TestAuthorizeReportsInvalidRequestToTheApp(t *testing.T) {
	t.Parallel()
	server := servertest.StartServer(t)
	for _, testCase := range []struct{ name, value, expectedError string }{
		{"code_challenge", "", "invalid_request"},
		{"code_challenge_method", "plain", "invalid_request"},
		{"nonce", strings.Repeat("n", 513), "invalid_request"},
		{"response_type", "token", "unsupported_response_type"},
		{"scope", "email", "invalid_scope"},
		{"prompt", "none", "login_required"},
	} {
		login := server.StartLogin(oauth2.SetAuthURLParam(testCase.name, testCase.value))

		assert.Equal(t, testCase.expectedError, login.Page.AppParameters.Get("error"), testCase.name)
		assert.Equal(t, login.State, login.Page.AppParameters.Get("state"))
	}
}

func TestAuthorizeAcceptsFormPost(t *testing.T) {
	t.Parallel()
	server := servertest.StartServer(t)
	email, login := server.CreateUser(), server.StartLogin()

	login.Page = login.Page.Browser.SendRequest(http.MethodPost, server.URL+"/oauth/authorize", login.Page.URL.Query())

	assert.NotEmpty(t, login.RequireTokens(login.SubmitPassword(email, servertest.Password)).RefreshToken)
}

func TestExchangeRefusesMismatchedOrLateRequest(t *testing.T) {
	t.Parallel()
	for name, alterExchange := range map[string]func(*servertest.Server, *servertest.Login){
		"wrong verifier":     func(_ *servertest.Server, login *servertest.Login) { login.CodeVerifier = oauth2.GenerateVerifier() },
		"missing verifier":   func(_ *servertest.Server, login *servertest.Login) { login.CodeVerifier = "" },
		"other redirect URI": func(server *servertest.Server, _ *servertest.Login) { server.OAuth.RedirectURL = "other.app:/callback" },
		"expired code":       func(server *servertest.Server, _ *servertest.Login) { server.AdvanceClock(6 * time.Minute) },
	} {
		t.Run(name, func(t *testing.T) {
			server := servertest.StartServer(t)
			login := server.StartLogin()
			redirect := login.SubmitPassword(server.CreateUser(), servertest.Password)
			alterExchange(server, login)

			_, err := login.ExchangeCode(redirect)

			requireInvalidGrant(t, err)
		})
	}
}

func TestReusedCodeIsRefusedAndEndsItsSession(t *testing.T) {
	t.Parallel()
	server := servertest.StartServer(t)
	login := server.StartLogin()
	redirect := login.SubmitPassword(server.CreateUser(), servertest.Password)
	token := login.RequireTokens(redirect)

	_, err := login.ExchangeCode(redirect)

	requireInvalidGrant(t, err)
	requireSessionEnded(t, server, token)
}

func TestOneOfParallelExchangesSucceeds(t *testing.T) {
	t.Parallel()
	server := servertest.StartServer(t)
	login := server.StartLogin()
	redirect := login.SubmitPassword(server.CreateUser(), servertest.Password)
	var successCount atomic.Int64
	var group sync.WaitGroup

	for range 8 {
		group.Go(func() {
			if _, err := login.ExchangeCode(redirect); err == nil {
				successCount.Add(1)
			}
		})
	}
	group.Wait()

	assert.EqualValues(t, 1, successCount.Load())
}

func TestTokenEndpointNamesTheProtocolError(t *testing.T) {
	t.Parallel()
	server := servertest.StartServer(t)
	for expectedError, form := range map[string]url.Values{
		"invalid_client":         {"client_id": {"other-app"}, "grant_type": {"refresh_token"}},
		"unsupported_grant_type": {"client_id": {"deskrover-app"}, "grant_type": {"password"}},
		"invalid_grant":          {"client_id": {"deskrover-app"}, "grant_type": {"refresh_token"}},
	} {
		page := servertest.NewBrowser(t).SendRequest(http.MethodPost, server.URL+"/oauth/token", form)

		assert.Equal(t, http.StatusBadRequest, page.Status)
		assert.Contains(t, page.Text, `"error":"`+expectedError+`"`)
	}
}
