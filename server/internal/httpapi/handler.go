// Package httpapi serves the contract in api/openapi.yaml. Middleware
// authenticates and validates, a handler calls one service, and the convert
// functions turn models into responses.
package httpapi

import (
	"gorm.io/gorm"

	"deskrover/server/api"
	"deskrover/server/internal/asset"
	"deskrover/server/internal/assetcsv"
	"deskrover/server/internal/auth"
	"deskrover/server/internal/changefeed"
	"deskrover/server/internal/file"
	"deskrover/server/internal/masterdata"
	"deskrover/server/internal/realtime"
	"deskrover/server/internal/savedquery"
	"deskrover/server/internal/ticket"
	"deskrover/server/internal/workspace"
)

// Services holds what the handlers call.
type Services struct {
	DB           *gorm.DB
	Hub          *realtime.Hub
	Accounts     *auth.Service
	Members      *workspace.MemberService
	Workspaces   *workspace.Service
	Feed         *changefeed.Feed
	Tickets      *ticket.Service
	Files        *file.Service
	Assets       *asset.Service
	AssetCSV     *assetcsv.Service
	MasterData   *masterdata.Service
	SavedQueries *savedquery.Service
}

type handler struct {
	Services
}

var _ api.StrictServerInterface = (*handler)(nil)
