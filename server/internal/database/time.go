package database

import "time"

// The range of DATETIME.
var (
	minTime = time.Date(1000, time.January, 1, 0, 0, 0, 0, time.UTC)
	maxTime = time.Date(9999, time.December, 31, 23, 59, 59, 0, time.UTC)
)

// NormalizeTime returns instant as a DATETIME(6) column stores it.
func NormalizeTime(instant time.Time) time.Time {
	return instant.UTC().Truncate(time.Microsecond)
}

// ClampTime limits an instant from a request to the range that a query can compare with.
func ClampTime(instant time.Time) time.Time {
	switch {
	case instant.Before(minTime):
		return minTime
	case instant.After(maxTime):
		return maxTime
	default:
		return instant.UTC()
	}
}
