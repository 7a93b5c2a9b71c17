// Package changefeed holds the one path by which a workspace is written, and
// the feed from which phones read the resulting changes.
package changefeed

import (
	"context"
	"database/sql"
	"errors"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"deskrover/server/api"
	"deskrover/server/internal/apperror"
	"deskrover/server/internal/database"
	"deskrover/server/internal/model"
)

// Clock returns the current time.
type Clock func() time.Time

// Publisher announces a committed revision. Delivery is best effort, so an
// implementation logs its own failures, and it must return quickly.
type Publisher interface {
	PublishRevision(ctx context.Context, workspaceID uuid.UUID, revision int64)
}

// Actor is the user who makes a request, and the workspace that it addresses.
type Actor struct {
	WorkspaceID uuid.UUID
	UserID      uuid.UUID
	// IdempotencyKey is empty for a write that may be applied again.
	IdempotencyKey string
	// RequestHash is the SHA-256 that tells a repeated request from a reused key.
	RequestHash []byte
}

// WithoutIdempotencyKey is for a write that is repeatable by itself, and whose
// response is not a record that a stored key could return.
func (a Actor) WithoutIdempotencyKey() Actor {
	return Actor{WorkspaceID: a.WorkspaceID, UserID: a.UserID}
}

// ResolveID is model.ResolveID for a create that is repeatable by its ID. It derives
// a missing ID from the idempotency key, so that the key makes it repeatable too.
func (a Actor) ResolveID(suppliedID *uuid.UUID) uuid.UUID {
	if suppliedID == nil && a.IdempotencyKey != "" {
		return uuid.NewSHA1(a.UserID, []byte(a.WorkspaceID.String()+a.IdempotencyKey))
	}
	return model.ResolveID(suppliedID)
}

// LoadFunc reads a record of a workspace, or returns a not_found rejection.
type LoadFunc[T any] func(db *gorm.DB, workspaceID, id uuid.UUID) (*T, error)

// Writer runs write transactions.
type Writer struct {
	db        *gorm.DB
	publisher Publisher
	clock     Clock
}

// NewWriter returns a Writer that dates its transactions by clock.
func NewWriter(db *gorm.DB, publisher Publisher, clock Clock) *Writer {
	return &Writer{db: db, publisher: publisher, clock: clock}
}

// RunWriteTransaction locks the actor's workspace, checks membership and runs
// apply. It then gives each record that apply marked a new revision, commits
// and publishes the revision. An error from apply undoes its writes.
//
// For a repeated idempotency key, apply does not run: the result is the first
// request's rejection, or its record as load reads it now, or nil if that is gone.
func RunWriteTransaction[T model.Record](
	ctx context.Context, writer *Writer, actor Actor, load LoadFunc[T], apply func(tx *Transaction) (*T, error),
) (*T, error) {
	var tx *Transaction
	var result outcome[T]
	// Under READ COMMITTED, every query after the lock sees all earlier writes.
	err := writer.db.WithContext(ctx).Transaction(func(db *gorm.DB) (err error) {
		if tx, err = lockWorkspace(db, actor, writer.clock); err != nil {
			return err
		}
		write := func() (*T, error) { return applyAndSaveChanges(tx, apply) }
		if actor.IdempotencyKey == "" {
			result.record, err = write()
		} else {
			result, err = writeOnce(tx, load, write)
		}
		return err
	}, &sql.TxOptions{Isolation: sql.LevelReadCommitted})
	if err != nil {
		return nil, err
	}
	if result.rejection != nil {
		return nil, result.rejection
	}
	if tx.hasChanges() {
		writer.publisher.PublishRevision(ctx, actor.WorkspaceID, tx.Workspace.Revision)
	}
	for _, callback := range tx.commitCallbacks {
		callback()
	}
	return result.record, nil
}

// RunWriteWithoutResult is RunWriteTransaction for a write that returns no record, such as a delete.
func RunWriteWithoutResult(ctx context.Context, writer *Writer, actor Actor, apply func(tx *Transaction) error) error {
	_, err := RunWriteTransaction(ctx, writer, actor, nil, func(tx *Transaction) (*model.Record, error) {
		return nil, apply(tx)
	})
	return err
}

func applyAndSaveChanges[T any](tx *Transaction, apply func(tx *Transaction) (*T, error)) (*T, error) {
	record, err := apply(tx)
	if database.IsDuplicateKey(err) {
		return nil, apperror.New(api.ErrorCodeAlreadyExists, "a record with the supplied id already exists")
	}
	if err != nil {
		return nil, err
	}
	return record, tx.saveChanges()
}

// FindMember returns a user's current membership, or a workspace_not_found rejection.
func FindMember(db *gorm.DB, workspaceID, userID uuid.UUID) (*model.Member, error) {
	var member model.Member
	err := db.Where("workspace_id = ? AND user_id = ? AND removed_at IS NULL", workspaceID, userID).Take(&member).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil, apperror.New(api.ErrorCodeWorkspaceNotFound, "user %s has no workspace with id %s", userID, workspaceID)
	}
	if err != nil {
		return nil, err
	}
	return &member, nil
}
