package main

import (
	"context"
	"encoding/json"
	"fmt"
	"os"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"deskrover/server/internal/auth"
	"deskrover/server/internal/httpapi"
	"deskrover/server/internal/model"
)

const fixedTokenLifetime = time.Hour

// login is an entry of the logins file. Without a password, it signs in by its token only.
type login struct {
	Key         string `json:"key"`
	Email       string `json:"email"`
	DisplayName string `json:"displayName"`
	Password    string `json:"password"`
	Token       string `json:"token"`
}

func readLogins(path string) ([]login, error) {
	data, err := os.ReadFile(path)
	if err != nil {
		return nil, fmt.Errorf("read -logins: %w", err)
	}
	var logins []login
	if err := json.Unmarshal(data, &logins); err != nil {
		return nil, fmt.Errorf("parse -logins %s: %w", path, err)
	}
	return logins, nil
}

// createMissingUsers returns the user of each login by its key.
func createMissingUsers(ctx context.Context, db *gorm.DB, logins []login) (map[string]model.User, error) {
	usersByKey := make(map[string]model.User, len(logins))
	err := db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		for _, login := range logins {
			email := model.FoldText(login.Email)
			user, err := auth.FindUserByEmail(tx, email)
			if user == nil && err == nil {
				user, err = auth.CreateUser(tx, email, login.DisplayName, login.Password)
			}
			if err != nil {
				return fmt.Errorf("create login %q: %w", login.Key, err)
			}
			usersByKey[login.Key] = *user
		}
		return nil
	})
	return usersByKey, err
}

// fixedTokenAuthenticator accepts the tokens of the logins file, and passes every other token on.
type fixedTokenAuthenticator struct {
	userIDsByToken map[string]uuid.UUID
	next           httpapi.Authenticator
}

func (a fixedTokenAuthenticator) Authenticate(ctx context.Context, accessToken string) (model.Principal, error) {
	if userID, isFixed := a.userIDsByToken[accessToken]; isFixed {
		return model.Principal{UserID: userID, ExpiresAt: time.Now().Add(fixedTokenLifetime)}, nil
	}
	return a.next.Authenticate(ctx, accessToken)
}

func indexUserIDsByToken(logins []login, usersByKey map[string]model.User) map[string]uuid.UUID {
	userIDsByToken := make(map[string]uuid.UUID, len(logins))
	for _, login := range logins {
		userIDsByToken[login.Token] = usersByKey[login.Key].ID
	}
	return userIDsByToken
}
