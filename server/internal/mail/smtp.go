package mail

import (
	"context"
	"fmt"
	"net"
	netmail "net/mail"
	"strconv"

	gomail "github.com/wneessen/go-mail"

	"deskrover/server/internal/config"
)

// SMTPSender delivers each mail on a connection of its own.
type SMTPSender struct {
	client *gomail.Client
	from   string
}

// NewSMTPSender does not connect, so that the server starts while SMTP is down.
func NewSMTPSender(settings config.SMTP) (*SMTPSender, error) {
	host, portText, err := net.SplitHostPort(settings.Address)
	if err != nil {
		return nil, fmt.Errorf("SMTP_ADDRESS: %w", err)
	}
	port, err := strconv.Atoi(portText)
	if err != nil {
		return nil, fmt.Errorf("SMTP_ADDRESS: %w", err)
	}
	options := []gomail.Option{gomail.WithPort(port)}
	switch settings.Security {
	case config.SMTPSecurityTLS:
		options = append(options, gomail.WithSSL())
	case config.SMTPSecurityNone:
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	default:
		options = append(options, gomail.WithTLSPolicy(gomail.TLSMandatory))
	}
	if settings.Username != "" {
		options = append(options,
			gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(settings.Username),
			gomail.WithPassword(settings.Password),
		)
	}
	client, err := gomail.NewClient(host, options...)
	if err != nil {
		return nil, fmt.Errorf("SMTP_ADDRESS: %w", err)
	}
	return &SMTPSender{client: client, from: settings.From}, nil
}

// SendMail returns nil once the SMTP server has accepted the mail.
func (sender *SMTPSender) SendMail(ctx context.Context, rendered RenderedMail) error {
	message := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	if err := message.From(sender.from); err != nil {
		return err
	}
	message.ToMailAddress(&netmail.Address{Address: rendered.To})
	message.Subject(rendered.Subject)
	message.SetGenHeader("Auto-Submitted", "auto-generated")
	message.SetBodyString(gomail.TypeTextPlain, rendered.Text)
	message.AddAlternativeString(gomail.TypeTextHTML, rendered.HTML)
	err := message.EmbedFromEmbedFS("templates/logo.png", &templateFiles, gomail.WithFileName("logo.png"))
	if err != nil {
		return err
	}
	err = sender.client.DialAndSendWithContext(ctx, message)
	if message.IsDelivered() {
		// An error after delivery, such as a failed QUIT, must not cause a second copy.
		return nil
	}
	return err
}
