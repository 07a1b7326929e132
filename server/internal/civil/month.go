package civil

import (
	"database/sql/driver"
	"time"
)

const monthLayout = "2006-01"

// Month is a calendar month, stored as the number of months since January of year 0.
// Months compare with < and ==, and month+1 is the next month.
type Month int32

// NewMonth returns the given month of year.
func NewMonth(year int, month time.Month) Month { return Month(year*12 + int(month) - 1) }

// ParseMonth parses YYYY-MM. It refuses years outside 1900 to 2100.
func ParseMonth(text string) (Month, error) {
	parsed, err := parseWithinYearRange(monthLayout, text)
	if err != nil {
		return 0, err
	}
	return NewMonth(parsed.Year(), parsed.Month()), nil
}

// MustParseMonth is ParseMonth for constants. It panics on invalid text.
func MustParseMonth(text string) Month {
	month, err := ParseMonth(text)
	if err != nil {
		panic(err)
	}
	return month
}

// Year returns the calendar year.
func (m Month) Year() int { return int(m) / 12 }

// MonthOfYear returns January to December.
func (m Month) MonthOfYear() time.Month { return time.Month(m%12 + 1) }

// FirstDay returns the first date of the month.
func (m Month) FirstDay() Date { return NewDate(m.Year(), m.MonthOfYear(), 1) }

// LastDay returns the last date of the month.
func (m Month) LastDay() Date { return (m + 1).FirstDay() - 1 }

// DayCount returns the number of days in the month.
func (m Month) DayCount() int { return m.LastDay().Day() }

// String returns YYYY-MM.
func (m Month) String() string { return m.FirstDay().Start().Format(monthLayout) }

// MarshalText implements encoding.TextMarshaler.
func (m Month) MarshalText() ([]byte, error) { return []byte(m.String()), nil }

// UnmarshalText implements encoding.TextUnmarshaler. Like that of Date, it accepts any year.
func (m *Month) UnmarshalText(text []byte) error {
	parsed, err := time.Parse(monthLayout, string(text))
	*m = NewMonth(parsed.Year(), parsed.Month())
	return err
}

// Bind parses a path or query parameter for the generated server.
func (m *Month) Bind(text string) (err error) {
	*m, err = ParseMonth(text)
	return err
}

// Value implements driver.Valuer. A month is stored in a date column as its first day.
func (m Month) Value() (driver.Value, error) { return m.FirstDay().Value() }

// Scan implements sql.Scanner for a date column.
func (m *Month) Scan(source any) error {
	var date Date
	if err := date.Scan(source); err != nil {
		return err
	}
	*m = date.Month()
	return nil
}
