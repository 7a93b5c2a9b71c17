package ticket

import (
	"context"

	"github.com/google/uuid"

	"deskrover/server/api"
	"deskrover/server/internal/apperror"
	"deskrover/server/internal/changefeed"
	"deskrover/server/internal/model"
)

// StartTicket moves an open ticket to in_progress, and assigns the actor if nobody is assigned.
func (s *Service) StartTicket(ctx context.Context, actor changefeed.Actor, id uuid.UUID, request api.VersionRequest) (*model.Ticket, error) {
	return s.writeNextVersion(ctx, actor, id, request.Version, func(edit *ticketEdit) error {
		if err := apperror.CheckTicketUnclosed(edit.ticket); err != nil {
			return err
		}
		if err := checkStatus(edit.ticket, api.TicketStatusOpen); err != nil {
			return err
		}
		edit.ticket.Status = api.TicketStatusInProgress
		edit.addEvent(model.TicketEvent{Type: api.TicketEventTypeStarted})
		if edit.ticket.AssigneeID != nil {
			return nil
		}
		_, err := edit.setAssignee(&actor.UserID)
		return err
	})
}

// CloseTicket closes an unclosed ticket with a resolution.
func (s *Service) CloseTicket(ctx context.Context, actor changefeed.Actor, id uuid.UUID, request api.TicketClose) (*model.Ticket, error) {
	return s.writeNextVersion(ctx, actor, id, request.Version, func(edit *ticketEdit) error {
		if err := apperror.CheckTicketUnclosed(edit.ticket); err != nil {
			return err
		}
		edit.ticket.Status = api.TicketStatusClosed
		edit.ticket.ClosedAt = &edit.tx.Now
		edit.ticket.Resolution = &request.Resolution
		edit.addEvent(model.TicketEvent{Type: api.TicketEventTypeClosed, NewValue: &request.Resolution})
		return nil
	})
}

// ReopenTicket moves a closed ticket to open. Its closed event keeps the resolution.
func (s *Service) ReopenTicket(ctx context.Context, actor changefeed.Actor, id uuid.UUID, request api.VersionRequest) (*model.Ticket, error) {
	return s.writeNextVersion(ctx, actor, id, request.Version, func(edit *ticketEdit) error {
		if err := checkStatus(edit.ticket, api.TicketStatusClosed); err != nil {
			return err
		}
		edit.ticket.Status = api.TicketStatusOpen
		edit.ticket.ClosedAt = nil
		edit.ticket.Resolution = nil
		edit.addEvent(model.TicketEvent{Type: api.TicketEventTypeReopened})

		// Only a closed ticket may keep an assignee who was removed from the workspace.
		assignee, err := findMemberOrNil(edit.tx, edit.ticket.AssigneeID)
		if err != nil || assignee == nil || assignee.RemovedAt == nil {
			return err
		}
		_, err = edit.setAssignee(nil)
		return err
	})
}

func checkStatus(ticket *model.Ticket, expected api.TicketStatus) error {
	if ticket.Status != expected {
		return apperror.New(api.ErrorCodeInvalidTransition, "ticket %d has status %q, expected %q", ticket.Number, ticket.Status, expected)
	}
	return nil
}
