package payroll

import (
	"context"
	"slices"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"kaamkaaj/api"
	"kaamkaaj/internal/access"
	"kaamkaaj/internal/apperror"
	"kaamkaaj/internal/audit"
	"kaamkaaj/internal/database"
	"kaamkaaj/internal/statutory"
	"kaamkaaj/internal/textinput"
)

// ListOpeningFigures returns the salaried members of the month that is due whose name contains search, with their
// opening figures for its financial year and the TDS estimate that follows.
func (s *Service) ListOpeningFigures(ctx context.Context, actor access.Actor, search string, page database.Page) (api.OpeningFiguresList, error) {
	due, err := s.GetDue(ctx, actor.CompanyID)
	if err != nil {
		return api.OpeningFiguresList{}, err
	}
	inputs, err := s.loadFullMonthInputs(ctx, actor.CompanyID, due.Month)
	if err != nil {
		return api.OpeningFiguresList{}, err
	}
	search = strings.ToLower(textinput.CleanLine(search))
	inputs = slices.DeleteFunc(inputs, func(input Input) bool { return !strings.Contains(strings.ToLower(input.Member.Name), search) })
	inputs, nextCursor, err := database.SlicePage(inputs, page)
	if err != nil {
		return api.OpeningFiguresList{}, err
	}
	memberIDs := presentAll(inputs, func(input *Input) uuid.UUID { return input.Member.ID })
	histories, err := s.loadTaxHistories(ctx, actor.CompanyID, memberIDs, due.Month)
	items := presentAll(inputs, func(input *Input) api.MemberOpeningFigures {
		salary, history := input.getClosingSalary(), histories[input.Member.ID]
		item := api.MemberOpeningFigures{
			MemberID: input.Member.ID, MemberName: input.Member.Name, MonthlyTds: salary.MonthlyTDS,
			EstimatedTds: EstimateTDS(input, input.prorate(salary.GetMonthlyGross(), due.Month), history, input.Member.PAN != ""),
		}
		if history.Opening != nil {
			item.Figures = &api.OpeningFiguresInput{Pay: history.Opening.Pay, Tds: history.Opening.TDS}
		}
		return item
	})
	return api.OpeningFiguresList{Items: items, NextCursor: nextCursor, FinancialYear: statutory.GetFinancialYear(due.Month).First.Year()}, err
}

// SetOpeningFigures stores a member's figures for the year that ListOpeningFigures shows, or removes them when
// input is nil. HR cannot set their own.
func (s *Service) SetOpeningFigures(ctx context.Context, actor access.Actor, memberID uuid.UUID, input *api.OpeningFiguresInput) error {
	if input != nil && input.Tds > input.Pay {
		return apperror.InvalidField("tds", api.FieldErrorCodeOutOfRange)
	}
	return s.write(ctx, actor.CompanyID, func(ctx context.Context) error {
		if err := s.checkEditableMember(ctx, actor, memberID); err != nil {
			return err
		}
		due, err := s.GetDue(ctx, actor.CompanyID)
		if err != nil {
			return err
		}
		figures := OpeningFigures{CompanyID: actor.CompanyID, MemberID: memberID, FinancialYear: statutory.GetFinancialYear(due.Month).First.Year()}
		if input == nil {
			err = s.deps.DB.Session(ctx).Delete(&figures).Error
		} else {
			figures.Pay, figures.TDS = input.Pay, input.Tds
			err = s.deps.DB.Session(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(&figures).Error
		}
		if err != nil {
			return err
		}
		return s.deps.Audit.Record(ctx, actor, audit.Change{
			Action: api.AuditActionOpeningFiguresChanged, Target: memberID, MemberID: &memberID,
			After: audit.Values{"financialYear": figures.FinancialYear, "pay": figures.Pay, "tds": figures.TDS},
		})
	})
}
