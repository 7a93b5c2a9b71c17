package apitest

import (
	"bytes"
	"encoding/json"
	"io"
	"maps"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"deskrover/server/internal/model"
)

// Body is a JSON request body.
type Body = map[string]any

// Client sends requests as one user. If it has a WorkspaceID, its paths are relative to /w/:workspaceId.
type Client struct {
	Server      *Server
	User        model.User
	WorkspaceID uuid.UUID
	header      http.Header
	t           *testing.T
}

// WithWorkspace returns a copy that addresses another workspace.
func (c *Client) WithWorkspace(workspaceID uuid.UUID) *Client {
	clone := *c
	clone.WorkspaceID = workspaceID
	return &clone
}

// WithoutWorkspace returns a copy whose paths are absolute.
func (c *Client) WithoutWorkspace() *Client {
	return c.WithWorkspace(uuid.Nil)
}

// WithTest returns a copy that reports failures to the subtest t.
func (c *Client) WithTest(t *testing.T) *Client {
	clone := *c
	clone.t = t
	return &clone
}

// WithHeader returns a copy that sends the header with every request.
func (c *Client) WithHeader(name, value string) *Client {
	clone := *c
	clone.header = http.Header{}
	maps.Copy(clone.header, c.header)
	clone.header.Set(name, value)
	return &clone
}

// WithIdempotencyKey returns a copy that sends key with every request.
func (c *Client) WithIdempotencyKey(key string) *Client {
	return c.WithHeader("Idempotency-Key", key)
}

// Get sends a GET request.
func (c *Client) Get(path string) *Response {
	c.t.Helper()
	return c.SendRequest(http.MethodGet, path, nil)
}

// Delete sends a DELETE request.
func (c *Client) Delete(path string) *Response {
	c.t.Helper()
	return c.SendRequest(http.MethodDelete, path, nil)
}

// Post sends body as JSON.
func (c *Client) Post(path string, body any) *Response {
	c.t.Helper()
	return c.SendJSON(http.MethodPost, path, body)
}

// Patch sends body as JSON.
func (c *Client) Patch(path string, body any) *Response {
	c.t.Helper()
	return c.SendJSON(http.MethodPatch, path, body)
}

// SendJSON sends body as JSON.
func (c *Client) SendJSON(method, path string, body any) *Response {
	c.t.Helper()
	encoded, err := json.Marshal(body)
	require.NoError(c.t, err)
	return c.WithHeader("Content-Type", "application/json").SendRequest(method, path, encoded)
}

// SendRequest sends body unchanged, and fails the test if the response violates the contract.
func (c *Client) SendRequest(method, path string, body []byte) *Response {
	c.t.Helper()
	if c.WorkspaceID != uuid.Nil {
		path = "/w/" + c.WorkspaceID.String() + path
	}
	request := httptest.NewRequestWithContext(c.t.Context(), method, path, bytes.NewReader(body))
	maps.Copy(request.Header, c.header)

	httpResponse, err := c.Server.Router.Test(request, fiber.TestConfig{Timeout: time.Minute, FailOnTimeout: true})
	require.NoError(c.t, err)
	defer httpResponse.Body.Close()
	responseBody, err := io.ReadAll(httpResponse.Body)
	require.NoError(c.t, err)

	response := &Response{Status: httpResponse.StatusCode, Header: httpResponse.Header, Body: responseBody}
	require.NoError(c.t, validateResponse(request, response), "%s %s", method, path)
	return response
}
