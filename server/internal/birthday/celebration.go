package birthday

import (
	"kaamkaaj/internal/civil"
)

// GetNextCelebration returns the first date from today on which a person born on dob celebrates.
func GetNextCelebration(dob, today civil.Date) civil.Date {
	if celebration := getCelebration(dob, today.Year()); celebration >= today {
		return celebration
	}
	return getCelebration(dob, today.Year()+1)
}

// getCelebration moves 29 February to the 28th in a year that is not a leap year.
func getCelebration(dob civil.Date, year int) civil.Date {
	month := civil.NewMonth(year, dob.Month().MonthOfYear())
	return civil.NewDate(year, month.MonthOfYear(), min(dob.Day(), month.DayCount()))
}
