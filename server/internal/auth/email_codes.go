package auth

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"crypto/x509"
	"fmt"
	"math/big"
	"strings"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"deskrover/server/internal/mail"
	"deskrover/server/internal/model"
)

// A code is valid only for the purpose with which it was created.
const (
	purposeSignUp = "sign-up"
	purposeReset  = "reset"
)

const emailCodeRange = 1_000_000

// createEmailCode returns six digits that replace the address's previous code.
func (s *Service) createEmailCode(tx *gorm.DB, purpose, email string) (string, error) {
	number, err := rand.Int(rand.Reader, big.NewInt(emailCodeRange))
	if err != nil {
		return "", err
	}
	code := fmt.Sprintf("%06d", number)
	return code, tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&model.EmailCode{
		Email:     email,
		CodeHash:  s.hashEmailCode(purpose, code),
		ExpiresAt: s.clock().Add(mail.CodeLifetime),
	}).Error
}

// requestEmailCode creates a code and calls enqueueMail with it in the same transaction.
func (s *Service) requestEmailCode(ctx context.Context, purpose, email string, enqueueMail func(tx *gorm.DB, code string) error) error {
	if err := s.recordAttempt(ctx, codeRequestLimit, email); err != nil {
		return err
	}
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		code, err := s.createEmailCode(tx, purpose, email)
		if err != nil {
			return err
		}
		return enqueueMail(tx, code)
	})
}

// consumeEmailCode returns nil at most once for a code. Spaces in typedCode are ignored.
func (s *Service) consumeEmailCode(ctx context.Context, purpose, email, typedCode string) error {
	if err := s.recordAttempt(ctx, codeEntryLimit, email); err != nil {
		return err
	}
	db, codeHash := s.db.WithContext(ctx), s.hashEmailCode(purpose, strings.Join(strings.Fields(typedCode), ""))
	result := db.Where("email = ? AND code_hash = ? AND expires_at > ?", email, codeHash, s.clock()).Delete(&model.EmailCode{})
	if result.Error != nil {
		return result.Error
	}
	if result.RowsAffected == 0 {
		return ErrInvalidCode
	}
	return resetAttempts(db, codeEntryLimit, email)
}

// hashEmailCode is keyed, because a plain hash of six digits is reversed at once.
func (s *Service) hashEmailCode(purpose, code string) []byte {
	mac := hmac.New(sha256.New, x509.MarshalPKCS1PrivateKey(s.SigningKey))
	mac.Write([]byte(code + "\n" + purpose))
	return mac.Sum(nil)
}
