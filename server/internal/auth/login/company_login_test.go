package login_test

import (
	"crypto/rand"
	"maps"
	"net/http"
	"testing"

	"github.com/golang-jwt/jwt/v5"
	"github.com/oauth2-proxy/mockoidc"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/oauth2"

	"deskrover/server/internal/app"
	"deskrover/server/internal/config"
	"deskrover/server/internal/servertest"
)

type companyServer struct {
	*servertest.Server
	provider *mockoidc.MockOIDC
}

// companyUser adds arbitrary claims to mockoidc's ID token.
type companyUser struct {
	*mockoidc.MockUser
	claims jwt.MapClaims
}

func (user companyUser) Claims(_ []string, base *mockoidc.IDTokenClaims) (jwt.Claims, error) {
	claims := jwt.MapClaims{"iss": base.Issuer, "aud": base.Audience, "exp": base.ExpiresAt, "sub": rand.Text(), "nonce": base.Nonce}
	maps.Copy(claims, user.claims)
	return claims, nil
}

func startCompanyServer(t *testing.T) companyServer {
	t.Helper()
	provider, err := mockoidc.Run()
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, provider.Shutdown()) })
	return companyServer{provider: provider, Server: servertest.StartServer(t, allowExampleDomain, func(options *app.ServerOptions) {
		options.Auth.CompanyProvider = config.CompanyProvider{
			IssuerURL: provider.Issuer(), ClientID: provider.ClientID, ClientSecret: provider.ClientSecret,
		}
	})}
}

func (s companyServer) startCompanyLogin(claims jwt.MapClaims) (*servertest.Login, *servertest.Page) {
	s.provider.QueueUser(companyUser{mockoidc.DefaultUser(), claims})
	login := s.StartLogin()
	return login, login.Page.FollowLink("Continue with company account")
}

func (s companyServer) signInWithClaims(claims jwt.MapClaims) *oauth2.Token {
	login, redirect := s.startCompanyLogin(claims)
	return login.RequireTokens(redirect)
}

func TestCompanySignInCreatesAnAccountForAnAllowedAddress(t *testing.T) {
	t.Parallel()
	server, email := startCompanyServer(t), servertest.GenerateEmail()

	token := server.signInWithClaims(jwt.MapClaims{"email": email, "email_verified": true, "name": "Site Admin"})

	user := server.NewAPIClient(token).User
	assert.Equal(t, email, user.Email)
	assert.Equal(t, "Site Admin", user.DisplayName)
}

func TestVerifiedAddressLinksToTheExistingAccount(t *testing.T) {
	t.Parallel()
	server := startCompanyServer(t)
	for _, verificationClaim := range []string{"email_verified", "xms_edov"} {
		token := server.signInWithClaims(jwt.MapClaims{"email": server.CreateUser(), verificationClaim: true, "name": "Site Admin"})

		assert.Equal(t, "Network Admin", server.NewAPIClient(token).User.DisplayName)
	}
}

func TestKnownSubjectKeepsItsAccountWhenItsAddressChanges(t *testing.T) {
	t.Parallel()
	server := startCompanyServer(t)
	email := server.CreateUser()
	server.signInWithClaims(jwt.MapClaims{"sub": "renamed", "email": email, "email_verified": true})

	token := server.signInWithClaims(jwt.MapClaims{"sub": "renamed", "email": server.CreateUser(), "email_verified": true})

	assert.Equal(t, email, server.NewAPIClient(token).User.Email)
}

func TestUnverifiedAddressLinksOnlyWithTheMailedCode(t *testing.T) {
	server := startCompanyServer(t)
	email := server.CreateUser()

	login, page := server.startCompanyLogin(jwt.MapClaims{"email": email})

	assert.Contains(t, page.SubmitForm("Confirm and sign in", servertest.Fields{"code": "wrong"}).Text, invalidCodeText)
	redirect := page.SubmitForm("Confirm and sign in", servertest.Fields{"code": server.Inbox.WaitForCode(email)})
	assert.Equal(t, email, server.NewAPIClient(login.RequireTokens(redirect)).User.Email)
}

