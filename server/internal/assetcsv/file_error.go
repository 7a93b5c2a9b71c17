package assetcsv

import (
	"errors"
	"fmt"
	"strings"

	"deskrover/server/api"
	"deskrover/server/internal/apperror"
	"deskrover/server/internal/csvtable"
)

const maxQuotedErrorCount = 10

func newFileError(rule, message string) error {
	return apperror.NewFieldError("file", rule).WithMessage("%s", message)
}

func convertReadError(err error) error {
	if quoteError, ok := errors.AsType[*csvtable.QuoteError](err); ok {
		return newFileError(fmt.Sprintf("unmatched_quote=%d", quoteError.Line), err.Error())
	}
	switch {
	case errors.Is(err, csvtable.ErrEncoding):
		return newFileError("encoding", err.Error())
	case errors.Is(err, csvtable.ErrNoRows):
		return newFileError("no_rows", err.Error())
	case errors.Is(err, csvtable.ErrTooManyRows), errors.Is(err, csvtable.ErrTooManyColumns), errors.Is(err, csvtable.ErrLineTooLong):
		return apperror.New(api.ErrorCodePayloadTooLarge, "%s", err)
	default:
		return err
	}
}

func newFaultyRowsError(plan *importPlan) error {
	lines := []string{fmt.Sprintf("nothing was imported, because faultyRowCount is %d. The first errors:", plan.faultyRowCount)}
	for _, rowError := range plan.rowErrors[:min(len(plan.rowErrors), maxQuotedErrorCount)] {
		lines = append(lines, rowError.Message)
	}
	return newFileError("faulty_rows", strings.Join(lines, "\n"))
}
