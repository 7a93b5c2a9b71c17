package assetcsv

import (
	"deskrover/server/api"
	"deskrover/server/internal/apperror"
	"deskrover/server/internal/csvtable"
	"deskrover/server/internal/optional"
)

// MaxFileSizeBytes is the size limit of an imported file.
const MaxFileSizeBytes = 5 << 20

// importSource is a parsed file with everything about it that needs no database.
type importSource struct {
	csvtable.Table
	options   api.ImportOptions
	mapping   columnMapping
	dateOrder api.DateOrder
	// ambiguousDate is empty if the date column can be read without options.DateOrder.
	ambiguousDate string
}

func readSource(content []byte, options api.ImportOptions) (*importSource, error) {
	if len(content) > MaxFileSizeBytes {
		return nil, apperror.New(api.ErrorCodePayloadTooLarge, "the file is larger than %d bytes", MaxFileSizeBytes)
	}
	if options.DateOrder != nil && !options.DateOrder.Valid() {
		return nil, apperror.NewFieldError("dateOrder", "enum").
			WithMessage("dateOrder is %q, expected day_first or month_first", *options.DateOrder)
	}
	table, err := csvtable.Read(content, isKnownColumn)
	if err != nil {
		return nil, convertReadError(err)
	}
	mapping, err := mapColumns(table.Columns, optional.GetOrDefault(options.ColumnMappings, nil))
	if err != nil {
		return nil, apperror.NewFieldError("columnMappings", apperror.RuleUnknownReference).WithMessage("%v", err)
	}
	source := &importSource{Table: table, options: options, mapping: mapping}
	source.dateOrder, source.ambiguousDate = inferDateOrder(source.listCells(api.ImportFieldPurchaseDate))
	optional.PatchValue(&source.dateOrder, options.DateOrder)
	return source, nil
}

// getCell returns the normalized cell of field, and whether the file has a column for it.
func (s *importSource) getCell(row csvtable.Row, field api.ImportField) (cell string, isMapped bool) {
	columnIndex, isMapped := s.mapping[field]
	if !isMapped {
		return "", false
	}
	return normalizeValue(field, row.Cell(columnIndex)), true
}

func (s *importSource) listCells(field api.ImportField) []string {
	var cells []string
	for _, row := range s.Rows {
		if cell, _ := s.getCell(row, field); cell != "" && !row.IsMisaligned {
			cells = append(cells, cell)
		}
	}
	return cells
}

// getColumnName returns nil for a field that is not imported.
func (s *importSource) getColumnName(field api.ImportField) *string {
	if columnIndex, isMapped := s.mapping[field]; isMapped {
		return &s.Columns[columnIndex]
	}
	return nil
}
