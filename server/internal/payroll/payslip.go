// Package payroll calculates, reviews and finalises monthly salaries.
//
// Amounts are int64 paise, and whole rupees on a slip. CalculatePayslip is the only place that
// calculates pay; the service loads its inputs in batches and stores its results.
package payroll

import (
	"time"

	"github.com/google/uuid"

	"kaamkaaj/api"
	"kaamkaaj/internal/civil"
	"kaamkaaj/internal/encryption"
	"kaamkaaj/internal/money"
)

// Run is one company's payroll for one month.
type Run struct {
	ID          uuid.UUID
	CompanyID   uuid.UUID
	Month       civil.Month
	Status      api.PayrollRunStatus
	Employer    Employer `gorm:"serializer:json"`
	Totals      Totals   `gorm:"serializer:json"`
	CreatedAt   time.Time
	FinalisedAt *time.Time
}

// TableName implements schema.Tabler.
func (Run) TableName() string { return "payroll_runs" }

// IsFinalised reports whether the run is locked and its slips are published.
func (r Run) IsFinalised() bool { return r.Status == api.PayrollRunStatusFinalised }

// Employer is the company as it was on the day of finalising.
type Employer struct {
	Name    string `json:"name"`
	Address string `json:"address"`
	State   string `json:"state"`
}

// Totals sums slips: those of a run, or those of a member in a financial year.
type Totals struct {
	SlipCount       int   `json:"slipCount"`
	Gross           int64 `json:"gross"`
	Arrears         int64 `json:"arrears"`
	PFEmployee      int64 `json:"pfEmployee"`
	ESIEmployee     int64 `json:"esiEmployee"`
	ProfessionalTax int64 `json:"professionalTax"`
	TDS             int64 `json:"tds"`
	// Deductions is the sum of every deduction, the four above included.
	Deductions  int64 `json:"deductions"`
	Net         int64 `json:"net"`
	PFWages     int64 `json:"pfWages"`
	EPS         int64 `json:"eps"`
	EmployerEPF int64 `json:"employerEpf"`
	EDLI        int64 `json:"edli"`
	ESIEmployer int64 `json:"esiEmployer"`
	// PFAdminCharge belongs to the establishment, so it is 0 in a member's totals.
	PFAdminCharge    int64 `json:"pfAdminCharge"`
	NegativeNetCount int   `json:"negativeNetCount"`
}

// GetCompanyCost returns everything earned plus the employer's contributions and charges.
func (t Totals) GetCompanyCost() int64 {
	return t.Gross + t.Arrears + t.EPS + t.EmployerEPF + t.EDLI + t.ESIEmployer + t.PFAdminCharge
}

// Payslip is one member's stored row of a run. Once the run is finalised only PaidOn can change.
type Payslip struct {
	ID        uuid.UUID
	CompanyID uuid.UUID
	RunID     uuid.UUID
	MemberID  uuid.UUID
	Month     civil.Month
	Employee  Employee `gorm:"serializer:json"`
	Pay       Pay      `gorm:"serializer:json"`
	PaidOn    *civil.Date
}

// Employee is the member as they were on the day of finalising.
type Employee struct {
	Name string `json:"name"`
	// OfficialName is the name on PF, ESI and bank records, where it was given.
	OfficialName string `json:"officialName,omitempty"`
	// RelativeName is the father's, mother's or spouse's name.
	RelativeName string     `json:"relativeName,omitempty"`
	Designation  string     `json:"designation,omitempty"`
	Department   string     `json:"department,omitempty"`
	JoinedOn     civil.Date `json:"joinedOn"`
	// LastWorkingDay is set on a leaver's last slip.
	LastWorkingDay *civil.Date           `json:"lastWorkingDay,omitempty"`
	PaymentMode    api.PaymentMode       `json:"paymentMode"`
	UPIID          encryption.Ciphertext `json:"upiId,omitempty"`
	BankAccount    encryption.Ciphertext `json:"bankAccount,omitempty"`
	IFSC           string                `json:"ifsc,omitempty"`
	PAN            encryption.Ciphertext `json:"pan,omitempty"`
	UAN            encryption.Ciphertext `json:"uan,omitempty"`
	ESINumber      encryption.Ciphertext `json:"esiNumber,omitempty"`
}

// Pay is the result of CalculatePayslip. Net = Gross + Arrears - Deductions.
type Pay struct {
	RuleSet api.RuleSet `json:"ruleSet"`
	// Rates has an entry for each salary in force during the month, in date order.
	// It is empty on a slip that only settles a difference with a former member.
	Rates      []MonthlyRate `json:"rates,omitempty"`
	Attendance Attendance    `json:"attendance"`

	// Earnings adds up to Gross, and Additions to Arrears.
	Earnings  Components `json:"earnings"`
	Gross     int64      `json:"gross"`
	Additions []Addition `json:"additions,omitempty"`
	Arrears   int64      `json:"arrears"`

	// PF and ESI are zero, with IsCovered false, for a member outside the scheme.
	PF              ProvidentFund  `json:"pf,omitzero"`
	ESI             StateInsurance `json:"esi,omitzero"`
	TDS             int64          `json:"tds"`
	ProfessionalTax int64          `json:"professionalTax"`
	// OtherDeductions lists professional tax, one-off deductions and advance recoveries.
	OtherDeductions []Deduction `json:"otherDeductions,omitempty"`
	// Deductions is the employee's PF and ESI shares, TDS and OtherDeductions.
	Deductions int64 `json:"deductions"`
	// Net is negative only in a draft, which then cannot be finalised.
	Net int64 `json:"net"`

	// AdvanceBalance is what the member still owes after this slip.
	AdvanceBalance   int64 `json:"advanceBalance,omitempty"`
	IsAdvanceSkipped bool  `json:"isAdvanceSkipped,omitempty"`
	IsTDSOverridden  bool  `json:"isTdsOverridden,omitempty"`
}

