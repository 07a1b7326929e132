package privacy

var memberSheet = exportSheet{
	title: "Employees", table: "members", order: "t.name, t.id",
	columns: []exportColumn{
		selectValue("Employee", "name"),
		selectValue("Employee ID", "id"),
		selectOption("Role", "app_role"),
		selectValue("Mobile", "mobile"),
		selectValue("E-mail", "email"),
		selectOption("Language", "language"),
		selectDate("Date of birth", "dob"),
		selectValue("Birthday hidden", "hide_birthday"),
		selectOption("Gender", "gender"),
		selectValue("Parent's or spouse's name", "relative_name"),
		selectValue("Official name", "official_name"),
		selectValue("Department", "department"),
		selectValue("Designation", "designation"),
		selectName("Office", "offices", "office_id"),
		selectOption("Attendance", "attendance_mode"),
		selectOption("Can punch at", "location_policy"),
		selectOption("Paid by", "payment_mode"),
		selectEncrypted("Bank account", "bank_account"),
		selectValue("IFSC", "ifsc"),
		selectEncrypted("UPI ID", "upi_id"),
		selectEncrypted("PAN", "pan"),
		selectEncrypted("UAN", "uan"),
		selectEncrypted("ESI number", "esi_no"),
		selectValue("Not in EPS", "not_in_eps"),
		selectValue("Old tax regime", "old_tax_regime"),
		selectValue("Notes", "notes"),
		selectDate("First sign-in", "first_sign_in_date"),
		selectInstant("Access ends", "access_ends_at"),
		selectDetails("Untracked periods", "untracked_periods"),
	},
}

var employmentSheet = exportSheet{
	title: "Employment", table: "employment_periods", order: "1, 2, start_date",
	columns: prependEmployee(
		selectDate("Date of joining", "start_date"),
		selectDate("Last working day", "end_date"),
	),
}

var salarySheet = exportSheet{
	title: "Salaries", table: "salary_structures", order: "1, 2, effective_from",
	columns: prependEmployee(
		selectDate("From", "effective_from"),
		selectAmount("Basic", "basic"),
		selectAmount("HRA", "hra"),
		selectAmount("Special allowance", "special"),
		selectAmount("Other allowances", "other_allowances"),
		selectAmount("TDS", "monthly_tds"),
		selectValue("PF", "pf_opt_in"),
	),
}

var shiftAssignmentSheet = exportSheet{
	title: "Shift assignments", table: "shift_assignments", order: "1, 2, effective_from",
	columns: prependEmployee(
		selectDate("From", "effective_from"),
		selectName("Shift", "shifts", "shift_id"),
	),
}

var deletionRequestSheet = exportSheet{
	title: "Deletion requests", table: "deletion_requests", order: "id",
	columns: prependEmployee(
		selectInstant("Created", "created_at"),
		selectValue("Reason", "reason"),
		selectOption("Status", "status"),
		selectValue("Comment", "comment"),
		selectInstant("Closed", "closed_at"),
	),
}
