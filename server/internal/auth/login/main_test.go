package login_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"
	"golang.org/x/oauth2"

	"deskrover/server/api"
	"deskrover/server/internal/apitest"
	"deskrover/server/internal/app"
	"deskrover/server/internal/database/databasetest"
	"deskrover/server/internal/servertest"
)

var passwordFormPaths = []string{"/oauth/sign-in", "/oauth/sign-up", "/oauth/sign-up/confirm", "/oauth/reset", "/oauth/reset/confirm"}

func TestMain(m *testing.M) {
	databasetest.RunTests(m)
}

func allowExampleDomain(options *app.ServerOptions) {
	options.Auth.SignUpEmailDomains = []string{"example.test"}
}

func requireInvalidGrant(t *testing.T, err error) {
	t.Helper()
	var retrieveError *oauth2.RetrieveError
	require.ErrorAs(t, err, &retrieveError)
	require.Equal(t, http.StatusBadRequest, retrieveError.Response.StatusCode)
	require.Equal(t, "invalid_grant", retrieveError.ErrorCode)
}

func requireUnauthenticated(t *testing.T, server *servertest.Server, accessToken string) {
	t.Helper()
	response := apitest.NewRemoteClient(t, server.URL, accessToken).Get("/me")
	apitest.RequireError(t, response, http.StatusUnauthorized, api.ErrorCodeUnauthenticated)
}

func requireSessionEnded(t *testing.T, server *servertest.Server, token *oauth2.Token) {
	t.Helper()
	requireUnauthenticated(t, server, token.AccessToken)
	_, err := server.RefreshTokens(token)
	requireInvalidGrant(t, err)
}

func requireRefresh(t *testing.T, server *servertest.Server, token *oauth2.Token) *oauth2.Token {
	t.Helper()
	refreshed, err := server.RefreshTokens(token)
	require.NoError(t, err)
	apitest.RequireStatus(t, server.NewAPIClient(refreshed).Get("/me"), http.StatusOK)
	return refreshed
}
