package attendance_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kaamkaaj/api"
	"kaamkaaj/internal/apitest"
)

func TestAcceptance03PunchInsideTheRadiusIsLoggedUnflagged(t *testing.T) {
	f := newFixture(t)

	f.employee.MustPunchAt("2026-06-09 09:28", "in")

	day := listMonth(f.employee, "2026-06").Items[8]
	require.Len(t, day.Punches, 1)
	punch := day.Punches[0]
	assert.Equal(t, api.PunchTypeIn, punch.Type)
	assert.Equal(t, apitest.ParseTime("2026-06-09 09:28").UTC(), punch.At)
	assert.Equal(t, new("Main shop"), punch.OfficeName)
	assert.True(t, punch.InsideGeofence)
	assert.False(t, punch.Flagged)
	assert.False(t, day.Flagged)
}

func TestAcceptance04PunchTwoKilometresAwayIsFlaggedForHR(t *testing.T) {
	f := newFixture(t)
	hr := f.owner.MustAddHR()

	punch := f.employee.MustPunchAt("2026-06-09 09:28", "in", twoKilometresAway)

	assert.True(t, punch.Flagged)
	assert.Equal(t, new(2000), punch.DistanceM)
	team := apitest.Decode[api.AttendanceList](hr.Get("/attendance/team?date=2026-06-09&flagged=true"))
	require.Equal(t, []string{"Asha Rao"}, listNames(team))
	assert.Equal(t, []api.FlagReason{api.FlagReasonOutsideGeofence}, team.Items[0].FlagReasons)
}

func TestAcceptance05ReplayedSecondPunchInIsRefused(t *testing.T) {
	f := newFixture(t)
	f.employee.MustPunchAt("2026-06-09 09:28", "in")
	f.server.SetNow("2026-06-09 10:00")

	f.employee.SendPunch("in", queuedAt("2026-06-09 09:35")).RequireError(api.ErrorCodeAlreadyPunchedIn)

	assert.Len(t, f.employee.MustGetOwnDay("2026-06-09").Punches, 1)
}

func TestAcceptance06PunchAfterTheGracePeriodIsLate(t *testing.T) {
	f := newFixture(t)

	f.employee.MustPunchAt("2026-06-09 09:45", "in")

	day := f.employee.MustGetOwnDay("2026-06-09")
	assert.Equal(t, new(api.AttendanceStatusLate), day.Status)
	assert.Equal(t, 15, day.LateMin)
}

func TestAcceptance12QueuedPunchKeepsItsOriginalTime(t *testing.T) {
	f := newFixture(t)

	punch := f.employee.MustPunchAt("2026-06-09 09:37", "in", queuedAt("2026-06-09 09:28"))

	assert.Equal(t, apitest.ParseTime("2026-06-09 09:28").UTC(), punch.At)
	assert.False(t, punch.Flagged)
}
