package versioned_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"deskrover/server/api"
	"deskrover/server/internal/apitest"
	"deskrover/server/internal/database/databasetest"
)

func TestMain(m *testing.M) {
	databasetest.RunTests(m)
}

// resource is one route whose service writes through a versioned.Store.
type resource struct {
	name       api.Resource
	nameField  string
	createBody apitest.Body
	client     *apitest.Client
	id         uuid.UUID
}

func (r resource) getListPath() string {
	return "/" + string(r.name)
}

func (r resource) getRecordPath() string {
	return r.getListPath() + "/" + r.id.String()
}

func (r resource) renameFirstVersion(client *apitest.Client, name string) *apitest.Response {
	return client.Patch(r.getRecordPath(), apitest.Body{"version": 1, r.nameField: name})
}

// runForEachResource creates one record per resource, with the idempotency key "create <id>", and runs test on it.
func runForEachResource(t *testing.T, test func(t *testing.T, r resource)) {
	t.Helper()
	t.Parallel()
	client := apitest.NewWorkspaceClient(t)
	resources := []resource{
		{name: "sites", nameField: "name", createBody: apitest.Body{"code": "HQ"}},
		{name: "contracts", nameField: "title", createBody: apitest.Body{"vendor": "Acme", "contractNo": "7", "startDate": "2026-01-01"}},
		{name: "categories", nameField: "name", createBody: apitest.Body{"kind": "asset"}},
		{name: "templates", nameField: "name", createBody: apitest.Body{"title": "Printer jam"}},
		{name: "queries", nameField: "name", createBody: apitest.Body{}},
		{name: "assets", nameField: "name", createBody: apitest.Body{"inventoryNo": "1", "siteId": client.CreateSite("Depot")}},
	}
	for _, r := range resources {
		t.Run(string(r.name), func(t *testing.T) {
			r.client, r.id = client.WithTest(t), uuid.New()
			r.createBody["id"], r.createBody[r.nameField] = r.id, "Original"
			r.client.WithIdempotencyKey("create "+r.id.String()).CreateRecord(r.getListPath(), r.createBody)
			test(t, r)
		})
	}
}

func TestUpdateAddsOneToTheVersion(t *testing.T) {
	runForEachResource(t, func(t *testing.T, r resource) {
		record := apitest.DecodeResponse[apitest.Body](t, r.renameFirstVersion(r.client, "Süd 🔌"), http.StatusOK)

		assert.EqualValues(t, 2, record["version"])
		assert.Contains(t, string(r.client.Get(r.getListPath()).Body), "Süd 🔌")
	})
}

func TestUpdateWithStaleVersionReturnsTheCurrentRecord(t *testing.T) {
	runForEachResource(t, func(t *testing.T, r resource) {
		r.renameFirstVersion(r.client, "First edit")

		body := apitest.RequireError(t, r.renameFirstVersion(r.client, "Second edit"), http.StatusConflict, "stale_version")

		assert.Subset(t, *body.CurrentRecord, apitest.Body{r.nameField: "First edit", "version": 2.0})
	})
}

func TestRepeatedUpdateIsAppliedOnce(t *testing.T) {
	runForEachResource(t, func(t *testing.T, r resource) {
		client := r.client.WithIdempotencyKey(uuid.NewString())
		r.renameFirstVersion(client, "Renamed")

		record := apitest.DecodeResponse[apitest.Body](t, r.renameFirstVersion(client, "Renamed"), http.StatusOK)

		assert.EqualValues(t, 2, record["version"])
	})
}

func TestRepeatedCreateDoesNotRestoreDeletedRecord(t *testing.T) {
	runForEachResource(t, func(t *testing.T, r resource) {
		r.client.Delete(r.getRecordPath())

		response := r.client.WithIdempotencyKey("create "+r.id.String()).Post(r.getListPath(), r.createBody)

		apitest.RequireStatus(t, response, http.StatusNoContent)
		assert.NotContains(t, string(r.client.Get(r.getListPath()).Body), r.id.String())
	})
}

func TestCreateRejectsUsedID(t *testing.T) {
	runForEachResource(t, func(t *testing.T, r resource) {
		apitest.RequireError(t, r.client.Post(r.getListPath(), r.createBody), http.StatusConflict, "already_exists")
	})
}

func TestUpdateAppearsInTheFeed(t *testing.T) {
	runForEachResource(t, func(t *testing.T, r resource) {
		cursor := r.client.PullChanges("").NextCursor

		r.renameFirstVersion(r.client, "Renamed")

		assert.Contains(t, string(r.client.Get("/changes?cursor="+cursor).Body), "Renamed")
	})
}

func TestDeleteAppearsInTheFeed(t *testing.T) {
	runForEachResource(t, func(t *testing.T, r resource) {
		cursor := r.client.PullChanges("").NextCursor

		apitest.RequireStatus(t, r.client.Delete(r.getRecordPath()), http.StatusNoContent)

		assert.Equal(t, []api.Deletion{{Resource: r.name, ID: r.id}}, r.client.PullChanges(cursor).Deletions)
	})
}

func TestRecordIsNotReachableThroughAnotherWorkspace(t *testing.T) {
	runForEachResource(t, func(t *testing.T, r resource) {
		otherClient := r.client.CreateWorkspace("Other")

		apitest.RequireError(t, r.renameFirstVersion(otherClient, "Renamed"), http.StatusNotFound, "not_found")
		apitest.RequireError(t, otherClient.Delete(r.getRecordPath()), http.StatusNotFound, "not_found")
		assert.JSONEq(t, `{"items": [], "nextCursor": null}`, string(otherClient.Get(r.getListPath()).Body))
	})
}
