package httpapi

import (
	"context"
	"fmt"
	"log/slog"
	"path"
	"runtime/debug"
	"strings"
	"time"

	"github.com/gofiber/fiber/v3"
	"github.com/gofiber/fiber/v3/middleware/compress"
	recoverer "github.com/gofiber/fiber/v3/middleware/recover"
	"github.com/gofiber/fiber/v3/middleware/requestid"
	"github.com/google/uuid"
)

const (
	// requestTimeout is below the app's 15 s, so that the app receives the 503.
	requestTimeout = 12 * time.Second
	// csvRequestTimeout is below the 60 s that the app waits for an import or an export.
	csvRequestTimeout = 55 * time.Second
)

// logRequests writes one entry per request. It logs the route pattern in place
// of the URL, because a query string can hold search text or an authorization code.
func logRequests(logger *slog.Logger) fiber.Handler {
	return func(c fiber.Ctx) error {
		startTime := time.Now()
		handlerError := c.Next()
		if handlerError != nil {
			if err := sendError(c, handlerError); err != nil {
				return err
			}
		}

		ctx, status, level := c.Context(), c.Response().StatusCode(), slog.LevelInfo
		attributes := []slog.Attr{
			slog.String("request_id", requestid.FromContext(c)),
			slog.String("method", c.Method()),
			slog.String("route", c.Route().Path),
			slog.Int("status", status),
			slog.Float64("duration_ms", float64(time.Since(startTime).Microseconds())/1000),
		}
		if userID := getPrincipal(ctx).UserID; userID != uuid.Nil {
			attributes = append(attributes, slog.String("user_id", userID.String()))
		}
		if workspaceID := getActor(ctx).WorkspaceID; workspaceID != uuid.Nil {
			attributes = append(attributes, slog.String("workspace_id", workspaceID.String()))
		}
		if status >= fiber.StatusInternalServerError {
			level = slog.LevelError
			attributes = append(attributes, slog.Any("error", handlerError))
		}
		logger.LogAttrs(ctx, level, "request", attributes...)
		return nil
	}
}

func recoverPanics() fiber.Handler {
	return recoverer.New(recoverer.Config{PanicHandler: func(_ fiber.Ctx, value any) error {
		return fmt.Errorf("panic: %v\n%s", value, debug.Stack())
	}})
}

func setDefaultHeaders(c fiber.Ctx) error {
	c.Set(fiber.HeaderCacheControl, "no-store")
	c.Set(fiber.HeaderXContentTypeOptions, "nosniff")
	return c.Next()
}

func setRequestTimeout(c fiber.Ctx) error {
	timeout := requestTimeout
	if lastSegment := path.Base(c.Path()); lastSegment == "import" || lastSegment == "export" {
		timeout = csvRequestTimeout
	}
	ctx, cancel := context.WithTimeout(c.Context(), timeout)
	defer cancel()
	c.SetContext(ctx)
	return c.Next()
}

// compressResponses skips the file routes, whose content is mostly compressed already.
func compressResponses() fiber.Handler {
	return compress.New(compress.Config{
		Level: compress.LevelBestSpeed,
		Next:  func(c fiber.Ctx) bool { return strings.Contains(c.Path(), "/files/") },
	})
}
