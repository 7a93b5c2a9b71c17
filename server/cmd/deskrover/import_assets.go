package main

import (
	"context"
	"fmt"
	"io"
	"os"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"deskrover/server/api"
	"deskrover/server/internal/assetcsv"
	"deskrover/server/internal/changefeed"
	"deskrover/server/internal/model"
)

func importAssets(ctx context.Context, arguments []string, stdout io.Writer) error {
	flags, err := parseImportFlags(arguments)
	if err != nil {
		return err
	}
	request := assetcsv.ImportRequest{Options: flags.options, IsDryRun: flags.isDryRun}
	if request.Content, err = readImportFile(flags.filePath); err != nil {
		return err
	}
	return runWithDatabase(ctx, func(db *gorm.DB) error {
		db = db.WithContext(ctx)
		actor, err := findImportActor(db, flags)
		if err != nil {
			return err
		}
		if request.Options.DefaultSiteID, err = findDefaultSiteID(db, actor.WorkspaceID, flags.defaultSite); err != nil {
			return err
		}
		writer := changefeed.NewWriter(db, changefeed.DiscardPublisher{}, time.Now)
		result, err := assetcsv.NewService(db, writer).ImportAssets(ctx, actor, request)
		if err != nil {
			return err
		}
		_, err = io.WriteString(stdout, formatImportResult(result, flags.isDryRun))
		return err
	})
}

// readImportFile stops one byte above the limit, which is enough for the import to reject the file.
func readImportFile(path string) ([]byte, error) {
	file, err := os.Open(path)
	if err != nil {
		return nil, err
	}
	defer file.Close()
	return io.ReadAll(io.LimitReader(file, assetcsv.MaxFileSizeBytes+1))
}

func findImportActor(db *gorm.DB, flags importFlags) (changefeed.Actor, error) {
	var members []model.Member
	err := db.Joins("JOIN users ON users.id = members.user_id").
		Joins("JOIN workspaces ON workspaces.id = members.workspace_id").
		Where("users.email = ? AND members.removed_at IS NULL", model.FoldText(flags.userEmail)).
		Where("workspaces.name = ? OR workspaces.id = ?", flags.workspace, flags.workspace).
		Find(&members).Error
	switch {
	case err != nil:
		return changefeed.Actor{}, err
	case len(members) == 0:
		return changefeed.Actor{}, fmt.Errorf("-user %q is not a member of -workspace %q", flags.userEmail, flags.workspace)
	case len(members) > 1:
		return changefeed.Actor{}, fmt.Errorf("-workspace %q is ambiguous: pass an ID, such as %s or %s",
			flags.workspace, members[0].WorkspaceID, members[1].WorkspaceID)
	default:
		return changefeed.Actor{WorkspaceID: members[0].WorkspaceID, UserID: members[0].UserID}, nil
	}
}

// findDefaultSiteID returns nil for an empty nameOrCode.
func findDefaultSiteID(db *gorm.DB, workspaceID uuid.UUID, nameOrCode string) (*uuid.UUID, error) {
	if nameOrCode == "" {
		return nil, nil
	}
	var sites []model.Site
	if err := db.Where("workspace_id = ? AND ? IN (name, code)", workspaceID, nameOrCode).Find(&sites).Error; err != nil {
		return nil, err
	}
	if len(sites) != 1 {
		return nil, fmt.Errorf("-default-site %q matches %d sites, expected 1", nameOrCode, len(sites))
	}
	return &sites[0].ID, nil
}

func formatImportResult(result api.ImportResult, isDryRun bool) string {
	var output strings.Builder
	for _, mapping := range result.ColumnMappings {
		if !mapping.Column.IsNull() {
			fmt.Fprintf(&output, "Field %s: column %q\n", mapping.Field, mapping.Column.MustGet())
		}
	}
	for _, name := range result.NewSiteNames {
		fmt.Fprintf(&output, "New site: %q\n", name)
	}
	for _, name := range result.NewTypeNames {
		fmt.Fprintf(&output, "New type: %q\n", name)
	}
	for _, rowError := range result.RowErrors {
		fmt.Fprintf(&output, "Faulty: %s\n", rowError.Message)
	}
	fmt.Fprintf(&output, "Rows: %d new, %d updated, %d unchanged, %d faulty. Cleared values: %d.\n",
		result.CreatedCount, result.UpdatedCount, result.UnchangedCount, result.FaultyRowCount, result.ClearedValueCount)
	if isDryRun {
		output.WriteString("Dry run: nothing was written.\n")
	}
	return output.String()
}
