package attendance

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"kaamkaaj/api"
	"kaamkaaj/internal/access"
	"kaamkaaj/internal/apperror"
	"kaamkaaj/internal/audit"
	"kaamkaaj/internal/civil"
	"kaamkaaj/internal/member"
	"kaamkaaj/internal/optional"
	"kaamkaaj/internal/textinput"
)

// maxCorrectionSpanDays bounds the punches that one batch of corrections loads.
const maxCorrectionSpanDays = 62

// CorrectDays sets the status of each item, all or none, and audits each day's values before and after.
// The caller must be a manager. It joins the transaction in ctx.
// It refuses with FORBIDDEN for HR's own day, NOT_EMPLOYED_ON_DATE, ATTENDANCE_IN_FUTURE or INSUFFICIENT_BALANCE.
func (s *Service) CorrectDays(ctx context.Context, actor access.Actor, batch api.CorrectionBatch) error {
	if err := validateCorrections(batch.Items); err != nil {
		return err
	}
	reason := textinput.CleanLine(optional.Get(batch.Reason))
	return s.runManagerWrite(ctx, actor, func(ctx context.Context) error {
		membersByID, records, err := s.loadCorrectionTargets(ctx, actor.CompanyID, batch.Items)
		if err != nil {
			return err
		}
		corrections := make([]Correction, len(batch.Items))
		changes := make([]audit.Change, len(batch.Items))
		memberIDs := make([]uuid.UUID, len(batch.Items))
		for index, item := range batch.Items {
			person := membersByID[item.MemberID]
			if err := checkCorrectable(actor, person, item.Date, records); err != nil {
				return err
			}
			input := records.buildDayInput(person, item.Date)
			if reason == "" && len(input.Punches) > 0 {
				return apperror.InvalidField("reason", api.FieldErrorCodeRequired)
			}
			corrections[index] = Correction{
				MemberID: person.ID, Date: item.Date, CompanyID: actor.CompanyID,
				Status: item.Status, InTime: item.InTime, OutTime: item.OutTime,
				Reason: reason, CorrectedBy: actor.MemberID, CorrectedAt: records.now,
			}
			changes[index] = describeChange(api.AuditActionAttendanceCorrected, person.ID, input, corrections[index].toOverride(), records)
			if reason != "" {
				changes[index].After["reason"] = reason
			}
			memberIDs[index] = person.ID
		}
		err = s.writeCorrections(ctx, records, func() error {
			return s.deps.DB.Session(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(corrections).Error
		})
		if err != nil {
			return err
		}
		s.publishCorrection(ctx, actor.CompanyID, memberIDs...)
		return s.deps.Audit.Record(ctx, actor, changes...)
	})
}

// RemoveCorrection lets the day's punches decide it again. The caller must be a manager.
// It refuses with INSUFFICIENT_BALANCE when the leave that the correction gave back has been spent.
func (s *Service) RemoveCorrection(ctx context.Context, actor access.Actor, key api.AttendanceDayKey) error {
	return s.runManagerWrite(ctx, actor, func(ctx context.Context) error {
		input, records, err := s.loadReviewedDay(ctx, actor, key)
		if err != nil || input.Override == nil {
			return err
		}
		err = s.writeCorrections(ctx, records, func() error {
			return s.queryCorrections(ctx, actor.CompanyID, []uuid.UUID{key.MemberID}, key.Date, key.Date).Delete(&Correction{}).Error
		})
		if err != nil {
			return err
		}
		s.publishCorrection(ctx, actor.CompanyID, key.MemberID)
		return s.deps.Audit.Record(ctx, actor, describeChange(api.AuditActionAttendanceCorrectionRemoved, key.MemberID, input, nil, records))
	})
}

// AcceptFlags accepts the flags that a day has now. A later flag needs its own review. The caller must be a manager.
func (s *Service) AcceptFlags(ctx context.Context, actor access.Actor, key api.AttendanceDayKey) error {
	return s.runManagerWrite(ctx, actor, func(ctx context.Context) error {
		input, records, err := s.loadReviewedDay(ctx, actor, key)
		if err != nil {
			return err
		}
		day := EvaluateDay(input, records.now)
		if !day.IsFlagged {
			return nil
		}
		lastPunch := input.Punches[len(input.Punches)-1]
		err = s.deps.DB.InCompany(ctx, actor.CompanyID).Model(&Punch{}).
			Where("member_id = ? AND at BETWEEN ? AND ?", key.MemberID, input.WorkDay.Start, lastPunch.At).
			Update("accepted_flags", day.Flags).Error
		if err != nil {
			return err
		}
		s.publishChange(ctx, actor.CompanyID, []uuid.UUID{key.MemberID}, api.LiveTopicAttendance, api.LiveTopicPayroll)
		return s.deps.Audit.Record(ctx, actor, audit.Change{
			Action: api.AuditActionAttendanceFlagsAccepted, Target: key.MemberID, MemberID: &key.MemberID,
			Before: audit.Values{"date": key.Date, "flagged": true},
			After:  audit.Values{"date": key.Date, "flagged": false},
		})
	})
}

// runManagerWrite runs body in a transaction, one at a time per company, so that audited "before" values are exact.
func (s *Service) runManagerWrite(ctx context.Context, actor access.Actor, body func(ctx context.Context) error) error {
	return s.deps.DB.Transaction(ctx, func(ctx context.Context) error {
		if err := s.deps.DB.Lock(ctx, "attendance:"+actor.CompanyID.String()); err != nil {
			return err
		}
		return body(ctx)
	})
}

// publishCorrection includes leave and payroll, because a correction can give a leave day back and changes pay.
func (s *Service) publishCorrection(ctx context.Context, companyID uuid.UUID, memberIDs ...uuid.UUID) {
	s.publishChange(ctx, companyID, memberIDs, api.LiveTopicAttendance, api.LiveTopicLeave, api.LiveTopicPayroll)
}

func (s *Service) loadReviewedDay(ctx context.Context, actor access.Actor, key api.AttendanceDayKey) (DayInput, *snapshot, error) {
	person, records, err := s.loadEmployedDay(ctx, actor, &key.MemberID, key.Date)
	if err != nil {
		return DayInput{}, nil, err
	}
	return records.buildDayInput(person, key.Date), records, actor.CheckNotOwnRecord(person.ID)
}

func (s *Service) loadCorrectionTargets(ctx context.Context, companyID uuid.UUID, items []api.CorrectionInput) (map[uuid.UUID]*member.Member, *snapshot, error) {
	memberIDs := make([]uuid.UUID, len(items))
	from, to := items[0].Date, items[0].Date
	for index, item := range items {
		memberIDs[index], from, to = item.MemberID, min(from, item.Date), max(to, item.Date)
	}
	if to-from >= maxCorrectionSpanDays {
		return nil, nil, apperror.InvalidField("items", api.FieldErrorCodeOutOfRange)
	}
	members, err := s.deps.Members.LoadByIDs(ctx, companyID, memberIDs)
	if err != nil {
		return nil, nil, err
	}
	membersByID := make(map[uuid.UUID]*member.Member, len(members))
	for index := range members {
		membersByID[members[index].ID] = &members[index]
	}
	records, err := s.loadSnapshot(ctx, companyID, member.GetIDs(members), from, to)
	return membersByID, records, err
}

func validateCorrections(items []api.CorrectionInput) error {
	if len(items) == 0 {
		return apperror.InvalidField("items", api.FieldErrorCodeRequired)
	}
	isListed := make(map[dayKey]bool, len(items))
	for index, item := range items {
		refuseField := func(name string, code api.FieldErrorCode) error {
			return apperror.InvalidField(fmt.Sprintf("items.%d.%s", index, name), code)
		}
		key := dayKey{item.MemberID, item.Date}
		switch {
		case isListed[key]:
			return refuseField("date", api.FieldErrorCodeDuplicate)
		case item.Status == api.AttendanceStatusOnLeave:
			return refuseField("status", api.FieldErrorCodeInvalid)
		case item.InTime == nil && item.OutTime != nil:
			return refuseField("inTime", api.FieldErrorCodeRequired)
		case item.InTime != nil && item.OutTime == nil:
			return refuseField("outTime", api.FieldErrorCodeRequired)
		case item.InTime != nil && !(Hours{In: *item.InTime, Out: *item.OutTime}).isPlausible():
			return refuseField("outTime", api.FieldErrorCodeOutOfRange)
		}
		isListed[key] = true
	}
	return nil
}

func checkCorrectable(actor access.Actor, person *member.Member, date civil.Date, records *snapshot) error {
	switch {
	case person == nil:
		return apperror.NotFound("member")
	case !person.IsEmployedOn(date):
		return newNotEmployedError(date)
	case !records.hasStarted(person.ID, date):
		return newFutureError(date)
	default:
		return actor.CheckNotOwnRecord(person.ID)
	}
}

// describeChange returns the audit entry for replacing the override of input.
func describeChange(action api.AuditAction, memberID uuid.UUID, input DayInput, override *Override, records *snapshot) audit.Change {
	describeDay := func(day Day) audit.Values {
		return audit.Values{"date": day.Date, "status": optional.OmitZero(day.Status), "workedMin": day.WorkedMin}
	}
	before := describeDay(EvaluateDay(input, records.now))
	input.Override = override
	return audit.Change{Action: action, Target: memberID, MemberID: &memberID, Before: before, After: describeDay(EvaluateDay(input, records.now))}
}
