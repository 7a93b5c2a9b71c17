package servertest

import (
	"bytes"
	"io"
	"mime"
	"regexp"
	"slices"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"
	gomail "github.com/wneessen/go-mail"

	"deskrover/server/internal/config"
	"deskrover/server/internal/mail"
)

var codePattern = regexp.MustCompile(`\b\d{6}\b`)

// Inbox is an SMTP server on loopback.
type Inbox struct {
	Address string
	// IsUnavailable makes the server refuse sessions, which RefusalCount counts.
	IsUnavailable atomic.Bool
	RefusalCount  atomic.Int64

	t           *testing.T
	mutex       sync.Mutex
	unreadMails []mail.RenderedMail
}

// StartInbox returns a running Inbox.
func StartInbox(t *testing.T) *Inbox {
	t.Helper()
	listener := ListenOnLoopback(t)
	inbox := &Inbox{Address: listener.Addr().String(), t: t}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		if inbox.IsUnavailable.Load() {
			inbox.RefusalCount.Add(1)
			return nil, &smtp.SMTPError{Code: 421, Message: "service unavailable"}
		}
		return &smtpSession{inbox: inbox}, nil
	}))
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { server.Close() })
	return inbox
}

// NewSender returns the production sender, configured for this Inbox.
func (i *Inbox) NewSender() mail.Sender {
	sender, err := mail.NewSMTPSender(config.SMTP{Address: i.Address, Security: config.SMTPSecurityNone, From: "desk@example.test"})
	require.NoError(i.t, err)
	return sender
}

// DequeueMail removes the oldest unread mail to recipient, if there is one.
func (i *Inbox) DequeueMail(recipient string) (mail.RenderedMail, bool) {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	index := slices.IndexFunc(i.unreadMails, func(unread mail.RenderedMail) bool { return unread.To == recipient })
	if index < 0 {
		return mail.RenderedMail{}, false
	}
	oldest := i.unreadMails[index]
	i.unreadMails = slices.Delete(i.unreadMails, index, index+1)
	return oldest, true
}

// WaitForMail is DequeueMail for a mail that must arrive.
func (i *Inbox) WaitForMail(recipient string) (received mail.RenderedMail) {
	i.t.Helper()
	require.Eventually(i.t, func() (isReceived bool) {
		received, isReceived = i.DequeueMail(recipient)
		return isReceived
	}, Timeout, PollInterval, "expected a mail to %s", recipient)
	return received
}

// WaitForCode returns the code in the next mail to recipient.
func (i *Inbox) WaitForCode(recipient string) string {
	i.t.Helper()
	text := i.WaitForMail(recipient).Text
	require.Regexp(i.t, codePattern, text)
	return codePattern.FindString(text)
}

type smtpSession struct {
	inbox      *Inbox
	recipients []string
}

func (s *smtpSession) Mail(string, *smtp.MailOptions) error { return nil }
func (s *smtpSession) Logout() error                        { return nil }
func (s *smtpSession) Reset()                               { s.recipients = nil }

func (s *smtpSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	s.recipients = append(s.recipients, recipient)
	return nil
}

func (s *smtpSession) Data(reader io.Reader) error {
	received, err := parseMail(reader)
	if err != nil {
		return err
	}
	s.inbox.mutex.Lock()
	defer s.inbox.mutex.Unlock()
	for _, recipient := range s.recipients {
		received.To = recipient
		s.inbox.unreadMails = append(s.inbox.unreadMails, received)
	}
	return nil
}

func parseMail(reader io.Reader) (mail.RenderedMail, error) {
	message, err := gomail.EMLToMsgFromReader(reader)
	if err != nil {
		return mail.RenderedMail{}, err
	}
	bodies := map[gomail.ContentType]string{}
	for _, part := range message.GetParts() {
		body, err := part.GetContent()
		if err != nil {
			return mail.RenderedMail{}, err
		}
		bodies[part.GetContentType()] = string(bytes.ReplaceAll(body, []byte("\r\n"), []byte("\n")))
	}
	subject, err := new(mime.WordDecoder).DecodeHeader(message.GetGenHeader(gomail.HeaderSubject)[0])
	return mail.RenderedMail{Subject: subject, Text: bodies[gomail.TypeTextPlain], HTML: bodies[gomail.TypeTextHTML]}, err
}
