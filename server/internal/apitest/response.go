package apitest

import (
	"encoding/json"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"deskrover/server/api"
)

// Response is a fully read HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
}

// RequireStatus fails the test unless response has expectedStatus.
func RequireStatus(t *testing.T, response *Response, expectedStatus int) {
	t.Helper()
	require.Equal(t, expectedStatus, response.Status, "response body: %.500s", response.Body)
}

// DecodeResponse requires expectedStatus and returns the JSON body.
func DecodeResponse[T any](t *testing.T, response *Response, expectedStatus int) T {
	t.Helper()
	RequireStatus(t, response, expectedStatus)
	var body T
	require.NoError(t, json.Unmarshal(response.Body, &body))
	return body
}

// RequireError requires an error response and returns its body.
func RequireError(t *testing.T, response *Response, expectedStatus int, expectedCode api.ErrorCode) api.ErrorBody {
	t.Helper()
	body := DecodeResponse[api.ErrorBody](t, response, expectedStatus)
	require.Equal(t, expectedCode, body.Code, body.Message)
	return body
}

// RequireFieldError requires a 422 response in which field alone violates a rule, and returns its body.
func RequireFieldError(t *testing.T, response *Response, field, expectedRule string) api.ErrorBody {
	t.Helper()
	body := RequireError(t, response, http.StatusUnprocessableEntity, api.ErrorCodeValidationFailed)
	require.Equal(t, &map[string]string{field: expectedRule}, body.FieldErrors)
	return body
}
