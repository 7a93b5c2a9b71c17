package masterdata

import (
	"github.com/google/uuid"

	"deskrover/server/api"
	"deskrover/server/internal/apperror"
	"deskrover/server/internal/changefeed"
	"deskrover/server/internal/database"
	"deskrover/server/internal/model"
)

const ruleBeforeStart = "before_start"

// CheckReference returns a validation error of field unless id is nil or names a T of the workspace.
func CheckReference[T any](tx *changefeed.Transaction, id *uuid.UUID, field string) error {
	if id == nil {
		return nil
	}
	_, err := database.FindReference[T](tx.DB, tx.WorkspaceID, *id, field)
	return err
}

// CheckCategory is CheckReference for a category of the given kind.
func CheckCategory(tx *changefeed.Transaction, id *uuid.UUID, kind api.CategoryKind, field string) error {
	if id == nil {
		return nil
	}
	_, err := database.FindReference[model.Category](tx.DB.Where("kind = ?", kind), tx.WorkspaceID, *id, field)
	return err
}

// CheckDateRange returns a validation error of endField if end is before start. Either may be nil.
func CheckDateRange(start, end *model.Date, endField string) error {
	if start != nil && end != nil && *end < *start {
		return apperror.NewFieldError(endField, ruleBeforeStart)
	}
	return nil
}

type foreignKey struct {
	table, column string
}

// checkUnused returns a record_in_use rejection if a row refers to id through one of foreignKeys.
func checkUnused(tx *changefeed.Transaction, id uuid.UUID, foreignKeys []foreignKey) error {
	for _, key := range foreignKeys {
		var referringIDs []uuid.UUID
		if err := tx.DB.Table(key.table).Where(key.column+" = ?", id).Limit(1).Pluck("id", &referringIDs).Error; err != nil {
			return err
		}
		if len(referringIDs) > 0 {
			return apperror.New(api.ErrorCodeRecordInUse, "record %s is in use by %s", id, key.table)
		}
	}
	return nil
}
