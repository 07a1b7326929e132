package attendance

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"kaamkaaj/api"
	"kaamkaaj/internal/access"
	"kaamkaaj/internal/audit"
	"kaamkaaj/internal/civil"
	"kaamkaaj/internal/leave"
)

// LoadCorrectedDays implements leave.Corrections.
func (s *Service) LoadCorrectedDays(ctx context.Context, companyID uuid.UUID, memberIDs []uuid.UUID, from, to civil.Date) ([]leave.CorrectedDay, error) {
	var days []leave.CorrectedDay
	err := s.queryCorrections(ctx, companyID, memberIDs, from, to).
		Select("member_id, date, status = ? AS is_half_day, status = ? AS is_absent", api.AttendanceStatusHalfDay, api.AttendanceStatusAbsent).
		Scan(&days).Error
	return days, err
}

// RemoveAbsences implements leave.Corrections.
func (s *Service) RemoveAbsences(ctx context.Context, actor access.Actor, memberID uuid.UUID, dates []civil.Date) error {
	var removed []Correction
	err := s.deps.DB.InCompany(ctx, actor.CompanyID).Clauses(clause.Returning{}).
		Where("member_id = ? AND date IN ? AND status = ?", memberID, dates, api.AttendanceStatusAbsent).Delete(&removed).Error
	if err != nil || len(removed) == 0 {
		return err
	}
	changes := make([]audit.Change, len(removed))
	for index, correction := range removed {
		changes[index] = audit.Change{
			Action: api.AuditActionAttendanceCorrectionRemoved, Target: memberID, MemberID: &memberID,
			Before: audit.Values{"date": correction.Date, "status": correction.Status},
			After:  audit.Values{"date": correction.Date, "status": api.AttendanceStatusOnLeave},
		}
	}
	s.publishCorrection(ctx, actor.CompanyID, memberID)
	return s.deps.Audit.Record(ctx, actor, changes...)
}

// listMembersWithReturnedLeave returns, of the snapshot's members, those to whom a correction has given leave back.
func (r *snapshot) listMembersWithReturnedLeave() []uuid.UUID {
	var memberIDs []uuid.UUID
	for key := range r.corrections {
		if r.leave.Find(key.MemberID, key.Date) != nil {
			memberIDs = append(memberIDs, key.MemberID)
		}
	}
	return memberIDs
}

// writeCorrections runs write, which replaces or removes corrections of records, unless that overdraws a leave balance.
func (s *Service) writeCorrections(ctx context.Context, records *snapshot, write func() error) error {
	return s.deps.Leave.GuardBalances(ctx, records.company.ID, records.listMembersWithReturnedLeave(), records.from, write)
}
