// Package workspace manages workspaces, their members and their invitations.
package workspace

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"deskrover/server/api"
	"deskrover/server/internal/apperror"
	"deskrover/server/internal/changefeed"
	"deskrover/server/internal/database"
	"deskrover/server/internal/model"
	"deskrover/server/internal/optional"
)

const defaultCurrency = "EUR"

// Service holds the operations on workspaces.
type Service struct {
	db     *gorm.DB
	writer *changefeed.Writer
	clock  changefeed.Clock
}

// NewService returns a Service.
func NewService(db *gorm.DB, writer *changefeed.Writer, clock changefeed.Clock) *Service {
	return &Service{db: db, writer: writer, clock: clock}
}

// CreateWorkspace creates a workspace that the actor, who has no WorkspaceID, owns.
// For a repeated ID or idempotency key, it returns the existing workspace.
func (s *Service) CreateWorkspace(ctx context.Context, actor changefeed.Actor, request api.WorkspaceCreate) (*Summary, error) {
	workspace := model.Workspace{
		ID:           actor.ResolveID(request.ID),
		Name:         request.Name,
		Currency:     defaultCurrency,
		NextTicketNo: 1,
		Revision:     1,
		FeedEpoch:    uuid.New(),
		CreatedAt:    database.NormalizeTime(s.clock()),
	}
	db := s.db.WithContext(ctx)
	err := db.Transaction(func(tx *gorm.DB) error { return insertWorkspace(tx, &workspace, actor.UserID) })
	if err != nil && !database.IsDuplicateKey(err) {
		return nil, err
	}
	summary, err := findSummary(db, workspace.ID, actor.UserID)
	if apperror.HasCode(err, api.ErrorCodeWorkspaceNotFound) {
		return nil, apperror.New(api.ErrorCodeAlreadyExists, "a workspace with id %s already exists", workspace.ID)
	}
	return summary, err
}

// insertWorkspace writes the first revision itself, because a write transaction needs an existing member.
func insertWorkspace(tx *gorm.DB, workspace *model.Workspace, ownerID uuid.UUID) error {
	rows := []any{
		workspace,
		&model.Member{WorkspaceID: workspace.ID, UserID: ownerID, Role: api.RoleOwner, JoinedAt: workspace.CreatedAt},
		&model.Change{WorkspaceID: workspace.ID, Resource: api.ResourceMembers, RecordID: ownerID, Revision: workspace.Revision},
	}
	for _, row := range rows {
		if err := tx.Create(row).Error; err != nil {
			return err
		}
	}
	return nil
}

// ListWorkspaces returns the workspaces of which userID is a member, ordered by name.
func (s *Service) ListWorkspaces(ctx context.Context, userID uuid.UUID) ([]Summary, error) {
	var summaries []Summary
	err := selectSummaries(s.db.WithContext(ctx), userID).Order("workspaces.name, workspaces.id").Find(&summaries).Error
	return summaries, err
}

// UpdateWorkspace changes the name or the default currency. Only an owner may.
func (s *Service) UpdateWorkspace(ctx context.Context, actor changefeed.Actor, patch api.WorkspacePatch) (*Summary, error) {
	err := changefeed.RunWriteWithoutResult(ctx, s.writer, actor, func(tx *changefeed.Transaction) error {
		if err := changefeed.RequireOwner(tx.Role); err != nil {
			return err
		}
		optional.PatchValue(&tx.Workspace.Name, patch.Name)
		optional.PatchValue(&tx.Workspace.Currency, patch.Currency)
		tx.MarkWorkspaceChanged()
		return nil
	})
	if err != nil {
		return nil, err
	}
	return findSummary(s.db.WithContext(ctx), actor.WorkspaceID, actor.UserID)
}

// GetRevision returns the latest revision, or a workspace_not_found rejection if the actor is no member.
func (s *Service) GetRevision(ctx context.Context, actor changefeed.Actor) (int64, error) {
	summary, err := findSummary(s.db.WithContext(ctx), actor.WorkspaceID, actor.UserID)
	if err != nil {
		return 0, err
	}
	return summary.Revision, nil
}
