package database

import (
	"context"
	"database/sql"
	"errors"
	"reflect"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"deskrover/server/api"
	"deskrover/server/internal/apperror"
)

// FindRecord returns the workspace's row with the given ID, or a not_found rejection.
func FindRecord[T any](db *gorm.DB, workspaceID, id uuid.UUID) (*T, error) {
	var record T
	err := db.Where("workspace_id = ? AND id = ?", workspaceID, id).Take(&record).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil, apperror.New(api.ErrorCodeNotFound, "no %s has id %s", reflect.TypeFor[T]().Name(), id)
	}
	if err != nil {
		return nil, err
	}
	return &record, nil
}

// FindReference is FindRecord for an ID in a request body: a missing row is a validation error of field.
func FindReference[T any](db *gorm.DB, workspaceID, id uuid.UUID, field string) (*T, error) {
	record, err := FindRecord[T](db, workspaceID, id)
	if apperror.HasCode(err, api.ErrorCodeNotFound) {
		return nil, apperror.NewFieldError(field, apperror.RuleUnknownReference)
	}
	return record, err
}

// FilterIfSet adds condition to query, with *value as its parameter, unless value is nil.
func FilterIfSet[T any](query *gorm.DB, condition string, value *T) *gorm.DB {
	if value == nil {
		return query
	}
	return query.Where(condition, *value)
}

// ReadSnapshot runs read in a read-only transaction, so that all its queries see one state.
func ReadSnapshot[T any](ctx context.Context, db *gorm.DB, read func(snapshot *gorm.DB) (T, error)) (T, error) {
	var result T
	err := db.WithContext(ctx).Transaction(func(snapshot *gorm.DB) (err error) {
		result, err = read(snapshot)
		return err
	}, &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true})
	return result, err
}
