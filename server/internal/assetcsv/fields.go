package assetcsv

import (
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"

	"deskrover/server/api"
)

// fieldDefinition describes one importable field.
type fieldDefinition struct {
	field api.ImportField
	// columnNames are in order of preference. The export uses the first.
	columnNames []string
	// The limits of a non-empty cell, in code points, equal those of AssetCreate in openapi.yaml.
	minLength, maxLength int
}

var fieldDefinitions = []fieldDefinition{
	{field: api.ImportFieldInventoryNo, maxLength: 64, columnNames: []string{
		"Inventory number", "Inventory no", "Inventory ID", "Inventory tag", "Asset tag", "Asset number", "Asset no",
		"Asset ID", "Inventarnummer", "Inventar-Nr", "Tag", "Barcode",
	}},
	{field: api.ImportFieldName, minLength: 2, maxLength: 80, columnNames: []string{
		"Asset name", "Device name", "Computer name", "Name", "Item name", "Hostname", "Gerätename", "Bezeichnung",
	}},
	{field: api.ImportFieldType, maxLength: 80, columnNames: []string{
		"Type", "Asset type", "Device type", "Category", "Device category", "Typ", "Gerätetyp", "Kategorie",
	}},
	{field: api.ImportFieldManufacturer, maxLength: 80, columnNames: []string{
		"Manufacturer", "Device manufacturer", "Make", "Brand", "Hersteller",
	}},
	{field: api.ImportFieldModel, maxLength: 80, columnNames: []string{
		"Model", "Model name", "Device model", "Modell",
	}},
	{field: api.ImportFieldSerial, maxLength: 80, columnNames: []string{
		"Serial number", "Serial", "Serial no", "S/N", "Service tag", "Seriennummer",
	}},
	{field: api.ImportFieldSite, maxLength: 80, columnNames: []string{
		"Site", "Site name", "Location", "Location name", "Default location", "Office", "Building", "Standort",
	}},
	{field: api.ImportFieldContract, maxLength: 80, columnNames: []string{
		"Contract", "Contract number", "Contract no", "Vertrag", "Vertragsnummer",
	}},
	{field: api.ImportFieldStatus, maxLength: 80, columnNames: []string{
		"Status", "Asset status", "Asset state",
	}},
	{field: api.ImportFieldPurchaseDate, maxLength: 80, columnNames: []string{
		"Purchase date", "Date of purchase", "Date purchased", "Purchased", "Purchased on", "Acquisition date",
		"PO date", "Kaufdatum", "Anschaffungsdatum",
	}},
	{field: api.ImportFieldPurchasePrice, maxLength: 80, columnNames: []string{
		"Purchase price", "Purchase cost", "Price", "Cost", "Kaufpreis", "Anschaffungspreis", "Preis",
	}},
	{field: api.ImportFieldNotes, maxLength: 5000, columnNames: []string{
		"Notes", "Asset notes", "Note", "Comments", "Comment", "Remarks", "Notizen", "Bemerkung",
	}},
}

// toKeyword reduces a column name or a status to its lower-case letters and digits,
// so that "Serial No." equals "serial_no".
func toKeyword(text string) string {
	return strings.Map(func(character rune) rune {
		if unicode.IsLetter(character) || unicode.IsDigit(character) {
			return unicode.ToLower(character)
		}
		return -1
	}, norm.NFKC.String(text))
}

// normalizeValue composes accents and, except in notes, replaces each run of white space with one space.
func normalizeValue(field api.ImportField, cell string) string {
	if field != api.ImportFieldNotes {
		cell = collapseSpaces(cell)
	}
	return norm.NFC.String(cell)
}

func collapseSpaces(text string) string {
	return strings.Join(strings.Fields(text), " ")
}
