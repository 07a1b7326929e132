package attendance_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"kaamkaaj/api"
	"kaamkaaj/internal/attendance"
	"kaamkaaj/internal/civil"
	"kaamkaaj/internal/schedule"
)

var (
	dayShift   = newWorkDay("09:30", "18:30")
	nightShift = newWorkDay("22:00", "06:00")
	nextWeek   = parseInstant("06-16 12:00:00")
)

func parseHours(start, end string) attendance.Hours {
	var hours attendance.Hours
	if hours.In.UnmarshalText([]byte(start)) != nil || hours.Out.UnmarshalText([]byte(end)) != nil {
		panic("invalid time of day in " + start + "-" + end)
	}
	return hours
}

// newWorkDay returns the work day of Tuesday 09/06/2026 on a shift with 10 minutes of grace.
func newWorkDay(start, end string) attendance.WorkDay {
	hours := parseHours(start, end)
	terms := []schedule.Terms{{Start: hours.In, End: hours.Out, GraceMin: 10}}
	calendar := schedule.NewCalendar(terms, []schedule.Assignment{{}}, nil)
	return attendance.NewWorkDay(calendar, uuid.Nil, civil.MustParseDate("2026-06-09"))
}

// parseInstant parses "MM-DD HH:mm:ss" as an instant of 2026 in IST.
func parseInstant(text string) time.Time {
	instant, err := time.ParseInLocation(time.DateTime, "2026-"+text, civil.IST)
	if err != nil {
		panic(err)
	}
	return instant
}

// newPunches returns punches that alternate, starting with "in".
func newPunches(instants ...string) []attendance.PunchEvent {
	types := []api.PunchType{api.PunchTypeIn, api.PunchTypeOut}
	punches := make([]attendance.PunchEvent, len(instants))
	for index, instant := range instants {
		punches[index] = attendance.PunchEvent{Type: types[index%2], At: parseInstant(instant)}
	}
	return punches
}

func newDayInput(instants ...string) attendance.DayInput {
	return attendance.DayInput{WorkDay: dayShift, Punches: newPunches(instants...)}
}

func TestPunchesDecideAnEndedDay(t *testing.T) {
	cases := []struct {
		name           string
		workDay        attendance.WorkDay
		punches        []string
		expectedStatus api.AttendanceStatus
		expectedMin    int
		expectedFlags  attendance.FlagSet
	}{
		{"night shift", nightShift, []string{"06-09 21:55:00", "06-10 06:10:00"}, "present", 495, 0},
		{"late close", newWorkDay("15:00", "23:30"), []string{"06-09 14:55:00", "06-10 00:20:00"}, "present", 565, 0},
		{"no punch-out", dayShift, []string{"06-09 09:30:00"}, "present", 540, attendance.FlagNoPunchOut},
		{"open in after the shift's end", dayShift, []string{"06-09 19:00:00"}, "halfDay", 0, attendance.FlagNoPunchOut},
		{"last second of grace", dayShift, []string{"06-09 09:40:59", "06-09 18:30:59"}, "present", 530, 0},
		{"first second after grace", dayShift, []string{"06-09 09:41:00", "06-09 18:30:00"}, "late", 529, 0},
		{"just under four hours", dayShift, []string{"06-09 09:30:00", "06-09 13:29:59"}, "halfDay", 239, 0},
		{"exactly four hours", dayShift, []string{"06-09 09:30:00", "06-09 13:30:00"}, "present", 240, 0},
		{"half day outranks late", dayShift, []string{"06-09 15:00:00", "06-09 18:00:00"}, "halfDay", 180, 0},
		{"a break is not counted", dayShift, []string{"06-09 09:30:00", "06-09 13:00:00", "06-09 14:00:00", "06-09 18:30:00"}, "present", 480, 0},
		{"no punch", dayShift, nil, "absent", 0, 0},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			input := attendance.DayInput{WorkDay: testCase.workDay, Punches: newPunches(testCase.punches...)}

			day := attendance.EvaluateDay(input, nextWeek)

			assert.Equal(t, testCase.expectedStatus, day.Status)
			assert.Equal(t, testCase.expectedMin, day.WorkedMin)
			assert.Equal(t, testCase.expectedFlags, day.Flags)
			assert.Equal(t, testCase.expectedFlags != 0, day.IsFlagged)
		})
	}
}

func TestStatusPrecedence(t *testing.T) {
	correction, leave := &attendance.Override{Status: "present"}, &attendance.Leave{IsPaid: true}
	cases := []struct {
		name     string
		input    attendance.DayInput
		expected api.AttendanceStatus
	}{
		{"correction before holiday", attendance.DayInput{Override: correction, IsHoliday: true, Leave: leave}, "present"},
		{"holiday before week-off", attendance.DayInput{IsHoliday: true, IsWeekOff: true, Leave: leave}, "holiday"},
		{"week-off before leave", attendance.DayInput{IsWeekOff: true, Leave: leave}, "weekOff"},
		{"leave before punches", attendance.DayInput{Leave: leave, Punches: newPunches("06-09 09:30:00")}, "onLeave"},
		{"an untracked day is not absent", attendance.DayInput{IsUntracked: true}, ""},
		{"leave counts on an untracked day", attendance.DayInput{IsUntracked: true, Leave: leave}, "onLeave"},
		{"punches count on an untracked day", attendance.DayInput{IsUntracked: true, Punches: newPunches("06-09 09:45:00")}, "late"},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			testCase.input.WorkDay = dayShift

			assert.Equal(t, testCase.expected, attendance.EvaluateDay(testCase.input, nextWeek).Status)
		})
	}
}

