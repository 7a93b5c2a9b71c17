package httpapi

import (
	"context"

	"github.com/oapi-codegen/nullable"

	"deskrover/server/api"
)

func (h *handler) ListTemplates(ctx context.Context, _ api.ListTemplatesRequestObject) (api.ListTemplatesResponseObject, error) {
	templates, err := h.MasterData.ListTemplates(ctx, getActor(ctx).WorkspaceID)
	if err != nil {
		return nil, err
	}
	return api.ListTemplates200JSONResponse{
		Items:      convertList(templates, convertTemplate),
		NextCursor: nullable.NewNullNullable[string](),
	}, nil
}

func (h *handler) CreateTemplate(ctx context.Context, request api.CreateTemplateRequestObject) (api.CreateTemplateResponseObject, error) {
	template, err := h.MasterData.CreateTemplate(ctx, getActor(ctx), *request.Body)
	if err != nil {
		return nil, err
	}
	if template == nil {
		return api.CreateTemplate204Response{}, nil
	}
	return api.CreateTemplate201JSONResponse(convertTemplate(template)), nil
}

func (h *handler) UpdateTemplate(ctx context.Context, request api.UpdateTemplateRequestObject) (api.UpdateTemplateResponseObject, error) {
	template, err := h.MasterData.UpdateTemplate(ctx, getActor(ctx), request.TemplateID, *request.Body)
	if err != nil {
		return nil, err
	}
	if template == nil {
		return api.UpdateTemplate204Response{}, nil
	}
	return api.UpdateTemplate200JSONResponse(convertTemplate(template)), nil
}

func (h *handler) DeleteTemplate(ctx context.Context, request api.DeleteTemplateRequestObject) (api.DeleteTemplateResponseObject, error) {
	return api.DeleteTemplate204Response{}, h.MasterData.DeleteTemplate(ctx, getActor(ctx), request.TemplateID)
}
