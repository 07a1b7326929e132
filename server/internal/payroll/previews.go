package payroll

import (
	"context"

	"github.com/google/uuid"

	"kaamkaaj/api"
	"kaamkaaj/internal/access"
	"kaamkaaj/internal/attendance"
	"kaamkaaj/internal/civil"
	"kaamkaaj/internal/member"
	"kaamkaaj/internal/optional"
)

// PreviewSalary calculates a fully paid month for a salary that need not be stored yet.
func (s *Service) PreviewSalary(ctx context.Context, actor access.Actor, preview api.SalaryPreviewInput) (api.SalaryPreview, error) {
	employer, settings, err := s.loadCompanyRules(ctx, actor.CompanyID)
	if err != nil {
		return api.SalaryPreview{}, err
	}
	employee, err := s.loadPreviewMember(ctx, actor, preview)
	if err != nil {
		return api.SalaryPreview{}, err
	}
	firstOpenMonth, err := s.findFirstOpenMonth(ctx, actor.CompanyID)
	if err != nil {
		return api.SalaryPreview{}, err
	}
	month := max(s.deps.Clock.Today().Month(), firstOpenMonth, employee.Periods[len(employee.Periods)-1].From.Month())
	histories, err := s.loadTaxHistories(ctx, actor.CompanyID, []uuid.UUID{employee.ID}, month)
	if err != nil {
		return api.SalaryPreview{}, err
	}
	salary := member.SalaryStructure{
		Basic: optional.Get(preview.Basic), HRA: optional.Get(preview.Hra), Special: optional.Get(preview.Special),
		OtherAllowances: optional.Get(preview.OtherAllowances), PFOptIn: optional.Get(preview.PfOptIn),
	}
	input := Input{
		Month: month, State: employer.State, Settings: settings, Member: &employee,
		Salaries: member.SalaryHistory{salary}, Days: listPaidDays(month),
	}
	hasPAN := employee.PAN != ""
	optional.Assign(&hasPAN, preview.HasPan)
	history := histories[employee.ID]
	estimate := EstimateTDS(&input, input.prorate(salary.GetMonthlyGross(), month), history, hasPAN)
	input.Salaries[0].MonthlyTDS = estimate
	optional.Assign(&input.Salaries[0].MonthlyTDS, preview.MonthlyTds)
	pay := CalculatePayslip(&input)
	return api.SalaryPreview{
		Month: month, Gross: pay.Gross, PfEmployee: pay.PF.Employee, EsiEmployee: pay.ESI.Employee,
		ProfessionalTax: pay.ProfessionalTax, EstimatedTds: estimate, Tds: pay.TDS, Net: pay.Net,
		CompanyCost: pay.Gross + pay.GetEmployerContributions(),
	}, nil
}

// loadPreviewMember returns the member of the preview, or a new one who joins today, as still employed.
func (s *Service) loadPreviewMember(ctx context.Context, actor access.Actor, preview api.SalaryPreviewInput) (member.Member, error) {
	employee := member.Member{Periods: []civil.Period{{From: s.deps.Clock.Today()}}}
	if preview.MemberID != nil {
		var err error
		if employee, err = s.deps.Members.Load(ctx, actor.CompanyID, *preview.MemberID); err != nil {
			return employee, err
		}
	}
	employee.Periods[len(employee.Periods)-1].To = nil
	optional.Assign(&employee.Periods[0].From, preview.Doj)
	optional.Assign(&employee.Gender, preview.Gender)
	return employee, nil
}

// CompareRuleSets totals a fully paid month of the current team under each rule set, with the given registrations.
func (s *Service) CompareRuleSets(ctx context.Context, actor access.Actor, pfRegistered, esiRegistered bool) (api.RuleSetComparison, error) {
	month := max(s.deps.Clock.Today().Month(), labourCodeFirstMonth)
	inputs, err := s.loadFullMonthInputs(ctx, actor.CompanyID, month)
	if err != nil {
		return api.RuleSetComparison{}, err
	}
	sumUnder := func(ruleSet api.RuleSet) (outcome api.RuleSetOutcome) {
		for _, input := range inputs {
			settings := input.Settings.getSaved(month).WithRuleSet(ruleSet)
			settings.EffectiveMonth, settings.PFRegistered, settings.ESIRegistered = month, pfRegistered, esiRegistered
			input.Settings = SettingsHistory{settings}
			pay := CalculatePayslip(&input)
			outcome.Net += pay.Net
			outcome.EmployeeContributions += pay.PF.Employee + pay.ESI.Employee
			outcome.EmployerContributions += pay.GetEmployerContributions()
		}
		return outcome
	}
	basicPay, labourCode := sumUnder(api.RuleSetBasicPay), sumUnder(api.RuleSetLabourCode)
	return api.RuleSetComparison{MemberCount: len(inputs), Differs: basicPay != labourCode, BasicPay: basicPay, LabourCode: labourCode}, nil
}

// loadFullMonthInputs returns, in order of name, the salaried members of month as if they were paid for all of it.
func (s *Service) loadFullMonthInputs(ctx context.Context, companyID uuid.UUID, month civil.Month) ([]Input, error) {
	employer, settings, err := s.loadCompanyRules(ctx, companyID)
	if err != nil {
		return nil, err
	}
	members, err := s.deps.Members.LoadEmployed(ctx, companyID, month.FirstDay(), month.LastDay())
	if err != nil {
		return nil, err
	}
	salaries, err := s.deps.Members.LoadSalaryStructures(ctx, companyID, nil)
	if err != nil {
		return nil, err
	}
	days := listPaidDays(month)
	var inputs []Input
	for index := range members {
		if history := salaries[members[index].ID]; len(history) > 0 {
			inputs = append(inputs, Input{Month: month, State: employer.State, Settings: settings, Member: &members[index], Salaries: history, Days: days})
		}
	}
	return inputs, nil
}

func listPaidDays(month civil.Month) []attendance.Day {
	days := make([]attendance.Day, month.DayCount())
	for index := range days {
		days[index].Date = month.FirstDay().AddDays(index)
	}
	return days
}
