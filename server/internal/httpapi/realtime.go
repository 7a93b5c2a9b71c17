package httpapi

import (
	"context"

	"github.com/gofiber/contrib/v3/websocket"
	"github.com/gofiber/fiber/v3"

	"deskrover/server/internal/realtime"
)

// newRealtimeHandler serves connectRealtime, which is no strict handler because an upgrade needs the Fiber context.
func (h *handler) newRealtimeHandler(authenticator Authenticator) fiber.Handler {
	return func(c fiber.Ctx) error {
		actor := getActor(c.Context())
		accessToken := getBearerToken(c)
		subscription := realtime.Subscription{
			WorkspaceID: actor.WorkspaceID,
			UserID:      actor.UserID,
			ExpiresAt:   getPrincipal(c.Context()).ExpiresAt,
			Authorize: func(ctx context.Context) (int64, error) {
				if _, err := authenticator.Authenticate(ctx, accessToken); err != nil {
					return 0, err
				}
				return h.Workspaces.GetRevision(ctx, actor)
			},
		}
		return websocket.New(func(connection *websocket.Conn) { h.Hub.ServeSocket(connection, subscription) })(c)
	}
}
