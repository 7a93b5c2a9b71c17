package login

import (
	"errors"
	"fmt"
	"math"
	"time"

	"github.com/gofiber/fiber/v3"
	"github.com/gofiber/fiber/v3/middleware/requestid"

	"deskrover/server/internal/auth"
	"deskrover/server/internal/webpage"
)

// errInvalidFields makes submitForm show the page again with the form's FieldErrors.
var errInvalidFields = errors.New("the form has invalid fields")

// submission is a posted form whose Email is valid and normalized.
type submission struct {
	webpage.Form
	request  authorizationRequest
	password string
}

type formPage = webpage.Page[webpage.Form]

func (h *handler) showPage(page formPage) fiber.Handler {
	return h.withRequest(func(c fiber.Ctx, request authorizationRequest) error {
		return page.Render(c, fiber.StatusOK, request.newForm())
	})
}

// submitForm runs action. On an error it shows page again, with what the user typed.
func (h *handler) submitForm(page formPage, action func(c fiber.Ctx, form *submission) error) fiber.Handler {
	return h.withRequest(func(c fiber.Ctx, request authorizationRequest) error {
		form, err := readSubmission(c, request)
		if err == nil {
			err = h.Accounts.RecordClientAttempt(c.Context(), c.IP())
		}
		if err == nil {
			err = action(c, form)
		}
		if err != nil {
			return h.showError(c, page, request, form.Form, err)
		}
		return nil
	})
}

func readSubmission(c fiber.Ctx, request authorizationRequest) (*submission, error) {
	form := &submission{Form: request.newForm(), request: request, password: getBodyValue(c, "password")}
	form.Code, form.DisplayName = getBodyValue(c, "code"), getBodyValue(c, "displayName")
	form.FieldErrors = map[string]string{}
	var isValid bool
	if form.Email, isValid = auth.NormalizeEmail(getBodyValue(c, "email")); !isValid {
		form.FieldErrors["email"] = "Enter an address like name@company.com."
		return form, errInvalidFields
	}
	return form, nil
}

// showError returns to the app if the user cannot correct err on the page.
func (h *handler) showError(c fiber.Ctx, page formPage, request authorizationRequest, form webpage.Form, err error) error {
	status := fiber.StatusUnprocessableEntity
	limitError, isLimitReached := errors.AsType[*auth.AttemptLimitError](err)
	switch {
	case errors.Is(err, auth.ErrSignUpNotAllowed):
		return request.redirectWithError(c, "access_denied", "Your address has no access yet. Ask a workspace owner to invite you.")
	case errors.Is(err, auth.ErrEmailMissing):
		return request.redirectWithError(c, "access_denied", "Your company account has no email address.")
	case errors.Is(err, auth.ErrInvalidCredentials):
		form.Alert = "The email address or password is wrong."
	case errors.Is(err, auth.ErrInvalidCode):
		form.FieldErrors["code"] = "This code is wrong or has expired."
	case isLimitReached:
		status, form.Alert = fiber.StatusTooManyRequests, "Too many attempts. Try again in "+formatDelay(limitError.RetryAfter)+"."
	case !errors.Is(err, errInvalidFields):
		h.Logger.ErrorContext(c.Context(), "login failed", "request_id", requestid.FromContext(c), "error", err)
		status, form.Alert = fiber.StatusServiceUnavailable, "Sign-in isn't available right now. Try again in a moment."
	}
	return page.Render(c, status, form)
}

func formatDelay(delay time.Duration) string {
	switch {
	case delay > time.Hour:
		return fmt.Sprintf("%.0f hours", math.Ceil(delay.Hours()))
	case delay > time.Minute:
		return fmt.Sprintf("%.0f minutes", math.Ceil(delay.Minutes()))
	default:
		return "a minute"
	}
}
