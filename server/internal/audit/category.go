package audit

import (
	"slices"

	"kaamkaaj/api"
)

var actionsByCategory = map[api.AuditCategory][]api.AuditAction{
	api.AuditCategoryEmployees: {
		api.AuditActionMemberCreated, api.AuditActionMemberUpdated, api.AuditActionMemberDeactivated,
		api.AuditActionMemberReactivated, api.AuditActionMembersImported,
	},
	api.AuditCategoryAttendance: {
		api.AuditActionAttendanceCorrected, api.AuditActionAttendanceCorrectionRemoved,
		api.AuditActionAttendanceFlagsAccepted, api.AuditActionCorrectionRequestDecided,
	},
	api.AuditCategoryLeave: {
		api.AuditActionLeaveTypeCreated, api.AuditActionLeaveTypeUpdated, api.AuditActionLeaveTypeArchived,
		api.AuditActionLeaveRecorded, api.AuditActionLeaveApproved, api.AuditActionLeaveRejected,
		api.AuditActionLeaveCancelled, api.AuditActionLeaveBalanceAdjusted,
	},
	api.AuditCategoryPayroll: {
		api.AuditActionSalaryChanged, api.AuditActionSalaryDeleted, api.AuditActionPayrollRunCreated,
		api.AuditActionPayrollRunDiscarded, api.AuditActionPayrollRunFinalised, api.AuditActionPayslipEdited,
		api.AuditActionPayslipsMarkedPaid, api.AuditActionPayrollSettingsChanged, api.AuditActionOpeningFiguresChanged,
		api.AuditActionAdvanceCreated, api.AuditActionAdvanceUpdated, api.AuditActionAdvanceDeleted,
	},
	api.AuditCategoryCompany: {
		api.AuditActionCompanyCreated, api.AuditActionCompanyUpdated, api.AuditActionPlanExtended,
		api.AuditActionOfficeCreated, api.AuditActionOfficeUpdated, api.AuditActionOfficeDeleted,
		api.AuditActionShiftCreated, api.AuditActionShiftUpdated, api.AuditActionShiftDeleted,
		api.AuditActionHolidayCreated, api.AuditActionHolidayUpdated, api.AuditActionHolidayDeleted,
		api.AuditActionAnnouncementDeleted,
	},
	api.AuditCategoryData: {
		api.AuditActionMembersExported, api.AuditActionPayrollExported, api.AuditActionCompanyExported,
		api.AuditActionDeletionRequested, api.AuditActionDeletionRequestCancelled,
		api.AuditActionDeletionRequestRejected, api.AuditActionPersonalDataErased,
	},
}

// GetCategory returns the filter under which action is listed.
func GetCategory(action api.AuditAction) api.AuditCategory {
	for category, actions := range actionsByCategory {
		if slices.Contains(actions, action) {
			return category
		}
	}
	return ""
}
