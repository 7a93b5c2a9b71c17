package asset

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"deskrover/server/api"
	"deskrover/server/internal/database"
	"deskrover/server/internal/model"
)

// Page is one page of an asset list. NextCursor is nil on the last.
type Page struct {
	Assets     []model.Asset
	NextCursor *string
}

// ListAssets returns the assets that match params, newest update first.
func (s *Service) ListAssets(ctx context.Context, workspaceID uuid.UUID, params api.ListAssetsParams) (Page, error) {
	pageRequest, err := database.ParsePageRequest(params.Cursor, params.Limit)
	if err != nil {
		return Page{}, err
	}
	query := applyFilters(s.db.WithContext(ctx).Where("workspace_id = ?", workspaceID), params)
	var rows []model.Asset
	if err := model.PreloadFiles(pageRequest.LimitQuery(query)).Find(&rows).Error; err != nil {
		return Page{}, err
	}
	assets, nextCursor := database.TrimPage(pageRequest, rows, func(asset model.Asset) database.PageKey {
		return database.PageKey{UpdatedAt: asset.UpdatedAt, ID: asset.ID}
	})
	return Page{Assets: assets, NextCursor: nextCursor}, nil
}

func applyFilters(query *gorm.DB, params api.ListAssetsParams) *gorm.DB {
	if params.Text != nil {
		query = query.Where("INSTR(search_text, ?) > 0", []byte(model.FoldText(*params.Text)))
	}
	query = database.FilterIfSet(query, "site_id = ?", params.SiteID)
	query = database.FilterIfSet(query, "contract_id = ?", params.ContractID)
	return database.FilterIfSet(query, "status IN ?", params.Status)
}
