package model

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"deskrover/server/api"
)

// File is an image or attachment of a ticket, or a document of an asset.
type File struct {
	ID          uuid.UUID
	WorkspaceID uuid.UUID
	ParentType  api.FileParentType
	ParentID    uuid.UUID
	Kind        api.FileKind
	FileName    string
	MimeType    string
	SizeBytes   int
	SHA256      string
	ChunkCount  int
	UploadedBy  uuid.UUID
	// UploadedAt is the start of the upload.
	UploadedAt time.Time
	State      api.FileState
	// Verified means that the chunks match SHA256. From then on they never change.
	Verified bool
}

// FileChunk is a decoded part of a file's content.
type FileChunk struct {
	FileID     uuid.UUID `gorm:"primaryKey"`
	ChunkIndex int       `gorm:"primaryKey;autoIncrement:false"`
	Data       []byte
}

// FileThumbnail is the stored JPEG thumbnail of a file.
type FileThumbnail struct {
	FileID uuid.UUID `gorm:"primaryKey"`
	Data   []byte
}

// PreloadFiles makes a ticket or asset query load the ready files, oldest first.
func PreloadFiles(db *gorm.DB) *gorm.DB {
	return db.Preload("Files", func(files *gorm.DB) *gorm.DB {
		return files.Where("state = ?", api.FileStateReady).Order("uploaded_at, id")
	})
}
