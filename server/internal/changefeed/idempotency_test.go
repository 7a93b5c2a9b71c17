package changefeed_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"deskrover/server/api"
	"deskrover/server/internal/apitest"
)

func TestReplayAfterLostResponsesLeavesOneTicketCommentAndCost(t *testing.T) {
	t.Parallel()
	client := apitest.NewWorkspaceClient(t)

	for range 2 {
		ticket := client.WithIdempotencyKey("ticket").CreateTicket("Printer jam")
		client.WithIdempotencyKey("comment").CreateRecord("/comments", apitest.Body{"ticketId": ticket.ID, "body": "Checked"})
		client.WithIdempotencyKey("cost").CreateRecord("/costs", apitest.Body{
			"ticketId": ticket.ID, "description": "Roller", "quantity": "1", "unitPrice": "45.00", "currency": "EUR",
		})
	}

	tickets := client.PullChanges("").Tickets
	assert.Len(t, tickets, 1)
	assert.Len(t, tickets[0].Comments, 1)
	assert.Equal(t, "45.00", tickets[0].CostTotal)
}

func TestParallelRequestsWithOneKeyCreateOneTicket(t *testing.T) {
	t.Parallel()
	client := apitest.NewWorkspaceClient(t).WithIdempotencyKey("key")

	responses := apitest.SendInParallel(10, func(int) *apitest.Response { return client.Post("/tickets", apitest.Body{"title": "VPN down"}) })

	for _, response := range responses {
		assert.Equal(t, 1, apitest.DecodeResponse[api.Ticket](t, response, http.StatusCreated).Number)
	}
}

func TestRepeatedEditReturnsTheCurrentRecord(t *testing.T) {
	t.Parallel()
	client := apitest.NewWorkspaceClient(t)
	ticket := client.CreateTicket("VPN slow")
	path, patch := "/tickets/"+ticket.ID.String(), apitest.Body{"version": 1, "title": "VPN down"}
	client.WithIdempotencyKey("key").Patch(path, patch)
	closed := client.CloseTicket(ticket.ID)

	response := client.WithIdempotencyKey("key").Patch(path, patch)

	assert.Equal(t, closed, apitest.DecodeResponse[api.Ticket](t, response, http.StatusOK))
}

func TestRepeatedDeleteSucceeds(t *testing.T) {
	t.Parallel()
	client := apitest.NewWorkspaceClient(t)
	path := "/sites/" + client.CreateSite("HQ").String()
	client.WithIdempotencyKey("key").Delete(path)

	apitest.RequireStatus(t, client.WithIdempotencyKey("key").Delete(path), http.StatusNoContent)
}

func TestRepeatedRejectionStaysRejectedAfterItsCauseIsGone(t *testing.T) {
	t.Parallel()
	client := apitest.NewWorkspaceClient(t)
	siteID := uuid.New()
	request := apitest.Body{"title": "VPN down", "siteId": siteID}
	client.WithIdempotencyKey("key").Post("/tickets", request)
	client.CreateRecord("/sites", apitest.Body{"id": siteID, "name": "HQ", "code": "HQ"})

	apitest.RequireFieldError(t, client.WithIdempotencyKey("key").Post("/tickets", request), "siteId", "unknown_reference")
}

func TestRepeatedStaleVersionCarriesTheRecordAsItIsNow(t *testing.T) {
	t.Parallel()
	client := apitest.NewWorkspaceClient(t)
	ticket := client.CreateTicket("VPN down")
	path, patch := "/tickets/"+ticket.ID.String(), apitest.Body{"version": 7}
	client.WithIdempotencyKey("key").Patch(path, patch)
	closed := client.CloseTicket(ticket.ID)

	response := client.WithIdempotencyKey("key").Patch(path, patch)

	apitest.RequireError(t, response, http.StatusConflict, "stale_version")
	assert.Equal(t, closed, apitest.DecodeResponse[struct{ CurrentRecord api.Ticket }](t, response, http.StatusConflict).CurrentRecord)
}

func TestRepeatedAssetInUseListsTheBlockingTickets(t *testing.T) {
	t.Parallel()
	client := apitest.NewWorkspaceClient(t)
	assetID := client.CreateAsset(nil).ID
	client.CreateRecord("/tickets", apitest.Body{"title": "Cracked display", "assetId": assetID})
	client.WithIdempotencyKey("key").Delete("/assets/" + assetID.String())

	response := client.WithIdempotencyKey("key").Delete("/assets/" + assetID.String())

	tickets := *apitest.RequireError(t, response, http.StatusConflict, "asset_in_use").BlockingTickets
	assert.Equal(t, "Cracked display", tickets[0].Title)
}

func TestKeyReusedForAnotherRequestIsRejected(t *testing.T) {
	t.Parallel()
	client := apitest.NewWorkspaceClient(t).WithIdempotencyKey("key")
	client.CreateTicket("VPN down")

	response := client.Post("/tickets", apitest.Body{"title": "Mail slow"})

	apitest.RequireError(t, response, http.StatusUnprocessableEntity, "idempotency_key_reused")
}

func TestKeysOfDifferentUsersAreIndependent(t *testing.T) {
	t.Parallel()
	owner := apitest.NewWorkspaceClient(t)
	admin := owner.AddMember("Network Admin", api.RoleAdmin)
	owner.WithIdempotencyKey("key").CreateTicket("VPN down")

	assert.Equal(t, 2, admin.WithIdempotencyKey("key").CreateTicket("VPN down").Number)
}

func TestKeyOver128CharactersIsRejected(t *testing.T) {
	t.Parallel()
	client := apitest.NewWorkspaceClient(t).WithIdempotencyKey(strings.Repeat("k", 129))

	apitest.RequireFieldError(t, client.Post("/tickets", apitest.Body{"title": "VPN down"}), "Idempotency-Key", "max=128")
	apitest.RequireFieldError(t, client.Patch("", apitest.Body{"name": "North"}), "Idempotency-Key", "max=128")
}
