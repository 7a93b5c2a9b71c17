package ticket

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"deskrover/server/api"
	"deskrover/server/internal/apperror"
	"deskrover/server/internal/changefeed"
	"deskrover/server/internal/model"
)

// maxCostCount bounds the feed, which sends all cost lines with every change of their ticket.
const maxCostCount = 200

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
