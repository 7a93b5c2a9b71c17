package assetcsv

import (
	"fmt"
	"regexp"
	"slices"
	"strings"

	"deskrover/server/api"
)

// columnMapping has the column index of each imported field. A column may feed several fields.
type columnMapping map[api.ImportField]int

// columnCurrencyPattern matches the currency in a column name such as "Price (EUR)".
var columnCurrencyPattern = regexp.MustCompile(`[(\[]([A-Z]{3}|\p{Sc})[)\]]$`)

var knownColumnKeywords = listKnownColumnKeywords()

func listKnownColumnKeywords() map[string]bool {
	keywords := map[string]bool{}
	for _, definition := range fieldDefinitions {
		for _, name := range definition.columnNames {
			keywords[toKeyword(name)] = true
		}
	}
	return keywords
}

func toColumnKeyword(column string) string {
	return toKeyword(columnCurrencyPattern.ReplaceAllString(column, ""))
}

func isKnownColumn(column string) bool {
	return knownColumnKeywords[toColumnKeyword(column)]
}

// mapColumns recognizes columns by name, then applies overrides.
func mapColumns(columns []string, overrides []api.ColumnMapping) (columnMapping, error) {
	mapping := recognizeColumns(columns)
	for _, override := range overrides {
		if !override.Field.Valid() {
			return nil, fmt.Errorf("field %q is not an importable field", override.Field)
		}
		if override.Column.IsNull() {
			delete(mapping, override.Field)
			continue
		}
		name := override.Column.GetOrEmpty()
		index := findColumn(columns, name)
		if index < 0 {
			return nil, fmt.Errorf("column %q of field %s is not in the file, whose columns are %q", name, override.Field, columns)
		}
		mapping[override.Field] = index
	}
	return mapping, nil
}

func recognizeColumns(columns []string) columnMapping {
	keywords := make([]string, len(columns))
	for index, column := range columns {
		keywords[index] = toColumnKeyword(column)
	}
	mapping := columnMapping{}
	for _, definition := range fieldDefinitions {
		for _, name := range definition.columnNames {
			if index := slices.Index(keywords, toKeyword(name)); index >= 0 {
				mapping[definition.field] = index
				break
			}
		}
	}
	return mapping
}

func findColumn(columns []string, name string) int {
	if index := slices.Index(columns, name); index >= 0 {
		return index
	}
	return slices.IndexFunc(columns, func(column string) bool { return strings.EqualFold(column, name) })
}
