package httpapi

import (
	"context"

	"github.com/oapi-codegen/nullable"

	"deskrover/server/api"
	"deskrover/server/internal/changefeed"
	"deskrover/server/internal/optional"
	"deskrover/server/internal/workspace"
)

func (h *handler) ListWorkspaces(ctx context.Context, _ api.ListWorkspacesRequestObject) (api.ListWorkspacesResponseObject, error) {
	summaries, err := h.Workspaces.ListWorkspaces(ctx, getPrincipal(ctx).UserID)
	if err != nil {
		return nil, err
	}
	return api.ListWorkspaces200JSONResponse{
		Items:      convertList(summaries, convertWorkspace),
		NextCursor: nullable.NewNullNullable[string](),
	}, nil
}

func (h *handler) CreateWorkspace(ctx context.Context, request api.CreateWorkspaceRequestObject) (api.CreateWorkspaceResponseObject, error) {
	actor := changefeed.Actor{UserID: getPrincipal(ctx).UserID, IdempotencyKey: optional.GetOrDefault(request.Params.IdempotencyKey, "")}
	summary, err := h.Workspaces.CreateWorkspace(ctx, actor, *request.Body)
	if err != nil {
		return nil, err
	}
	return api.CreateWorkspace201JSONResponse(convertWorkspace(summary)), nil
}

func (h *handler) UpdateWorkspace(ctx context.Context, request api.UpdateWorkspaceRequestObject) (api.UpdateWorkspaceResponseObject, error) {
	summary, err := h.Workspaces.UpdateWorkspace(ctx, getActor(ctx), *request.Body)
	if err != nil {
		return nil, err
	}
	return api.UpdateWorkspace200JSONResponse(convertWorkspace(summary)), nil
}

func convertWorkspace(summary *workspace.Summary) api.Workspace {
	return api.Workspace{
		ID:          summary.ID,
		Name:        summary.Name,
		Currency:    summary.Currency,
		OwnerID:     summary.OwnerID,
		CreatedAt:   summary.CreatedAt,
		Role:        summary.Role,
		MemberCount: summary.MemberCount,
	}
}
