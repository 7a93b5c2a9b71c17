package apitest

import (
	"crypto/sha256"
	"fmt"
	"net/http"
	"slices"

	"github.com/google/uuid"

	"deskrover/server/api"
	"deskrover/server/internal/file"
)

// NewFileRequest returns the request that starts an upload of content. A document
// belongs to an asset, and any other kind to a ticket.
func NewFileRequest(parentID uuid.UUID, kind api.FileKind, fileName string, content []byte) api.FileCreate {
	parentType := api.FileParentTypeTicket
	if kind == api.FileKindDocument {
		parentType = api.FileParentTypeAsset
	}
	return api.FileCreate{
		ID:         new(uuid.New()),
		ParentType: parentType,
		ParentID:   parentID,
		Kind:       kind,
		FileName:   fileName,
		MimeType:   http.DetectContentType(content),
		SizeBytes:  len(content),
		Sha256:     fmt.Sprintf("%x", sha256.Sum256(content)),
	}
}

// PutChunk sends one chunk of a file.
func (c *Client) PutChunk(fileID uuid.UUID, index int, data []byte) *Response {
	c.t.Helper()
	return c.SendJSON(http.MethodPut, fmt.Sprintf("/files/%s/chunks/%d", fileID, index), api.FileChunk{Data: data})
}

// CompleteFile sends the last request of an upload.
func (c *Client) CompleteFile(fileID uuid.UUID) *Response {
	c.t.Helper()
	return c.SendRequest(http.MethodPost, fmt.Sprintf("/files/%s/complete", fileID), nil)
}

// UploadFile sends all requests of an upload and returns the ready file.
func (c *Client) UploadFile(request api.FileCreate, content []byte) api.FileRecord {
	c.t.Helper()
	fileID := c.CreateRecord("/files", request)
	for index, chunk := range slices.Collect(slices.Chunk(content, file.ChunkSizeBytes)) {
		RequireStatus(c.t, c.PutChunk(fileID, index, chunk), http.StatusNoContent)
	}
	return DecodeResponse[api.FileRecord](c.t, c.CompleteFile(fileID), http.StatusOK)
}
