package demo

import (
	"context"

	"kaamkaaj/api"
	"kaamkaaj/internal/civil"
	"kaamkaaj/internal/money"
)

// createPayroll pays the first two months, and leaves the last one for the user to run.
func (s *seeder) createPayroll(ctx context.Context) error {
	firstMonth := s.start.Month()
	s.clock.Freeze(s.start.AddDays(9).At(civil.NewTimeOfDay(11, 0)))
	_, err := s.Payroll.SaveSettings(ctx, s.owner, api.PayrollSettingsInput{
		EffectiveMonth: firstMonth, RuleSet: new(api.RuleSetLabourCode),
		PfRegistered: new(true), EsiRegistered: new(true), ProfessionalTaxEnabled: new(true),
	})
	if err != nil {
		return err
	}
	_, err = s.Payroll.CreateAdvance(ctx, s.owner, api.AdvanceInput{
		MemberID: s.staff[employeeIndex].MemberID, Amount: 10_000 * money.Rupee, Instalment: 2_000 * money.Rupee, Note: new("School fees"),
	})
	if err != nil {
		return err
	}
	for month := firstMonth; month < s.today.Month()-1; month++ {
		if err := s.payMonth(ctx, month); err != nil {
			return err
		}
	}
	return nil
}

func (s *seeder) payMonth(ctx context.Context, month civil.Month) error {
	s.clock.Freeze((month + 1).FirstDay().At(civil.NewTimeOfDay(11, 0)))
	run, err := s.Payroll.CreateRun(ctx, s.owner, month)
	if err != nil {
		return err
	}
	if _, err := s.Payroll.FinaliseRun(ctx, s.owner, run.ID, nil); err != nil {
		return err
	}
	_, err = s.Payroll.MarkPaid(ctx, s.owner, run.ID, api.PaymentMark{Paid: true})
	return err
}
