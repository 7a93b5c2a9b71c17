package assetcsv

import (
	"fmt"

	"deskrover/server/api"
)

// cellError is the part of an api.RowError that does not depend on the cell's position.
type cellError struct {
	code api.RowErrorCode
	// reason continues a sentence whose subject is the cell's value.
	reason    string
	limit     *int
	firstLine *int
}

func newCellError(code api.RowErrorCode, reason string) *cellError {
	return &cellError{code: code, reason: reason}
}

func newRequiredError() *cellError {
	return newCellError(api.RowErrorCodeRequired, "is empty, but a value is required")
}

func newLengthError(code api.RowErrorCode, length, limit int) *cellError {
	return &cellError{code: code, reason: fmt.Sprintf("has length %d: the limit is %d", length, limit), limit: &limit}
}

func newAmbiguousReferenceError(matchCount int) *cellError {
	return newCellError(api.RowErrorCodeAmbiguousReference, fmt.Sprintf("matches %d records", matchCount))
}

func newDuplicateError(firstLine int) *cellError {
	return &cellError{
		code:      api.RowErrorCodeDuplicateInventoryNo,
		reason:    fmt.Sprintf("is also on line %d", firstLine),
		firstLine: &firstLine,
	}
}
