package login

import (
	"html/template"
	"net/url"
	"regexp"
	"slices"
	"strings"

	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"

	"deskrover/server/internal/auth"
	"deskrover/server/internal/webpage"
)

const maxParameterBytes = 512

var codeChallengePattern = regexp.MustCompile(`^[\w-]{43}$`)

// authorizationRequest holds validated parameters. Each page passes them on in its
// query string and validates them again, so any replica can serve the next page.
type authorizationRequest struct {
	url.Values
}

type requestHandler func(c fiber.Ctx, request authorizationRequest) error

func (h *handler) withRequest(next requestHandler) fiber.Handler {
	return func(c fiber.Ctx) error {
		query := c.Request().URI().QueryString()
		if len(query) == 0 {
			// OpenID Connect also allows an authorization request as a form post.
			query = c.Request().Body()
		}
		return h.handleRequest(c, string(query), next)
	}
}

// handleRequest calls next if query is valid. It never redirects to an unregistered URI.
func (h *handler) handleRequest(c fiber.Ctx, query string, next requestHandler) error {
	parameters, err := url.ParseQuery(query)
	redirectURI := parameters.Get("redirect_uri")
	isRegistered := redirectURI == appRedirectURI || slices.Contains(h.ExtraRedirectURIs, redirectURI)
	if err != nil || !isRegistered || parameters.Get("client_id") != auth.ClientID {
		return showInvalidLink(c)
	}
	request := authorizationRequest{parameters}
	if errorCode, description := request.findViolation(); errorCode != "" {
		return request.redirectWithError(c, errorCode, description)
	}
	return next(c, request)
}

func (request authorizationRequest) findViolation() (errorCode, description string) {
	for _, values := range request.Values {
		if len(values) > 1 || len(values[0]) > maxParameterBytes {
			return "invalid_request", "a parameter is repeated or longer than 512 bytes"
		}
	}
	switch {
	case request.Get("response_type") != "code":
		return "unsupported_response_type", "response_type must be code"
	case !slices.Contains(strings.Fields(request.Get("scope")), "openid"):
		return "invalid_scope", "scope must contain openid"
	case request.Get("code_challenge_method") != "S256" || !codeChallengePattern.MatchString(request.Get("code_challenge")):
		return "invalid_request", "code_challenge with code_challenge_method S256 is required"
	case request.Get("prompt") == "none":
		return "login_required", "the login keeps no browser session"
	default:
		return "", ""
	}
}

func (request authorizationRequest) newForm() webpage.Form {
	return webpage.Form{Query: template.URL(request.Encode())}
}

func (request authorizationRequest) redirectWithError(c fiber.Ctx, errorCode, description string) error {
	return request.redirectToClient(c, url.Values{"error": {errorCode}, "error_description": {description}})
}

func (request authorizationRequest) redirectToClient(c fiber.Ctx, response url.Values) error {
	if request.Has("state") {
		response.Set("state", request.Get("state"))
	}
	return c.Redirect().Status(fiber.StatusSeeOther).To(request.Get("redirect_uri") + "?" + response.Encode())
}

func (h *handler) completeLogin(c fiber.Ctx, request authorizationRequest, userID uuid.UUID) error {
	code, err := h.Accounts.CreateAuthorizationCode(c.Context(), userID, auth.AuthorizationRequest{
		RedirectURI:   request.Get("redirect_uri"),
		CodeChallenge: request.Get("code_challenge"),
		Nonce:         request.Get("nonce"),
	})
	if err != nil {
		return err
	}
	return request.redirectToClient(c, url.Values{"code": {code}})
}

func showInvalidLink(c fiber.Ctx) error {
	return webpage.Notice.Render(c, fiber.StatusBadRequest, webpage.Message{
		Title: "This sign-in link doesn't work",
		Text:  "It may have expired. Close this page and sign in again from the Deskrover app.",
	})
}
