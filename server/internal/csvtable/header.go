package csvtable

import (
	"cmp"
	"fmt"
)

const (
	maxTitleRowCount    = 30
	maxColumnNameLength = 100
	// A single known name can be a title or a value, such as "Location".
	minKnownColumnCount = 2
)

var delimiters = []rune{',', ';', '\t'}

type headerCandidate struct {
	Row
	delimiter         rune
	knownColumnCount  int
	nonEmptyCellCount int
}

// findHeader tries each delimiter on the first rows. It returns the first row with the
// most known column names or, in a file without those, with the most non-empty cells.
func findHeader(text string, isKnownColumn func(string) bool) headerCandidate {
	best := headerCandidate{delimiter: delimiters[0]}
	for _, delimiter := range delimiters {
		rowCount := 0
		for row := range scanRows(text, delimiter) {
			if candidate := scoreHeader(row, delimiter, isKnownColumn); candidate.hasHigherScoreThan(best) {
				best = candidate
			}
			if rowCount++; rowCount > maxTitleRowCount {
				break
			}
		}
	}
	return best
}

func scoreHeader(row Row, delimiter rune, isKnownColumn func(string) bool) headerCandidate {
	candidate := headerCandidate{Row: row, delimiter: delimiter}
	for _, cell := range row.Cells {
		if cell == "" {
			continue
		}
		candidate.nonEmptyCellCount++
		if isKnownColumn(cell) {
			candidate.knownColumnCount++
		}
	}
	if candidate.knownColumnCount < minKnownColumnCount {
		candidate.knownColumnCount = 0
	}
	return candidate
}

func (c headerCandidate) hasHigherScoreThan(other headerCandidate) bool {
	return cmp.Or(
		cmp.Compare(c.knownColumnCount, other.knownColumnCount),
		cmp.Compare(c.nonEmptyCellCount, other.nonEmptyCellCount),
	) > 0
}

func nameColumns(headerCells []string) []string {
	names := make([]string, len(headerCells))
	isUsed := map[string]bool{}
	for index, cell := range headerCells {
		name := cmp.Or(fmt.Sprintf("%.*s", maxColumnNameLength, cell), fmt.Sprintf("Column %d", index+1))
		for isUsed[name] {
			name = fmt.Sprintf("%s (column %d)", name, index+1)
		}
		names[index], isUsed[name] = name, true
	}
	return names
}
