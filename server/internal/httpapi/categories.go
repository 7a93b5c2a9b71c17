package httpapi

import (
	"context"

	"github.com/oapi-codegen/nullable"

	"deskrover/server/api"
)

func (h *handler) ListCategories(ctx context.Context, _ api.ListCategoriesRequestObject) (api.ListCategoriesResponseObject, error) {
	categories, err := h.MasterData.ListCategories(ctx, getActor(ctx).WorkspaceID)
	if err != nil {
		return nil, err
	}
	return api.ListCategories200JSONResponse{
		Items:      convertList(categories, convertCategory),
		NextCursor: nullable.NewNullNullable[string](),
	}, nil
}

func (h *handler) CreateCategory(ctx context.Context, request api.CreateCategoryRequestObject) (api.CreateCategoryResponseObject, error) {
	category, err := h.MasterData.CreateCategory(ctx, getActor(ctx), *request.Body)
	if err != nil {
		return nil, err
	}
	if category == nil {
		return api.CreateCategory204Response{}, nil
	}
	return api.CreateCategory201JSONResponse(convertCategory(category)), nil
}

func (h *handler) UpdateCategory(ctx context.Context, request api.UpdateCategoryRequestObject) (api.UpdateCategoryResponseObject, error) {
	category, err := h.MasterData.UpdateCategory(ctx, getActor(ctx), request.CategoryID, *request.Body)
	if err != nil {
		return nil, err
	}
	if category == nil {
		return api.UpdateCategory204Response{}, nil
	}
	return api.UpdateCategory200JSONResponse(convertCategory(category)), nil
}

func (h *handler) DeleteCategory(ctx context.Context, request api.DeleteCategoryRequestObject) (api.DeleteCategoryResponseObject, error) {
	return api.DeleteCategory204Response{}, h.MasterData.DeleteCategory(ctx, getActor(ctx), request.CategoryID)
}
