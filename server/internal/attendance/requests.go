package attendance

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"kaamkaaj/api"
	"kaamkaaj/internal/access"
	"kaamkaaj/internal/apperror"
	"kaamkaaj/internal/audit"
	"kaamkaaj/internal/database"
	"kaamkaaj/internal/notification"
	"kaamkaaj/internal/optional"
	"kaamkaaj/internal/textinput"
)

// CreateRequest asks the managers to correct one of the actor's days.
// It refuses with CORRECTION_REQUEST_EXISTS, NOT_EMPLOYED_ON_DATE or ATTENDANCE_IN_FUTURE.
func (s *Service) CreateRequest(ctx context.Context, actor access.Actor, input api.CorrectionRequestInput) (api.CorrectionRequest, error) {
	reason, hours := textinput.CleanLine(input.Reason), Hours{In: input.InTime, Out: input.OutTime}
	if reason == "" {
		return api.CorrectionRequest{}, apperror.InvalidField("reason", api.FieldErrorCodeRequired)
	}
	if !hours.isPlausible() {
		return api.CorrectionRequest{}, apperror.InvalidField("outTime", api.FieldErrorCodeOutOfRange)
	}
	person, records, err := s.loadEmployedDay(ctx, actor, nil, input.Date)
	if err != nil {
		return api.CorrectionRequest{}, err
	}
	claimedDay := evaluateClaim(records.buildDayInput(person, input.Date), hours)
	if claimedDay.OutAt.After(records.now) {
		return api.CorrectionRequest{}, newFutureError(input.Date)
	}
	request := CorrectionRequest{
		ID: database.NewID(), CompanyID: actor.CompanyID, MemberID: person.ID, MemberName: person.Name,
		Date: input.Date, InTime: input.InTime, OutTime: input.OutTime, Reason: reason,
		DayStatus: claimedDay.Status, Status: api.CorrectionRequestStatusPending,
	}
	err = s.deps.DB.Transaction(ctx, func(ctx context.Context) error {
		if err := s.deps.DB.Session(ctx).Create(&request).Error; err != nil {
			return err
		}
		s.publishRequestChange(ctx, request)
		return s.notifyDeciders(ctx, actor, request)
	})
	if database.IsViolation(err, "correction_requests_one_pending") {
		err = apperror.New(api.ErrorCodeCorrectionRequestExists, "a request for %s is pending", input.Date)
	}
	return presentRequest(request), err
}

// evaluateClaim returns the ended day that hours would have produced as punches. Work replaces leave.
func evaluateClaim(input DayInput, hours Hours) Day {
	inAt, outAt := input.WorkDay.ResolveHours(hours)
	input.Punches = []PunchEvent{{Type: api.PunchTypeIn, At: inAt}, {Type: api.PunchTypeOut, At: outAt}}
	isOnHalfDayLeave := input.Leave != nil && input.Leave.IsHalfDay
	input.Override, input.Leave = nil, nil
	day := EvaluateDay(input, input.WorkDay.End)
	if isOnHalfDayLeave && !input.IsHoliday && !input.IsWeekOff {
		day.Status = api.AttendanceStatusHalfDay
	}
	return day
}

func (s *Service) notifyDeciders(ctx context.Context, actor access.Actor, request CorrectionRequest) error {
	params := notification.Params{TargetID: request.ID, Name: request.MemberName, Date: request.Date}
	return s.deps.Notifications.RecordForManagers(ctx, actor.CompanyID, actor.MemberID, api.NotificationKindCorrectionRequested, params)
}

// ListPendingRequests returns the requests that the actor, a manager, can decide, oldest first.
func (s *Service) ListPendingRequests(ctx context.Context, actor access.Actor, page database.Page) (api.CorrectionRequestList, error) {
	query := filterDecidable(s.queryRequests(ctx, actor.CompanyID), actor).Order("correction_requests.id")
	requests, nextCursor, err := database.FindPage[CorrectionRequest](query, page)
	list := api.CorrectionRequestList{Items: make([]api.CorrectionRequest, len(requests)), NextCursor: nextCursor}
	for index, request := range requests {
		list.Items[index] = presentRequest(request)
	}
	return list, err
}

// CountPendingRequests returns the number of requests that ListPendingRequests lists.
func (s *Service) CountPendingRequests(ctx context.Context, actor access.Actor) (int, error) {
	var count int64
	err := filterDecidable(s.deps.DB.InCompany(ctx, actor.CompanyID).Model(&CorrectionRequest{}), actor).Count(&count).Error
	return int(count), err
}

