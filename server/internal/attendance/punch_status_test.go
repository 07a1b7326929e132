package attendance_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"kaamkaaj/api"
	"kaamkaaj/internal/apitest"
	"kaamkaaj/internal/civil"
)

func getPunchStatus(client *apitest.Client) *api.PunchStatus {
	return apitest.Decode[api.Dashboard](client.Get("/dashboard")).PunchStatus
}

func TestPunchStateFollowsTheWorkDaysLastPunch(t *testing.T) {
	f := newFixture(t)
	f.employee.MustPunchAt("2026-06-08 09:30", "in")
	assert.Equal(t, api.PunchStateIn, getPunchStatus(f.employee).State)

	f.server.SetNow("2026-06-09 09:00")
	assert.Equal(t, api.PunchStateNotIn, getPunchStatus(f.employee).State)

	f.employee.MustWorkDay("2026-06-09")
	assert.Equal(t, api.PunchStateOut, getPunchStatus(f.employee).State)
}

func TestNightWorkerIsStillOnYesterdaysWorkDayAfterMidnight(t *testing.T) {
	f := newFixture(t)
	worker := f.addShiftWorker("22:00", "06:00")
	f.server.SetNow("2026-06-10 03:00")

	assert.Equal(t, "2026-06-09", getPunchStatus(worker).Today.Date.String())
}

func TestUpcomingWorkDaysNameDaysOff(t *testing.T) {
	f := newFixture(t)
	f.owner.Post("/holidays", apitest.JSON{"date": "2026-06-12", "name": "Founders' Day"}).RequireSuccess()
	f.approveLeave("2026-06-13")
	f.server.SetNow("2026-06-11 08:00")

	var daysOff []*api.DayOff
	for _, workDay := range getPunchStatus(f.employee).WorkDays[:4] {
		daysOff = append(daysOff, workDay.DayOff)
	}

	assert.Equal(t, []*api.DayOff{nil, new(api.DayOffHoliday), new(api.DayOffOnLeave), new(api.DayOffWeekOff)}, daysOff)
}

func TestMissedDaySkipsTheWeekOff(t *testing.T) {
	f := newFixture(t)
	f.server.SetNow("2026-06-08 09:00")

	assert.Equal(t, &api.MissedDay{Date: civil.MustParseDate("2026-06-06"), Reason: api.MissedDayReasonAbsent}, getPunchStatus(f.employee).MissedDay)
}

func TestMissingPunchOutIsReportedUntilACorrectionIsRequested(t *testing.T) {
	f := newFixture(t)
	f.employee.MustPunchAt("2026-06-09 09:30", "in")
	f.server.SetNow("2026-06-10 09:00")
	assert.Equal(t, api.MissedDayReasonNoPunchOut, getPunchStatus(f.employee).MissedDay.Reason)

	requestCorrection(f.employee)

	assert.Nil(t, getPunchStatus(f.employee).MissedDay)
}

func TestCompleteLastWorkingDayHidesEarlierAbsence(t *testing.T) {
	f := newFixture(t)
	f.employee.MustWorkDay("2026-06-09")
	f.server.SetNow("2026-06-10 09:00")

	assert.Nil(t, getPunchStatus(f.employee).MissedDay)
}

func TestManualMemberHasNoPunchStatus(t *testing.T) {
	f := newFixture(t)

	assert.Nil(t, getPunchStatus(f.owner))
}
