package login

import (
	"cmp"
	"errors"
	"strings"

	"github.com/gofiber/fiber/v3"

	"deskrover/server/internal/auth"
	"deskrover/server/internal/webpage"
)

func (h *handler) startCompanyLogin(c fiber.Ctx, request authorizationRequest) error {
	login := auth.NewCompanyLogin(request.Encode())
	providerURL, err := h.Accounts.BuildCompanyLoginURL(c.Context(), login)
	if err != nil {
		return h.showError(c, webpage.Company, request, request.newForm(), err)
	}
	if err := h.writeLoginCookie(c, login); err != nil {
		return err
	}
	return c.Redirect().Status(fiber.StatusSeeOther).To(providerURL)
}

func (h *handler) finishCompanyLogin(c fiber.Ctx) error {
	login, isValid := h.readLoginCookie(c)
	if !isValid || c.Query("state") != login.State {
		return showInvalidLink(c)
	}
	return h.handleRequest(c, login.Query, func(c fiber.Ctx, request authorizationRequest) error {
		if c.Query("error") != "" {
			description := cmp.Or(c.Query("error_description"), "Your company's sign-in service refused the request.")
			return request.redirectWithError(c, "access_denied", description)
		}
		if err := h.signInCompanyUser(c, request, login); err != nil {
			return h.showError(c, webpage.Company, request, request.newForm(), err)
		}
		return nil
	})
}

func (h *handler) signInCompanyUser(c fiber.Ctx, request authorizationRequest, login auth.CompanyLogin) error {
	profile, err := h.Accounts.FetchCompanyProfile(c.Context(), login, c.Query("code"))
	if err != nil {
		return err
	}
	userID, err := h.Accounts.FindOrLinkCompanyUser(c.Context(), profile)
	if errors.Is(err, auth.ErrEmailUnverified) {
		login.PendingProfile = &profile
		return h.showEmailConfirmation(c, request, login)
	}
	if err != nil {
		return err
	}
	return h.completeLogin(c, request, userID)
}

func (h *handler) showEmailConfirmation(c fiber.Ctx, request authorizationRequest, login auth.CompanyLogin) error {
	if err := h.writeLoginCookie(c, login); err != nil {
		return err
	}
	form := request.newForm()
	form.Email = login.PendingProfile.Email
	return webpage.CompanyConfirm.Render(c, fiber.StatusOK, form)
}

// confirmCompanyEmail takes the address from the cookie, so the code works only in the browser that signed in.
func (h *handler) confirmCompanyEmail(c fiber.Ctx, form *submission) error {
	login, isValid := h.readLoginCookie(c)
	if !isValid || login.PendingProfile == nil {
		return showInvalidLink(c)
	}
	userID, err := h.Accounts.ConfirmCompanyEmail(c.Context(), *login.PendingProfile, form.Code)
	if err != nil {
		return err
	}
	return h.completeLogin(c, form.request, userID)
}

func (h *handler) readLoginCookie(c fiber.Ctx) (auth.CompanyLogin, bool) {
	return h.Accounts.ParseCompanyLogin(c.Cookies(h.newLoginCookie().Name))
}

func (h *handler) writeLoginCookie(c fiber.Ctx, login auth.CompanyLogin) (err error) {
	cookie := h.newLoginCookie()
	if cookie.Value, err = h.Accounts.SignCompanyLogin(login); err != nil {
		return err
	}
	c.Cookie(cookie)
	return nil
}

func (h *handler) newLoginCookie() *fiber.Cookie {
	cookie := &fiber.Cookie{
		Name:     "deskrover-company-login",
		Path:     "/",
		MaxAge:   int(auth.CompanyLoginLifetime.Seconds()),
		HTTPOnly: true,
		SameSite: fiber.CookieSameSiteLaxMode,
	}
	if strings.HasPrefix(h.Accounts.Issuer, "https:") {
		// The prefix stops another subdomain from setting this cookie.
		cookie.Name, cookie.Secure = "__Host-"+cookie.Name, true
	}
	return cookie
}
