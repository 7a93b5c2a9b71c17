// Package versioned holds the create, update and delete steps that
// master data, saved queries and assets share.
package versioned

import (
	"context"

	"github.com/google/uuid"

	"deskrover/server/internal/apperror"
	"deskrover/server/internal/changefeed"
	"deskrover/server/internal/model"
)

// Pointer is *T for a model T that embeds model.Versioning.
type Pointer[T any] interface {
	*T
	model.Record
	GetVersion() int
	AdvanceVersion(userID uuid.UUID)
}

// Store writes the records of one model, each in its own write transaction.
type Store[T model.Record, P Pointer[T]] struct {
	writer *changefeed.Writer
	load   changefeed.LoadFunc[T]
}

// NewStore returns a Store that reads records with load.
func NewStore[T model.Record, P Pointer[T]](writer *changefeed.Writer, load changefeed.LoadFunc[T]) Store[T, P] {
	return Store[T, P]{writer: writer, load: load}
}

// Create inserts the record that build returns, as version 1.
func (s Store[T, P]) Create(
	ctx context.Context, actor changefeed.Actor, build func(tx *changefeed.Transaction) (*T, error),
) (*T, error) {
	return changefeed.RunWriteTransaction(ctx, s.writer, actor, s.load, func(tx *changefeed.Transaction) (*T, error) {
		record, err := build(tx)
		if err != nil {
			return nil, err
		}
		P(record).AdvanceVersion(tx.UserID)
		if err := tx.DB.Create(record).Error; err != nil {
			return nil, err
		}
		tx.MarkChanged(P(record))
		return record, nil
	})
}

// Update rejects a stale version, and otherwise saves the changes that edit makes as the next version.
func (s Store[T, P]) Update(
	ctx context.Context, actor changefeed.Actor, id uuid.UUID, version int, edit func(tx *changefeed.Transaction, record *T) error,
) (*T, error) {
	return changefeed.RunWriteTransaction(ctx, s.writer, actor, s.load, func(tx *changefeed.Transaction) (*T, error) {
		record, err := s.load(tx.DB, tx.WorkspaceID, id)
		if err != nil {
			return nil, err
		}
		if err := apperror.CheckVersion(P(record), P(record).GetVersion(), version); err != nil {
			return nil, err
		}
		if err := edit(tx, record); err != nil {
			return nil, err
		}
		P(record).AdvanceVersion(tx.UserID)
		// Without Select, GORM skips the fields that edit cleared.
		if err := tx.DB.Select("*").Updates(record).Error; err != nil {
			return nil, err
		}
		tx.MarkChanged(P(record))
		return record, nil
	})
}

// Delete removes a record. Each beforeDelete step may reject that, or remove what depends on the record.
func (s Store[T, P]) Delete(
	ctx context.Context, actor changefeed.Actor, id uuid.UUID, beforeDelete ...func(tx *changefeed.Transaction, record *T) error,
) error {
	return changefeed.RunWriteWithoutResult(ctx, s.writer, actor, func(tx *changefeed.Transaction) error {
		record, err := s.load(tx.DB, tx.WorkspaceID, id)
		if err != nil {
			return err
		}
		for _, runStep := range beforeDelete {
			if err := runStep(tx, record); err != nil {
				return err
			}
		}
		tx.MarkDeleted(P(record))
		return tx.DB.Delete(record).Error
	})
}
