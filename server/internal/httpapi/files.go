package httpapi

import (
	"bytes"
	"context"
	"mime"
	"strings"

	"github.com/gofiber/fiber/v3"

	"deskrover/server/api"
	"deskrover/server/internal/file"
	"deskrover/server/internal/model"
)

func (h *handler) CreateFile(ctx context.Context, request api.CreateFileRequestObject) (api.CreateFileResponseObject, error) {
	upload, err := h.Files.CreateFile(ctx, getActor(ctx), *request.Body)
	if err != nil {
		return nil, err
	}
	if upload.IsNew {
		return api.CreateFile201JSONResponse(convertUpload(upload)), nil
	}
	return api.CreateFile200JSONResponse(convertUpload(upload)), nil
}

func (h *handler) PutFileChunk(ctx context.Context, request api.PutFileChunkRequestObject) (api.PutFileChunkResponseObject, error) {
	return api.PutFileChunk204Response{}, h.Files.PutChunk(ctx, getActor(ctx), request.FileID, request.Index, request.Body.Data)
}

func (h *handler) CompleteFile(ctx context.Context, request api.CompleteFileRequestObject) (api.CompleteFileResponseObject, error) {
	record, err := h.Files.CompleteFile(ctx, getActor(ctx), request.FileID)
	if err != nil {
		return nil, err
	}
	return api.CompleteFile200JSONResponse(convertFile(record)), nil
}

func (h *handler) DeleteFile(ctx context.Context, request api.DeleteFileRequestObject) (api.DeleteFileResponseObject, error) {
	return api.DeleteFile204Response{}, h.Files.DeleteFile(ctx, getActor(ctx), request.FileID)
}

func (h *handler) GetFileContent(ctx context.Context, request api.GetFileContentRequestObject) (api.GetFileContentResponseObject, error) {
	record, err := h.Files.GetReadyFile(ctx, getActor(ctx).WorkspaceID, request.FileID)
	if err != nil {
		return nil, err
	}
	return fileContentResponse{files: h.Files, record: record}, nil
}

func (h *handler) GetFileThumbnail(ctx context.Context, request api.GetFileThumbnailRequestObject) (api.GetFileThumbnailResponseObject, error) {
	thumbnail, err := h.Files.GetThumbnail(ctx, getActor(ctx).WorkspaceID, request.FileID)
	if err != nil {
		return nil, err
	}
	return api.GetFileThumbnail200ImageJpegResponse{Body: bytes.NewReader(thumbnail), ContentLength: int64(len(thumbnail))}, nil
}

// fileContentResponse writes the chunks straight into Fiber's buffer. The generated
// response takes a reader, which would hold a second copy of the file.
type fileContentResponse struct {
	files  *file.Service
	record *model.File
}

func (r fileContentResponse) VisitGetFileContentResponse(c fiber.Ctx) error {
	if err := r.files.CopyContent(c.Context(), r.record, c); err != nil {
		return err
	}
	c.Set(fiber.HeaderContentType, sanitizeMediaType(r.record.MimeType))
	// As an attachment, an upload is never rendered on the origin of the login pages.
	c.Set(fiber.HeaderContentDisposition, mime.FormatMediaType("attachment", map[string]string{"filename": r.record.FileName}))
	return nil
}

// sanitizeMediaType makes a client's mimeType safe for the Content-Type header.
func sanitizeMediaType(mimeType string) string {
	mediaType, parameters, err := mime.ParseMediaType(mimeType)
	if err != nil || !strings.Contains(mediaType, "/") {
		return fiber.MIMEOctetStream
	}
	return mime.FormatMediaType(mediaType, parameters)
}

func convertUpload(upload *file.Upload) api.FileUpload {
	record := convertFile(upload.File)
	return api.FileUpload{
		ID:                   record.ID,
		ParentType:           record.ParentType,
		ParentID:             record.ParentID,
		Kind:                 record.Kind,
		FileName:             record.FileName,
		MimeType:             record.MimeType,
		SizeBytes:            record.SizeBytes,
		Sha256:               record.Sha256,
		ChunkCount:           record.ChunkCount,
		UploadedBy:           record.UploadedBy,
		UploadedAt:           record.UploadedAt,
		State:                record.State,
		ReceivedChunkIndexes: upload.ReceivedChunkIndexes,
	}
}
