// Package file stores the files of tickets and assets as chunks in MySQL.
package file

import (
	"context"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/semaphore"
	"gorm.io/gorm"

	"deskrover/server/api"
	"deskrover/server/internal/changefeed"
	"deskrover/server/internal/database"
	"deskrover/server/internal/model"
)

const (
	maxSizeBytes = 5 << 20
	// ChunkSizeBytes is the decoded size of every chunk but the last.
	ChunkSizeBytes = 700 << 10

	unfinishedUploadLifetime = 24 * time.Hour
)

// Service holds the operations on files.
type Service struct {
	db               *gorm.DB
	writer           *changefeed.Writer
	decoderSemaphore *semaphore.Weighted
}

// NewService returns a Service.
func NewService(db *gorm.DB, writer *changefeed.Writer) *Service {
	return &Service{db: db, writer: writer, decoderSemaphore: semaphore.NewWeighted(maxConcurrentDecoderCount)}
}

// DeleteFile deletes a ready file, or cancels the actor's own upload.
func (s *Service) DeleteFile(ctx context.Context, actor changefeed.Actor, id uuid.UUID) error {
	return changefeed.RunWriteWithoutResult(ctx, s.writer, actor, func(tx *changefeed.Transaction) error {
		file, err := findVisibleFile(tx.DB, actor, id)
		if err != nil {
			return err
		}
		if file.State != api.FileStateReady {
			return tx.DB.Delete(file).Error
		}
		parent, err := findWritableParent(tx, file)
		if err != nil {
			return err
		}
		if err := tx.DB.Delete(file).Error; err != nil {
			return err
		}
		if ticket, ok := parent.(*model.Ticket); ok {
			event := model.TicketEvent{Type: api.TicketEventTypeFileRemoved, OldValue: &file.FileName}
			if err := tx.DB.Create(new(ticket.CompleteEvent(event, tx.UserID, tx.Now))).Error; err != nil {
				return err
			}
		}
		return markParentChanged(tx, parent)
	})
}

// DeleteByParent deletes all files of a record that is about to be deleted, with their chunks.
func DeleteByParent(tx *changefeed.Transaction, parentType api.FileParentType, parentID uuid.UUID) error {
	return filterByParent(tx.DB, parentType, parentID).Delete(&model.File{}).Error
}

// DeleteUnfinishedUploads deletes the uploads that started more than 24 hours before now.
// They are not in the feed, so it needs no workspace lock.
func DeleteUnfinishedUploads(ctx context.Context, db *gorm.DB, now time.Time) error {
	return db.WithContext(ctx).
		Where("state = ? AND uploaded_at < ?", api.FileStateUploading, now.Add(-unfinishedUploadLifetime)).
		Delete(&model.File{}).Error
}

// findVisibleFile returns a ready file, or an unfinished upload of the actor.
func findVisibleFile(db *gorm.DB, actor changefeed.Actor, id uuid.UUID) (*model.File, error) {
	return database.FindRecord[model.File](db.Where("state = ? OR uploaded_by = ?", api.FileStateReady, actor.UserID), actor.WorkspaceID, id)
}
