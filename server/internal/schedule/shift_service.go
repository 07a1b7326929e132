package schedule

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"kaamkaaj/api"
	"kaamkaaj/internal/access"
	"kaamkaaj/internal/apperror"
	"kaamkaaj/internal/audit"
	"kaamkaaj/internal/civil"
	"kaamkaaj/internal/database"
	"kaamkaaj/internal/optional"
)

// usesShiftCondition matches a member who is on the shift @shiftID on @today, or will move to it.
const usesShiftCondition = `EXISTS (
	SELECT FROM shift_assignments AS assignment
	WHERE company_id = members.company_id AND member_id = members.id AND shift_id = @shiftID AND NOT EXISTS (
		SELECT FROM shift_assignments WHERE company_id = members.company_id AND member_id = members.id
		AND effective_from > assignment.effective_from AND effective_from <= @today))`

// LoadShifts returns the latest terms of each shift that is not deleted, in order of creation. There is at least one.
func (s *Service) LoadShifts(ctx context.Context, companyID uuid.UUID) ([]Terms, error) {
	var shifts []Terms
	err := s.queryLatestTerms(ctx, companyID).Find(&shifts).Error
	return shifts, err
}

// ListShifts returns the shifts in order of creation.
func (s *Service) ListShifts(ctx context.Context, actor access.Actor, page database.Page) (api.ShiftList, error) {
	shifts, nextCursor, err := database.FindPage[Terms](s.queryLatestTerms(ctx, actor.CompanyID), page)
	items := make([]api.Shift, len(shifts))
	for index, terms := range shifts {
		items[index] = terms.present()
	}
	return api.ShiftList{Items: items, NextCursor: nextCursor}, err
}

// CreateDefaultShift gives a new company its first shift, in the transaction that ctx carries.
func (s *Service) CreateDefaultShift(ctx context.Context, companyID uuid.UUID, language api.Language) error {
	names := map[api.Language]string{api.LanguageEn: "General", api.LanguageHi: "सामान्य"}
	_, err := s.insertShift(ctx, companyID, api.ShiftInput{
		Name: names[language], Start: civil.NewTimeOfDay(9, 30), End: civil.NewTimeOfDay(18, 30),
		GraceMin: new(10), WeekOffs: &api.WeekOffs{int(time.Sunday)},
	})
	return err
}

// CreateShift adds a shift. It returns VALIDATION_FAILED.
func (s *Service) CreateShift(ctx context.Context, actor access.Actor, input api.ShiftInput) (api.Shift, error) {
	return database.Transact(ctx, s.db, func(ctx context.Context) (api.Shift, error) {
		terms, err := s.insertShift(ctx, actor.CompanyID, input)
		if err != nil {
			return api.Shift{}, err
		}
		change := audit.Change{Action: api.AuditActionShiftCreated, Target: terms.ShiftID, After: terms.getAuditValues()}
		return terms.present(), s.recordChange(ctx, actor, change)
	})
}

// UpdateShift renames a shift at once, and replaces its terms from the effective date on.
// It returns VALIDATION_FAILED or MONTH_FINALISED.
func (s *Service) UpdateShift(ctx context.Context, actor access.Actor, shiftID uuid.UUID, update api.ShiftUpdate) (api.Shift, error) {
	return database.Transact(ctx, s.db, func(ctx context.Context) (api.Shift, error) {
		stored, err := s.loadShiftForUpdate(ctx, actor.CompanyID, shiftID)
		if err != nil {
			return api.Shift{}, err
		}
		terms := applyShiftUpdate(stored, update)
		if err := terms.normalize(); err != nil {
			return api.Shift{}, err
		}
		if err := s.db.InCompany(ctx, actor.CompanyID).Model(&Shift{ID: shiftID}).Update("name", terms.Name).Error; err != nil {
			return api.Shift{}, translateShiftError(err)
		}
		change := audit.Change{Action: api.AuditActionShiftUpdated, Target: shiftID, Before: stored.getAuditValues(), After: terms.getAuditValues()}.KeepDifferences()
		movesLastEdit := update.EffectiveFrom != nil && *update.EffectiveFrom < stored.EffectiveFrom
		if !terms.hasSameHours(stored) || movesLastEdit {
			if err := s.replaceTerms(ctx, &terms, update.EffectiveFrom); err != nil {
				return api.Shift{}, err
			}
			change.After["effectiveFrom"] = terms.EffectiveFrom
		}
		return terms.present(), s.recordChange(ctx, actor, change)
	})
}

