package company

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"kaamkaaj/api"
	"kaamkaaj/internal/access"
	"kaamkaaj/internal/audit"
	"kaamkaaj/internal/civil"
	"kaamkaaj/internal/database"
	"kaamkaaj/internal/encryption"
	"kaamkaaj/internal/live"
)

// Service reads and writes companies and their offices.
type Service struct {
	db      *database.DB
	clock   civil.Clock
	keyring *encryption.Keyring
	audit   *audit.Service
	hub     *live.Hub
}

// NewService returns the company service.
func NewService(db *database.DB, clock civil.Clock, keyring *encryption.Keyring, auditLog *audit.Service, hub *live.Hub) *Service {
	return &Service{db: db, clock: clock, keyring: keyring, audit: auditLog, hub: hub}
}

// Load returns a company, or NOT_FOUND.
func (s *Service) Load(ctx context.Context, companyID uuid.UUID) (Company, error) {
	return database.Take[Company](s.db.Session(ctx).Where("id = ?", companyID), "company")
}

// LoadForUpdate is Load that also locks the row until the transaction in ctx ends.
// Writes to offices, shifts and members take this lock, which puts them in sequence within a company.
func (s *Service) LoadForUpdate(ctx context.Context, companyID uuid.UUID) (Company, error) {
	query := s.db.Session(ctx).Clauses(clause.Locking{Strength: "NO KEY UPDATE"}).Where("id = ?", companyID)
	return database.Take[Company](query, "company")
}

// SetPlanEnd stores the end of the paid plan. If that ends a lapse, the lapse stays on record as read-only.
func (s *Service) SetPlanEnd(ctx context.Context, companyID uuid.UUID, planEndsAt time.Time) (Company, error) {
	return database.Transact(ctx, s.db, func(ctx context.Context) (Company, error) {
		company, err := s.LoadForUpdate(ctx, companyID)
		if err != nil {
			return Company{}, err
		}
		if expiry := company.GetExpiry(); expiry.Before(s.clock()) {
			lapse := civil.Period{From: civil.DateOf(expiry), To: new(s.clock.Today())}
			company.ReadOnlyPeriods = append(company.ReadOnlyPeriods, lapse)
		}
		company.PlanEndsAt = &planEndsAt
		return company, s.db.Session(ctx).Select("plan_ends_at", "read_only_periods").Updates(&company).Error
	})
}

func (s *Service) recordChange(ctx context.Context, actor access.Actor, change audit.Change) error {
	s.hub.Publish(ctx, live.NewEvent(actor.CompanyID, live.ToEveryone(), api.LiveTopicCompany))
	return s.audit.Record(ctx, actor, change)
}
