package assetcsv

import (
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"deskrover/server/api"
	"deskrover/server/internal/model"
)

// storedInventory is the part of a workspace that an import or an export reads.
type storedInventory struct {
	workspace model.Workspace
	// assets is ordered by inventory number.
	assets                  []model.Asset
	sites, contracts, types *nameIndex
}

func newInventory(workspace model.Workspace) *storedInventory {
	return &storedInventory{workspace: workspace, sites: newNameIndex(), contracts: newNameIndex(), types: newNameIndex()}
}

func loadInventory(db *gorm.DB, workspaceID uuid.UUID) (*storedInventory, error) {
	var workspace model.Workspace
	if err := db.Where("id = ?", workspaceID).Take(&workspace).Error; err != nil {
		return nil, err
	}
	inventory := newInventory(workspace)
	var (
		sites     []model.Site
		contracts []model.Contract
		types     []model.Category
	)
	workspaceRows := db.Where("workspace_id = ?", workspaceID).Session(&gorm.Session{})
	err := errors.Join(
		workspaceRows.Order("inventory_key").Find(&inventory.assets).Error,
		workspaceRows.Find(&sites).Error,
		workspaceRows.Find(&contracts).Error,
		workspaceRows.Where("kind = ?", api.CategoryKindAsset).Find(&types).Error,
	)
	if err != nil {
		return nil, err
	}
	for _, site := range sites {
		inventory.sites.addRecord(site.ID, site.Name, site.Code)
	}
	for _, contract := range contracts {
		inventory.contracts.addRecord(contract.ID, contract.Title, contract.ContractNo)
	}
	for _, assetType := range types {
		inventory.types.addRecord(assetType.ID, assetType.Name, "")
	}
	return inventory, nil
}
