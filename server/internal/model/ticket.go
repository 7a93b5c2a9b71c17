package model

import (
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"gorm.io/gorm"

	"deskrover/server/api"
)

// Ticket is a helpdesk case.
type Ticket struct {
	ID          uuid.UUID
	WorkspaceID uuid.UUID
	Number      int
	Title       string
	// SearchText is FoldText(Title).
	SearchText        string
	Description       string
	CategoryID        *uuid.UUID
	Priority          api.Priority
	Status            api.TicketStatus
	SiteID            *uuid.UUID
	AssetID           *uuid.UUID
	DeletedAssetLabel *string
	AssigneeID        *uuid.UUID
	CreatedBy         uuid.UUID
	CreatedAt         time.Time
	UpdatedAt         time.Time
	ClosedAt          *time.Time
	Resolution        *string
	CostTotal         decimal.Decimal
	Currency          *string
	FirstImageID      *uuid.UUID
	Version           int

	// The child lists are set by PreloadTicketChildren.
	Comments []TicketComment `gorm:"->"`
	Costs    []CostLine      `gorm:"->"`
	Events   []TicketEvent   `gorm:"->"`
	Files    []File          `gorm:"->;polymorphic:Parent;polymorphicValue:ticket"`
}

// RecordKey implements Record.
func (t Ticket) RecordKey() RecordKey {
	return RecordKey{api.ResourceTickets, t.ID}
}

// SetCosts replaces the cost lines and derives the total and the currency from them.
func (t *Ticket) SetCosts(costs []CostLine) {
	t.Costs, t.CostTotal, t.Currency = costs, decimal.Zero, nil
	for _, cost := range costs {
		t.CostTotal = t.CostTotal.Add(cost.Amount)
		t.Currency = &cost.Currency
	}
}

// CompleteEvent returns event, which has its type and values, as an event of the ticket's current version.
func (t *Ticket) CompleteEvent(event TicketEvent, actorID uuid.UUID, now time.Time) TicketEvent {
	event.ID = GenerateID()
	event.TicketID = t.ID
	event.TicketVersion = t.Version
	event.ActorID = actorID
	event.CreatedAt = now
	return event
}

// TicketComment is a member's note on a ticket.
type TicketComment struct {
	ID        uuid.UUID
	TicketID  uuid.UUID
	AuthorID  uuid.UUID
	Body      string
	CreatedAt time.Time
}

// CostLine is an expense on a ticket.
type CostLine struct {
	ID          uuid.UUID
	TicketID    uuid.UUID
	Description string
	Quantity    decimal.Decimal
	UnitPrice   decimal.Decimal
	Currency    string
	Amount      decimal.Decimal
	CreatedBy   uuid.UUID
	CreatedAt   time.Time
}

// TicketEvent is an entry of a ticket's history. Its values are text as of the event.
type TicketEvent struct {
	ID            uuid.UUID
	TicketID      uuid.UUID
	Type          api.TicketEventType
	ActorID       uuid.UUID
	Field         *string
	OldValue      *string
	NewValue      *string
	TicketVersion int
	CreatedAt     time.Time
}

// PreloadTicketChildren makes a ticket query load the four child lists, oldest first.
func PreloadTicketChildren(db *gorm.DB) *gorm.DB {
	return PreloadFiles(db).
		Preload("Comments", orderByCreation).
		Preload("Costs", orderByCreation).
		Preload("Events", orderByCreation)
}

func orderByCreation(db *gorm.DB) *gorm.DB {
	return db.Order("ticket_id, created_at, id")
}
