package assetcsv

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"deskrover/server/api"
	"deskrover/server/internal/csvtable"
	"deskrover/server/internal/database"
)

// ExportAssets returns all assets, ordered by inventory number, as a file that imports back unchanged.
func (s *Service) ExportAssets(ctx context.Context, workspaceID uuid.UUID) ([]byte, error) {
	inventory, err := database.ReadSnapshot(ctx, s.db, func(snapshot *gorm.DB) (*storedInventory, error) {
		return loadInventory(snapshot, workspaceID)
	})
	if err != nil {
		return nil, err
	}
	writer := csvtable.NewWriter()
	if err := writer.WriteRow(formatHeader(inventory.workspace.Currency)); err != nil {
		return nil, err
	}
	for index := range inventory.assets {
		if err := writer.WriteRow(formatRow(readValues(&inventory.assets[index]), inventory)); err != nil {
			return nil, err
		}
	}
	return writer.Bytes()
}

func formatHeader(currencyCode string) []string {
	cells := make([]string, len(fieldDefinitions))
	for index, definition := range fieldDefinitions {
		cells[index] = definition.columnNames[0]
		if definition.field == api.ImportFieldPurchasePrice {
			cells[index] += fmt.Sprintf(" (%s)", currencyCode)
		}
	}
	return cells
}

func formatRow(values assetValues, inventory *storedInventory) []string {
	cells := make([]string, len(fieldDefinitions))
	for index, definition := range fieldDefinitions {
		cells[index] = formatCell(&values, definition.field, inventory)
	}
	return cells
}
