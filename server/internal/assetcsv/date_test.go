package assetcsv

import (
	"testing"

	"github.com/stretchr/testify/require"

	"deskrover/server/api"
)

func TestParseDateReadsSpellingWithoutDateOrder(t *testing.T) {
	cells := []string{
		"2025-03-04", "2025/3/4", "2025.03.04", "20250304", "２０２５-０３-０４",
		"4 Mar 2025", "04-MAR-25", "4. March 2025", "4th March 2025", "March 4, 2025", "Mar 4, 2025, 9:30 PM",
		"Tuesday, March 4, 2025", "Tuesday, 4 March 2025",
		"2025-03-04 00:00:00", "2025-03-04T23:30:00-08:00", "2025-03-04T00:30:00.000+13:00",
	}
	for _, cell := range cells {
		t.Run(cell, func(t *testing.T) {
			date, err := parseDate(cell, unknownDateOrder)

			require.Nil(t, err)
			require.Equal(t, "2025-03-04", date)
		})
	}
}

func TestParseDateAppliesDateOrder(t *testing.T) {
	cases := []struct {
		cell     string
		order    api.DateOrder
		expected string
	}{
		{"04/03/2025", api.DateOrderDayFirst, "2025-03-04"},
		{"04/03/2025", api.DateOrderMonthFirst, "2025-04-03"},
		{"4.3.25", api.DateOrderDayFirst, "2025-03-04"},
		{"1/23/99 2:05:10 PM", api.DateOrderMonthFirst, "1999-01-23"},
		{"2025-03-04", api.DateOrderDayFirst, "2025-03-04"},
		{"5/5/2025", unknownDateOrder, "2025-05-05"},
	}
	for _, testCase := range cases {
		t.Run(testCase.cell, func(t *testing.T) {
			date, err := parseDate(testCase.cell, testCase.order)

			require.Nil(t, err)
			require.Equal(t, testCase.expected, date)
		})
	}
}

func TestParseDateRejectsInvalidDate(t *testing.T) {
	for _, cell := range []string{"2025-02-30", "1/23/2025", "45730", "2025", "March 2025", "24-03-12", "0001-01-01", "n/a"} {
		t.Run(cell, func(t *testing.T) {
			_, err := parseDate(cell, api.DateOrderDayFirst)

			require.Equal(t, api.RowErrorCodeInvalidDate, err.code)
		})
	}
}

func TestParseDateDoesNotGuessDateOrder(t *testing.T) {
	_, err := parseDate("04/03/2025", unknownDateOrder)

	require.Equal(t, api.RowErrorCodeAmbiguousDate, err.code)
}

func TestInferDateOrderDecidesOnlyWhenOneOrderFitsEveryCell(t *testing.T) {
	cases := map[string]struct {
		cells                 []string
		expectedOrder         api.DateOrder
		expectedAmbiguousCell string
	}{
		"one day above 12 comes first":  {[]string{"1/2/25", "", "23/2/25"}, api.DateOrderDayFirst, ""},
		"one day above 12 comes second": {[]string{"1/2/25", "2/23/25", "n/a"}, api.DateOrderMonthFirst, ""},
		"both orders fit":               {[]string{"5/5/25", "1/2/25", "3/4/25"}, unknownDateOrder, "1/2/25"},
		"neither order fits":            {[]string{"1/2/25", "23/2/25", "2/23/25"}, unknownDateOrder, "1/2/25"},
		"no cell depends on the order":  {[]string{"2025-02-01", "5/5/25"}, unknownDateOrder, ""},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			order, ambiguousCell := inferDateOrder(testCase.cells)

			require.Equal(t, testCase.expectedOrder, order)
			require.Equal(t, testCase.expectedAmbiguousCell, ambiguousCell)
		})
	}
}
