package httpapi

import (
	"strings"

	"github.com/go-json-experiment/json"
	"github.com/go-json-experiment/json/jsontext"
	"github.com/gofiber/fiber/v3"

	"deskrover/server/api"
	"deskrover/server/internal/apperror"
	"deskrover/server/internal/validation"
)

// maxJSONBodyBytes fits a chunk, which takes 955,736 bytes in base64.
const maxJSONBodyBytes = 1 << 20

func encodeJSON(value any) ([]byte, error) {
	return json.Marshal(value, jsontext.AllowInvalidUTF8(true))
}

// decodeJSON turns an unpaired surrogate into U+FFFD, so that half an emoji does not reject a whole comment.
func decodeJSON(data []byte, target any) error {
	return json.Unmarshal(data, target, jsontext.AllowInvalidUTF8(true))
}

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
	return next(c)
}

// validateRequests trims and validates the parameters and the body of every operation.
func validateRequests(next api.StrictHandlerFunc, _ string) api.StrictHandlerFunc {
	return func(c fiber.Ctx, request any) (any, error) {
		if err := validation.TrimAndValidate(request); err != nil {
			return nil, err
		}
		return next(c, request)
	}
}
