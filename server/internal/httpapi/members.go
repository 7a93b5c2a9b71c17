package httpapi

import (
	"context"

	"github.com/oapi-codegen/nullable"

	"deskrover/server/api"
)

func (h *handler) ListMembers(ctx context.Context, _ api.ListMembersRequestObject) (api.ListMembersResponseObject, error) {
	members, err := h.Members.ListMembers(ctx, getActor(ctx).WorkspaceID)
	if err != nil {
		return nil, err
	}
	return api.ListMembers200JSONResponse{
		Items:      convertList(members, convertMember),
		NextCursor: nullable.NewNullNullable[string](),
	}, nil
}

func (h *handler) UpdateMember(ctx context.Context, request api.UpdateMemberRequestObject) (api.UpdateMemberResponseObject, error) {
	member, err := h.Members.ChangeRole(ctx, getActor(ctx), request.UserID, request.Body.Role)
	if err != nil {
		return nil, err
	}
	return api.UpdateMember200JSONResponse(convertMember(member)), nil
}

func (h *handler) DeleteMember(ctx context.Context, request api.DeleteMemberRequestObject) (api.DeleteMemberResponseObject, error) {
	return api.DeleteMember204Response{}, h.Members.RemoveMember(ctx, getActor(ctx), request.UserID)
}
