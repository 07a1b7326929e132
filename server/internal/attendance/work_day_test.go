package attendance_test

import (
	"os"
	"os/exec"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kaamkaaj/api"
	"kaamkaaj/internal/apitest"
	"kaamkaaj/internal/civil"
)

// TestScenariosInOtherTimeZones runs the TestScenario tests again with the server and its database sessions in each zone.
func TestScenariosInOtherTimeZones(t *testing.T) {
	for _, zone := range []string{"UTC", "America/Los_Angeles"} {
		t.Run(zone, func(t *testing.T) {
			t.Parallel()
			command := exec.CommandContext(t.Context(), os.Args[0], "-test.run=^TestScenario[A-Z]", "-test.v") //nolint:gosec // The test binary itself.
			command.Env = append(os.Environ(), "TZ="+zone, "PGTZ="+zone)

			output, err := command.CombinedOutput()

			require.NoError(t, err, string(output))
			assert.Contains(t, string(output), "--- PASS: TestScenarioNightShift")
		})
	}
}

func assertDay(t *testing.T, day api.AttendanceDay, status api.AttendanceStatus, workedMin int, flagReasons ...api.FlagReason) {
	t.Helper()
	assert.Equal(t, &status, day.Status)
	assert.Equal(t, workedMin, day.WorkedMin)
	assert.ElementsMatch(t, flagReasons, day.FlagReasons)
	assert.Equal(t, len(flagReasons) > 0, day.Flagged)
}

func TestScenarioNightShift(t *testing.T) {
	f := newFixture(t)
	worker := f.addShiftWorker("22:00", "06:00")

	worker.MustPunchAt("2026-06-09 21:55", "in")
	worker.MustPunchAt("2026-06-10 06:10", "out")

	f.server.SetNow("2026-06-10 12:00")
	assertDay(t, worker.MustGetOwnDay("2026-06-09"), "present", 495)
	assert.Empty(t, worker.MustGetOwnDay("2026-06-10").Punches)
}

func TestScenarioLateClose(t *testing.T) {
	f := newFixture(t)
	worker := f.addShiftWorker("15:00", "23:30")

	worker.MustPunchAt("2026-06-09 14:55", "in")
	worker.MustPunchAt("2026-06-10 00:20", "out")

	assertDay(t, worker.MustGetOwnDay("2026-06-09"), "present", 565)
}

func TestScenarioNoPunchOut(t *testing.T) {
	f := newFixture(t)

	f.employee.MustPunchAt("2026-06-09 09:30", "in")
	f.employee.MustPunchAt("2026-06-10 09:28", "in")

	assertDay(t, f.employee.MustGetOwnDay("2026-06-09"), "present", 540, api.FlagReasonNoPunchOut)
}

func TestScenarioOpenPunchAfterShiftEnd(t *testing.T) {
	f := newFixture(t)

	f.employee.MustPunchAt("2026-06-09 19:00", "in")

	f.server.SetNow("2026-06-10 09:00")
	assertDay(t, f.employee.MustGetOwnDay("2026-06-09"), "halfDay", 0, api.FlagReasonNoPunchOut)
}

func TestScenarioDayInProgress(t *testing.T) {
	f := newFixture(t)
	f.owner.MustAddEmployee()

	f.employee.MustPunchAt("2026-06-09 09:31", "in")

	f.server.SetNow("2026-06-09 09:32")
	counts, err := f.server.Services.Attendance.CountTeam(t.Context(), f.owner.GetCompanyID(), civil.MustParseDate("2026-06-09"))
	require.NoError(t, err)
	assert.Equal(t, api.AttendanceCounts{Total: 2, Present: 1, NotYetIn: 1, WorkedMin: 1}, counts)
}

func TestScenarioTwoDevices(t *testing.T) {
	f := newFixture(t)
	f.employee.MustPunchAt("2026-06-10 09:30", "in")
	expected := f.employee.MustGetOwnDay("2026-06-10")

	f.employee.SendPunch("in", queuedAt("2026-06-09 09:30")).RequireSuccess()
	f.employee.SendPunch("out", queuedAt("2026-06-09 18:30")).RequireSuccess()

	assertDay(t, f.employee.MustGetOwnDay("2026-06-09"), "present", 540, api.FlagReasonDelayedSync)
	assert.Equal(t, expected, f.employee.MustGetOwnDay("2026-06-10"))
}

func TestScenarioFiftyConcurrentPunchesStoreOne(t *testing.T) {
	f := newFixture(t)
	f.server.SetNow("2026-06-09 09:30")

	counts := apitest.SendConcurrently(50, func(int) *apitest.Response { return f.employee.SendPunch("in") })

	assert.Equal(t, map[string]int{"": 1, "ALREADY_PUNCHED_IN": 49}, counts)
	assert.Len(t, f.employee.MustGetOwnDay("2026-06-09").Punches, 1)
}

func TestScenarioEarlyShiftBelongsToTheIndianDate(t *testing.T) {
	f := newFixture(t)
	worker := f.addShiftWorker("05:00", "13:00")

	worker.MustPunchAt("2026-06-30T23:30:00Z", "in")

	assert.Len(t, listMonth(worker, "2026-07").Items[0].Punches, 1)
	assert.Empty(t, listMonth(worker, "2026-06").Items[29].Punches)
}

func TestScenarioLatenessComparesWholeMinutes(t *testing.T) {
	f := newFixture(t)

	f.employee.MustPunchAt("2026-06-08 09:40:59", "in")
	assert.Equal(t, new(api.AttendanceStatusPresent), f.employee.MustGetOwnDay("2026-06-08").Status)

	f.employee.MustPunchAt("2026-06-09 09:41:00", "in")
	assert.Equal(t, new(api.AttendanceStatusLate), f.employee.MustGetOwnDay("2026-06-09").Status)
}

func TestScenarioShiftEditLeavesEarlierDaysUnchanged(t *testing.T) {
	f := newFixture(t)
	f.employee.MustWorkDay("2026-06-08")
	f.employee.MustWorkDay("2026-06-09")
	shiftID := apitest.Decode[api.ShiftList](f.owner.Get("/shifts")).Items[0].ID

	f.owner.Patch("/shifts/"+shiftID.String(), apitest.JSON{"start": "08:00"}).RequireSuccess()

	assertDay(t, f.employee.MustGetOwnDay("2026-06-08"), "present", 540)
	assertDay(t, f.employee.MustGetOwnDay("2026-06-09"), "late", 540)
}
