package changefeed

import (
	"bytes"
	"errors"

	"gorm.io/gorm"

	"deskrover/server/api"
	"deskrover/server/internal/apperror"
	"deskrover/server/internal/model"
)

const savepointName = "before_write"

// outcome is the answer to a write. A rejection is kept apart from an error,
// because the transaction that stores it must commit.
type outcome[T model.Record] struct {
	record    *T
	rejection *apperror.Error
}

// writeOnce runs write and stores its outcome, unless the idempotency key already has one.
func writeOnce[T model.Record](tx *Transaction, load LoadFunc[T], write func() (*T, error)) (outcome[T], error) {
	var storedKey model.IdempotencyKey
	err := tx.DB.Where("workspace_id = ? AND user_id = ? AND request_key = ?", tx.WorkspaceID, tx.UserID, tx.IdempotencyKey).
		Take(&storedKey).Error
	if err == nil {
		record, err := replayOutcome(tx, storedKey, load)
		return outcome[T]{record: record}, err
	}
	if !errors.Is(err, gorm.ErrRecordNotFound) {
		return outcome[T]{}, err
	}

	if err := tx.DB.SavePoint(savepointName).Error; err != nil {
		return outcome[T]{}, err
	}
	record, err := write()
	rejection, isRejected := errors.AsType[*apperror.Error](err)
	if isRejected {
		err = tx.DB.RollbackTo(savepointName).Error
	}
	if err != nil {
		return outcome[T]{}, err
	}
	result := outcome[T]{record: record, rejection: rejection}
	return result, storeOutcome(tx, result)
}

func storeOutcome[T model.Record](tx *Transaction, result outcome[T]) error {
	key := model.IdempotencyKey{
		WorkspaceID: tx.WorkspaceID,
		UserID:      tx.UserID,
		RequestKey:  tx.IdempotencyKey,
		RequestHash: tx.RequestHash,
	}
	if result.record != nil {
		key.RecordID = new((*result.record).RecordKey().ID)
	}
	if result.rejection != nil {
		key.ErrorCode = &result.rejection.Code
		key.FieldErrors = result.rejection.FieldErrors
		for _, ticket := range result.rejection.BlockingTickets {
			key.BlockingTicketIDs = append(key.BlockingTicketIDs, ticket.ID)
		}
		if result.rejection.CurrentRecord != nil {
			key.RecordID = new(result.rejection.CurrentRecord.RecordKey().ID)
		}
	}
	return tx.DB.Create(&key).Error
}

func replayOutcome[T model.Record](tx *Transaction, key model.IdempotencyKey, load LoadFunc[T]) (record *T, err error) {
	if !bytes.Equal(key.RequestHash, tx.RequestHash) {
		return nil, apperror.New(api.ErrorCodeIdempotencyKeyReused, "Idempotency-Key %q was used for a different request", key.RequestKey)
	}
	if key.RecordID != nil {
		record, err = load(tx.DB, tx.WorkspaceID, *key.RecordID)
		if err != nil && !apperror.HasCode(err, api.ErrorCodeNotFound) {
			return nil, err
		}
	}
	if key.ErrorCode == nil {
		return record, nil
	}
	rejection := apperror.New(*key.ErrorCode, "the request with Idempotency-Key %q was rejected before", key.RequestKey)
	rejection.FieldErrors = key.FieldErrors
	if record != nil {
		rejection.CurrentRecord = any(record).(model.Record)
	}
	if err := findByIDs(tx.DB.Order("number"), "id", key.BlockingTicketIDs, &rejection.BlockingTickets); err != nil {
		return nil, err
	}
	return nil, rejection
}
