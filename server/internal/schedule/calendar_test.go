package schedule_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"

	"kaamkaaj/internal/apitest"
	"kaamkaaj/internal/civil"
	"kaamkaaj/internal/schedule"
)

var (
	calendarMemberID = uuid.New()
	ninthOfJune      = civil.MustParseDate("2026-06-09")
)

// newCalendar gives one member each of terms for one day, starting on the 9th of June.
func newCalendar(terms ...schedule.Terms) *schedule.Calendar {
	for index := range terms {
		terms[index].EffectiveFrom = ninthOfJune.AddDays(index)
	}
	return schedule.NewCalendar(terms, []schedule.Assignment{{MemberID: calendarMemberID}}, nil)
}

func newTerms(startHour, endHour int) schedule.Terms {
	return schedule.Terms{Start: civil.NewTimeOfDay(startHour, 0), End: civil.NewTimeOfDay(endHour, 0)}
}

func TestWorkDayEnd(t *testing.T) {
	cases := map[string]struct {
		terms    []schedule.Terms
		expected string
	}{
		"midnight for a day shift":         {[]schedule.Terms{newTerms(9, 18)}, "2026-06-10 00:00"},
		"four hours after a late shift":    {[]schedule.Terms{newTerms(15, 23)}, "2026-06-10 03:00"},
		"four hours after a night shift":   {[]schedule.Terms{newTerms(22, 6)}, "2026-06-10 10:00"},
		"two hours before the next shift":  {[]schedule.Terms{newTerms(22, 6), newTerms(9, 18)}, "2026-06-10 07:00"},
		"before midnight for a 1:00 shift": {[]schedule.Terms{newTerms(1, 9)}, "2026-06-09 23:00"},
	}
	for name, testCase := range cases {
		actual := newCalendar(testCase.terms...).GetWorkDayEnd(calendarMemberID, ninthOfJune)
		assert.WithinDuration(t, apitest.ParseTime(testCase.expected), actual, 0, name)
	}
}

func TestWorkDateFollowsIndianTime(t *testing.T) {
	actual := newCalendar(newTerms(5, 13)).GetWorkDate(calendarMemberID, apitest.ParseTime("2026-06-30T23:30:00Z"))
	assert.Equal(t, "2026-07-01", actual.String())
}

func TestEveryInstantIsInsideItsWorkDay(t *testing.T) {
	termsGenerator := rapid.Custom(func(t *rapid.T) schedule.Terms {
		startHour := rapid.IntRange(0, 23).Draw(t, "startHour")
		return newTerms(startHour, (startHour+rapid.IntRange(1, 16).Draw(t, "hourCount"))%24)
	})
	rapid.Check(t, func(t *rapid.T) {
		calendar := newCalendar(rapid.SliceOfN(termsGenerator, 1, 4).Draw(t, "terms")...)
		instant := ninthOfJune.Start().Add(time.Duration(rapid.IntRange(0, 4*24*60).Draw(t, "minute")) * time.Minute)

		date := calendar.GetWorkDate(calendarMemberID, instant)

		assert.False(t, instant.Before(calendar.GetWorkDayStart(calendarMemberID, date)))
		assert.True(t, instant.Before(calendar.GetWorkDayEnd(calendarMemberID, date)))
	})
}
