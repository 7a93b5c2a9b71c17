package ticket

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"deskrover/server/api"
	"deskrover/server/internal/apperror"
	"deskrover/server/internal/changefeed"
	"deskrover/server/internal/database"
	"deskrover/server/internal/model"
)

// Every change of a ticket sends all its children to every phone, so their counts are limited.
const (
	maxCommentCount = 500
	maxCostCount    = 200
)

// CreateComment adds a comment to an unclosed ticket.
func (s *Service) CreateComment(ctx context.Context, actor changefeed.Actor, request api.CommentCreate) (*model.Ticket, error) {
	return s.addChild(ctx, actor, request.TicketID, func(tx *changefeed.Transaction, ticket *model.Ticket) error {
		if len(ticket.Comments) >= maxCommentCount {
			return apperror.New(api.ErrorCodeRecordLimitReached, "ticket %d has the maximum of %d comments", ticket.Number, maxCommentCount)
		}
		comment := model.TicketComment{
			ID:        model.ResolveID(request.ID),
			TicketID:  ticket.ID,
			AuthorID:  tx.UserID,
			Body:      request.Body,
			CreatedAt: tx.Now,
		}
		ticket.Comments = append(ticket.Comments, comment)
		return tx.DB.Create(&comment).Error
	})
}

// CreateCost adds a cost line to an unclosed ticket. The decimals of request must have been validated.
func (s *Service) CreateCost(ctx context.Context, actor changefeed.Actor, request api.CostCreate) (*model.Ticket, error) {
	quantity, unitPrice := decimal.RequireFromString(request.Quantity), decimal.RequireFromString(request.UnitPrice)
	return s.addChild(ctx, actor, request.TicketID, func(tx *changefeed.Transaction, ticket *model.Ticket) error {
		if len(ticket.Costs) >= maxCostCount {
			return apperror.New(api.ErrorCodeRecordLimitReached, "ticket %d has the maximum of %d cost lines", ticket.Number, maxCostCount)
		}
		if ticket.Currency != nil && *ticket.Currency != request.Currency {
			return apperror.New(api.ErrorCodeCurrencyMismatch, "currency is %s, but the ticket's costs are in %s", request.Currency, *ticket.Currency)
		}
		cost := model.CostLine{
			ID:          model.ResolveID(request.ID),
			TicketID:    ticket.ID,
			Description: request.Description,
			Quantity:    quantity,
			UnitPrice:   unitPrice,
			Currency:    request.Currency,
			Amount:      model.CalculateAmount(quantity, unitPrice),
			CreatedBy:   tx.UserID,
			CreatedAt:   tx.Now,
		}
		ticket.SetCosts(append(ticket.Costs, cost))
		return tx.DB.Create(&cost).Error
	})
}

// DeleteCost deletes a cost line of an unclosed ticket.
func (s *Service) DeleteCost(ctx context.Context, actor changefeed.Actor, costID uuid.UUID) error {
	return changefeed.RunWriteWithoutResult(ctx, s.writer, actor, func(tx *changefeed.Transaction) error {
		cost, err := findCost(tx, costID)
		if err != nil {
			return err
		}
		ticket, err := loadUnclosedTicket(tx, cost.TicketID)
		if err != nil {
			return err
		}
		if err := tx.DB.Delete(cost).Error; err != nil {
			return err
		}
		ticket.SetCosts(slices.DeleteFunc(ticket.Costs, func(line model.CostLine) bool { return line.ID == costID }))
		edit := &ticketEdit{tx: tx, ticket: ticket}
		edit.addEvent(model.TicketEvent{Type: api.TicketEventTypeCostRemoved, OldValue: &cost.Description})
		return edit.updateTicket()
	})
}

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

func findCost(tx *changefeed.Transaction, id uuid.UUID) (*model.CostLine, error) {
	var costs []model.CostLine
	err := tx.DB.Joins("JOIN tickets ON tickets.id = cost_lines.ticket_id").
		Where("tickets.workspace_id = ? AND cost_lines.id = ?", tx.WorkspaceID, id).Find(&costs).Error
	if err != nil {
		return nil, err
	}
	if len(costs) == 0 {
		return nil, apperror.New(api.ErrorCodeNotFound, "no CostLine has id %s", id)
	}
	return &costs[0], nil
}
