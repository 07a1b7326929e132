package dashboard

import (
	"context"
	"slices"

	"kaamkaaj/api"
	"kaamkaaj/internal/access"
	"kaamkaaj/internal/company"
)

var setupSteps = []api.SetupStep{
	api.SetupStepWorkingHours, api.SetupStepStaff, api.SetupStepLeave, api.SetupStepHolidays, api.SetupStepPayrollRules,
}

// Working hours and leave have defaults, so only the audit log shows that the owner has set them.
// With EXISTS, PostgreSQL would expect an early match and read the whole log instead of its index.
const setupProgressQuery = `
	SELECT
		(SELECT count(*) > 0 FROM audit_entries WHERE company_id = @companyID AND action IN @shiftActions) AS has_working_hours,
		EXISTS (SELECT FROM members WHERE company_id = @companyID AND app_role <> 'owner') AS has_staff,
		(SELECT count(*) > 0 FROM audit_entries WHERE company_id = @companyID AND action IN @leaveActions) AS has_leave,
		EXISTS (SELECT FROM holidays WHERE company_id = @companyID) AS has_holidays`

// buildSetupChecklist returns the owner's steps, or none once each is done or skipped.
func (s *Service) buildSetupChecklist(ctx context.Context, actor access.Actor, employer company.Company) ([]api.SetupChecklistItem, error) {
	if !actor.IsOwner() {
		return []api.SetupChecklistItem{}, nil
	}
	isDone, err := s.loadSetupProgress(ctx, actor)
	if err != nil {
		return nil, err
	}
	checklist := make([]api.SetupChecklistItem, len(setupSteps))
	for index, step := range setupSteps {
		checklist[index] = api.SetupChecklistItem{Step: step, Done: isDone[step] || slices.Contains(employer.DismissedSetupSteps, step)}
	}
	if !slices.ContainsFunc(checklist, func(item api.SetupChecklistItem) bool { return !item.Done }) {
		return []api.SetupChecklistItem{}, nil
	}
	return checklist, nil
}

func (s *Service) loadSetupProgress(ctx context.Context, actor access.Actor) (map[api.SetupStep]bool, error) {
	var progress struct{ HasWorkingHours, HasStaff, HasLeave, HasHolidays bool }
	err := s.DB.Session(ctx).Raw(setupProgressQuery, map[string]any{
		"companyID":    actor.CompanyID,
		"shiftActions": []api.AuditAction{api.AuditActionShiftCreated, api.AuditActionShiftUpdated},
		"leaveActions": []api.AuditAction{api.AuditActionLeaveTypeCreated, api.AuditActionLeaveTypeUpdated},
	}).Scan(&progress).Error
	if err != nil {
		return nil, err
	}
	hasRules, err := s.Payroll.AreRulesAnswered(ctx, actor.CompanyID)
	return map[api.SetupStep]bool{
		api.SetupStepWorkingHours: progress.HasWorkingHours,
		api.SetupStepStaff:        progress.HasStaff,
		api.SetupStepLeave:        progress.HasLeave,
		api.SetupStepHolidays:     progress.HasHolidays,
		api.SetupStepPayrollRules: hasRules,
	}, err
}
