package auth

import (
	"bytes"
	"context"
	"crypto/rand"
	"errors"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"deskrover/server/internal/model"
)

const (
	sessionIdleTimeout     = 90 * 24 * time.Hour
	companySessionLifetime = 7 * 24 * time.Hour
	// A refresh token is "<family>.<random>". The family finds the session of a token of any age.
	tokenFamilySeparator = "."
)

// RefreshSession rotates a refresh token. Since a phone can lose the response, the previous
// token stays valid until its successor is used. Any other token of the session ends it.
func (s *Service) RefreshSession(ctx context.Context, refreshToken string) (Tokens, error) {
	var tokens Tokens
	var session model.Session
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		tokenFamily, tokenHash := getTokenFamily(refreshToken), hashText(refreshToken)
		if err := lockGrant(tx.Where("token_family_hash = ?", hashText(tokenFamily)), &session); err != nil {
			return err
		}
		isAccepted := bytes.Equal(tokenHash, session.RefreshTokenHash) || bytes.Equal(tokenHash, session.PreviousRefreshTokenHash)
		now, nextExpiry := s.clock(), s.getSessionExpiry(session.CreatedAt)
		if !isAccepted || now.After(session.ExpiresAt) || now.After(nextExpiry) {
			return ErrInvalidGrant
		}
		session.PreviousRefreshTokenHash, session.ExpiresAt = tokenHash, nextExpiry
		if tokens, err = s.rotateTokens(&session, tokenFamily); err != nil {
			return err
		}
		return tx.Select("refresh_token_hash", "previous_refresh_token_hash", "expires_at").Updates(&session).Error
	})
	if errors.Is(err, ErrInvalidGrant) {
		if err := s.RevokeSession(ctx, refreshToken); err != nil {
			return Tokens{}, err
		}
	}
	return tokens, err
}

// RevokeSession ends the session of a refresh token. An unknown token is no error.
func (s *Service) RevokeSession(ctx context.Context, refreshToken string) error {
	var session model.Session
	result := s.db.WithContext(ctx).Where("token_family_hash = ?", hashText(getTokenFamily(refreshToken))).Find(&session)
	if result.Error != nil || result.RowsAffected == 0 {
		return result.Error
	}
	return s.deleteSession(ctx, session.ID, session.UserID)
}

// RevokeUserSessions signs a user out on all devices.
func (s *Service) RevokeUserSessions(ctx context.Context, userID uuid.UUID) error {
	defer s.publishAccessChange(userID)
	return deleteUserGrants(s.db.WithContext(ctx), userID)
}

func (s *Service) createSession(tx *gorm.DB, sessionID, userID uuid.UUID) (Tokens, error) {
	tokenFamily, now := rand.Text(), s.clock()
	session := model.Session{
		ID: sessionID, UserID: userID, TokenFamilyHash: hashText(tokenFamily), CreatedAt: now, ExpiresAt: s.getSessionExpiry(now),
	}
	tokens, err := s.rotateTokens(&session, tokenFamily)
	if err != nil {
		return Tokens{}, err
	}
	return tokens, tx.Create(&session).Error
}

// rotateTokens sets session.RefreshTokenHash, which the caller stores.
func (s *Service) rotateTokens(session *model.Session, tokenFamily string) (Tokens, error) {
	refreshToken := tokenFamily + tokenFamilySeparator + rand.Text()
	session.RefreshTokenHash = hashText(refreshToken)
	accessToken, err := s.signAccessToken(session)
	return Tokens{AccessToken: accessToken, RefreshToken: refreshToken}, err
}

// getSessionExpiry uses the current settings, so that turning company sign-in on also limits existing sessions.
func (s *Service) getSessionExpiry(createdAt time.Time) time.Time {
	if s.HasCompanyProvider() {
		return createdAt.Add(companySessionLifetime)
	}
	return s.clock().Add(sessionIdleTimeout)
}

func (s *Service) deleteSession(ctx context.Context, sessionID, userID uuid.UUID) error {
	defer s.publishAccessChange(userID)
	return s.db.WithContext(ctx).Where("id = ?", sessionID).Delete(&model.Session{}).Error
}

// deleteUserGrants deletes the codes first, so that none becomes a session in between.
func deleteUserGrants(db *gorm.DB, userID uuid.UUID) error {
	if err := db.Where("user_id = ?", userID).Delete(&model.AuthorizationCode{}).Error; err != nil {
		return err
	}
	return db.Where("user_id = ?", userID).Delete(&model.Session{}).Error
}

// lockGrant reads and locks the session or authorization code that query selects.
func lockGrant(query *gorm.DB, grant any) error {
	err := query.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).Take(grant).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return ErrInvalidGrant
	}
	return err
}

func getTokenFamily(refreshToken string) string {
	tokenFamily, _, _ := strings.Cut(refreshToken, tokenFamilySeparator)
	return tokenFamily
}
