package model

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"deskrover/server/api"
	"deskrover/server/internal/optional"
)

// DefaultAssetStatus is the status of an asset that is created without one.
const DefaultAssetStatus = api.AssetStatusInStock

// Asset is a device in the inventory.
type Asset struct {
	ID          uuid.UUID
	WorkspaceID uuid.UUID
	Name        string
	InventoryNo string
	// InventoryKey is FoldText(InventoryNo), unique within the workspace.
	InventoryKey string
	// SearchText holds the folded name, inventory number and serial.
	SearchText     string
	TypeCategoryID *uuid.UUID
	Manufacturer   *string
	Model          *string
	Serial         *string
	SiteID         uuid.UUID
	ContractID     *uuid.UUID
	Status         api.AssetStatus
	PurchaseDate   *Date
	PurchasePrice  *decimal.Decimal
	Notes          *string
	CreatedAt      time.Time
	UpdatedAt      time.Time
	Versioning

	// Files is set by PreloadFiles.
	Files []File `gorm:"->;polymorphic:Parent;polymorphicValue:asset"`
}

// RecordKey implements Record.
func (a Asset) RecordKey() RecordKey {
	return RecordKey{api.ResourceAssets, a.ID}
}

// FormatLabel returns the text that stands for the asset in a ticket's history.
func (a Asset) FormatLabel() string {
	return fmt.Sprintf("%s (%s)", a.Name, a.InventoryNo)
}

// UpdateDerivedFields sets InventoryKey and SearchText from the other fields.
func (a *Asset) UpdateDerivedFields() {
	a.InventoryKey = FoldText(a.InventoryNo)
	// The line feeds keep a search text from matching across two fields.
	a.SearchText = FoldText(a.Name + "\n" + a.InventoryNo + "\n" + optional.GetOrDefault(a.Serial, ""))
}
