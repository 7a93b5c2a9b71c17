package model

import (
	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"deskrover/server/api"
)

// Site is a location of assets and tickets.
type Site struct {
	ID          uuid.UUID
	WorkspaceID uuid.UUID
	Name        string
	Code        string
	City        *string
	Active      bool
	Versioning
}

// RecordKey implements Record.
func (s Site) RecordKey() RecordKey {
	return RecordKey{api.ResourceSites, s.ID}
}

// Contract is a lease or service agreement that covers assets.
type Contract struct {
	ID          uuid.UUID
	WorkspaceID uuid.UUID
	Title       string
	Vendor      string
	ContractNo  string
	StartDate   Date
	EndDate     *Date
	MonthlyCost *decimal.Decimal
	Currency    string
	Versioning
}

// RecordKey implements Record.
func (c Contract) RecordKey() RecordKey {
	return RecordKey{api.ResourceContracts, c.ID}
}

// Category is a ticket category or an asset type.
type Category struct {
	ID          uuid.UUID
	WorkspaceID uuid.UUID
	Name        string
	Kind        api.CategoryKind
	Versioning
}

// RecordKey implements Record.
func (c Category) RecordKey() RecordKey {
	return RecordKey{api.ResourceCategories, c.ID}
}

// Template prefills the ticket editor.
type Template struct {
	ID          uuid.UUID
	WorkspaceID uuid.UUID
	Name        string
	Title       string
	Description string
	CategoryID  *uuid.UUID
	Priority    api.Priority
	Versioning
}

// RecordKey implements Record.
func (t Template) RecordKey() RecordKey {
	return RecordKey{api.ResourceTemplates, t.ID}
}

// SavedQuery is a ticket filter that is private to its owner.
type SavedQuery struct {
	ID          uuid.UUID
	WorkspaceID uuid.UUID
	OwnerID     uuid.UUID
	Name        string
	Text        *string
	Statuses    []api.TicketStatus `gorm:"serializer:json"`
	Priorities  []api.Priority     `gorm:"serializer:json"`
	AssigneeID  *uuid.UUID
	Unassigned  bool
	CategoryID  *uuid.UUID
	SiteID      *uuid.UUID
	AssetID     *uuid.UUID
	FromDate    *Date
	ToDate      *Date
	Versioning
}

// RecordKey implements Record.
func (q SavedQuery) RecordKey() RecordKey {
	return RecordKey{api.ResourceQueries, q.ID}
}
