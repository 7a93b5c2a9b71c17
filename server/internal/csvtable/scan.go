package csvtable

import (
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"iter"
	"strings"
	"unicode"
)

// QuoteError reports a quoted cell that is not closed before the next delimiter.
type QuoteError struct {
	Line int
}

func (e *QuoteError) Error() string {
	return fmt.Sprintf("the row on line %d has an unmatched quotation mark", e.Line)
}

// scanRows yields the non-empty rows of text. A row that is yielded with a *QuoteError has only its line.
func scanRows(text string, delimiter rune) iter.Seq2[Row, error] {
	return func(yield func(Row, error) bool) {
		reader := newReader(text, delimiter)
		for {
			row, err := readRow(reader, text)
			if errors.Is(err, io.EOF) {
				return
			}
			isEmpty := err == nil && len(trimTrailingEmptyCells(row.Cells)) == 0
			if !isEmpty && !yield(row, err) {
				return
			}
		}
	}
}

func newReader(text string, delimiter rune) *csv.Reader {
	reader := csv.NewReader(strings.NewReader(text))
	reader.Comma = delimiter
	reader.FieldsPerRecord = -1
	// With a tab delimiter, TrimLeadingSpace would remove empty cells.
	reader.TrimLeadingSpace = delimiter != '\t'
	return reader
}

func readRow(reader *csv.Reader, text string) (Row, error) {
	startOffset := reader.InputOffset()
	cells, err := reader.Read()
	if err == nil {
		line, _ := reader.FieldPos(0)
		return newRow(line, cells), nil
	}
	parseError, isParseError := errors.AsType[*csv.ParseError](err)
	if !isParseError {
		return Row{}, err
	}
	if !errors.Is(err, csv.ErrBareQuote) {
		return Row{Line: parseError.StartLine}, &QuoteError{Line: parseError.StartLine}
	}
	// A bare quote is an inch mark, as in `27" monitor`. LazyQuotes applies to this record only,
	// because on the whole file it would let an unclosed quote absorb the following rows.
	lazyReader := newReader(text[startOffset:reader.InputOffset()], reader.Comma)
	lazyReader.LazyQuotes = true
	cells, err = lazyReader.Read()
	return newRow(parseError.StartLine, cells), err
}

func newRow(line int, cells []string) Row {
	for index, cell := range cells {
		cells[index] = unescapeFormula(trimCell(cell))
	}
	return Row{Line: line, Cells: cells}
}

// trimCell also removes NUL padding, zero-width spaces and the byte order marks of concatenated files.
func trimCell(cell string) string {
	return strings.TrimFunc(cell, func(character rune) bool {
		return unicode.IsSpace(character) || character == 0 || character == '\u200B' || character == '\uFEFF'
	})
}

// NormalizeCell returns value as Read returns it after a Writer has written it.
func NormalizeCell(value string) string {
	return trimCell(lineEndingReplacer.Replace(value))
}
