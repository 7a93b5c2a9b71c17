package savedquery_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"deskrover/server/api"
	"deskrover/server/internal/apitest"
)

func listQueries(t *testing.T, client *apitest.Client) []api.SavedQuery {
	t.Helper()
	return apitest.DecodeResponse[api.SavedQueryList](t, client.Get("/queries"), http.StatusOK).Items
}

func TestCreateQueryStoresEveryFilter(t *testing.T) {
	t.Parallel()
	client := apitest.NewWorkspaceClient(t)
	asset := client.CreateAsset(nil)
	body := apitest.Body{
		"name": "Warehouse network", "text": "95%", "statuses": []any{"open", "in_progress"}, "priorities": []any{"critical"},
		"assigneeId": client.User.ID.String(), "unassigned": false, "siteId": asset.SiteID.String(), "assetId": asset.ID.String(),
		"categoryId": client.CreateCategory("Network", api.CategoryKindTicket).String(), "from": "2027-03-28", "to": "2027-03-28",
	}

	client.CreateRecord("/queries", body)

	queries := apitest.DecodeResponse[struct{ Items []apitest.Body }](t, client.Get("/queries"), http.StatusOK).Items
	assert.Subset(t, queries[0], body)
}

func TestUpdateQueryClearsFilters(t *testing.T) {
	t.Parallel()
	client := apitest.NewWorkspaceClient(t)
	queryID := client.CreateRecord("/queries", apitest.Body{"name": "Open", "statuses": []string{"open"}, "unassigned": true, "from": "2027-01-01"})

	client.Patch("/queries/"+queryID.String(), apitest.Body{"version": 1, "statuses": []string{}, "unassigned": false, "from": nil})

	query := listQueries(t, client)[0]
	assert.Empty(t, query.Statuses)
	assert.False(t, query.Unassigned)
	assert.True(t, query.From.IsNull())
}

func TestCreateQueryRejectsEndBeforeStart(t *testing.T) {
	t.Parallel()
	client := apitest.NewWorkspaceClient(t)

	response := client.Post("/queries", apitest.Body{"name": "Review", "from": "2027-02-10", "to": "2027-02-09"})

	apitest.RequireFieldError(t, response, "to", "before_start")
}

func TestCreateQueryRejectsReferenceToAnotherWorkspace(t *testing.T) {
	t.Parallel()
	client := apitest.NewWorkspaceClient(t)
	otherClient := client.Server.CreateUser("Other Owner").CreateWorkspace("Other")
	asset := otherClient.CreateAsset(nil)
	references := apitest.Body{
		"siteId": asset.SiteID, "assetId": asset.ID, "assigneeId": otherClient.User.ID,
		"categoryId": otherClient.CreateCategory("Network", api.CategoryKindTicket),
	}
	for field, id := range references {
		t.Run(field, func(t *testing.T) {
			response := client.WithTest(t).Post("/queries", apitest.Body{"name": "Review", field: id})

			apitest.RequireFieldError(t, response, field, "unknown_reference")
		})
	}
}

func TestQueryKeepsDeletedFilterAndStaysEditable(t *testing.T) {
	t.Parallel()
	client := apitest.NewWorkspaceClient(t)
	siteID := client.CreateSite("Depot")
	queryID := client.CreateRecord("/queries", apitest.Body{"name": "Depot", "siteId": siteID})
	apitest.RequireStatus(t, client.Delete("/sites/"+siteID.String()), http.StatusNoContent)

	response := client.Patch("/queries/"+queryID.String(), apitest.Body{"version": 1, "name": "Old depot", "siteId": siteID})

	assert.Equal(t, siteID, apitest.DecodeResponse[api.SavedQuery](t, response, http.StatusOK).SiteID.MustGet())
}

func TestWorkspaceOwnerCannotReachQueryOfAnotherMember(t *testing.T) {
	t.Parallel()
	owner := apitest.NewWorkspaceClient(t)
	path := "/queries/" + owner.AddMember("Network Admin", api.RoleAdmin).CreateRecord("/queries", apitest.Body{"name": "Mine"}).String()

	assert.Empty(t, listQueries(t, owner))
	// A stale_version error would disclose the record.
	apitest.RequireError(t, owner.Patch(path, apitest.Body{"version": 9}), http.StatusNotFound, "not_found")
	apitest.RequireError(t, owner.Delete(path), http.StatusNotFound, "not_found")
}
