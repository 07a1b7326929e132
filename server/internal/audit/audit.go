// Package audit records who changed what.
package audit

import (
	"context"
	"time"

	"github.com/google/uuid"

	"kaamkaaj/api"
	"kaamkaaj/internal/access"
	"kaamkaaj/internal/civil"
	"kaamkaaj/internal/database"
)

// Values maps API field names to scalar values. It never holds a PAN, UAN, ESI number or bank account,
// nor what a deletion request erases: contact details, date of birth, notes and coordinates.
type Values map[string]any

// Redacted stands in Values for a value that changed but must not be recorded.
const Redacted = "•••"

// Change describes one write.
type Change struct {
	Action api.AuditAction
	// Target is the id of the changed record.
	Target uuid.UUID
	// MemberID is the member whom the change concerns, if any.
	MemberID      *uuid.UUID
	Before, After Values
}

// Entry is a stored Change.
type Entry struct {
	ID        uuid.UUID
	CompanyID uuid.UUID
	ActorID   *uuid.UUID
	Action    api.AuditAction
	Target    uuid.UUID
	MemberID  *uuid.UUID
	Before    Values `gorm:"serializer:json"`
	After     Values `gorm:"serializer:json"`
	At        time.Time
}

// TableName implements schema.Tabler.
func (Entry) TableName() string { return "audit_entries" }

// Service writes and reads the audit log.
type Service struct {
	db    *database.DB
	clock civil.Clock
}

// NewService returns the audit service.
func NewService(db *database.DB, clock civil.Clock) *Service {
	return &Service{db: db, clock: clock}
}

// Record stores changes in the transaction that ctx carries.
func (s *Service) Record(ctx context.Context, actor access.Actor, changes ...Change) error {
	if len(changes) == 0 {
		return nil
	}
	var actorID *uuid.UUID
	if actor.MemberID != uuid.Nil {
		actorID = &actor.MemberID
	}
	entries := make([]Entry, len(changes))
	for index, change := range changes {
		entries[index] = Entry{
			ID: database.NewID(), CompanyID: actor.CompanyID, ActorID: actorID, At: s.clock(),
			Action: change.Action, Target: change.Target, MemberID: change.MemberID, Before: change.Before, After: change.After,
		}
	}
	return s.db.Session(ctx).Create(entries).Error
}
