package leave

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"kaamkaaj/api"
	"kaamkaaj/internal/access"
	"kaamkaaj/internal/apperror"
	"kaamkaaj/internal/audit"
	"kaamkaaj/internal/civil"
	"kaamkaaj/internal/database"
	"kaamkaaj/internal/live"
	"kaamkaaj/internal/optional"
	"kaamkaaj/internal/textinput"
)

// ListTypes returns the types in use, in order of creation.
func (s *Service) ListTypes(ctx context.Context, actor access.Actor, page database.Page) (api.LeaveTypeList, error) {
	types, nextCursor, err := database.FindPage[Type](s.db.InCompany(ctx, actor.CompanyID).Where("NOT archived").Order("id"), page)
	list := api.LeaveTypeList{Items: make([]api.LeaveType, len(types)), NextCursor: nextCursor}
	for index, leaveType := range types {
		list.Items[index] = leaveType.toAPI()
	}
	return list, err
}

// CreateType adds a type. A name that is already in use is a DUPLICATE field error.
func (s *Service) CreateType(ctx context.Context, actor access.Actor, input api.LeaveTypeInput) (api.LeaveType, error) {
	initial := Type{ID: database.NewID(), CompanyID: actor.CompanyID, Policy: Policy{Accrual: api.LeaveAccrualYearly}}
	created, err := initial.applyPatch(api.LeaveTypePatch{
		Name: &input.Name, Paid: input.Paid, Unlimited: input.Unlimited, AnnualQuota: input.AnnualQuota,
		Accrual: input.Accrual, ProrateForJoiners: input.ProrateForJoiners, CarryForwardLimit: input.CarryForwardLimit,
	})
	if err != nil {
		return api.LeaveType{}, err
	}
	err = s.db.Transaction(ctx, func(ctx context.Context) error {
		if err := s.db.Session(ctx).Create(&created).Error; err != nil {
			return translateDuplicateName(err)
		}
		return s.recordTypeChange(ctx, actor, audit.Change{Action: api.AuditActionLeaveTypeCreated, Target: created.ID, After: created.toAuditValues()})
	})
	return created.toAPI(), err
}

// UpdateType changes a type from the current leave year on.
// It returns LEAVE_TYPE_IN_USE for a change of Paid that would alter the pay for leave already requested.
func (s *Service) UpdateType(ctx context.Context, actor access.Actor, id uuid.UUID, patch api.LeaveTypePatch) (api.LeaveType, error) {
	return database.Transact(ctx, s.db, func(ctx context.Context) (api.LeaveType, error) {
		stored, err := s.lockType(ctx, actor.CompanyID, id)
		if err != nil {
			return api.LeaveType{}, err
		}
		updated, err := stored.applyPatch(patch)
		if err != nil {
			return api.LeaveType{}, err
		}
		if updated.Paid != stored.Paid {
			if err := s.checkTypeUnused(ctx, stored); err != nil {
				return api.LeaveType{}, err
			}
		}
		yearStart, err := s.loadYearStart(ctx, actor.CompanyID)
		if err != nil {
			return api.LeaveType{}, err
		}
		updated.PastPolicies = stored.freezeEndedYears(yearStart, s.clock.Today())
		if err := s.db.InCompany(ctx, actor.CompanyID).Select("*").Updates(&updated).Error; err != nil {
			return api.LeaveType{}, translateDuplicateName(err)
		}
		return updated.toAPI(), s.recordTypeChange(ctx, actor, audit.Change{
			Action: api.AuditActionLeaveTypeUpdated, Target: id, Before: stored.toAuditValues(), After: updated.toAuditValues(),
		})
	})
}

// ArchiveType withdraws a type from new requests. Its pending requests can still be decided.
func (s *Service) ArchiveType(ctx context.Context, actor access.Actor, id uuid.UUID) error {
	return s.db.Transaction(ctx, func(ctx context.Context) error {
		stored, err := s.lockType(ctx, actor.CompanyID, id)
		if err != nil {
			return err
		}
		if err := s.db.InCompany(ctx, actor.CompanyID).Model(&stored).Update("archived", true).Error; err != nil {
			return err
		}
		return s.recordTypeChange(ctx, actor, audit.Change{Action: api.AuditActionLeaveTypeArchived, Target: id, Before: stored.toAuditValues()})
	})
}

