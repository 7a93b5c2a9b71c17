package seed

import (
	"context"
	"fmt"

	"github.com/oapi-codegen/nullable"

	"deskrover/server/api"
	"deskrover/server/internal/optional"
)

func (w *workspaceSeeder) createSites(ctx context.Context) error {
	for _, site := range w.data.Sites {
		_, err := w.MasterData.CreateSite(ctx, w.getOwner(), api.SiteCreate{
			ID:   new(w.deriveID(kindSite, site.Name)),
			Name: site.Name,
			Code: site.Code,
			City: nullable.NewNullableWithValue(site.City),
		})
		if err != nil {
			return fmt.Errorf("site %q: %w", site.Name, err)
		}
	}
	return nil
}

func (w *workspaceSeeder) createContracts(ctx context.Context) error {
	for _, contract := range w.data.Contracts {
		_, err := w.MasterData.CreateContract(ctx, w.getOwner(), api.ContractCreate{
			ID:          new(w.deriveID(kindContract, contract.Title)),
			Title:       contract.Title,
			Vendor:      contract.Vendor,
			ContractNo:  contract.ContractNo,
			StartDate:   w.formatDay(contract.StartDay),
			EndDate:     optional.ToNullable(optional.Map(contract.EndDay, w.formatDay)),
			MonthlyCost: optional.ToNullable(contract.MonthlyCost),
		})
		if err != nil {
			return fmt.Errorf("contract %q: %w", contract.Title, err)
		}
	}
	return nil
}

func (w *workspaceSeeder) createCategories(ctx context.Context) error {
	var requests []api.CategoryCreate
	for _, name := range w.data.TicketCategories {
		requests = append(requests, api.CategoryCreate{ID: new(w.deriveID(kindTicketCategory, name)), Name: name, Kind: api.CategoryKindTicket})
	}
	for _, name := range w.data.AssetTypes {
		requests = append(requests, api.CategoryCreate{ID: new(w.deriveID(kindAssetType, name)), Name: name, Kind: api.CategoryKindAsset})
	}
	for _, request := range requests {
		if _, err := w.MasterData.CreateCategory(ctx, w.getOwner(), request); err != nil {
			return fmt.Errorf("category %q: %w", request.Name, err)
		}
	}
	return nil
}

func (w *workspaceSeeder) createTemplates(ctx context.Context) error {
	for _, template := range w.data.Templates {
		_, err := w.MasterData.CreateTemplate(ctx, w.getOwner(), api.TemplateCreate{
			Name:        template.Name,
			Title:       template.Title,
			Description: &template.Description,
			CategoryID:  w.deriveReference(kindTicketCategory, template.Category),
			Priority:    &template.Priority,
		})
		if err != nil {
			return fmt.Errorf("template %q: %w", template.Name, err)
		}
	}
	return nil
}

func (w *workspaceSeeder) createQueries(ctx context.Context) error {
	for _, query := range w.data.Queries {
		_, err := w.SavedQueries.CreateQuery(ctx, w.getActor(query.Owner), api.SavedQueryCreate{
			Name:       query.Name,
			Text:       optional.ToNullable(query.Text),
			Statuses:   query.Statuses,
			Priorities: query.Priorities,
			Unassigned: &query.Unassigned,
			SiteID:     w.deriveReference(kindSite, query.Site),
			CategoryID: w.deriveReference(kindTicketCategory, query.Category),
			From:       optional.ToNullable(optional.Map(query.FromDay, w.formatDay)),
			To:         optional.ToNullable(optional.Map(query.ToDay, w.formatDay)),
		})
		if err != nil {
			return fmt.Errorf("query %q: %w", query.Name, err)
		}
	}
	return nil
}
