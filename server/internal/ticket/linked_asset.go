package ticket

import (
	"github.com/google/uuid"

	"deskrover/server/api"
	"deskrover/server/internal/changefeed"
	"deskrover/server/internal/model"
)

// FindUnclosedByAsset returns the tickets that block deleting an asset, ordered by number.
func FindUnclosedByAsset(tx *changefeed.Transaction, assetID uuid.UUID) ([]model.Ticket, error) {
	return findUnclosedTickets(tx, "asset_id", assetID)
}

// UnlinkAsset replaces the links to an asset that is about to be deleted with its label.
func UnlinkAsset(tx *changefeed.Transaction, asset *model.Asset) error {
	var tickets []model.Ticket
	if err := tx.DB.Where("workspace_id = ? AND asset_id = ?", tx.WorkspaceID, asset.ID).Find(&tickets).Error; err != nil {
		return err
	}
	for index := range tickets {
		edit := &ticketEdit{tx: tx, ticket: &tickets[index]}
		edit.ticket.AssetID = nil
		edit.ticket.DeletedAssetLabel = new(asset.FormatLabel())
		edit.ticket.Version++
		if err := edit.updateTicket(); err != nil {
			return err
		}
	}
	return nil
}

func findUnclosedTickets(tx *changefeed.Transaction, idColumn string, id uuid.UUID) ([]model.Ticket, error) {
	var tickets []model.Ticket
	err := tx.DB.Where("workspace_id = ? AND status <> ?", tx.WorkspaceID, api.TicketStatusClosed).
		Where(idColumn+" = ?", id).Order("number").Find(&tickets).Error
	return tickets, err
}
