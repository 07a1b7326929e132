// Package leave manages leave types, requests and balances.
//
// Counted days and balances are never stored. They are derived from requests, adjustments and the work calendar.
package leave

// HalfDays is an amount of leave in its smallest unit, so that sums are exact.
type HalfDays int

const (
	halfDay HalfDays = 1
	fullDay HalfDays = 2
)

// ToHalfDays converts a multiple of 0.5 days.
func ToHalfDays(dayCount float64) HalfDays { return HalfDays(dayCount * float64(fullDay)) }

// ToDays returns the amount in days, the unit of the API.
func (h HalfDays) ToDays() float64 { return float64(h) / float64(fullDay) }
