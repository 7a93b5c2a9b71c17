//go:debug x509usefallbackroots=1

package mail_test

import (
	"crypto/tls"
	"crypto/x509"
	"io"
	"net/http/httptest"
	"sync"
	"testing"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"deskrover/server/internal/config"
	"deskrover/server/internal/mail"
	"deskrover/server/internal/servertest"
)

const (
	smtpUsername = "desk"
	smtpPassword = "relay password"
)

// getTrustedTLSConfig returns httptest's certificate for 127.0.0.1. With the go:debug
// setting above, it replaces the system's root certificates in this test binary.
var getTrustedTLSConfig = sync.OnceValue(func() *tls.Config {
	server := httptest.NewTLSServer(nil)
	defer server.Close()
	roots := x509.NewCertPool()
	roots.AddCert(server.Certificate())
	x509.SetFallbackRoots(roots)
	return &tls.Config{Certificates: server.TLS.Certificates}
})

// authSession accepts a mail only after a successful AUTH.
type authSession struct {
	isAuthenticated bool
}

func (*authSession) AuthMechanisms() []string             { return []string{sasl.Plain} }
func (*authSession) Rcpt(string, *smtp.RcptOptions) error { return nil }
func (*authSession) Data(io.Reader) error                 { return nil }
func (*authSession) Logout() error                        { return nil }
func (*authSession) Reset()                               {}

func (s *authSession) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, username, password string) error {
		if username != smtpUsername || password != smtpPassword {
			return smtp.ErrAuthFailed
		}
		s.isAuthenticated = true
		return nil
	}), nil
}

func (s *authSession) Mail(string, *smtp.MailOptions) error {
	if !s.isAuthenticated {
		return smtp.ErrAuthRequired
	}
	return nil
}

// startAuthServer returns the settings that match a new SMTP server on loopback.
func startAuthServer(t *testing.T, security string) config.SMTP {
	t.Helper()
	listener := servertest.ListenOnLoopback(t)
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return &authSession{}, nil }))
	switch security {
	case config.SMTPSecurityTLS:
		listener = tls.NewListener(listener, getTrustedTLSConfig())
	case config.SMTPSecuritySTARTTLS:
		server.TLSConfig = getTrustedTLSConfig()
	case config.SMTPSecurityNone:
		server.AllowInsecureAuth = true
	}
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { server.Close() })
	return config.SMTP{Address: listener.Addr().String(), Security: security, From: "desk@example.test", Username: smtpUsername, Password: smtpPassword}
}

func sendTestMail(t *testing.T, settings config.SMTP) error {
	t.Helper()
	sender, err := mail.NewSMTPSender(settings)
	require.NoError(t, err)
	return sender.SendMail(t.Context(), mail.RenderedMail{To: "admin@example.test", Subject: "Test"})
}

func TestSenderAuthenticatesOverTLS(t *testing.T) {
	for _, security := range []string{config.SMTPSecuritySTARTTLS, config.SMTPSecurityTLS} {
		t.Run(security, func(t *testing.T) {
			assert.NoError(t, sendTestMail(t, startAuthServer(t, security)))
		})
	}
}

func TestSenderReportsAWrongPassword(t *testing.T) {
	settings := startAuthServer(t, config.SMTPSecuritySTARTTLS)
	settings.Password = "wrong password"

	assert.ErrorContains(t, sendTestMail(t, settings), smtp.ErrAuthFailed.Message)
}

func TestSenderRefusesAServerWithoutStartTLS(t *testing.T) {
	settings := startAuthServer(t, config.SMTPSecurityNone)
	settings.Security = config.SMTPSecuritySTARTTLS

	assert.ErrorContains(t, sendTestMail(t, settings), "STARTTLS")
}
