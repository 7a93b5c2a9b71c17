package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"deskrover/server/api"
	"deskrover/server/internal/apitest"
	"deskrover/server/internal/model"
)

func newCostBody(ticketID uuid.UUID) apitest.Body {
	return apitest.Body{"ticketId": ticketID, "description": "Roller", "quantity": "1", "unitPrice": "5.00", "currency": "EUR"}
}

func TestPathWithTheIDOfAnotherWorkspacesRecordIsNotFound(t *testing.T) {
	t.Parallel()
	north := apitest.NewWorkspaceClient(t)
	south := north.CreateWorkspace("South")
	ticketID := north.CreateTicket("VPN down").ID
	north.CreateRecord("/costs", newCostBody(ticketID))
	fileID := north.UploadFile(apitest.NewFileRequest(ticketID, api.FileKindImage, "scan.jpg", []byte("photo")), []byte("photo")).ID
	require.NoError(t, north.Server.DB.Create(&model.FileThumbnail{FileID: fileID, Data: []byte("thumbnail")}).Error)
	ticket := north.GetTicket(ticketID)
	ticketPath, filePath := "/tickets/"+ticketID.String(), "/files/"+fileID.String()
	body := apitest.Body{"version": 1}

	for _, response := range []*apitest.Response{
		south.Get(ticketPath),
		south.Patch(ticketPath, body),
		south.Post(ticketPath+"/start", body),
		south.Post(ticketPath+"/close", apitest.Body{"version": 1, "resolution": "Restarted"}),
		south.Post(ticketPath+"/reopen", body),
		south.Delete("/costs/" + ticket.Costs[0].ID.String()),
		south.Get(filePath + "/content"),
		south.Get(filePath + "/thumbnail"),
		south.PutChunk(fileID, 0, []byte("other")),
		south.CompleteFile(fileID),
		south.Delete(filePath),
	} {
		apitest.RequireError(t, response, http.StatusNotFound, "not_found")
	}
	assert.Equal(t, ticket, north.GetTicket(ticketID))
}

func TestTicketCannotReferToAnotherWorkspacesRecord(t *testing.T) {
	t.Parallel()
	north := apitest.NewWorkspaceClient(t)
	south := north.CreateWorkspace("South")
	southTicketPath := "/tickets/" + south.CreateTicket("Mail slow").ID.String()
	siteID := north.CreateSite("HQ")

	for field, id := range map[string]uuid.UUID{
		"siteId":     siteID,
		"assetId":    north.CreateAsset(nil).ID,
		"categoryId": north.CreateCategory("Network", "ticket"),
		"assigneeId": north.AddMember("Network Admin", api.RoleAdmin).User.ID,
	} {
		apitest.RequireFieldError(t, south.Post("/tickets", apitest.Body{"title": "VPN down", field: id}), field, "unknown_reference")
		apitest.RequireFieldError(t, south.Patch(southTicketPath, apitest.Body{"version": 1, field: id}), field, "unknown_reference")
	}
}

func TestChildCannotBeAddedToAnotherWorkspacesTicket(t *testing.T) {
	t.Parallel()
	north := apitest.NewWorkspaceClient(t)
	south := north.CreateWorkspace("South")
	ticketID := north.CreateTicket("VPN down").ID
	fileRequest := apitest.NewFileRequest(ticketID, api.FileKindImage, "scan.jpg", []byte("photo"))

	apitest.RequireFieldError(t, south.Post("/comments", apitest.Body{"ticketId": ticketID, "body": "Checked"}), "ticketId", "unknown_reference")
	apitest.RequireFieldError(t, south.Post("/costs", newCostBody(ticketID)), "ticketId", "unknown_reference")
	apitest.RequireFieldError(t, south.Post("/files", fileRequest), "parentId", "unknown_reference")
}

func TestListAndFeedLeaveOutAnotherWorkspacesTickets(t *testing.T) {
	t.Parallel()
	north := apitest.NewWorkspaceClient(t)
	south := north.CreateWorkspace("South")
	north.CreateTicket("VPN down")

	assert.Empty(t, apitest.DecodeResponse[api.TicketPage](t, south.Get("/tickets?text=1"), http.StatusOK).Items)
	assert.Empty(t, south.PullChanges("").Tickets)
}
