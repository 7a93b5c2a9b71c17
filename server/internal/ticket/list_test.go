package ticket_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"deskrover/server/api"
	"deskrover/server/internal/apitest"
	"deskrover/server/internal/model"
)

func listTickets(t *testing.T, client *apitest.Client, query string) api.TicketPage {
	t.Helper()
	return apitest.DecodeResponse[api.TicketPage](t, client.Get("/tickets?"+query), http.StatusOK)
}

func getNumbers(page api.TicketPage) []int {
	var numbers []int
	for _, ticket := range page.Items {
		numbers = append(numbers, ticket.Number)
	}
	return numbers
}

// insertTickets inserts tickets whose IDs ascend with their numbers and whose updatedAt is equal.
func insertTickets(t *testing.T, client *apitest.Client, ticketCount int) {
	t.Helper()
	tickets, now := make([]model.Ticket, ticketCount), time.Now()
	for index := range tickets {
		tickets[index] = model.Ticket{
			ID: model.GenerateID(), WorkspaceID: client.WorkspaceID, Number: index + 1, Title: "VPN down", SearchText: "vpn down",
			Status: api.TicketStatusOpen, Priority: api.PriorityNormal, UpdatedAt: now, Version: 1,
		}
	}
	require.NoError(t, client.Server.DB.Create(tickets).Error)
}

func TestListShowsTheNewestUpdateFirst(t *testing.T) {
	t.Parallel()
	client := apitest.NewWorkspaceClient(t)
	first := client.CreateTicket("VPN down")
	client.CreateTicket("Mail slow")
	client.CreateTicket("Toner low")
	client.CreateRecord("/comments", apitest.Body{"ticketId": first.ID, "body": "Still down"})

	page := listTickets(t, client, "")

	assert.Equal(t, []int{1, 3, 2}, getNumbers(page))
	assert.Nil(t, page.TotalCount)
}

func TestPagesNeitherSkipNorRepeatTicketsWithAnEqualUpdateTime(t *testing.T) {
	t.Parallel()
	client := apitest.NewWorkspaceClient(t)
	insertTickets(t, client, 4)

	firstPage := listTickets(t, client, "limit=2")
	secondPage := listTickets(t, client, "limit=2&includeTotal=true&cursor="+firstPage.NextCursor.MustGet())

	assert.Equal(t, []int{4, 3}, getNumbers(firstPage))
	assert.Equal(t, []int{2, 1}, getNumbers(secondPage))
	assert.True(t, secondPage.NextCursor.IsNull())
	assert.Equal(t, new(4), secondPage.TotalCount)
}

func TestTotalCountIsTrueAboveThePageLimit(t *testing.T) {
	t.Parallel()
	client := apitest.NewWorkspaceClient(t)
	insertTickets(t, client, 201)

	page := listTickets(t, client, "text=vpn&limit=200&includeTotal=true")

	assert.Len(t, page.Items, 200)
	assert.Equal(t, new(201), page.TotalCount)
}

func TestSearchFollowsARenamedTitle(t *testing.T) {
	t.Parallel()
	client := apitest.NewWorkspaceClient(t)
	client.CreateTicket("UPS 🔋 Beeping")
	patchTicket(t, client, client.CreateTicket("Router beeping"), apitest.Body{"title": "Drucker im BÜRO"})

	assert.Equal(t, []int{1}, getNumbers(listTickets(t, client, "text=beeping")))
	assert.Equal(t, []int{2}, getNumbers(listTickets(t, client, "text=b%C3%BCro")))
}

func TestListRejectsInvalidParameters(t *testing.T) {
	t.Parallel()
	client := apitest.NewWorkspaceClient(t)

	apitest.RequireFieldError(t, client.Get("/tickets?limit=201"), "limit", "max=200")
	apitest.RequireFieldError(t, client.Get("/tickets?limit=0"), "limit", "min=1")
	apitest.RequireFieldError(t, client.Get("/tickets?status=open&status=done"), "status", "enum")
	apitest.RequireError(t, client.Get("/tickets?cursor=abc"), http.StatusBadRequest, "bad_request")
	apitest.RequireError(t, client.Get("/tickets?siteId=HQ"), http.StatusBadRequest, "bad_request")
}

func TestListAcceptsInputThatMySQLCannotRepresent(t *testing.T) {
	t.Parallel()
	client := apitest.NewWorkspaceClient(t)
	client.CreateTicket("VPN down")

	assert.Len(t, listTickets(t, client, "createdFrom=0000-01-01T00:00:00Z&createdBefore=9999-12-31T23:59:59-12:00").Items, 1)
	assert.Empty(t, listTickets(t, client, "text=%00").Items)
}
