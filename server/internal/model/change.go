package model

import (
	"time"

	"github.com/google/uuid"

	"deskrover/server/api"
)

// Change is the latest change of one Record.
type Change struct {
	WorkspaceID uuid.UUID    `gorm:"primaryKey"`
	Resource    api.Resource `gorm:"primaryKey"`
	RecordID    uuid.UUID    `gorm:"primaryKey"`
	Revision    int64
	Deleted     bool
	// ClosedAt is set for a closed ticket, so that a first pull can skip old ones.
	ClosedAt *time.Time
	// OwnerID is set for a record that only this user receives.
	OwnerID *uuid.UUID
}

// IdempotencyKey is the outcome of a write that carried an Idempotency-Key header.
type IdempotencyKey struct {
	WorkspaceID uuid.UUID `gorm:"primaryKey"`
	UserID      uuid.UUID `gorm:"primaryKey"`
	RequestKey  string    `gorm:"primaryKey"`
	RequestHash []byte
	// RecordID is the written record, or the current record of a stale_version rejection.
	RecordID *uuid.UUID
	// ErrorCode is nil for an accepted write.
	ErrorCode         *api.ErrorCode
	FieldErrors       map[string]string `gorm:"serializer:json"`
	BlockingTicketIDs []uuid.UUID       `gorm:"column:blocking_ticket_ids;serializer:json"`
	CreatedAt         time.Time
}
