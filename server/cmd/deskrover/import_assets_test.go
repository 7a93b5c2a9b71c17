package main

import (
	"os"
	"path/filepath"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"deskrover/server/internal/apitest"
	"deskrover/server/internal/database/databasetest"
)

func TestMain(m *testing.M) {
	databasetest.RunTests(m)
}

// runImport imports content into the workspace "Ops" of client, unless options name another.
func runImport(t *testing.T, client *apitest.Client, content string, options ...string) (output string, err error) {
	t.Helper()
	t.Setenv("DATABASE_DSN", databasetest.GetDatabase().DSN)
	filePath := filepath.Join(t.TempDir(), "devices.csv")
	require.NoError(t, os.WriteFile(filePath, []byte(content), 0o600))
	var stdout strings.Builder
	arguments := slices.Concat([]string{"-workspace", "Ops", "-user", client.User.Email}, options, []string{filePath})
	err = importAssets(t.Context(), arguments, &stdout)
	return stdout.String(), err
}

func TestImportAssetsAppliesItsOptions(t *testing.T) {
	client := apitest.NewWorkspaceClient(t)
	siteID := client.CreateSite("HQ")

	_, err := runImport(t, client, "Name,Serial,Status,Purchased\nDock,CN48,Compliant,1/2/2024\n,CN49,,\n",
		"-column", "inventoryNo=Serial", "-column", "status=", "-default-site", "hq", "-date-order", "day_first", "-skip-faulty-rows")

	require.NoError(t, err)
	assets := client.PullChanges("").Assets
	require.Len(t, assets, 1)
	assert.Equal(t, []any{"CN48", siteID, "2024-02-01"}, []any{assets[0].InventoryNo, assets[0].SiteID, assets[0].PurchaseDate.MustGet()})
}

func TestImportAssetsDryRunPrintsTheResultAndWritesNothing(t *testing.T) {
	client := apitest.NewWorkspaceClient(t)

	output, err := runImport(t, client, "Tag,Name,Site\nA-1,Dock,HQ\nA-2,,HQ\n", "-dry-run")

	require.NoError(t, err)
	assert.Equal(t, `Field inventoryNo: column "Tag"
Field name: column "Name"
Field site: column "Site"
New site: "HQ"
Faulty: line 3, column "Name": "" is empty, but a value is required
Rows: 1 new, 0 updated, 0 unchanged, 1 faulty. Cleared values: 0.
Dry run: nothing was written.
`, output)
	assert.Empty(t, client.ListAssets("").Items)
}

func TestImportAssetsFailsOnFaultyRow(t *testing.T) {
	_, err := runImport(t, apitest.NewWorkspaceClient(t), "Tag,Name,Site\nA-1,Dock,HQ\nA-2,,HQ\n")

	assert.ErrorContains(t, err, `line 3, column "Name"`)
}

func TestImportAssetsRejectsUserWhoIsNotAMember(t *testing.T) {
	otherWorkspaceID := apitest.NewWorkspaceClient(t).WorkspaceID

	_, err := runImport(t, apitest.NewWorkspaceClient(t), "Tag,Name,Site\nA-1,Dock,HQ\n", "-workspace", otherWorkspaceID.String(), "-dry-run")

	assert.ErrorContains(t, err, "is not a member of -workspace")
}

func TestImportAssetsRejectsAmbiguousWorkspaceName(t *testing.T) {
	client := apitest.NewWorkspaceClient(t)
	client.CreateWorkspace("Ops")

	_, err := runImport(t, client, "Tag,Name,Site\nA-1,Dock,HQ\n")

	assert.ErrorContains(t, err, `-workspace "Ops" is ambiguous`)
}