// DeleteShift deletes a shift, or returns SHIFT_IN_USE. The owner has a shift, so the last one always stays.
func (s *Service) DeleteShift(ctx context.Context, actor access.Actor, shiftID uuid.UUID) error {
	return s.db.Transaction(ctx, func(ctx context.Context) error {
		terms, err := s.loadShiftForUpdate(ctx, actor.CompanyID, shiftID)
		if err != nil {
			return err
		}
		usesShift := s.db.Session(ctx).Where(usesShiftCondition, map[string]any{"shiftID": shiftID, "today": s.clock.Today()})
		if err := s.companies.CheckUnused(ctx, actor.CompanyID, api.ErrorCodeShiftInUse, usesShift); err != nil {
			return err
		}
		if err := s.db.InCompany(ctx, actor.CompanyID).Model(&Shift{ID: shiftID}).Update("archived_at", s.clock()).Error; err != nil {
			return err
		}
		return s.recordChange(ctx, actor, audit.Change{Action: api.AuditActionShiftDeleted, Target: shiftID, Before: terms.getAuditValues()})
	})
}

// AssignShift puts a member on a shift from requestedDate on, in the transaction that ctx carries, and cancels later moves.
// It returns the date that it used, or MONTH_FINALISED.
func (s *Service) AssignShift(ctx context.Context, companyID, memberID, shiftID uuid.UUID, requestedDate *civil.Date) (civil.Date, error) {
	date, err := s.resolveEffectiveDate(ctx, companyID, requestedDate)
	if err != nil {
		return 0, err
	}
	err = s.db.InCompany(ctx, companyID).Where("member_id = ? AND effective_from >= ?", memberID, date).Delete(&Assignment{}).Error
	if err != nil {
		return 0, err
	}
	var previous Assignment
	err = s.db.InCompany(ctx, companyID).Where("member_id = ?", memberID).Order("effective_from DESC").Limit(1).Find(&previous).Error
	if err != nil || previous.ShiftID == shiftID {
		return date, err
	}
	return date, s.db.Session(ctx).Create(&Assignment{CompanyID: companyID, MemberID: memberID, EffectiveFrom: date, ShiftID: shiftID}).Error
}

func (s *Service) queryLatestTerms(ctx context.Context, companyID uuid.UUID) *gorm.DB {
	return s.db.InCompany(ctx, companyID).Model(&Terms{}).Select("DISTINCT ON (shift_id) shift_terms.*, shifts.name").
		Joins("JOIN shifts ON shifts.id = shift_id AND shifts.archived_at IS NULL").Order("shift_id, effective_from DESC")
}

func (s *Service) loadShiftForUpdate(ctx context.Context, companyID, shiftID uuid.UUID) (Terms, error) {
	if _, err := s.companies.LoadForUpdate(ctx, companyID); err != nil {
		return Terms{}, err
	}
	return database.Take[Terms](s.queryLatestTerms(ctx, companyID).Where("shift_id = ?", shiftID), "shift")
}

func (s *Service) insertShift(ctx context.Context, companyID uuid.UUID, input api.ShiftInput) (Terms, error) {
	terms := Terms{
		CompanyID: companyID, ShiftID: database.NewID(), EffectiveFrom: EarliestDate,
		Name: input.Name, Start: input.Start, End: input.End, GraceMin: optional.Get(input.GraceMin), WeekOffs: optional.Get(input.WeekOffs),
	}
	if err := terms.normalize(); err != nil {
		return Terms{}, err
	}
	if err := s.db.Session(ctx).Create(&Shift{ID: terms.ShiftID, CompanyID: companyID, Name: terms.Name}).Error; err != nil {
		return Terms{}, translateShiftError(err)
	}
	return terms, s.db.Session(ctx).Create(&terms).Error
}

func (s *Service) replaceTerms(ctx context.Context, terms *Terms, requestedDate *civil.Date) (err error) {
	if terms.EffectiveFrom, err = s.resolveEffectiveDate(ctx, terms.CompanyID, requestedDate); err != nil {
		return err
	}
	laterTerms := s.db.InCompany(ctx, terms.CompanyID).Where("shift_id = ? AND effective_from >= ?", terms.ShiftID, terms.EffectiveFrom)
	if err := laterTerms.Delete(&Terms{}).Error; err != nil {
		return err
	}
	return s.db.Session(ctx).Create(terms).Error
}

func applyShiftUpdate(terms Terms, update api.ShiftUpdate) Terms {
	optional.Assign(&terms.Name, update.Name)
	optional.Assign(&terms.Start, update.Start)
	optional.Assign(&terms.End, update.End)
	optional.Assign(&terms.GraceMin, update.GraceMin)
	optional.Assign(&terms.WeekOffs, update.WeekOffs)
	return terms
}

func translateShiftError(err error) error {
	if database.IsViolation(err, "shifts_name_key") {
		return apperror.InvalidField("name", api.FieldErrorCodeDuplicate)
	}
	return err
}
