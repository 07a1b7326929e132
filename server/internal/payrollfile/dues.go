package payrollfile

import (
	"slices"

	"kaamkaaj/api"
	"kaamkaaj/internal/payroll"
	"kaamkaaj/internal/statutory"
)

// listDues returns the run's non-zero payments: salaries, then the government's.
func listDues(run payroll.Run, payslips []payroll.Payslip) api.RunDues {
	var unpaidNet int64
	netByMode := map[api.PaymentMode]int64{}
	for index := range payslips {
		payslip := &payslips[index]
		netByMode[payslip.Employee.PaymentMode] += payslip.Pay.Net
		if payslip.PaidOn == nil {
			unpaidNet += payslip.Pay.Net
		}
	}

	totals, dates := run.Totals, statutory.GetDueDates(run.Month)
	candidates := []api.RunDue{
		sumParts(api.RunDue{Kind: api.RunDueKindSalaries, DueOn: &dates.Wages, UnpaidAmount: &unpaidNet, Parts: []api.RunDuePart{
			{Kind: api.RunDuePartKindByBank, Amount: netByMode[api.PaymentModeBank]},
			{Kind: api.RunDuePartKindByUpi, Amount: netByMode[api.PaymentModeUpi]},
			{Kind: api.RunDuePartKindInCash, Amount: netByMode[api.PaymentModeCash]},
		}}),
		{Kind: api.RunDueKindTds, DueOn: &dates.TDS, Amount: totals.TDS, Parts: []api.RunDuePart{}},
		sumParts(api.RunDue{Kind: api.RunDueKindPf, DueOn: &dates.PF, Parts: []api.RunDuePart{
			{Kind: api.RunDuePartKindEmployeeShare, Amount: totals.PFEmployee},
			{Kind: api.RunDuePartKindEmployerEpf, Amount: totals.EmployerEPF},
			{Kind: api.RunDuePartKindEps, Amount: totals.EPS},
			{Kind: api.RunDuePartKindEdli, Amount: totals.EDLI},
			{Kind: api.RunDuePartKindAdminCharge, Amount: totals.PFAdminCharge},
		}}),
		sumParts(api.RunDue{Kind: api.RunDueKindEsi, DueOn: &dates.ESI, Parts: []api.RunDuePart{
			{Kind: api.RunDuePartKindEmployeeShare, Amount: totals.ESIEmployee},
			{Kind: api.RunDuePartKindEmployerShare, Amount: totals.ESIEmployer},
		}}),
		{Kind: api.RunDueKindProfessionalTax, Amount: totals.ProfessionalTax, Parts: []api.RunDuePart{}},
	}

	result := api.RunDues{Dues: slices.DeleteFunc(candidates, func(due api.RunDue) bool { return due.Amount == 0 })}
	for _, due := range result.Dues {
		result.Total += due.Amount
	}
	result.RetainedDeductions = totals.GetCompanyCost() - result.Total
	return result
}

// sumParts returns due with its amount set to the sum of its parts, and its zero parts removed.
func sumParts(due api.RunDue) api.RunDue {
	due.Parts = slices.DeleteFunc(due.Parts, func(part api.RunDuePart) bool { return part.Amount == 0 })
	for _, part := range due.Parts {
		due.Amount += part.Amount
	}
	return due
}
