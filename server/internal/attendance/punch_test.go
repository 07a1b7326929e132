package attendance_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kaamkaaj/api"
	"kaamkaaj/internal/apitest"
)

var withoutLocation = apitest.JSON{"lat": nil, "lng": nil, "accuracyM": nil}

func TestPunchTime(t *testing.T) {
	const serverTime = "2026-06-09 10:00"
	cases := []struct {
		name          string
		body          apitest.JSON
		expectedAt    string
		expectedFlags []api.FlagReason
	}{
		{"sent at once takes server time", apitest.JSON{"deviceAt": apitest.ParseTime("2026-06-09 09:00")}, serverTime, nil},
		{"queued under 10 minutes ago", queuedAt("2026-06-09 09:50:01"), "2026-06-09 09:50:01", nil},
		{"queued 10 minutes ago", queuedAt("2026-06-09 09:50"), "2026-06-09 09:50", []api.FlagReason{"delayedSync"}},
		{"device under 10 minutes ahead", queuedAt("2026-06-09 10:09:59"), "2026-06-09 10:09:59", nil},
		{"device 10 minutes ahead", queuedAt("2026-06-09 10:10"), serverTime, []api.FlagReason{"invalidDeviceTime"}},
		{"device time before joining", queuedAt("1970-01-01 05:30"), serverTime, []api.FlagReason{"invalidDeviceTime"}},
	}
	f := newFixture(t)
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			punch := f.owner.MustAddEmployee().MustPunchAt(serverTime, "in", testCase.body)

			assert.Equal(t, apitest.ParseTime(testCase.expectedAt).UTC(), punch.At)
			assert.ElementsMatch(t, testCase.expectedFlags, punch.FlagReasons)
		})
	}
}

func TestResentPunchReturnsTheStoredOne(t *testing.T) {
	f := newFixture(t)
	expected := f.employee.MustPunchAt("2026-06-09 09:30", "in")
	f.employee.MustPunchAt("2026-06-09 13:00", "out")

	actual := f.employee.MustPunchAt("2026-06-09 14:00", "in", apitest.JSON{"id": expected.ID}, queuedAt("2026-06-09 09:30"))

	assert.Equal(t, expected, actual)
	assert.Len(t, f.employee.MustGetOwnDay("2026-06-09").Punches, 2)
}

func TestResentPunchSucceedsAfterTheRulesChange(t *testing.T) {
	f := newFixture(t)
	f.owner.Patch("/company", apitest.JSON{"allowUnlocatedPunch": true}).RequireSuccess()
	expected := f.employee.MustPunchAt("2026-06-09 09:30", "in", withoutLocation)
	f.owner.Patch("/company", apitest.JSON{"allowUnlocatedPunch": false}).RequireSuccess()

	assert.Equal(t, expected, f.employee.MustPunchAt("2026-06-09 09:31", "in", withoutLocation, apitest.JSON{"id": expected.ID}))
}

func TestConcurrentResendsAllSucceedAndStoreOnePunch(t *testing.T) {
	f := newFixture(t)
	body := f.employee.NewPunchBody("in")

	counts := apitest.SendConcurrently(20, func(int) *apitest.Response { return f.employee.Post("/punches", body) })

	assert.Equal(t, map[string]int{"": 20}, counts)
	assert.Len(t, f.employee.MustGetOwnDay("2026-05-31").Punches, 1)
}

func TestAnotherMembersPunchIDRevealsNothing(t *testing.T) {
	f := newFixture(t)
	colleague := f.owner.MustAddEmployee()
	first := f.employee.MustPunchAt("2026-06-09 09:30", "in")

	second := colleague.MustPunchAt("2026-06-09 09:35", "in", apitest.JSON{"id": first.ID})

	assert.Equal(t, colleague.GetMemberID(), second.MemberID)
}

