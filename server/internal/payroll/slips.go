package payroll

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"kaamkaaj/api"
	"kaamkaaj/internal/access"
	"kaamkaaj/internal/apperror"
	"kaamkaaj/internal/civil"
	"kaamkaaj/internal/database"
	"kaamkaaj/internal/member"
	"kaamkaaj/internal/statutory"
	"kaamkaaj/internal/textinput"
)

const (
	slipOrder = "lower(name), member_id"
	// paymentColumns halves the JSON of a slip, whose decoding is most of the time of a summary.
	paymentColumns = `id, member_id, paid_on,
		employee - '{relativeName,designation,department,joinedOn,pan}'::text[] AS employee,
		json_build_object('net', net,
			'pf', json_build_object('isCovered', pay #> '{pf,isCovered}', 'employee', pf_employee, 'eps', eps, 'employerEpf', employer_epf),
			'esi', json_build_object('isCovered', pay #> '{esi,isCovered}', 'employee', esi_employee, 'employer', esi_employer)) AS pay`
	// finalisedRunIDs selects the finalised runs of the company that its parameter names.
	finalisedRunIDs = "SELECT id FROM payroll_runs WHERE company_id = ? AND status = 'finalised'"
)

// SlipDetail is a slip with what its document also shows.
type SlipDetail struct {
	Run     Run
	Payslip Payslip
	// YearToDate sums the slip and the member's earlier finalised slips of the financial year.
	YearToDate Totals
}

// LoadSlip returns a slip that actor may read, or NOT_FOUND. An employee reads only their own finalised slips.
func (s *Service) LoadSlip(ctx context.Context, actor access.Actor, payslipID uuid.UUID) (SlipDetail, error) {
	run, slip, err := s.loadReadableSlip(ctx, actor, payslipID)
	if err != nil {
		return SlipDetail{}, err
	}
	totals, err := s.sumYearToDate(ctx, &run, []uuid.UUID{slip.MemberID})
	return SlipDetail{Run: run, Payslip: slip, YearToDate: totals[slip.MemberID]}, err
}

// LoadRunSlips returns a run and its slips in order of name. The caller must be a manager.
func (s *Service) LoadRunSlips(ctx context.Context, actor access.Actor, runID uuid.UUID) (Run, []Payslip, error) {
	return s.loadRunSlips(ctx, actor, runID, "id, company_id, run_id, member_id, month, paid_on, employee, pay")
}

// LoadRunPayments is LoadRunSlips for summaries of what is paid to whom. Employee and Pay have the fields of paymentColumns.
func (s *Service) LoadRunPayments(ctx context.Context, actor access.Actor, runID uuid.UUID) (Run, []Payslip, error) {
	return s.loadRunSlips(ctx, actor, runID, paymentColumns)
}

func (s *Service) loadRunSlips(ctx context.Context, actor access.Actor, runID uuid.UUID, columns string) (Run, []Payslip, error) {
	run, err := s.loadRun(ctx, actor.CompanyID, runID)
	if err != nil {
		return run, nil, err
	}
	var slips []Payslip
	err = s.querySlips(ctx, &run).Select(columns).Order(slipOrder).Find(&slips).Error
	return run, slips, err
}

// LoadYearToDate returns SlipDetail.YearToDate for every slip of run, by member id.
func (s *Service) LoadYearToDate(ctx context.Context, run Run) (map[uuid.UUID]Totals, error) {
	return s.sumYearToDate(ctx, &run, nil)
}

// GetPayslip is LoadSlip for the API.
func (s *Service) GetPayslip(ctx context.Context, actor access.Actor, payslipID uuid.UUID) (api.Payslip, error) {
	run, slip, err := s.loadReadableSlip(ctx, actor, payslipID)
	return presentSlip(&slip, run.Status), err
}

// ListPayslips returns a member's finalised slips, latest first.
func (s *Service) ListPayslips(ctx context.Context, actor access.Actor, memberID *uuid.UUID, page database.Page) (api.PayslipList, error) {
	employee, err := s.loadReadableMember(ctx, actor, memberID)
	if err != nil {
		return api.PayslipList{}, err
	}
	query := s.queryFinalisedSlips(ctx, actor.CompanyID, []uuid.UUID{employee.ID}).Order("month DESC")
	return findSlipPage(query, page, api.PayrollRunStatusFinalised)
}

// ListRunPayslips returns the slips of a run whose name contains search, in order of name.
func (s *Service) ListRunPayslips(ctx context.Context, actor access.Actor, runID uuid.UUID, search string, page database.Page) (api.PayslipList, error) {
	run, err := s.loadRun(ctx, actor.CompanyID, runID)
	if err != nil {
		return api.PayslipList{}, err
	}
	query := s.querySlips(ctx, &run).Order(slipOrder)
	if search = textinput.CleanLine(search); search != "" {
		query = query.Where("strpos(lower(name), lower(?)) > 0", search)
	}
	return findSlipPage(query, page, run.Status)
}

