package model

import "github.com/google/uuid"

// Versioning is embedded by the models that package versioned writes.
type Versioning struct {
	Version int
	// UpdatedBy is the user who made the current version.
	UpdatedBy uuid.UUID
}

// GetVersion returns the current version.
func (v *Versioning) GetVersion() int {
	return v.Version
}

// AdvanceVersion records a write by userID. The first version is 1.
func (v *Versioning) AdvanceVersion(userID uuid.UUID) {
	v.Version++
	v.UpdatedBy = userID
}
