package csvtable

import (
	"testing"

	"github.com/stretchr/testify/require"
)

func writeRows(t *testing.T, rows ...[]string) string {
	t.Helper()
	writer := NewWriter()
	for _, row := range rows {
		require.NoError(t, writer.WriteRow(row))
	}
	content, err := writer.Bytes()
	require.NoError(t, err)
	return string(content)
}

func TestWriterEscapesCellsThatStartLikeFormulas(t *testing.T) {
	content := writeRows(t, []string{"=1+1", "+49 221", "-spare", "@desk", "a=b", "'quoted'"})

	require.Equal(t, "\uFEFF'=1+1,'+49 221,'-spare,'@desk,a=b,'quoted'\n", content)
}

func TestReadRestoresWrittenCell(t *testing.T) {
	for _, value := range []string{"=1+1", "'=1+1", "''-x", "'quoted'", "'", `27", wide`, "two\nlines", "a;b;c;d", "007"} {
		t.Run(value, func(t *testing.T) {
			table := readTable(t, writeRows(t, []string{"Tag", "Name"}, []string{"A-1", value}))

			require.Equal(t, []string{"A-1", value}, table.Rows[0].Cells)
		})
	}
}
