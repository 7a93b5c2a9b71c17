package auth

import (
	"context"
	"time"

	"github.com/go-jose/go-jose/v4"
	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"deskrover/server/api"
	"deskrover/server/internal/apperror"
	"deskrover/server/internal/model"
)

// AccessTokenLifetime also applies to ID tokens.
const AccessTokenLifetime = 10 * time.Minute

// apiAudience differs from ClientID, so that an ID token is no access token.
const apiAudience = "deskrover-api"

// Tokens is the result of a grant. A refresh has no IDToken, which a phone with a wrong clock would refuse.
type Tokens struct {
	AccessToken  string
	RefreshToken string
	IDToken      string
}

type accessTokenClaims struct {
	jwt.RegisteredClaims
	SessionID uuid.UUID `json:"sid"`
}

type idTokenClaims struct {
	jwt.RegisteredClaims
	AuthTime      *jwt.NumericDate `json:"auth_time"`
	Nonce         string           `json:"nonce,omitempty"`
	Name          string           `json:"name"`
	Email         string           `json:"email"`
	EmailVerified bool             `json:"email_verified"`
}

// GetKeySet returns the public signing key.
func (s *Service) GetKeySet() jose.JSONWebKeySet {
	return jose.JSONWebKeySet{Keys: []jose.JSONWebKey{s.publicKey}}
}

// Authenticate verifies an access token and requires its session to exist.
func (s *Service) Authenticate(ctx context.Context, accessToken string) (model.Principal, error) {
	var claims accessTokenClaims
	if err := s.parseToken(accessToken, apiAudience, &claims); err != nil {
		return model.Principal{}, apperror.New(api.ErrorCodeUnauthenticated, "the access token is invalid: %v", err)
	}
	var session model.Session
	result := s.db.WithContext(ctx).Select("user_id").
		Where("id = ? AND expires_at > ?", claims.SessionID, s.clock()).Find(&session)
	if result.Error != nil {
		return model.Principal{}, result.Error
	}
	if result.RowsAffected == 0 {
		return model.Principal{}, apperror.New(api.ErrorCodeUnauthenticated, "the session of the access token has ended")
	}
	return model.Principal{UserID: session.UserID, ExpiresAt: claims.ExpiresAt.Time}, nil
}

func (s *Service) signAccessToken(session *model.Session) (string, error) {
	return s.signToken(accessTokenClaims{
		RegisteredClaims: s.newClaims(session.UserID.String(), apiAudience, AccessTokenLifetime),
		SessionID:        session.ID,
	})
}

func (s *Service) signIDToken(user *model.User, code *model.AuthorizationCode) (string, error) {
	return s.signToken(idTokenClaims{
		RegisteredClaims: s.newClaims(user.ID.String(), ClientID, AccessTokenLifetime),
		AuthTime:         jwt.NewNumericDate(code.CreatedAt),
		Nonce:            code.Nonce,
		Name:             user.DisplayName,
		Email:            user.Email,
		EmailVerified:    true,
	})
}

func (s *Service) newClaims(subject, audience string, lifetime time.Duration) jwt.RegisteredClaims {
	now := s.clock()
	return jwt.RegisteredClaims{
		Issuer:    s.Issuer,
		Subject:   subject,
		Audience:  jwt.ClaimStrings{audience},
		IssuedAt:  jwt.NewNumericDate(now),
		ExpiresAt: jwt.NewNumericDate(now.Add(lifetime)),
	}
}

func (s *Service) signToken(claims jwt.Claims) (string, error) {
	token := jwt.NewWithClaims(jwt.SigningMethodRS256, claims)
	token.Header["kid"] = s.publicKey.KeyID
	return token.SignedString(s.SigningKey)
}

func (s *Service) parseToken(token, audience string, claims jwt.Claims) error {
	_, err := jwt.ParseWithClaims(token, claims,
		func(*jwt.Token) (any, error) { return s.publicKey.Key, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodRS256.Name}),
		jwt.WithIssuer(s.Issuer),
		jwt.WithAudience(audience),
		jwt.WithExpirationRequired(),
		jwt.WithTimeFunc(s.clock),
	)
	return err
}
