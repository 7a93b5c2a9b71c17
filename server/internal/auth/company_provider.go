package auth

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"net/http"
	"time"

	"github.com/coreos/go-oidc/v3/oidc"
	"github.com/golang-jwt/jwt/v5"
	"golang.org/x/oauth2"
)

// CompanyLoginLifetime leaves time for a second factor at the provider, or for a mailed code.
const CompanyLoginLifetime = 30 * time.Minute

const (
	companyLoginAudience   = "deskrover-company-login"
	companyProviderTimeout = 10 * time.Second
)

// CompanyLogin is the state of one company sign-in, which the browser keeps in a signed cookie.
type CompanyLogin struct {
	// Query is the app's encoded authorization request.
	Query        string `json:"query"`
	State        string `json:"state"`
	Nonce        string `json:"nonce"`
	CodeVerifier string `json:"codeVerifier"`
	// PendingProfile is set while its address awaits the mailed code.
	PendingProfile *CompanyProfile `json:"pendingProfile,omitempty"`
}

// CompanyProfile is a user as the company's provider describes them.
type CompanyProfile struct {
	Subject         string `json:"subject"`
	Email           string `json:"email"`
	DisplayName     string `json:"displayName"`
	IsEmailVerified bool   `json:"-"`
}

type companyLoginClaims struct {
	jwt.RegisteredClaims
	CompanyLogin
}

// The verification claims are untyped, because some providers send a string. Only the boolean true counts.
type providerClaims struct {
	AuthorizedParty string `json:"azp"`
	Name            string `json:"name"`
	Email           string `json:"email"`
	EmailVerified   any    `json:"email_verified"`
	// DomainVerified is how Microsoft Entra ID reports a verified address.
	DomainVerified any `json:"xms_edov"`
}

// NewCompanyLogin returns a login with new random values.
func NewCompanyLogin(query string) CompanyLogin {
	return CompanyLogin{Query: query, State: rand.Text(), Nonce: rand.Text(), CodeVerifier: oauth2.GenerateVerifier()}
}

// SignCompanyLogin returns the cookie value for login.
func (s *Service) SignCompanyLogin(login CompanyLogin) (string, error) {
	return s.signToken(companyLoginClaims{s.newClaims("", companyLoginAudience, CompanyLoginLifetime), login})
}

// ParseCompanyLogin verifies a cookie value from SignCompanyLogin.
func (s *Service) ParseCompanyLogin(cookieValue string) (CompanyLogin, bool) {
	var claims companyLoginClaims
	err := s.parseToken(cookieValue, companyLoginAudience, &claims)
	return claims.CompanyLogin, err == nil
}

// BuildCompanyLoginURL returns the address of the provider's sign-in page.
func (s *Service) BuildCompanyLoginURL(ctx context.Context, login CompanyLogin) (string, error) {
	_, client, err := s.discoverCompanyProvider(ctx)
	if err != nil {
		return "", err
	}
	return client.AuthCodeURL(login.State, oidc.Nonce(login.Nonce), oauth2.S256ChallengeOption(login.CodeVerifier)), nil
}

// FetchCompanyProfile exchanges the provider's code and verifies its ID token.
func (s *Service) FetchCompanyProfile(ctx context.Context, login CompanyLogin, code string) (CompanyProfile, error) {
	provider, client, err := s.discoverCompanyProvider(ctx)
	if err != nil {
		return CompanyProfile{}, err
	}
	token, err := client.Exchange(ctx, code, oauth2.VerifierOption(login.CodeVerifier))
	if err != nil {
		return CompanyProfile{}, fmt.Errorf("exchange the provider's code: %w", err)
	}
	rawIDToken, _ := token.Extra("id_token").(string)
	idToken, err := provider.Verifier(&oidc.Config{ClientID: client.ClientID}).Verify(ctx, rawIDToken)
	if err != nil {
		return CompanyProfile{}, fmt.Errorf("verify the provider's ID token: %w", err)
	}
	var claims providerClaims
	if err := idToken.Claims(&claims); err != nil {
		return CompanyProfile{}, fmt.Errorf("decode the provider's ID token: %w", err)
	}
	if idToken.Nonce != login.Nonce || (claims.AuthorizedParty != "" && claims.AuthorizedParty != client.ClientID) {
		return CompanyProfile{}, errors.New("the nonce or azp claim of the provider's ID token does not match the request")
	}
	return CompanyProfile{
		Subject:         idToken.Subject,
		Email:           claims.Email,
		DisplayName:     claims.Name,
		IsEmailVerified: claims.EmailVerified == true || claims.DomainVerified == true,
	}, nil
}

// discoverCompanyProvider runs for each sign-in, so that the server starts while the provider is down.
func (s *Service) discoverCompanyProvider(ctx context.Context) (*oidc.Provider, *oauth2.Config, error) {
	ctx = oidc.ClientContext(ctx, &http.Client{Timeout: companyProviderTimeout})
	provider, err := oidc.NewProvider(ctx, s.CompanyProvider.IssuerURL)
	if err != nil {
		return nil, nil, fmt.Errorf("discover OIDC_ISSUER_URL: %w", err)
	}
	return provider, &oauth2.Config{
		ClientID:     s.CompanyProvider.ClientID,
		ClientSecret: s.CompanyProvider.ClientSecret,
		Endpoint:     provider.Endpoint(),
		RedirectURL:  s.Issuer + "/oauth/company/callback",
		Scopes:       []string{oidc.ScopeOpenID, "email", "profile"},
	}, nil
}
