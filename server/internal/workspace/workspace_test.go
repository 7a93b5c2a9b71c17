package workspace_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"deskrover/server/api"
	"deskrover/server/internal/apitest"
	"deskrover/server/internal/database/databasetest"
)

func TestMain(m *testing.M) {
	databasetest.RunTests(m)
}

func listWorkspaces(t *testing.T, client *apitest.Client) []api.Workspace {
	t.Helper()
	return apitest.DecodeResponse[api.WorkspaceList](t, client.WithoutWorkspace().Get("/workspaces"), http.StatusOK).Items
}

func TestNewUserHasNoWorkspace(t *testing.T) {
	t.Parallel()
	client := apitest.NewWorkspaceClient(t).Server.CreateUser("New Admin")

	assert.Empty(t, listWorkspaces(t, client))
}

func TestCreateWorkspaceMakesTheUserItsOwner(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).CreateUser("New Admin")

	response := client.Post("/workspaces", apitest.Body{"name": "  Ops  "})

	workspace := apitest.DecodeResponse[api.Workspace](t, response, http.StatusCreated)
	assert.Equal(t, api.Workspace{
		ID: workspace.ID, Name: "Ops", Currency: "EUR", OwnerID: client.User.ID,
		CreatedAt: workspace.CreatedAt, Role: "owner", MemberCount: 1,
	}, workspace)
}

func TestCreateWorkspaceChecksTheNameLengthAfterTrimming(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).CreateUser("New Admin")

	apitest.RequireFieldError(t, client.Post("/workspaces", apitest.Body{"name": " a   "}), "name", "min=2")
	apitest.RequireFieldError(t, client.Post("/workspaces", apitest.Body{"name": strings.Repeat("a", 61)}), "name", "max=60")
}

func TestCreateWorkspaceWithARepeatedIDCreatesOne(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).CreateUser("New Admin")
	body := apitest.Body{"id": uuid.New(), "name": "Ops"}

	client.CreateRecord("/workspaces", body)
	client.CreateRecord("/workspaces", body)

	assert.Len(t, listWorkspaces(t, client), 1)
}

func TestCreateWorkspaceWithARepeatedIdempotencyKeyCreatesOne(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).CreateUser("New Admin").WithIdempotencyKey("create-ops")

	client.CreateWorkspace("Ops")
	client.CreateWorkspace("Ops")

	assert.Len(t, listWorkspaces(t, client), 1)
}

func TestCreateWorkspaceRejectsTheIDOfAnotherUsersWorkspace(t *testing.T) {
	t.Parallel()
	owner := apitest.NewWorkspaceClient(t)
	nonMember := owner.Server.CreateUser("Other Admin")

	response := nonMember.Post("/workspaces", apitest.Body{"id": owner.WorkspaceID, "name": "Ops"})

	apitest.RequireError(t, response, http.StatusConflict, "already_exists")
	assert.Empty(t, listWorkspaces(t, nonMember))
}

func TestListWorkspacesNamesTheLongestStandingOwner(t *testing.T) {
	t.Parallel()
	owner := apitest.NewWorkspaceClient(t)
	owner.AddMember("Second Owner", api.RoleOwner)
	admin := owner.AddMember("Network Admin", api.RoleAdmin)

	workspaces := listWorkspaces(t, admin)

	require.Len(t, workspaces, 1)
	assert.Equal(t, owner.User.ID, workspaces[0].OwnerID)
	assert.Equal(t, api.RoleAdmin, workspaces[0].Role)
	assert.Equal(t, 3, workspaces[0].MemberCount)
}

func TestUpdateWorkspaceChangesOnlyTheGivenField(t *testing.T) {
	t.Parallel()
	owner := apitest.NewWorkspaceClient(t)

	workspace := apitest.DecodeResponse[api.Workspace](t, owner.Patch("", apitest.Body{"currency": "CHF"}), http.StatusOK)

	assert.Equal(t, "Ops", workspace.Name)
	assert.Equal(t, "CHF", workspace.Currency)
}

func TestUpdateWorkspaceRejectsAnUnknownCurrency(t *testing.T) {
	t.Parallel()
	owner := apitest.NewWorkspaceClient(t)

	apitest.RequireFieldError(t, owner.Patch("", apitest.Body{"currency": "EUX"}), "currency", "iso4217")
}

func TestUpdateWorkspaceRequiresAnOwner(t *testing.T) {
	t.Parallel()
	admin := apitest.NewWorkspaceClient(t).AddMember("Network Admin", api.RoleAdmin)

	apitest.RequireError(t, admin.Patch("", apitest.Body{"name": "Renamed"}), http.StatusForbidden, "forbidden")
}
