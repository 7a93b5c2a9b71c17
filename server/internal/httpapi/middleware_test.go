package httpapi_test

import (
	"bytes"
	"context"
	"database/sql/driver"
	"log/slog"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"deskrover/server/api"
	"deskrover/server/internal/apitest"
	"deskrover/server/internal/app"
	"deskrover/server/internal/apperror"
	"deskrover/server/internal/model"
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

// timeoutRecorder is an Authenticator that records the request's timeout and rejects the token.
type timeoutRecorder struct{ timeout time.Duration }

func (r *timeoutRecorder) Authenticate(ctx context.Context, _ string) (model.Principal, error) {
	deadline, _ := ctx.Deadline()
	r.timeout = time.Until(deadline)
	return model.Principal{}, apperror.New(api.ErrorCodeUnauthenticated, "the access token is invalid")
}

func TestOnlyImportAndExportMayRunLongerThan12Seconds(t *testing.T) {
	t.Parallel()
	recorder := &timeoutRecorder{}
	client := apitest.NewServer(t, func(dependencies *app.Dependencies) { dependencies.Authenticator = recorder }).CreateUser("Network Admin")
	workspacePath := "/w/" + uuid.NewString()

	client.Post(workspacePath+"/assets/import", nil)
	assert.Greater(t, recorder.timeout, 12*time.Second)

	client.Get(workspacePath + "/tickets")
	assert.LessOrEqual(t, recorder.timeout, 12*time.Second)

	client.Get(workspacePath + "/tickets/export")
	assert.Greater(t, recorder.timeout, 12*time.Second)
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
