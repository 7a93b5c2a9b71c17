package httpapi

import (
	"deskrover/server/api"
	"deskrover/server/internal/model"
	"deskrover/server/internal/optional"
)

func convertTicketSummary(ticket *model.Ticket) api.TicketSummary {
	return api.TicketSummary{
		ID:                ticket.ID,
		WorkspaceID:       ticket.WorkspaceID,
		Number:            ticket.Number,
		Title:             ticket.Title,
		CategoryID:        optional.ToNullable(ticket.CategoryID),
		Priority:          ticket.Priority,
		Status:            ticket.Status,
		SiteID:            optional.ToNullable(ticket.SiteID),
		AssetID:           optional.ToNullable(ticket.AssetID),
		DeletedAssetLabel: optional.ToNullable(ticket.DeletedAssetLabel),
		AssigneeID:        optional.ToNullable(ticket.AssigneeID),
		CreatedBy:         ticket.CreatedBy,
		CreatedAt:         ticket.CreatedAt,
		UpdatedAt:         ticket.UpdatedAt,
		ClosedAt:          optional.ToNullable(ticket.ClosedAt),
		CostTotal:         model.FormatMoney(ticket.CostTotal),
		Currency:          optional.ToNullable(ticket.Currency),
		FirstImageID:      optional.ToNullable(ticket.FirstImageID),
		Version:           ticket.Version,
	}
}

// convertTicket copies the summary's fields, because the generator flattens allOf.
func convertTicket(ticket *model.Ticket) api.Ticket {
	summary := convertTicketSummary(ticket)
	return api.Ticket{
		ID:                summary.ID,
		WorkspaceID:       summary.WorkspaceID,
		Number:            summary.Number,
		Title:             summary.Title,
		CategoryID:        summary.CategoryID,
		Priority:          summary.Priority,
		Status:            summary.Status,
		SiteID:            summary.SiteID,
		AssetID:           summary.AssetID,
		DeletedAssetLabel: summary.DeletedAssetLabel,
		AssigneeID:        summary.AssigneeID,
		CreatedBy:         summary.CreatedBy,
		CreatedAt:         summary.CreatedAt,
		UpdatedAt:         summary.UpdatedAt,
		ClosedAt:          summary.ClosedAt,
		CostTotal:         summary.CostTotal,
		Currency:          summary.Currency,
		FirstImageID:      summary.FirstImageID,
		Version:           summary.Version,
		Description:       ticket.Description,
		Resolution:        optional.ToNullable(ticket.Resolution),
		Comments:          convertList(ticket.Comments, convertComment),
		Costs:             convertList(ticket.Costs, convertCostLine),
		Files:             convertList(ticket.Files, convertFile),
		Events:            convertList(ticket.Events, convertEvent),
	}
}

func convertComment(comment *model.TicketComment) api.TicketComment {
	return api.TicketComment{
		ID:        comment.ID,
		TicketID:  comment.TicketID,
		AuthorID:  comment.AuthorID,
		Body:      comment.Body,
		CreatedAt: comment.CreatedAt,
	}
}

func convertCostLine(cost *model.CostLine) api.CostLine {
	return api.CostLine{
		ID:          cost.ID,
		TicketID:    cost.TicketID,
		Description: cost.Description,
		Quantity:    cost.Quantity.String(),
		UnitPrice:   model.FormatMoney(cost.UnitPrice),
		Currency:    cost.Currency,
		Amount:      model.FormatMoney(cost.Amount),
		CreatedBy:   cost.CreatedBy,
		CreatedAt:   cost.CreatedAt,
	}
}

func convertEvent(event *model.TicketEvent) api.TicketEvent {
	return api.TicketEvent{
		ID:            event.ID,
		Type:          event.Type,
		ActorID:       event.ActorID,
		Field:         optional.ToNullable(event.Field),
		OldValue:      optional.ToNullable(event.OldValue),
		NewValue:      optional.ToNullable(event.NewValue),
		TicketVersion: event.TicketVersion,
		CreatedAt:     event.CreatedAt,
	}
}
