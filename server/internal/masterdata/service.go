// Package masterdata manages the sites, contracts, categories and ticket templates of a workspace.
package masterdata

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"deskrover/server/internal/changefeed"
	"deskrover/server/internal/database"
	"deskrover/server/internal/model"
	"deskrover/server/internal/versioned"
)

// Service holds the operations on master data, all of which are open to every member.
type Service struct {
	db         *gorm.DB
	sites      versioned.Store[model.Site, *model.Site]
	contracts  versioned.Store[model.Contract, *model.Contract]
	categories versioned.Store[model.Category, *model.Category]
	templates  versioned.Store[model.Template, *model.Template]
}

// NewService returns a Service.
func NewService(db *gorm.DB, writer *changefeed.Writer) *Service {
	return &Service{
		db:         db,
		sites:      versioned.NewStore(writer, database.FindRecord[model.Site]),
		contracts:  versioned.NewStore(writer, database.FindRecord[model.Contract]),
		categories: versioned.NewStore(writer, database.FindRecord[model.Category]),
		templates:  versioned.NewStore(writer, database.FindRecord[model.Template]),
	}
}

func (s *Service) queryWorkspace(ctx context.Context, workspaceID uuid.UUID) *gorm.DB {
	return s.db.WithContext(ctx).Where("workspace_id = ?", workspaceID)
}
