package file

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"deskrover/server/api"
	"deskrover/server/internal/apperror"
	"deskrover/server/internal/changefeed"
	"deskrover/server/internal/model"
)

// Upload is a file with the chunks that the server already has.
type Upload struct {
	File                 *model.File
	ReceivedChunkIndexes []int
	IsNew                bool
}

// CreateFile starts an upload. For a known ID it returns that upload, so that a retry resumes.
func (s *Service) CreateFile(ctx context.Context, actor changefeed.Actor, request api.FileCreate) (*Upload, error) {
	if err := checkFileRequest(request); err != nil {
		return nil, err
	}
	file := &model.File{
		ID:          actor.ResolveID(request.ID),
		WorkspaceID: actor.WorkspaceID,
		ParentType:  request.ParentType,
		ParentID:    request.ParentID,
		Kind:        request.Kind,
		FileName:    request.FileName,
		MimeType:    request.MimeType,
		SizeBytes:   request.SizeBytes,
		SHA256:      request.Sha256,
		ChunkCount:  (request.SizeBytes + ChunkSizeBytes - 1) / ChunkSizeBytes,
		UploadedBy:  actor.UserID,
		State:       api.FileStateUploading,
	}
	var upload *Upload
	err := changefeed.RunWriteWithoutResult(ctx, s.writer, actor.WithoutIdempotencyKey(), func(tx *changefeed.Transaction) error {
		knownFile, err := findVisibleFile(tx.DB, actor, file.ID)
		if apperror.HasCode(err, api.ErrorCodeNotFound) {
			upload = &Upload{File: file, IsNew: true}
			return insertFile(tx, file)
		}
		if err != nil {
			return err
		}
		upload, err = resumeUpload(tx.DB, knownFile, request)
		return err
	})
	return upload, err
}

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

func checkFileRequest(request api.FileCreate) error {
	isDocument := request.Kind == api.FileKindDocument
	switch {
	case request.SizeBytes > MaxSizeBytes:
		return apperror.New(api.ErrorCodePayloadTooLarge, "sizeBytes is %d: the limit is %d", request.SizeBytes, MaxSizeBytes)
	case request.SizeBytes < 1:
		return apperror.NewFieldError("sizeBytes", "min=1")
	case request.ParentType == api.FileParentTypeAsset && !isDocument:
		return apperror.NewFieldError("kind", "oneof=document")
	case request.ParentType == api.FileParentTypeTicket && isDocument:
		return apperror.NewFieldError("kind", "oneof=image attachment")
	default:
		return nil
	}
}

func insertFile(tx *changefeed.Transaction, file *model.File) error {
	if _, err := findWritableParent(tx, file); err != nil {
		return err
	}
	if err := checkFileCount(tx, file.ParentType, file.ParentID); err != nil {
		return err
	}
	file.UploadedAt = tx.Now
	return tx.DB.Create(file).Error
}

func resumeUpload(db *gorm.DB, file *model.File, request api.FileCreate) (*Upload, error) {
	if file.ParentID != request.ParentID || file.SHA256 != request.Sha256 || file.SizeBytes != request.SizeBytes {
		return nil, apperror.New(api.ErrorCodeAlreadyExists, "file %s exists with another parentId, sizeBytes or sha256", file.ID)
	}
	indexes, err := listChunkIndexes(db, file.ID)
	return &Upload{File: file, ReceivedChunkIndexes: indexes}, err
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
