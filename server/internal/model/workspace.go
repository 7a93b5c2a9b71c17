package model

import (
	"time"

	"github.com/google/uuid"

	"deskrover/server/api"
)

// Workspace is a tenant. Its row is the lock of every write in it.
type Workspace struct {
	ID           uuid.UUID
	Name         string
	Currency     string
	NextTicketNo int
	Revision     int64
	// FeedEpoch is part of every feed cursor, so replacing it expires them all.
	FeedEpoch uuid.UUID
	CreatedAt time.Time
}

// Member is a user's membership. A removed member keeps the row, for the history.
type Member struct {
	WorkspaceID uuid.UUID `gorm:"primaryKey"`
	UserID      uuid.UUID `gorm:"primaryKey"`
	Role        api.Role
	JoinedAt    time.Time
	RemovedAt   *time.Time
	// User is set by Joins("User").
	User User `gorm:"->"`
}

// RecordKey implements Record.
func (m Member) RecordKey() RecordKey {
	return RecordKey{api.ResourceMembers, m.UserID}
}
