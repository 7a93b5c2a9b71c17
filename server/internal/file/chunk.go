package file

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"deskrover/server/internal/apperror"
	"deskrover/server/internal/changefeed"
	"deskrover/server/internal/model"
)

// PutChunk stores or replaces one chunk. Once the content is verified, it changes nothing.
func (s *Service) PutChunk(ctx context.Context, actor changefeed.Actor, fileID uuid.UUID, index int, data []byte) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		file, err := lockFile(tx, actor, fileID)
		if err != nil {
			return err
		}
		if err := checkChunk(file, index, len(data)); err != nil {
			return err
		}
		if file.Verified {
			return nil
		}
		return upsertChunk(ctx, tx.Statement.ConnPool, model.FileChunk{FileID: fileID, ChunkIndex: index, Data: data})
	})
}

// upsertChunk prepares its statement, which sends the data as bytes. An interpolated
// query would have the driver escape it and MySQL parse it.
func upsertChunk(ctx context.Context, connection gorm.ConnPool, chunk model.FileChunk) error {
	statement, err := connection.PrepareContext(ctx,
		"INSERT INTO file_chunks (file_id, chunk_index, data) VALUES (?, ?, ?) ON DUPLICATE KEY UPDATE data = VALUES(data)")
	if err != nil {
		return err
	}
	defer statement.Close()
	_, err = statement.ExecContext(ctx, chunk.FileID, chunk.ChunkIndex, chunk.Data)
	return err
}

func checkChunk(file *model.File, index, byteCount int) error {
	if index < 0 || index >= file.ChunkCount {
		return apperror.NewFieldError("index", fmt.Sprintf("max=%d", file.ChunkCount-1)).
			WithMessage("chunk index %d is out of range: chunkCount is %d", index, file.ChunkCount)
	}
	if expectedByteCount := min(ChunkSizeBytes, file.SizeBytes-index*ChunkSizeBytes); byteCount != expectedByteCount {
		return apperror.NewFieldError("data", fmt.Sprintf("len=%d", expectedByteCount))
	}
	return nil
}

// lockFile serializes the work on one file's chunks, which stays outside the workspace lock.
func lockFile(tx *gorm.DB, actor changefeed.Actor, id uuid.UUID) (*model.File, error) {
	return findVisibleFile(tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}), actor, id)
}

func listChunkIndexes(db *gorm.DB, fileID uuid.UUID) ([]int, error) {
	var indexes []int
	err := db.Model(&model.FileChunk{}).Where("file_id = ?", fileID).Order("chunk_index").Pluck("chunk_index", &indexes).Error
	return indexes, err
}
