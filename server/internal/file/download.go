package file

import (
	"cmp"
	"context"
	"database/sql"
	"io"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"deskrover/server/api"
	"deskrover/server/internal/apperror"
	"deskrover/server/internal/database"
	"deskrover/server/internal/model"
)

// GetReadyFile returns a file whose upload is complete.
func (s *Service) GetReadyFile(ctx context.Context, workspaceID, id uuid.UUID) (*model.File, error) {
	return database.FindRecord[model.File](s.db.WithContext(ctx).Where("state = ?", api.FileStateReady), workspaceID, id)
}

// CopyContent writes the bytes of a ready file to destination.
func (s *Service) CopyContent(ctx context.Context, file *model.File, destination io.Writer) error {
	return copyChunks(s.db.WithContext(ctx), file, destination)
}

// copyChunks holds one chunk in memory at a time.
func copyChunks(db *gorm.DB, file *model.File, destination io.Writer) error {
	rows, err := db.Model(&model.FileChunk{}).Select("data").Where("file_id = ?", file.ID).Order("chunk_index").Rows()
	if err != nil {
		return err
	}
	defer rows.Close()
	for range file.ChunkCount {
		if !rows.Next() {
			return cmp.Or[error](rows.Err(), apperror.New(api.ErrorCodeNotFound, "file %s was deleted during the request", file.ID))
		}
		var data sql.RawBytes
		if err := rows.Scan(&data); err != nil {
			return err
		}
		if _, err := destination.Write(data); err != nil {
			return err
		}
	}
	return nil
}