func TestPunchOutNeedsAPunchInOfTheSameWorkDay(t *testing.T) {
	f := newFixture(t)
	f.employee.MustPunchAt("2026-06-09 09:30", "in")
	f.server.SetNow("2026-06-10 09:00")

	f.employee.SendPunch("out").RequireError(api.ErrorCodeNotPunchedIn)
}

func TestQueuedPunchCannotBeInsertedBeforeAStoredOne(t *testing.T) {
	f := newFixture(t)
	f.employee.MustPunchAt("2026-06-09 10:00", "in")

	f.employee.SendPunch("in", queuedAt("2026-06-09 09:30")).RequireError(api.ErrorCodeAlreadyPunchedIn)
	f.employee.SendPunch("out", queuedAt("2026-06-09 09:45")).RequireError(api.ErrorCodeNotPunchedIn)
}

func TestSlowDeviceClockDoesNotLoseAQueuedPunchOut(t *testing.T) {
	f := newFixture(t)
	punchIn := f.employee.MustPunchAt("2026-06-09 09:30", "in", apitest.JSON{"deviceAt": apitest.ParseTime("2026-06-09 09:25")})

	punchOut := f.employee.MustPunchAt("2026-06-09 09:33", "out", queuedAt("2026-06-09 09:27"))

	assert.Equal(t, []api.Punch{punchIn, punchOut}, f.employee.MustGetOwnDay("2026-06-09").Punches)
}

func TestPunchWithoutLocationIsRefusedByDefault(t *testing.T) {
	f := newFixture(t)

	f.employee.SendPunch("in", withoutLocation).RequireError(api.ErrorCodeLocationRequired)
}

func TestPunchWithoutLocationIsFlaggedWhenAllowed(t *testing.T) {
	f := newFixture(t)
	f.owner.Patch("/company", apitest.JSON{"allowUnlocatedPunch": true}).RequireSuccess()

	punch := f.employee.MustPunchAt("2026-06-09 09:30", "in", withoutLocation)

	assert.Equal(t, []api.FlagReason{api.FlagReasonNoLocation}, punch.FlagReasons)
}

func TestHalfACoordinateIsRefused(t *testing.T) {
	f := newFixture(t)

	f.employee.SendPunch("in", apitest.JSON{"lng": nil}).RequireFieldError("lng", api.FieldErrorCodeRequired)
}

func TestMockedLocationIsFlaggedInsideTheGeofence(t *testing.T) {
	f := newFixture(t)

	punch := f.employee.MustPunchAt("2026-06-09 09:30", "in", apitest.JSON{"mocked": true})

	assert.Equal(t, []api.FlagReason{api.FlagReasonMockedLocation}, punch.FlagReasons)
}

func TestFieldWorkersCoordinatesAreNotStored(t *testing.T) {
	f := newFixture(t)
	worker := f.owner.MustAddEmployee(apitest.JSON{"locationPolicy": "anywhere"})

	punch := worker.MustPunchAt("2026-06-09 09:30", "in", twoKilometresAway)

	assert.False(t, punch.Flagged)
	assert.NotContains(t, f.server.DumpTables()["punches"], "77.59")
}

func TestPunchBeforeJoiningIsRefused(t *testing.T) {
	f := newFixture(t)
	joiner := f.owner.MustAddEmployee(apitest.JSON{"doj": "2026-06-15"})

	joiner.SendPunch("in").RequireError(api.ErrorCodeNotEmployedOnDate)
}

func TestErasingLocationsKeepsTheTimes(t *testing.T) {
	f := newFixture(t)
	stored := f.employee.MustPunchAt("2026-06-09 09:30", "in", twoKilometresAway)

	require.NoError(t, f.server.Services.Attendance.EraseLocations(t.Context(), f.owner.GetCompanyID(), stored.MemberID))

	stored.Lat, stored.Lng, stored.AccuracyM, stored.DistanceM = nil, nil, nil, nil
	assert.Equal(t, []api.Punch{stored}, f.employee.MustGetOwnDay("2026-06-09").Punches)
}
