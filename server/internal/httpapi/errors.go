package httpapi

import (
	"errors"
	"net/http"

	"github.com/gofiber/fiber/v3"

	"deskrover/server/api"
	"deskrover/server/internal/apperror"
	"deskrover/server/internal/database"
)

var statusByErrorCode = map[api.ErrorCode]int{
	api.ErrorCodeBadRequest:           http.StatusBadRequest,
	api.ErrorCodeUnauthenticated:      http.StatusUnauthorized,
	api.ErrorCodeForbidden:            http.StatusForbidden,
	api.ErrorCodeNotFound:             http.StatusNotFound,
	api.ErrorCodeWorkspaceNotFound:    http.StatusNotFound,
	api.ErrorCodeStaleVersion:         http.StatusConflict,
	api.ErrorCodeInventoryUsed:        http.StatusConflict,
	api.ErrorCodeAssetInUse:           http.StatusConflict,
	api.ErrorCodeRecordInUse:          http.StatusConflict,
	api.ErrorCodeTicketClosed:         http.StatusConflict,
	api.ErrorCodeInvalidTransition:    http.StatusConflict,
	api.ErrorCodeAlreadyExists:        http.StatusConflict,
	api.ErrorCodeLastOwner:            http.StatusConflict,
	api.ErrorCodeCursorExpired:        http.StatusGone,
	api.ErrorCodePayloadTooLarge:      http.StatusRequestEntityTooLarge,
	api.ErrorCodeValidationFailed:     http.StatusUnprocessableEntity,
	api.ErrorCodeCurrencyMismatch:     http.StatusUnprocessableEntity,
	api.ErrorCodeFileLimitReached:     http.StatusUnprocessableEntity,
	api.ErrorCodeRecordLimitReached:   http.StatusUnprocessableEntity,
	api.ErrorCodeUploadIncomplete:     http.StatusUnprocessableEntity,
	api.ErrorCodeChecksumMismatch:     http.StatusUnprocessableEntity,
	api.ErrorCodeIdempotencyKeyReused: http.StatusUnprocessableEntity,
	api.ErrorCodeRateLimited:          http.StatusTooManyRequests,
	api.ErrorCodeInternalError:        http.StatusInternalServerError,
	api.ErrorCodeUnavailable:          http.StatusServiceUnavailable,
}

func sendError(c fiber.Ctx, err error) error {
	rejection := classifyError(err)
	body := api.ErrorBody{Code: rejection.Code, Message: rejection.Message}
	if rejection.FieldErrors != nil {
		body.FieldErrors = &rejection.FieldErrors
	}
	if rejection.CurrentRecord != nil {
		body.CurrentRecord = new(convertRecord(rejection.CurrentRecord))
	}
	if rejection.BlockingTickets != nil {
		body.BlockingTickets = new(convertList(rejection.BlockingTickets, convertTicketSummary))
	}
	if rejection.Code == api.ErrorCodeUnauthenticated {
		c.Set(fiber.HeaderWWWAuthenticate, "Bearer")
	}
	return c.Status(statusByErrorCode[rejection.Code]).JSON(body)
}

// classifyError gives every error a code. The text of an unexpected error stays in the log.
func classifyError(err error) *apperror.Error {
	if rejection, ok := errors.AsType[*apperror.Error](err); ok {
		return rejection
	}
	if fiberError, ok := errors.AsType[*fiber.Error](err); ok {
		return apperror.New(getFiberErrorCode(fiberError.Code), "%s", fiberError.Message)
	}
	if database.IsTransient(err) {
		return apperror.New(api.ErrorCodeUnavailable, "the database is unavailable or timed out")
	}
	return apperror.New(api.ErrorCodeInternalError, "the request failed: the server log has the cause under its X-Request-ID")
}

func getFiberErrorCode(status int) api.ErrorCode {
	switch {
	case status == http.StatusNotFound, status == http.StatusMethodNotAllowed:
		return api.ErrorCodeNotFound
	case status == http.StatusRequestEntityTooLarge:
		return api.ErrorCodePayloadTooLarge
	case status == http.StatusTooManyRequests:
		return api.ErrorCodeRateLimited
	case status == http.StatusRequestTimeout, status >= http.StatusInternalServerError:
		return api.ErrorCodeUnavailable
	default:
		return api.ErrorCodeBadRequest
	}
}
