package schedule

import (
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"kaamkaaj/api"
	"kaamkaaj/internal/audit"
	"kaamkaaj/internal/civil"
	"kaamkaaj/internal/validation"
)

const maxShiftDuration = 16 * time.Hour

// EarliestDate is the effective date of a shift's first terms and of a member's first assignment.
var EarliestDate = civil.NewDate(1900, time.January, 1)

// Shift names a history of Terms.
type Shift struct {
	ID         uuid.UUID
	CompanyID  uuid.UUID
	Name       string
	ArchivedAt *time.Time
}

// normalize cleans the name and the week-offs. It returns VALIDATION_FAILED.
func (t *Terms) normalize() error {
	var fieldErrors validation.Errors
	t.Name = fieldErrors.RequireLine("name", t.Name)
	if t.Start == t.End || t.GetDuration() > maxShiftDuration {
		fieldErrors.Add("end", api.FieldErrorCodeShiftTooLong)
	}
	weekOffs := append([]int{}, t.WeekOffs...)
	slices.Sort(weekOffs)
	if t.WeekOffs = slices.Compact(weekOffs); len(t.WeekOffs) > int(time.Saturday) {
		fieldErrors.Add("weekOffs", api.FieldErrorCodeOutOfRange)
	}
	return fieldErrors.ToError()
}

func (t Terms) hasSameHours(other Terms) bool {
	return t.Start == other.Start && t.End == other.End && t.GraceMin == other.GraceMin && slices.Equal(t.WeekOffs, other.WeekOffs)
}

func (t Terms) present() api.Shift {
	shift := api.Shift{ID: t.ShiftID, CompanyID: t.CompanyID, Name: t.Name, Start: t.Start, End: t.End, GraceMin: t.GraceMin, WeekOffs: t.WeekOffs}
	if t.EffectiveFrom != EarliestDate {
		shift.EffectiveFrom = &t.EffectiveFrom
	}
	return shift
}

func (t Terms) getAuditValues() audit.Values {
	return audit.Values{"name": t.Name, "start": t.Start, "end": t.End, "graceMin": t.GraceMin, "weekOffs": fmt.Sprint(t.WeekOffs)}
}
