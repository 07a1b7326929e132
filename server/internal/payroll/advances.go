package payroll

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"kaamkaaj/api"
	"kaamkaaj/internal/access"
	"kaamkaaj/internal/apperror"
	"kaamkaaj/internal/audit"
	"kaamkaaj/internal/civil"
	"kaamkaaj/internal/database"
	"kaamkaaj/internal/optional"
	"kaamkaaj/internal/textinput"
)

type advanceSummary struct {
	Advance
	MemberName         string
	LastFinalisedMonth *civil.Month
}

func (s *Service) queryAdvanceSummaries(ctx context.Context, companyID uuid.UUID, memberIDs []uuid.UUID) *gorm.DB {
	return s.queryMembers(ctx, companyID, memberIDs).Table("advances").Select(`advances.*,
		(SELECT name FROM members WHERE company_id = advances.company_id AND id = advances.member_id) AS member_name,
		(SELECT max(month) FROM payroll_runs WHERE company_id = ? AND status = 'finalised') AS last_finalised_month`, companyID)
}

// ListAdvances returns advances, open ones first. Without memberID, a manager gets everyone's and an employee their own.
func (s *Service) ListAdvances(ctx context.Context, actor access.Actor, memberID *uuid.UUID, page database.Page) (api.AdvanceList, error) {
	var memberIDs []uuid.UUID
	if memberID != nil || !actor.IsManager() {
		employee, err := s.loadReadableMember(ctx, actor, memberID)
		if err != nil {
			return api.AdvanceList{}, err
		}
		memberIDs = []uuid.UUID{employee.ID}
	}
	query := s.queryAdvanceSummaries(ctx, actor.CompanyID, memberIDs).Order(openAdvanceCondition + " DESC, given_on DESC, id DESC")
	advances, nextCursor, err := database.FindPage[advanceSummary](query, page)
	if err != nil {
		return api.AdvanceList{}, err
	}
	list := api.AdvanceList{Items: presentAll(advances, presentAdvance), NextCursor: nextCursor}
	err = s.queryMembers(ctx, actor.CompanyID, memberIDs).Model(&Advance{}).Where(openAdvanceCondition).
		Select("coalesce(sum(amount - recovered), 0)").Scan(&list.TotalBalance).Error
	return list, err
}

// CreateAdvance records an advance. HR cannot record their own.
func (s *Service) CreateAdvance(ctx context.Context, actor access.Actor, input api.AdvanceInput) (api.Advance, error) {
	advance := Advance{
		ID: database.NewID(), CompanyID: actor.CompanyID, MemberID: input.MemberID, Amount: input.Amount, Instalment: input.Instalment,
		GivenOn: s.deps.Clock.Today(), SkippedMonths: []civil.Month{}, Note: textinput.CleanLine(optional.Get(input.Note)),
	}
	optional.Assign(&advance.GivenOn, input.GivenOn)
	advance.FirstMonth = advance.GivenOn.Month()
	optional.Assign(&advance.FirstMonth, input.FirstMonth)
	if advance.GivenOn > s.deps.Clock.Today() {
		return api.Advance{}, apperror.InvalidField("givenOn", api.FieldErrorCodeOutOfRange)
	}
	if advance.Instalment > advance.Amount {
		return api.Advance{}, apperror.InvalidField("instalment", api.FieldErrorCodeOutOfRange)
	}
	err := s.write(ctx, actor.CompanyID, func(ctx context.Context) error {
		if err := s.checkEditableMember(ctx, actor, input.MemberID); err != nil {
			return err
		}
		if err := s.deps.DB.Session(ctx).Create(&advance).Error; err != nil {
			return err
		}
		return s.auditAdvance(ctx, actor, api.AuditActionAdvanceCreated, nil, &advance)
	})
	if err != nil {
		return api.Advance{}, err
	}
	return s.getAdvance(ctx, actor.CompanyID, advance.ID)
}

// UpdateAdvance changes the instalment or the skipped months, or closes or reopens an advance.
func (s *Service) UpdateAdvance(ctx context.Context, actor access.Actor, advanceID uuid.UUID, update api.AdvanceUpdate) (api.Advance, error) {
	err := s.writeAdvance(ctx, actor, advanceID, func(ctx context.Context, advance Advance) error {
		before := describeAdvance(&advance)
		if optional.Assign(&advance.Instalment, update.Instalment); advance.Instalment > advance.Amount {
			return apperror.InvalidField("instalment", api.FieldErrorCodeOutOfRange)
		}
		if update.SkippedMonths != nil {
			advance.SkippedMonths = update.SkippedMonths
		}
		if update.Closed != nil {
			advance.ClosedOn = nil
			if *update.Closed {
				advance.ClosedOn = new(s.deps.Clock.Today())
			}
		}
		if err := s.saveAdvanceTerms(ctx, &advance); err != nil {
			return err
		}
		return s.auditAdvance(ctx, actor, api.AuditActionAdvanceUpdated, before, &advance)
	})
	if err != nil {
		return api.Advance{}, err
	}
	return s.getAdvance(ctx, actor.CompanyID, advanceID)
}

