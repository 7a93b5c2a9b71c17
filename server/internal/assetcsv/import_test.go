package assetcsv_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"deskrover/server/api"
	"deskrover/server/internal/apitest"
)

const inventoryFile = `Asset Tag,Device name,Category,Manufacturer,Model,Serial number,Location,Status,Purchase Date,Purchase Cost,Notes
LT-0420,Loan laptop,Laptop,Acme,Book 14,00123,Köln,In use,2025-03-14,1249.90,"Dock, charger"
PR-0007,Printer,,,,,Köln,,2024-11-02,849.00,
`

var inventoryRows = []string{
	`LT-0420,Loan laptop,Laptop,Acme,Book 14,00123,Köln,,In use,2025-03-14,1249.90,"Dock, charger"`,
	`PR-0007,Printer,,,,,Köln,,In stock,2024-11-02,849.00,`,
}

func newImportedClient(t *testing.T) *apitest.Client {
	t.Helper()
	client := apitest.NewWorkspaceClient(t)
	importFile(t, client, inventoryFile, nil)
	return client
}

func TestImportCreatesAssetsWithTheirSitesAndTypes(t *testing.T) {
	t.Parallel()
	client := apitest.NewWorkspaceClient(t)

	result := importFile(t, client, inventoryFile, nil)

	assert.Equal(t, rowCounts{created: 2}, getRowCounts(result))
	assert.Equal(t, []string{"Köln"}, result.NewSiteNames)
	assert.Equal(t, []string{"Laptop"}, result.NewTypeNames)
	assert.Equal(t, inventoryRows, exportRows(t, client))
}

func TestImportReadsFileOfGermanSpreadsheet(t *testing.T) {
	t.Parallel()
	client := apitest.NewWorkspaceClient(t)

	importFile(t, client, "\uFEFFInventar 2026;;;;;;;;;;;\r\n;;;;;;;;;;;\r\n"+
		"STANDORT ;Inventar-Nr.;Gerätename;Typ;Hersteller;Modell;serial_no;Status;Kaufdatum;Preis (€);Notizen;Raum\r\n"+
		"Köln; LT-0420 ;Loan\u00A0laptop;Laptop;Acme;Book 14;00123;in Betrieb;14.03.2025;1.249,90 €;Dock, charger;2\r\n"+
		"KO\u0308LN;PR-0007;Printer;;;;;;02.11.2024;849;;3\r\n;;;;;;;;;;;\r\n", nil)

	assert.Equal(t, inventoryRows, exportRows(t, client))
}

func TestDryRunReturnsTheResultAndWritesNothing(t *testing.T) {
	t.Parallel()
	client := apitest.NewWorkspaceClient(t)

	preview := previewFile(t, client, inventoryFile)

	assert.Empty(t, exportRows(t, client))
	assert.Equal(t, preview, importFile(t, client, inventoryFile, nil))
}

func TestRepeatedImportChangesNothing(t *testing.T) {
	t.Parallel()
	client := newImportedClient(t)
	revision := client.PullChanges("").Revision

	result := importFile(t, client, inventoryFile, nil)

	assert.Equal(t, rowCounts{unchanged: 2}, getRowCounts(result))
	assert.Equal(t, revision, client.PullChanges("").Revision)
}

func TestImportIgnoresRepeatedIdempotencyKey(t *testing.T) {
	t.Parallel()
	client := apitest.NewWorkspaceClient(t).WithIdempotencyKey("nightly")
	importFile(t, client, inventoryFile, nil)

	assert.Equal(t, rowCounts{unchanged: 2}, getRowCounts(importFile(t, client, inventoryFile, nil)))
}

