package file

import (
	"context"

	"gorm.io/gorm"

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

func checkFileRequest(request api.FileCreate) error {
	isDocument := request.Kind == api.FileKindDocument
	switch {
	case request.SizeBytes > maxSizeBytes:
		return apperror.New(api.ErrorCodePayloadTooLarge, "sizeBytes is %d: the limit is %d", request.SizeBytes, maxSizeBytes)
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
