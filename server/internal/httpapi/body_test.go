package httpapi_test

import (
	"errors"
	"io"
	"net"
	"net/http"
	"strings"
	"testing"

	"github.com/gofiber/fiber/v3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"deskrover/server/internal/apitest"
)

func postTicketBody(client *apitest.Client, contentType, body string) *apitest.Response {
	return client.WithHeader("Content-Type", contentType).SendRequest(http.MethodPost, "/tickets", []byte(body))
}

func TestMissingBodyIsReportedAsInvalidJSON(t *testing.T) {
	t.Parallel()

	response := apitest.NewWorkspaceClient(t).SendRequest(http.MethodPost, "/tickets", nil)

	assert.Contains(t, apitest.RequireError(t, response, http.StatusBadRequest, "bad_request").Message, "the body is not valid JSON")
}

func TestFormBodyIsRejected(t *testing.T) {
	t.Parallel()

	response := postTicketBody(apitest.NewWorkspaceClient(t), "application/x-www-form-urlencoded", "title=VPN+down")

	apitest.RequireError(t, response, http.StatusBadRequest, "bad_request")
}

func TestCompressedBodyIsRejected(t *testing.T) {
	t.Parallel()

	response := apitest.NewWorkspaceClient(t).WithHeader("Content-Encoding", "gzip").Post("/tickets", apitest.Body{"title": "VPN down"})

	assert.Equal(t, `Content-Encoding "gzip" is not supported`, apitest.RequireError(t, response, http.StatusBadRequest, "bad_request").Message)
}

func TestJSONBodyOverOneMegabyteIsRejected(t *testing.T) {
	t.Parallel()

	response := apitest.NewWorkspaceClient(t).Post("/tickets", apitest.Body{"title": strings.Repeat("a", 1_048_576)})

	apitest.RequireError(t, response, http.StatusRequestEntityTooLarge, "payload_too_large")
}

// Fiber's in-memory test connection reports this limit as an error, so the test needs a listener.
func TestBodyOverSixMegabytesIsRejectedBeforeItIsSent(t *testing.T) {
	t.Parallel()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	router := apitest.NewServer(t).Router
	var server errgroup.Group
	server.Go(func() error { return router.Listener(listener, fiber.ListenConfig{DisableStartupMessage: true}) })
	t.Cleanup(func() { require.NoError(t, errors.Join(router.Shutdown(), server.Wait())) })
	connection, err := net.Dial("tcp", listener.Addr().String())
	require.NoError(t, err)
	defer connection.Close()

	_, err = io.WriteString(connection, "POST /workspaces HTTP/1.1\r\nHost: localhost\r\nContent-Length: 6291457\r\n\r\n")
	require.NoError(t, err)

	response, err := io.ReadAll(connection)
	require.NoError(t, err)
	assert.Contains(t, string(response), "HTTP/1.1 413")
	assert.Contains(t, string(response), `"code":"payload_too_large"`)
}
