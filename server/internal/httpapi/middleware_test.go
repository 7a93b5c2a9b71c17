package httpapi_test

import (
	"bytes"
	"database/sql/driver"
	"log/slog"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"deskrover/server/api"
	"deskrover/server/internal/apitest"
	"deskrover/server/internal/app"
)

func withLogOutput(output *bytes.Buffer) apitest.Option {
	return func(dependencies *app.Dependencies) { dependencies.Logger = slog.New(slog.NewTextHandler(output, nil)) }
}

func TestHealthRoutesNeedNoToken(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).CreateUser("Network Admin").WithHeader("Authorization", "")

	apitest.RequireStatus(t, client.Get("/healthz"), http.StatusOK)
	apitest.RequireStatus(t, client.Get("/readyz"), http.StatusOK)
}

func TestLogHasTheRequestIDButNoTokenOrTicketText(t *testing.T) {
	t.Parallel()
	var logOutput bytes.Buffer
	client := apitest.NewWorkspaceClient(t, withLogOutput(&logOutput))

	client.CreateTicket("secret title")
	client.WithHeader("Authorization", "Bearer secret-token").Get("/tickets")
	response := client.Get("/tickets?text=secret")

	assert.Contains(t, logOutput.String(), "request_id="+response.Header.Get("X-Request-ID")+" method=GET route=/w/:workspaceId/tickets status=200")
	assert.NotContains(t, logOutput.String(), "secret")
}

func TestPanicIsLoggedButNotSent(t *testing.T) {
	t.Parallel()
	var logOutput bytes.Buffer
	server := apitest.NewServer(t, withLogOutput(&logOutput), withFailure(func() error { panic("internal detail") }))

	body := apitest.RequireError(t, server.CreateUser("Network Admin").Get("/me"), http.StatusInternalServerError, "internal_error")

	assert.NotContains(t, body.Message, "internal detail")
	assert.Contains(t, logOutput.String(), "panic: internal detail")
}

func TestLostDatabaseConnectionIsReportedAsUnavailable(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, withFailure(func() error { return driver.ErrBadConn }))

	apitest.RequireError(t, server.CreateUser("Network Admin").Get("/me"), http.StatusServiceUnavailable, "unavailable")
}

func TestResponsesAreNotStoredByCaches(t *testing.T) {
	t.Parallel()

	assert.Equal(t, "no-store", apitest.NewWorkspaceClient(t).Get("/tickets").Header.Get("Cache-Control"))
}

func TestFeedIsCompressedButFileContentIsNot(t *testing.T) {
	t.Parallel()
	client := apitest.NewWorkspaceClient(t)
	content := bytes.Repeat([]byte("log line\n"), 1000)
	file := client.UploadFile(apitest.NewFileRequest(client.CreateTicket("VPN down").ID, api.FileKindAttachment, "vpn.log", content), content)
	client = client.WithHeader("Accept-Encoding", "gzip")

	assert.Equal(t, "gzip", client.Get("/changes").Header.Get("Content-Encoding"))
	assert.Empty(t, client.Get("/files/"+file.ID.String()+"/content").Header.Get("Content-Encoding"))
}
