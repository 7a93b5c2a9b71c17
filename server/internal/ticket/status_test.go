package ticket_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"deskrover/server/api"
	"deskrover/server/internal/apitest"
)

type statusTable struct {
	Cases []struct {
		Status         api.TicketStatus
		Action         string
		ExpectedStatus *api.TicketStatus
	}
}

func createTicketWithStatus(t *testing.T, client *apitest.Client, status api.TicketStatus) api.Ticket {
	t.Helper()
	ticket := client.CreateTicket("Printer jam")
	switch status {
	case api.TicketStatusInProgress:
		return postTransition(t, client, ticket, "start")
	case api.TicketStatusClosed:
		return client.CloseTicket(ticket.ID)
	default:
		return ticket
	}
}

func TestStatusTransitionsFollowTheSharedTable(t *testing.T) {
	t.Parallel()
	owner := apitest.NewWorkspaceClient(t)
	adminID := owner.AddMember("Network Admin", api.RoleAdmin).User.ID

	for _, testCase := range readRuleTable[statusTable](t, "ticket_status.json").Cases {
		t.Run(fmt.Sprintf("%s %s", testCase.Action, testCase.Status), func(t *testing.T) {
			client := owner.WithTest(t)
			ticket := createTicketWithStatus(t, client, testCase.Status)

			var response *apitest.Response
			switch path := getTicketPath(ticket); testCase.Action {
			case "edit":
				response = client.Patch(path, apitest.Body{"version": ticket.Version, "title": "Paper jam"})
			case "assign":
				response = client.Patch(path, apitest.Body{"version": ticket.Version, "assigneeId": adminID})
			case "close":
				response = client.Post(path+"/close", apitest.Body{"version": ticket.Version, "resolution": "Cleaned"})
			default:
				response = client.Post(path+"/"+testCase.Action, apitest.Body{"version": ticket.Version})
			}

			if testCase.ExpectedStatus == nil {
				apitest.RequireStatus(t, response, http.StatusConflict)
				assert.Equal(t, ticket, client.GetTicket(ticket.ID))
				return
			}
			updated := apitest.DecodeResponse[api.Ticket](t, response, http.StatusOK)
			assert.Equal(t, *testCase.ExpectedStatus, updated.Status)
			assert.Equal(t, ticket.Version+1, updated.Version)
		})
	}
}

func TestCloseRequiresAResolutionOfFiveCharacters(t *testing.T) {
	t.Parallel()
	client := apitest.NewWorkspaceClient(t)

	response := client.Post(getTicketPath(client.CreateTicket("Printer jam"))+"/close", apitest.Body{"version": 1, "resolution": " done "})

	apitest.RequireFieldError(t, response, "resolution", "min=5")
}

func TestSecondCloseFromAStaleViewKeepsTheFirstResolution(t *testing.T) {
	t.Parallel()
	client := apitest.NewWorkspaceClient(t)
	closed := client.CloseTicket(client.CreateTicket("Printer jam").ID)

	response := client.Post(getTicketPath(closed)+"/close", apitest.Body{"version": 1, "resolution": "Second answer"})

	apitest.RequireError(t, response, http.StatusConflict, "stale_version")
	stored := client.GetTicket(closed.ID)
	assert.Equal(t, "Replaced roller", stored.Resolution.MustGet())
	assert.Equal(t, closed.ClosedAt.MustGet(), stored.ClosedAt.MustGet())
}

func TestReopenClearsTheResolutionButKeepsItInTheTimeline(t *testing.T) {
	t.Parallel()
	client := apitest.NewWorkspaceClient(t)
	closed := client.CloseTicket(client.CreateTicket("Printer jam").ID)

	postTransition(t, client, closed, "reopen")

	stored := client.GetTicket(closed.ID)
	assert.True(t, stored.ClosedAt.IsNull())
	assert.True(t, stored.Resolution.IsNull())
	assert.Equal(t, []string{"v1 created", "v2 closed: > Replaced roller", "v3 reopened"}, formatEvents(stored))
}

func TestClosedTicketRejectsEditsCommentsAndCosts(t *testing.T) {
	t.Parallel()
	client := apitest.NewWorkspaceClient(t)
	ticket := client.CloseTicket(createCost(t, client, client.CreateTicket("Printer jam"), "1", "5.00").ID)

	for _, response := range []*apitest.Response{
		client.Patch(getTicketPath(ticket), apitest.Body{"version": ticket.Version, "title": "Paper jam"}),
		client.Post("/comments", apitest.Body{"ticketId": ticket.ID, "body": "One more thing"}),
		client.Post("/costs", newCostRequest(ticket, "1", "5.00", "EUR")),
		client.Delete("/costs/" + ticket.Costs[0].ID.String()),
	} {
		apitest.RequireError(t, response, http.StatusConflict, "ticket_closed")
	}
}
