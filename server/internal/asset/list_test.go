package asset_test

import (
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"

	"deskrover/server/api"
	"deskrover/server/internal/apitest"
)

func listInventoryNumbers(page api.AssetPage) []string {
	var inventoryNumbers []string
	for _, asset := range page.Items {
		inventoryNumbers = append(inventoryNumbers, asset.InventoryNo)
	}
	return inventoryNumbers
}

func TestListAssetsAppliesFilter(t *testing.T) {
	t.Parallel()
	client := apitest.NewWorkspaceClient(t)
	contractID := client.CreateContract("Lease-7")
	printer := client.CreateAsset(apitest.Body{"inventoryNo": "PR-7", "name": "Büro printer", "serial": "CN4821", "status": "repair"})
	client.CreateAsset(apitest.Body{"inventoryNo": "HD-1", "name": "Disk 95% full", "contractId": contractID, "status": "in_use"})
	client.CreateAsset(apitest.Body{"inventoryNo": "HD-2", "name": "Disk 950 GB"})
	cases := map[string]struct {
		queryString string
		expected    []string
	}{
		"no filter":         {"text=", []string{"HD-2", "HD-1", "PR-7"}},
		"name":              {"text=" + url.QueryEscape("BÜRO"), []string{"PR-7"}},
		"inventory number":  {"text=hd-", []string{"HD-2", "HD-1"}},
		"serial":            {"text=n48", []string{"PR-7"}},
		"literal percent":   {"text=95%25", []string{"HD-1"}},
		"across two fields": {"text=printer+pr", nil},
		"site":              {"siteId=" + printer.SiteID.String(), []string{"PR-7"}},
		"contract":          {"contractId=" + contractID.String(), []string{"HD-1"}},
		"two statuses":      {"status=repair&status=in_stock", []string{"HD-2", "PR-7"}},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, listInventoryNumbers(client.WithTest(t).ListAssets(testCase.queryString)))
		})
	}
}

func TestListAssetsPagesByCursor(t *testing.T) {
	t.Parallel()
	client := apitest.NewWorkspaceClient(t)
	for _, inventoryNo := range []string{"1", "2", "3"} {
		client.CreateAsset(apitest.Body{"inventoryNo": inventoryNo})
	}

	firstPage := client.ListAssets("limit=2")
	lastPage := client.ListAssets("limit=2&cursor=" + firstPage.NextCursor.MustGet())

	assert.Equal(t, []string{"3", "2"}, listInventoryNumbers(firstPage))
	assert.Equal(t, []string{"1"}, listInventoryNumbers(lastPage))
	assert.True(t, lastPage.NextCursor.IsNull())
}
