package auth

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"deskrover/server/internal/database"
	"deskrover/server/internal/mail"
	"deskrover/server/internal/model"
)

// VerifyCredentials returns the user who has this address and password.
func (s *Service) VerifyCredentials(ctx context.Context, email, password string) (uuid.UUID, error) {
	if err := s.recordAttempt(ctx, passwordLimit, email); err != nil {
		return uuid.Nil, err
	}
	db := s.db.WithContext(ctx)
	var stored model.Password
	if err := db.Where("user_id = (SELECT id FROM users WHERE email = ?)", email).Find(&stored).Error; err != nil {
		return uuid.Nil, err
	}
	isCorrect, err := verifyPassword(ctx, password, stored.Hash)
	if err != nil {
		return uuid.Nil, err
	}
	if !isCorrect {
		return uuid.Nil, ErrInvalidCredentials
	}
	return stored.UserID, resetAttempts(db, passwordLimit, email)
}

// RequestSignUp mails a code to an address that may sign up. Its result is the same for every address.
func (s *Service) RequestSignUp(ctx context.Context, email string) error {
	return s.requestEmailCode(ctx, purposeSignUp, email, func(tx *gorm.DB, code string) error {
		user, err := FindUserByEmail(tx, email)
		if err != nil {
			return err
		}
		if user != nil {
			return mail.Enqueue(tx, email, mail.ExistingAccount{})
		}
		if isAllowed, err := s.isSignUpAllowed(tx, email); err != nil || !isAllowed {
			return err
		}
		return mail.Enqueue(tx, email, mail.ConfirmationCode(code))
	})
}

// ConfirmSignUp creates the account. No account exists before this, so every stored address is verified.
func (s *Service) ConfirmSignUp(ctx context.Context, email, code, displayName, password string) (uuid.UUID, error) {
	if err := s.consumeEmailCode(ctx, purposeSignUp, email, code); err != nil {
		return uuid.Nil, err
	}
	user, err := s.createAllowedUser(s.db.WithContext(ctx), email, displayName, password)
	if database.IsDuplicateKey(err) {
		return uuid.Nil, ErrInvalidCode
	}
	if err != nil {
		return uuid.Nil, err
	}
	return user.ID, nil
}

// RequestPasswordReset mails a code to an address that has an account. Its result is the same for every address.
func (s *Service) RequestPasswordReset(ctx context.Context, email string) error {
	return s.requestEmailCode(ctx, purposeReset, email, func(tx *gorm.DB, code string) error {
		if user, err := FindUserByEmail(tx, email); err != nil || user == nil {
			return err
		}
		return mail.Enqueue(tx, email, mail.ResetCode(code))
	})
}

// ConfirmPasswordReset sets the password and ends the user's sessions.
func (s *Service) ConfirmPasswordReset(ctx context.Context, email, code, password string) (uuid.UUID, error) {
	if err := s.consumeEmailCode(ctx, purposeReset, email, code); err != nil {
		return uuid.Nil, err
	}
	db := s.db.WithContext(ctx)
	user, err := FindUserByEmail(db, email)
	if err != nil {
		return uuid.Nil, err
	}
	if user == nil {
		return uuid.Nil, ErrInvalidCode
	}
	defer s.publishAccessChange(user.ID)
	return user.ID, db.Transaction(func(tx *gorm.DB) error {
		if err := setPassword(tx, user.ID, password); err != nil {
			return err
		}
		if err := deleteUserGrants(tx, user.ID); err != nil {
			return err
		}
		return resetAttempts(tx, passwordLimit, email)
	})
}
