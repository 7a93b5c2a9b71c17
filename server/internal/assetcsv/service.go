// Package assetcsv imports assets from a CSV file and exports them to one.
//
// An import reads the file into a source, compares each row with the stored
// inventory to make a plan, and then either reports that plan or saves it.
package assetcsv

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"deskrover/server/api"
	"deskrover/server/internal/changefeed"
	"deskrover/server/internal/database"
	"deskrover/server/internal/optional"
)

// Service holds the import and the export of assets.
type Service struct {
	db     *gorm.DB
	writer *changefeed.Writer
}

// NewService returns a Service.
func NewService(db *gorm.DB, writer *changefeed.Writer) *Service {
	return &Service{db: db, writer: writer}
}

// ImportRequest is a CSV file and the way to import it.
type ImportRequest struct {
	Content []byte
	Options api.ImportOptions
	// IsDryRun returns the result without writing.
	IsDryRun bool
}

// ImportAssets creates and updates assets, matched by inventory number, in one transaction.
// A faulty row rejects the whole file unless the request is a dry run or skips faulty rows.
func (s *Service) ImportAssets(ctx context.Context, actor changefeed.Actor, request ImportRequest) (api.ImportResult, error) {
	source, err := readSource(request.Content, request.Options)
	if err != nil {
		return api.ImportResult{}, err
	}
	var plan *importPlan
	if request.IsDryRun {
		plan, err = database.ReadSnapshot(ctx, s.db, func(snapshot *gorm.DB) (*importPlan, error) {
			return loadPlan(snapshot, actor.WorkspaceID, source)
		})
	} else {
		plan, err = s.writeImport(ctx, actor, source)
	}
	if err != nil {
		return api.ImportResult{}, err
	}
	return buildResult(source, plan), nil
}

func (s *Service) writeImport(ctx context.Context, actor changefeed.Actor, source *importSource) (*importPlan, error) {
	var plan *importPlan
	// A replayed key would skip the plan. The import needs no key, because a repeat changes nothing.
	err := changefeed.RunWriteWithoutResult(ctx, s.writer, actor.WithoutIdempotencyKey(), func(tx *changefeed.Transaction) (err error) {
		if plan, err = loadPlan(tx.DB, tx.WorkspaceID, source); err != nil {
			return err
		}
		if plan.faultyRowCount > 0 && !optional.GetOrDefault(source.options.SkipFaultyRows, false) {
			return newFaultyRowsError(plan)
		}
		return savePlan(tx, plan)
	})
	return plan, err
}

func loadPlan(db *gorm.DB, workspaceID uuid.UUID, source *importSource) (*importPlan, error) {
	inventory, err := loadInventory(db, workspaceID)
	if err != nil {
		return nil, err
	}
	return planImport(source, inventory)
}
