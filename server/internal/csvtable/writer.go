package csvtable

import (
	"bytes"
	"encoding/csv"
)

// Without a byte order mark, Excel reads UTF-8 in the system's legacy code page.
const byteOrderMark = "\uFEFF"

// Writer builds a comma-separated UTF-8 file in which a spreadsheet evaluates no cell.
type Writer struct {
	buffer    *bytes.Buffer
	csvWriter *csv.Writer
}

// NewWriter returns a Writer without rows.
func NewWriter() *Writer {
	buffer := bytes.NewBufferString(byteOrderMark)
	return &Writer{buffer: buffer, csvWriter: csv.NewWriter(buffer)}
}

// WriteRow appends one record.
func (w *Writer) WriteRow(cells []string) error {
	escapedCells := make([]string, len(cells))
	for index, cell := range cells {
		escapedCells[index] = escapeFormula(cell)
	}
	return w.csvWriter.Write(escapedCells)
}

// Bytes returns the content of the file.
func (w *Writer) Bytes() ([]byte, error) {
	w.csvWriter.Flush()
	return w.buffer.Bytes(), w.csvWriter.Error()
}
