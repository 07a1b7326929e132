package leave

import (
	"context"

	"github.com/google/uuid"

	"kaamkaaj/internal/civil"
	"kaamkaaj/internal/database"
)

// CorrectedDay is a day whose status HR corrected to anything but on leave. It gives the day's leave back.
type CorrectedDay struct {
	MemberID uuid.UUID
	Date     civil.Date
	// IsHalfDay is true for a correction to a half day, which leaves room for half a day of leave.
	IsHalfDay bool
}

// Corrections supplies attendance corrections, which belong to a higher layer.
type Corrections interface {
	// LoadCorrectedDays returns the corrected days of memberIDs, from and to inclusive.
	LoadCorrectedDays(ctx context.Context, companyID uuid.UUID, memberIDs []uuid.UUID, from, to civil.Date) ([]CorrectedDay, error)
}

// Service manages leave types, requests and balances.
type Service struct {
	db          *database.DB
	clock       civil.Clock
	corrections Corrections
}

// NewService returns the leave service. Start-up must call SetCorrections before the service is used.
func NewService(db *database.DB, clock civil.Clock) *Service {
	return &Service{db: db, clock: clock}
}

// SetCorrections connects the attendance service, which is constructed later because it depends on this one.
func (s *Service) SetCorrections(corrections Corrections) { s.corrections = corrections }
