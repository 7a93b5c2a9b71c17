package assetcsv

import (
	"regexp"
	"slices"
	"strings"
	"time"

	"golang.org/x/text/unicode/norm"

	"deskrover/server/api"
)

const (
	minYear = 1950
	maxYear = 2199
	// unknownDateOrder is the order of a column whose cells do not tell day from month.
	unknownDateOrder api.DateOrder = ""
)

var (
	// The time of day and its zone are discarded: a date never passes through a time zone.
	timeOfDayPattern     = regexp.MustCompile(`(?i)(,? |T)\d{1,2}:\d{2}(:\d{2}(\.\d+)?)? ?([AP]M)? ?(Z|UTC|GMT|[+-]\d{2}:?\d{2})?$`)
	ordinalPattern       = regexp.MustCompile(`(\d)(st|nd|rd|th)\b`)
	shortISODatePattern  = regexp.MustCompile(`^\d{2}-\d{2}-\d{2}$`)
	dateSeparators       = "-/., "
	orderlessDateLayouts = []string{
		"2006 1 2", "20060102",
		"2 Jan 2006", "2 January 2006", "2 Jan 06", "Jan 2 2006", "January 2 2006",
		"Monday 2 January 2006", "Monday January 2 2006",
	}
	dateLayoutsByOrder = map[api.DateOrder][]string{
		api.DateOrderDayFirst:   {"2 1 2006", "2 1 06"},
		api.DateOrderMonthFirst: {"1 2 2006", "1 2 06"},
	}
)

// dateCandidates has the date that a cell means in each order, or the zero time where it is invalid.
type dateCandidates struct {
	dayFirst, monthFirst time.Time
}

func parseDateCandidates(cell string) dateCandidates {
	text := timeOfDayPattern.ReplaceAllString(norm.NFKC.String(cell), "")
	// In "24-03-12" the year may be first or last, which no date order decides.
	if shortISODatePattern.MatchString(text) {
		return dateCandidates{}
	}
	isSeparator := func(character rune) bool { return strings.ContainsRune(dateSeparators, character) }
	text = strings.Join(strings.FieldsFunc(ordinalPattern.ReplaceAllString(text, "$1"), isSeparator), " ")
	if date := parseWithLayouts(text, orderlessDateLayouts); !date.IsZero() {
		return dateCandidates{dayFirst: date, monthFirst: date}
	}
	return dateCandidates{
		dayFirst:   parseWithLayouts(text, dateLayoutsByOrder[api.DateOrderDayFirst]),
		monthFirst: parseWithLayouts(text, dateLayoutsByOrder[api.DateOrderMonthFirst]),
	}
}

func parseWithLayouts(text string, layouts []string) time.Time {
	for _, layout := range layouts {
		if date, err := time.Parse(layout, text); err == nil && date.Year() >= minYear && date.Year() <= maxYear {
			return date
		}
	}
	return time.Time{}
}

// inferDateOrder returns the only order in which the column's dates are valid. If both orders or
// neither fit, it returns unknownDateOrder and a cell whose meaning depends on the order, if any.
func inferDateOrder(cells []string) (order api.DateOrder, ambiguousCell string) {
	var requiresDayFirst, requiresMonthFirst bool
	for _, cell := range slices.Backward(cells) {
		candidates := parseDateCandidates(cell)
		if candidates.dayFirst.Equal(candidates.monthFirst) {
			continue
		}
		ambiguousCell = cell
		requiresDayFirst = requiresDayFirst || candidates.monthFirst.IsZero()
		requiresMonthFirst = requiresMonthFirst || candidates.dayFirst.IsZero()
	}
	switch {
	case requiresDayFirst == requiresMonthFirst:
		return unknownDateOrder, ambiguousCell
	case requiresDayFirst:
		return api.DateOrderDayFirst, ""
	default:
		return api.DateOrderMonthFirst, ""
	}
}

// parseDate returns the date as YYYY-MM-DD.
func parseDate(cell string, order api.DateOrder) (string, *cellError) {
	candidates := parseDateCandidates(cell)
	if order == unknownDateOrder && !candidates.dayFirst.Equal(candidates.monthFirst) {
		return "", newCellError(api.RowErrorCodeAmbiguousDate, "needs a date order: the column does not tell day from month")
	}
	date := candidates.dayFirst
	if order == api.DateOrderMonthFirst {
		date = candidates.monthFirst
	}
	if date.IsZero() {
		return "", newCellError(api.RowErrorCodeInvalidDate, "is not a date: write it as YYYY-MM-DD")
	}
	return date.Format(time.DateOnly), nil
}
