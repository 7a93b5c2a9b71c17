package httpapi

import (
	"context"

	"deskrover/server/api"
	"deskrover/server/internal/optional"
)

func (h *handler) ListAssets(ctx context.Context, request api.ListAssetsRequestObject) (api.ListAssetsResponseObject, error) {
	page, err := h.Assets.ListAssets(ctx, getActor(ctx).WorkspaceID, request.Params)
	if err != nil {
		return nil, err
	}
	return api.ListAssets200JSONResponse{
		Items:      convertList(page.Assets, convertAsset),
		NextCursor: optional.ToNullable(page.NextCursor),
	}, nil
}

func (h *handler) GetAsset(ctx context.Context, request api.GetAssetRequestObject) (api.GetAssetResponseObject, error) {
	asset, err := h.Assets.GetAsset(ctx, getActor(ctx).WorkspaceID, request.AssetID)
	if err != nil {
		return nil, err
	}
	return api.GetAsset200JSONResponse(convertAsset(asset)), nil
}

func (h *handler) CreateAsset(ctx context.Context, request api.CreateAssetRequestObject) (api.CreateAssetResponseObject, error) {
	asset, err := h.Assets.CreateAsset(ctx, getActor(ctx), *request.Body)
	if err != nil {
		return nil, err
	}
	if asset == nil {
		return api.CreateAsset204Response{}, nil
	}
	return api.CreateAsset201JSONResponse(convertAsset(asset)), nil
}

func (h *handler) UpdateAsset(ctx context.Context, request api.UpdateAssetRequestObject) (api.UpdateAssetResponseObject, error) {
	asset, err := h.Assets.UpdateAsset(ctx, getActor(ctx), request.AssetID, *request.Body)
	if err != nil {
		return nil, err
	}
	if asset == nil {
		return api.UpdateAsset204Response{}, nil
	}
	return api.UpdateAsset200JSONResponse(convertAsset(asset)), nil
}

func (h *handler) DeleteAsset(ctx context.Context, request api.DeleteAssetRequestObject) (api.DeleteAssetResponseObject, error) {
	return api.DeleteAsset204Response{}, h.Assets.DeleteAsset(ctx, getActor(ctx), request.AssetID)
}
