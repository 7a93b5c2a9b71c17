package assetcsv_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"deskrover/server/api"
	"deskrover/server/internal/apitest"
)

func TestExportOfEmptyWorkspaceHasOnlyTheHeader(t *testing.T) {
	t.Parallel()
	client := apitest.NewWorkspaceClient(t)
	client.CreateWorkspace("Other").CreateAsset(nil)

	assert.Equal(t,
		"\uFEFFInventory number,Asset name,Type,Manufacturer,Model,Serial number,Site,Contract,Status,Purchase date,Purchase price (EUR),Notes\n",
		exportFile(t, client))
}

func TestExportKeepsFormulaAsText(t *testing.T) {
	t.Parallel()
	client := apitest.NewWorkspaceClient(t)
	client.CreateAsset(apitest.Body{"name": "=1+1", "notes": "@desk"})

	assert.Equal(t, []string{"LT-0420,'=1+1,,,,,HQ,,In stock,,,'@desk"}, exportRows(t, client))
}

func TestExportImportsBackUnchanged(t *testing.T) {
	t.Parallel()
	client := apitest.NewWorkspaceClient(t)
	// Each asset gets its own site named "HQ", so the names in the file are ambiguous.
	client.CreateAsset(apitest.Body{"inventoryNo": "-007", "name": "=SUM(A1)", "serial": "3.5E+14", "purchasePrice": "0", "purchaseDate": "1899-12-30"})
	client.CreateAsset(apitest.Body{"inventoryNo": "A  1", "name": "Bu\u0308ro\u00A0 27\"", "model": "'+x", "notes": "one;\r\n\"two\",\rthree"})
	client.CreateAsset(apitest.Body{
		"status": "retired", "contractId": client.CreateContract("+Lease"), "typeCategoryId": client.CreateCategory("Laptop", api.CategoryKindAsset),
	})

	result := importFile(t, client, exportFile(t, client), nil)

	assert.Equal(t, rowCounts{unchanged: 3}, getRowCounts(result))
}

func TestExportCopiesAssetsToAnotherWorkspace(t *testing.T) {
	t.Parallel()
	client := newImportedClient(t)
	otherClient := client.CreateWorkspace("Other")

	importFile(t, otherClient, exportFile(t, client), nil)

	assert.Equal(t, inventoryRows, exportRows(t, otherClient))
}
