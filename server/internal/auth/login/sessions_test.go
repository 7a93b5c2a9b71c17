package login_test

import (
	"crypto/rand"
	"crypto/rsa"
	"net/http"
	"net/url"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"deskrover/server/internal/apitest"
	"deskrover/server/internal/servertest"
)

const day = 24 * time.Hour

func TestExpiredAccessTokenIsRefused(t *testing.T) {
	t.Parallel()
	server := servertest.StartServer(t)
	token := server.SignIn(server.CreateUser())

	server.AdvanceClock(11 * time.Minute)

	requireUnauthenticated(t, server, token.AccessToken)
}

func TestAccessTokenOfAnotherIssuerIsRefused(t *testing.T) {
	t.Parallel()
	otherServer := servertest.StartServer(t)

	token := otherServer.SignIn(otherServer.CreateUser())

	requireUnauthenticated(t, servertest.StartServer(t), token.AccessToken)
}

func TestAccessTokenWithForeignOrNoSignatureIsRefused(t *testing.T) {
	t.Parallel()
	server := servertest.StartServer(t)
	claims := jwt.MapClaims{}
	_, _, err := jwt.NewParser().ParseUnverified(server.SignIn(server.CreateUser()).AccessToken, claims)
	require.NoError(t, err)
	foreignKey, err := rsa.GenerateKey(rand.Reader, 2048)
	require.NoError(t, err)

	for method, key := range map[jwt.SigningMethod]any{
		jwt.SigningMethodRS256: foreignKey,
		jwt.SigningMethodNone:  jwt.UnsafeAllowNoneSignatureType,
	} {
		accessToken, err := jwt.NewWithClaims(method, claims).SignedString(key)
		require.NoError(t, err)

		requireUnauthenticated(t, server, accessToken)
	}
}

func TestIDTokenIsRefusedAsAccessToken(t *testing.T) {
	t.Parallel()
	server := servertest.StartServer(t)

	token := server.SignIn(server.CreateUser())

	requireUnauthenticated(t, server, token.Extra("id_token").(string))
}

func TestRefreshRotatesTheTokenAndOmitsTheIDToken(t *testing.T) {
	t.Parallel()
	server := servertest.StartServer(t)
	token := server.SignIn(server.CreateUser())

	refreshed := requireRefresh(t, server, token)

	assert.NotEqual(t, token.RefreshToken, refreshed.RefreshToken)
	assert.Nil(t, refreshed.Extra("id_token"))
}

func TestSessionSurvivesLostRefreshResponses(t *testing.T) {
	t.Parallel()
	server := servertest.StartServer(t)
	token := server.SignIn(server.CreateUser())
	for _, retryDelay := range []time.Duration{16 * time.Second, 3 * day} {
		requireRefresh(t, server, token)
		server.AdvanceClock(retryDelay)
	}

	retried := requireRefresh(t, server, token)

	requireRefresh(t, server, retried)
}

func TestReplayedOldRefreshTokenEndsTheSession(t *testing.T) {
	t.Parallel()
	server := servertest.StartServer(t)
	oldToken := server.SignIn(server.CreateUser())
	currentToken := requireRefresh(t, server, requireRefresh(t, server, oldToken))

	_, err := server.RefreshTokens(oldToken)

	requireInvalidGrant(t, err)
	requireSessionEnded(t, server, currentToken)
}

func TestSessionEndsOnlyAfter90IdleDays(t *testing.T) {
	t.Parallel()
	server := servertest.StartServer(t)
	token := server.SignIn(server.CreateUser())
	for range 2 {
		server.AdvanceClock(89 * day)
		token = requireRefresh(t, server, token)
	}

	server.AdvanceClock(91 * day)

	requireSessionEnded(t, server, token)
}

func TestRevokeEndsOnlyThatSession(t *testing.T) {
	t.Parallel()
	server := servertest.StartServer(t)
	email := server.CreateUser()
	phoneToken, tabletToken := server.SignIn(email), server.SignIn(email)

	for _, token := range []string{phoneToken.RefreshToken, "unknown"} {
		page := servertest.NewBrowser(t).SendRequest(http.MethodPost, server.URL+"/oauth/revoke", url.Values{"token": {token}})
		assert.Equal(t, http.StatusOK, page.Status)
	}

	requireSessionEnded(t, server, phoneToken)
	requireRefresh(t, server, tabletToken)
}

func TestSignOutOnAllDevicesEndsOnlyThatUsersSessions(t *testing.T) {
	t.Parallel()
	server := servertest.StartServer(t)
	email := server.CreateUser()
	phoneToken, tabletToken, otherUserToken := server.SignIn(email), server.SignIn(email), server.SignIn(server.CreateUser())

	apitest.RequireStatus(t, server.NewAPIClient(phoneToken).Delete("/me/sessions"), http.StatusNoContent)

	requireSessionEnded(t, server, phoneToken)
	requireSessionEnded(t, server, tabletToken)
	requireRefresh(t, server, otherUserToken)
}
