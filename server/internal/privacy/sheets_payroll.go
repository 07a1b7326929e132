package privacy

var payslipSheet = exportSheet{
	title: "Salary slips", table: "payslips", order: "t.month, t.name, t.id",
	join: "JOIN payroll_runs run ON run.id = t.run_id",
	columns: []exportColumn{
		selectMonth("Month", "t.month"),
		selectOption("Status", "run.status"),
		selectValue("Employee", "t.name"),
		selectValue("Employee ID", "member_id"),
		selectValue("Department", "employee ->> 'department'"),
		selectValue("Designation", "employee ->> 'designation'"),
		selectDays("Payable days", "pay -> 'attendance' -> 'payableHalfDays'"),
		selectValue("Reason for changed days", "pay -> 'attendance' ->> 'overrideReason'"),
		selectAmount("Basic", "pay -> 'earnings' -> 'basic'"),
		selectAmount("HRA", "pay -> 'earnings' -> 'hra'"),
		selectAmount("Special allowance", "pay -> 'earnings' -> 'special'"),
		selectAmount("Other allowances", "pay -> 'earnings' -> 'otherAllowances'"),
		selectAmount("Gross", "gross"),
		selectAmount("Arrears and extras", "arrears"),
		selectAmount("PF", "pf_employee"),
		selectAmount("ESI", "esi_employee"),
		selectAmount("Professional tax", "professional_tax"),
		selectAmount("TDS", "tds"),
		selectAmount("Total deductions", "deductions"),
		selectAmount("Net pay", "net"),
		selectAmount("PF wages", "pf_wages"),
		selectAmount("Employer's EPF", "employer_epf"),
		selectAmount("EPS", "eps"),
		selectAmount("EDLI", "edli"),
		selectAmount("Employer's ESI", "esi_employer"),
		selectDate("Paid on", "paid_on"),
		selectOption("Paid by", "employee ->> 'paymentMode'"),
		selectEncrypted("Bank account", "employee ->> 'bankAccount'"),
		selectValue("IFSC", "employee ->> 'ifsc'"),
		selectEncrypted("UPI ID", "employee ->> 'upiId'"),
		selectEncrypted("PAN", "employee ->> 'pan'"),
		selectEncrypted("UAN", "employee ->> 'uan'"),
		selectEncrypted("ESI number", "employee ->> 'esiNumber'"),
	},
}

var (
	additionSheet  = newSlipLineSheet("Arrears and extras", "additions")
	deductionSheet = newSlipLineSheet("Other deductions", "otherDeductions")
)

// newSlipLineSheet has a row for each element of the array under key in a slip's pay.
func newSlipLineSheet(title, key string) exportSheet {
	return exportSheet{
		title: title, table: "payslips", order: "t.month, t.name, t.id",
		join: "CROSS JOIN jsonb_array_elements(pay -> '" + key + "') line",
		columns: prependEmployee(
			selectMonth("Month", "month"),
			selectOption("Type", "line ->> 'kind'"),
			selectValue("Name", "line ->> 'label'"),
			selectAmount("Amount", "line -> 'amount'"),
		),
	}
}

var runSheet = exportSheet{
	title: "Payroll runs", table: "payroll_runs", order: "month",
	columns: []exportColumn{
		selectMonth("Month", "month"),
		selectOption("Status", "status"),
		selectValue("Salary slips", "(totals -> 'slipCount')::bigint"),
		selectAmount("Gross", "totals -> 'gross'"),
		selectAmount("Total deductions", "totals -> 'deductions'"),
		selectAmount("Net pay", "totals -> 'net'"),
		selectInstant("Created", "created_at"),
		selectInstant("Finalised", "finalised_at"),
	},
}

var payrollEditSheet = exportSheet{
	title: "Payroll edits", table: "payroll_edits", order: "run_id, 1, 2",
	columns: prependEmployee(
		selectMonth("Month", "(SELECT month FROM payroll_runs WHERE id = run_id)"),
		selectDetails("Details (amounts in paise)", "edits"),
	),
}

var advanceSheet = exportSheet{
	title: "Advances", table: "advances", order: "id",
	columns: prependEmployee(
		selectDate("Date", "given_on"),
		selectAmount("Amount", "amount"),
		selectAmount("Instalment", "instalment"),
		selectAmount("Recovered", "recovered"),
		selectMonth("From", "first_month"),
		selectDetails("Skipped months", "skipped_months"),
		selectValue("Notes", "note"),
		selectDate("Closed", "closed_on"),
	),
}

var openingFiguresSheet = exportSheet{
	title: "Earlier pay and TDS", table: "opening_figures", order: "financial_year, 1, 2",
	columns: prependEmployee(
		selectValue("Year", "financial_year"),
		selectAmount("Gross", "pay"),
		selectAmount("TDS", "tds"),
	),
}

var payrollSettingsSheet = exportSheet{
	title: "Payroll rules", table: "payroll_settings", order: "effective_month",
	columns: []exportColumn{
		selectMonth("From", "effective_month"),
		selectOption("Type", "rule_set"),
		selectValue("PF", "pf_registered"),
		selectValue("ESI", "esi_registered"),
		selectValue("Professional tax", "professional_tax_enabled"),
		selectValue("Half day is half pay", "half_day_is_half_pay"),
		selectValue("Special allowance is outside wages", "special_is_excluded"),
		selectPercent("PF rate (%)", "pf_rate"),
		selectAmount("PF wage cap", "pf_wage_cap"),
		selectPercent("Employee's ESI rate (%)", "esi_employee_rate"),
		selectPercent("Employer's ESI rate (%)", "esi_employer_rate"),
		selectAmount("ESI limit", "esi_limit"),
		selectDetails("Own tax slabs (amounts in paise)", "professional_tax_slabs"),
	},
}
