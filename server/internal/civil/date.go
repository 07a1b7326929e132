// Package civil provides business dates, months and times of day in Indian Standard Time.
package civil

import (
	"database/sql/driver"
	"fmt"
	"time"
)

// IST is the zone of every business date. India has no daylight saving time.
var IST = time.FixedZone("IST", istOffsetSeconds)

const (
	istOffsetSeconds = 5*60*60 + 30*60
	secondsPerDay    = 24 * 60 * 60
	minYear          = 1900
	maxYear          = 2100
)

// Date is a calendar date, stored as the number of days since 1970-01-01.
// Dates compare with < and ==, and date+1 is the next day. Use *Date for an optional date.
type Date int32

// NewDate returns the date, normalising out-of-range values as time.Date does.
func NewDate(year int, month time.Month, day int) Date {
	return Date(time.Date(year, month, day, 0, 0, 0, 0, time.UTC).Unix() / secondsPerDay)
}

// DateOf returns the business date that contains instant.
func DateOf(instant time.Time) Date {
	return NewDate(instant.In(IST).Date())
}

// ParseDate parses YYYY-MM-DD. It refuses years outside 1900 to 2100.
func ParseDate(text string) (Date, error) {
	parsed, err := parseWithinYearRange(time.DateOnly, text)
	if err != nil {
		return 0, err
	}
	return NewDate(parsed.Date()), nil
}

// MustParseDate is ParseDate for constants. It panics on invalid text.
func MustParseDate(text string) Date {
	date, err := ParseDate(text)
	if err != nil {
		panic(err)
	}
	return date
}

// CheckYear returns an error unless the year of instant is from 1900 to 2100.
func CheckYear(instant time.Time) error {
	if year := instant.Year(); year < minYear || year > maxYear {
		return fmt.Errorf("year %d is outside %d to %d", year, minYear, maxYear)
	}
	return nil
}

func parseWithinYearRange(layout, text string) (time.Time, error) {
	parsed, err := time.Parse(layout, text)
	if err != nil {
		return time.Time{}, err
	}
	return parsed, CheckYear(parsed)
}

// Start returns the instant at which the date begins in IST.
func (d Date) Start() time.Time {
	return time.Unix(int64(d)*secondsPerDay-istOffsetSeconds, 0).In(IST)
}

// At returns the instant of timeOfDay on the date.
func (d Date) At(timeOfDay TimeOfDay) time.Time {
	return d.Start().Add(time.Duration(timeOfDay) * time.Minute)
}

// AddDays returns the date dayCount days later.
func (d Date) AddDays(dayCount int) Date { return d + Date(dayCount) }

// Year returns the calendar year.
func (d Date) Year() int { return d.Start().Year() }

// Day returns the day of the month.
func (d Date) Day() int { return d.Start().Day() }

// Weekday returns the day of the week.
func (d Date) Weekday() time.Weekday { return d.Start().Weekday() }

// Month returns the month that contains the date.
func (d Date) Month() Month {
	year, month, _ := d.Start().Date()
	return NewMonth(year, month)
}

// String returns YYYY-MM-DD.
func (d Date) String() string { return d.Start().Format(time.DateOnly) }

// FormatIndian returns DD/MM/YYYY, the form that users read.
func (d Date) FormatIndian() string { return d.Start().Format("02/01/2006") }

// MarshalText implements encoding.TextMarshaler.
func (d Date) MarshalText() ([]byte, error) { return []byte(d.String()), nil }

// UnmarshalText implements encoding.TextUnmarshaler. It accepts any year, because a stored date
// may be derived from one at the limit; requests pass ParseDate before they are decoded.
func (d *Date) UnmarshalText(text []byte) error {
	parsed, err := time.Parse(time.DateOnly, string(text))
	*d = NewDate(parsed.Date())
	return err
}

// Bind parses a path or query parameter for the generated server.
func (d *Date) Bind(text string) (err error) {
	*d, err = ParseDate(text)
	return err
}

// Value implements driver.Valuer for a date column.
func (d Date) Value() (driver.Value, error) { return d.String(), nil }

// Scan implements sql.Scanner for a date column.
func (d *Date) Scan(source any) error {
	instant, isTime := source.(time.Time)
	if !isTime {
		return fmt.Errorf("cannot scan %T into a date", source)
	}
	*d = NewDate(instant.Date())
	return nil
}
