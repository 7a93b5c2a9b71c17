package changefeed

import (
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"deskrover/server/api"
	"deskrover/server/internal/apperror"
	"deskrover/server/internal/database"
	"deskrover/server/internal/model"
)

const changeBatchSize = 1000

// Transaction is a write that holds the lock of its workspace.
type Transaction struct {
	Actor
	// DB runs queries in the transaction. GORM sets CreatedAt and UpdatedAt to Now.
	DB *gorm.DB
	// Workspace is the locked row. It is saved when a change has been marked.
	Workspace model.Workspace
	// Role is the actor's role.
	Role api.Role
	// Now is the time at which the lock was acquired.
	Now time.Time

	initialRevision int64
	changes         []model.Change
	commitCallbacks []func()
}

func lockWorkspace(db *gorm.DB, actor Actor, clock Clock) (*Transaction, error) {
	tx := &Transaction{Actor: actor}
	// An unknown workspace has no member, so FindMember rejects it.
	err := db.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).
		Where("id = ?", actor.WorkspaceID).Find(&tx.Workspace).Error
	if err != nil {
		return nil, err
	}
	member, err := FindMember(db, actor.WorkspaceID, actor.UserID)
	if err != nil {
		return nil, err
	}
	tx.Role = member.Role
	tx.Now = database.NormalizeTime(clock())
	tx.DB = db.Session(&gorm.Session{NowFunc: func() time.Time { return tx.Now }})
	tx.initialRevision = tx.Workspace.Revision
	return tx, nil
}

// RequireOwner returns a forbidden rejection unless role is owner.
func RequireOwner(role api.Role) error {
	if role != api.RoleOwner {
		return apperror.New(api.ErrorCodeForbidden, "role is %q, but the request requires %q", role, api.RoleOwner)
	}
	return nil
}

// MarkChanged puts record, a pointer to a model in its final state, into the feed.
func (tx *Transaction) MarkChanged(record model.Record) {
	tx.changes = append(tx.changes, tx.createChange(record))
}

// MarkDeleted puts the deletion of record, a pointer to a model, into the feed.
func (tx *Transaction) MarkDeleted(record model.Record) {
	change := tx.createChange(record)
	change.Deleted = true
	tx.changes = append(tx.changes, change)
}

// MarkWorkspaceChanged announces an edit of tx.Workspace, which is part of every feed page.
func (tx *Transaction) MarkWorkspaceChanged() {
	tx.Workspace.Revision++
}

// RunAfterCommit runs callback once the write has been accepted and committed.
func (tx *Transaction) RunAfterCommit(callback func()) {
	tx.commitCallbacks = append(tx.commitCallbacks, callback)
}

func (tx *Transaction) createChange(record model.Record) model.Change {
	tx.Workspace.Revision++
	key := record.RecordKey()
	change := model.Change{WorkspaceID: tx.WorkspaceID, Resource: key.Resource, RecordID: key.ID, Revision: tx.Workspace.Revision}
	switch record := record.(type) {
	case *model.Ticket:
		change.ClosedAt = record.ClosedAt
	case *model.SavedQuery:
		change.OwnerID = &record.OwnerID
	}
	return change
}

func (tx *Transaction) hasChanges() bool {
	return tx.Workspace.Revision != tx.initialRevision
}

func (tx *Transaction) saveChanges() error {
	if !tx.hasChanges() {
		return nil
	}
	if err := tx.DB.Clauses(clause.OnConflict{UpdateAll: true}).CreateInBatches(tx.changes, changeBatchSize).Error; err != nil {
		return err
	}
	return tx.DB.Select("name", "currency", "next_ticket_no", "revision").Updates(&tx.Workspace).Error
}
