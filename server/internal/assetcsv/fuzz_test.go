package assetcsv

import (
	"strings"
	"testing"

	"github.com/oapi-codegen/nullable"
	"github.com/stretchr/testify/require"

	"deskrover/server/api"
	"deskrover/server/internal/apperror"
	"deskrover/server/internal/model"
	"deskrover/server/internal/optional"
	"deskrover/server/internal/validation"
)

// FuzzPlanImport maps any file, with any column as the name. Each row must be counted once,
// each planned record must pass the API's own validation, and a repeat must change nothing.
func FuzzPlanImport(f *testing.F) {
	f.Add("Asset Tag,Name,Site,Type,Status,Purchased,Price\nA-1,Dock,HQ,Laptop,In use,1/23/24,\"1,249.90\"\n", "Name")
	f.Add("Title\r\nTag;Model;Location;Preis (€);Notes\r\n'=1;27\" x;Ko\u0308ln;1.249,9;\"a\rb\"\r\n=1;;;;\r\n", "model")
	f.Add("Tag\tSerial\tSite\n1\t3.5E+14\tİİİİİ\n2\tCN48\t…\n3\n", "Serial")
	f.Add("Tag,Name,Site\n"+strings.Repeat("🔌", 64)+","+strings.Repeat("ж", 80)+","+strings.Repeat("ß", 80), "Name")
	f.Add("Tag,Name,Site\n"+strings.Repeat("a", 65)+",Dock,HQ\n2,"+strings.Repeat("a", 81)+",HQ\n3,Dock,"+strings.Repeat("a", 81), "Name")

	f.Fuzz(func(t *testing.T, content, nameColumn string) {
		mappings := []api.ColumnMapping{{Field: api.ImportFieldName, Column: nullable.NewNullableWithValue(nameColumn)}}
		source, err := readSource([]byte(content), api.ImportOptions{ColumnMappings: &mappings})
		if err != nil {
			require.ErrorAs(t, err, new(*apperror.Error))
			return
		}
		inventory := newInventory(model.Workspace{Currency: "EUR"})

		plan, err := planImport(source, inventory)

		require.NoError(t, err)
		require.Len(t, source.Rows, len(plan.createdAssets)+plan.faultyRowCount)
		for _, site := range plan.newSites {
			require.NoError(t, validation.TrimAndValidate(&api.SiteCreate{Name: site.Name, Code: site.Code}))
		}
		for _, asset := range plan.createdAssets {
			require.NoError(t, validation.TrimAndValidate(toCreateRequest(asset)))
			inventory.assets = append(inventory.assets, *asset)
		}
		repeatedPlan, err := planImport(source, inventory)
		require.NoError(t, err)
		require.Equal(t, len(plan.createdAssets), repeatedPlan.unchangedCount)
	})
}

func toCreateRequest(asset *model.Asset) *api.AssetCreate {
	return &api.AssetCreate{
		Name:          asset.Name,
		InventoryNo:   asset.InventoryNo,
		Manufacturer:  optional.ToNullable(asset.Manufacturer),
		Model:         optional.ToNullable(asset.Model),
		Serial:        optional.ToNullable(asset.Serial),
		Status:        &asset.Status,
		PurchaseDate:  optional.ToNullable((*string)(asset.PurchaseDate)),
		PurchasePrice: optional.ToNullable(optional.Map(asset.PurchasePrice, model.FormatMoney)),
		Notes:         optional.ToNullable(asset.Notes),
	}
}
