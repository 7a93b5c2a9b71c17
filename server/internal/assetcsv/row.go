package assetcsv

import (
	"fmt"

	"github.com/google/uuid"

	"deskrover/server/api"
	"deskrover/server/internal/csvtable"
)

// rowParser applies the cells of one row to the values of a stored or a new asset.
type rowParser struct {
	source    *importSource
	inventory *storedInventory
	row       csvtable.Row

	values assetValues
	// A site or type that the workspace lacks is created only if the row has no errors.
	newSiteName, newTypeName string
	clearedValueCount        int
	isSiteMissing            bool
	errors                   []api.RowError
}

func (p *rowParser) parseField(definition fieldDefinition) {
	field := definition.field
	cell, isMapped := p.source.getCell(p.row, field)
	storedCell := normalizeValue(field, csvtable.NormalizeCell(formatCell(&p.values, field, p.inventory)))
	switch {
	case cell == "" && storedCell == "":
		p.reportError(field, p.applyDefault(field))
	case !isMapped || cell == storedCell:
		// The stored value stays, which also makes any export import back unchanged.
	case cell == "":
		p.clearValue(field)
	default:
		p.reportError(field, p.applyCell(definition, cell))
	}
}

// applyDefault handles a field that has neither a cell nor a stored value.
func (p *rowParser) applyDefault(field api.ImportField) *cellError {
	switch field {
	case api.ImportFieldName:
		return newRequiredError()
	case api.ImportFieldSite:
		p.isSiteMissing = true
		if p.source.options.DefaultSiteID == nil {
			return newCellError(api.RowErrorCodeMissingSite, "is empty, and no default site is set")
		}
		p.values.siteID = *p.source.options.DefaultSiteID
	}
	return nil
}

// clearValue keeps the stored value of a field that cannot be null.
func (p *rowParser) clearValue(field api.ImportField) {
	switch field {
	case api.ImportFieldType:
		p.values.typeID = uuid.Nil
	case api.ImportFieldManufacturer:
		p.values.manufacturer = ""
	case api.ImportFieldModel:
		p.values.model = ""
	case api.ImportFieldSerial:
		p.values.serial = ""
	case api.ImportFieldContract:
		p.values.contractID = uuid.Nil
	case api.ImportFieldPurchaseDate:
		p.values.purchaseDate = ""
	case api.ImportFieldPurchasePrice:
		p.values.purchasePrice = ""
	case api.ImportFieldNotes:
		p.values.notes = ""
	default:
		return
	}
	p.clearedValueCount++
}

// reportError does nothing if err is nil.
func (p *rowParser) reportError(field api.ImportField, err *cellError) {
	if err == nil {
		return
	}
	cell, _ := p.source.getCell(p.row, field)
	value, column := truncateCell(cell), p.source.getColumnName(field)
	position := fmt.Sprintf("field %s, which has no column", field)
	if column != nil {
		position = fmt.Sprintf("column %q", *column)
	}
	p.errors = append(p.errors, api.RowError{
		Line:      p.row.Line,
		Code:      err.code,
		Message:   fmt.Sprintf("line %d, %s: %q %s", p.row.Line, position, value, err.reason),
		Field:     &field,
		Column:    column,
		Value:     value,
		Limit:     err.limit,
		FirstLine: err.firstLine,
	})
}
