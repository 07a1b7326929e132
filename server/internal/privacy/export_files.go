package privacy

// exportFiles must cover every company-owned table; a test compares it with the database's catalogue.
var exportFiles = []exportFile{
	{"company.xlsx", []exportSheet{companySheet, officeSheet, shiftSheet, shiftHoursSheet, holidaySheet, planSheet}},
	{"employees.xlsx", []exportSheet{memberSheet, employmentSheet, salarySheet, shiftAssignmentSheet, deletionRequestSheet}},
	{"punches.csv", []exportSheet{punchSheet}},
	{"attendance-corrections.xlsx", []exportSheet{correctionSheet, correctionRequestSheet}},
	{"leave.xlsx", []exportSheet{leaveRequestSheet, leaveTypeSheet, leaveAdjustmentSheet}},
	{"payroll.xlsx", []exportSheet{
		payslipSheet, additionSheet, deductionSheet, runSheet, payrollEditSheet, advanceSheet, openingFiguresSheet, payrollSettingsSheet,
	}},
	{"announcements-and-feedback.xlsx", []exportSheet{
		announcementSheet, announcementReadSheet, feedbackSheet, birthdayWishSheet, notificationSettingsSheet,
	}},
	{"notifications.csv", []exportSheet{notificationSheet}},
	{"audit-log.csv", []exportSheet{auditSheet}},
}
