package httpapi

import (
	"context"

	"deskrover/server/api"
	"deskrover/server/internal/optional"
)

// A ticket is never deleted, so a repeated write always has a record to return.

func (h *handler) ListTickets(ctx context.Context, request api.ListTicketsRequestObject) (api.ListTicketsResponseObject, error) {
	page, err := h.Tickets.ListTickets(ctx, getActor(ctx).WorkspaceID, request.Params)
	if err != nil {
		return nil, err
	}
	return api.ListTickets200JSONResponse{
		Items:      convertList(page.Tickets, convertTicketSummary),
		NextCursor: optional.ToNullable(page.NextCursor),
		TotalCount: page.TotalCount,
	}, nil
}

func (h *handler) GetTicket(ctx context.Context, request api.GetTicketRequestObject) (api.GetTicketResponseObject, error) {
	ticket, err := h.Tickets.GetTicket(ctx, getActor(ctx).WorkspaceID, request.TicketID)
	if err != nil {
		return nil, err
	}
	return api.GetTicket200JSONResponse(convertTicket(ticket)), nil
}

func (h *handler) CreateTicket(ctx context.Context, request api.CreateTicketRequestObject) (api.CreateTicketResponseObject, error) {
	ticket, err := h.Tickets.CreateTicket(ctx, getActor(ctx), *request.Body)
	if err != nil {
		return nil, err
	}
	return api.CreateTicket201JSONResponse(convertTicket(ticket)), nil
}

func (h *handler) UpdateTicket(ctx context.Context, request api.UpdateTicketRequestObject) (api.UpdateTicketResponseObject, error) {
	ticket, err := h.Tickets.UpdateTicket(ctx, getActor(ctx), request.TicketID, *request.Body)
	if err != nil {
		return nil, err
	}
	return api.UpdateTicket200JSONResponse(convertTicket(ticket)), nil
}

func (h *handler) StartTicket(ctx context.Context, request api.StartTicketRequestObject) (api.StartTicketResponseObject, error) {
	ticket, err := h.Tickets.StartTicket(ctx, getActor(ctx), request.TicketID, *request.Body)
	if err != nil {
		return nil, err
	}
	return api.StartTicket200JSONResponse(convertTicket(ticket)), nil
}

func (h *handler) CloseTicket(ctx context.Context, request api.CloseTicketRequestObject) (api.CloseTicketResponseObject, error) {
	ticket, err := h.Tickets.CloseTicket(ctx, getActor(ctx), request.TicketID, *request.Body)
	if err != nil {
		return nil, err
	}
	return api.CloseTicket200JSONResponse(convertTicket(ticket)), nil
}

func (h *handler) ReopenTicket(ctx context.Context, request api.ReopenTicketRequestObject) (api.ReopenTicketResponseObject, error) {
	ticket, err := h.Tickets.ReopenTicket(ctx, getActor(ctx), request.TicketID, *request.Body)
	if err != nil {
		return nil, err
	}
	return api.ReopenTicket200JSONResponse(convertTicket(ticket)), nil
}

func (h *handler) CreateComment(ctx context.Context, request api.CreateCommentRequestObject) (api.CreateCommentResponseObject, error) {
	ticket, err := h.Tickets.CreateComment(ctx, getActor(ctx), *request.Body)
	if err != nil {
		return nil, err
	}
	return api.CreateComment201JSONResponse(convertTicket(ticket)), nil
}

func (h *handler) CreateCost(ctx context.Context, request api.CreateCostRequestObject) (api.CreateCostResponseObject, error) {
	ticket, err := h.Tickets.CreateCost(ctx, getActor(ctx), *request.Body)
	if err != nil {
		return nil, err
	}
	return api.CreateCost201JSONResponse(convertTicket(ticket)), nil
}

func (h *handler) DeleteCost(ctx context.Context, request api.DeleteCostRequestObject) (api.DeleteCostResponseObject, error) {
	return api.DeleteCost204Response{}, h.Tickets.DeleteCost(ctx, getActor(ctx), request.CostID)
}
