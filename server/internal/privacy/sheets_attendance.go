package privacy

var punchSheet = exportSheet{
	title: "Punches", table: "punches", order: "member_id, at, sequence",
	columns: prependEmployee(
		selectOption("Type", "type"),
		selectInstant("Time", "at"),
		selectInstant("Time on the phone", "device_at"),
		selectValue("Latitude", "lat"),
		selectValue("Longitude", "lng"),
		selectValue("Accuracy (m)", "accuracy_m"),
		selectValue("Office", "office_name"),
		selectValue("Distance (m)", "distance_m"),
		selectValue("Inside the radius", "inside_geofence"),
		exportColumn{"Flags", "flags", kindFlags},
		exportColumn{"Accepted flags", "accepted_flags", kindFlags},
	),
}

var correctionSheet = exportSheet{
	title: "Corrections", table: "attendance_corrections", order: "date, 1, 2",
	columns: prependEmployee(
		selectDate("Date", "date"),
		selectOption("Status", "status"),
		selectTimeOfDay("In", "in_time"),
		selectTimeOfDay("Out", "out_time"),
		selectValue("Reason", "reason"),
		selectName("By", "members", "corrected_by"),
		selectInstant("Time", "corrected_at"),
	),
}

var correctionRequestSheet = exportSheet{
	title: "Correction requests", table: "correction_requests", order: "id",
	columns: prependEmployee(
		selectDate("Date", "date"),
		selectTimeOfDay("In", "in_time"),
		selectTimeOfDay("Out", "out_time"),
		selectOption("Attendance", "day_status"),
		selectValue("Reason", "reason"),
		selectOption("Status", "status"),
		selectName("Decided by", "members", "decided_by"),
		selectValue("Comment", "comment"),
		selectInstant("Created", "created_at"),
	),
}

var leaveRequestSheet = exportSheet{
	title: "Leave requests", table: "leave_requests", order: "from_date, id",
	columns: prependEmployee(
		selectName("Type", "leave_types", "type_id"),
		selectDate("From", "from_date"),
		selectDate("To", "to_date"),
		selectValue("Half day", "half_day"),
		selectValue("Reason", "reason"),
		selectOption("Status", "status"),
		selectName("Decided by", "members", "decided_by"),
		selectValue("Comment", "comment"),
		selectInstant("Created", "created_at"),
	),
}

var leaveTypeSheet = exportSheet{
	title: "Leave types", table: "leave_types", order: "id",
	columns: []exportColumn{
		selectValue("Name", "name"),
		selectValue("Paid", "paid"),
		selectValue("No limit", "unlimited"),
		selectDays("Days a year", "annual_quota_half_days"),
		selectOption("Credited", "accrual"),
		selectValue("Prorated for joiners", "prorate_for_joiners"),
		selectDays("Carry-forward limit", "carry_forward_limit_half_days"),
		selectDetails("Earlier rules", "past_policies"),
		selectValue("Archived", "archived"),
	},
}

var leaveAdjustmentSheet = exportSheet{
	title: "Balance adjustments", table: "leave_adjustments", order: "id",
	columns: prependEmployee(
		selectName("Type", "leave_types", "type_id"),
		selectValue("Year", "year"),
		selectOption("Action", "kind"),
		selectDays("Days", "half_days"),
		selectValue("Reason", "reason"),
		selectInstant("Created", "created_at"),
	),
}
