package httpapi

import (
	"strings"

	"github.com/gofiber/fiber/v3"

	"deskrover/server/api"
	"deskrover/server/internal/apperror"
)

// maxJSONBodyBytes fits a chunk, which takes 955,736 bytes in base64.
const maxJSONBodyBytes = 1 << 20

// checkRequestBody runs before decoding, because Fiber would also bind XML and
// forms, and would decompress a body.
func checkRequestBody(c fiber.Ctx, next fiber.Handler) error {
	if encoding := c.Get(fiber.HeaderContentEncoding); encoding != "" {
		return apperror.New(api.ErrorCodeBadRequest, "Content-Encoding %q is not supported", encoding)
	}
	if strings.HasSuffix(c.Route().Path, "/import") {
		return next(c)
	}
	byteCount := len(c.Request().Body())
	if byteCount > 0 && !c.Is("json") {
		return apperror.New(api.ErrorCodeBadRequest, "Content-Type is %q, expected application/json", c.Get(fiber.HeaderContentType))
	}
	if byteCount > maxJSONBodyBytes {
		return apperror.New(api.ErrorCodePayloadTooLarge, "the body has %d bytes: the limit is %d", byteCount, maxJSONBodyBytes)
	}
	// An empty body may have any type. A route that needs a body then reports it as invalid JSON.
	c.Request().Header.SetContentType(fiber.MIMEApplicationJSON)
	return next(c)
}

// restoreBindError returns the rejection of jsonBinder, which the generated code reduces to a 400 with its text.
func restoreBindError(c fiber.Ctx, next fiber.Handler) error {
	err := next(c)
	if bindError, ok := c.Locals(bindErrorKey{}).(error); ok {
		return bindError
	}
	return err
}
