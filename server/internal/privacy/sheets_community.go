package privacy

var announcementSheet = exportSheet{
	title: "Announcements", table: "announcements", order: "id",
	columns: []exportColumn{
		selectInstant("Created", "created_at"),
		selectName("By", "members", "author_id"),
		selectValue("Title", "title"),
		selectValue("Text", "body"),
		selectValue("Pinned", "pinned"),
	},
}

var announcementReadSheet = exportSheet{
	title: "Read by", table: "announcement_reads", order: "announcement_id, 1, 2",
	columns: prependEmployee(
		selectValue("Title", "(SELECT title FROM announcements WHERE id = announcement_id)"),
	),
}

// feedbackSheet is sorted by content, so that the order of arrival cannot identify an anonymous sender.
var feedbackSheet = exportSheet{
	title: "Feedback", table: "feedback", order: "sent_on, rating, text",
	columns: prependEmployee(
		selectDate("Date", "sent_on"),
		selectValue("Rating", "rating"),
		selectValue("Text", "text"),
		selectValue("Reviewed", "reviewed"),
	),
}

var birthdayWishSheet = exportSheet{
	title: "Birthday wishes", table: "birthday_wishes", order: "1, 2, 3",
	columns: []exportColumn{
		selectValue("Year", "year"),
		selectName("Employee", "members", "recipient_id"),
		selectName("By", "members", "sender_id"),
	},
}

var notificationSettingsSheet = exportSheet{
	title: "Muted notifications", table: "notification_settings", order: "1, 2",
	columns: prependEmployee(
		selectOptionList("Type", "muted_categories"),
	),
}

var notificationSheet = exportSheet{
	title: "Notifications", table: "notifications", order: "id, member_id",
	columns: prependEmployee(
		selectInstant("Time", "created_at"),
		selectValue("Type", "kind"),
		selectDetails("Text", "params"),
		selectValue("Read", "read"),
	),
}
