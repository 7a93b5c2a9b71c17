package httpapi

import (
	"context"

	"github.com/oapi-codegen/nullable"

	"deskrover/server/api"
	"deskrover/server/internal/model"
)

func (h *handler) ListInvitations(ctx context.Context, _ api.ListInvitationsRequestObject) (api.ListInvitationsResponseObject, error) {
	invitations, err := h.Members.ListInvitations(ctx, getActor(ctx))
	if err != nil {
		return nil, err
	}
	return api.ListInvitations200JSONResponse(convertInvitationList(invitations)), nil
}

func (h *handler) CreateInvitation(ctx context.Context, request api.CreateInvitationRequestObject) (api.CreateInvitationResponseObject, error) {
	invitation, err := h.Members.CreateInvitation(ctx, getActor(ctx), *request.Body)
	if err != nil {
		return nil, err
	}
	return api.CreateInvitation201JSONResponse(convertInvitation(invitation)), nil
}

func (h *handler) DeleteInvitation(ctx context.Context, request api.DeleteInvitationRequestObject) (api.DeleteInvitationResponseObject, error) {
	return api.DeleteInvitation204Response{}, h.Members.RevokeInvitation(ctx, getActor(ctx), request.InvitationID)
}

func (h *handler) ListUserInvitations(ctx context.Context, _ api.ListUserInvitationsRequestObject) (api.ListUserInvitationsResponseObject, error) {
	invitations, err := h.Members.ListUserInvitations(ctx, getPrincipal(ctx).UserID)
	if err != nil {
		return nil, err
	}
	return api.ListUserInvitations200JSONResponse(convertInvitationList(invitations)), nil
}

func (h *handler) AcceptInvitation(ctx context.Context, request api.AcceptInvitationRequestObject) (api.AcceptInvitationResponseObject, error) {
	summary, err := h.Members.AcceptInvitation(ctx, getPrincipal(ctx).UserID, request.InvitationID)
	if err != nil {
		return nil, err
	}
	return api.AcceptInvitation200JSONResponse(convertWorkspace(summary)), nil
}

func (h *handler) DeclineInvitation(ctx context.Context, request api.DeclineInvitationRequestObject) (api.DeclineInvitationResponseObject, error) {
	return api.DeclineInvitation204Response{}, h.Members.DeclineInvitation(ctx, getPrincipal(ctx).UserID, request.InvitationID)
}

func convertInvitationList(invitations []model.Invitation) api.InvitationList {
	return api.InvitationList{Items: convertList(invitations, convertInvitation), NextCursor: nullable.NewNullNullable[string]()}
}

func convertInvitation(invitation *model.Invitation) api.Invitation {
	return api.Invitation{
		ID:            invitation.ID,
		WorkspaceID:   invitation.WorkspaceID,
		WorkspaceName: invitation.Workspace.Name,
		Email:         invitation.Email,
		Role:          invitation.Role,
		InvitedByName: invitation.Inviter.DisplayName,
		CreatedAt:     invitation.CreatedAt,
		ExpiresAt:     invitation.ExpiresAt,
	}
}
