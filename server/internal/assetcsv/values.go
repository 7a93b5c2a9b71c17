package assetcsv

import (
	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"deskrover/server/api"
	"deskrover/server/internal/model"
	"deskrover/server/internal/optional"
)

// assetValues holds the importable fields of an asset in comparable form. A zero value stands for null.
type assetValues struct {
	inventoryNo, name, manufacturer, model, serial string
	purchaseDate, purchasePrice, notes             string
	typeID, siteID, contractID                     uuid.UUID
	status                                         api.AssetStatus
}

func readValues(asset *model.Asset) assetValues {
	return assetValues{
		inventoryNo:   asset.InventoryNo,
		name:          asset.Name,
		manufacturer:  optional.GetOrDefault(asset.Manufacturer, ""),
		model:         optional.GetOrDefault(asset.Model, ""),
		serial:        optional.GetOrDefault(asset.Serial, ""),
		purchaseDate:  string(optional.GetOrDefault(asset.PurchaseDate, "")),
		purchasePrice: optional.GetOrDefault(optional.Map(asset.PurchasePrice, model.FormatMoney), ""),
		notes:         optional.GetOrDefault(asset.Notes, ""),
		typeID:        optional.GetOrDefault(asset.TypeCategoryID, uuid.Nil),
		siteID:        asset.SiteID,
		contractID:    optional.GetOrDefault(asset.ContractID, uuid.Nil),
		status:        asset.Status,
	}
}

func writeValues(asset *model.Asset, values assetValues) {
	asset.InventoryNo = values.inventoryNo
	asset.Name = values.name
	asset.Manufacturer = optional.ToNilIfZero(values.manufacturer)
	asset.Model = optional.ToNilIfZero(values.model)
	asset.Serial = optional.ToNilIfZero(values.serial)
	asset.PurchaseDate = optional.ToNilIfZero(model.Date(values.purchaseDate))
	asset.PurchasePrice = optional.Map(optional.ToNilIfZero(values.purchasePrice), decimal.RequireFromString)
	asset.Notes = optional.ToNilIfZero(values.notes)
	asset.TypeCategoryID = optional.ToNilIfZero(values.typeID)
	asset.SiteID = values.siteID
	asset.ContractID = optional.ToNilIfZero(values.contractID)
	asset.Status = values.status
	asset.UpdateDerivedFields()
}

// formatCell returns the text that the export writes for field.
func formatCell(values *assetValues, field api.ImportField, inventory *storedInventory) string {
	switch field {
	case api.ImportFieldInventoryNo:
		return values.inventoryNo
	case api.ImportFieldName:
		return values.name
	case api.ImportFieldType:
		return inventory.types.namesByID[values.typeID]
	case api.ImportFieldManufacturer:
		return values.manufacturer
	case api.ImportFieldModel:
		return values.model
	case api.ImportFieldSerial:
		return values.serial
	case api.ImportFieldSite:
		return inventory.sites.namesByID[values.siteID]
	case api.ImportFieldContract:
		return inventory.contracts.namesByID[values.contractID]
	case api.ImportFieldStatus:
		return statusLabels[values.status]
	case api.ImportFieldPurchaseDate:
		return values.purchaseDate
	case api.ImportFieldPurchasePrice:
		return values.purchasePrice
	case api.ImportFieldNotes:
		return values.notes
	default:
		return ""
	}
}
