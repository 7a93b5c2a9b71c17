package masterdata

import (
	"context"

	"github.com/google/uuid"

	"deskrover/server/api"
	"deskrover/server/internal/changefeed"
	"deskrover/server/internal/model"
	"deskrover/server/internal/optional"
)

var categoryForeignKeys = []foreignKey{{"assets", "type_category_id"}, {"tickets", "category_id"}, {"templates", "category_id"}}

// ListCategories returns the workspace's ticket categories and asset types, ordered by name.
func (s *Service) ListCategories(ctx context.Context, workspaceID uuid.UUID) ([]model.Category, error) {
	var categories []model.Category
	err := s.queryWorkspace(ctx, workspaceID).Order("name, id").Find(&categories).Error
	return categories, err
}

// CreateCategory creates a ticket category or an asset type.
func (s *Service) CreateCategory(ctx context.Context, actor changefeed.Actor, request api.CategoryCreate) (*model.Category, error) {
	return s.categories.Create(ctx, actor, func(tx *changefeed.Transaction) (*model.Category, error) {
		return &model.Category{ID: model.ResolveID(request.ID), WorkspaceID: tx.WorkspaceID, Name: request.Name, Kind: request.Kind}, nil
	})
}

// UpdateCategory renames a category.
func (s *Service) UpdateCategory(ctx context.Context, actor changefeed.Actor, id uuid.UUID, patch api.CategoryPatch) (*model.Category, error) {
	return s.categories.Update(ctx, actor, id, patch.Version, func(_ *changefeed.Transaction, category *model.Category) error {
		optional.PatchValue(&category.Name, patch.Name)
		return nil
	})
}

// DeleteCategory deletes a category that no asset, ticket or template uses.
func (s *Service) DeleteCategory(ctx context.Context, actor changefeed.Actor, id uuid.UUID) error {
	return s.categories.Delete(ctx, actor, id, func(tx *changefeed.Transaction, category *model.Category) error {
		return checkUnused(tx, category.ID, categoryForeignKeys)
	})
}
