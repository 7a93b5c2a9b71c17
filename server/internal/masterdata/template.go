package masterdata

import (
	"context"

	"github.com/google/uuid"

	"deskrover/server/api"
	"deskrover/server/internal/changefeed"
	"deskrover/server/internal/model"
	"deskrover/server/internal/optional"
)

// ListTemplates returns the workspace's ticket templates, ordered by name.
func (s *Service) ListTemplates(ctx context.Context, workspaceID uuid.UUID) ([]model.Template, error) {
	var templates []model.Template
	err := s.queryWorkspace(ctx, workspaceID).Order("name, id").Find(&templates).Error
	return templates, err
}

// CreateTemplate creates a template, by default of normal priority.
func (s *Service) CreateTemplate(ctx context.Context, actor changefeed.Actor, request api.TemplateCreate) (*model.Template, error) {
	return s.templates.Create(ctx, actor, func(tx *changefeed.Transaction) (*model.Template, error) {
		template := &model.Template{
			ID:          model.ResolveID(request.ID),
			WorkspaceID: tx.WorkspaceID,
			Name:        request.Name,
			Title:       request.Title,
			Description: optional.GetOrDefault(request.Description, ""),
			CategoryID:  optional.ToPointer(request.CategoryID),
			Priority:    optional.GetOrDefault(request.Priority, api.PriorityNormal),
		}
		return template, validateTemplate(tx, template)
	})
}

// UpdateTemplate edits a template. Tickets that were created from it do not change.
func (s *Service) UpdateTemplate(ctx context.Context, actor changefeed.Actor, id uuid.UUID, patch api.TemplatePatch) (*model.Template, error) {
	return s.templates.Update(ctx, actor, id, patch.Version, func(tx *changefeed.Transaction, template *model.Template) error {
		optional.PatchValue(&template.Name, patch.Name)
		optional.PatchValue(&template.Title, patch.Title)
		optional.PatchValue(&template.Description, patch.Description)
		optional.PatchPointer(&template.CategoryID, patch.CategoryID)
		optional.PatchValue(&template.Priority, patch.Priority)
		return validateTemplate(tx, template)
	})
}

// DeleteTemplate deletes a template.
func (s *Service) DeleteTemplate(ctx context.Context, actor changefeed.Actor, id uuid.UUID) error {
	return s.templates.Delete(ctx, actor, id)
}

func validateTemplate(tx *changefeed.Transaction, template *model.Template) error {
	return CheckCategory(tx, template.CategoryID, api.CategoryKindTicket, "categoryId")
}
