package file_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"deskrover/server/api"
	"deskrover/server/internal/apitest"
	"deskrover/server/internal/file"
	"deskrover/server/internal/model"
)

func TestReadyImageReachesTheFeedWithoutANewTicketVersion(t *testing.T) {
	t.Parallel()
	fixture := newTicketFixture(t)
	cursor := fixture.PullChanges("").NextCursor

	image := fixture.uploadImage([]byte("photo"))

	tickets := fixture.PullChanges(cursor).Tickets
	require.Len(t, tickets, 1)
	assert.Equal(t, []api.FileRecord{image}, tickets[0].Files)
	assert.Equal(t, 1, tickets[0].Version)
	assert.True(t, tickets[0].UpdatedAt.After(tickets[0].CreatedAt))
}

func TestReadyDocumentReachesTheFeedWithItsAsset(t *testing.T) {
	t.Parallel()
	client := apitest.NewWorkspaceClient(t)
	assetID := client.CreateAsset(nil).ID
	cursor := client.PullChanges("").NextCursor

	document := client.UploadFile(apitest.NewFileRequest(assetID, api.FileKindDocument, "invoice.pdf", []byte("%PDF-")), []byte("%PDF-"))

	assets := client.PullChanges(cursor).Assets
	require.Len(t, assets, 1)
	assert.Equal(t, []api.FileRecord{document}, assets[0].Files)
	assert.Equal(t, 1, assets[0].Version)
}

func TestFirstImageIsTheOldestRemainingImage(t *testing.T) {
	t.Parallel()
	fixture := newTicketFixture(t)
	fixture.uploadAttachment([]byte("log line"))
	first, second := fixture.uploadImage([]byte("first")), fixture.uploadImage([]byte("second"))
	assert.Equal(t, first.ID, fixture.GetTicket(fixture.ticketID).FirstImageID.MustGet())

	fixture.Delete(getFilePath(first.ID))
	assert.Equal(t, second.ID, fixture.GetTicket(fixture.ticketID).FirstImageID.MustGet())

	fixture.Delete(getFilePath(second.ID))
	assert.True(t, fixture.GetTicket(fixture.ticketID).FirstImageID.IsNull())
}

func TestAnyMemberDeletesAReadyFileWithItsChunks(t *testing.T) {
	t.Parallel()
	fixture := newTicketFixture(t)
	attachment := fixture.uploadAttachment([]byte("log line"))

	response := fixture.AddMember("Network Admin", api.RoleAdmin).Delete(getFilePath(attachment.ID))

	apitest.RequireStatus(t, response, http.StatusNoContent)
	ticket := fixture.GetTicket(fixture.ticketID)
	assert.Empty(t, ticket.Files)
	assert.Equal(t, api.TicketEventTypeFileRemoved, ticket.Events[1].Type)
	assert.Equal(t, "switch.log", ticket.Events[1].OldValue.MustGet())
	assert.Zero(t, fixture.countChunks(attachment.ID))
}

func TestCancelledUploadLeavesNoEventEvenOnAClosedTicket(t *testing.T) {
	t.Parallel()
	fixture := newTicketFixture(t)
	fileID := *fixture.startUpload([]byte("log line")).ID
	closed := fixture.CloseTicket(fixture.ticketID)

	apitest.RequireStatus(t, fixture.Delete(getFilePath(fileID)), http.StatusNoContent)

	assert.Equal(t, closed, fixture.GetTicket(fixture.ticketID))
	assert.Zero(t, fixture.countChunks(fileID))
}

func TestCleanupDeletesOnlyUploadsUnfinishedFor24Hours(t *testing.T) {
	t.Parallel()
	fixture := newTicketFixture(t)
	oldReadyID := fixture.uploadAttachment([]byte("ready")).ID
	oldUploadID, recentUploadID := *fixture.startUpload([]byte("old")).ID, *fixture.startUpload([]byte("recent")).ID
	for id, age := range map[uuid.UUID]time.Duration{oldReadyID: 25 * time.Hour, oldUploadID: 25 * time.Hour, recentUploadID: 23 * time.Hour} {
		require.NoError(t, fixture.Server.DB.Model(&model.File{ID: id}).Update("uploaded_at", time.Now().Add(-age)).Error)
	}

	require.NoError(t, file.DeleteUnfinishedUploads(t.Context(), fixture.Server.DB, time.Now()))

	assert.EqualValues(t, 0, fixture.countChunks(oldUploadID))
	assert.EqualValues(t, 1, fixture.countChunks(oldReadyID))
	assert.EqualValues(t, 1, fixture.countChunks(recentUploadID))
}

func TestFilesWithEqualNamesKeepTheirOwnContent(t *testing.T) {
	t.Parallel()
	fixture := newTicketFixture(t)
	for _, content := range []string{"first", "second", "third"} {
		fixture.uploadImage([]byte(content))
	}

	var contents []string
	for _, image := range fixture.GetTicket(fixture.ticketID).Files {
		contents = append(contents, string(fixture.downloadFile(image.ID).Body))
	}

	assert.Equal(t, []string{"first", "second", "third"}, contents)
}

func TestNonASCIIFileNameSurvivesInTheRecordAndTheDownload(t *testing.T) {
	t.Parallel()
	fixture := newTicketFixture(t)
	content := []byte("%PDF-1.7")

	record := fixture.UploadFile(apitest.NewFileRequest(fixture.ticketID, api.FileKindAttachment, "Prüfbericht_機器.pdf", content), content)

	header := fixture.downloadFile(record.ID).Header
	assert.Equal(t, "Prüfbericht_機器.pdf", record.FileName)
	assert.Equal(t, "attachment; filename*=utf-8''Pr%C3%BCfbericht_%E6%A9%9F%E5%99%A8.pdf", header.Get("Content-Disposition"))
	assert.Equal(t, "application/pdf", header.Get("Content-Type"))
}

func TestLineBreaksInTheFileNameAndMimeTypeDoNotReachTheHeaders(t *testing.T) {
	t.Parallel()
	fixture := newTicketFixture(t)
	request := fixture.newRequest([]byte("log line"))
	request.FileName, request.MimeType = "a\r\nb.txt", "text/plain\r\nX-Extra: 1"

	header := fixture.downloadFile(fixture.UploadFile(request, []byte("log line")).ID).Header

	assert.Equal(t, "attachment; filename*=utf-8''a%0D%0Ab.txt", header.Get("Content-Disposition"))
	assert.Equal(t, "application/octet-stream", header.Get("Content-Type"))
}
