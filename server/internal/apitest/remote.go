package apitest

import (
	"net/http"
	"testing"

	"github.com/gofiber/fiber/v3"
	"github.com/valyala/fasthttp"

	"deskrover/server/api"
	"deskrover/server/internal/model"
)

// NewRemoteClient returns the client of accessToken's user on the server that listens at baseURL.
// As behind a load balancer, a failed connection yields 503 unavailable.
func NewRemoteClient(t *testing.T, baseURL, accessToken string) *Client {
	t.Helper()
	upstream := &fasthttp.Client{}
	t.Cleanup(upstream.CloseIdleConnections)
	proxy := fiber.New()
	proxy.Use(func(c fiber.Ctx) error {
		c.Request().SetRequestURI(baseURL + c.OriginalURL())
		if err := upstream.Do(c.Request(), c.Response()); err != nil {
			return c.Status(http.StatusServiceUnavailable).JSON(api.ErrorBody{Code: api.ErrorCodeUnavailable, Message: err.Error()})
		}
		return nil
	})
	client := (&Client{Server: &Server{Router: proxy, t: t}, t: t}).WithHeader("Authorization", "Bearer "+accessToken)
	if response := client.Get("/me"); response.Status == http.StatusOK {
		client.User = DecodeResponse[model.User](t, response, http.StatusOK)
	}
	return client
}
