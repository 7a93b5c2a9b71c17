package file

import (
	"context"
	"crypto/sha256"
	"encoding/hex"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"deskrover/server/api"
	"deskrover/server/internal/apperror"
	"deskrover/server/internal/changefeed"
	"deskrover/server/internal/model"
)

// CompleteFile verifies an upload and adds it to its parent. Repeating it returns the ready file.
func (s *Service) CompleteFile(ctx context.Context, actor changefeed.Actor, id uuid.UUID) (*model.File, error) {
	if err := s.verifyContent(ctx, actor, id); err != nil {
		return nil, err
	}
	var file *model.File
	err := changefeed.RunWriteWithoutResult(ctx, s.writer, actor.WithoutIdempotencyKey(), func(tx *changefeed.Transaction) (err error) {
		// The upload can have been cancelled and started again since it was verified.
		file, err = lockFile(tx.DB.Where("verified"), actor, id)
		if err != nil || file.State == api.FileStateReady {
			return err
		}
		parent, err := findWritableParent(tx, file)
		if err != nil {
			return err
		}
		if err := tx.DB.Model(file).Update("state", api.FileStateReady).Error; err != nil {
			return err
		}
		return markParentChanged(tx, parent)
	})
	return file, err
}

// verifyContent marks the file as verified if its chunks have the declared SHA-256.
// Otherwise it deletes them, because nothing tells which of them is wrong.
func (s *Service) verifyContent(ctx context.Context, actor changefeed.Actor, id uuid.UUID) error {
	var mismatchError error
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		file, err := lockFile(tx, actor, id)
		if err != nil || file.Verified {
			return err
		}
		if err := checkAllChunksReceived(tx, file); err != nil {
			return err
		}
		hash := sha256.New()
		if err := copyChunks(tx, file, hash); err != nil {
			return err
		}
		if checksum := hex.EncodeToString(hash.Sum(nil)); checksum != file.SHA256 {
			mismatchError = apperror.New(api.ErrorCodeChecksumMismatch, "the chunks have SHA-256 %s, expected %s", checksum, file.SHA256)
			return tx.Where("file_id = ?", id).Delete(&model.FileChunk{}).Error
		}
		return tx.Model(file).Update("verified", true).Error
	})
	if err != nil {
		return err
	}
	return mismatchError
}

func checkAllChunksReceived(db *gorm.DB, file *model.File) error {
	receivedIndexes, err := listChunkIndexes(db, file.ID)
	if err != nil {
		return err
	}
	var missingIndexes []int
	for index := range file.ChunkCount {
		if !slices.Contains(receivedIndexes, index) {
			missingIndexes = append(missingIndexes, index)
		}
	}
	if missingIndexes != nil {
		return apperror.New(api.ErrorCodeUploadIncomplete, "chunk indexes %v are missing: chunkCount is %d", missingIndexes, file.ChunkCount)
	}
	return nil
}
