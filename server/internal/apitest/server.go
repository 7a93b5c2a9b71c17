// Package apitest runs the API in a test, on the database of databasetest.RunTests,
// and validates every response against api/openapi.yaml. Each test creates its own
// users and workspaces, so tests can run in parallel.
package apitest

import (
	"context"
	"log/slog"
	"testing"
	"time"

	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"deskrover/server/api"
	"deskrover/server/internal/app"
	"deskrover/server/internal/apperror"
	"deskrover/server/internal/changefeed"
	"deskrover/server/internal/database/databasetest"
	"deskrover/server/internal/model"
	"deskrover/server/internal/realtime"
	"deskrover/server/internal/ticket"
)

// Server is the API with a fake authenticator, for which a user's ID is their access token.
type Server struct {
	Router *fiber.App
	DB     *gorm.DB
	t      *testing.T
}

// Option replaces a dependency of the server.
type Option func(dependencies *app.Dependencies)

// NewServer returns a Server that logs its errors to the test output.
func NewServer(t *testing.T, options ...Option) *Server {
	t.Helper()
	dependencies := app.Dependencies{
		DB:                 databasetest.GetDatabase().DB,
		Logger:             slog.New(slog.NewTextHandler(t.Output(), &slog.HandlerOptions{Level: slog.LevelError})),
		Clock:              time.Now,
		Authenticator:      fakeAuthenticator{},
		Hub:                realtime.NewHub(realtime.HeartbeatInterval),
		Publisher:          changefeed.DiscardPublisher{},
		AssignmentNotifier: ticket.DiscardNotifier{},
	}
	for _, option := range options {
		option(&dependencies)
	}
	return &Server{Router: app.NewRouter(dependencies), DB: dependencies.DB, t: t}
}

// NewWorkspaceClient returns the owner of a new workspace on a new Server.
func NewWorkspaceClient(t *testing.T, options ...Option) *Client {
	t.Helper()
	return NewServer(t, options...).CreateUser("Workspace Owner").CreateWorkspace("Ops")
}

// CreateUser returns the client of a new user who has no workspace.
func (s *Server) CreateUser(displayName string) *Client {
	s.t.Helper()
	id := uuid.New()
	user := model.User{ID: id, Email: id.String() + "@example.test", DisplayName: displayName}
	require.NoError(s.t, s.DB.Create(&user).Error)
	client := &Client{Server: s, User: user, t: s.t}
	return client.WithHeader("Authorization", "Bearer "+id.String())
}

type fakeAuthenticator struct{}

func (fakeAuthenticator) Authenticate(_ context.Context, accessToken string) (model.Principal, error) {
	userID, err := uuid.Parse(accessToken)
	if err != nil {
		return model.Principal{}, apperror.New(api.ErrorCodeUnauthenticated, "the access token is not a user ID")
	}
	return model.Principal{UserID: userID, ExpiresAt: time.Now().Add(time.Hour)}, nil
}
