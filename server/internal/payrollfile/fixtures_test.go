package payrollfile

import (
	"time"

	"github.com/google/uuid"

	"kaamkaaj/api"
	"kaamkaaj/internal/civil"
	"kaamkaaj/internal/member"
	"kaamkaaj/internal/money"
	"kaamkaaj/internal/payroll"
)

const rupee = money.Rupee

var june = civil.MustParseMonth("2026-06")

func newFinalisedRun() payroll.Run {
	return payroll.Run{
		Month: june, Status: api.PayrollRunStatusFinalised, FinalisedAt: new(time.Date(2026, time.June, 30, 20, 0, 0, 0, time.UTC)),
		Employer: payroll.Employer{Name: "Rao Textiles", Address: "14 Market Road, Bengaluru 560002"},
	}
}

// newSlip returns a full June at basic ₹20,000 and HRA ₹10,000, with PF and ₹500 of TDS, paid by bank.
func newSlip() slip {
	salary := payroll.Components{Basic: 20_000 * rupee, HRA: 10_000 * rupee}
	return slip{
		identifiers: member.Identifiers{BankAccount: "000123456789", PAN: "ABCDE1234F", UAN: "100000000001"},
		Payslip: &payroll.Payslip{
			ID: uuid.New(), MemberID: uuid.New(), Month: june,
			Employee: payroll.Employee{
				Name: "Asha Rao", Designation: "Cashier", JoinedOn: civil.MustParseDate("2024-04-01"),
				PaymentMode: api.PaymentModeBank, BankAccount: "ciphertext", IFSC: "HDFC0001234",
			},
			Pay: payroll.Pay{
				RuleSet:    api.RuleSetBasicPay,
				Rates:      []payroll.MonthlyRate{{Components: salary, From: june.FirstDay(), To: june.LastDay(), PayableDays: 60}},
				Attendance: payroll.Attendance{EmployedDayCount: 30, PayableDays: 60, WorkedDays: 52, WeekOffCount: 4},
				Earnings:   salary, Gross: 30_000 * rupee,
				PF: payroll.ProvidentFund{
					IsCovered: true, Rate: 12 * money.Percent, WageCap: 15_000 * rupee, EarnedWages: 20_000 * rupee,
					Wages: 15_000 * rupee, EPSWages: 15_000 * rupee, EDLIWages: 15_000 * rupee,
					Employee: 1_800 * rupee, EPS: 1_250 * rupee, EmployerEPF: 550 * rupee, EDLI: 75 * rupee,
				},
				TDS: 500 * rupee, Deductions: 2_300 * rupee, Net: 27_700 * rupee,
			},
		},
	}
}

// newESISlip returns a full June at ₹18,000, with ESI and no PF.
func newESISlip() slip {
	source := newSlip()
	salary := payroll.Components{Basic: 18_000 * rupee}
	source.identifiers.ESINo = "0123456789"
	source.Pay.Rates[0].Components, source.Pay.Earnings, source.Pay.Gross = salary, salary, salary.Basic
	source.Pay.PF, source.Pay.TDS = payroll.ProvidentFund{}, 0
	source.Pay.ESI = payroll.StateInsurance{
		IsCovered: true, EmployeeRate: 75, EmployerRate: 325, Wages: salary.Basic, Employee: 135 * rupee, Employer: 585 * rupee,
	}
	source.Pay.Deductions, source.Pay.Net = 135*rupee, 17_865*rupee
	return source
}
