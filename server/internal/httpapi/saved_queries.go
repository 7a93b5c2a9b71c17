package httpapi

import (
	"context"

	"github.com/oapi-codegen/nullable"

	"deskrover/server/api"
)

func (h *handler) ListSavedQueries(ctx context.Context, _ api.ListSavedQueriesRequestObject) (api.ListSavedQueriesResponseObject, error) {
	queries, err := h.SavedQueries.ListQueries(ctx, getActor(ctx))
	if err != nil {
		return nil, err
	}
	return api.ListSavedQueries200JSONResponse{
		Items:      convertList(queries, convertSavedQuery),
		NextCursor: nullable.NewNullNullable[string](),
	}, nil
}

func (h *handler) CreateSavedQuery(ctx context.Context, request api.CreateSavedQueryRequestObject) (api.CreateSavedQueryResponseObject, error) {
	query, err := h.SavedQueries.CreateQuery(ctx, getActor(ctx), *request.Body)
	if err != nil {
		return nil, err
	}
	if query == nil {
		return api.CreateSavedQuery204Response{}, nil
	}
	return api.CreateSavedQuery201JSONResponse(convertSavedQuery(query)), nil
}

func (h *handler) UpdateSavedQuery(ctx context.Context, request api.UpdateSavedQueryRequestObject) (api.UpdateSavedQueryResponseObject, error) {
	query, err := h.SavedQueries.UpdateQuery(ctx, getActor(ctx), request.QueryID, *request.Body)
	if err != nil {
		return nil, err
	}
	if query == nil {
		return api.UpdateSavedQuery204Response{}, nil
	}
	return api.UpdateSavedQuery200JSONResponse(convertSavedQuery(query)), nil
}

func (h *handler) DeleteSavedQuery(ctx context.Context, request api.DeleteSavedQueryRequestObject) (api.DeleteSavedQueryResponseObject, error) {
	return api.DeleteSavedQuery204Response{}, h.SavedQueries.DeleteQuery(ctx, getActor(ctx), request.QueryID)
}
