package httpapi

import (
	"context"

	"github.com/oapi-codegen/nullable"

	"deskrover/server/api"
	"deskrover/server/internal/masterdata"
)

func (h *handler) ListSites(ctx context.Context, _ api.ListSitesRequestObject) (api.ListSitesResponseObject, error) {
	sites, err := h.MasterData.ListSites(ctx, getActor(ctx).WorkspaceID)
	if err != nil {
		return nil, err
	}
	return api.ListSites200JSONResponse{
		Items:      convertList(sites, convertSiteWithAssetCount),
		NextCursor: nullable.NewNullNullable[string](),
	}, nil
}

func (h *handler) CreateSite(ctx context.Context, request api.CreateSiteRequestObject) (api.CreateSiteResponseObject, error) {
	site, err := h.MasterData.CreateSite(ctx, getActor(ctx), *request.Body)
	if err != nil {
		return nil, err
	}
	if site == nil {
		return api.CreateSite204Response{}, nil
	}
	return api.CreateSite201JSONResponse(convertSite(site)), nil
}

func (h *handler) UpdateSite(ctx context.Context, request api.UpdateSiteRequestObject) (api.UpdateSiteResponseObject, error) {
	site, err := h.MasterData.UpdateSite(ctx, getActor(ctx), request.SiteID, *request.Body)
	if err != nil {
		return nil, err
	}
	if site == nil {
		return api.UpdateSite204Response{}, nil
	}
	return api.UpdateSite200JSONResponse(convertSite(site)), nil
}

func (h *handler) DeleteSite(ctx context.Context, request api.DeleteSiteRequestObject) (api.DeleteSiteResponseObject, error) {
	return api.DeleteSite204Response{}, h.MasterData.DeleteSite(ctx, getActor(ctx), request.SiteID)
}

func convertSiteWithAssetCount(item *masterdata.SiteWithAssetCount) api.SiteWithAssetCount {
	site := convertSite(&item.Site)
	return api.SiteWithAssetCount{
		ID:          site.ID,
		WorkspaceID: site.WorkspaceID,
		Name:        site.Name,
		Code:        site.Code,
		City:        site.City,
		Active:      site.Active,
		UpdatedBy:   site.UpdatedBy,
		Version:     site.Version,
		AssetCount:  item.AssetCount,
	}
}
