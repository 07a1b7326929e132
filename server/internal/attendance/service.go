package attendance

import (
	"context"

	"github.com/google/uuid"

	"kaamkaaj/api"
	"kaamkaaj/internal/apperror"
	"kaamkaaj/internal/audit"
	"kaamkaaj/internal/civil"
	"kaamkaaj/internal/company"
	"kaamkaaj/internal/database"
	"kaamkaaj/internal/leave"
	"kaamkaaj/internal/live"
	"kaamkaaj/internal/member"
	"kaamkaaj/internal/notification"
	"kaamkaaj/internal/schedule"
)

// Dependencies are what Service needs from lower layers.
type Dependencies struct {
	DB            *database.DB
	Clock         civil.Clock
	Audit         *audit.Service
	Live          *live.Hub
	Notifications *notification.Service
	Companies     *company.Service
	Schedule      *schedule.Service
	Members       *member.Service
	Leave         *leave.Service
}

// Service stores punches, corrections and correction requests, and derives days from them.
type Service struct {
	deps Dependencies
}

// NewService returns the attendance service.
func NewService(dependencies Dependencies) *Service { return &Service{deps: dependencies} }

// publishChange reports topics to the managers and to memberIDs, whose records changed.
func (s *Service) publishChange(ctx context.Context, companyID uuid.UUID, memberIDs []uuid.UUID, topics ...api.LiveTopic) {
	s.deps.Live.Publish(ctx, live.NewEvent(companyID, live.ToManagersAnd(memberIDs...), topics...))
}

func newNotEmployedError(date civil.Date) error {
	return apperror.New(api.ErrorCodeNotEmployedOnDate, "the member is not employed on %s", date).
		WithParam("date", date.FormatIndian())
}

func newFutureError(date civil.Date) error {
	return apperror.New(api.ErrorCodeAttendanceInFuture, "the date %s or its times are in the future", date)
}
