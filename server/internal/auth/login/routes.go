// Package login is the hosted login: the OpenID Connect endpoints and their pages.
package login

import (
	"log/slog"
	"net/http"
	"strings"

	"github.com/gofiber/fiber/v3"
	"github.com/gofiber/fiber/v3/middleware/adaptor"

	"deskrover/server/internal/auth"
	"deskrover/server/internal/webpage"
)

const (
	appScheme      = "app.deskrover.auth:"
	appRedirectURI = appScheme + "/callback"
	maxFormBytes   = 16 << 10
)

// Options holds the dependencies of the hosted login.
type Options struct {
	Accounts *auth.Service
	Logger   *slog.Logger
	// ExtraRedirectURIs are accepted beside the app's own.
	ExtraRedirectURIs []string
}

type handler struct {
	Options
}

// RegisterRoutes adds discovery and everything under /oauth. The login keeps no
// browser session, so every authorization request asks the user again.
func RegisterRoutes(router fiber.Router, options Options) {
	h := &handler{options}
	router.Get("/.well-known/openid-configuration", h.getDiscoveryDocument)

	oauth := router.Group("/oauth", checkFormBody, webpage.NewSecurityHeaders(append([]string{appScheme}, h.ExtraRedirectURIs...)...))
	oauth.Get("/jwks", h.getKeySet)
	oauth.Post("/token", requireClientID, h.grantTokens)
	oauth.Post("/revoke", h.revokeToken)

	checkOrigin := adaptor.HTTPMiddleware(http.NewCrossOriginProtection().Handler)
	authorizeMethods := []string{fiber.MethodGet, fiber.MethodPost}
	if h.Accounts.HasCompanyProvider() {
		oauth.Add(authorizeMethods, "/authorize", h.showPage(webpage.Company))
		oauth.Get("/company", h.withRequest(h.startCompanyLogin))
		oauth.Get("/company/callback", h.finishCompanyLogin)
		oauth.Post("/company/confirm", checkOrigin, h.submitForm(webpage.CompanyConfirm, h.confirmCompanyEmail))
		return
	}
	oauth.Add(authorizeMethods, "/authorize", h.showPage(webpage.SignIn))
	oauth.Get("/sign-up", h.showPage(webpage.SignUp))
	oauth.Get("/reset", h.showPage(webpage.Reset))
	oauth.Post("/sign-in", checkOrigin, h.submitForm(webpage.SignIn, h.signIn))
	oauth.Post("/sign-up", checkOrigin, h.submitForm(webpage.SignUp, h.requestSignUp))
	oauth.Post("/sign-up/confirm", checkOrigin, h.submitForm(webpage.SignUpConfirm, h.confirmSignUp))
	oauth.Post("/reset", checkOrigin, h.submitForm(webpage.Reset, h.requestPasswordReset))
	oauth.Post("/reset/confirm", checkOrigin, h.submitForm(webpage.ResetConfirm, h.confirmPasswordReset))
}

// checkFormBody refuses a large or multipart body before it is parsed.
func checkFormBody(c fiber.Ctx) error {
	if len(c.Request().Body()) > maxFormBytes {
		return fiber.ErrRequestEntityTooLarge
	}
	if c.Method() == fiber.MethodPost && !strings.HasPrefix(c.Get(fiber.HeaderContentType), fiber.MIMEApplicationForm) {
		return sendTokenError(c, "invalid_request", "Content-Type must be "+fiber.MIMEApplicationForm)
	}
	return c.Next()
}

// getBodyValue ignores the query string, unlike c.FormValue, so that no secret is accepted in a URL.
func getBodyValue(c fiber.Ctx, name string) string {
	return string(c.Request().PostArgs().Peek(name))
}
