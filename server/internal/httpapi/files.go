package httpapi

import (
	"bytes"
	"context"
	"mime"
	"strings"

	"github.com/gofiber/fiber/v3"

	"deskrover/server/api"
	"deskrover/server/internal/file"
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
	record, content, err := h.Files.ReadContent(ctx, request.WorkspaceID, request.FileID)
	if err != nil {
		return nil, err
	}
	return api.GetFileContent200AsteriskResponse{
		Body:          bytes.NewReader(content),
		Headers:       api.GetFileContent200ResponseHeaders{ContentDisposition: formatContentDisposition(record.FileName)},
		ContentType:   sanitizeMediaType(record.MimeType),
		ContentLength: int64(len(content)),
	}, nil
}

func (h *handler) GetFileThumbnail(ctx context.Context, request api.GetFileThumbnailRequestObject) (api.GetFileThumbnailResponseObject, error) {
	thumbnail, err := h.Files.GetThumbnail(ctx, request.WorkspaceID, request.FileID)
	if err != nil {
		return nil, err
	}
	return api.GetFileThumbnail200ImageJpegResponse{Body: bytes.NewReader(thumbnail), ContentLength: int64(len(thumbnail))}, nil
}

// formatContentDisposition always says attachment, so that a browser never renders an upload on the login's origin.
func formatContentDisposition(fileName string) string {
	return mime.FormatMediaType("attachment", map[string]string{"filename": fileName})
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
