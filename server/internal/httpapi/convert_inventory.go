package httpapi

import (
	"deskrover/server/api"
	"deskrover/server/internal/model"
	"deskrover/server/internal/optional"
)

func convertAsset(asset *model.Asset) api.Asset {
	return api.Asset{
		ID:             asset.ID,
		WorkspaceID:    asset.WorkspaceID,
		Name:           asset.Name,
		InventoryNo:    asset.InventoryNo,
		TypeCategoryID: optional.ToNullable(asset.TypeCategoryID),
		Manufacturer:   optional.ToNullable(asset.Manufacturer),
		Model:          optional.ToNullable(asset.Model),
		Serial:         optional.ToNullable(asset.Serial),
		SiteID:         asset.SiteID,
		ContractID:     optional.ToNullable(asset.ContractID),
		Status:         asset.Status,
		PurchaseDate:   convertDate(asset.PurchaseDate),
		PurchasePrice:  convertPrice(asset.PurchasePrice),
		Notes:          optional.ToNullable(asset.Notes),
		Files:          convertList(asset.Files, convertFile),
		CreatedAt:      asset.CreatedAt,
		UpdatedAt:      asset.UpdatedAt,
		UpdatedBy:      asset.UpdatedBy,
		Version:        asset.Version,
	}
}

func convertSite(site *model.Site) api.Site {
	return api.Site{
		ID:          site.ID,
		WorkspaceID: site.WorkspaceID,
		Name:        site.Name,
		Code:        site.Code,
		City:        optional.ToNullable(site.City),
		Active:      site.Active,
		UpdatedBy:   site.UpdatedBy,
		Version:     site.Version,
	}
}

func convertContract(contract *model.Contract) api.Contract {
	return api.Contract{
		ID:          contract.ID,
		WorkspaceID: contract.WorkspaceID,
		Title:       contract.Title,
		Vendor:      contract.Vendor,
		ContractNo:  contract.ContractNo,
		StartDate:   string(contract.StartDate),
		EndDate:     convertDate(contract.EndDate),
		MonthlyCost: convertPrice(contract.MonthlyCost),
		Currency:    contract.Currency,
		UpdatedBy:   contract.UpdatedBy,
		Version:     contract.Version,
	}
}

func convertCategory(category *model.Category) api.Category {
	return api.Category{
		ID:          category.ID,
		WorkspaceID: category.WorkspaceID,
		Name:        category.Name,
		Kind:        category.Kind,
		UpdatedBy:   category.UpdatedBy,
		Version:     category.Version,
	}
}

func convertTemplate(template *model.Template) api.Template {
	return api.Template{
		ID:          template.ID,
		WorkspaceID: template.WorkspaceID,
		Name:        template.Name,
		Title:       template.Title,
		Description: template.Description,
		CategoryID:  optional.ToNullable(template.CategoryID),
		Priority:    template.Priority,
		UpdatedBy:   template.UpdatedBy,
		Version:     template.Version,
	}
}

func convertSavedQuery(query *model.SavedQuery) api.SavedQuery {
	return api.SavedQuery{
		ID:          query.ID,
		WorkspaceID: query.WorkspaceID,
		OwnerID:     query.OwnerID,
		Name:        query.Name,
		Text:        optional.ToNullable(query.Text),
		Statuses:    query.Statuses,
		Priorities:  query.Priorities,
		AssigneeID:  optional.ToNullable(query.AssigneeID),
		Unassigned:  query.Unassigned,
		CategoryID:  optional.ToNullable(query.CategoryID),
		SiteID:      optional.ToNullable(query.SiteID),
		AssetID:     optional.ToNullable(query.AssetID),
		From:        convertDate(query.FromDate),
		To:          convertDate(query.ToDate),
		Version:     query.Version,
	}
}
