package main

import (
	"context"
	"encoding/json"
	"fmt"
	"os"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"deskrover/server/api"
	"deskrover/server/internal/apperror"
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
			var user model.User
			err := tx.Where(model.User{Email: model.FoldText(login.Email)}).
				Attrs(model.User{ID: model.GenerateID(), DisplayName: login.DisplayName}).FirstOrCreate(&user).Error
			if err != nil {
				return fmt.Errorf("create login %q: %w", login.Key, err)
			}
			usersByKey[login.Key] = user
		}
		return nil
	})
	return usersByKey, err
}

// fixedTokenAuthenticator accepts the tokens of the logins file.
type fixedTokenAuthenticator struct {
	userIDsByToken map[string]uuid.UUID
}

func newFixedTokenAuthenticator(logins []login, usersByKey map[string]model.User) fixedTokenAuthenticator {
	userIDsByToken := make(map[string]uuid.UUID, len(logins))
	for _, login := range logins {
		userIDsByToken[login.Token] = usersByKey[login.Key].ID
	}
	return fixedTokenAuthenticator{userIDsByToken: userIDsByToken}
}

func (a fixedTokenAuthenticator) Authenticate(_ context.Context, accessToken string) (model.Principal, error) {
	if userID, isFixed := a.userIDsByToken[accessToken]; isFixed {
		return model.Principal{UserID: userID, ExpiresAt: time.Now().Add(fixedTokenLifetime)}, nil
	}
	return model.Principal{}, apperror.New(api.ErrorCodeUnauthenticated, "the access token is unknown")
}
