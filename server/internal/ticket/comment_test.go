package ticket_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"deskrover/server/api"
	"deskrover/server/internal/apitest"
	"deskrover/server/internal/model"
)

func TestCommentChangesUpdatedAtButNotTheVersion(t *testing.T) {
	t.Parallel()
	client := apitest.NewWorkspaceClient(t)
	ticket := client.CreateTicket("Printer jam")

	response := client.Post("/comments", apitest.Body{"ticketId": ticket.ID, "body": " Cable swapped\n"})

	updated := apitest.DecodeResponse[api.Ticket](t, response, http.StatusCreated)
	require.Len(t, updated.Comments, 1)
	assert.Equal(t, "Cable swapped", updated.Comments[0].Body)
	assert.Equal(t, 1, updated.Version)
	assert.True(t, updated.UpdatedAt.After(ticket.UpdatedAt))
	assert.Equal(t, updated, client.GetTicket(ticket.ID))
}

func TestComment501IsRejected(t *testing.T) {
	t.Parallel()
	client := apitest.NewWorkspaceClient(t)
	ticket := client.CreateTicket("Printer jam")
	comments := make([]model.TicketComment, 499)
	for index := range comments {
		comments[index] = model.TicketComment{ID: uuid.New(), TicketID: ticket.ID, AuthorID: client.User.ID, Body: "Checked"}
	}
	require.NoError(t, client.Server.DB.Create(comments).Error)
	request := apitest.Body{"ticketId": ticket.ID, "body": "Checked again"}

	apitest.RequireStatus(t, client.Post("/comments", request), http.StatusCreated)
	apitest.RequireError(t, client.Post("/comments", request), http.StatusUnprocessableEntity, "record_limit_reached")
}
