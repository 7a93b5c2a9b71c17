// Package auth holds accounts, sessions and tokens. Package login serves them over HTTP.
package auth

import (
	"crypto"
	"crypto/rsa"
	"crypto/sha256"
	"encoding/base64"
	"errors"

	"github.com/go-jose/go-jose/v4"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"deskrover/server/internal/changefeed"
	"deskrover/server/internal/config"
)

// ClientID identifies the app, which is the only OAuth client.
const ClientID = "deskrover-app"

// Rejections. Any other error of this package, except AttemptLimitError, is a failure of the server.
var (
	ErrInvalidCredentials = errors.New("email or password is wrong")
	ErrInvalidCode        = errors.New("the mailed code is wrong or expired")
	ErrInvalidGrant       = errors.New("the authorization code or refresh token is invalid, expired or revoked")
	ErrSignUpNotAllowed   = errors.New("email is neither invited nor in SIGNUP_EMAIL_DOMAINS")
)

// Settings configures the OpenID provider.
type Settings struct {
	// Issuer is the server's public URL, without a trailing slash.
	Issuer             string
	SigningKey         *rsa.PrivateKey
	SignUpEmailDomains []string
	CompanyProvider    config.CompanyProvider
}

// Service signs users in and verifies their tokens. An email parameter must come from NormalizeEmail.
type Service struct {
	Settings
	db                  *gorm.DB
	clock               changefeed.Clock
	publishAccessChange func(userID uuid.UUID)
	publicKey           jose.JSONWebKey
}

// NewService returns a Service that calls publishAccessChange after it has ended a session.
func NewService(db *gorm.DB, clock changefeed.Clock, publishAccessChange func(userID uuid.UUID), settings Settings) (*Service, error) {
	publicKey := jose.JSONWebKey{Key: &settings.SigningKey.PublicKey, Algorithm: string(jose.RS256), Use: "sig"}
	thumbprint, err := publicKey.Thumbprint(crypto.SHA256)
	if err != nil {
		return nil, err
	}
	publicKey.KeyID = base64.RawURLEncoding.EncodeToString(thumbprint)
	return &Service{Settings: settings, db: db, clock: clock, publishAccessChange: publishAccessChange, publicKey: publicKey}, nil
}

// HasCompanyProvider reports whether company sign-in replaces passwords.
func (s Settings) HasCompanyProvider() bool {
	return s.CompanyProvider.IssuerURL != ""
}

func hashText(text string) []byte {
	hash := sha256.Sum256([]byte(text))
	return hash[:]
}
