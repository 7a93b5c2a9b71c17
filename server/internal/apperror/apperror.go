// Package apperror defines the errors with which a service rejects a request.
// They know no HTTP status: httpapi maps their codes in one table.
package apperror

import (
	"errors"
	"fmt"
	"maps"
	"slices"
	"strings"

	"deskrover/server/api"
	"deskrover/server/internal/model"
)

// RuleUnknownReference is the rule violated by an ID that names no record of the workspace.
const RuleUnknownReference = "unknown_reference"

// Error is a rejection. Any other error of a service is a failure of the server.
type Error struct {
	Code    api.ErrorCode
	Message string
	// FieldErrors maps a JSON field name to the violated rule.
	FieldErrors map[string]string
	// CurrentRecord is a pointer to the model of a stale_version error.
	CurrentRecord   model.Record
	BlockingTickets []model.Ticket
}

func (e *Error) Error() string {
	return fmt.Sprintf("%s: %s", e.Code, e.Message)
}

// WithMessage replaces the message of e, and returns e.
func (e *Error) WithMessage(format string, arguments ...any) *Error {
	e.Message = fmt.Sprintf(format, arguments...)
	return e
}

// New returns a rejection with a formatted message.
func New(code api.ErrorCode, format string, arguments ...any) *Error {
	return &Error{Code: code, Message: fmt.Sprintf(format, arguments...)}
}

// NewValidationError returns a validation_failed error for the violated rules by field name.
func NewValidationError(fieldErrors map[string]string) *Error {
	violations := make([]string, 0, len(fieldErrors))
	for _, field := range slices.Sorted(maps.Keys(fieldErrors)) {
		violations = append(violations, fmt.Sprintf("%s violates rule %q", field, fieldErrors[field]))
	}
	return &Error{Code: api.ErrorCodeValidationFailed, Message: strings.Join(violations, "; "), FieldErrors: fieldErrors}
}

// NewFieldError returns a validation_failed error for one field.
func NewFieldError(field, rule string) *Error {
	return NewValidationError(map[string]string{field: rule})
}

// CheckVersion returns a stale_version error that carries record, a pointer to
// a model, unless requestVersion equals currentVersion.
func CheckVersion(record model.Record, currentVersion, requestVersion int) error {
	if requestVersion == currentVersion {
		return nil
	}
	rejection := New(api.ErrorCodeStaleVersion, "version %d is stale: the current version is %d", requestVersion, currentVersion)
	rejection.CurrentRecord = record
	return rejection
}

// CheckTicketUnclosed returns a ticket_closed error if ticket is closed, and therefore read-only.
func CheckTicketUnclosed(ticket *model.Ticket) error {
	if ticket.Status == api.TicketStatusClosed {
		return New(api.ErrorCodeTicketClosed, "ticket %d is closed", ticket.Number)
	}
	return nil
}

// HasCode reports whether err is a rejection with the given code.
func HasCode(err error, code api.ErrorCode) bool {
	rejection, ok := errors.AsType[*Error](err)
	return ok && rejection.Code == code
}
