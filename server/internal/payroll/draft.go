package payroll

import (
	"context"
	"encoding/json"
	"reflect"

	"github.com/google/uuid"

	"kaamkaaj/internal/database"
	"kaamkaaj/internal/statutory"
)

// totalsColumns selects Totals from the table payslips.
const totalsColumns = `count(*) AS slip_count, count(*) FILTER (WHERE net < 0) AS negative_net_count,
	sum(gross) AS gross, sum(arrears) AS arrears, sum(pf_employee) AS pf_employee, sum(esi_employee) AS esi_employee,
	sum(professional_tax) AS professional_tax, sum(tds) AS tds, sum(deductions) AS deductions, sum(net) AS net,
	sum(pf_wages) AS pf_wages, sum(eps) AS eps, sum(employer_epf) AS employer_epf, sum(edli) AS edli,
	sum(esi_employer) AS esi_employer`

// upsertSlipsStatement writes any number of slips at once. A member's slip keeps its id.
const upsertSlipsStatement = `
	INSERT INTO payslips (id, company_id, run_id, month, member_id, employee, pay)
	SELECT "ID", ?, ?, ?, "MemberID", "Employee", "Pay"
	FROM jsonb_to_recordset(?::jsonb) AS slip ("ID" uuid, "MemberID" uuid, "Employee" jsonb, "Pay" jsonb)
	ON CONFLICT (run_id, member_id) DO UPDATE SET employee = excluded.employee, pay = excluded.pay
	WHERE (payslips.employee, payslips.pay) IS DISTINCT FROM (excluded.employee, excluded.pay)`

// refreshDraft recalculates and stores the slips of memberIDs, or of all members when it is nil, and the run's totals.
func (s *Service) refreshDraft(ctx context.Context, run *Run, memberIDs []uuid.UUID) error {
	calculated, err := s.calculateRun(ctx, run, memberIDs)
	if err != nil {
		return err
	}
	slips := calculated.buildSlips()
	keptMemberIDs := make(database.IDArray, len(slips))
	for index := range slips {
		keptMemberIDs[index] = slips[index].MemberID
	}
	err = s.queryMembers(ctx, run.CompanyID, memberIDs).
		Where("run_id = ? AND member_id NOT IN (SELECT unnest(?::uuid[]))", run.ID, keptMemberIDs).Delete(&Payslip{}).Error
	if err != nil {
		return err
	}
	if err := s.upsertSlips(ctx, run, slips); err != nil {
		return err
	}
	run.Employer = calculated.getEmployer()
	if run.Totals, err = s.sumSlips(ctx, run); err != nil {
		return err
	}
	return s.deps.DB.InCompany(ctx, run.CompanyID).Select("employer", "totals").Updates(run).Error
}

func (s *Service) upsertSlips(ctx context.Context, run *Run, slips []Payslip) error {
	if len(slips) == 0 {
		return nil
	}
	encoded, err := json.Marshal(slips)
	if err != nil {
		return err
	}
	return s.deps.DB.Session(ctx).Exec(upsertSlipsStatement, run.CompanyID, run.ID, run.Month, string(encoded)).Error
}

func (s *Service) sumSlips(ctx context.Context, run *Run) (Totals, error) {
	var totals Totals
	err := s.querySlips(ctx, run).Select(totalsColumns).Scan(&totals).Error
	totals.PFAdminCharge = statutory.GetPFRates(run.Month).CalculateAdminCharge(totals.PFWages)
	return totals, err
}

func (c calculation) getEmployer() Employer {
	return Employer{Name: c.company.Name, Address: c.company.Address, State: string(c.company.State)}
}

// buildSlips returns the fields of each slip that upsertSlips reads.
func (c calculation) buildSlips() []Payslip {
	slips := make([]Payslip, 0, len(c.rows))
	for index := range c.rows {
		if row := &c.rows[index]; row.needsSlip() {
			slips = append(slips, Payslip{ID: database.NewID(), MemberID: row.Member.ID, Employee: row.buildEmployee(), Pay: row.pay})
		}
	}
	return slips
}

func (r *row) buildEmployee() Employee {
	source := r.Member
	return Employee{
		Name: source.Name, OfficialName: source.OfficialName, RelativeName: source.RelativeName,
		Designation: source.Designation, Department: source.Department,
		JoinedOn: source.GetJoiningDate(), LastWorkingDay: r.getLastWorkingDay(),
		PaymentMode: source.PaymentMode, BankAccount: source.BankAccount, IFSC: source.IFSC, UPIID: source.UPIID,
		PAN: source.PAN, UAN: source.UAN, ESINumber: source.ESINo,
	}
}

// isOutdated reports whether calculated pays other members, days or amounts than stored does.
func isOutdated(stored map[uuid.UUID]*Payslip, calculated []Payslip) bool {
	if len(stored) != len(calculated) {
		return true
	}
	for index := range calculated {
		slip := stored[calculated[index].MemberID]
		if slip == nil || !reflect.DeepEqual(keepFigures(slip.Pay), keepFigures(calculated[index].Pay)) {
			return true
		}
	}
	return false
}

// keepFigures clears what only describes the pay, such as the count of worked days, which grows during the month.
func keepFigures(pay Pay) Pay {
	pay.Attendance = Attendance{PayableDays: pay.Attendance.PayableDays}
	pay.Rates, pay.AdvanceBalance, pay.IsAdvanceSkipped = nil, 0, false
	return pay
}
