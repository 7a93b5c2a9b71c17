package model

import (
	"time"

	"github.com/google/uuid"

	"deskrover/server/api"
)

// Invitation lets the owner of an address join a workspace. Email is stored folded by FoldText.
type Invitation struct {
	ID          uuid.UUID
	WorkspaceID uuid.UUID
	Email       string
	Role        api.Role
	InviterID   uuid.UUID
	CreatedAt   time.Time
	ExpiresAt   time.Time
	// Workspace and Inviter are set by Joins.
	Workspace Workspace `gorm:"->"`
	Inviter   User      `gorm:"->"`
}
