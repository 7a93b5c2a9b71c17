package httpapi

import (
	"context"

	"deskrover/server/api"
	"deskrover/server/internal/model"
	"deskrover/server/internal/optional"
)

func (h *handler) ListChanges(ctx context.Context, request api.ListChangesRequestObject) (api.ListChangesResponseObject, error) {
	page, err := h.Feed.ListChanges(ctx, getActor(ctx), optional.GetOrDefault(request.Params.Cursor, ""))
	if err != nil {
		return nil, err
	}
	return api.ListChanges200JSONResponse{
		Workspace:  api.WorkspaceSettings{Name: page.Workspace.Name, Currency: page.Workspace.Currency},
		Tickets:    convertList(page.Tickets, convertTicket),
		Assets:     convertList(page.Assets, convertAsset),
		Sites:      convertList(page.Sites, convertSite),
		Contracts:  convertList(page.Contracts, convertContract),
		Categories: convertList(page.Categories, convertCategory),
		Templates:  convertList(page.Templates, convertTemplate),
		Queries:    convertList(page.Queries, convertSavedQuery),
		Members:    convertList(page.Members, convertMember),
		Deletions:  convertList(page.Deletions, convertDeletion),
		Revision:   page.Revision,
		NextCursor: page.NextCursor,
		HasMore:    page.HasMore,
	}, nil
}

func convertDeletion(key *model.RecordKey) api.Deletion {
	return api.Deletion{Resource: key.Resource, ID: key.ID}
}
