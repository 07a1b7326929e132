package statutory

import (
	"kaamkaaj/internal/civil"
	"kaamkaaj/internal/money"
)

// PFRates holds the figures of the provident fund schemes.
// A company may replace ContributionRate and WageCap with its own.
type PFRates struct {
	// ContributionRate is the employee's rate, and the employer's too.
	ContributionRate money.Rate
	WageCap          int64
	// StatutoryCeiling limits pension and insurance wages, even where WageCap is higher.
	StatutoryCeiling int64
	EPSRate          money.Rate
	EPSAgeLimit      int
	EDLIRate         money.Rate
	AdminRate        money.Rate
	MinAdminCharge   int64
}

// PFContribution is one member's provident fund for a month, in whole rupees.
type PFContribution struct {
	EPFWages, EPSWages, EDLIWages int64
	Employee                      int64
	// Employer is EPS + EmployerEPF.
	Employer, EPS, EmployerEPF int64
	// EDLI is paid by the employer, on top of Employer.
	EDLI int64
}

// GetPFRates returns the notified figures for month.
func GetPFRates(month civil.Month) PFRates { return getEffectiveFigures(pfRevisions, month) }

// CalculateContribution returns the contribution on earnedWages. The cap is never prorated.
// isInEPS is false for a member outside the pension scheme or past its age limit.
func (r PFRates) CalculateContribution(earnedWages int64, isInEPS bool) PFContribution {
	wages := money.RoundHalfUp(min(earnedWages, r.WageCap))
	share := r.ContributionRate.ApplyHalfUp(wages)
	contribution := PFContribution{EPFWages: wages, EDLIWages: min(wages, r.StatutoryCeiling), Employee: share, Employer: share}
	if isInEPS {
		contribution.EPSWages = contribution.EDLIWages
	}
	contribution.EPS = min(r.EPSRate.ApplyHalfUp(contribution.EPSWages), share)
	contribution.EmployerEPF = share - contribution.EPS
	contribution.EDLI = r.EDLIRate.ApplyHalfUp(contribution.EDLIWages)
	return contribution
}

// HasReachedEPSAgeLimit reports whether a member born on dateOfBirth is at or past the pension
// scheme's age limit on the first day of month.
func (r PFRates) HasReachedEPSAgeLimit(dateOfBirth civil.Date, month civil.Month) bool {
	birthday := civil.NewDate(dateOfBirth.Year()+r.EPSAgeLimit, dateOfBirth.Month().MonthOfYear(), dateOfBirth.Day())
	return birthday <= month.FirstDay()
}

// CalculateAdminCharge returns the establishment's charge on the EPF wages of all its members.
// It is 0 in a month without PF wages.
func (r PFRates) CalculateAdminCharge(totalEPFWages int64) int64 {
	if totalEPFWages == 0 {
		return 0
	}
	return max(r.AdminRate.ApplyHalfUp(totalEPFWages), r.MinAdminCharge)
}
