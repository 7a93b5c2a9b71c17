// Package asset manages the devices of a workspace's inventory.
package asset

import (
	"cmp"
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"deskrover/server/api"
	"deskrover/server/internal/apperror"
	"deskrover/server/internal/changefeed"
	"deskrover/server/internal/database"
	"deskrover/server/internal/masterdata"
	"deskrover/server/internal/model"
	"deskrover/server/internal/optional"
	"deskrover/server/internal/versioned"
)

// Service holds the operations on assets.
type Service struct {
	db     *gorm.DB
	assets versioned.Store[model.Asset, *model.Asset]
}

// NewService returns a Service.
func NewService(db *gorm.DB, writer *changefeed.Writer) *Service {
	return &Service{db: db, assets: versioned.NewStore(writer, findAsset)}
}

// GetAsset returns an asset with its documents.
func (s *Service) GetAsset(ctx context.Context, workspaceID, id uuid.UUID) (*model.Asset, error) {
	return findAsset(s.db.WithContext(ctx), workspaceID, id)
}

// CreateAsset creates an asset.
func (s *Service) CreateAsset(ctx context.Context, actor changefeed.Actor, request api.AssetCreate) (*model.Asset, error) {
	return s.assets.Create(ctx, actor, func(tx *changefeed.Transaction) (*model.Asset, error) {
		asset := &model.Asset{
			ID:             model.ResolveID(request.ID),
			WorkspaceID:    tx.WorkspaceID,
			Name:           request.Name,
			InventoryNo:    request.InventoryNo,
			TypeCategoryID: optional.ToPointer(request.TypeCategoryID),
			Manufacturer:   optional.ToPointer(request.Manufacturer),
			Model:          optional.ToPointer(request.Model),
			Serial:         optional.ToPointer(request.Serial),
			SiteID:         request.SiteID,
			ContractID:     optional.ToPointer(request.ContractID),
			Status:         optional.GetOrDefault(request.Status, model.DefaultAssetStatus),
			PurchaseDate:   model.ToDate(request.PurchaseDate),
			PurchasePrice:  model.ToPrice(request.PurchasePrice),
			Notes:          optional.ToPointer(request.Notes),
		}
		asset.UpdateDerivedFields()
		return asset, validateAsset(tx, asset)
	})
}

// UpdateAsset edits an asset.
func (s *Service) UpdateAsset(ctx context.Context, actor changefeed.Actor, id uuid.UUID, patch api.AssetPatch) (*model.Asset, error) {
	return s.assets.Update(ctx, actor, id, patch.Version, func(tx *changefeed.Transaction, asset *model.Asset) error {
		optional.PatchValue(&asset.Name, patch.Name)
		optional.PatchValue(&asset.InventoryNo, patch.InventoryNo)
		optional.PatchPointer(&asset.TypeCategoryID, patch.TypeCategoryID)
		optional.PatchPointer(&asset.Manufacturer, patch.Manufacturer)
		optional.PatchPointer(&asset.Model, patch.Model)
		optional.PatchPointer(&asset.Serial, patch.Serial)
		optional.PatchValue(&asset.SiteID, patch.SiteID)
		optional.PatchPointer(&asset.ContractID, patch.ContractID)
		optional.PatchValue(&asset.Status, patch.Status)
		model.PatchDate(&asset.PurchaseDate, patch.PurchaseDate)
		model.PatchPrice(&asset.PurchasePrice, patch.PurchasePrice)
		optional.PatchPointer(&asset.Notes, patch.Notes)
		asset.UpdateDerivedFields()
		return validateAsset(tx, asset)
	})
}

func findAsset(db *gorm.DB, workspaceID, id uuid.UUID) (*model.Asset, error) {
	return database.FindRecord[model.Asset](model.PreloadFiles(db), workspaceID, id)
}

// validateAsset accepts an inactive site and an ended contract,
// because a write that was queued offline can predate that change.
func validateAsset(tx *changefeed.Transaction, asset *model.Asset) error {
	return cmp.Or(
		masterdata.CheckReference[model.Site](tx, &asset.SiteID, "siteId"),
		masterdata.CheckReference[model.Contract](tx, asset.ContractID, "contractId"),
		masterdata.CheckCategory(tx, asset.TypeCategoryID, api.CategoryKindAsset, "typeCategoryId"),
		checkInventoryNoUnused(tx, asset),
	)
}

// checkInventoryNoUnused cannot race with another write, because tx holds the workspace lock.
func checkInventoryNoUnused(tx *changefeed.Transaction, asset *model.Asset) error {
	var duplicateCount int64
	err := tx.DB.Model(&model.Asset{}).
		Where("workspace_id = ? AND inventory_key = ? AND id <> ?", tx.WorkspaceID, []byte(asset.InventoryKey), asset.ID).
		Count(&duplicateCount).Error
	if err != nil {
		return err
	}
	if duplicateCount > 0 {
		return apperror.New(api.ErrorCodeInventoryUsed, "inventoryNo %q is used by another asset", asset.InventoryNo)
	}
	return nil
}
