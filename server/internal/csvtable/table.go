// Package csvtable reads and writes CSV files as spreadsheets save and open them.
package csvtable

import (
	"errors"
	"fmt"
	"slices"
	"strings"
	"unicode/utf8"

	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
)

// Limits of a table. The header and empty rows do not count as rows.
const (
	maxRowCount    = 20_000
	maxColumnCount = 500
	// maxLineBytes is checked before parsing, which takes about 90 bytes of memory per cell.
	maxLineBytes = 100_000
)

// Errors of Read, beside *QuoteError.
var (
	ErrEncoding       = errors.New("the file is not valid Unicode text: save it as CSV UTF-8")
	ErrNoRows         = errors.New("the file has no rows below a header")
	ErrTooManyRows    = fmt.Errorf("the file has more than %d rows", maxRowCount)
	ErrLineTooLong    = fmt.Errorf("the file has a line of more than %d bytes", maxLineBytes)
	ErrTooManyColumns = fmt.Errorf("the file has more than %d columns", maxColumnCount)
)

// Table is the header of a file and the non-empty rows below it.
type Table struct {
	HeaderLine int
	// Columns has a unique, non-empty name for each cell of the header.
	Columns []string
	Rows    []Row
}

// Row is one record, with trimmed cells.
type Row struct {
	// Line is the line of the file on which the record starts, from 1.
	Line  int
	Cells []string
	// IsMisaligned is set when the cell count shows that cells may be in the wrong columns.
	IsMisaligned bool
}

// Cell returns the cell at columnIndex, or "" when the row ends before it.
func (r Row) Cell(columnIndex int) string {
	if columnIndex >= len(r.Cells) {
		return ""
	}
	return r.Cells[columnIndex]
}

// Read parses content. isKnownColumn reports whether a cell is an expected column name,
// which identifies the delimiter, and the header below any title rows.
func Read(content []byte, isKnownColumn func(name string) bool) (Table, error) {
	text, err := decodeText(content)
	if err != nil {
		return Table{}, err
	}
	for line := range strings.Lines(text) {
		if len(line) > maxLineBytes {
			return Table{}, ErrLineTooLong
		}
	}
	header := findHeader(text, isKnownColumn)
	// UTF-16 without a byte order mark is valid UTF-8 in which every second character is NUL.
	if strings.ContainsRune(strings.Join(header.Cells, ""), 0) {
		return Table{}, ErrEncoding
	}
	if len(header.Cells) > maxColumnCount {
		return Table{}, ErrTooManyColumns
	}
	rows, err := readRowsBelow(header, text)
	if err != nil {
		return Table{}, err
	}
	markMisalignedRows(rows, header.Cells)
	return Table{HeaderLine: header.Line, Columns: nameColumns(header.Cells), Rows: rows}, nil
}

var lineEndingReplacer = strings.NewReplacer("\r\n", "\n", "\r", "\n")

func decodeText(content []byte) (string, error) {
	decoded, _, err := transform.Bytes(unicode.BOMOverride(transform.Nop), content)
	if err != nil || !utf8.Valid(decoded) {
		return "", ErrEncoding
	}
	return lineEndingReplacer.Replace(string(decoded)), nil
}

func readRowsBelow(header headerCandidate, text string) ([]Row, error) {
	var rows []Row
	for row, err := range scanRows(text, header.delimiter) {
		switch {
		// Concatenated exports repeat the header.
		case row.Line <= header.Line, err == nil && slices.Equal(row.Cells, header.Cells):
			continue
		case err != nil:
			return nil, err
		case len(rows) == maxRowCount:
			return nil, ErrTooManyRows
		}
		rows = append(rows, row)
	}
	if len(rows) == 0 {
		return nil, ErrNoRows
	}
	return rows, nil
}

// markMisalignedRows requires the header's cell count. If no row has that count, the header
// or the rows end with a delimiter, so a difference in empty trailing cells is accepted.
func markMisalignedRows(rows []Row, headerCells []string) {
	hasHeaderCellCount := func(row Row) bool { return len(row.Cells) == len(headerCells) }
	requiresHeaderCellCount := slices.ContainsFunc(rows, hasHeaderCellCount)
	namedColumnCount := len(trimTrailingEmptyCells(headerCells))
	for index, row := range rows {
		if requiresHeaderCellCount {
			rows[index].IsMisaligned = !hasHeaderCellCount(row)
		} else {
			rows[index].IsMisaligned = len(row.Cells) < namedColumnCount ||
				len(trimTrailingEmptyCells(row.Cells)) > namedColumnCount
		}
	}
}

func trimTrailingEmptyCells(cells []string) []string {
	for len(cells) > 0 && cells[len(cells)-1] == "" {
		cells = cells[:len(cells)-1]
	}
	return cells
}
