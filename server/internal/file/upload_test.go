package file_test

import (
	"crypto/sha256"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"deskrover/server/api"
	"deskrover/server/internal/apitest"
)

func TestDownloadEqualsTheUploadAtEachChunkBoundary(t *testing.T) {
	t.Parallel()
	fixture := newTicketFixture(t)

	for sizeBytes, expectedChunkCount := range map[int]int{1: 1, 716_800: 1, 716_801: 2, 5_242_880: 8} {
		content := generateContent(sizeBytes)

		file := fixture.uploadAttachment(content)

		assert.Equal(t, api.FileStateReady, file.State)
		assert.Equal(t, expectedChunkCount, file.ChunkCount)
		assert.Equal(t, sha256.Sum256(content), sha256.Sum256(fixture.downloadFile(file.ID).Body))
	}
}

func TestCreateFileWithAKnownIDListsTheReceivedChunks(t *testing.T) {
	t.Parallel()
	fixture := newTicketFixture(t)
	content := generateContent(1_500_000)
	request := fixture.startUpload(content)
	apitest.RequireStatus(t, fixture.PutChunk(*request.ID, 2, content[1_433_600:]), http.StatusNoContent)

	upload := fixture.resumeUpload(request)

	assert.Equal(t, api.FileStateUploading, upload.State)
	assert.Equal(t, []int{0, 2}, upload.ReceivedChunkIndexes)
}

func TestCreateFileWithARepeatedIdempotencyKeyResumesTheUpload(t *testing.T) {
	t.Parallel()
	fixture := newTicketFixture(t)
	fixture.Client = fixture.WithIdempotencyKey("upload-log")
	request := fixture.newRequest([]byte("content"))
	request.ID = nil

	fileID := fixture.CreateRecord("/files", request)

	assert.Equal(t, fileID, fixture.resumeUpload(request).ID)
}

func TestCreateFileRejectsAKnownIDWithOtherContent(t *testing.T) {
	t.Parallel()
	fixture := newTicketFixture(t)
	request := fixture.newRequest([]byte("second"))
	request.ID = fixture.startUpload([]byte("first")).ID

	apitest.RequireError(t, fixture.Post("/files", request), http.StatusConflict, "already_exists")
}

func TestCompleteNamesAMissingChunkAndTheFileStaysInvisible(t *testing.T) {
	t.Parallel()
	fixture := newTicketFixture(t)
	fileID := *fixture.startUpload(generateContent(900_000)).ID

	body := apitest.RequireError(t, fixture.CompleteFile(fileID), http.StatusUnprocessableEntity, "upload_incomplete")

	assert.Equal(t, "chunk indexes [1] are missing: chunkCount is 2", body.Message)
	assert.Empty(t, fixture.GetTicket(fixture.ticketID).Files)
	apitest.RequireError(t, fixture.Get(getFilePath(fileID)+"/content"), http.StatusNotFound, "not_found")
}

func TestChecksumMismatchDiscardsTheChunksSoThatRetryStartsAgain(t *testing.T) {
	t.Parallel()
	fixture := newTicketFixture(t)
	request := fixture.startUpload([]byte("correct"))
	apitest.RequireStatus(t, fixture.PutChunk(*request.ID, 0, []byte("corrupt")), http.StatusNoContent)

	apitest.RequireError(t, fixture.CompleteFile(*request.ID), http.StatusUnprocessableEntity, "checksum_mismatch")

	assert.Empty(t, fixture.resumeUpload(request).ReceivedChunkIndexes)
	apitest.RequireStatus(t, fixture.PutChunk(*request.ID, 0, []byte("correct")), http.StatusNoContent)
	apitest.RequireStatus(t, fixture.CompleteFile(*request.ID), http.StatusOK)
}

func TestRepeatedCompleteSucceedsWithOneRecord(t *testing.T) {
	t.Parallel()
	fixture := newTicketFixture(t)
	fileID := *fixture.startUpload([]byte("log line")).ID

	responses := apitest.SendInParallel(5, func(int) *apitest.Response { return fixture.CompleteFile(fileID) })

	for _, response := range responses {
		assert.Equal(t, api.FileStateReady, apitest.DecodeResponse[api.FileRecord](t, response, http.StatusOK).State)
	}
	assert.Len(t, fixture.GetTicket(fixture.ticketID).Files, 1)
}

func TestRepeatedCompleteSucceedsAfterTheTicketWasClosed(t *testing.T) {
	t.Parallel()
	fixture := newTicketFixture(t)
	file := fixture.uploadAttachment([]byte("log line"))
	fixture.CloseTicket(fixture.ticketID)

	apitest.RequireStatus(t, fixture.CompleteFile(file.ID), http.StatusOK)
}

func TestLateChunkDoesNotChangeAReadyFile(t *testing.T) {
	t.Parallel()
	fixture := newTicketFixture(t)
	file := fixture.uploadAttachment([]byte("correct"))

	apitest.RequireStatus(t, fixture.PutChunk(file.ID, 0, []byte("corrupt")), http.StatusNoContent)

	assert.Equal(t, "correct", string(fixture.downloadFile(file.ID).Body))
}

func TestPutChunkRejectsAnIndexOutOfRange(t *testing.T) {
	t.Parallel()
	fixture := newTicketFixture(t)
	fileID := *fixture.startUpload([]byte("log line")).ID

	body := apitest.RequireError(t, fixture.PutChunk(fileID, 1, []byte("log line")), http.StatusUnprocessableEntity, "validation_failed")

	assert.Equal(t, "chunk index 1 is out of range: chunkCount is 1", body.Message)
	apitest.RequireStatus(t, fixture.PutChunk(fileID, -1, []byte("log line")), http.StatusUnprocessableEntity)
}

func TestPutChunkRejectsAWrongLength(t *testing.T) {
	t.Parallel()
	fixture := newTicketFixture(t)
	fileID := fixture.CreateRecord("/files", fixture.newRequest(generateContent(900_000)))

	apitest.RequireFieldError(t, fixture.PutChunk(fileID, 0, []byte("short")), "data", "len=716800")
	apitest.RequireFieldError(t, fixture.PutChunk(fileID, 1, []byte("short")), "data", "len=183200")
}

func TestUnfinishedUploadIsVisibleOnlyToItsUploader(t *testing.T) {
	t.Parallel()
	fixture := newTicketFixture(t)
	admin := fixture.AddMember("Network Admin", api.RoleAdmin)
	request := fixture.startUpload([]byte("log line"))

	apitest.RequireError(t, admin.Post("/files", request), http.StatusConflict, "already_exists")
	apitest.RequireError(t, admin.PutChunk(*request.ID, 0, []byte("replaced")), http.StatusNotFound, "not_found")
	apitest.RequireError(t, admin.CompleteFile(*request.ID), http.StatusNotFound, "not_found")
	apitest.RequireError(t, admin.Delete(getFilePath(*request.ID)), http.StatusNotFound, "not_found")
}
