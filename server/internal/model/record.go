// Package model holds the GORM structs and the rules that need no database.
package model

import (
	"github.com/google/uuid"

	"deskrover/server/api"
)

// Record is a row that the change feed delivers.
type Record interface {
	// RecordKey identifies the record within its workspace.
	RecordKey() RecordKey
}

// RecordKey identifies a Record within its workspace.
type RecordKey struct {
	Resource api.Resource
	ID       uuid.UUID
}

// GenerateID returns a time-ordered UUID. IDs of one process ascend strictly.
func GenerateID() uuid.UUID {
	return uuid.Must(uuid.NewV7())
}

// ResolveID returns the ID that a create request supplied, or a new one. The nil
// UUID counts as absent, because GORM omits a zero primary key from its conditions.
func ResolveID(suppliedID *uuid.UUID) uuid.UUID {
	if suppliedID == nil || *suppliedID == uuid.Nil {
		return GenerateID()
	}
	return *suppliedID
}
