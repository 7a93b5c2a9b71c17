// Package savedquery manages saved ticket filters, each of which is private to its owner.
package savedquery

import (
	"cmp"
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"deskrover/server/api"
	"deskrover/server/internal/apperror"
	"deskrover/server/internal/changefeed"
	"deskrover/server/internal/database"
	"deskrover/server/internal/masterdata"
	"deskrover/server/internal/model"
	"deskrover/server/internal/optional"
	"deskrover/server/internal/versioned"
)

// Service holds the operations on the actor's saved queries. Another member's query is not found.
type Service struct {
	db     *gorm.DB
	writer *changefeed.Writer
}

// NewService returns a Service.
func NewService(db *gorm.DB, writer *changefeed.Writer) *Service {
	return &Service{db: db, writer: writer}
}

// ListQueries returns the actor's queries, ordered by name.
func (s *Service) ListQueries(ctx context.Context, actor changefeed.Actor) ([]model.SavedQuery, error) {
	var queries []model.SavedQuery
	err := s.db.WithContext(ctx).Where("workspace_id = ? AND owner_id = ?", actor.WorkspaceID, actor.UserID).
		Order("name, id").Find(&queries).Error
	return queries, err
}

// CreateQuery saves a query.
func (s *Service) CreateQuery(ctx context.Context, actor changefeed.Actor, request api.SavedQueryCreate) (*model.SavedQuery, error) {
	return s.newOwnerStore(actor.UserID).Create(ctx, actor, func(tx *changefeed.Transaction) (*model.SavedQuery, error) {
		query := &model.SavedQuery{
			ID:          model.ResolveID(request.ID),
			WorkspaceID: tx.WorkspaceID,
			OwnerID:     tx.UserID,
			Name:        request.Name,
			Text:        optional.ToPointer(request.Text),
			Statuses:    optional.GetOrDefault(request.Statuses, []api.TicketStatus{}),
			Priorities:  optional.GetOrDefault(request.Priorities, []api.Priority{}),
			AssigneeID:  optional.ToPointer(request.AssigneeID),
			Unassigned:  optional.GetOrDefault(request.Unassigned, false),
			CategoryID:  optional.ToPointer(request.CategoryID),
			SiteID:      optional.ToPointer(request.SiteID),
			AssetID:     optional.ToPointer(request.AssetID),
			FromDate:    model.ToDate(request.From),
			ToDate:      model.ToDate(request.To),
		}
		return query, validateQuery(tx, query, model.SavedQuery{})
	})
}

// UpdateQuery edits a query.
func (s *Service) UpdateQuery(ctx context.Context, actor changefeed.Actor, id uuid.UUID, patch api.SavedQueryPatch) (*model.SavedQuery, error) {
	return s.newOwnerStore(actor.UserID).Update(ctx, actor, id, patch.Version, func(tx *changefeed.Transaction, query *model.SavedQuery) error {
		previous := *query
		optional.PatchValue(&query.Name, patch.Name)
		optional.PatchPointer(&query.Text, patch.Text)
		optional.PatchValue(&query.Statuses, patch.Statuses)
		optional.PatchValue(&query.Priorities, patch.Priorities)
		optional.PatchPointer(&query.AssigneeID, patch.AssigneeID)
		optional.PatchValue(&query.Unassigned, patch.Unassigned)
		optional.PatchPointer(&query.CategoryID, patch.CategoryID)
		optional.PatchPointer(&query.SiteID, patch.SiteID)
		optional.PatchPointer(&query.AssetID, patch.AssetID)
		model.PatchDate(&query.FromDate, patch.From)
		model.PatchDate(&query.ToDate, patch.To)
		return validateQuery(tx, query, previous)
	})
}

// DeleteQuery deletes a query.
func (s *Service) DeleteQuery(ctx context.Context, actor changefeed.Actor, id uuid.UUID) error {
	return s.newOwnerStore(actor.UserID).Delete(ctx, actor, id)
}

func (s *Service) newOwnerStore(ownerID uuid.UUID) versioned.Store[model.SavedQuery, *model.SavedQuery] {
	return versioned.NewStore(s.writer, func(db *gorm.DB, workspaceID, id uuid.UUID) (*model.SavedQuery, error) {
		return database.FindRecord[model.SavedQuery](db.Where("owner_id = ?", ownerID), workspaceID, id)
	})
}

// validateQuery checks only the references that differ from those of previous,
// so that a query stays editable after one of its filters has been deleted.
func validateQuery(tx *changefeed.Transaction, query *model.SavedQuery, previous model.SavedQuery) error {
	return cmp.Or(
		masterdata.CheckDateRange(query.FromDate, query.ToDate, "to"),
		masterdata.CheckCategory(tx, getChangedID(query.CategoryID, previous.CategoryID), api.CategoryKindTicket, "categoryId"),
		masterdata.CheckReference[model.Site](tx, getChangedID(query.SiteID, previous.SiteID), "siteId"),
		masterdata.CheckReference[model.Asset](tx, getChangedID(query.AssetID, previous.AssetID), "assetId"),
		checkAssignee(tx, getChangedID(query.AssigneeID, previous.AssigneeID)),
	)
}

func getChangedID(id, previousID *uuid.UUID) *uuid.UUID {
	if optional.AreEqual(id, previousID) {
		return nil
	}
	return id
}

func checkAssignee(tx *changefeed.Transaction, userID *uuid.UUID) error {
	if userID == nil {
		return nil
	}
	_, err := changefeed.FindMember(tx.DB, tx.WorkspaceID, *userID)
	if apperror.HasCode(err, api.ErrorCodeWorkspaceNotFound) {
		return apperror.NewFieldError("assigneeId", apperror.RuleUnknownReference)
	}
	return err
}
