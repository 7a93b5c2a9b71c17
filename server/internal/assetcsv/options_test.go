package assetcsv_test

import (
	"net/http"
	"testing"

	"github.com/oapi-codegen/nullable"
	"github.com/stretchr/testify/assert"

	"deskrover/server/api"
	"deskrover/server/internal/apitest"
)

const (
	fileWithFaultyRow     = "Asset Tag,Name,Site,Price\nA-1,Dock,HQ,12.50\nA-2,Cable,Depot,free\n"
	fileWithAmbiguousDate = "Asset Tag,Name,Site,Purchased\nA-1,Dock,HQ,01/02/2024\n"
	fileWithoutSite       = "Asset Tag,Name,Site\nA-1,Dock,\nA-2,Cable,Depot\n"
)

func TestFaultyRowRejectsTheWholeFile(t *testing.T) {
	t.Parallel()
	client := apitest.NewWorkspaceClient(t)

	response := postFile(t, client, "/assets/import", fileWithFaultyRow, nil)

	apitest.RequireFieldError(t, response, "file", "faulty_rows")
	assert.Contains(t, string(response.Body), `line 3, column \"Price\": \"free\" is not an amount`)
	assert.Empty(t, exportRows(t, client))
}

func TestSkippedRowCreatesNeitherAssetNorSite(t *testing.T) {
	t.Parallel()
	client := apitest.NewWorkspaceClient(t)

	result := importFile(t, client, fileWithFaultyRow, apitest.Body{"skipFaultyRows": true})

	assert.Equal(t, rowCounts{created: 1, faulty: 1}, getRowCounts(result))
	assert.Equal(t, []string{"A-1,Dock,,,,,HQ,,In stock,,12.50,"}, exportRows(t, client))
	assert.Len(t, client.PullChanges("").Sites, 1)
}

func TestPreviewAsksForDateOrder(t *testing.T) {
	t.Parallel()

	result := previewFile(t, apitest.NewWorkspaceClient(t), fileWithAmbiguousDate)

	assert.Equal(t, "01/02/2024", result.AmbiguousDate.MustGet())
}

func TestDateOrderOptionDecidesAmbiguousDates(t *testing.T) {
	t.Parallel()
	client := apitest.NewWorkspaceClient(t)

	importFile(t, client, fileWithAmbiguousDate, apitest.Body{"dateOrder": "day_first"})

	assert.Equal(t, []string{"A-1,Dock,,,,,HQ,,In stock,2024-02-01,,"}, exportRows(t, client))
}

func TestOneUnambiguousDateDecidesTheColumn(t *testing.T) {
	t.Parallel()
	client := apitest.NewWorkspaceClient(t)

	importFile(t, client, fileWithAmbiguousDate+"A-2,Cable,HQ,1/23/24\n", nil)

	assert.Equal(t, "A-1,Dock,,,,,HQ,,In stock,2024-01-02,,", exportRows(t, client)[0])
}

func TestRowWithoutSiteTakesTheDefaultSite(t *testing.T) {
	t.Parallel()
	client := apitest.NewWorkspaceClient(t)

	result := importFile(t, client, fileWithoutSite, apitest.Body{"defaultSiteId": client.CreateSite("HQ")})

	assert.Equal(t, 1, result.MissingSiteCount)
	assert.Equal(t, []string{"A-1,Dock,,,,,HQ,,In stock,,,", "A-2,Cable,,,,,Depot,,In stock,,,"}, exportRows(t, client))
}

func TestColumnMappingsOverrideRecognizedColumns(t *testing.T) {
	t.Parallel()
	client := apitest.NewWorkspaceClient(t)
	mappings := []apitest.Body{{"field": "inventoryNo", "column": "serial number"}, {"field": "status", "column": nil}}

	importFile(t, client, "Device name,Serial number,Site,Status\nDock,CN48,HQ,Compliant\n", apitest.Body{"columnMappings": mappings})

	assert.Equal(t, []string{"CN48,Dock,,,,CN48,HQ,,In stock,,,"}, exportRows(t, client))
}

func TestPreviewListsColumnsWhenNoneIsRecognized(t *testing.T) {
	t.Parallel()

	result := previewFile(t, apitest.NewWorkspaceClient(t), "Numéro;Nom\nA-1;\nA-2;Portable\n")

	assert.Equal(t, []api.ImportColumn{{Name: "Numéro", SampleValue: "A-1"}, {Name: "Nom", SampleValue: "Portable"}}, result.Columns)
	assert.Equal(t, api.ColumnMapping{Field: "inventoryNo", Column: nullable.NewNullNullable[string]()}, result.ColumnMappings[0])
}

func TestImportRejectsInvalidOption(t *testing.T) {
	t.Parallel()
	client := apitest.NewWorkspaceClient(t)
	cases := []struct {
		name, option string
		value        any
		expectedRule string
	}{
		{"site of another workspace", "defaultSiteId", client.CreateWorkspace("Other").CreateSite("HQ"), "unknown_reference"},
		{"unknown column", "columnMappings", []apitest.Body{{"field": "name", "column": "Title"}}, "unknown_reference"},
		{"unknown field", "columnMappings", []apitest.Body{{"field": "owner", "column": "Name"}}, "unknown_reference"},
		{"unknown date order", "dateOrder", "year_first", "enum"},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			response := postFile(t, client, "/assets/import", fileWithoutSite, apitest.Body{testCase.option: testCase.value})

			apitest.RequireFieldError(t, response, testCase.option, testCase.expectedRule)
		})
	}
}

func TestImportRejectsUnknownOption(t *testing.T) {
	t.Parallel()

	response := postFile(t, apitest.NewWorkspaceClient(t), "/assets/import", inventoryFile, apitest.Body{"dryRun": true})

	apitest.RequireError(t, response, http.StatusBadRequest, "bad_request")
}
