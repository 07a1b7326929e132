package attendance

import "kaamkaaj/api"

// The codes are those of paper registers, and the same in both languages.
const (
	halfLeaveCode       = "½L"
	halfLeaveAbsentCode = "½L/A"
	notMarkedCode       = "–"
	flaggedSuffix       = "*"
)

// musterStatuses orders the columns of totals and the legend.
var musterStatuses = []api.AttendanceStatus{
	api.AttendanceStatusPresent, api.AttendanceStatusLate, api.AttendanceStatusHalfDay, api.AttendanceStatusAbsent,
	api.AttendanceStatusOnLeave, api.AttendanceStatusWeekOff, api.AttendanceStatusHoliday,
}

var statusCodes = map[api.AttendanceStatus]string{
	"present": "P", "late": "LT", "halfDay": "HD", "absent": "A", "onLeave": "L", "weekOff": "WO", "holiday": "H",
}

type musterTexts struct {
	timesSheet, legendSheet                        string
	name, designation, hours, code, meaning        string
	halfLeave, halfLeaveAbsent, notMarked, flagged string
	statuses                                       map[api.AttendanceStatus]string
}

var englishMusterTexts = musterTexts{
	timesSheet: "In and out times", legendSheet: "Codes",
	name: "Name", designation: "Designation", hours: "Hours", code: "Code", meaning: "Meaning",
	halfLeave: "Half-day leave", halfLeaveAbsent: "Half-day leave, absent for the other half",
	notMarked: "Not marked (not counted as absent)", flagged: "Flagged and not yet reviewed",
	statuses: map[api.AttendanceStatus]string{
		"present": "Present", "late": "Late", "halfDay": "Half day", "absent": "Absent",
		"onLeave": "On leave", "weekOff": "Week-off", "holiday": "Holiday",
	},
}

var hindiMusterTexts = musterTexts{
	timesSheet: "आने-जाने का समय", legendSheet: "संकेत",
	name: "नाम", designation: "पद", hours: "घंटे", code: "संकेत", meaning: "मतलब",
	halfLeave: "आधे दिन की छुट्टी", halfLeaveAbsent: "आधे दिन की छुट्टी, बाकी आधे दिन गैरहाज़िर",
	notMarked: "हाज़िरी नहीं लगी (गैरहाज़िरी नहीं गिनी गई)", flagged: "जाँच बाकी है",
	statuses: map[api.AttendanceStatus]string{
		"present": "हाज़िर", "late": "देर से", "halfDay": "आधा दिन", "absent": "गैरहाज़िर",
		"onLeave": "छुट्टी पर", "weekOff": "हफ़्ते की छुट्टी", "holiday": "त्योहार की छुट्टी",
	},
}

func getMusterTexts(language api.Language) musterTexts {
	if language == api.LanguageHi {
		return hindiMusterTexts
	}
	return englishMusterTexts
}

func (t musterTexts) listLegend() [][]any {
	var entries [][]any
	for _, status := range musterStatuses {
		entries = append(entries, []any{statusCodes[status], t.statuses[status]})
	}
	return append(entries,
		[]any{halfLeaveCode, t.halfLeave}, []any{halfLeaveAbsentCode, t.halfLeaveAbsent},
		[]any{notMarkedCode, t.notMarked}, []any{flaggedSuffix, t.flagged},
	)
}
