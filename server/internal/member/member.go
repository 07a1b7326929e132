// Package member holds the people of a company, with their employment periods and salary structures.
package member

import (
	"slices"
	"time"

	"github.com/google/uuid"

	"kaamkaaj/api"
	"kaamkaaj/internal/civil"
	"kaamkaaj/internal/encryption"
)

// Member is one person in one company. Load it through Service, which fills Periods and IsCounted.
type Member struct {
	ID           uuid.UUID
	CompanyID    uuid.UUID
	AuthUserID   *uuid.UUID
	Name         string
	AppRole      api.AppRole
	Mobile       *string
	Email        *string
	Language     api.Language
	DOB          *civil.Date
	HideBirthday bool
	Gender       api.Gender
	// RelativeName is the name of a parent or the spouse.
	RelativeName string
	// OfficialName is the name as on official records, or empty.
	OfficialName     string
	Notes            string
	Department       string
	Designation      string
	OfficeID         uuid.UUID
	AttendanceMode   api.AttendanceMode
	LocationPolicy   api.LocationPolicy
	UntrackedPeriods []UntrackedPeriod `gorm:"serializer:json"`
	PaymentMode      api.PaymentMode
	IFSC             string
	BankAccount      encryption.Ciphertext
	UPIID            encryption.Ciphertext `gorm:"column:upi_id"`
	PAN              encryption.Ciphertext
	UAN              encryption.Ciphertext
	ESINo            encryption.Ciphertext
	NotInEPS         bool
	OldTaxRegime     bool
	InviteStatus     api.InviteStatus
	FirstSignInDate  *civil.Date
	// AccessEndsAt is nil unless the member is deactivated. It may be in the future.
	AccessEndsAt *time.Time
	Version      int
	CreatedAt    time.Time

	// Periods holds the employment periods in ascending order. There is at least one.
	Periods []civil.Period `gorm:"->;serializer:json"`
	// IsCounted is false for an owner with no salary structure, who is outside headcount, attendance and payroll.
	IsCounted bool `gorm:"->"`
}

// UntrackedReason is why a member could not punch.
type UntrackedReason string

// The reasons of an UntrackedPeriod.
const (
	UntrackedReasonManual      UntrackedReason = "manual"
	UntrackedReasonDeactivated UntrackedReason = "deactivated"
)

// UntrackedPeriod is a range of dates on which a member could not punch.
type UntrackedPeriod struct {
	civil.Period
	Reason UntrackedReason `json:"reason"`
}

// GetJoiningDate returns the start of the first employment period.
func (m *Member) GetJoiningDate() civil.Date { return m.Periods[0].From }

// GetLastWorkingDay returns the end of the latest employment period, which is nil unless the member is deactivated.
func (m *Member) GetLastWorkingDay() *civil.Date { return m.Periods[len(m.Periods)-1].To }

// IsEmployedOn reports whether date is in an employment period.
func (m *Member) IsEmployedOn(date civil.Date) bool { return m.IsEmployedBetween(date, date) }

// IsEmployedBetween reports whether any date from from to to is in an employment period.
func (m *Member) IsEmployedBetween(from, to civil.Date) bool {
	return slices.ContainsFunc(m.Periods, func(period civil.Period) bool { return period.Overlaps(from, to) })
}

// IsTrackedOn reports whether the member could punch throughout date, so that a missing punch is an absence.
// The caller must also check company.Company.IsReadOnlyOn.
func (m *Member) IsTrackedOn(date civil.Date) bool {
	return m.FirstSignInDate != nil && date > *m.FirstSignInDate && m.IsEmployedOn(date) &&
		!slices.ContainsFunc(m.UntrackedPeriods, func(period UntrackedPeriod) bool { return period.Contains(date) })
}

// GetStatus returns the status at now. A member with no address to invite is active from the start.
func (m *Member) GetStatus(now time.Time) api.MemberStatus {
	switch {
	case m.AccessEndsAt != nil && !now.Before(*m.AccessEndsAt):
		return api.MemberStatusInactive
	case m.AuthUserID == nil && (m.Mobile != nil || m.Email != nil):
		return api.MemberStatusInvited
	default:
		return api.MemberStatusActive
	}
}
