package masterdata

import (
	"context"

	"github.com/google/uuid"

	"deskrover/server/api"
	"deskrover/server/internal/changefeed"
	"deskrover/server/internal/model"
	"deskrover/server/internal/optional"
)

var siteForeignKeys = []foreignKey{{"assets", "site_id"}, {"tickets", "site_id"}}

// SiteWithAssetCount is an item of ListSites.
type SiteWithAssetCount struct {
	model.Site
	AssetCount int
}

// ListSites returns the workspace's sites, ordered by name.
func (s *Service) ListSites(ctx context.Context, workspaceID uuid.UUID) ([]SiteWithAssetCount, error) {
	var sites []SiteWithAssetCount
	err := s.queryWorkspace(ctx, workspaceID).Table("sites").
		Select("sites.*, (SELECT COUNT(*) FROM assets WHERE assets.site_id = sites.id) AS asset_count").
		Order("name, id").Find(&sites).Error
	return sites, err
}

// CreateSite creates a site, which is active by default.
func (s *Service) CreateSite(ctx context.Context, actor changefeed.Actor, request api.SiteCreate) (*model.Site, error) {
	return s.sites.Create(ctx, actor, func(tx *changefeed.Transaction) (*model.Site, error) {
		return &model.Site{
			ID:          model.ResolveID(request.ID),
			WorkspaceID: tx.WorkspaceID,
			Name:        request.Name,
			Code:        request.Code,
			City:        optional.ToPointer(request.City),
			Active:      optional.GetOrDefault(request.Active, true),
		}, nil
	})
}

// UpdateSite edits a site.
func (s *Service) UpdateSite(ctx context.Context, actor changefeed.Actor, id uuid.UUID, patch api.SitePatch) (*model.Site, error) {
	return s.sites.Update(ctx, actor, id, patch.Version, func(_ *changefeed.Transaction, site *model.Site) error {
		optional.PatchValue(&site.Name, patch.Name)
		optional.PatchValue(&site.Code, patch.Code)
		optional.PatchPointer(&site.City, patch.City)
		optional.PatchValue(&site.Active, patch.Active)
		return nil
	})
}

// DeleteSite deletes a site that no asset or ticket uses.
func (s *Service) DeleteSite(ctx context.Context, actor changefeed.Actor, id uuid.UUID) error {
	return s.sites.Delete(ctx, actor, id, func(tx *changefeed.Transaction, site *model.Site) error {
		return checkUnused(tx, site.ID, siteForeignKeys)
	})
}
