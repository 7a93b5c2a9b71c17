package ticketcsv_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"deskrover/server/api"
	"deskrover/server/internal/apitest"
	"deskrover/server/internal/app"
	"deskrover/server/internal/database/databasetest"
)

func TestMain(m *testing.M) {
	databasetest.RunTests(m)
}

func newClientWithFixedClock(t *testing.T) *apitest.Client {
	t.Helper()
	return apitest.NewWorkspaceClient(t, func(dependencies *app.Dependencies) {
		dependencies.Clock = func() time.Time { return time.Date(2027, time.January, 8, 16, 20, 0, 0, time.UTC) }
	})
}

func exportLines(t *testing.T, client *apitest.Client) []string {
	t.Helper()
	response := client.Get("/tickets/export")
	apitest.RequireStatus(t, response, http.StatusOK)
	return strings.Split(strings.TrimSpace(string(response.Body)), "\n")
}

func TestExportListsTheWorkspaceTicketsWithNamesAndCostTotals(t *testing.T) {
	t.Parallel()
	client := newClientWithFixedClock(t)
	client.CreateWorkspace("Other").CreateTicket("Not exported")
	asset := client.CreateAsset(nil)
	ticketID := client.CreateRecord("/tickets", apitest.Body{
		"title": "Cracked display", "description": "Dropped, twice", "priority": "high", "siteId": asset.SiteID, "assetId": asset.ID,
		"categoryId": client.CreateCategory("Hardware", api.CategoryKindTicket),
		"assigneeId": client.AddMember("Network Admin", api.RoleAdmin).User.ID,
	})
	client.CreateRecord("/costs", apitest.Body{"ticketId": ticketID, "description": "Panel", "quantity": "2", "unitPrice": "12.50", "currency": "CHF"})
	client.CloseTicket(ticketID)
	client.CreateTicket("VPN down")

	assert.Equal(t, []string{
		"\uFEFFNumber,Title,Status,Priority,Category,Site,Asset,Inventory number,Assignee,Created by," +
			"Created (UTC),Updated (UTC),Closed (UTC),Cost total,Currency,Description,Resolution",
		"1,Cracked display,Closed,High,Hardware,HQ,Loan laptop,LT-0420,Network Admin,Workspace Owner," +
			`2027-01-08 16:20:00,2027-01-08 16:20:00,2027-01-08 16:20:00,25.00,CHF,"Dropped, twice",Replaced roller`,
		"2,VPN down,Open,Normal,,,,,,Workspace Owner,2027-01-08 16:20:00,2027-01-08 16:20:00,,0.00,,,",
	}, exportLines(t, client))
}

func TestExportKeepsFormulaAsText(t *testing.T) {
	t.Parallel()
	client := apitest.NewWorkspaceClient(t)
	client.CreateTicket("=SUM(A1:A9)")

	assert.Contains(t, exportLines(t, client)[1], "1,'=SUM(A1:A9),Open")
}

func TestExportIsNotCappedAt200Tickets(t *testing.T) {
	t.Parallel()
	client := apitest.NewWorkspaceClient(t)
	for range 201 {
		client.CreateTicket("Printer jam")
	}

	assert.Len(t, exportLines(t, client)[1:], 201)
}
