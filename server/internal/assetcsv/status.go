package assetcsv

import (
	"slices"

	"deskrover/server/api"
)

var statusLabels = map[api.AssetStatus]string{
	api.AssetStatusInStock: "In stock",
	api.AssetStatusInUse:   "In use",
	api.AssetStatusRepair:  "Repair",
	api.AssetStatusRetired: "Retired",
}

var statusKeywords = map[api.AssetStatus][]string{
	api.AssetStatusInStock: {"instock", "stock", "instore", "instorage", "available", "readytodeploy", "spare", "unassigned", "auflager", "lager"},
	api.AssetStatusInUse:   {"inuse", "deployed", "assigned", "checkedout", "active", "inbetrieb", "inverwendung", "aktiv"},
	api.AssetStatusRepair:  {"repair", "inrepair", "outforrepair", "maintenance", "inmaintenance", "reparatur", "inreparatur"},
	api.AssetStatusRetired: {"retired", "archived", "disposed", "decommissioned", "ausgemustert"},
}

func parseStatus(cell string) (api.AssetStatus, *cellError) {
	keyword := toKeyword(cell)
	for status, keywords := range statusKeywords {
		if slices.Contains(keywords, keyword) {
			return status, nil
		}
	}
	return "", newCellError(api.RowErrorCodeUnknownStatus, "is not In stock, In use, Repair or Retired")
}
