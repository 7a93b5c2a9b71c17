package mail

import (
	"embed"
	"errors"
	htmltemplate "html/template"
	"strings"
	texttemplate "text/template"
)

//go:embed templates
var templateFiles embed.FS

var (
	htmlTemplate = htmltemplate.Must(htmltemplate.ParseFS(templateFiles, "templates/message.gohtml"))
	textTemplate = texttemplate.Must(texttemplate.ParseFS(templateFiles, "templates/message.txt"))
)

// RenderedMail is ready to send. Its HTML refers to the logo as cid:logo.png.
type RenderedMail struct {
	To      string `json:"to"`
	Subject string `json:"subject"`
	Text    string `json:"text"`
	HTML    string `json:"html"`
}

type templateData struct {
	content
	LinkURL string
	Steps   []string
}

func renderMail(recipient string, stored content, publicURL string) (RenderedMail, error) {
	data := templateData{content: stored, LinkURL: publicURL + stored.LinkPath}
	if stored.HasJoinSteps {
		data.Steps = []string{
			"Open the Deskrover app and enter the server address " + publicURL,
			"Sign in, or create an account, as " + recipient,
			"Choose Join.",
		}
	}
	var text, html strings.Builder
	err := errors.Join(textTemplate.Execute(&text, data), htmlTemplate.Execute(&html, data))
	singleLineSubject := strings.Join(strings.Fields(stored.Subject), " ")
	return RenderedMail{To: recipient, Subject: singleLineSubject, Text: text.String(), HTML: html.String()}, err
}
