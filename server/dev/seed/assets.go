package seed

import (
	"context"
	"fmt"

	"github.com/oapi-codegen/nullable"

	"deskrover/server/api"
	"deskrover/server/internal/optional"
)

func (w *workspaceSeeder) createAssets(ctx context.Context) error {
	for _, asset := range w.data.Assets {
		if err := w.createAsset(ctx, asset); err != nil {
			return fmt.Errorf("asset %s: %w", asset.InventoryNo, err)
		}
	}
	return nil
}

func (w *workspaceSeeder) createAsset(ctx context.Context, data assetData) error {
	w.currentAge = data.Age
	asset, err := w.Assets.CreateAsset(ctx, w.getOwner(), api.AssetCreate{
		ID:             new(w.deriveID(kindAsset, data.InventoryNo)),
		InventoryNo:    data.InventoryNo,
		Name:           data.Name,
		TypeCategoryID: w.deriveReference(kindAssetType, data.Type),
		Manufacturer:   nullable.NewNullableWithValue(data.Manufacturer),
		Model:          nullable.NewNullableWithValue(data.Model),
		Serial:         nullable.NewNullableWithValue(data.Serial),
		SiteID:         w.deriveID(kindSite, data.Site),
		ContractID:     w.deriveReference(kindContract, data.Contract),
		Status:         &data.Status,
		PurchaseDate:   nullable.NewNullableWithValue(w.formatDay(data.PurchaseDay)),
		PurchasePrice:  nullable.NewNullableWithValue(data.PurchasePrice),
		Notes:          optional.ToNullable(data.Notes),
	})
	if err != nil {
		return err
	}
	target := fileTarget{parentType: api.FileParentTypeAsset, parentID: asset.ID, kind: api.FileKindDocument}
	return w.uploadFiles(ctx, w.getOwner(), target, data.Documents)
}
