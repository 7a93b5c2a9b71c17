package login

import (
	"fmt"

	"github.com/gofiber/fiber/v3"

	"deskrover/server/internal/auth"
	"deskrover/server/internal/webpage"
)

func (h *handler) signIn(c fiber.Ctx, form *submission) error {
	userID, err := h.Accounts.VerifyCredentials(c.Context(), form.Email, form.password)
	if err != nil {
		return err
	}
	return h.completeLogin(c, form.request, userID)
}

func (h *handler) requestSignUp(c fiber.Ctx, form *submission) error {
	if err := h.Accounts.RequestSignUp(c.Context(), form.Email); err != nil {
		return err
	}
	return webpage.SignUpConfirm.Render(c, fiber.StatusOK, form.Form)
}

func (h *handler) confirmSignUp(c fiber.Ctx, form *submission) error {
	displayName, isValid := auth.NormalizeDisplayName(form.DisplayName)
	if !isValid {
		form.FieldErrors["displayName"] = fmt.Sprintf("Enter your name, in up to %d characters.", auth.MaxDisplayNameLength)
	}
	form.checkNewPassword()
	if len(form.FieldErrors) > 0 {
		return errInvalidFields
	}
	userID, err := h.Accounts.ConfirmSignUp(c.Context(), form.Email, form.Code, displayName, form.password)
	if err != nil {
		return err
	}
	return h.completeLogin(c, form.request, userID)
}

func (h *handler) requestPasswordReset(c fiber.Ctx, form *submission) error {
	if err := h.Accounts.RequestPasswordReset(c.Context(), form.Email); err != nil {
		return err
	}
	return webpage.ResetConfirm.Render(c, fiber.StatusOK, form.Form)
}

func (h *handler) confirmPasswordReset(c fiber.Ctx, form *submission) error {
	form.checkNewPassword()
	if len(form.FieldErrors) > 0 {
		return errInvalidFields
	}
	userID, err := h.Accounts.ConfirmPasswordReset(c.Context(), form.Email, form.Code, form.password)
	if err != nil {
		return err
	}
	return h.completeLogin(c, form.request, userID)
}

func (form *submission) checkNewPassword() {
	if !auth.IsValidPassword(form.password) {
		form.FieldErrors["password"] = fmt.Sprintf("Use %d to %d characters.", auth.MinPasswordLength, auth.MaxPasswordLength)
	}
}
