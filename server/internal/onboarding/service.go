// Package onboarding creates companies, and moves employee lists in and out as spreadsheets.
package onboarding

import (
	"context"

	"github.com/google/uuid"

	"kaamkaaj/api"
	"kaamkaaj/internal/access"
	"kaamkaaj/internal/audit"
	"kaamkaaj/internal/company"
	"kaamkaaj/internal/database"
	"kaamkaaj/internal/leave"
	"kaamkaaj/internal/member"
	"kaamkaaj/internal/schedule"
	"kaamkaaj/internal/textinput"
)

// Dependencies are what Service needs from lower layers.
type Dependencies struct {
	DB        *database.DB
	Audit     *audit.Service
	Companies *company.Service
	Schedule  *schedule.Service
	Members   *member.Service
	Leave     *leave.Service
}

// Service runs the workflows that span several domains when a business moves in.
type Service struct {
	deps Dependencies
}

// NewService returns the onboarding service.
func NewService(dependencies Dependencies) *Service { return &Service{deps: dependencies} }

// CreateCompany starts a trial with one office, the default shift and leave types, and the actor's user as owner.
// It returns the company's id, or VALIDATION_FAILED.
func (s *Service) CreateCompany(ctx context.Context, actor access.Actor, input api.CompanyInput) (uuid.UUID, error) {
	return database.Transact(ctx, s.deps.DB, func(ctx context.Context) (uuid.UUID, error) {
		created, err := s.deps.Companies.Create(ctx, input)
		if err != nil {
			return uuid.Nil, err
		}
		if err := s.deps.Schedule.CreateDefaultShift(ctx, created.ID, created.Locale); err != nil {
			return uuid.Nil, err
		}
		if err := s.deps.Leave.CreateDefaultTypes(ctx, created.ID); err != nil {
			return uuid.Nil, err
		}
		ownerID, err := s.deps.Members.CreateOwner(ctx, created.ID, actor.UserID, textinput.CleanLine(input.OwnerName))
		if err != nil {
			return uuid.Nil, err
		}
		owner := access.Actor{UserID: actor.UserID, MemberID: ownerID, CompanyID: created.ID, Role: api.AppRoleOwner}
		change := audit.Change{Action: api.AuditActionCompanyCreated, Target: created.ID, After: audit.Values{"name": created.Name}}
		return created.ID, s.deps.Audit.Record(ctx, owner, change)
	})
}
