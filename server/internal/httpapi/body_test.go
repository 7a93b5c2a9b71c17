package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"deskrover/server/api"
	"deskrover/server/internal/apitest"
)

func postTicketBody(client *apitest.Client, contentType, body string) *apitest.Response {
	return client.WithHeader("Content-Type", contentType).SendRequest(http.MethodPost, "/tickets", []byte(body))
}

func TestMalformedJSONIsABadRequest(t *testing.T) {
	t.Parallel()
	client := apitest.NewWorkspaceClient(t)

	for _, body := range []string{"", `{"title":`, `[]`, `{"title":7}`} {
		apitest.RequireError(t, postTicketBody(client, "application/json", body), http.StatusBadRequest, "bad_request")
	}
}

func TestMalformedIDInABodyNamesItsField(t *testing.T) {
	t.Parallel()

	response := apitest.NewWorkspaceClient(t).Post("/tickets", apitest.Body{"title": "VPN down", "siteId": "HQ"})

	assert.Contains(t, apitest.RequireError(t, response, http.StatusBadRequest, "bad_request").Message, "siteId")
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

func TestUnpairedSurrogateBecomesAReplacementCharacter(t *testing.T) {
	t.Parallel()

	response := postTicketBody(apitest.NewWorkspaceClient(t), "application/json; charset=utf-8", `{"title":"UPS \ud83d"}`)

	assert.Equal(t, "UPS \uFFFD", apitest.DecodeResponse[api.Ticket](t, response, http.StatusCreated).Title)
}
