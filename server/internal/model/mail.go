package model

import (
	"time"

	"github.com/google/uuid"
)

// Mail is a mail that has not been delivered yet.
type Mail struct {
	ID            uuid.UUID
	Recipient     string
	Content       []byte
	AttemptCount  int
	NextAttemptAt time.Time
	ExpiresAt     time.Time
}
