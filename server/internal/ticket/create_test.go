package ticket_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"deskrover/server/api"
	"deskrover/server/internal/apitest"
)

func TestCreateTicketNeedsOnlyATitle(t *testing.T) {
	t.Parallel()
	client := apitest.NewWorkspaceClient(t)

	ticket := client.CreateTicket("Printer jam")

	assert.Equal(t, 1, ticket.Number)
	assert.Equal(t, api.TicketStatusOpen, ticket.Status)
	assert.Equal(t, api.PriorityNormal, ticket.Priority)
	assert.Equal(t, "0.00", ticket.CostTotal)
	assert.True(t, ticket.AssigneeID.IsNull())
	assert.Equal(t, []string{"v1 created"}, formatEvents(ticket))
	assert.Equal(t, ticket, client.GetTicket(ticket.ID))
}

func TestCreateTicketWithAnAssigneeStartsIt(t *testing.T) {
	t.Parallel()
	client := apitest.NewWorkspaceClient(t)

	ticket := client.GetTicket(client.CreateRecord("/tickets", apitest.Body{"title": "VPN down", "assigneeId": client.User.ID}))

	assert.Equal(t, api.TicketStatusInProgress, ticket.Status)
	assert.Equal(t, []string{"v1 created", "v1 assigned assigneeId: > Workspace Owner"}, formatEvents(ticket))
}

func TestFiftyParallelCreatesGetTheNumbersOneToFiftyAndTheirOwnAuthor(t *testing.T) {
	t.Parallel()
	owner := apitest.NewWorkspaceClient(t)
	clients := []*apitest.Client{owner, owner.AddMember("Network Admin", api.RoleAdmin)}

	responses := apitest.SendInParallel(50, func(index int) *apitest.Response {
		return clients[index%2].Post("/tickets", apitest.Body{"title": "Printer jam"})
	})

	var numbers, expectedNumbers []int
	for index, response := range responses {
		ticket := apitest.DecodeResponse[api.Ticket](t, response, http.StatusCreated)
		assert.Equal(t, clients[index%2].User.ID, ticket.CreatedBy)
		numbers, expectedNumbers = append(numbers, ticket.Number), append(expectedNumbers, index+1)
	}
	assert.ElementsMatch(t, expectedNumbers, numbers)
}

func TestCreateTicketWithAKnownIDIsRejectedAndUsesNoNumber(t *testing.T) {
	t.Parallel()
	client := apitest.NewWorkspaceClient(t)
	ticket := client.CreateTicket("Printer jam")

	response := client.WithIdempotencyKey("second-key").Post("/tickets", apitest.Body{"id": ticket.ID, "title": "Printer jam"})

	apitest.RequireError(t, response, http.StatusConflict, "already_exists")
	assert.Equal(t, 2, client.CreateTicket("VPN down").Number)
}

func TestTitleIsStoredUnchanged(t *testing.T) {
	t.Parallel()
	client := apitest.NewWorkspaceClient(t)

	for _, title := range []string{"UPS 🔋 beeping", "Voltage <200 V, load >80", "R&D's plotter", "Port\x00 7", `Share \\files\scans? @all`} {
		assert.Equal(t, title, client.GetTicket(client.CreateTicket(title).ID).Title)
	}
}

func TestTitleLengthCountsCodePoints(t *testing.T) {
	t.Parallel()
	client := apitest.NewWorkspaceClient(t)
	postTitle := func(title string) *apitest.Response { return client.Post("/tickets", apitest.Body{"title": title}) }

	apitest.RequireStatus(t, postTitle(strings.Repeat("ж", 120)), http.StatusCreated)
	apitest.RequireStatus(t, postTitle(strings.Repeat("🔌", 120)), http.StatusCreated)
	apitest.RequireFieldError(t, postTitle(strings.Repeat("a", 121)), "title", "max=120")
}

func TestTitleThatTriplesUnderNormalizationFitsTheSearchColumn(t *testing.T) {
	t.Parallel()
	client := apitest.NewWorkspaceClient(t)

	response := client.Post("/tickets", apitest.Body{"title": strings.Repeat("\U0001D160", 120)})

	apitest.RequireStatus(t, response, http.StatusCreated)
}

func TestCreateTicketNamesEveryInvalidField(t *testing.T) {
	t.Parallel()
	client := apitest.NewWorkspaceClient(t)

	response := client.Post("/tickets", apitest.Body{"title": "     ", "priority": "urgent", "description": strings.Repeat("a", 5001)})

	body := apitest.RequireError(t, response, http.StatusUnprocessableEntity, "validation_failed")
	assert.Equal(t, &map[string]string{"title": "min=3", "priority": "enum", "description": "max=5000"}, body.FieldErrors)
}

func TestCreateTicketRejectsAnAssetCategory(t *testing.T) {
	t.Parallel()
	client := apitest.NewWorkspaceClient(t)

	response := client.Post("/tickets", apitest.Body{"title": "VPN down", "categoryId": client.CreateCategory("Laptop", "asset")})

	apitest.RequireFieldError(t, response, "categoryId", "unknown_reference")
}
