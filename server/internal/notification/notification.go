// Package notification stores each member's inbox and pushes it to their devices.
package notification

import (
	"github.com/google/uuid"

	"kaamkaaj/internal/civil"
	"kaamkaaj/internal/database"
	"kaamkaaj/internal/live"
)

// Params holds the values from which a notification's text is rendered. Each kind uses these fields:
//
//	announcement         TargetID (announcement), Name (author), Title
//	leaveRequested       TargetID (request), Name (applicant), From, To
//	leaveDecided         TargetID (request), From, To, Approved, Comment
//	leaveCancelled       TargetID (request), Name (applicant), From, To
//	correctionRequested  TargetID (request), Name (applicant), Date
//	correctionDecided    TargetID (request), Date, Approved, Comment
//	slipPublished        TargetID (payslip), Month
//	slipPaid             TargetID (payslip), Month
//	payrollDraftReady    TargetID (run), Month
//	bankAccountChanged   TargetID (member), Name (that member)
//	birthdayWish         TargetID (sender), Name (sender)
//	deletionRequested    TargetID (request), Name (applicant)
//	deletionDecided      TargetID (request), Approved, Comment
//	message              Title, Comment
type Params struct {
	TargetID uuid.UUID   `json:"-"`
	Name     string      `json:"name,omitzero"`
	Title    string      `json:"title,omitzero"`
	Comment  string      `json:"comment,omitzero"`
	From     civil.Date  `json:"from,omitzero"`
	To       civil.Date  `json:"to,omitzero"`
	Date     civil.Date  `json:"date,omitzero"`
	Month    civil.Month `json:"month,omitzero"`
	Approved bool        `json:"approved,omitzero"`
}

// Service records, lists and delivers notifications.
type Service struct {
	db    *database.DB
	clock civil.Clock
	hub   *live.Hub
	// recorded holds a value after a commit that added notifications.
	recorded chan struct{}
}

// NewService returns the notification service.
func NewService(db *database.DB, clock civil.Clock, hub *live.Hub) *Service {
	return &Service{db: db, clock: clock, hub: hub, recorded: make(chan struct{}, 1)}
}
