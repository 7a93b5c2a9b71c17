package ticket

import (
	"deskrover/server/internal/changefeed"
	"deskrover/server/internal/model"
)

// ticketEdit is one write's change to a ticket, with the events that describe it.
type ticketEdit struct {
	tx        *changefeed.Transaction
	ticket    *model.Ticket
	newEvents []model.TicketEvent
}

func (e *ticketEdit) addEvent(event model.TicketEvent) {
	e.newEvents = append(e.newEvents, e.ticket.CompleteEvent(event, e.tx.UserID, e.tx.Now))
}

func (e *ticketEdit) insertTicket() error {
	if err := e.tx.DB.Create(e.ticket).Error; err != nil {
		return err
	}
	return e.recordChange()
}

func (e *ticketEdit) updateTicket() error {
	// Without Select, GORM would skip the fields that were cleared.
	if err := e.tx.DB.Select("*").Updates(e.ticket).Error; err != nil {
		return err
	}
	return e.recordChange()
}

func (e *ticketEdit) recordChange() error {
	e.tx.MarkChanged(e.ticket)
	if len(e.newEvents) == 0 {
		return nil
	}
	e.ticket.Events = append(e.ticket.Events, e.newEvents...)
	return e.tx.DB.Create(e.newEvents).Error
}
