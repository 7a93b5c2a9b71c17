package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"deskrover/server/api"
	"deskrover/server/internal/apitest"
)

func TestMalformedJSONIsABadRequest(t *testing.T) {
	t.Parallel()
	client := apitest.NewWorkspaceClient(t)

	for _, body := range []string{"", `{"title":`, `[]`, `{"title":"VPN down","title":"Mail slow"}`} {
		apitest.RequireError(t, postTicketBody(client, "application/json", body), http.StatusBadRequest, "bad_request")
	}
}

func TestValueOfAWrongTypeNamesItsFieldAndTheExpectedType(t *testing.T) {
	t.Parallel()
	client := apitest.NewWorkspaceClient(t)

	for _, testCase := range []struct {
		path, field     string
		value           any
		expectedMessage string
	}{
		{"/costs", "unitPrice", 12.5, "unitPrice: expected a string"},
		{"/assets", "purchasePrice", 12.5, "purchasePrice: expected a string"},
		{"/comments", "ticketId", 417, "ticketId: expected a UUID"},
		{"/tickets", "siteId", "HQ", "siteId: expected a UUID"},
		{"/files", "sizeBytes", "12", "sizeBytes: expected an integer"},
		{"/sites", "active", "no", "active: expected true or false"},
		{"/queries", "statuses", "open", "statuses: expected an array"},
		{"/queries", "statuses", []int{1}, "statuses: expected a string"},
	} {
		response := client.Post(testCase.path, apitest.Body{testCase.field: testCase.value})

		assert.Equal(t, testCase.expectedMessage, apitest.RequireFieldError(t, response, testCase.field, "type").Message)
	}
}

func TestUnknownFieldIsRejected(t *testing.T) {
	t.Parallel()
	client := apitest.NewWorkspaceClient(t)
	ticket := client.CreateTicket("VPN down")

	response := client.Patch("/tickets/"+ticket.ID.String(), apitest.Body{"version": 1, "status": "closed"})

	apitest.RequireFieldError(t, response, "status", "unknown_field")
}

func TestNullClearsADescription(t *testing.T) {
	t.Parallel()
	client := apitest.NewWorkspaceClient(t)
	id := client.CreateRecord("/tickets", apitest.Body{"title": "VPN down", "description": "Since 9:00"})

	response := client.Patch("/tickets/"+id.String(), apitest.Body{"version": 1, "description": nil})

	assert.Empty(t, apitest.DecodeResponse[api.Ticket](t, response, http.StatusOK).Description)
}

func TestNullClearsAList(t *testing.T) {
	t.Parallel()
	client := apitest.NewWorkspaceClient(t)
	id := client.CreateRecord("/queries", apitest.Body{"name": "Open", "statuses": []string{"open"}})

	apitest.RequireStatus(t, client.Patch("/queries/"+id.String(), apitest.Body{"version": 1, "statuses": nil}), http.StatusOK)

	assert.Equal(t, []api.TicketStatus{}, client.PullChanges("").Queries[0].Statuses)
}

func TestNullIsRejectedForAFieldThatCannotBeEmpty(t *testing.T) {
	t.Parallel()
	client := apitest.NewWorkspaceClient(t)
	path := "/sites/" + client.CreateSite("HQ").String()

	apitest.RequireFieldError(t, client.Patch(path, apitest.Body{"version": 1, "name": nil}), "name", "min=1")
	apitest.RequireFieldError(t, client.Patch(path, apitest.Body{"version": 1, "active": nil}), "active", "required")
}

func TestNullInACreateSelectsTheDefault(t *testing.T) {
	t.Parallel()

	response := apitest.NewWorkspaceClient(t).Post("/tickets", apitest.Body{"title": "VPN down", "priority": nil})

	assert.Equal(t, api.PriorityNormal, apitest.DecodeResponse[api.Ticket](t, response, http.StatusCreated).Priority)
}

func TestLatin1TextIsRejected(t *testing.T) {
	t.Parallel()

	response := postTicketBody(apitest.NewWorkspaceClient(t), "application/json", "{\"title\":\"Pr\xfcfung\",\"priority\":\"low\"}")

	apitest.RequireFieldError(t, response, "title", "encoding")
}

func TestByteOrderMarkIsIgnored(t *testing.T) {
	t.Parallel()

	response := postTicketBody(apitest.NewWorkspaceClient(t), "application/json", "\uFEFF"+`{"title":"VPN down"}`)

	apitest.RequireStatus(t, response, http.StatusCreated)
}

func TestUnpairedSurrogateBecomesAReplacementCharacter(t *testing.T) {
	t.Parallel()

	response := postTicketBody(apitest.NewWorkspaceClient(t), "application/json; charset=utf-8", `{"title":"UPS \ud83d"}`)

	assert.Equal(t, "UPS \uFFFD", apitest.DecodeResponse[api.Ticket](t, response, http.StatusCreated).Title)
}