func (s *Service) lockType(ctx context.Context, companyID, id uuid.UUID) (Type, error) {
	query := s.db.InCompany(ctx, companyID).Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate})
	return database.Take[Type](query.Where("id = ? AND NOT archived", id), "leave type")
}

func (s *Service) checkTypeUnused(ctx context.Context, leaveType Type) error {
	var requestCount int64
	err := s.db.InCompany(ctx, leaveType.CompanyID).Model(&Request{}).
		Where("type_id = ? AND status IN ?", leaveType.ID, openStatuses).Count(&requestCount).Error
	if err == nil && requestCount > 0 {
		return apperror.New(api.ErrorCodeLeaveTypeInUse, "paid cannot change: the type has %d pending or approved requests", requestCount)
	}
	return err
}

func (s *Service) recordTypeChange(ctx context.Context, actor access.Actor, change audit.Change) error {
	s.hub.Publish(ctx, live.NewEvent(actor.CompanyID, live.ToEveryone(), api.LiveTopicLeave))
	return s.audit.Record(ctx, actor, change)
}

func translateDuplicateName(err error) error {
	if database.IsViolation(err, "leave_types_unique_name") {
		return apperror.InvalidField("name", api.FieldErrorCodeDuplicate)
	}
	return err
}

func (t Type) applyPatch(patch api.LeaveTypePatch) (Type, error) {
	optional.Assign(&t.Name, patch.Name)
	if t.Name = textinput.CleanLine(t.Name); t.Name == "" {
		return Type{}, apperror.InvalidField("name", api.FieldErrorCodeRequired)
	}
	optional.Assign(&t.Paid, patch.Paid)
	optional.Assign(&t.Unlimited, patch.Unlimited)
	optional.Assign(&t.Accrual, patch.Accrual)
	optional.Assign(&t.ProrateForJoiners, patch.ProrateForJoiners)
	if patch.AnnualQuota != nil {
		t.AnnualQuota = ToHalfDays(*patch.AnnualQuota)
	}
	if patch.CarryForwardLimit != nil {
		t.CarryForwardLimit = ToHalfDays(*patch.CarryForwardLimit)
	}
	return t, nil
}

// freezeEndedYears returns PastPolicies, extended so that every ended year of the type keeps its policy.
func (t Type) freezeEndedYears(yearStart YearStart, today civil.Date) []PastPolicy {
	lastYear := yearStart.GetYear(today) - 1
	isFrozen := slices.ContainsFunc(t.PastPolicies, func(past PastPolicy) bool { return past.LastYear >= lastYear })
	if isFrozen || lastYear < yearStart.GetYear(civil.DateOf(t.CreatedAt)) {
		return t.PastPolicies
	}
	return append(slices.Clone(t.PastPolicies), PastPolicy{LastYear: lastYear, Policy: t.Policy})
}

func (t Type) toAPI() api.LeaveType {
	return api.LeaveType{
		ID: t.ID, CompanyID: t.CompanyID, Name: t.Name, Paid: t.Paid, Unlimited: t.Unlimited, AnnualQuota: t.AnnualQuota.ToDays(),
		Accrual: t.Accrual, ProrateForJoiners: t.ProrateForJoiners, CarryForwardLimit: t.CarryForwardLimit.ToDays(),
	}
}

func (t Type) toAuditValues() audit.Values {
	return audit.Values{
		"name": t.Name, "paid": t.Paid, "unlimited": t.Unlimited, "annualQuota": t.AnnualQuota.ToDays(),
		"accrual": t.Accrual, "prorateForJoiners": t.ProrateForJoiners, "carryForwardLimit": t.CarryForwardLimit.ToDays(),
	}
}
