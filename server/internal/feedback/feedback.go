// Package feedback collects ratings from members, with or without their names.
package feedback

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"kaamkaaj/api"
	"kaamkaaj/internal/access"
	"kaamkaaj/internal/civil"
	"kaamkaaj/internal/database"
	"kaamkaaj/internal/live"
	"kaamkaaj/internal/textinput"
)

const maxRating = 5

// Feedback is one rating with its text. MemberID is nil when it is anonymous.
type Feedback struct {
	ID        uuid.UUID
	CompanyID uuid.UUID
	MemberID  *uuid.UUID
	Rating    int
	Text      string
	Reviewed  bool
	SentOn    civil.Date
}

// TableName implements schema.Tabler.
func (Feedback) TableName() string { return "feedback" }

// Service stores feedback. The contract restricts reading and reviewing to the owner and HR.
type Service struct {
	db    *database.DB
	clock civil.Clock
	hub   *live.Hub
}

// NewService returns the feedback service.
func NewService(db *database.DB, clock civil.Clock, hub *live.Hub) *Service {
	return &Service{db: db, clock: clock, hub: hub}
}

// Create stores the actor's feedback.
func (s *Service) Create(ctx context.Context, actor access.Actor, input api.FeedbackInput) (api.Feedback, error) {
	record := Feedback{CompanyID: actor.CompanyID, Rating: input.Rating, SentOn: s.clock.Today()}
	if input.Text != nil {
		record.Text = textinput.CleanText(*input.Text)
	}
	if input.Anonymous != nil && *input.Anonymous {
		return s.createAnonymous(ctx, record)
	}
	record.ID, record.MemberID = database.NewID(), &actor.MemberID
	if err := s.db.Session(ctx).Create(&record).Error; err != nil {
		return api.Feedback{}, err
	}
	s.publishChange(ctx, actor.CompanyID)
	return s.load(ctx, actor.CompanyID, record.ID)
}

// List returns a page of feedback, newest date first. Random ids order the anonymous feedback of one date.
func (s *Service) List(ctx context.Context, actor access.Actor, params api.ListFeedbackParams) (api.FeedbackList, error) {
	query := s.queryWithNames(ctx, actor.CompanyID).Order("sent_on DESC, feedback.id DESC")
	if params.Reviewed != nil {
		query = query.Where("reviewed = ?", *params.Reviewed)
	}
	items, nextCursor, err := database.FindPage[api.Feedback](query, database.Page{Limit: params.Limit, Cursor: params.Cursor})
	return api.FeedbackList{Items: items, NextCursor: nextCursor}, err
}

// GetSummary returns the average and the distribution of all ratings.
func (s *Service) GetSummary(ctx context.Context, actor access.Actor) (api.FeedbackSummary, error) {
	var groups []struct{ Rating, TotalCount, UnreviewedCount int }
	err := s.db.InCompany(ctx, actor.CompanyID).Model(&Feedback{}).Group("rating").
		Select("rating, count(*) AS total_count, count(*) FILTER (WHERE NOT reviewed) AS unreviewed_count").Scan(&groups).Error
	if err != nil {
		return api.FeedbackSummary{}, err
	}
	summary := api.FeedbackSummary{RatingCounts: make([]int, maxRating)}
	ratingSum := 0
	for _, group := range groups {
		summary.RatingCounts[group.Rating-1] = group.TotalCount
		summary.TotalCount += group.TotalCount
		summary.UnreviewedCount += group.UnreviewedCount
		ratingSum += group.Rating * group.TotalCount
	}
	if summary.TotalCount > 0 {
		summary.AverageRating = float64(ratingSum) / float64(summary.TotalCount)
	}
	return summary, nil
}

// SetReviewed marks feedback as reviewed or not, or returns NOT_FOUND.
func (s *Service) SetReviewed(ctx context.Context, actor access.Actor, id uuid.UUID, reviewed bool) (api.Feedback, error) {
	return database.Transact(ctx, s.db, func(ctx context.Context) (api.Feedback, error) {
		if err := s.lockCompany(ctx, actor.CompanyID); err != nil {
			return api.Feedback{}, err
		}
		err := s.db.InCompany(ctx, actor.CompanyID).Model(&Feedback{}).Where("id = ?", id).Update("reviewed", reviewed).Error
		if err != nil {
			return api.Feedback{}, err
		}
		s.publishChange(ctx, actor.CompanyID)
		return s.load(ctx, actor.CompanyID, id)
	})
}

func (s *Service) load(ctx context.Context, companyID, id uuid.UUID) (api.Feedback, error) {
	return database.Take[api.Feedback](s.queryWithNames(ctx, companyID).Where("feedback.id = ?", id), "feedback")
}

// queryWithNames selects the fields of api.Feedback.
func (s *Service) queryWithNames(ctx context.Context, companyID uuid.UUID) *gorm.DB {
	return s.db.InCompany(ctx, companyID).Table("feedback").
		Select("feedback.*, sent_on AS created_at, member_id IS NULL AS anonymous, members.name AS member_name").
		Joins("LEFT JOIN members ON members.id = member_id")
}

func (s *Service) publishChange(ctx context.Context, companyID uuid.UUID) {
	s.hub.Publish(ctx, live.NewEvent(companyID, live.ToManagers(), api.LiveTopicFeedback))
}
