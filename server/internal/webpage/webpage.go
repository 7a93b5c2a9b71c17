// Package webpage renders the server's HTML pages in the app's look.
package webpage

import (
	"embed"
	"html/template"
	"strings"

	"github.com/gofiber/fiber/v3"
	"github.com/gofiber/fiber/v3/middleware/helmet"
	"github.com/gofiber/fiber/v3/middleware/static"
)

const assetMaxAgeSeconds = 3600

//go:embed templates
var templateFiles embed.FS

//go:embed assets
var assetFiles embed.FS

// Page is a template that takes data of type T.
type Page[T any] struct {
	template *template.Template
}

// Form is the state of a login page. It never holds a password.
type Form struct {
	// Query is the encoded authorization request, which every link and form passes on.
	Query       template.URL
	Email       string
	Code        string
	DisplayName string
	Alert       string
	FieldErrors map[string]string
}

// Message is the content of a page without a form.
type Message struct {
	Title   string
	Text    string
	AppLink template.URL
}

// The pages.
var (
	SignIn         = parsePage[Form]("sign_in")
	SignUp         = parsePage[Form]("sign_up")
	SignUpConfirm  = parsePage[Form]("sign_up_confirm")
	Reset          = parsePage[Form]("reset")
	ResetConfirm   = parsePage[Form]("reset_confirm")
	Company        = parsePage[Form]("company")
	CompanyConfirm = parsePage[Form]("company_confirm")
	Notice         = parsePage[Message]("notice")
)

func parsePage[T any](name string) Page[T] {
	parsed, err := template.ParseFS(templateFiles, "templates/layout.gohtml", "templates/"+name+".gohtml")
	return Page[T]{template: template.Must(parsed, err)}
}

// Render sends the page.
func (page Page[T]) Render(c fiber.Ctx, status int, data T) error {
	c.Set(fiber.HeaderCacheControl, "no-store")
	return page.template.Execute(c.Status(status).Type("html", "utf-8"), data)
}

// NewSecurityHeaders returns middleware that forbids scripts and framing.
// formTargets are the CSP sources, beside this server, to which a form may be redirected.
func NewSecurityHeaders(formTargets ...string) fiber.Handler {
	return helmet.New(helmet.Config{
		ContentSecurityPolicy: "default-src 'none'; style-src 'self'; img-src 'self'; font-src 'self'; " +
			"base-uri 'none'; frame-ancestors 'none'; form-action 'self' " + strings.Join(formTargets, " "),
		XFrameOptions: "DENY",
		// With no-referrer a browser sends "Origin: null", which fails the CSRF check.
		ReferrerPolicy: "same-origin",
		// A client that opens the login in a popup must be able to see it close.
		CrossOriginOpenerPolicy: "unsafe-none",
	})
}

// RegisterRoutes serves the pages' assets, and the page that opens a ticket in the app.
func RegisterRoutes(router fiber.Router) {
	router.Get("/oauth/assets*", static.New("assets", static.Config{FS: assetFiles, MaxAge: assetMaxAgeSeconds}))
	router.Get("/open/w/:workspaceId<guid>/tickets/:ticketId<guid>", NewSecurityHeaders(), showTicketLink)
}

// showTicketLink exists because mail clients remove links with a custom scheme. It reads no data.
func showTicketLink(c fiber.Ctx) error {
	link := "deskrover://w/" + c.Params("workspaceId") + "/tickets/" + c.Params("ticketId")
	return Notice.Render(c, fiber.StatusOK, Message{
		Title:   "Open this ticket",
		Text:    "Tickets open in the Deskrover app. If nothing happens, open this link on the phone or tablet that has the app.",
		AppLink: template.URL(link), // Safe, because the route accepts only UUIDs.
	})
}
