package httpapi

import (
	"context"

	"deskrover/server/api"
	"deskrover/server/internal/model"
)

func (h *handler) GetCurrentUser(ctx context.Context, _ api.GetCurrentUserRequestObject) (api.GetCurrentUserResponseObject, error) {
	var user model.User
	if err := h.DB.WithContext(ctx).Where("id = ?", getPrincipal(ctx).UserID).Take(&user).Error; err != nil {
		return nil, err
	}
	return api.GetCurrentUser200JSONResponse{ID: user.ID, Email: user.Email, DisplayName: user.DisplayName}, nil
}