func TestParallelImportsCreateEachRecordOnce(t *testing.T) {
	t.Parallel()
	client := apitest.NewWorkspaceClient(t)

	responses := apitest.SendInParallel(4, func(int) *apitest.Response { return postFile(t, client, "/assets/import", inventoryFile, nil) })

	for _, response := range responses {
		apitest.RequireStatus(t, response, http.StatusOK)
	}
	page := client.PullChanges("")
	assert.Equal(t, []int{2, 1, 1}, []int{len(page.Assets), len(page.Sites), len(page.Categories)})
}

func TestImportKeepsFieldsThatHaveNoColumn(t *testing.T) {
	t.Parallel()
	client := newImportedClient(t)

	result := importFile(t, client, "Asset Tag,Status\nlt-0420,Retired\n", nil)

	assert.Equal(t, rowCounts{updated: 1}, getRowCounts(result))
	assert.Equal(t, []string{
		`LT-0420,Loan laptop,Laptop,Acme,Book 14,00123,Köln,,Retired,2025-03-14,1249.90,"Dock, charger"`,
		`PR-0007,Printer,,,,,Köln,,In stock,2024-11-02,849.00,`,
	}, exportRows(t, client))
}

func TestEmptyCellClearsOnlyOptionalField(t *testing.T) {
	t.Parallel()
	client := newImportedClient(t)
	header, _, _ := strings.Cut(inventoryFile, "\n")

	result := importFile(t, client, header+"\nLT-0420,,,,,,,,,,\n", nil)

	assert.Equal(t, 7, result.ClearedValueCount)
	assert.Equal(t, "LT-0420,Loan laptop,,,,,Köln,,In use,,,", exportRows(t, client)[0])
}

func TestImportedUpdateIsTheNextVersionInTheFeed(t *testing.T) {
	t.Parallel()
	client := apitest.NewWorkspaceClient(t)
	admin := client.AddMember("Network Admin", api.RoleAdmin)
	created := client.CreateAsset(nil)
	cursor := client.PullChanges("").NextCursor

	importFile(t, admin, "Asset Tag,Name\nLT-0420,Renamed\n", nil)

	updated := client.PullChanges(cursor).Assets[0]
	assert.Equal(t, []any{created.ID, 2, admin.User.ID, created.CreatedAt}, []any{updated.ID, updated.Version, updated.UpdatedBy, updated.CreatedAt})
	assert.True(t, updated.UpdatedAt.After(created.UpdatedAt))
}

func TestImportedAssetIsFoundBySearch(t *testing.T) {
	t.Parallel()

	assert.Len(t, newImportedClient(t).ListAssets("text=00123").Items, 1)
}

func TestImportMatchesSiteByCodeAndContractByNumber(t *testing.T) {
	t.Parallel()
	client := apitest.NewWorkspaceClient(t)
	client.CreateSite("HQ")
	client.CreateContract("Lease-7")

	importFile(t, client, "Asset Tag,Name,Site,Contract\nA-1,Dock,s-1,c-2207\n", nil)

	assert.Equal(t, []string{"A-1,Dock,,,,,HQ,Lease-7,In stock,,,"}, exportRows(t, client))
}

func TestImportGivesNewSitesUnusedCodes(t *testing.T) {
	t.Parallel()
	client := apitest.NewWorkspaceClient(t)
	client.CreateRecord("/sites", apitest.Body{"name": "Depot", "code": "WARE-1"})

	importFile(t, client, "Asset Tag,Name,Site\nA-1,Dock,Warehouse A\nA-2,Dock,Warehouse B\n", nil)

	sites := apitest.DecodeResponse[api.SiteList](t, client.Get("/sites"), http.StatusOK).Items
	assert.Equal(t, []string{"WARE-1", "WARE-2", "WARE-3"}, []string{sites[0].Code, sites[1].Code, sites[2].Code})
}

func TestImportSavesMoreRowsThanOneBatch(t *testing.T) {
	t.Parallel()
	client := apitest.NewWorkspaceClient(t)

	importFile(t, client, string(generateFile(1001)), nil)

	assert.Len(t, exportRows(t, client), 1001)
}
