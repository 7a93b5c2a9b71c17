package auth

import (
	"slices"
	"strings"
	"unicode/utf8"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"deskrover/server/internal/model"
	"deskrover/server/internal/validation"
)

// Lengths in code points.
const (
	MinPasswordLength    = 12
	MaxPasswordLength    = 256
	MaxDisplayNameLength = 80
)

// NormalizeEmail returns the stored form of a typed address, and whether it is valid.
func NormalizeEmail(text string) (string, bool) {
	input := struct {
		Email string `validate:"max=254,email"`
	}{text}
	err := validation.TrimAndValidate(&input)
	return model.FoldText(input.Email), err == nil
}

// NormalizeDisplayName returns a typed name on one line, and whether it is valid.
func NormalizeDisplayName(text string) (string, bool) {
	displayName := strings.Join(strings.Fields(strings.ToValidUTF8(text, "")), " ")
	return displayName, displayName != "" && utf8.RuneCountInString(displayName) <= MaxDisplayNameLength
}

// IsValidPassword reports whether a new password has an allowed length.
func IsValidPassword(password string) bool {
	length := utf8.RuneCountInString(password)
	return length >= MinPasswordLength && length <= MaxPasswordLength
}

// CreateUser creates an account from valid, normalized input. An empty password creates one without a password.
func CreateUser(db *gorm.DB, email, displayName, password string) (*model.User, error) {
	user := &model.User{ID: model.GenerateID(), Email: email, DisplayName: displayName}
	return user, db.Transaction(func(tx *gorm.DB) error {
		if err := tx.Create(user).Error; err != nil || password == "" {
			return err
		}
		return setPassword(tx, user.ID, password)
	})
}

// FindUserByEmail returns nil if the address has no account.
func FindUserByEmail(db *gorm.DB, email string) (*model.User, error) {
	var user model.User
	if result := db.Where("email = ?", email).Find(&user); result.Error != nil || result.RowsAffected == 0 {
		return nil, result.Error
	}
	return &user, nil
}

func setPassword(tx *gorm.DB, userID uuid.UUID, password string) error {
	hash, err := hashPassword(tx.Statement.Context, password)
	if err != nil {
		return err
	}
	return tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&model.Password{UserID: userID, Hash: hash}).Error
}

// createAllowedUser is CreateUser for a user who signs up.
func (s *Service) createAllowedUser(db *gorm.DB, email, displayName, password string) (*model.User, error) {
	isAllowed, err := s.isSignUpAllowed(db, email)
	if err != nil {
		return nil, err
	}
	if !isAllowed {
		return nil, ErrSignUpNotAllowed
	}
	return CreateUser(db, email, displayName, password)
}

func (s *Service) isSignUpAllowed(db *gorm.DB, email string) (bool, error) {
	domain := email[strings.LastIndex(email, "@")+1:]
	if slices.Contains(s.SignUpEmailDomains, domain) {
		return true, nil
	}
	var invitationCount int64
	err := db.Model(&model.Invitation{}).Where("email = ? AND expires_at > ?", email, s.clock()).Count(&invitationCount).Error
	return invitationCount > 0, err
}
