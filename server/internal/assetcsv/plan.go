package assetcsv

import (
	"fmt"

	"deskrover/server/api"
	"deskrover/server/internal/apperror"
	"deskrover/server/internal/csvtable"
	"deskrover/server/internal/model"
)

const maxRowErrorCount = 1000

// importPlan holds the records that an import writes, and what it reports.
type importPlan struct {
	newSites                     []*model.Site
	newTypes                     []*model.Category
	createdAssets, updatedAssets []*model.Asset

	unchangedCount, faultyRowCount      int
	clearedValueCount, missingSiteCount int
	rowErrors                           []api.RowError
}

type planner struct {
	importPlan
	source    *importSource
	inventory *storedInventory
	// Both maps are keyed by toInventoryKey.
	storedAssets map[string][]*model.Asset
	firstLines   map[string]int
}

func planImport(source *importSource, inventory *storedInventory) (*importPlan, error) {
	if siteID := source.options.DefaultSiteID; siteID != nil && inventory.sites.namesByID[*siteID] == "" {
		return nil, apperror.NewFieldError("defaultSiteId", apperror.RuleUnknownReference)
	}
	planner := &planner{source: source, inventory: inventory, storedAssets: map[string][]*model.Asset{}, firstLines: map[string]int{}}
	for index, asset := range inventory.assets {
		key := toInventoryKey(asset.InventoryNo)
		planner.storedAssets[key] = append(planner.storedAssets[key], &inventory.assets[index])
	}
	for _, row := range source.Rows {
		planner.planRow(row)
	}
	assignSiteCodes(planner.newSites, inventory.sites)
	return &planner.importPlan, nil
}

// toInventoryKey also ignores the kind and the number of spaces, so that a no-break space creates no second asset.
func toInventoryKey(inventoryNo string) string {
	return model.FoldText(collapseSpaces(csvtable.NormalizeCell(inventoryNo)))
}

func (p *planner) planRow(row csvtable.Row) {
	if row.IsMisaligned {
		message := fmt.Sprintf("line %d has %d cells, but the header has %d", row.Line, len(row.Cells), len(p.source.Columns))
		p.addFaultyRow([]api.RowError{{Line: row.Line, Code: api.RowErrorCodeMisalignedRow, Message: message}})
		return
	}
	inventoryNo, _ := p.source.getCell(row, api.ImportFieldInventoryNo)
	inventoryKey := toInventoryKey(inventoryNo)
	parser := p.parseRow(row, inventoryKey)
	if parser.isSiteMissing {
		p.missingSiteCount++
	}
	if len(parser.errors) > 0 {
		p.addFaultyRow(parser.errors)
		return
	}
	p.addReferences(parser)
	p.clearedValueCount += parser.clearedValueCount
	p.addAsset(p.findStoredAsset(inventoryKey), parser.values)
}

// parseRow reads no other cell of a row without an inventory number of its own, such as a row of totals.
func (p *planner) parseRow(row csvtable.Row, inventoryKey string) *rowParser {
	parser := &rowParser{source: p.source, inventory: p.inventory, row: row, values: assetValues{status: model.DefaultAssetStatus}}
	if err := p.claimInventoryKey(inventoryKey, row.Line); err != nil {
		parser.reportError(api.ImportFieldInventoryNo, err)
		return parser
	}
	if storedAsset := p.findStoredAsset(inventoryKey); storedAsset != nil {
		parser.values = readValues(storedAsset)
	}
	for _, definition := range fieldDefinitions {
		parser.parseField(definition)
	}
	return parser
}

// findStoredAsset returns nil for a new inventory number.
func (p *planner) findStoredAsset(inventoryKey string) *model.Asset {
	if matches := p.storedAssets[inventoryKey]; len(matches) > 0 {
		return matches[0]
	}
	return nil
}

func (p *planner) claimInventoryKey(inventoryKey string, line int) *cellError {
	if inventoryKey == "" {
		return newRequiredError()
	}
	if matchCount := len(p.storedAssets[inventoryKey]); matchCount > 1 {
		return newAmbiguousReferenceError(matchCount)
	}
	if firstLine, isDuplicate := p.firstLines[inventoryKey]; isDuplicate {
		return newDuplicateError(firstLine)
	}
	p.firstLines[inventoryKey] = line
	return nil
}

func (p *planner) addFaultyRow(rowErrors []api.RowError) {
	p.faultyRowCount++
	p.rowErrors = append(p.rowErrors, rowErrors[:min(len(rowErrors), maxRowErrorCount-len(p.rowErrors))]...)
}

func (p *planner) addReferences(parser *rowParser) {
	workspaceID := p.inventory.workspace.ID
	if parser.newSiteName != "" {
		site := &model.Site{ID: model.GenerateID(), WorkspaceID: workspaceID, Name: parser.newSiteName, Active: true}
		p.newSites = append(p.newSites, site)
		p.inventory.sites.addRecord(site.ID, site.Name, "")
		parser.values.siteID = site.ID
	}
	if parser.newTypeName != "" {
		assetType := &model.Category{ID: model.GenerateID(), WorkspaceID: workspaceID, Name: parser.newTypeName, Kind: api.CategoryKindAsset}
		p.newTypes = append(p.newTypes, assetType)
		p.inventory.types.addRecord(assetType.ID, assetType.Name, "")
		parser.values.typeID = assetType.ID
	}
}

// addAsset takes nil as storedAsset for a new inventory number.
func (p *planner) addAsset(storedAsset *model.Asset, values assetValues) {
	switch {
	case storedAsset == nil:
		asset := &model.Asset{ID: model.GenerateID(), WorkspaceID: p.inventory.workspace.ID}
		writeValues(asset, values)
		p.createdAssets = append(p.createdAssets, asset)
	case values != readValues(storedAsset):
		writeValues(storedAsset, values)
		p.updatedAssets = append(p.updatedAssets, storedAsset)
	default:
		p.unchangedCount++
	}
}
