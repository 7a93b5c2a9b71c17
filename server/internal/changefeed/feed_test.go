package changefeed_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"deskrover/server/api"
	"deskrover/server/internal/apitest"
	"deskrover/server/internal/app"
	"deskrover/server/internal/changefeed"
)

// newClientWithClock returns a workspace client whose server reads the time from *now.
func newClientWithClock(t *testing.T, now *time.Time) *apitest.Client {
	t.Helper()
	return apitest.NewWorkspaceClient(t, func(dependencies *app.Dependencies) {
		dependencies.Clock = func() time.Time { return *now }
	})
}

func TestFirstPullOfANewWorkspaceHasItsSettingsAndOwner(t *testing.T) {
	t.Parallel()

	page := apitest.NewWorkspaceClient(t).PullChanges("")

	assert.Equal(t, api.WorkspaceSettings{Name: "Ops", Currency: "EUR"}, page.Workspace)
	require.Len(t, page.Members, 1)
	assert.Equal(t, "Workspace Owner", page.Members[0].DisplayName)
	assert.False(t, page.HasMore)
}

func TestFeedDeliversEveryKindOfMasterData(t *testing.T) {
	t.Parallel()
	client := apitest.NewWorkspaceClient(t)
	client.CreateSite("HQ")
	client.CreateContract("Lease-7")
	client.CreateCategory("Network", "ticket")
	client.CreateRecord("/templates", apitest.Body{"name": "Jam", "title": "Printer jam"})

	page := client.PullChanges("")

	assert.Equal(t, []int{1, 1, 1, 1}, []int{len(page.Sites), len(page.Contracts), len(page.Categories), len(page.Templates)})
}

func TestPullWithoutAChangeIsEmptyAndUnderOneKilobyte(t *testing.T) {
	t.Parallel()
	client := apitest.NewWorkspaceClient(t)
	client.CreateTicket("VPN down")
	cursor := client.PullChanges("").NextCursor

	response := client.Get("/changes?cursor=" + cursor)

	page := apitest.DecodeResponse[api.ChangePage](t, response, http.StatusOK)
	assert.Empty(t, page.Tickets)
	assert.Equal(t, cursor, page.NextCursor)
	assert.Less(t, len(response.Body), 1024)
}

func TestPullAfterADisconnectHasAnotherMembersCommentAndDeletion(t *testing.T) {
	t.Parallel()
	owner := apitest.NewWorkspaceClient(t)
	admin := owner.AddMember("Network Admin", api.RoleAdmin)
	ticket := owner.CreateTicket("VPN down")
	assetID := owner.CreateAsset(nil).ID
	cursor := owner.PullChanges("").NextCursor

	admin.CreateRecord("/comments", apitest.Body{"ticketId": ticket.ID, "body": "Cable swapped"})
	apitest.RequireStatus(t, admin.Delete("/assets/"+assetID.String()), http.StatusNoContent)

	page := owner.PullChanges(cursor)
	assert.Equal(t, []api.Ticket{owner.GetTicket(ticket.ID)}, page.Tickets)
	assert.Equal(t, []api.Deletion{{Resource: "assets", ID: assetID}}, page.Deletions)
}

func TestSavedQueryAndItsDeletionReachOnlyItsOwner(t *testing.T) {
	t.Parallel()
	owner := apitest.NewWorkspaceClient(t)
	admin := owner.AddMember("Network Admin", api.RoleAdmin)
	admin.CreateRecord("/queries", apitest.Body{"name": "Mine"})
	admin.Delete("/queries/" + admin.CreateRecord("/queries", apitest.Body{"name": "Deleted"}).String())

	ownerPage, adminPage := owner.PullChanges(""), admin.PullChanges("")

	assert.Empty(t, ownerPage.Queries)
	assert.Empty(t, ownerPage.Deletions)
	assert.Len(t, adminPage.Queries, 1)
	assert.Len(t, adminPage.Deletions, 1)
	assert.Equal(t, adminPage.Revision, ownerPage.Revision)
}

func TestFirstPullLeavesOutTicketsClosedMoreThan30DaysAgo(t *testing.T) {
	t.Parallel()
	now := time.Now()
	client := newClientWithClock(t, &now)
	client.CreateTicket("Old and open")
	client.CloseTicket(client.CreateTicket("Closed 31 days ago").ID)
	now = now.AddDate(0, 0, 2)
	client.CloseTicket(client.CreateTicket("Closed 29 days ago").ID)
	now = now.AddDate(0, 0, 29)

	assert.ElementsMatch(t, []string{"Old and open", "Closed 29 days ago"}, getTitles(client.PullChanges("")))
}

func TestPhoneOfflineForMonthsLearnsThatItsCachedTicketWasClosed(t *testing.T) {
	t.Parallel()
	now := time.Now()
	client := newClientWithClock(t, &now)
	ticket := client.CreateTicket("VPN down")
	cursor := client.PullChanges("").NextCursor
	client.CloseTicket(ticket.ID)
	now = now.AddDate(0, 3, 0)

	assert.Equal(t, []string{"VPN down"}, getTitles(client.PullChanges(cursor)))
}

func TestRenamedWorkspaceAdvancesTheRevision(t *testing.T) {
	t.Parallel()
	client := apitest.NewWorkspaceClient(t)
	cursor := client.PullChanges("").NextCursor

	client.Patch("", apitest.Body{"name": "North"})

	page := client.PullChanges(cursor)
	assert.Equal(t, "North", page.Workspace.Name)
	assert.EqualValues(t, 2, page.Revision)
}

func TestMalformedOrForeignCursorIsExpired(t *testing.T) {
	t.Parallel()
	client := apitest.NewWorkspaceClient(t)

	for _, cursor := range []string{"abc", "!", client.CreateWorkspace("South").PullChanges("").NextCursor} {
		apitest.RequireError(t, client.Get("/changes?cursor="+cursor), http.StatusGone, "cursor_expired")
	}
}

// RenewEpochs affects every workspace, so this test must not run in parallel.
func TestRenewEpochsExpiresExistingCursors(t *testing.T) {
	client := apitest.NewWorkspaceClient(t)
	client.CreateTicket("VPN down")
	cursor := client.PullChanges("").NextCursor

	require.NoError(t, changefeed.RenewEpochs(t.Context(), client.Server.DB))

	apitest.RequireError(t, client.Get("/changes?cursor="+cursor), http.StatusGone, "cursor_expired")
	assert.Equal(t, []string{"VPN down"}, getTitles(client.PullChanges("")))
}
