package ticket

import (
	"context"

	"github.com/google/uuid"

	"deskrover/server/internal/apperror"
	"deskrover/server/internal/changefeed"
	"deskrover/server/internal/database"
	"deskrover/server/internal/model"
)

// addChild runs insertChild on an unclosed ticket. That changes its updatedAt, but not its version.
func (s *Service) addChild(
	ctx context.Context, actor changefeed.Actor, ticketID uuid.UUID, insertChild func(*changefeed.Transaction, *model.Ticket) error,
) (*model.Ticket, error) {
	return changefeed.RunWriteTransaction(ctx, s.writer, actor, loadTicket, func(tx *changefeed.Transaction) (*model.Ticket, error) {
		ticket, err := loadUnclosedTicket(tx, ticketID)
		if err != nil {
			return nil, err
		}
		if err := insertChild(tx, ticket); err != nil {
			return nil, err
		}
		edit := &ticketEdit{tx: tx, ticket: ticket}
		return ticket, edit.updateTicket()
	})
}

func loadUnclosedTicket(tx *changefeed.Transaction, id uuid.UUID) (*model.Ticket, error) {
	ticket, err := database.FindReference[model.Ticket](model.PreloadTicketChildren(tx.DB), tx.WorkspaceID, id, "ticketId")
	if err != nil {
		return nil, err
	}
	return ticket, apperror.CheckTicketUnclosed(ticket)
}
