package payroll

import (
	"kaamkaaj/api"
	"kaamkaaj/internal/civil"
	"kaamkaaj/internal/statutory"
)

func calculatePF(input *Input, settings Settings, earnings Components) ProvidentFund {
	if !settings.PFRegistered || !input.getClosingSalary().PFOptIn {
		return ProvidentFund{}
	}
	rates := settings.getPFRates(input.Month)
	dateOfBirth := input.Member.DOB
	isInEPS := !input.Member.NotInEPS && (dateOfBirth == nil || !rates.HasReachedEPSAgeLimit(*dateOfBirth, input.Month))
	earnedWages := settings.calculatePFWages(earnings)
	contribution := rates.CalculateContribution(earnedWages, isInEPS)
	return ProvidentFund{
		IsCovered: true, Rate: rates.ContributionRate, WageCap: rates.WageCap, EarnedWages: earnedWages,
		Wages: contribution.EPFWages, EPSWages: contribution.EPSWages, EDLIWages: contribution.EDLIWages,
		Employee: contribution.Employee, EPS: contribution.EPS, EmployerEPF: contribution.EmployerEPF, EDLI: contribution.EDLI,
	}
}

func calculateESI(input *Input, settings Settings, earnings Components) StateInsurance {
	if !settings.ESIRegistered || !isCoveredByESI(input, settings) {
		return StateInsurance{}
	}
	rates := settings.getESIRates(input.Month)
	wages := settings.calculateESIWages(earnings)
	contribution := rates.CalculateContribution(wages)
	if settings.followsLabourCode() && rates.IsEmployeeExempt(settings.calculateESIWages(input.getRateOn(input.Days[0].Date))) {
		contribution.Employee = 0
	}
	return StateInsurance{
		IsCovered: true, EmployeeRate: rates.EmployeeRate, EmployerRate: rates.EmployerRate,
		Wages: wages, Employee: contribution.Employee, Employer: contribution.Employer,
	}
}

// isCoveredByESI tests this month's rate. Under labourCode, cover from an earlier month lasts until the end of
// the contribution period.
func isCoveredByESI(input *Input, settings Settings) bool {
	firstMonth := input.Month
	if settings.followsLabourCode() {
		firstMonth = statutory.GetHalfYear(input.Month).First
	}
	for month := firstMonth; month <= input.Month; month++ {
		if isWithinESILimit(input, month) {
			return true
		}
	}
	return false
}

// isWithinESILimit tests the full monthly rate of the first employed day of month.
func isWithinESILimit(input *Input, month civil.Month) bool {
	firstDate, dayCount := findEmployedDates(input.Member, month)
	settings := input.Settings.getApplicable(month)
	return dayCount > 0 && settings.ESIRegistered &&
		settings.getESIRates(month).IsWithinLimit(settings.calculateESIWages(input.getRateOn(firstDate)))
}

func calculateProfessionalTax(input *Input, settings Settings, gross int64) int64 {
	if !settings.ProfessionalTaxEnabled {
		return 0
	}
	salary := input.getClosingSalary()
	return settings.getProfessionalTaxSchedule(input.State, input.Month).CalculateTax(statutory.ProfessionalTaxInput{
		Month: input.Month, Gross: gross, MonthlyRate: salary.GetMonthlyGross(),
		JoiningMonth:  min(input.Month, input.Member.GetJoiningDate().Month()),
		IsWoman:       input.Member.Gender == api.GenderFemale,
		PaysIncomeTax: input.isTaxable(salary) || salary.MonthlyTDS > 0,
	})
}