// DecideRequest approves a pending request, which corrects its day, or rejects it with a comment.
// The caller must be a manager. It refuses with CORRECTION_REQUEST_CLOSED, or FORBIDDEN for HR's own request.
func (s *Service) DecideRequest(ctx context.Context, actor access.Actor, id uuid.UUID, decision api.CorrectionDecision) (api.CorrectionRequest, error) {
	isApproved, comment := decision.Status == api.CorrectionDecisionStatusApproved, textinput.CleanLine(optional.Get(decision.Comment))
	return database.Transact(ctx, s.deps.DB, func(ctx context.Context) (api.CorrectionRequest, error) {
		request, err := s.loadRequest(ctx, actor.CompanyID, id)
		if err != nil {
			return api.CorrectionRequest{}, err
		}
		if err := actor.CheckNotOwnRecord(request.MemberID); err != nil {
			return api.CorrectionRequest{}, err
		}
		if !isApproved && comment == "" {
			return api.CorrectionRequest{}, apperror.InvalidField("comment", api.FieldErrorCodeRequired)
		}
		request.Status, request.DecidedBy, request.Comment = api.CorrectionRequestStatus(decision.Status), &actor.MemberID, optional.OmitZero(comment)
		if err := s.closeRequest(ctx, request); err != nil {
			return api.CorrectionRequest{}, err
		}
		if isApproved {
			item := api.CorrectionInput{MemberID: request.MemberID, Date: request.Date, Status: request.DayStatus, InTime: &request.InTime, OutTime: &request.OutTime}
			if err := s.CorrectDays(ctx, actor, api.CorrectionBatch{Reason: &request.Reason, Items: []api.CorrectionInput{item}}); err != nil {
				return api.CorrectionRequest{}, err
			}
		}
		return presentRequest(request), s.recordDecision(ctx, actor, request, comment)
	})
}

func (s *Service) recordDecision(ctx context.Context, actor access.Actor, request CorrectionRequest, comment string) error {
	err := s.deps.Audit.Record(ctx, actor, audit.Change{
		Action: api.AuditActionCorrectionRequestDecided, Target: request.ID, MemberID: &request.MemberID,
		Before: audit.Values{"date": request.Date, "status": api.CorrectionRequestStatusPending},
		After:  audit.Values{"date": request.Date, "status": request.Status},
	})
	if err != nil {
		return err
	}
	params := notification.Params{TargetID: request.ID, Date: request.Date, Approved: request.Status == api.CorrectionRequestStatusApproved, Comment: comment}
	return s.deps.Notifications.Record(ctx, actor.CompanyID, []uuid.UUID{request.MemberID}, api.NotificationKindCorrectionDecided, params)
}

// CancelRequest withdraws a pending request of the actor. It refuses with CORRECTION_REQUEST_CLOSED.
func (s *Service) CancelRequest(ctx context.Context, actor access.Actor, id uuid.UUID) (api.CorrectionRequest, error) {
	request, err := s.loadRequest(ctx, actor.CompanyID, id)
	if err != nil {
		return api.CorrectionRequest{}, err
	}
	if request.MemberID != actor.MemberID {
		return api.CorrectionRequest{}, apperror.NotFound("correction request")
	}
	request.Status = api.CorrectionRequestStatusCancelled
	return presentRequest(request), s.closeRequest(ctx, request)
}

// closeRequest stores the outcome of request. Of two concurrent calls, one finds it closed.
func (s *Service) closeRequest(ctx context.Context, request CorrectionRequest) error {
	result := s.deps.DB.InCompany(ctx, request.CompanyID).Where("status = ?", api.CorrectionRequestStatusPending).
		Select("status", "decided_by", "comment").Updates(&request)
	if result.Error != nil {
		return result.Error
	}
	if result.RowsAffected == 0 {
		return apperror.New(api.ErrorCodeCorrectionRequestClosed, "request %s is no longer pending", request.ID)
	}
	s.publishRequestChange(ctx, request)
	return nil
}

func (s *Service) publishRequestChange(ctx context.Context, request CorrectionRequest) {
	s.publishChange(ctx, request.CompanyID, []uuid.UUID{request.MemberID}, api.LiveTopicAttendance, api.LiveTopicApprovals)
}

func (s *Service) queryRequests(ctx context.Context, companyID uuid.UUID) *gorm.DB {
	return s.deps.DB.InCompany(ctx, companyID).Model(&CorrectionRequest{}).
		Select("correction_requests.*, members.name AS member_name").Joins("JOIN members ON members.id = member_id")
}

func filterDecidable(query *gorm.DB, actor access.Actor) *gorm.DB {
	query = query.Where("correction_requests.status = ?", api.CorrectionRequestStatusPending)
	if actor.IsOwner() {
		return query
	}
	return query.Where("member_id <> ?", actor.MemberID)
}

func (s *Service) loadRequest(ctx context.Context, companyID, id uuid.UUID) (CorrectionRequest, error) {
	return database.Take[CorrectionRequest](s.queryRequests(ctx, companyID).Where("correction_requests.id = ?", id), "correction request")
}

// loadLatestRequest returns the day's most recent request that was not cancelled, or nil.
func (s *Service) loadLatestRequest(ctx context.Context, companyID uuid.UUID, key dayKey) (*api.CorrectionRequest, error) {
	var requests []CorrectionRequest
	err := s.queryRequests(ctx, companyID).
		Where("member_id = ? AND date = ? AND correction_requests.status <> ?", key.MemberID, key.Date, api.CorrectionRequestStatusCancelled).
		Order("correction_requests.id DESC").Limit(1).Find(&requests).Error
	if err != nil || len(requests) == 0 {
		return nil, err
	}
	return new(presentRequest(requests[0])), nil
}
