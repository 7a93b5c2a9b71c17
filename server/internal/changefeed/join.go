package changefeed

import (
	"context"
	"database/sql"

	"gorm.io/gorm"

	"deskrover/server/internal/model"
)

// RunJoinTransaction is the write transaction of a user who is not yet a member.
// addMember runs under the workspace lock and must store the actor's membership.
func RunJoinTransaction(ctx context.Context, writer *Writer, actor Actor, addMember func(db *gorm.DB) error) error {
	var tx *Transaction
	err := writer.db.WithContext(ctx).Transaction(func(db *gorm.DB) (err error) {
		if err := db.Exec("SELECT id FROM workspaces WHERE id = ? FOR UPDATE", actor.WorkspaceID).Error; err != nil {
			return err
		}
		if err := addMember(db); err != nil {
			return err
		}
		if tx, err = lockWorkspace(db, actor, writer.clock); err != nil {
			return err
		}
		tx.MarkChanged(&model.Member{UserID: actor.UserID})
		return tx.saveChanges()
	}, &sql.TxOptions{Isolation: sql.LevelReadCommitted})
	if err != nil {
		return err
	}
	writer.publisher.PublishRevision(ctx, actor.WorkspaceID, tx.Workspace.Revision)
	return nil
}
