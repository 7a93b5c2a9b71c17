package csvtable

import (
	"strings"
	"unicode/utf8"
)

const formulaStartCharacters = "=+-@\t\r\n＝＋－＠"

// startsLikeFormula skips leading apostrophes, so that a value which
// already looks escaped is escaped again and unescapeFormula restores it.
func startsLikeFormula(cell string) bool {
	firstCharacter, size := utf8.DecodeRuneInString(strings.TrimLeft(cell, "'"))
	return size > 0 && strings.ContainsRune(formulaStartCharacters, firstCharacter)
}

func escapeFormula(cell string) string {
	if startsLikeFormula(cell) {
		return "'" + cell
	}
	return cell
}

func unescapeFormula(cell string) string {
	if startsLikeFormula(cell) {
		return strings.TrimPrefix(cell, "'")
	}
	return cell
}
