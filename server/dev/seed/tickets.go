package seed

import (
	"cmp"
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"

	"deskrover/server/api"
	"deskrover/server/internal/model"
)

// createTickets starts with the oldest ticket, so that numbers ascend with the creation time.
func (w *workspaceSeeder) createTickets(ctx context.Context) error {
	slices.SortStableFunc(w.data.Tickets, func(a, b ticketData) int { return cmp.Compare(b.Age, a.Age) })
	for _, ticket := range w.data.Tickets {
		if err := w.createTicket(ctx, ticket); err != nil {
			return fmt.Errorf("ticket %q: %w", ticket.Title, err)
		}
	}
	return nil
}

func (w *workspaceSeeder) createTicket(ctx context.Context, data ticketData) error {
	w.currentAge = data.Age
	ticket, err := w.Tickets.CreateTicket(ctx, w.getActor(data.Author), api.TicketCreate{
		Title:       data.Title,
		Description: &data.Description,
		Priority:    &data.Priority,
		SiteID:      w.deriveReference(kindSite, data.Site),
		CategoryID:  w.deriveReference(kindTicketCategory, data.Category),
		AssetID:     w.deriveReference(kindAsset, data.Asset),
		AssigneeID:  w.getAssigneeID(data.Assignee),
	})
	if err != nil {
		return err
	}
	for _, step := range data.Steps {
		if ticket, err = w.applyStep(ctx, ticket, step); err != nil {
			return err
		}
	}
	return nil
}

func (w *workspaceSeeder) applyStep(ctx context.Context, ticket *model.Ticket, step stepData) (*model.Ticket, error) {
	w.currentAge = step.Age
	actor := w.getActor(step.Actor)
	switch {
	case step.Assignee != "":
		return w.Tickets.UpdateTicket(ctx, actor, ticket.ID, api.TicketPatch{Version: ticket.Version, AssigneeID: w.getAssigneeID(step.Assignee)})
	case step.Comment != "":
		return w.Tickets.CreateComment(ctx, actor, api.CommentCreate{TicketID: ticket.ID, Body: step.Comment})
	case step.Resolution != "":
		return w.Tickets.CloseTicket(ctx, actor, ticket.ID, api.TicketClose{Version: ticket.Version, Resolution: step.Resolution})
	case step.Cost != nil:
		return w.Tickets.CreateCost(ctx, actor, api.CostCreate{
			TicketID:    ticket.ID,
			Description: step.Cost.Description,
			Quantity:    step.Cost.Quantity,
			UnitPrice:   step.Cost.UnitPrice,
			Currency:    w.currency,
		})
	case step.Images != nil:
		return ticket, w.uploadFiles(ctx, actor, fileTarget{api.FileParentTypeTicket, ticket.ID, api.FileKindImage}, step.Images)
	default:
		return ticket, w.uploadFiles(ctx, actor, fileTarget{api.FileParentTypeTicket, ticket.ID, api.FileKindAttachment}, step.Attachments)
	}
}

func (w *workspaceSeeder) getAssigneeID(displayName string) nullable.Nullable[uuid.UUID] {
	if displayName == "" {
		return nil
	}
	return nullable.NewNullableWithValue(w.userIDsByName[displayName])
}
