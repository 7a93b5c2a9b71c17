package httpapi

import (
	"cmp"
	"log/slog"
	"time"

	"github.com/gofiber/fiber/v3"
	"github.com/gofiber/fiber/v3/middleware/requestid"

	"deskrover/server/api"
)

const (
	// maxBodyBytes fits a 5 MB CSV file with its multipart framing.
	maxBodyBytes   = 6 << 20
	maxHeaderBytes = 16 << 10

	// The read and write timeouts cover a whole transfer: 5 MB take 164 s at 256 kbit/s.
	transferTimeout = 4 * time.Minute
	idleTimeout     = 2 * time.Minute
)

// Options holds the dependencies and settings of the router.
type Options struct {
	Services      Services
	Authenticator Authenticator
	Logger        *slog.Logger
	// TrustedProxies lists the addresses or CIDR ranges whose X-Forwarded-For header is accepted.
	TrustedProxies []string
	// RequestsPerMinute limits each user on this replica. 0 selects DefaultRequestsPerMinute.
	RequestsPerMinute int
}

// NewRouter returns the Fiber app that serves the API. A route that is added
// later under /w/:workspaceId is authenticated and checked for membership too.
func NewRouter(options Options) *fiber.App {
	router := fiber.New(fiber.Config{
		Immutable:          true,
		CaseSensitive:      true,
		BodyLimit:          maxBodyBytes,
		ReadBufferSize:     maxHeaderBytes,
		ReadTimeout:        transferTimeout,
		WriteTimeout:       transferTimeout,
		IdleTimeout:        idleTimeout,
		JSONEncoder:        encodeJSON,
		ErrorHandler:       sendError,
		TrustProxy:         true,
		TrustProxyConfig:   fiber.TrustProxyConfig{Proxies: options.TrustedProxies},
		ProxyHeader:        fiber.HeaderXForwardedFor,
		EnableIPValidation: true,
		// Without this, every open connection keeps the buffers of its largest upload and download.
		ReduceMemoryUsage: true,
	})
	router.RegisterCustomBinder(jsonBinder{})
	handlers := &handler{Services: options.Services}

	router.Use(requestid.New(), logRequests(options.Logger), recoverPanics(), setDefaultHeaders, setRequestTimeout)
	router.Use(
		[]string{"/me", "/workspaces", "/invitations", "/w"},
		authenticateRequests(options.Authenticator),
		limitRequestRate(cmp.Or(options.RequestsPerMinute, DefaultRequestsPerMinute)),
	)
	router.Use("/w/:workspaceId", handlers.requireMembership, compressResponses())

	router.Get("/w/:workspaceId/realtime", handlers.newRealtimeHandler(options.Authenticator))
	api.RegisterHandlersWithOptions(
		router,
		api.NewStrictHandler(handlers, []api.StrictMiddlewareFunc{validateRequests}),
		api.FiberServerOptions{HandlerMiddlewares: []api.HandlerMiddlewareFunc{checkRequestBody, restoreBindError}},
	)
	return router
}
