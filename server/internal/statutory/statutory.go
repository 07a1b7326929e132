// Package statutory calculates India's statutory payroll deductions: provident fund, ESI, income
// tax and professional tax. Its functions are pure, and amounts are paise.
//
// The figures that governments notify are in the files named *_tables.go. To follow a new
// notification, append a revision there: earlier months keep the figures of their own time.
package statutory

import (
	"time"

	"kaamkaaj/internal/civil"
)

// revision is a set of figures and the date from which it is in force.
type revision[Figures any] struct {
	effectiveFrom civil.Date
	notification  string
	figures       Figures
}

// getEffectiveFigures returns the figures in force on the first day of month. revisions is in date
// order and not empty, and its first entry also serves every earlier month.
func getEffectiveFigures[Figures any](revisions []revision[Figures], month civil.Month) Figures {
	figures := revisions[0].figures
	for _, candidate := range revisions[1:] {
		if candidate.effectiveFrom <= month.FirstDay() {
			figures = candidate.figures
		}
	}
	return figures
}

// Period is a range of months, both ends included.
type Period struct {
	First, Last civil.Month
}

// GetFinancialYear returns the April-to-March year that contains month.
func GetFinancialYear(month civil.Month) Period { return getPeriodFromApril(month, 12) }

// GetHalfYear returns the April-to-September or October-to-March half-year that contains month.
// It is ESI's contribution period.
func GetHalfYear(month civil.Month) Period { return getPeriodFromApril(month, 6) }

func getPeriodFromApril(month civil.Month, monthCount civil.Month) Period {
	first := month - (month-civil.NewMonth(0, time.April))%monthCount
	return Period{First: first, Last: first + monthCount - 1}
}
