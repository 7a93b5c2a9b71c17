//go:build faults

package faults

import (
	"crypto/rand"
	"crypto/sha256"
	"fmt"
	"net/http"
	"slices"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"deskrover/server/api"
	"deskrover/server/internal/apitest"
	"deskrover/server/internal/file"
	"deskrover/server/internal/servertest"
)

const (
	writerCount = 6
	ticketTitle = "Switch fan noisy"
)

// workload creates tickets, each with a comment and a file of two chunks, and retries as the app does.
type workload struct {
	t          *testing.T
	owner      member
	writers    sync.WaitGroup
	isStopping atomic.Bool
	retryCount atomic.Int64

	mutex               sync.Mutex
	checksumsByTicketID map[uuid.UUID]string
}

func startWorkload(t *testing.T, owner member) *workload {
	w := &workload{t: t, owner: owner, checksumsByTicketID: map[uuid.UUID]string{}}
	for writerIndex := range writerCount {
		w.writers.Go(func() {
			for !w.isStopping.Load() {
				w.writeTicket(writerIndex)
			}
		})
	}
	t.Cleanup(w.stopWriters)
	w.waitForProgress()
	return w
}

func (w *workload) stopWriters() {
	w.isStopping.Store(true)
	w.writers.Wait()
}

func (w *workload) countTickets() int {
	w.mutex.Lock()
	defer w.mutex.Unlock()
	return len(w.checksumsByTicketID)
}

func (w *workload) waitForProgress() {
	expectedCount := w.countTickets() + writerCount
	waitUntil(w.t, "the writers make progress", func() bool { return w.countTickets() >= expectedCount })
}

func (w *workload) writeTicket(writerIndex int) {
	// The ticket and the comment have no ID, so only the idempotency key prevents a duplicate.
	createRecord := func(path string, body any) *apitest.Response {
		key := uuid.NewString()
		return w.sendWithRetry(writerIndex, func(client *apitest.Client) *apitest.Response { return client.WithIdempotencyKey(key).Post(path, body) })
	}
	ticket := apitest.DecodeResponse[api.Ticket](w.t, createRecord("/tickets", apitest.Body{"title": ticketTitle}), http.StatusCreated)
	createRecord("/comments", apitest.Body{"ticketId": ticket.ID, "body": "Cable swapped"})
	checksum := w.uploadFile(writerIndex, ticket.ID)

	w.mutex.Lock()
	defer w.mutex.Unlock()
	w.checksumsByTicketID[ticket.ID] = checksum
}

func (w *workload) uploadFile(writerIndex int, ticketID uuid.UUID) (checksum string) {
	content := make([]byte, file.ChunkSizeBytes+1000)
	_, _ = rand.Read(content)
	request := apitest.NewFileRequest(ticketID, api.FileKindAttachment, "capture.bin", content)
	w.sendWithRetry(writerIndex, func(client *apitest.Client) *apitest.Response { return client.Post("/files", request) })
	for index, chunk := range slices.Collect(slices.Chunk(content, file.ChunkSizeBytes)) {
		w.sendWithRetry(writerIndex, func(client *apitest.Client) *apitest.Response { return client.PutChunk(*request.ID, index, chunk) })
	}
	w.sendWithRetry(writerIndex, func(client *apitest.Client) *apitest.Response { return client.CompleteFile(*request.ID) })
	return request.Sha256
}

// sendWithRetry moves to the other replica after a 503, and fails the test on any other error.
func (w *workload) sendWithRetry(writerIndex int, send func(client *apitest.Client) *apitest.Response) *apitest.Response {
	deadline := time.Now().Add(servertest.Timeout)
	for replicaIndex := writerIndex; ; replicaIndex++ {
		response := send(w.owner.clients[replicaIndex%replicaCount])
		if response.Status != http.StatusServiceUnavailable || time.Now().After(deadline) {
			require.Less(w.t, response.Status, http.StatusMultipleChoices, "response body: %.500s", response.Body)
			return response
		}
		w.retryCount.Add(1)
		time.Sleep(servertest.PollInterval)
	}
}

// requireEveryWriteOnce stops the workload and compares the server's state with the acknowledged writes.
func (w *workload) requireEveryWriteOnce() {
	w.waitForProgress()
	w.stopWriters()
	require.Positive(w.t, w.retryCount.Load(), "the fault interrupted no request")

	client := w.owner.clients[0]
	var numbers, expectedNumbers []int
	for ticketID, expectedChecksum := range w.checksumsByTicketID {
		ticket := client.GetTicket(ticketID)
		require.Len(w.t, ticket.Comments, 1)
		require.Len(w.t, ticket.Files, 1)
		content := client.Get("/files/" + ticket.Files[0].ID.String() + "/content").Body
		require.Equal(w.t, expectedChecksum, fmt.Sprintf("%x", sha256.Sum256(content)))
		numbers, expectedNumbers = append(numbers, ticket.Number), append(expectedNumbers, len(expectedNumbers)+1)
	}
	require.ElementsMatch(w.t, expectedNumbers, numbers)
	require.Equal(w.t, len(numbers)+1, client.CreateTicket(ticketTitle).Number, "an unacknowledged ticket exists")
}
