package seed

import (
	"context"
	"crypto/sha256"
	"fmt"
	"path"
	"slices"

	"github.com/google/uuid"

	"deskrover/server/api"
	"deskrover/server/internal/changefeed"
	"deskrover/server/internal/file"
	"deskrover/server/internal/model"
)

var mimeTypesByExtension = map[string]string{".jpg": "image/jpeg", ".pdf": "application/pdf", ".txt": "text/plain"}

type fileTarget struct {
	parentType api.FileParentType
	parentID   uuid.UUID
	kind       api.FileKind
}

func (s *seeder) uploadFiles(ctx context.Context, actor changefeed.Actor, target fileTarget, fileNames []string) error {
	for _, fileName := range fileNames {
		if err := s.uploadFile(ctx, actor, target, fileName); err != nil {
			return fmt.Errorf("file %q: %w", fileName, err)
		}
	}
	return nil
}

func (s *seeder) uploadFile(ctx context.Context, actor changefeed.Actor, target fileTarget, fileName string) error {
	content, err := dataFiles.ReadFile(path.Join(filesDirectory, fileName))
	if err != nil {
		return err
	}
	fileID := model.GenerateID()
	_, err = s.Files.CreateFile(ctx, actor, api.FileCreate{
		ID:         &fileID,
		ParentType: target.parentType,
		ParentID:   target.parentID,
		Kind:       target.kind,
		FileName:   fileName,
		MimeType:   mimeTypesByExtension[path.Ext(fileName)],
		SizeBytes:  len(content),
		Sha256:     fmt.Sprintf("%x", sha256.Sum256(content)),
	})
	if err != nil {
		return err
	}
	for index, chunk := range slices.Collect(slices.Chunk(content, file.ChunkSizeBytes)) {
		if err := s.Files.PutChunk(ctx, actor, fileID, index, chunk); err != nil {
			return err
		}
	}
	_, err = s.Files.CompleteFile(ctx, actor, fileID)
	return err
}