// DeleteAdvance removes an advance that was recorded by mistake. It returns ADVANCE_RECOVERED once a finalised slip
// has recovered any of it.
func (s *Service) DeleteAdvance(ctx context.Context, actor access.Actor, advanceID uuid.UUID) error {
	return s.writeAdvance(ctx, actor, advanceID, func(ctx context.Context, advance Advance) error {
		if advance.Recovered > 0 {
			return apperror.New(api.ErrorCodeAdvanceRecovered, "advance %s is on a finalised slip", advanceID)
		}
		if err := s.deps.DB.InCompany(ctx, actor.CompanyID).Delete(&advance).Error; err != nil {
			return err
		}
		return s.auditAdvance(ctx, actor, api.AuditActionAdvanceDeleted, nil, &advance)
	})
}

// setInstalmentsSkipped skips or resumes the run's month on each of the member's advances.
func (s *Service) setInstalmentsSkipped(ctx context.Context, run *Run, memberID uuid.UUID, isSkipped bool) error {
	advances, err := s.loadOpenAdvances(ctx, run.CompanyID, []uuid.UUID{memberID})
	if err != nil {
		return err
	}
	for _, advance := range advances[memberID] {
		advance.SkippedMonths = slices.DeleteFunc(advance.SkippedMonths, func(month civil.Month) bool { return month == run.Month })
		if isSkipped {
			advance.SkippedMonths = append(advance.SkippedMonths, run.Month)
		}
		if err := s.saveAdvanceTerms(ctx, &advance); err != nil {
			return err
		}
	}
	return nil
}

func (s *Service) writeAdvance(ctx context.Context, actor access.Actor, advanceID uuid.UUID, body func(context.Context, Advance) error) error {
	return s.write(ctx, actor.CompanyID, func(ctx context.Context) error {
		advance, err := database.Take[Advance](s.deps.DB.InCompany(ctx, actor.CompanyID).Where("id = ?", advanceID), "advance")
		if err != nil {
			return err
		}
		if err := actor.CheckNotOwnRecord(advance.MemberID); err != nil {
			return err
		}
		return body(ctx, advance)
	})
}

// checkEditableMember returns NOT_FOUND for a member of another company, and FORBIDDEN for HR themselves.
func (s *Service) checkEditableMember(ctx context.Context, actor access.Actor, memberID uuid.UUID) error {
	if _, err := s.deps.Members.Load(ctx, actor.CompanyID, memberID); err != nil {
		return err
	}
	return actor.CheckNotOwnRecord(memberID)
}

func (s *Service) saveAdvanceTerms(ctx context.Context, advance *Advance) error {
	return s.deps.DB.InCompany(ctx, advance.CompanyID).Select("instalment", "skipped_months", "closed_on").Updates(advance).Error
}

func (s *Service) getAdvance(ctx context.Context, companyID, advanceID uuid.UUID) (api.Advance, error) {
	summary, err := database.Take[advanceSummary](s.queryAdvanceSummaries(ctx, companyID, nil).Where("id = ?", advanceID), "advance")
	return presentAdvance(&summary), err
}

func (s *Service) auditAdvance(ctx context.Context, actor access.Actor, action api.AuditAction, before audit.Values, advance *Advance) error {
	return s.deps.Audit.Record(ctx, actor, audit.Change{
		Action: action, Target: advance.ID, MemberID: &advance.MemberID, Before: before, After: describeAdvance(advance),
	})
}

func describeAdvance(advance *Advance) audit.Values {
	return audit.Values{
		"amount": advance.Amount, "instalment": advance.Instalment, "advanceBalance": advance.getBalance(),
		"skippedMonthCount": len(advance.SkippedMonths),
	}
}

func presentAdvance(advance *advanceSummary) api.Advance {
	nextMonth := advance.FirstMonth
	if advance.LastFinalisedMonth != nil {
		nextMonth = max(nextMonth, *advance.LastFinalisedMonth+1)
	}
	return api.Advance{
		ID: advance.ID, MemberID: advance.MemberID, MemberName: advance.MemberName, Note: advance.Note,
		Amount: advance.Amount, Instalment: advance.Instalment, Recovered: advance.Recovered, Balance: advance.getBalance(),
		GivenOn: advance.GivenOn, FirstMonth: advance.FirstMonth, NextMonth: nextMonth,
		SkippedMonths: advance.SkippedMonths, ClosedOn: advance.ClosedOn,
	}
}
