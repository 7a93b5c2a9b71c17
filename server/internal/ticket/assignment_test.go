package ticket_test

import (
	"errors"
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"deskrover/server/api"
	"deskrover/server/internal/apitest"
	"deskrover/server/internal/app"
	"deskrover/server/internal/changefeed"
	"deskrover/server/internal/model"
)

type fakeNotifier struct {
	notifications []string
	err           error
}

func (n *fakeNotifier) NotifyAssignment(_ *changefeed.Transaction, ticket *model.Ticket, assignee model.User) error {
	n.notifications = append(n.notifications, fmt.Sprintf("#%d to %s", ticket.Number, assignee.DisplayName))
	return n.err
}

func withNotifier(notifier *fakeNotifier) apitest.Option {
	return func(dependencies *app.Dependencies) { dependencies.AssignmentNotifier = notifier }
}

func markMemberRemoved(t *testing.T, client *apitest.Client) {
	t.Helper()
	member := model.Member{WorkspaceID: client.WorkspaceID, UserID: client.User.ID}
	require.NoError(t, client.Server.DB.Model(&member).Update("removed_at", time.Now()).Error)
}

func TestStartAssignsTheActorIfNobodyIsAssigned(t *testing.T) {
	t.Parallel()
	client := apitest.NewWorkspaceClient(t)

	started := postTransition(t, client, client.CreateTicket("VPN down"), "start")

	assert.Equal(t, client.User.ID, started.AssigneeID.MustGet())
}

func TestStartKeepsAnExistingAssignee(t *testing.T) {
	t.Parallel()
	owner := apitest.NewWorkspaceClient(t)
	adminID := owner.AddMember("Network Admin", api.RoleAdmin).User.ID
	closed := owner.CloseTicket(owner.CreateRecord("/tickets", apitest.Body{"title": "VPN down", "assigneeId": adminID}))

	started := postTransition(t, owner, postTransition(t, owner, closed, "reopen"), "start")

	assert.Equal(t, adminID, started.AssigneeID.MustGet())
}

func TestClearingTheAssigneeKeepsTheStatus(t *testing.T) {
	t.Parallel()
	client := apitest.NewWorkspaceClient(t)
	started := postTransition(t, client, client.CreateTicket("VPN down"), "start")

	updated := patchTicket(t, client, started, apitest.Body{"assigneeId": nil})

	assert.Equal(t, api.TicketStatusInProgress, updated.Status)
	assert.Contains(t, formatEvents(updated), "v3 assigned assigneeId: Workspace Owner >")
}

func TestRemovedMemberCannotBeAssigned(t *testing.T) {
	t.Parallel()
	owner := apitest.NewWorkspaceClient(t)
	admin := owner.AddMember("Network Admin", api.RoleAdmin)
	markMemberRemoved(t, admin)

	response := owner.Post("/tickets", apitest.Body{"title": "VPN down", "assigneeId": admin.User.ID})

	apitest.RequireFieldError(t, response, "assigneeId", "unknown_reference")
}

func TestReopenUnassignsARemovedMember(t *testing.T) {
	t.Parallel()
	owner := apitest.NewWorkspaceClient(t)
	admin := owner.AddMember("Network Admin", api.RoleAdmin)
	closed := owner.CloseTicket(owner.CreateRecord("/tickets", apitest.Body{"title": "VPN down", "assigneeId": admin.User.ID}))
	markMemberRemoved(t, admin)

	assert.True(t, postTransition(t, owner, closed, "reopen").AssigneeID.IsNull())
}

func TestOnlyANewAssignmentToAnotherMemberNotifies(t *testing.T) {
	t.Parallel()
	notifier := &fakeNotifier{}
	owner := apitest.NewWorkspaceClient(t, withNotifier(notifier))
	adminID := owner.AddMember("Network Admin", api.RoleAdmin).User.ID

	ticket := patchTicket(t, owner, owner.CreateTicket("VPN down"), apitest.Body{"assigneeId": owner.User.ID})
	ticket = patchTicket(t, owner, ticket, apitest.Body{"assigneeId": adminID})
	patchTicket(t, owner, ticket, apitest.Body{"assigneeId": adminID, "priority": "high"})

	assert.Equal(t, []string{"#1 to Network Admin"}, notifier.notifications)
}

func TestFailedNotificationUndoesTheAssignment(t *testing.T) {
	t.Parallel()
	owner := apitest.NewWorkspaceClient(t, withNotifier(&fakeNotifier{err: errors.New("insert failed")}))
	adminID := owner.AddMember("Network Admin", api.RoleAdmin).User.ID
	ticket := owner.CreateTicket("VPN down")

	response := owner.Patch(getTicketPath(ticket), apitest.Body{"version": 1, "assigneeId": adminID})

	apitest.RequireError(t, response, http.StatusInternalServerError, "internal_error")
	assert.Equal(t, ticket, owner.GetTicket(ticket.ID))
}