// GetMonthSoFar counts a member's paid and unpaid days from the first of the month to today.
func (s *Service) GetMonthSoFar(ctx context.Context, actor access.Actor, memberID *uuid.UUID) (api.MonthSoFar, error) {
	employee, err := s.loadReadableMember(ctx, actor, memberID)
	if err != nil {
		return api.MonthSoFar{}, err
	}
	_, settings, err := s.loadCompanyRules(ctx, actor.CompanyID)
	if err != nil {
		return api.MonthSoFar{}, err
	}
	today := s.deps.Clock.Today()
	days, err := s.deps.Attendance.LoadDays(ctx, actor.CompanyID, []member.Member{employee}, today.Month().FirstDay(), today)
	if err != nil {
		return api.MonthSoFar{}, err
	}
	counts := countAttendance(days[employee.ID], settings.getApplicable(today.Month()).HalfDayIsHalfPay)
	return api.MonthSoFar{
		Month: today.Month(), PaidDays: counts.PayableDays.ToDays(), UnpaidDays: counts.CountUnpaidDays().ToDays(),
		UnpaidDates: presentAll(counts.UnpaidDays, func(day *UnpaidDay) api.UnpaidDate {
			return api.UnpaidDate{Date: day.Date, Reason: day.Reason, Days: day.Length.ToDays()}
		}),
	}, nil
}

func (s *Service) loadReadableMember(ctx context.Context, actor access.Actor, memberID *uuid.UUID) (member.Member, error) {
	resolvedID, err := actor.ResolveMemberID(memberID)
	if err != nil {
		return member.Member{}, err
	}
	return s.deps.Members.Load(ctx, actor.CompanyID, resolvedID)
}

func (s *Service) loadReadableSlip(ctx context.Context, actor access.Actor, payslipID uuid.UUID) (Run, Payslip, error) {
	slip, err := database.Take[Payslip](s.deps.DB.InCompany(ctx, actor.CompanyID).Where("id = ?", payslipID), "payslip")
	if err != nil {
		return Run{}, Payslip{}, err
	}
	run, err := s.loadRun(ctx, actor.CompanyID, slip.RunID)
	if err != nil {
		return Run{}, Payslip{}, err
	}
	if !actor.CanRead(slip.MemberID) || (!run.IsFinalised() && !actor.IsManager()) {
		return Run{}, Payslip{}, apperror.NotFound("payslip")
	}
	return run, slip, nil
}

func (s *Service) loadSlipsByMember(ctx context.Context, run *Run, memberIDs []uuid.UUID) (map[uuid.UUID]*Payslip, error) {
	var slips []Payslip
	err := s.queryMembers(ctx, run.CompanyID, memberIDs).Select("id", "member_id", "employee", "pay").
		Where("run_id = ?", run.ID).Find(&slips).Error
	byMember := make(map[uuid.UUID]*Payslip, len(slips))
	for index := range slips {
		byMember[slips[index].MemberID] = &slips[index]
	}
	return byMember, err
}

func (s *Service) sumYearToDate(ctx context.Context, run *Run, memberIDs []uuid.UUID) (map[uuid.UUID]Totals, error) {
	var sums []struct {
		MemberID uuid.UUID
		Totals
	}
	err := s.queryMembers(ctx, run.CompanyID, memberIDs).Model(&Payslip{}).
		Where("month BETWEEN ? AND ?", statutory.GetFinancialYear(run.Month).First, run.Month).
		Where("run_id = ? OR run_id IN ("+finalisedRunIDs+")", run.ID, run.CompanyID).
		Select("member_id, " + totalsColumns).Group("member_id").Scan(&sums).Error
	totals := make(map[uuid.UUID]Totals, len(sums))
	for _, sum := range sums {
		totals[sum.MemberID] = sum.Totals
	}
	return totals, err
}

// loadTaxHistories returns the financial year before month for memberIDs, or for all members when it is nil.
func (s *Service) loadTaxHistories(ctx context.Context, companyID uuid.UUID, memberIDs []uuid.UUID, month civil.Month) (map[uuid.UUID]TaxHistory, error) {
	firstMonth := statutory.GetFinancialYear(month).First
	var sums []TaxHistory
	err := s.queryFinalisedSlips(ctx, companyID, memberIDs).Where("month >= ? AND month < ?", firstMonth, month).
		Select(`member_id, sum(gross + arrears) AS pay, sum(tds) AS tds,
			json_agg(to_char(month, 'YYYY-MM') ORDER BY month) AS slip_months`).
		Group("member_id").Scan(&sums).Error
	if err != nil {
		return nil, err
	}
	var openings []OpeningFigures
	if err := s.queryMembers(ctx, companyID, memberIDs).Where("financial_year = ?", firstMonth.Year()).Find(&openings).Error; err != nil {
		return nil, err
	}
	histories := make(map[uuid.UUID]TaxHistory, len(sums))
	for _, sum := range sums {
		histories[sum.MemberID] = sum
	}
	for _, opening := range openings {
		history := histories[opening.MemberID]
		history.Opening = &opening
		histories[opening.MemberID] = history
	}
	return histories, nil
}

func (s *Service) querySlips(ctx context.Context, run *Run) *gorm.DB {
	return s.deps.DB.InCompany(ctx, run.CompanyID).Model(&Payslip{}).Where("run_id = ?", run.ID)
}

func (s *Service) queryFinalisedSlips(ctx context.Context, companyID uuid.UUID, memberIDs []uuid.UUID) *gorm.DB {
	return s.queryMembers(ctx, companyID, memberIDs).Model(&Payslip{}).Where("run_id IN ("+finalisedRunIDs+")", companyID)
}

func findSlipPage(query *gorm.DB, page database.Page, status api.PayrollRunStatus) (api.PayslipList, error) {
	slips, nextCursor, err := database.FindPage[Payslip](query, page)
	items := presentAll(slips, func(slip *Payslip) api.Payslip { return presentSlip(slip, status) })
	return api.PayslipList{Items: items, NextCursor: nextCursor}, err
}
