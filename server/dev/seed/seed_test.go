package seed_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"deskrover/server/api"
	"deskrover/server/dev/seed"
	"deskrover/server/internal/apitest"
	"deskrover/server/internal/app"
	"deskrover/server/internal/database/databasetest"
)

func TestMain(m *testing.M) {
	databasetest.RunTests(m)
}

// The seed's email addresses are unique, so it gets its own database, and its subtests share one run.
func TestSeedCreatesWorkspacesWithAHistory(t *testing.T) {
	database, err := databasetest.CreateDatabase(t.Context())
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, database.Drop()) })
	server := apitest.NewServer(t, func(dependencies *app.Dependencies) { dependencies.DB = database.DB })
	owner, admin := server.CreateUser("Demo Owner"), server.CreateUser("Network Admin")
	require.NoError(t, seed.Run(t.Context(), server.DB, seed.Users{Owner: owner.User, Admin: admin.User}))
	workspaces := apitest.DecodeResponse[api.WorkspaceList](t, owner.Get("/workspaces"), http.StatusOK).Items
	client := owner.WithWorkspace(workspaces[0].ID)
	tickets := apitest.DecodeResponse[api.TicketPage](t, client.Get("/tickets?limit=200"), http.StatusOK).Items

	t.Run("creates two workspaces in which the owner has different roles", func(t *testing.T) {
		require.Len(t, workspaces, 2)
		assert.Equal(t, []any{"IT Operations", api.RoleOwner}, []any{workspaces[0].Name, workspaces[0].Role})
		assert.Equal(t, []any{"Test Lab", api.RoleAdmin}, []any{workspaces[1].Name, workspaces[1].Role})
	})

	t.Run("closes some tickets too long ago for the first pull", func(t *testing.T) {
		assert.Len(t, tickets, 60)
		assert.Len(t, client.WithTest(t).PullChanges("").Tickets, 44)
	})

	t.Run("gives the newest ticket a back-dated history with files and costs", func(t *testing.T) {
		ticket := client.WithTest(t).GetTicket(tickets[0].ID)

		assert.Equal(t, 1042, ticket.Number)
		assert.Equal(t, "30.00", ticket.CostTotal)
		assert.Len(t, ticket.Files, 4)
		assert.Equal(t, 63*time.Minute, ticket.UpdatedAt.Sub(ticket.CreatedAt))
	})
}
