package auth

import (
	"context"
	"crypto/rand"
	"time"

	"github.com/google/uuid"
	"golang.org/x/oauth2"
	"gorm.io/gorm"

	"deskrover/server/internal/model"
)

const authorizationCodeLifetime = 5 * time.Minute

// AuthorizationRequest holds the parameters to which a code is bound.
type AuthorizationRequest struct {
	RedirectURI   string
	CodeChallenge string
	Nonce         string
}

// CreateAuthorizationCode returns a single-use code for a user who has just signed in.
func (s *Service) CreateAuthorizationCode(ctx context.Context, userID uuid.UUID, request AuthorizationRequest) (string, error) {
	code, now := rand.Text(), s.clock()
	return code, s.db.WithContext(ctx).Create(&model.AuthorizationCode{
		CodeHash:      hashText(code),
		UserID:        userID,
		RedirectURI:   request.RedirectURI,
		CodeChallenge: request.CodeChallenge,
		Nonce:         request.Nonce,
		CreatedAt:     now,
		ExpiresAt:     now.Add(authorizationCodeLifetime),
	}).Error
}

// ExchangeAuthorizationCode starts a session. A second exchange of the same code ends that session.
func (s *Service) ExchangeAuthorizationCode(ctx context.Context, code, redirectURI, codeVerifier string) (Tokens, error) {
	var tokens Tokens
	var stored model.AuthorizationCode
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		query := tx.Where("code_hash = ? AND redirect_uri = ? AND code_challenge = ? AND expires_at > ?",
			hashText(code), []byte(redirectURI), oauth2.S256ChallengeFromVerifier(codeVerifier), s.clock())
		if err := lockGrant(query, &stored); err != nil {
			return err
		}
		if stored.SessionID != nil {
			return ErrInvalidGrant
		}
		tokens, err = s.redeemAuthorizationCode(tx, &stored)
		return err
	})
	if isReused := stored.SessionID != nil; isReused {
		if err := s.deleteSession(ctx, *stored.SessionID, stored.UserID); err != nil {
			return Tokens{}, err
		}
	}
	return tokens, err
}

func (s *Service) redeemAuthorizationCode(tx *gorm.DB, code *model.AuthorizationCode) (Tokens, error) {
	var user model.User
	if err := tx.Where("id = ?", code.UserID).Take(&user).Error; err != nil {
		return Tokens{}, err
	}
	sessionID := uuid.New()
	tokens, err := s.createSession(tx, sessionID, user.ID)
	if err != nil {
		return Tokens{}, err
	}
	if tokens.IDToken, err = s.signIDToken(&user, code); err != nil {
		return Tokens{}, err
	}
	return tokens, tx.Model(&model.AuthorizationCode{}).Where("code_hash = ?", code.CodeHash).Update("session_id", sessionID).Error
}
