// Package company holds a company's settings, plan dates and offices.
package company

import (
	"slices"
	"time"

	"github.com/google/uuid"

	"kaamkaaj/api"
	"kaamkaaj/internal/civil"
	"kaamkaaj/internal/encryption"
)

// Company is one business.
type Company struct {
	ID                  uuid.UUID
	Name                string
	State               api.StateCode
	Address             string
	PAN                 encryption.Ciphertext
	TAN                 string
	PayrollDay          int
	Locale              api.Language
	AllowUnlocatedPunch bool
	LeaveYear           api.LeaveYear
	DismissedSetupSteps []api.SetupStep `gorm:"serializer:json"`
	TrialEndsAt         time.Time
	PlanEndsAt          *time.Time
	// ReadOnlyPeriods holds the lapses that a purchase has ended. The current lapse is not among them.
	ReadOnlyPeriods []civil.Period `gorm:"serializer:json"`
	Version         int
	CreatedAt       time.Time
}

// GetExpiry returns the instant at which the company becomes read-only.
func (c Company) GetExpiry() time.Time {
	if c.PlanEndsAt != nil && c.PlanEndsAt.After(c.TrialEndsAt) {
		return *c.PlanEndsAt
	}
	return c.TrialEndsAt
}

// GetPlanStatus returns the status at now. It reads only TrialEndsAt and PlanEndsAt.
func (c Company) GetPlanStatus(now time.Time) api.PlanStatus {
	switch {
	case c.PlanEndsAt != nil && now.Before(*c.PlanEndsAt):
		return api.PlanStatusActive
	case now.Before(c.TrialEndsAt):
		return api.PlanStatusTrial
	default:
		return api.PlanStatusExpired
	}
}

// IsReadOnlyOn reports whether the company was read-only during any part of date, or will be without a purchase.
func (c Company) IsReadOnlyOn(date civil.Date) bool {
	return date >= civil.DateOf(c.GetExpiry()) ||
		slices.ContainsFunc(c.ReadOnlyPeriods, func(period civil.Period) bool { return period.Contains(date) })
}

// GetLeaveYearStart returns the first month of the leave year.
func (c Company) GetLeaveYearStart() time.Month {
	if c.LeaveYear == api.LeaveYearFinancial {
		return time.April
	}
	return time.January
}
