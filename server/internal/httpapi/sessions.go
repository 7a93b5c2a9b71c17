package httpapi

import (
	"context"

	"deskrover/server/api"
)

func (h *handler) DeleteSessions(ctx context.Context, _ api.DeleteSessionsRequestObject) (api.DeleteSessionsResponseObject, error) {
	return api.DeleteSessions204Response{}, h.Accounts.RevokeUserSessions(ctx, getPrincipal(ctx).UserID)
}
