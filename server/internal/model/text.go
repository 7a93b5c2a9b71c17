package model

import (
	"strings"
	"unicode"

	"golang.org/x/text/cases"
	"golang.org/x/text/language"
	"golang.org/x/text/unicode/norm"
)

// FoldText returns the form in which text is searched and compared, as the app does.
// cases.Lower equals the toLowerCase of JavaScript, which strings.ToLower does not. Its final
// sigma depends on the position in a word, so it is replaced for a substring to match.
func FoldText(text string) string {
	return strings.ReplaceAll(cases.Lower(language.Und).String(norm.NFC.String(text)), "ς", "σ")
}

// TrimText removes the characters that text.trim() removes in the app. Unlike
// strings.TrimSpace, that includes U+FEFF and excludes U+0085.
func TrimText(text string) string {
	return strings.TrimFunc(text, func(character rune) bool {
		return character == '\uFEFF' || character != '\u0085' && unicode.IsSpace(character)
	})
}
