package ticket_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"deskrover/server/api"
	"deskrover/server/internal/apitest"
)

func TestUpdateTicketRecordsEachChangedFieldWithBothValues(t *testing.T) {
	t.Parallel()
	client := apitest.NewWorkspaceClient(t)
	siteID := client.CreateSite("HQ")
	ticket := client.GetTicket(client.CreateRecord("/tickets", apitest.Body{"title": "VPN slow", "siteId": siteID}))

	updated := patchTicket(t, client, ticket, apitest.Body{
		"title":       "VPN down",
		"description": "Since noon",
		"priority":    "normal",
		"categoryId":  client.CreateCategory("Network", "ticket"),
		"siteId":      client.CreateSite("Depot"),
		"assetId":     client.CreateAsset(apitest.Body{"name": "Router"}).ID,
	})

	assert.Equal(t, []string{
		"v1 created",
		"v2 field_changed title: VPN slow > VPN down",
		"v2 field_changed description: > Since noon",
		"v2 field_changed categoryId: > Network",
		"v2 field_changed siteId: HQ > Depot",
		"v2 field_changed assetId: > Router",
	}, formatEvents(updated))
	assert.Equal(t, updated, client.GetTicket(ticket.ID))
}

func TestUpdateTicketClearsANullFieldAndKeepsAnAbsentOne(t *testing.T) {
	t.Parallel()
	client := apitest.NewWorkspaceClient(t)
	categoryID := client.CreateCategory("Network", "ticket")
	ticket := client.GetTicket(client.CreateRecord("/tickets", apitest.Body{
		"title": "VPN down", "description": "Since noon", "siteId": client.CreateSite("HQ"), "categoryId": categoryID,
	}))

	patchTicket(t, client, ticket, apitest.Body{"siteId": nil, "description": ""})

	stored := client.GetTicket(ticket.ID)
	assert.True(t, stored.SiteID.IsNull())
	assert.Empty(t, stored.Description)
	assert.Equal(t, categoryID, stored.CategoryID.MustGet())
}

func TestUpdateWithoutAChangeStillAddsOneToTheVersion(t *testing.T) {
	t.Parallel()
	client := apitest.NewWorkspaceClient(t)

	updated := patchTicket(t, client, client.CreateTicket("VPN down"), apitest.Body{"title": "VPN down"})

	assert.Equal(t, 2, updated.Version)
	assert.Equal(t, []string{"v1 created"}, formatEvents(updated))
}

func TestStaleVersionReturnsTheCurrentTicket(t *testing.T) {
	t.Parallel()
	client := apitest.NewWorkspaceClient(t)
	current := patchTicket(t, client, client.CreateTicket("VPN slow"), apitest.Body{"title": "VPN down"})

	response := client.Patch(getTicketPath(current), apitest.Body{"version": 1, "priority": "high"})

	apitest.RequireError(t, response, http.StatusConflict, "stale_version")
	assert.Equal(t, current, apitest.DecodeResponse[struct{ CurrentRecord api.Ticket }](t, response, http.StatusConflict).CurrentRecord)
}

func TestUpdateTicketRequiresAVersion(t *testing.T) {
	t.Parallel()
	client := apitest.NewWorkspaceClient(t)

	response := client.Patch(getTicketPath(client.CreateTicket("VPN slow")), apitest.Body{"title": "VPN down"})

	apitest.RequireFieldError(t, response, "version", "min=1")
}