func TestDayInProgressIsNeitherHalfDayNorFlagged(t *testing.T) {
	day := attendance.EvaluateDay(newDayInput("06-09 09:31:00"), parseInstant("06-09 09:32:00"))

	assert.Equal(t, api.AttendanceStatusPresent, day.Status)
	assert.Equal(t, 1, day.WorkedMin)
	assert.False(t, day.IsFlagged)
}

func TestNobodyIsAbsentBeforeTheWorkDayEnds(t *testing.T) {
	assert.Empty(t, attendance.EvaluateDay(newDayInput(), parseInstant("06-09 23:59:59")).Status)
	assert.Equal(t, api.AttendanceStatusAbsent, attendance.EvaluateDay(newDayInput(), parseInstant("06-10 00:00:00")).Status)
}

func TestWorkOnAWeekOffKeepsTheStatusAndShowsItsMinutes(t *testing.T) {
	input := newDayInput("06-09 10:00:00", "06-09 12:00:00")
	input.IsWeekOff = true

	day := attendance.EvaluateDay(input, nextWeek)

	assert.Equal(t, api.AttendanceStatusWeekOff, day.Status)
	assert.Equal(t, 120, day.WorkedMin)
}

func TestOtherHalfOfAHalfDayLeaveIsAbsentOnlyIfTheDayWouldBe(t *testing.T) {
	unattended := newDayInput()
	unattended.Leave = &attendance.Leave{IsHalfDay: true}
	attended, untracked := unattended, unattended
	attended.Punches = newPunches("06-09 14:00:00", "06-09 16:00:00")
	untracked.IsUntracked = true

	assert.True(t, attendance.EvaluateDay(unattended, nextWeek).IsOtherHalfAbsent)
	assert.False(t, attendance.EvaluateDay(unattended, parseInstant("06-09 20:00:00")).IsOtherHalfAbsent)
	assert.False(t, attendance.EvaluateDay(attended, nextWeek).IsOtherHalfAbsent)
	assert.False(t, attendance.EvaluateDay(untracked, nextWeek).IsOtherHalfAbsent)
}

func TestAcceptedFlagStaysVisibleButNeedsNoReview(t *testing.T) {
	input := newDayInput("06-09 09:30:00")
	input.Punches[0].AcceptedFlags = attendance.FlagNoPunchOut

	day := attendance.EvaluateDay(input, nextWeek)

	assert.Equal(t, attendance.FlagNoPunchOut, day.Flags)
	assert.False(t, day.IsFlagged)
}

func TestCorrectedTimesAfterMidnightStayInTheNightShiftsWorkDay(t *testing.T) {
	input := attendance.DayInput{
		WorkDay:  nightShift,
		Override: &attendance.Override{Status: "late", Hours: new(parseHours("00:30", "06:00"))},
	}

	day := attendance.EvaluateDay(input, nextWeek)

	assert.Equal(t, parseInstant("06-10 00:30:00"), day.InAt)
	assert.Equal(t, 330, day.WorkedMin)
}

func TestCorrectionToHalfDayKeepsHalfOfTheLeave(t *testing.T) {
	input := newDayInput()
	input.Override, input.Leave = &attendance.Override{Status: "halfDay"}, &attendance.Leave{IsPaid: true}

	assert.Equal(t, attendance.Leave{IsPaid: true, IsHalfDay: true}, attendance.EvaluateDay(input, nextWeek).Leave)
}

func TestCorrectionToAbsentCountsNoTimeButShowsTheArrival(t *testing.T) {
	input := newDayInput("06-09 11:00:00", "06-09 18:30:00")
	input.Override = &attendance.Override{Status: "absent"}

	day := attendance.EvaluateDay(input, nextWeek)

	assert.Zero(t, day.WorkedMin)
	assert.Equal(t, parseInstant("06-09 11:00:00"), day.InAt)
}

func TestLatenessCountsFromTheFirstPunchIn(t *testing.T) {
	input := newDayInput("06-09 10:00:00", "06-09 18:30:00")
	regroupedOut := attendance.PunchEvent{Type: api.PunchTypeOut, At: parseInstant("06-09 08:00:00")}
	input.Punches = append([]attendance.PunchEvent{regroupedOut}, input.Punches...)

	assert.Equal(t, 30, attendance.EvaluateDay(input, nextWeek).LateMin)
}
