package payroll

import (
	"cmp"

	"kaamkaaj/api"
)

// defaultDeductionLabels serves clients that print labels. The app translates the kind instead.
var defaultDeductionLabels = map[api.DeductionKind]string{
	api.DeductionKindProfessionalTax: "Professional tax",
	api.DeductionKindAdvance:         "Advance",
	api.DeductionKindPreviousMonth:   "Previous month's difference",
}

// presentAll never returns nil, so that an empty list is encoded as [].
func presentAll[Source, Target any](sources []Source, present func(*Source) Target) []Target {
	targets := make([]Target, len(sources))
	for index := range sources {
		targets[index] = present(&sources[index])
	}
	return targets
}

func presentRun(run *runSummary) api.PayrollRun {
	totals := run.Totals
	return api.PayrollRun{
		ID: run.ID, CompanyID: run.CompanyID, Month: run.Month, Status: run.Status,
		CreatedAt: run.CreatedAt, FinalisedAt: run.FinalisedAt, PreviousNet: run.PreviousNet, PaidCount: run.PaidCount,
		Totals: api.PayrollTotals{
			SlipCount: totals.SlipCount, NegativeNetCount: totals.NegativeNetCount,
			Gross: totals.Gross, Arrears: totals.Arrears, Deductions: totals.Deductions, Net: totals.Net,
			PfEmployee: totals.PFEmployee, EsiEmployee: totals.ESIEmployee, ProfessionalTax: totals.ProfessionalTax, Tds: totals.TDS,
			Eps: totals.EPS, EmployerEpf: totals.EmployerEPF, Edli: totals.EDLI, PfAdminCharge: totals.PFAdminCharge,
			EsiEmployer: totals.ESIEmployer, CompanyCost: totals.GetCompanyCost(),
		},
	}
}

func presentSlip(slip *Payslip, status api.PayrollRunStatus) api.Payslip {
	pay := &slip.Pay
	return api.Payslip{
		ID: slip.ID, RunID: slip.RunID, MemberID: slip.MemberID, Month: slip.Month, Status: status,
		MemberName: slip.Employee.Name, Designation: slip.Employee.Designation,
		PaymentMode: slip.Employee.PaymentMode, PaidOn: slip.PaidOn,
		EmployedDays: pay.Attendance.EmployedDayCount, PayableDays: pay.Attendance.PayableDays.ToDays(),
		OverrideReason: pay.Attendance.OverrideReason,
		Gross:          pay.Gross, Arrears: pay.Arrears, Deductions: pay.Deductions, Net: pay.Net,
		PfEmployee: pay.PF.Employee, PfEmployer: pay.PF.EPS + pay.PF.EmployerEPF,
		EsiEmployee: pay.ESI.Employee, EsiEmployer: pay.ESI.Employer,
		Tds: pay.TDS, TdsOverridden: pay.IsTDSOverridden,
		AdvanceBalance: pay.AdvanceBalance, AdvanceSkipped: pay.IsAdvanceSkipped,
		Additions: presentAll(pay.Additions, func(line *Addition) api.PayslipAddition {
			return api.PayslipAddition{Kind: line.Kind, Label: line.Label, Amount: line.Amount, Date: line.Date}
		}),
		OtherDeductions: presentAll(pay.OtherDeductions, func(line *Deduction) api.PayslipDeduction {
			return api.PayslipDeduction{Kind: line.Kind, Label: cmp.Or(line.Label, defaultDeductionLabels[line.Kind]), Amount: line.Amount}
		}),
	}
}
