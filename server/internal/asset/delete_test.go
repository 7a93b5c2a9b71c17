package asset_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"deskrover/server/api"
	"deskrover/server/internal/apitest"
	"deskrover/server/internal/model"
)

func deleteAsset(client *apitest.Client, asset api.Asset) *apitest.Response {
	return client.Delete("/assets/" + asset.ID.String())
}

func TestDeleteAssetListsItsUnclosedTickets(t *testing.T) {
	t.Parallel()
	client := apitest.NewWorkspaceClient(t)
	asset := client.CreateAsset(nil)
	client.CreateRecord("/tickets", apitest.Body{"title": "Open", "assetId": asset.ID})
	client.CreateRecord("/tickets", apitest.Body{"title": "In progress", "assetId": asset.ID, "assigneeId": client.User.ID})
	client.CloseTicket(client.CreateRecord("/tickets", apitest.Body{"title": "Closed", "assetId": asset.ID}))

	tickets := *apitest.RequireError(t, deleteAsset(client, asset), http.StatusConflict, "asset_in_use").BlockingTickets

	require.Len(t, tickets, 2)
	assert.ElementsMatch(t, []string{"Open", "In progress"}, []string{tickets[0].Title, tickets[1].Title})
}

func TestDeleteAssetLeavesItsLabelOnClosedTickets(t *testing.T) {
	t.Parallel()
	client := apitest.NewWorkspaceClient(t)
	asset := client.CreateAsset(nil)
	ticket := client.CloseTicket(client.CreateRecord("/tickets", apitest.Body{"title": "Cracked display", "assetId": asset.ID}))

	apitest.RequireStatus(t, deleteAsset(client, asset), http.StatusNoContent)

	ticket = client.GetTicket(ticket.ID)
	assert.True(t, ticket.AssetID.IsNull())
	assert.Equal(t, "Loan laptop (LT-0420)", ticket.DeletedAssetLabel.MustGet())
}

func TestDeleteAssetDeletesDocumentsAndChunks(t *testing.T) {
	t.Parallel()
	client := apitest.NewWorkspaceClient(t)
	asset := client.CreateAsset(nil)
	content := []byte("invoice")
	document := client.UploadFile(apitest.NewFileRequest(asset.ID, api.FileKindDocument, "invoice.pdf", content), content)
	require.Len(t, client.GetAsset(asset.ID).Files, 1)

	apitest.RequireStatus(t, deleteAsset(client, asset), http.StatusNoContent)

	apitest.RequireError(t, client.Get("/files/"+document.ID.String()+"/content"), http.StatusNotFound, "not_found")
	var chunkCount int64
	require.NoError(t, client.Server.DB.Model(&model.FileChunk{}).Where("file_id = ?", document.ID).Count(&chunkCount).Error)
	assert.Zero(t, chunkCount)
}

func TestEitherDeleteOrConcurrentLinkedTicketIsRejected(t *testing.T) {
	t.Parallel()
	client := apitest.NewWorkspaceClient(t)
	acceptableStatuses := [][2]int{{http.StatusNoContent, http.StatusUnprocessableEntity}, {http.StatusConflict, http.StatusCreated}}

	for round := range 20 {
		asset := client.CreateAsset(apitest.Body{"inventoryNo": fmt.Sprint(round)})
		deleteIndex := round % 2

		responses := apitest.SendInParallel(2, func(index int) *apitest.Response {
			if index == deleteIndex {
				return deleteAsset(client, asset)
			}
			return client.Post("/tickets", apitest.Body{"title": "Cracked display", "assetId": asset.ID})
		})

		assert.Contains(t, acceptableStatuses, [2]int{responses[deleteIndex].Status, responses[1-deleteIndex].Status})
	}
}
