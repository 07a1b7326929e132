package attendance

import (
	"time"

	"github.com/google/uuid"

	"kaamkaaj/api"
	"kaamkaaj/internal/civil"
)

// Punch is one stored punch. Only AcceptedFlags changes after the insert, until a deletion request erases the reading.
type Punch struct {
	MemberID  uuid.UUID `gorm:"primaryKey"`
	ID        uuid.UUID `gorm:"primaryKey"`
	CompanyID uuid.UUID
	// Sequence counts the member's punches from 1, and orders those with the same At.
	Sequence int
	PunchEvent
	DeviceAt time.Time
	Location
}

// Correction replaces the derived status of one day. The day's punches stay as they are.
type Correction struct {
	MemberID        uuid.UUID  `gorm:"primaryKey"`
	Date            civil.Date `gorm:"primaryKey;autoIncrement:false"`
	CompanyID       uuid.UUID
	Status          api.AttendanceStatus
	InTime, OutTime *civil.TimeOfDay
	// Reason may be empty for a day without punches.
	Reason      string
	CorrectedBy uuid.UUID
	CorrectedAt time.Time
}

// TableName implements schema.Tabler.
func (Correction) TableName() string { return "attendance_corrections" }

func (c *Correction) toOverride() *Override {
	override := &Override{Status: c.Status}
	if c.InTime != nil {
		override.Hours = &Hours{In: *c.InTime, Out: *c.OutTime}
	}
	return override
}

// CorrectionRequest is a member's request for a correction.
type CorrectionRequest struct {
	ID              uuid.UUID
	CompanyID       uuid.UUID
	MemberID        uuid.UUID
	MemberName      string `gorm:"->"`
	Date            civil.Date
	InTime, OutTime civil.TimeOfDay
	Reason          string
	// DayStatus is the status that the day takes on approval.
	DayStatus api.AttendanceStatus
	Status    api.CorrectionRequestStatus
	DecidedBy *uuid.UUID
	Comment   *string
	CreatedAt time.Time
}
