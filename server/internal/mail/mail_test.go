package mail_test

import (
	"net/http"
	"os"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"deskrover/server/api"
	"deskrover/server/internal/apitest"
	"deskrover/server/internal/config"
	"deskrover/server/internal/database/databasetest"
	"deskrover/server/internal/mail"
	"deskrover/server/internal/servertest"
)

func TestMain(m *testing.M) {
	databasetest.RunTests(m)
}

// startServer uses miniredis, unless TEST_REDIS_URL names a real Redis.
func startServer(t *testing.T) (*servertest.Server, *apitest.Client) {
	t.Helper()
	server := servertest.StartServer(t, servertest.WithRedisURL(os.Getenv("TEST_REDIS_URL")))
	return server, server.NewAPIClient(server.SignIn(server.CreateUser())).CreateWorkspace("Ops")
}

func inviteAddress(owner *apitest.Client, email string) {
	owner.CreateRecord("/invitations", apitest.Body{"email": email, "role": "admin"})
}

func TestInvitationAndItsResendNameTheServerAddress(t *testing.T) {
	server, owner := startServer(t)

	inviteAddress(owner, "Night.Shift@Example.test")
	inviteAddress(owner, "night.shift@example.test")

	for range 2 {
		received := server.Inbox.WaitForMail("night.shift@example.test")
		assert.Equal(t, "Network Admin invited you to Ops on Deskrover", received.Subject)
		assert.Contains(t, received.Text, "enter the server address "+server.URL+"\n")
	}
}

func TestAssignmentMailLeadsToTheTicketInTheApp(t *testing.T) {
	server, owner := startServer(t)
	assignee := owner.InviteMember(server.NewAPIClient(server.SignIn(server.CreateUser())), api.RoleAdmin).User
	server.Inbox.WaitForMail(assignee.Email)

	ticketID := owner.CreateRecord("/tickets", apitest.Body{"title": "UPS 🔋 beeping", "assigneeId": assignee.ID})

	received, ticketPath := server.Inbox.WaitForMail(assignee.Email), "w/"+owner.WorkspaceID.String()+"/tickets/"+ticketID.String()
	assert.Equal(t, "Assigned to you: #1 UPS 🔋 beeping", received.Subject)
	assert.Contains(t, received.HTML, `href="`+server.URL+"/open/"+ticketPath+`"`)
	page := servertest.NewBrowser(t).OpenURL(server.URL + "/open/" + ticketPath)
	assert.Equal(t, "deskrover://"+ticketPath, page.GetLinkURL("Open in Deskrover"))
}

func TestUserTextStaysTextInSubjectAndBody(t *testing.T) {
	server, owner := startServer(t)
	apitest.RequireStatus(t, owner.Patch("", apitest.Body{"name": "<b>R&D</b>\r\nBcc: other@example.test"}), http.StatusOK)

	inviteAddress(owner, "markup@example.test")

	received := server.Inbox.WaitForMail("markup@example.test")
	assert.Equal(t, "Network Admin invited you to <b>R&D</b> Bcc: other@example.test on Deskrover", received.Subject)
	assert.Contains(t, received.HTML, "Join &lt;b&gt;R&amp;D&lt;/b&gt;")
	assert.True(t, strings.HasPrefix(received.Text, "Join <b>R&D</b>"))
}

func TestMailSurvivesSMTPOutage(t *testing.T) {
	server, owner := startServer(t)
	server.Inbox.IsUnavailable.Store(true)
	inviteAddress(owner, "smtp.outage@example.test")
	require.Eventually(t, func() bool { return server.Inbox.RefusalCount.Load() > 0 }, servertest.Timeout, servertest.PollInterval)

	server.Inbox.IsUnavailable.Store(false)
	server.AdvanceClock(time.Minute)

	assert.Contains(t, server.Inbox.WaitForMail("smtp.outage@example.test").Text, "Join Ops")
}

func TestSenderRefusesServerWithoutSTARTTLS(t *testing.T) {
	sender, err := mail.NewSMTPSender(config.SMTP{Address: servertest.StartInbox(t).Address, Security: "starttls", From: "desk@example.test"})
	require.NoError(t, err)

	err = sender.SendMail(t.Context(), mail.RenderedMail{To: "plain@example.test", Subject: "Code"})

	assert.ErrorContains(t, err, "STARTTLS")
}
