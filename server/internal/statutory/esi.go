package statutory

import (
	"kaamkaaj/internal/civil"
	"kaamkaaj/internal/money"
)

// ESIRates holds the figures of Employees' State Insurance.
// A company may replace EmployeeRate, EmployerRate and WageLimit with its own.
type ESIRates struct {
	EmployeeRate, EmployerRate money.Rate
	WageLimit                  int64
	ExemptDailyWage            int64
	WorkingDaysPerMonth        int64
}

// ESIContribution is one member's ESI for a month.
type ESIContribution struct {
	Employee, Employer int64
}

// GetESIRates returns the notified figures for month.
func GetESIRates(month civil.Month) ESIRates { return getEffectiveFigures(esiRevisions, month) }

// IsWithinLimit reports whether a full monthly rate is covered. The limit is inclusive.
func (r ESIRates) IsWithinLimit(monthlyRate int64) bool { return monthlyRate <= r.WageLimit }

// IsEmployeeExempt reports whether a full monthly rate is so low that only the employer contributes.
func (r ESIRates) IsEmployeeExempt(monthlyRate int64) bool {
	return monthlyRate <= r.ExemptDailyWage*r.WorkingDaysPerMonth
}

// CalculateContribution returns both shares of earnedWages, each rounded up to a rupee.
func (r ESIRates) CalculateContribution(earnedWages int64) ESIContribution {
	return ESIContribution{Employee: r.EmployeeRate.ApplyUp(earnedWages), Employer: r.EmployerRate.ApplyUp(earnedWages)}
}
