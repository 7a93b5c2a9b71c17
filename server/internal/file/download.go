package file

import (
	"bytes"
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

// ReadContent returns a ready file and its bytes.
func (s *Service) ReadContent(ctx context.Context, workspaceID, id uuid.UUID) (*model.File, []byte, error) {
	db := s.db.WithContext(ctx)
	file, err := database.FindRecord[model.File](db.Where("state = ?", api.FileStateReady), workspaceID, id)
	if err != nil {
		return nil, nil, err
	}
	content := bytes.NewBuffer(make([]byte, 0, file.SizeBytes))
	if err := copyChunks(db, id, content); err != nil {
		return nil, nil, err
	}
	if content.Len() != file.SizeBytes {
		return nil, nil, apperror.New(api.ErrorCodeNotFound, "file %s was deleted during the request", id)
	}
	return file, content.Bytes(), nil
}

// copyChunks writes a file's chunks to destination, with one chunk in memory at a time.
func copyChunks(db *gorm.DB, fileID uuid.UUID, destination io.Writer) error {
	rows, err := db.Model(&model.FileChunk{}).Select("data").Where("file_id = ?", fileID).Order("chunk_index").Rows()
	if err != nil {
		return err
	}
	defer rows.Close()
	for rows.Next() {
		var data sql.RawBytes
		if err := rows.Scan(&data); err != nil {
			return err
		}
		if _, err := destination.Write(data); err != nil {
			return err
		}
	}
	return rows.Err()
}
