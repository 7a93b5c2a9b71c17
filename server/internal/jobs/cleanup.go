package jobs

import (
	"context"
	"errors"
	"time"

	"gorm.io/gorm"

	"deskrover/server/internal/file"
	"deskrover/server/internal/model"
)

// DeleteExpiredRows deletes unfinished uploads, and the rows that queries already ignore because they have expired.
func DeleteExpiredRows(ctx context.Context, db *gorm.DB, now time.Time) error {
	err := file.DeleteUnfinishedUploads(ctx, db, now)
	for _, table := range []any{
		&model.AttemptCounter{}, &model.AuthorizationCode{}, &model.EmailCode{}, &model.Invitation{}, &model.Mail{}, &model.Session{},
	} {
		err = errors.Join(err, db.WithContext(ctx).Where("expires_at <= ?", now).Delete(table).Error)
	}
	return err
}
