package feedback

import (
	"context"

	"github.com/google/uuid"

	"kaamkaaj/api"
	"kaamkaaj/internal/civil"
	"kaamkaaj/internal/database"
)

// createAnonymous never receives the actor, and writes no audit entry, notification or live event.
func (s *Service) createAnonymous(ctx context.Context, record Feedback) (api.Feedback, error) {
	// database.NewID would embed the time.
	record.ID = uuid.New()
	return database.Transact(ctx, s.db, func(ctx context.Context) (api.Feedback, error) {
		if err := s.db.Session(ctx).Create(&record).Error; err != nil {
			return api.Feedback{}, err
		}
		if err := s.rewriteAnonymousRows(ctx, record.CompanyID, record.SentOn); err != nil {
			return api.Feedback{}, err
		}
		return s.load(ctx, record.CompanyID, record.ID)
	})
}

// RewriteRecentRows gives the anonymous rows of yesterday and today new transaction ids. The id of the last sender's
// transaction would otherwise place it among that person's other writes.
func (s *Service) RewriteRecentRows(ctx context.Context) error {
	yesterday := s.clock.Today().AddDays(-1)
	var companyIDs []uuid.UUID
	err := s.db.Session(ctx).Model(&Feedback{}).Distinct("company_id").
		Where("member_id IS NULL AND sent_on >= ?", yesterday).Pluck("company_id", &companyIDs).Error
	if err != nil {
		return err
	}
	for _, companyID := range companyIDs {
		err := s.db.Transaction(ctx, func(ctx context.Context) error { return s.rewriteAnonymousRows(ctx, companyID, yesterday) })
		if err != nil {
			return err
		}
	}
	return nil
}

// rewriteAnonymousRows stores the anonymous rows from firstDate again, in one statement and in the order of their
// random ids. PostgreSQL's ctid, xmin and cmin columns, and so a dump, then show no order of arrival.
func (s *Service) rewriteAnonymousRows(ctx context.Context, companyID uuid.UUID, firstDate civil.Date) error {
	if err := s.lockCompany(ctx, companyID); err != nil {
		return err
	}
	return s.db.Session(ctx).Exec(`
		WITH removed AS (DELETE FROM feedback WHERE company_id = ? AND member_id IS NULL AND sent_on >= ? RETURNING *)
		INSERT INTO feedback SELECT * FROM removed ORDER BY id`, companyID, firstDate).Error
}

// lockCompany keeps a review from missing a row that is being rewritten.
func (s *Service) lockCompany(ctx context.Context, companyID uuid.UUID) error {
	return s.db.Lock(ctx, "feedback:"+companyID.String())
}
