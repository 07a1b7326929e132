package payroll

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"

	"kaamkaaj/api"
	"kaamkaaj/internal/access"
	"kaamkaaj/internal/apperror"
	"kaamkaaj/internal/civil"
	"kaamkaaj/internal/company"
	"kaamkaaj/internal/notification"
)

// lastDayForPreviousMonth is the latest payroll day that pays for the month before.
const lastDayForPreviousMonth = 15

// getPayday returns the date on which a company with payrollDay pays for month.
func getPayday(month civil.Month, payrollDay int) civil.Date {
	if payrollDay <= lastDayForPreviousMonth {
		month++
	}
	return month.FirstDay().AddDays(payrollDay - 1)
}

// GetDue returns the next month to finalise, from the previous month on. A month whose payroll day came before
// the company signed up is passed over, unless it has a draft.
func (s *Service) GetDue(ctx context.Context, companyID uuid.UUID) (api.PayrollDue, error) {
	employer, err := s.deps.Companies.Load(ctx, companyID)
	if err != nil {
		return api.PayrollDue{}, err
	}
	today := s.deps.Clock.Today()
	month := today.Month() - 1
	var runs []Run
	err = s.deps.DB.InCompany(ctx, companyID).Select("id", "month", "status").Where("month >= ?", month).Order("month").Find(&runs).Error
	if err != nil {
		return api.PayrollDue{}, err
	}
	draftIDs := map[civil.Month]*uuid.UUID{}
	for _, run := range runs {
		if run.IsFinalised() {
			month = run.Month + 1
		} else {
			draftIDs[run.Month] = &run.ID
		}
	}
	signUpDate := min(today, civil.DateOf(employer.CreatedAt))
	for draftIDs[month] == nil && month < today.Month() && getPayday(month, employer.PayrollDay) < signUpDate {
		month++
	}
	payday := getPayday(month, employer.PayrollDay)
	return api.PayrollDue{Month: month, Payday: payday, DaysLeft: int(payday - today), RunID: draftIDs[month]}, nil
}

// PrepareDrafts generates the draft of each company whose payroll day is today, and notifies its managers.
// It leaves out read-only companies, those without salaries, and months that have a run, so it can be repeated.
func (s *Service) PrepareDrafts(ctx context.Context) error {
	today := s.deps.Clock.Today()
	month := today.Month()
	if today.Day() <= lastDayForPreviousMonth {
		month--
	}
	var companies []company.Company
	err := s.deps.DB.Session(ctx).Select("id", "trial_ends_at", "plan_ends_at").
		Where("payroll_day = ?", today.Day()).
		Where("EXISTS (SELECT FROM salary_structures WHERE company_id = companies.id)").
		Find(&companies).Error
	for _, employer := range companies {
		if employer.GetPlanStatus(s.deps.Clock()) == api.PlanStatusExpired {
			continue
		}
		if draftErr := s.prepareDraft(ctx, employer.ID, month); draftErr != nil {
			err = errors.Join(err, fmt.Errorf("prepare the draft of company %s: %w", employer.ID, draftErr))
		}
	}
	return err
}

func (s *Service) prepareDraft(ctx context.Context, companyID uuid.UUID, month civil.Month) error {
	err := s.deps.DB.Transaction(ctx, func(ctx context.Context) error {
		actor := access.NewSystemActor(companyID)
		run, err := s.CreateRun(ctx, actor, month)
		if err != nil {
			return err
		}
		if run.Totals.SlipCount == 0 {
			return errNobodyToPay
		}
		params := notification.Params{TargetID: run.ID, Month: month}
		return s.deps.Notifications.RecordForManagers(ctx, companyID, uuid.Nil, api.NotificationKindPayrollDraftReady, params)
	})
	if errors.Is(err, errNobodyToPay) || apperror.HasCode(err, api.ErrorCodeRunExists) {
		return nil
	}
	return err
}

// errNobodyToPay rolls back a scheduled draft that has no slips.
var errNobodyToPay = errors.New("the month has no slips")
