package model

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestDateIsValidOnlyForAnExistingDayThatMySQLStores(t *testing.T) {
	for date, expected := range map[Date]bool{
		"2028-02-29": true, "1000-01-01": true, "9999-12-31": true,
		"2027-02-29": false, "0999-12-31": false, "2027-2-1": false, "2027-02-01T00:00:00Z": false, "": false,
	} {
		assert.Equal(t, expected, date.IsValid(), date)
	}
}

func FuzzValidDateIsReadBackUnchanged(f *testing.F) {
	f.Add("2026-11-01")
	f.Add("2027-02-29")
	f.Add("+026-11-01")

	f.Fuzz(func(t *testing.T, text string) {
		if !Date(text).IsValid() {
			return
		}
		midnight, err := time.Parse(time.DateOnly, text)
		require.NoError(t, err)

		var scanned Date
		require.NoError(t, scanned.Scan(midnight))
		require.Equal(t, Date(text), scanned)
	})
}
