// Package ticket holds the operations on tickets, their comments and their costs.
package ticket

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

// Service holds the operations on tickets. Each write returns the ticket with its child lists.
type Service struct {
	db       *gorm.DB
	writer   *changefeed.Writer
	notifier AssignmentNotifier
}

// NewService returns a Service.
func NewService(db *gorm.DB, writer *changefeed.Writer, notifier AssignmentNotifier) *Service {
	return &Service{db: db, writer: writer, notifier: notifier}
}

// GetTicket returns a ticket with its child lists.
func (s *Service) GetTicket(ctx context.Context, workspaceID, id uuid.UUID) (*model.Ticket, error) {
	return database.ReadSnapshot(ctx, s.db, func(snapshot *gorm.DB) (*model.Ticket, error) {
		return loadTicket(snapshot, workspaceID, id)
	})
}

// CreateTicket creates a ticket with the workspace's next number.
func (s *Service) CreateTicket(ctx context.Context, actor changefeed.Actor, request api.TicketCreate) (*model.Ticket, error) {
	return changefeed.RunWriteTransaction(ctx, s.writer, actor, loadTicket, func(tx *changefeed.Transaction) (*model.Ticket, error) {
		ticket := &model.Ticket{
			ID:          model.ResolveID(request.ID),
			WorkspaceID: tx.WorkspaceID,
			Number:      tx.Workspace.NextTicketNo,
			Title:       request.Title,
			SearchText:  model.FoldText(request.Title),
			Description: optional.GetOrDefault(request.Description, ""),
			CategoryID:  optional.ToPointer(request.CategoryID),
			Priority:    optional.GetOrDefault(request.Priority, api.PriorityNormal),
			Status:      api.TicketStatusOpen,
			SiteID:      optional.ToPointer(request.SiteID),
			AssetID:     optional.ToPointer(request.AssetID),
			CreatedBy:   tx.UserID,
			Version:     1,
		}
		tx.Workspace.NextTicketNo++
		if err := checkReferences(tx, ticket); err != nil {
			return nil, err
		}
		edit := &ticketEdit{tx: tx, ticket: ticket}
		edit.addEvent(model.TicketEvent{Type: api.TicketEventTypeCreated})
		if err := s.assignTicket(edit, optional.ToPointer(request.AssigneeID)); err != nil {
			return nil, err
		}
		return ticket, edit.insertTicket()
	})
}

// UpdateTicket applies patch and records an event for each changed field.
func (s *Service) UpdateTicket(ctx context.Context, actor changefeed.Actor, id uuid.UUID, patch api.TicketPatch) (*model.Ticket, error) {
	return s.writeNextVersion(ctx, actor, id, patch.Version, func(edit *ticketEdit) error {
		ticket, previous := edit.ticket, *edit.ticket
		if err := apperror.CheckTicketUnclosed(ticket); err != nil {
			return err
		}
		optional.PatchValue(&ticket.Title, patch.Title)
		optional.PatchValue(&ticket.Description, patch.Description)
		optional.PatchValue(&ticket.Priority, patch.Priority)
		optional.PatchPointer(&ticket.CategoryID, patch.CategoryID)
		optional.PatchPointer(&ticket.SiteID, patch.SiteID)
		optional.PatchPointer(&ticket.AssetID, patch.AssetID)
		ticket.SearchText = model.FoldText(ticket.Title)
		if ticket.AssetID != nil {
			ticket.DeletedAssetLabel = nil
		}
		if err := edit.addFieldEvents(&previous); err != nil {
			return err
		}
		if !patch.AssigneeID.IsSpecified() {
			return nil
		}
		return s.assignTicket(edit, optional.ToPointer(patch.AssigneeID))
	})
}

// writeNextVersion checks requestVersion before any other rule, and saves what apply changes as the next version.
func (s *Service) writeNextVersion(
	ctx context.Context, actor changefeed.Actor, id uuid.UUID, requestVersion int, apply func(edit *ticketEdit) error,
) (*model.Ticket, error) {
	return changefeed.RunWriteTransaction(ctx, s.writer, actor, loadTicket, func(tx *changefeed.Transaction) (*model.Ticket, error) {
		ticket, err := loadTicket(tx.DB, tx.WorkspaceID, id)
		if err != nil {
			return nil, err
		}
		if err := apperror.CheckVersion(ticket, ticket.Version, requestVersion); err != nil {
			return nil, err
		}
		ticket.Version++
		edit := &ticketEdit{tx: tx, ticket: ticket}
		if err := apply(edit); err != nil {
			return nil, err
		}
		return ticket, edit.updateTicket()
	})
}

func loadTicket(db *gorm.DB, workspaceID, id uuid.UUID) (*model.Ticket, error) {
	return database.FindRecord[model.Ticket](model.PreloadTicketChildren(db), workspaceID, id)
}
