package servertest

import (
	"crypto/rand"
	"testing"

	"github.com/coreos/go-oidc/v3/oidc"
	"github.com/stretchr/testify/require"
	"golang.org/x/oauth2"

	"deskrover/server/internal/apitest"
)

// Client acts as the app. It is built from go-oidc and oauth2, and shares no code with the provider.
type Client struct {
	URL      string
	Provider *oidc.Provider
	OAuth    oauth2.Config
	t        *testing.T
}

// Login is one authorization request, open in a new browser.
type Login struct {
	Page         *Page
	State        string
	Nonce        string
	CodeVerifier string
	client       *Client
}

// NewClient discovers the server at issuer.
func NewClient(t *testing.T, issuer string) *Client {
	t.Helper()
	provider, err := oidc.NewProvider(t.Context(), issuer)
	require.NoError(t, err)
	endpoint := provider.Endpoint()
	endpoint.AuthStyle = oauth2.AuthStyleInParams
	return &Client{URL: issuer, Provider: provider, t: t, OAuth: oauth2.Config{
		ClientID:    "deskrover-app",
		Endpoint:    endpoint,
		RedirectURL: "app.deskrover.auth:/callback",
		Scopes:      []string{oidc.ScopeOpenID},
	}}
}

// StartLogin opens the hosted login. An option overrides a parameter of the request.
func (c *Client) StartLogin(options ...oauth2.AuthCodeOption) *Login {
	c.t.Helper()
	login := &Login{State: rand.Text(), Nonce: rand.Text(), CodeVerifier: oauth2.GenerateVerifier(), client: c}
	defaults := []oauth2.AuthCodeOption{oidc.Nonce(login.Nonce), oauth2.S256ChallengeOption(login.CodeVerifier)}
	login.Page = NewBrowser(c.t).OpenURL(c.OAuth.AuthCodeURL(login.State, append(defaults, options...)...))
	return login
}

// SignIn completes a login with Password.
func (c *Client) SignIn(email string) *oauth2.Token {
	c.t.Helper()
	login := c.StartLogin()
	return login.RequireTokens(login.SubmitPassword(email, Password))
}

// RefreshTokens sends a refresh grant.
func (c *Client) RefreshTokens(token *oauth2.Token) (*oauth2.Token, error) {
	return c.OAuth.TokenSource(c.t.Context(), &oauth2.Token{RefreshToken: token.RefreshToken}).Token()
}

// NewAPIClient returns a client that sends token's access token.
func (c *Client) NewAPIClient(token *oauth2.Token) *apitest.Client {
	c.t.Helper()
	return apitest.NewRemoteClient(c.t, c.URL, token.AccessToken)
}

// SubmitPassword submits the sign-in form.
func (l *Login) SubmitPassword(email, password string) *Page {
	l.client.t.Helper()
	return l.Page.SubmitForm("Sign in", Fields{"email": email, "password": password})
}

// ExchangeCode exchanges the code of a redirect to the app.
func (l *Login) ExchangeCode(redirect *Page) (*oauth2.Token, error) {
	t := l.client.t
	t.Helper()
	require.Equal(t, l.State, redirect.AppParameters.Get("state"), "expected a redirect to the app, got: %s", redirect.Text)
	return l.client.OAuth.Exchange(t.Context(), redirect.AppParameters.Get("code"), oauth2.VerifierOption(l.CodeVerifier))
}

// RequireTokens is ExchangeCode for an exchange that must succeed.
func (l *Login) RequireTokens(redirect *Page) *oauth2.Token {
	l.client.t.Helper()
	token, err := l.ExchangeCode(redirect)
	require.NoError(l.client.t, err, redirect.AppParameters)
	return token
}
