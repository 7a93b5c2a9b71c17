// Package seed fills a development database with the workspaces in its data directory.
// It writes through the real services with a back-dated clock, so numbers, histories,
// totals and the change feed are those that the app would have produced.
package seed

import (
	"context"
	"fmt"
	"io/fs"
	"path"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"deskrover/server/internal/app"
	"deskrover/server/internal/changefeed"
	"deskrover/server/internal/httpapi"
	"deskrover/server/internal/model"
	"deskrover/server/internal/ticket"
)

// Users holds the accounts of the test logins. The seed creates the other members, who cannot sign in.
type Users struct {
	Owner, Admin model.User
}

type seeder struct {
	httpapi.Services
	writer        *changefeed.Writer
	userIDsByName map[string]uuid.UUID
	startTime     time.Time
	// currentAge sets the services' clock.
	currentAge age
}

// Run writes all workspaces in one transaction, so an interrupted seed leaves the database empty.
func Run(ctx context.Context, db *gorm.DB, users Users) error {
	directories, err := fs.Glob(dataFiles, path.Join(workspacesDirectory, "*"))
	if err != nil {
		return err
	}
	return db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		seeder := newSeeder(tx, users)
		for _, directory := range directories {
			if err := seeder.seedWorkspace(ctx, directory); err != nil {
				return fmt.Errorf("seed %s: %w", directory, err)
			}
		}
		return nil
	})
}

func newSeeder(db *gorm.DB, users Users) *seeder {
	s := &seeder{
		userIDsByName: map[string]uuid.UUID{"Demo Owner": users.Owner.ID, "Network Admin": users.Admin.ID},
		startTime:     time.Now(),
	}
	clock := func() time.Time { return s.startTime.Add(-time.Duration(s.currentAge)) }
	s.writer = changefeed.NewWriter(db, changefeed.DiscardPublisher{}, clock)
	s.Services = app.NewServices(app.Dependencies{DB: db, Clock: clock, Publisher: changefeed.DiscardPublisher{}, AssignmentNotifier: ticket.DiscardNotifier{}})
	return s
}

func (s *seeder) createMissingUsers(displayNames []string) error {
	for _, displayName := range displayNames {
		if _, exists := s.userIDsByName[displayName]; exists {
			continue
		}
		email := strings.ReplaceAll(model.FoldText(displayName), " ", ".") + "@example.com"
		user := model.User{ID: model.GenerateID(), Email: email, DisplayName: displayName}
		if err := s.DB.Create(&user).Error; err != nil {
			return err
		}
		s.userIDsByName[displayName] = user.ID
	}
	return nil
}

// formatDay returns the date that is dayOffset days from today.
func (s *seeder) formatDay(dayOffset int) string {
	return s.startTime.AddDate(0, 0, dayOffset).Format(time.DateOnly)
}
