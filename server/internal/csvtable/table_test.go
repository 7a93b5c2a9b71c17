package csvtable

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/unicode"
)

func isTestColumn(name string) bool {
	return name == "Tag" || name == "Name" || name == "Site"
}

func readTable(t *testing.T, content string) Table {
	t.Helper()
	table, err := Read([]byte(content), isTestColumn)
	require.NoError(t, err)
	return table
}

func encodeUTF16(t *testing.T, text string, policy unicode.BOMPolicy) string {
	t.Helper()
	encoded, err := unicode.UTF16(unicode.LittleEndian, policy).NewEncoder().String(text)
	require.NoError(t, err)
	return encoded
}

func TestReadGivesTheSameCellsForEachFileFormat(t *testing.T) {
	const commaSeparated = "Tag,Site,Name\nA-1,,\"Dock, large\"\nA-2,Köln,Printer\n"
	const tabSeparated = "Tag\tSite\tName\nA-1\t\tDock, large\nA-2\tKöln\tPrinter\n"
	const semicolonSeparated = "Tag;Site;Name\nA-1;;Dock, large\nA-2;Köln;Printer\n"
	contents := map[string]string{
		"commas":                      commaSeparated,
		"semicolons":                  semicolonSeparated,
		"tabs":                        tabSeparated,
		"UTF-8 byte order mark":       "\uFEFF" + commaSeparated,
		"UTF-16 byte order mark":      encodeUTF16(t, tabSeparated, unicode.UseBOM),
		"CRLF":                        strings.ReplaceAll(commaSeparated, "\n", "\r\n"),
		"CR":                          strings.ReplaceAll(commaSeparated, "\n", "\r"),
		"mixed line endings":          strings.Replace(commaSeparated, "\n", "\r\n", 1),
		"no final line ending":        strings.TrimSpace(commaSeparated),
		"spaces around cells":         "Tag , Site , Name \n A-1 , , \"Dock, large\"\nA-2,\u00A0Köln, Printer\x00\n",
		"empty rows":                  strings.ReplaceAll(commaSeparated, "\n", "\n\n,,\n   \n"),
		"title above the header":      "Inventory, by site, with prices, 2026\n\n" + semicolonSeparated,
		"quoted words in the title":   "\"North\" inventory\n" + commaSeparated,
		"metadata with a known name":  "Site,All\nExported,2026-01-05\n" + commaSeparated,
		"group names above a header":  "Identity,Position,Description\n" + commaSeparated,
		"Excel delimiter declaration": "sep=;\n" + semicolonSeparated,
		"repeated header":             strings.Replace(commaSeparated, "A-2", "\uFEFFTag,Site,Name\nA-2", 1),
		"delimiter after each line":   strings.ReplaceAll(commaSeparated, "\n", ",\n"),
		"delimiter after each row":    "Tag;Site;Name\nA-1;;Dock, large;\nA-2;Köln;Printer;\n",
	}
	for name, content := range contents {
		t.Run(name, func(t *testing.T) {
			table := readTable(t, content)

			require.Equal(t, []string{"Tag", "Site", "Name"}, table.Columns[:3])
			require.Len(t, table.Rows, 2)
			require.Equal(t, []string{"A-1", "", "Dock, large"}, table.Rows[0].Cells[:3])
			require.Equal(t, []string{"A-2", "Köln", "Printer"}, table.Rows[1].Cells[:3])
			require.False(t, table.Rows[0].IsMisaligned || table.Rows[1].IsMisaligned)
		})
	}
}

func TestReadCountsLinesAcrossTitlesEmptyRowsAndMultilineCells(t *testing.T) {
	table := readTable(t, "Inventory\n\nTag,Name\nA-1,\"two\nlines\"\n\nA-2,Printer\n")

	require.Equal(t, []int{3, 4, 7}, []int{table.HeaderLine, table.Rows[0].Line, table.Rows[1].Line})
}

func TestReadKeepsInchMarkInUnquotedCell(t *testing.T) {
	table := readTable(t, "Tag,Name\n\nA-1,27\" monitor\nA-2,Printer\n")

	require.Equal(t, []Row{
		{Line: 3, Cells: []string{"A-1", `27" monitor`}},
		{Line: 4, Cells: []string{"A-2", "Printer"}},
	}, table.Rows)
}

func TestReadUsesWidestRowAsHeaderWhenNoNameIsKnown(t *testing.T) {
	table := readTable(t, "Parc\nNuméro;Nom\nA-1;Portable\n")

	require.Equal(t, []string{"Numéro", "Nom"}, table.Columns)
}

func TestReadNamesEmptyAndRepeatedHeaderCells(t *testing.T) {
	table := readTable(t, "Tag,Name,,Name\nA-1,Dock,x,y\n")

	require.Equal(t, []string{"Tag", "Name", "Column 3", "Name (column 4)"}, table.Columns)
}

func TestReadMarksMisalignedRow(t *testing.T) {
	rows := map[string]string{
		"unquoted delimiter":                      "A-3,Dock, large,HQ",
		"unquoted delimiter before an empty cell": "A-3,Dock, large,",
		"missing cell":                            "A-3,HQ",
	}
	for name, row := range rows {
		t.Run(name, func(t *testing.T) {
			table := readTable(t, "Tag,Name,Site\n"+row+"\nA-1,Dock,HQ\n")

			require.Equal(t, []bool{true, false}, []bool{table.Rows[0].IsMisaligned, table.Rows[1].IsMisaligned})
		})
	}
}

func TestReadAcceptsMaxRowCount(t *testing.T) {
	require.Len(t, readTable(t, "Tag,Name\n"+strings.Repeat("A-1,Dock\n", 20_000)).Rows, 20_000)
}

func TestReadRejectsFile(t *testing.T) {
	cases := map[string]struct {
		content       string
		expectedError error
	}{
		"Windows-1252":                   {"Tag,Site\nA-1,K\xf6ln\n", ErrEncoding},
		"UTF-16 without byte order mark": {encodeUTF16(t, "Tag,Site\nA-1,HQ\n", unicode.IgnoreBOM), ErrEncoding},
		"empty file":                     {"", ErrNoRows},
		"header only":                    {"Tag,Name\n", ErrNoRows},
		"unclosed quote":                 {"Tag,Name\nA-1,\"Dock\nA-2,Printer\n", &QuoteError{Line: 2}},
		"20,001 rows":                    {"Tag,Name\n" + strings.Repeat("A-1,Dock\n", 20_001), ErrTooManyRows},
		"line of 100,001 bytes":          {strings.Repeat(",", 100_001), ErrLineTooLong},
		"501 columns":                    {strings.Repeat("Tag,", 500) + "Name\nA-1\n", ErrTooManyColumns},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			_, err := Read([]byte(testCase.content), isTestColumn)

			require.Equal(t, testCase.expectedError, err)
		})
	}
}
