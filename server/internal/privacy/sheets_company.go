package privacy

var companySheet = exportSheet{
	title: "Company", table: "companies", order: "id",
	columns: []exportColumn{
		selectValue("Name", "name"),
		selectValue("State", "state"),
		selectValue("Address", "address"),
		selectEncrypted("PAN", "pan"),
		selectValue("TAN", "tan"),
		selectValue("Payroll day", "payroll_day"),
		selectOption("Language", "locale"),
		selectValue("Punch without location", "allow_unlocated_punch"),
		selectOption("Leave year", "leave_year"),
		selectInstant("Created", "created_at"),
		selectInstant("Trial ends", "trial_ends_at"),
		selectInstant("Plan ends", "plan_ends_at"),
		selectDetails("Read-only periods", "read_only_periods"),
	},
}

var officeSheet = exportSheet{
	title: "Offices", table: "offices", order: "id",
	columns: []exportColumn{
		selectValue("Name", "name"),
		selectValue("Latitude", "lat"),
		selectValue("Longitude", "lng"),
		selectValue("Radius (m)", "radius_m"),
		selectInstant("Deleted", "archived_at"),
	},
}

var shiftSheet = exportSheet{
	title: "Shifts", table: "shifts", order: "id",
	columns: []exportColumn{
		selectValue("Name", "name"),
		selectInstant("Deleted", "archived_at"),
	},
}

var shiftHoursSheet = exportSheet{
	title: "Shift hours", table: "shift_terms", order: "shift_id, effective_from",
	columns: []exportColumn{
		selectName("Shift", "shifts", "shift_id"),
		selectDate("From", "effective_from"),
		selectTimeOfDay("Start", "start_minute"),
		selectTimeOfDay("End", "end_minute"),
		selectValue("Grace (minutes)", "grace_min"),
		selectOptionList("Week-offs", "week_offs"),
	},
}

var holidaySheet = exportSheet{
	title: "Holidays", table: "holidays", order: "date",
	columns: []exportColumn{
		selectDate("Date", "date"),
		selectValue("Name", "name"),
	},
}

var planSheet = exportSheet{
	title: "Plans", table: "plan_purchases", order: "id",
	columns: []exportColumn{
		selectValue("Plan", "plan_id"),
		selectOption("Bought from", "source"),
		selectInstant("Created", "created_at"),
		selectInstant("Plan ends", "ends_at"),
	},
}

var auditSheet = exportSheet{
	title: "Audit log", table: "audit_entries", order: "at, id",
	columns: prependEmployee(
		selectInstant("Time", "at"),
		selectName("By", "members", "actor_id"),
		selectValue("Action", "action"),
		selectDetails("Before (amounts in paise)", "before"),
		selectDetails("After (amounts in paise)", "after"),
	),
}
