// Package app wires the services together from the dependencies that an entry point injects.
package app

import (
	"log/slog"

	"github.com/gofiber/fiber/v3"
	"gorm.io/gorm"

	"deskrover/server/internal/asset"
	"deskrover/server/internal/assetcsv"
	"deskrover/server/internal/auth"
	"deskrover/server/internal/changefeed"
	"deskrover/server/internal/file"
	"deskrover/server/internal/httpapi"
	"deskrover/server/internal/masterdata"
	"deskrover/server/internal/realtime"
	"deskrover/server/internal/savedquery"
	"deskrover/server/internal/ticket"
	"deskrover/server/internal/workspace"
)

// Dependencies holds what differs between production, development and tests.
type Dependencies struct {
	DB                 *gorm.DB
	Logger             *slog.Logger
	Clock              changefeed.Clock
	Authenticator      httpapi.Authenticator
	Publisher          changefeed.Publisher
	Hub                *realtime.Hub
	AssignmentNotifier ticket.AssignmentNotifier
	Accounts           *auth.Service
	// TrustedProxies and RequestsPerMinute are described at httpapi.Options.
	TrustedProxies    []string
	RequestsPerMinute int
}

// NewServices returns the services, for the router or for a command that needs no HTTP.
func NewServices(dependencies Dependencies) httpapi.Services {
	db := dependencies.DB
	writer := changefeed.NewWriter(db, dependencies.Publisher, dependencies.Clock)
	return httpapi.Services{
		DB:           db,
		Hub:          dependencies.Hub,
		Accounts:     dependencies.Accounts,
		Members:      workspace.NewMemberService(db, writer, dependencies.Clock, dependencies.Hub.PublishAccessChange),
		Workspaces:   workspace.NewService(db, writer, dependencies.Clock),
		Feed:         changefeed.NewFeed(db, dependencies.Clock),
		Tickets:      ticket.NewService(db, writer, dependencies.AssignmentNotifier),
		Files:        file.NewService(db, writer),
		Assets:       asset.NewService(db, writer),
		AssetCSV:     assetcsv.NewService(db, writer),
		MasterData:   masterdata.NewService(db, writer),
		SavedQueries: savedquery.NewService(db, writer),
	}
}

// NewRouter returns the Fiber app that serves the API.
func NewRouter(dependencies Dependencies) *fiber.App {
	return httpapi.NewRouter(httpapi.Options{
		Services:          NewServices(dependencies),
		Authenticator:     dependencies.Authenticator,
		Logger:            dependencies.Logger,
		TrustedProxies:    dependencies.TrustedProxies,
		RequestsPerMinute: dependencies.RequestsPerMinute,
	})
}
