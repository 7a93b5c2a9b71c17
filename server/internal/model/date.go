package model

import (
	"fmt"
	"time"
)

// minDateYear is the start of the range that MySQL supports for DATE.
const minDateYear = 1000

// Date is a calendar date as YYYY-MM-DD, without a time zone. Dates order as strings.
type Date string

// IsValid reports whether the date exists and MySQL can store it.
func (d Date) IsValid() bool {
	parsed, err := time.Parse(time.DateOnly, string(d))
	return err == nil && parsed.Year() >= minDateYear
}

// Scan implements sql.Scanner.
func (d *Date) Scan(value any) error {
	midnight, ok := value.(time.Time)
	if !ok {
		return fmt.Errorf("scan Date: value has type %T, expected time.Time", value)
	}
	*d = Date(midnight.Format(time.DateOnly))
	return nil
}
