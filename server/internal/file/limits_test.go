package file_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"deskrover/server/api"
	"deskrover/server/internal/apitest"
)

func TestFileOverFiveMegabytesIsRejected(t *testing.T) {
	t.Parallel()
	fixture := newTicketFixture(t)

	response := fixture.Post("/files", fixture.newRequest(make([]byte, 5_242_881)))

	apitest.RequireError(t, response, http.StatusRequestEntityTooLarge, "payload_too_large")
}

func TestEmptyFileIsRejected(t *testing.T) {
	t.Parallel()
	fixture := newTicketFixture(t)

	apitest.RequireFieldError(t, fixture.Post("/files", fixture.newRequest(nil)), "sizeBytes", "min=1")
}

func TestParallelUploadsStopAtTwentyFilesPerTicket(t *testing.T) {
	t.Parallel()
	fixture := newTicketFixture(t)

	responses := apitest.SendInParallel(25, func(int) *apitest.Response { return fixture.Post("/files", fixture.newRequest([]byte("log"))) })

	countByStatus := map[int]int{}
	for _, response := range responses {
		countByStatus[response.Status]++
	}
	assert.Equal(t, map[int]int{http.StatusCreated: 20, http.StatusUnprocessableEntity: 5}, countByStatus)
}

func TestAssetTakesThirtyDocuments(t *testing.T) {
	t.Parallel()
	client := apitest.NewWorkspaceClient(t)
	assetID := client.CreateAsset(nil).ID
	postDocument := func() *apitest.Response {
		return client.Post("/files", apitest.NewFileRequest(assetID, api.FileKindDocument, "invoice.pdf", []byte("%PDF-")))
	}

	for range 30 {
		apitest.RequireStatus(t, postDocument(), http.StatusCreated)
	}
	apitest.RequireError(t, postDocument(), http.StatusUnprocessableEntity, "file_limit_reached")
}

func TestClosedTicketRejectsAddingAndDeletingFiles(t *testing.T) {
	t.Parallel()
	fixture := newTicketFixture(t)
	readyFile := fixture.uploadAttachment([]byte("ready"))
	unfinishedID := *fixture.startUpload([]byte("unfinished")).ID
	fixture.CloseTicket(fixture.ticketID)

	apitest.RequireError(t, fixture.Post("/files", fixture.newRequest([]byte("new"))), http.StatusConflict, "ticket_closed")
	apitest.RequireError(t, fixture.CompleteFile(unfinishedID), http.StatusConflict, "ticket_closed")
	apitest.RequireError(t, fixture.Delete(getFilePath(readyFile.ID)), http.StatusConflict, "ticket_closed")
}

func TestUploadRejectedByAClosedTicketCompletesAfterReopen(t *testing.T) {
	t.Parallel()
	fixture := newTicketFixture(t)
	fileID := *fixture.startUpload([]byte("log line")).ID
	fixture.CloseTicket(fixture.ticketID)
	apitest.RequireStatus(t, fixture.CompleteFile(fileID), http.StatusConflict)

	apitest.RequireStatus(t, fixture.Post("/tickets/"+fixture.ticketID.String()+"/reopen", apitest.Body{"version": 2}), http.StatusOK)

	apitest.RequireStatus(t, fixture.CompleteFile(fileID), http.StatusOK)
}

func TestAssetTakesOnlyDocuments(t *testing.T) {
	t.Parallel()
	client := apitest.NewWorkspaceClient(t)
	request := apitest.NewFileRequest(client.CreateAsset(nil).ID, api.FileKindDocument, "label.jpg", []byte("content"))
	request.Kind = api.FileKindImage

	apitest.RequireFieldError(t, client.Post("/files", request), "kind", "oneof=document")
}

func TestTicketTakesNoDocument(t *testing.T) {
	t.Parallel()
	fixture := newTicketFixture(t)
	request := fixture.newRequest([]byte("content"))
	request.Kind = api.FileKindDocument

	apitest.RequireFieldError(t, fixture.Post("/files", request), "kind", "oneof=image attachment")
}