// GetEmployerContributions returns the employer's PF, EDLI and ESI for this slip.
func (p *Pay) GetEmployerContributions() int64 {
	return p.PF.EPS + p.PF.EmployerEPF + p.PF.EDLI + p.ESI.Employer
}

// Components are the parts of a salary.
type Components struct {
	Basic           int64 `json:"basic"`
	HRA             int64 `json:"hra,omitempty"`
	Special         int64 `json:"special,omitempty"`
	OtherAllowances int64 `json:"otherAllowances,omitempty"`
}

// Sum returns the total of the components.
func (c Components) Sum() int64 { return c.Basic + c.HRA + c.Special + c.OtherAllowances }

// MonthlyRate is a full month's salary, and the employed dates of this month to which it applied.
type MonthlyRate struct {
	Components
	From        civil.Date `json:"from"`
	To          civil.Date `json:"to"`
	PayableDays HalfDays   `json:"payableHalfDays"`
}

// HalfDays counts days in halves, so that pay needs no floating point.
type HalfDays int

// FullDay is one day.
const FullDay HalfDays = 2

// ToDays returns the count in days, for display.
func (h HalfDays) ToDays() float64 { return float64(h) / float64(FullDay) }

// Attendance is the month as payroll counted it.
type Attendance struct {
	EmployedDayCount int      `json:"employedDayCount"`
	PayableDays      HalfDays `json:"payableHalfDays"`
	// OverrideReason is not empty when HR set PayableDays. The other fields still describe attendance.
	OverrideReason    string      `json:"overrideReason,omitempty"`
	WorkedDays        HalfDays    `json:"workedHalfDays,omitempty"`
	PaidLeaveDays     HalfDays    `json:"paidLeaveHalfDays,omitempty"`
	WeekOffCount      int         `json:"weekOffCount,omitempty"`
	HolidayCount      int         `json:"holidayCount,omitempty"`
	UntrackedDayCount int         `json:"untrackedDayCount,omitempty"`
	UnpaidDays        []UnpaidDay `json:"unpaidDays,omitempty"`
}

// CountUnpaidDays returns the employed days that are not paid, after any override.
func (a Attendance) CountUnpaidDays() HalfDays {
	return max(0, HalfDays(a.EmployedDayCount)*FullDay-a.PayableDays)
}

// UnpaidDay is a date, or half of one, that earns nothing. A date can appear once for each half.
type UnpaidDay struct {
	Date   civil.Date       `json:"date"`
	Reason api.UnpaidReason `json:"reason"`
	Length HalfDays         `json:"halfDays"`
}

// Addition is paid on top of gross. An empty Label stands for the name of the Kind.
type Addition struct {
	Kind   api.AdditionKind `json:"kind"`
	Label  string           `json:"label,omitempty"`
	Amount int64            `json:"amount"`
	// Date is the week-off or holiday that an extraDay pays for.
	Date *civil.Date `json:"date,omitempty"`
}

// Deduction is a line of Pay.OtherDeductions. An empty Label stands for the name of the Kind.
type Deduction struct {
	Kind   api.DeductionKind `json:"kind"`
	Label  string            `json:"label,omitempty"`
	Amount int64             `json:"amount"`
	// AdvanceID is the advance that the line recovers.
	AdvanceID uuid.UUID `json:"advanceId,omitzero"`
}

// ProvidentFund holds a member's PF contributions and the figures behind them.
type ProvidentFund struct {
	IsCovered bool       `json:"isCovered"`
	Rate      money.Rate `json:"rate"`
	WageCap   int64      `json:"wageCap"`
	// EarnedWages is earned basic or Code wages, by the rule set. Wages is the same after the cap.
	EarnedWages int64 `json:"earnedWages"`
	Wages       int64 `json:"wages"`
	EPSWages    int64 `json:"epsWages"`
	EDLIWages   int64 `json:"edliWages"`
	Employee    int64 `json:"employee"`
	// EPS and EmployerEPF make up the employer's share. EDLI is paid on top.
	EPS         int64 `json:"eps"`
	EmployerEPF int64 `json:"employerEpf"`
	EDLI        int64 `json:"edli"`
}

// StateInsurance holds a member's ESI contributions and the figures behind them.
type StateInsurance struct {
	IsCovered    bool       `json:"isCovered"`
	EmployeeRate money.Rate `json:"employeeRate"`
	EmployerRate money.Rate `json:"employerRate"`
	// Wages is gross or Code wages, by the rule set.
	Wages    int64 `json:"wages"`
	Employee int64 `json:"employee"`
	Employer int64 `json:"employer"`
}
