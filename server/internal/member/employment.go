package member

import (
	"context"
	"time"

	"github.com/google/uuid"

	"kaamkaaj/api"
	"kaamkaaj/internal/access"
	"kaamkaaj/internal/apperror"
	"kaamkaaj/internal/audit"
	"kaamkaaj/internal/civil"
	"kaamkaaj/internal/database"
)

// Deactivate ends the member's employment on lastWorkingDay. Access ends at once if that is today or earlier,
// and otherwise with that work day. Until then, another call moves the date.
// It returns NOT_FOUND, FORBIDDEN, ALREADY_DEACTIVATED or VALIDATION_FAILED.
func (s *Service) Deactivate(ctx context.Context, actor access.Actor, memberID uuid.UUID, lastWorkingDay civil.Date) (api.Member, error) {
	return database.Transact(ctx, s.deps.DB, func(ctx context.Context) (api.Member, error) {
		setup, member, err := s.loadEditable(ctx, actor, memberID)
		if err != nil {
			return api.Member{}, err
		}
		period := &member.Periods[len(member.Periods)-1]
		switch {
		case member.AppRole == api.AppRoleOwner || memberID == actor.MemberID:
			return api.Member{}, apperror.Forbidden("the owner and the calling member cannot be deactivated")
		case member.GetStatus(s.deps.Clock()) == api.MemberStatusInactive:
			return api.Member{}, apperror.New(api.ErrorCodeAlreadyDeactivated, "the member's access has already ended")
		case lastWorkingDay < period.From:
			return api.Member{}, apperror.InvalidField("lastWorkingDay", api.FieldErrorCodeBeforeJoining)
		}
		period.To = &lastWorkingDay
		accessEnd, firstUntrackedDate, err := s.getAccessEnd(ctx, &member, lastWorkingDay)
		if err != nil {
			return api.Member{}, err
		}
		member.AccessEndsAt = &accessEnd
		member.resumeTracking(UntrackedReasonDeactivated, setup.Today-1)
		member.suspendTracking(UntrackedReasonDeactivated, firstUntrackedDate)
		return s.storeEmployment(ctx, actor, &member, api.AuditActionMemberDeactivated, audit.Values{"lastWorkingDay": lastWorkingDay})
	})
}

// Reactivate restores access at once and opens an employment period on rejoiningDate.
// It returns NOT_FOUND, FORBIDDEN, NOT_DEACTIVATED or VALIDATION_FAILED.
func (s *Service) Reactivate(ctx context.Context, actor access.Actor, memberID uuid.UUID, rejoiningDate civil.Date) (api.Member, error) {
	return database.Transact(ctx, s.deps.DB, func(ctx context.Context) (api.Member, error) {
		setup, member, err := s.loadEditable(ctx, actor, memberID)
		if err != nil {
			return api.Member{}, err
		}
		lastWorkingDay := member.GetLastWorkingDay()
		switch {
		case lastWorkingDay == nil:
			return api.Member{}, apperror.New(api.ErrorCodeNotDeactivated, "the member has no last working day")
		case !CanGrantRole(actor, &member.AppRole):
			return api.Member{}, apperror.Forbidden("only the owner can reactivate an hr member")
		case rejoiningDate <= *lastWorkingDay:
			return api.Member{}, apperror.InvalidField("rejoiningDate", api.FieldErrorCodeBeforeLastWorkingDay)
		case rejoiningDate == *lastWorkingDay+1:
			member.Periods[len(member.Periods)-1].To = nil
		default:
			member.Periods = append(member.Periods, civil.Period{From: rejoiningDate})
		}
		member.AccessEndsAt = nil
		member.resumeTracking(UntrackedReasonDeactivated, setup.Today)
		if err := s.replaceDeletedReferences(ctx, setup, &member); err != nil {
			return api.Member{}, err
		}
		return s.storeEmployment(ctx, actor, &member, api.AuditActionMemberReactivated, audit.Values{"rejoiningDate": rejoiningDate})
	})
}

// ErasePersonalData erases the member's sign-in, contact details, date of birth and notes, in the transaction that
// ctx carries, and returns the erased addresses. The member can no longer punch, so attendance becomes manual.
func (s *Service) ErasePersonalData(ctx context.Context, companyID, memberID uuid.UUID) ([]string, error) {
	member, err := s.loadForUpdate(ctx, companyID, memberID)
	if err != nil {
		return nil, err
	}
	addresses := member.listAddresses()
	member.Mobile, member.Email, member.DOB, member.Notes = nil, nil, nil, ""
	member.setAttendanceMode(api.AttendanceModeManual, s.deps.Clock.Today())
	if err := s.unlinkAddresses(ctx, &member, addresses); err != nil {
		return nil, err
	}
	return addresses, s.storeMember(ctx, &member)
}

// getAccessEnd returns when a leaver's access ends, and the first date on which they cannot punch throughout.
func (s *Service) getAccessEnd(ctx context.Context, member *Member, lastWorkingDay civil.Date) (time.Time, civil.Date, error) {
	if today := s.deps.Clock.Today(); lastWorkingDay <= today {
		return s.deps.Clock(), today, nil
	}
	calendar, err := s.deps.Schedule.LoadCalendar(ctx, member.CompanyID, []uuid.UUID{member.ID})
	if err != nil {
		return time.Time{}, 0, err
	}
	return calendar.GetWorkDayEnd(member.ID, lastWorkingDay), lastWorkingDay + 1, nil
}

// replaceDeletedReferences moves a returning member to the first office or shift if theirs was deleted meanwhile.
func (s *Service) replaceDeletedReferences(ctx context.Context, setup Setup, member *Member) error {
	if !setup.hasOffice(member.OfficeID) {
		member.OfficeID = setup.Offices[0].ID
	}
	calendar, err := s.deps.Schedule.LoadCalendar(ctx, member.CompanyID, []uuid.UUID{member.ID})
	if err != nil || setup.hasShift(calendar.GetShift(member.ID, setup.Today).ShiftID) {
		return err
	}
	_, err = s.deps.Schedule.AssignShift(ctx, member.CompanyID, member.ID, setup.Shifts[0].ShiftID, nil)
	return err
}

func (s *Service) storeEmployment(ctx context.Context, actor access.Actor, member *Member, action api.AuditAction, values audit.Values) (api.Member, error) {
	if err := s.storePeriods(ctx, member); err != nil {
		return api.Member{}, err
	}
	if err := s.storeMember(ctx, member); err != nil {
		return api.Member{}, err
	}
	if err := s.deps.Audit.Record(ctx, actor, audit.Change{Action: action, Target: member.ID, MemberID: &member.ID, After: values}); err != nil {
		return api.Member{}, err
	}
	return s.Get(ctx, actor, member.ID)
}
