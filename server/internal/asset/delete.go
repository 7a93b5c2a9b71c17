package asset

import (
	"context"

	"github.com/google/uuid"

	"deskrover/server/api"
	"deskrover/server/internal/apperror"
	"deskrover/server/internal/changefeed"
	"deskrover/server/internal/file"
	"deskrover/server/internal/model"
	"deskrover/server/internal/ticket"
)

// DeleteAsset deletes an asset and its documents, unless an unclosed ticket links to it.
// Closed tickets keep its name and inventory number as text.
func (s *Service) DeleteAsset(ctx context.Context, actor changefeed.Actor, id uuid.UUID) error {
	return s.assets.Delete(ctx, actor, id, checkNoUnclosedTicket, ticket.UnlinkAsset, deleteDocuments)
}

func checkNoUnclosedTicket(tx *changefeed.Transaction, asset *model.Asset) error {
	tickets, err := ticket.FindUnclosedByAsset(tx, asset.ID)
	if err != nil || len(tickets) == 0 {
		return err
	}
	rejection := apperror.New(api.ErrorCodeAssetInUse, "asset %s has %d unclosed tickets", asset.ID, len(tickets))
	rejection.BlockingTickets = tickets
	return rejection
}

func deleteDocuments(tx *changefeed.Transaction, asset *model.Asset) error {
	return file.DeleteByParent(tx, api.FileParentTypeAsset, asset.ID)
}
