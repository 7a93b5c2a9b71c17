package model

import (
	"time"

	"github.com/google/uuid"
)

// User is an account. Email is stored folded by FoldText.
type User struct {
	ID          uuid.UUID
	Email       string
	DisplayName string
	CreatedAt   time.Time
}

// Principal is the identity that an access token proves, until ExpiresAt.
type Principal struct {
	UserID    uuid.UUID
	ExpiresAt time.Time
}

// Password is a user's Argon2id hash.
type Password struct {
	UserID uuid.UUID `gorm:"primaryKey"`
	Hash   string
}

// CompanyIdentity links a subject of the company's identity provider to a user.
type CompanyIdentity struct {
	Issuer  string `gorm:"primaryKey"`
	Subject string `gorm:"primaryKey"`
	UserID  uuid.UUID
}

// EmailCode is the latest code that was mailed to an address.
type EmailCode struct {
	Email     string `gorm:"primaryKey"`
	CodeHash  []byte
	ExpiresAt time.Time
}

// AttemptCounter counts the attempts in one fixed window, across replicas.
type AttemptCounter struct {
	KeyHash      []byte
	AttemptCount int
	ExpiresAt    time.Time
}

// Session is one sign-in on one device.
type Session struct {
	ID     uuid.UUID
	UserID uuid.UUID
	// TokenFamilyHash is the hash of the prefix that all its refresh tokens share.
	TokenFamilyHash          []byte
	RefreshTokenHash         []byte
	PreviousRefreshTokenHash []byte
	CreatedAt                time.Time
	ExpiresAt                time.Time
}

// AuthorizationCode is a completed login that the app exchanges for a session.
type AuthorizationCode struct {
	CodeHash      []byte
	UserID        uuid.UUID
	RedirectURI   string
	CodeChallenge string
	Nonce         string
	// SessionID is set by the exchange, so that a second exchange can end that session.
	SessionID *uuid.UUID
	CreatedAt time.Time
	ExpiresAt time.Time
}
