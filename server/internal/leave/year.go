package leave

import (
	"time"

	"kaamkaaj/internal/civil"
)

const monthsPerYear = 12

// YearStart is the month in which a company's leave year begins.
// A leave year is numbered by the calendar year in which it begins.
type YearStart time.Month

// GetYear returns the leave year that contains date.
func (s YearStart) GetYear(date civil.Date) int {
	month := date.Month()
	if month.MonthOfYear() < time.Month(s) {
		return month.Year() - 1
	}
	return month.Year()
}

// GetBounds returns the first and last date of a leave year.
func (s YearStart) GetBounds(year int) (first, last civil.Date) {
	return civil.NewDate(year, time.Month(s), 1), civil.NewDate(year+1, time.Month(s), 1) - 1
}
