package assetcsv

import (
	"cmp"
	"regexp"
	"unicode/utf8"

	"github.com/google/uuid"

	"deskrover/server/api"
	"deskrover/server/internal/model"
)

// A spreadsheet saves a long number as "3.59881E+14", which has lost its last digits.
var scientificNotationPattern = regexp.MustCompile(`^\d([.,]\d+)?E\+\d+$`)

// applyCell sets the value of a field from a non-empty cell.
func (p *rowParser) applyCell(definition fieldDefinition, cell string) (err *cellError) {
	if err := checkLength(definition, cell); err != nil {
		return err
	}
	switch definition.field {
	case api.ImportFieldInventoryNo:
		// A matched asset keeps its own spelling.
		p.values.inventoryNo, err = cmp.Or(p.values.inventoryNo, cell), checkIdentifier(cell)
	case api.ImportFieldName:
		p.values.name = cell
	case api.ImportFieldType:
		p.values.typeID, p.newTypeName, err = resolveName(p.inventory.types, cell)
	case api.ImportFieldManufacturer:
		p.values.manufacturer = cell
	case api.ImportFieldModel:
		p.values.model = cell
	case api.ImportFieldSerial:
		p.values.serial, err = cell, checkIdentifier(cell)
	case api.ImportFieldSite:
		p.values.siteID, p.newSiteName, err = resolveName(p.inventory.sites, cell)
	case api.ImportFieldContract:
		p.values.contractID, err = findContract(p.inventory.contracts, cell)
	case api.ImportFieldStatus:
		p.values.status, err = parseStatus(cell)
	case api.ImportFieldPurchaseDate:
		p.values.purchaseDate, err = parseDate(cell, p.source.dateOrder)
	case api.ImportFieldPurchasePrice:
		p.values.purchasePrice, err = p.parsePriceCell(cell)
	case api.ImportFieldNotes:
		p.values.notes = cell
	}
	return err
}

func checkLength(definition fieldDefinition, cell string) *cellError {
	switch length := utf8.RuneCountInString(cell); {
	case length < definition.minLength:
		return newLengthError(api.RowErrorCodeTooShort, length, definition.minLength)
	case length > definition.maxLength:
		return newLengthError(api.RowErrorCodeTooLong, length, definition.maxLength)
	default:
		return nil
	}
}

func checkIdentifier(cell string) *cellError {
	if scientificNotationPattern.MatchString(cell) {
		return newCellError(api.RowErrorCodeScientificNotation, "was rounded by a spreadsheet: format the column as text")
	}
	return nil
}

// resolveName returns the ID of the record that cell names, or cell as newName if there is none.
func resolveName(index *nameIndex, cell string) (id uuid.UUID, newName string, err *cellError) {
	id, err = index.findID(cell)
	if err == nil && id == uuid.Nil {
		return uuid.Nil, cell, nil
	}
	return id, "", err
}

// findContract creates nothing, because a contract needs a vendor, a number and a start date.
func findContract(contracts *nameIndex, cell string) (uuid.UUID, *cellError) {
	id, err := contracts.findID(cell)
	if id == uuid.Nil && err == nil {
		return id, newCellError(api.RowErrorCodeUnknownContract, "is not the title or the number of a contract")
	}
	return id, err
}

func (p *rowParser) parsePriceCell(cell string) (string, *cellError) {
	currencyCode := p.inventory.workspace.Currency
	if match := columnCurrencyPattern.FindStringSubmatch(*p.source.getColumnName(api.ImportFieldPurchasePrice)); match != nil {
		if err := checkCurrency(match[1], currencyCode); err != nil {
			return "", err
		}
	}
	price, err := parsePrice(cell, currencyCode)
	return model.FormatMoney(price), err
}
