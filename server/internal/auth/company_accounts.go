package auth

import (
	"context"
	"errors"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"deskrover/server/internal/mail"
	"deskrover/server/internal/model"
)

// Results of FindOrLinkCompanyUser for a subject that has not signed in before.
var (
	ErrEmailMissing    = errors.New("the provider's ID token has no valid email claim")
	ErrEmailUnverified = errors.New("the provider has not verified the email claim: a code was mailed")
)

// FindOrLinkCompanyUser returns the user of a profile. A new subject is linked only by a verified address.
func (s *Service) FindOrLinkCompanyUser(ctx context.Context, profile CompanyProfile) (uuid.UUID, error) {
	var identity model.CompanyIdentity
	result := s.db.WithContext(ctx).Where("issuer = ? AND subject = ?", s.CompanyProvider.IssuerURL, profile.Subject).Find(&identity)
	if result.Error != nil || result.RowsAffected > 0 {
		return identity.UserID, result.Error
	}
	email, isValid := NormalizeEmail(profile.Email)
	if !isValid {
		return uuid.Nil, ErrEmailMissing
	}
	if profile.IsEmailVerified {
		return s.linkCompanyUser(ctx, email, profile)
	}
	err := s.requestEmailCode(ctx, getLinkPurpose(profile), email, func(tx *gorm.DB, code string) error {
		return mail.Enqueue(tx, email, mail.ConfirmationCode(code))
	})
	if err != nil {
		return uuid.Nil, err
	}
	return uuid.Nil, ErrEmailUnverified
}

// ConfirmCompanyEmail links a profile for which FindOrLinkCompanyUser returned ErrEmailUnverified.
func (s *Service) ConfirmCompanyEmail(ctx context.Context, profile CompanyProfile, code string) (uuid.UUID, error) {
	email, _ := NormalizeEmail(profile.Email)
	if err := s.consumeEmailCode(ctx, getLinkPurpose(profile), email, code); err != nil {
		return uuid.Nil, err
	}
	return s.linkCompanyUser(ctx, email, profile)
}

func (s *Service) linkCompanyUser(ctx context.Context, verifiedEmail string, profile CompanyProfile) (uuid.UUID, error) {
	db := s.db.WithContext(ctx)
	user, err := FindUserByEmail(db, verifiedEmail)
	if err != nil {
		return uuid.Nil, err
	}
	if user == nil {
		displayName, isValid := NormalizeDisplayName(profile.DisplayName)
		if !isValid {
			displayName, _, _ = strings.Cut(verifiedEmail, "@")
		}
		if user, err = s.createAllowedUser(db, verifiedEmail, displayName, ""); err != nil {
			return uuid.Nil, err
		}
	}
	identity := model.CompanyIdentity{Issuer: s.CompanyProvider.IssuerURL, Subject: profile.Subject, UserID: user.ID}
	return user.ID, db.Create(&identity).Error
}

// getLinkPurpose binds a mailed code to the subject that requested it.
func getLinkPurpose(profile CompanyProfile) string {
	return "link " + profile.Subject
}
