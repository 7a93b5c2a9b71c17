package assetcsv

import (
	"fmt"

	"deskrover/server/api"
	"deskrover/server/internal/optional"
)

const maxQuotedCellLength = 60

func buildResult(source *importSource, plan *importPlan) api.ImportResult {
	result := api.ImportResult{
		CreatedCount:      len(plan.createdAssets),
		UpdatedCount:      len(plan.updatedAssets),
		UnchangedCount:    plan.unchangedCount,
		FaultyRowCount:    plan.faultyRowCount,
		ClearedValueCount: plan.clearedValueCount,
		MissingSiteCount:  plan.missingSiteCount,
		RowErrors:         plan.rowErrors,
		HeaderLine:        source.HeaderLine,
		AmbiguousDate:     optional.ToNullable(optional.ToNilIfZero(source.ambiguousDate)),
	}
	for index, name := range source.Columns {
		result.Columns = append(result.Columns, api.ImportColumn{Name: name, SampleValue: findSampleValue(source, index)})
	}
	for _, definition := range fieldDefinitions {
		column := optional.ToNullable(source.getColumnName(definition.field))
		result.ColumnMappings = append(result.ColumnMappings, api.ColumnMapping{Field: definition.field, Column: column})
	}
	for _, site := range plan.newSites {
		result.NewSiteNames = append(result.NewSiteNames, site.Name)
	}
	for _, assetType := range plan.newTypes {
		result.NewTypeNames = append(result.NewTypeNames, assetType.Name)
	}
	return result
}

func findSampleValue(source *importSource, columnIndex int) string {
	for _, row := range source.Rows {
		if cell := row.Cell(columnIndex); cell != "" && !row.IsMisaligned {
			return truncateCell(cell)
		}
	}
	return ""
}

func truncateCell(cell string) string {
	// The precision of %s counts code points.
	start := fmt.Sprintf("%.*s", maxQuotedCellLength, cell)
	if start != cell {
		return start + "…"
	}
	return cell
}
