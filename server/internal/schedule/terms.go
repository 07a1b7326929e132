// Package schedule holds shifts, their assignment to members, and holidays.
package schedule

import (
	"slices"
	"time"

	"github.com/google/uuid"

	"kaamkaaj/internal/civil"
)

const minutesPerDay = 24 * 60

// Terms are the hours and week-offs of a shift from one date on.
type Terms struct {
	CompanyID uuid.UUID
	ShiftID   uuid.UUID
	// Name is the shift's current name.
	Name          string `gorm:"->"`
	EffectiveFrom civil.Date
	Start         civil.TimeOfDay `gorm:"column:start_minute"`
	// End is on the next date when it is before Start.
	End      civil.TimeOfDay `gorm:"column:end_minute"`
	GraceMin int
	// WeekOffs holds values of time.Weekday.
	WeekOffs []int `gorm:"serializer:json"`
}

// TableName implements schema.Tabler.
func (Terms) TableName() string { return "shift_terms" }

// GetDuration returns the time from Start to End.
func (t Terms) GetDuration() time.Duration {
	return time.Duration((t.End-t.Start+minutesPerDay)%minutesPerDay) * time.Minute
}

// GetStart returns the instant at which the shift of date starts.
func (t Terms) GetStart(date civil.Date) time.Time { return date.At(t.Start) }

// GetEnd returns the instant at which the shift of date ends.
func (t Terms) GetEnd(date civil.Date) time.Time { return t.GetStart(date).Add(t.GetDuration()) }

// IsWeekOff reports whether date is a weekly day off.
func (t Terms) IsWeekOff(date civil.Date) bool {
	return slices.Contains(t.WeekOffs, int(date.Weekday()))
}

// Assignment puts a member on a shift from one date on.
type Assignment struct {
	CompanyID     uuid.UUID
	MemberID      uuid.UUID
	EffectiveFrom civil.Date
	ShiftID       uuid.UUID
}

// TableName implements schema.Tabler.
func (Assignment) TableName() string { return "shift_assignments" }

// Holiday is a day off for the whole company.
type Holiday struct {
	ID        uuid.UUID
	CompanyID uuid.UUID
	Date      civil.Date
	Name      string
}
