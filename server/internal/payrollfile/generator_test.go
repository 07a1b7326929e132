package payrollfile

import (
	"pgregory.net/rapid"

	"kaamkaaj/api"
	"kaamkaaj/internal/encryption"
	"kaamkaaj/internal/payroll"
	"kaamkaaj/internal/statutory"
)

func drawRupees(t *rapid.T, label string, maxRupees int64) int64 {
	return rapid.Int64Range(0, maxRupees).Draw(t, label) * rupee
}

// slipGenerator draws slips whose figures are consistent and whose details may be missing.
var slipGenerator = rapid.Custom(func(t *rapid.T) slip {
	source := newSlip()
	source.Employee.Name = rapid.SampledFrom([]string{"Asha Rao", "किरण शर्मा", "=Ravi, \"K\""}).Draw(t, "name")
	source.Employee.PaymentMode = rapid.SampledFrom([]api.PaymentMode{api.PaymentModeBank, api.PaymentModeUpi, api.PaymentModeCash}).Draw(t, "mode")
	source.identifiers.BankAccount = rapid.SampledFrom([]string{"000123456789", ""}).Draw(t, "bankAccount")
	source.Employee.BankAccount = encryption.Ciphertext(source.identifiers.BankAccount)
	source.identifiers.UAN = rapid.SampledFrom([]string{"100000000001", ""}).Draw(t, "uan")
	source.identifiers.ESINo = rapid.SampledFrom([]string{"0123456789", ""}).Draw(t, "esiNumber")
	source.Pay = drawPay(t)
	return source
})

func drawPay(t *rapid.T) payroll.Pay {
	salary := payroll.Components{
		Basic: 10_000*rupee + drawRupees(t, "basic", 300_000), HRA: drawRupees(t, "hra", 50_000),
		Special: drawRupees(t, "special", 50_000), OtherAllowances: drawRupees(t, "otherAllowances", 50_000),
	}
	rate := payroll.MonthlyRate{Components: salary, From: june.FirstDay(), To: june.LastDay(), PayableDays: 30}
	pay := payroll.Pay{
		RuleSet: rapid.SampledFrom([]api.RuleSet{api.RuleSetBasicPay, api.RuleSetLabourCode}).Draw(t, "ruleSet"),
		Rates:   rapid.SliceOfN(rapid.Just(rate), 1, 2).Draw(t, "rates"),
		Attendance: payroll.Attendance{
			EmployedDayCount: 30, PayableDays: payroll.HalfDays(rapid.IntRange(0, 60).Draw(t, "payableHalfDays")),
			OverrideReason: rapid.SampledFrom([]string{"", "Agreed"}).Draw(t, "overrideReason"),
		},
		Earnings: salary, Gross: salary.Sum(), TDS: drawRupees(t, "tds", 2_000), AdvanceBalance: drawRupees(t, "advanceBalance", 1),
	}
	drawContributions(t, &pay)
	pay.Deductions = pay.PF.Employee + pay.ESI.Employee + pay.TDS

	for _, kind := range []api.AdditionKind{api.AdditionKindArrear, api.AdditionKindBonus, api.AdditionKindExtraDay, api.AdditionKindPreviousMonth} {
		if amount := drawRupees(t, string(kind), 5_000); amount > 0 {
			pay.Additions = append(pay.Additions, payroll.Addition{Kind: kind, Amount: amount, Date: new(june.FirstDay())})
			pay.Arrears += amount
		}
	}
	for _, kind := range []api.DeductionKind{api.DeductionKindProfessionalTax, api.DeductionKindAdvance, api.DeductionKindOneOff, api.DeductionKindPreviousMonth} {
		amount := drawRupees(t, string(kind), 1_000)
		pay.OtherDeductions = append(pay.OtherDeductions, payroll.Deduction{Kind: kind, Amount: amount})
		pay.Deductions += amount
	}
	pay.ProfessionalTax = pay.OtherDeductions[0].Amount
	pay.Net = pay.Gross + pay.Arrears - pay.Deductions
	return pay
}

func drawContributions(t *rapid.T, pay *payroll.Pay) {
	if rapid.Bool().Draw(t, "hasPF") {
		rates := statutory.GetPFRates(june)
		pf := rates.CalculateContribution(pay.Earnings.Basic, rapid.Bool().Draw(t, "isInEPS"))
		pay.PF = payroll.ProvidentFund{
			IsCovered: true, Rate: rates.ContributionRate, WageCap: rates.WageCap, EarnedWages: pay.Earnings.Basic, Wages: pf.EPFWages,
			EPSWages: pf.EPSWages, EDLIWages: pf.EDLIWages, Employee: pf.Employee, EPS: pf.EPS, EmployerEPF: pf.EmployerEPF, EDLI: pf.EDLI,
		}
	}
	if rapid.Bool().Draw(t, "hasESI") {
		rates := statutory.GetESIRates(june)
		esi := rates.CalculateContribution(pay.Gross)
		pay.ESI = payroll.StateInsurance{
			IsCovered: true, EmployeeRate: rates.EmployeeRate, EmployerRate: rates.EmployerRate, Wages: pay.Gross,
			Employee: esi.Employee, Employer: esi.Employer,
		}
	}
}
