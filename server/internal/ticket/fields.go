package ticket

import (
	"github.com/google/uuid"

	"deskrover/server/api"
	"deskrover/server/internal/changefeed"
	"deskrover/server/internal/database"
	"deskrover/server/internal/model"
	"deskrover/server/internal/optional"
)

// referenceField is a ticket field that holds the ID of another record.
type referenceField struct {
	name  string
	getID func(ticket *model.Ticket) *uuid.UUID
	// findLabel returns the record's name, or an unknown_reference rejection of the field.
	findLabel func(tx *changefeed.Transaction, id uuid.UUID, field string) (string, error)
}

var referenceFields = []referenceField{
	{"categoryId", func(ticket *model.Ticket) *uuid.UUID { return ticket.CategoryID }, findCategoryLabel},
	{"siteId", func(ticket *model.Ticket) *uuid.UUID { return ticket.SiteID }, findSiteLabel},
	{"assetId", func(ticket *model.Ticket) *uuid.UUID { return ticket.AssetID }, findAssetLabel},
}

func (f referenceField) describeValue(tx *changefeed.Transaction, ticket *model.Ticket) (*string, error) {
	id := f.getID(ticket)
	if id == nil {
		return nil, nil
	}
	label, err := f.findLabel(tx, *id, f.name)
	return &label, err
}

func checkReferences(tx *changefeed.Transaction, ticket *model.Ticket) error {
	for _, field := range referenceFields {
		if _, err := field.describeValue(tx, ticket); err != nil {
			return err
		}
	}
	return nil
}

// addFieldEvents records each field that differs from previous, and rejects an unknown reference.
func (e *ticketEdit) addFieldEvents(previous *model.Ticket) error {
	e.addTextEvent("title", previous.Title, e.ticket.Title)
	e.addTextEvent("description", previous.Description, e.ticket.Description)
	e.addTextEvent("priority", string(previous.Priority), string(e.ticket.Priority))
	for _, field := range referenceFields {
		if optional.AreEqual(field.getID(previous), field.getID(e.ticket)) {
			continue
		}
		oldValue, err := field.describeValue(e.tx, previous)
		if err != nil {
			return err
		}
		newValue, err := field.describeValue(e.tx, e.ticket)
		if err != nil {
			return err
		}
		e.addFieldEvent(field.name, oldValue, newValue)
	}
	return nil
}

func (e *ticketEdit) addTextEvent(field, oldText, newText string) {
	if oldText != newText {
		e.addFieldEvent(field, optional.ToNilIfZero(oldText), optional.ToNilIfZero(newText))
	}
}

func (e *ticketEdit) addFieldEvent(field string, oldValue, newValue *string) {
	e.addEvent(model.TicketEvent{Type: api.TicketEventTypeFieldChanged, Field: &field, OldValue: oldValue, NewValue: newValue})
}

func findCategoryLabel(tx *changefeed.Transaction, id uuid.UUID, field string) (string, error) {
	category, err := database.FindReference[model.Category](tx.DB.Where("kind = ?", api.CategoryKindTicket), tx.WorkspaceID, id, field)
	if err != nil {
		return "", err
	}
	return category.Name, nil
}

func findSiteLabel(tx *changefeed.Transaction, id uuid.UUID, field string) (string, error) {
	site, err := database.FindReference[model.Site](tx.DB, tx.WorkspaceID, id, field)
	if err != nil {
		return "", err
	}
	return site.Name, nil
}

func findAssetLabel(tx *changefeed.Transaction, id uuid.UUID, field string) (string, error) {
	asset, err := database.FindReference[model.Asset](tx.DB, tx.WorkspaceID, id, field)
	if err != nil {
		return "", err
	}
	return asset.Name, nil
}
