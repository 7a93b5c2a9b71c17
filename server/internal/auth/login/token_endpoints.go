package login

import (
	"errors"

	"github.com/gofiber/fiber/v3"

	"deskrover/server/internal/auth"
)

// apiVersion tells the app that this OpenID provider is a Deskrover server.
const apiVersion = 1

type tokenResponse struct {
	AccessToken  string `json:"access_token"`
	TokenType    string `json:"token_type"`
	ExpiresIn    int    `json:"expires_in"`
	RefreshToken string `json:"refresh_token"`
	IDToken      string `json:"id_token,omitempty"`
}

func (h *handler) getDiscoveryDocument(c fiber.Ctx) error {
	issuer := h.Accounts.Issuer
	return c.JSON(fiber.Map{
		"deskrover_api_version":                      apiVersion,
		"issuer":                                     issuer,
		"authorization_endpoint":                     issuer + "/oauth/authorize",
		"token_endpoint":                             issuer + "/oauth/token",
		"revocation_endpoint":                        issuer + "/oauth/revoke",
		"jwks_uri":                                   issuer + "/oauth/jwks",
		"scopes_supported":                           []string{"openid", "email", "profile", "offline_access"},
		"response_types_supported":                   []string{"code"},
		"grant_types_supported":                      []string{"authorization_code", "refresh_token"},
		"subject_types_supported":                    []string{"public"},
		"id_token_signing_alg_values_supported":      []string{"RS256"},
		"code_challenge_methods_supported":           []string{"S256"},
		"token_endpoint_auth_methods_supported":      []string{"none"},
		"revocation_endpoint_auth_methods_supported": []string{"none"},
	})
}

func (h *handler) getKeySet(c fiber.Ctx) error {
	return c.JSON(h.Accounts.GetKeySet())
}

func requireClientID(c fiber.Ctx) error {
	if getBodyValue(c, "client_id") != auth.ClientID {
		return sendTokenError(c, "invalid_client", "client_id must be "+auth.ClientID)
	}
	return c.Next()
}

// grantTokens answers invalid_grant only for a refused grant, because the app then signs out. A failure gets a 5xx.
func (h *handler) grantTokens(c fiber.Ctx) (err error) {
	var tokens auth.Tokens
	switch getBodyValue(c, "grant_type") {
	case "authorization_code":
		tokens, err = h.Accounts.ExchangeAuthorizationCode(c.Context(),
			getBodyValue(c, "code"), getBodyValue(c, "redirect_uri"), getBodyValue(c, "code_verifier"))
	case "refresh_token":
		tokens, err = h.Accounts.RefreshSession(c.Context(), getBodyValue(c, "refresh_token"))
	default:
		return sendTokenError(c, "unsupported_grant_type", "grant_type must be authorization_code or refresh_token")
	}
	if errors.Is(err, auth.ErrInvalidGrant) {
		return sendTokenError(c, "invalid_grant", err.Error())
	}
	if err != nil {
		return err
	}
	c.Set(fiber.HeaderPragma, "no-cache")
	return c.JSON(tokenResponse{
		AccessToken:  tokens.AccessToken,
		TokenType:    "Bearer",
		ExpiresIn:    int(auth.AccessTokenLifetime.Seconds()),
		RefreshToken: tokens.RefreshToken,
		IDToken:      tokens.IDToken,
	})
}

func (h *handler) revokeToken(c fiber.Ctx) error {
	return h.Accounts.RevokeSession(c.Context(), getBodyValue(c, "token"))
}

func sendTokenError(c fiber.Ctx, code, description string) error {
	return c.Status(fiber.StatusBadRequest).JSON(fiber.Map{"error": code, "error_description": description})
}