func TestMailedCodeDoesNotLinkAnotherSubject(t *testing.T) {
	server := startCompanyServer(t)
	email := server.CreateUser()
	_, otherSubjectPage := server.startCompanyLogin(jwt.MapClaims{"email": email, "email_verified": false})
	server.Inbox.WaitForCode(email)
	server.startCompanyLogin(jwt.MapClaims{"email": email, "email_verified": "false"})

	page := otherSubjectPage.SubmitForm("Confirm and sign in", servertest.Fields{"code": server.Inbox.WaitForCode(email)})

	assert.Contains(t, page.Text, invalidCodeText)
}

func TestRefusedCompanyUserReturnsToTheAppWithTheReason(t *testing.T) {
	t.Parallel()
	server := startCompanyServer(t)
	for expectedDescription, claims := range map[string]jwt.MapClaims{
		"Your address has no access yet. Ask a workspace owner to invite you.": {"email": "visitor@other.test", "email_verified": true},
		"Your company account has no email address.":                           {},
	} {
		_, redirect := server.startCompanyLogin(claims)

		assert.Equal(t, "access_denied", redirect.AppParameters.Get("error"))
		assert.Equal(t, expectedDescription, redirect.AppParameters.Get("error_description"))
	}
}

func TestCompanySignInCanBeRetriedAfterAProviderOutage(t *testing.T) {
	t.Parallel()
	server := startCompanyServer(t)
	server.provider.QueueError(&mockoidc.ServerError{Code: http.StatusBadGateway})

	_, page := server.startCompanyLogin(jwt.MapClaims{"email": servertest.GenerateEmail(), "email_verified": true})

	assert.Contains(t, page.Text, "Sign-in isn't available right now.")
	assert.NotEmpty(t, page.FollowLink("Continue with company account").AppParameters.Get("code"))
}

func TestProviderErrorReachesTheApp(t *testing.T) {
	t.Parallel()
	server := startCompanyServer(t)
	// mockoidc never redirects with an error, so the test stops it at its own page and redirects for it.
	server.provider.CodeChallengeMethodsSupported = nil
	_, providerPage := server.startCompanyLogin(nil)
	query := "?error=access_denied&error_description=Account+disabled&state=" + providerPage.URL.Query().Get("state")

	redirect := providerPage.Browser.OpenURL(server.URL + "/oauth/company/callback" + query)

	assert.Equal(t, "Account disabled", redirect.AppParameters.Get("error_description"))
}

func TestIDTokenForAnotherRequestOrClientIsRefused(t *testing.T) {
	t.Parallel()
	server := startCompanyServer(t)
	for _, claimName := range []string{"nonce", "aud", "azp", "iss"} {
		_, page := server.startCompanyLogin(jwt.MapClaims{"email": servertest.GenerateEmail(), "email_verified": true, claimName: "other"})

		assert.Equal(t, http.StatusServiceUnavailable, page.Status, claimName)
	}
}

func TestCallbackRequiresTheCookieAndItsState(t *testing.T) {
	t.Parallel()
	server := startCompanyServer(t)
	_, redirect := server.startCompanyLogin(jwt.MapClaims{"email": servertest.GenerateEmail(), "email_verified": true})

	otherBrowserPage := servertest.NewBrowser(t).OpenURL(redirect.URL.String())
	otherStatePage := redirect.Browser.OpenURL(server.URL + "/oauth/company/callback?code=code&state=other")

	assert.Equal(t, http.StatusBadRequest, otherBrowserPage.Status)
	assert.Equal(t, http.StatusBadRequest, otherStatePage.Status)
}

func TestCompanySessionEndsAfter7DaysDespiteRefreshes(t *testing.T) {
	t.Parallel()
	server := startCompanyServer(t)
	token := server.signInWithClaims(jwt.MapClaims{"email": servertest.GenerateEmail(), "email_verified": true})
	server.AdvanceClock(6 * day)
	token = requireRefresh(t, server.Server, token)

	server.AdvanceClock(day)

	requireSessionEnded(t, server.Server, token)
}

func TestCompanyProviderTurnsPasswordsOff(t *testing.T) {
	t.Parallel()
	server := startCompanyServer(t)
	page := server.StartLogin().Page
	for _, path := range passwordFormPaths {
		response := page.Browser.SendRequest(http.MethodPost, server.URL+path+"?"+page.URL.RawQuery, nil)

		assert.Equal(t, http.StatusNotFound, response.Status, path)
	}
}
