package attendance_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kaamkaaj/api"
	"kaamkaaj/internal/apitest"
)

func TestMonthCountsEveryCategory(t *testing.T) {
	f := newFixture(t)
	f.owner.Post("/holidays", apitest.JSON{"date": "2026-06-03", "name": "Founders' Day"}).RequireSuccess()
	f.approveLeave("2026-06-04")
	f.employee.MustWorkDay("2026-06-01")
	f.server.SetNow("2026-06-05 12:00")

	month := listMonth(f.employee, "2026-06")

	expected := api.AttendanceCounts{Total: 30, Present: 1, Absent: 1, Holiday: 1, OnLeave: 1, WeekOff: 4, NotYetIn: 22, WorkedMin: 540}
	assert.Equal(t, expected, month.Counts)
	assert.Equal(t, new("Founders' Day"), month.Items[2].HolidayName)
}

func TestMonthListsOnlyEmployedDates(t *testing.T) {
	f := newFixture(t)
	joiner := f.owner.MustAddEmployee(apitest.JSON{"doj": "2026-06-16"})

	assert.Len(t, listMonth(joiner, "2026-06").Items, 15)
}

func TestEmployeeCannotReadAColleaguesAttendance(t *testing.T) {
	f := newFixture(t)
	colleagueID := f.owner.MustAddMember().ID.String()

	f.employee.Get("/attendance?month=2026-06&memberId=" + colleagueID).RequireError(api.ErrorCodeNotFound)
	f.employee.Get("/attendance/day?date=2026-06-09&memberId=" + colleagueID).RequireError(api.ErrorCodeNotFound)
}

func TestAbsenceStartsTheDayAfterTheFirstSignIn(t *testing.T) {
	f := newFixture(t)
	f.server.SetNow("2026-06-12 08:00")
	newcomer := f.owner.MustAddEmployee()
	f.server.SetNow("2026-06-15 08:00")

	assert.Nil(t, newcomer.MustGetOwnDay("2026-06-12").Status)
	assert.Equal(t, new(api.AttendanceStatusAbsent), newcomer.MustGetOwnDay("2026-06-13").Status)
}

func TestManualMemberIsNeverAbsentAutomatically(t *testing.T) {
	f := newFixture(t)
	manualMember := f.owner.MustAddEmployee(apitest.JSON{"attendanceMode": "manual"})
	f.server.SetNow("2026-07-01 08:00")

	assert.Equal(t, api.AttendanceCounts{Total: 30, NotMarked: 26, WeekOff: 4}, listMonth(manualMember, "2026-06").Counts)
}

func TestNobodyIsAbsentWhileTheCompanyIsReadOnly(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	employee := server.MustCreateTrialCompany().MustAddEmployee()
	server.SetNow("2026-06-20 08:00")

	assert.Equal(t, new(api.AttendanceStatusAbsent), employee.MustGetOwnDay("2026-06-13").Status)
	assert.Nil(t, employee.MustGetOwnDay("2026-06-15").Status)
}

func TestTeamFilters(t *testing.T) {
	f := newFixture(t)
	office := apitest.Decode[api.Office](f.owner.Post("/offices", apitest.JSON{"name": "Warehouse", "lat": 13.1, "lng": 77.6}))
	colleague := f.owner.MustAddEmployee(apitest.JSON{"name": "Bharat Singh", "officeId": office.ID})
	f.owner.MustAddEmployee(apitest.JSON{"name": "Chitra Nair"})
	f.employee.MustPunchAt("2026-06-09 09:30", "in")
	colleague.MustPunchAt("2026-06-09 10:00", "in")

	for query, expected := range map[string][]string{
		"":                               {"Asha Rao", "Bharat Singh", "Chitra Nair"},
		"status=late":                    {"Bharat Singh"},
		"status=notYetIn":                {"Chitra Nair"},
		"flagged=true":                   {"Bharat Singh"},
		"officeId=" + office.ID.String(): {"Bharat Singh"},
		"search=+NAIR":                   {"Chitra Nair"},
		"limit=1&cursor=1":               {"Bharat Singh"},
		"date=2025-12-31":                {},
	} {
		assert.Equal(t, expected, listNames(f.listTeam(query)), query)
	}
}

func TestTeamCountsIgnoreTheStatusFilter(t *testing.T) {
	f := newFixture(t)
	f.employee.MustPunchAt("2026-06-09 09:30", "in")

	team := f.listTeam("status=absent")

	require.Empty(t, team.Items)
	assert.Equal(t, api.AttendanceCounts{Total: 1, Present: 1}, team.Counts)
}

func TestTeamQueryCountDoesNotDependOnHeadcount(t *testing.T) {
	f := newFixture(t)
	f.employee.MustPunchAt("2026-06-09 09:30", "in")
	expected := f.server.CountQueries(func() { f.listTeam("") })
	for range 5 {
		f.owner.MustAddEmployee().SendPunch("in").RequireSuccess()
	}

	assert.Equal(t, expected, f.server.CountQueries(func() { f.listTeam("") }))
}
