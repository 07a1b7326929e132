package attendance

import "kaamkaaj/api"

// CountDays returns the number of days in each category, and their worked time.
func CountDays(days []Day) api.AttendanceCounts {
	counts := api.AttendanceCounts{Total: len(days)}
	counters := map[api.AttendanceCategory]*int{
		api.AttendanceCategoryPresent:   &counts.Present,
		api.AttendanceCategoryLate:      &counts.Late,
		api.AttendanceCategoryHalfDay:   &counts.HalfDay,
		api.AttendanceCategoryAbsent:    &counts.Absent,
		api.AttendanceCategoryOnLeave:   &counts.OnLeave,
		api.AttendanceCategoryWeekOff:   &counts.WeekOff,
		api.AttendanceCategoryHoliday:   &counts.Holiday,
		api.AttendanceCategoryNotYetIn:  &counts.NotYetIn,
		api.AttendanceCategoryNotMarked: &counts.NotMarked,
	}
	for _, day := range days {
		*counters[day.GetCategory()]++
		counts.WorkedMin += day.WorkedMin
		if day.IsFlagged {
			counts.Flagged++
		}
	}
	return counts
}
