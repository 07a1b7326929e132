package attendance_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kaamkaaj/api"
	"kaamkaaj/internal/apitest"
	"kaamkaaj/internal/audit"
)

func TestCorrectionDecidesTheDayAndKeepsItsPunches(t *testing.T) {
	f := newFixture(t)
	punch := f.employee.MustPunchAt("2026-06-09 15:00", "in")
	f.server.SetNow("2026-06-10 09:00")

	f.owner.CorrectDay(punch.MemberID, "2026-06-09", "present", apitest.JSON{"inTime": "09:00", "outTime": "18:00"}).RequireSuccess()

	log := f.employee.MustGetAttendanceLog(punch.MemberID, "2026-06-09")
	assert.Equal(t, new(api.AttendanceStatusPresent), log.Day.Status)
	assert.Equal(t, 540, log.Day.WorkedMin)
	assert.False(t, log.Day.Flagged)
	assert.Equal(t, []api.Punch{punch}, log.Day.Punches)
	assert.Equal(t, new("Confirmed by the supervisor"), log.Day.CorrectionReason)
	assert.Equal(t, new("Suresh Rao"), log.CorrectedByName)
}

func TestEachCorrectionIsAuditedWithBeforeAndAfter(t *testing.T) {
	f := newFixture(t)
	f.server.SetNow("2026-06-10 09:00")

	f.owner.CorrectDay(f.employee.GetMemberID(), "2026-06-09", "present", apitest.JSON{"inTime": "09:00", "outTime": "18:00"}).RequireSuccess()
	f.owner.CorrectDay(f.employee.GetMemberID(), "2026-06-09", "halfDay").RequireSuccess()

	entries := f.listAuditEntries(api.AuditActionAttendanceCorrected)
	require.Len(t, entries, 2)
	assert.Equal(t, "absent", entries[0].Before["status"])
	assert.Equal(t, audit.Values{"date": "2026-06-09", "status": "present", "workedMin": 540.0}, entries[1].Before)
	assert.Equal(t, audit.Values{"date": "2026-06-09", "status": "halfDay", "workedMin": 0.0, "reason": "Confirmed by the supervisor"}, entries[1].After)
	assertDay(t, f.employee.MustGetOwnDay("2026-06-09"), "halfDay", 0)
}

func TestRemovingACorrectionRestoresTheDerivedStatus(t *testing.T) {
	f := newFixture(t)
	f.employee.MustWorkDay("2026-06-09")
	f.owner.CorrectDay(f.employee.GetMemberID(), "2026-06-09", "absent").RequireSuccess()

	f.owner.Post("/attendance/correction-removals", f.newDayKey("2026-06-09")).RequireSuccess()

	assertDay(t, f.employee.MustGetOwnDay("2026-06-09"), "present", 540)
	assert.Len(t, f.listAuditEntries(api.AuditActionAttendanceCorrectionRemoved), 1)
}

func TestCorrectionToPresentGivesTheLeaveDayBack(t *testing.T) {
	f := newFixture(t)
	f.approveLeave("2026-06-09")
	f.server.SetNow("2026-06-10 09:00")

	f.owner.CorrectDay(f.employee.GetMemberID(), "2026-06-09", "present").RequireSuccess()

	balances := apitest.Decode[api.LeaveBalanceList](f.employee.Get("/leave/balances?year=2026"))
	assert.Equal(t, new(12.0), balances.Items[0].Balance)
}

func TestTeamWithoutPunchesIsMarkedWithoutAReason(t *testing.T) {
	f := newFixture(t)
	manualMember := f.owner.MustAddMember(apitest.JSON{"attendanceMode": "manual"})
	f.server.SetNow("2026-06-09 11:00")

	f.owner.Put("/attendance/corrections", apitest.JSON{"items": []apitest.JSON{
		{"memberId": manualMember.ID, "date": "2026-06-09", "status": "present"},
		{"memberId": f.employee.GetMemberID(), "date": "2026-06-09", "status": "absent"},
	}}).RequireSuccess()

	assert.Equal(t, api.AttendanceCounts{Total: 2, Present: 1, Absent: 1}, f.listTeam("").Counts)
}

func TestDayWithPunchesNeedsAReason(t *testing.T) {
	f := newFixture(t)
	f.employee.MustWorkDay("2026-06-09")
	item := apitest.Merge(f.newDayKey("2026-06-09"), apitest.JSON{"status": "absent"})

	f.owner.Put("/attendance/corrections", apitest.JSON{"reason": "  ", "items": []apitest.JSON{item}}).RequireFieldError("reason", api.FieldErrorCodeRequired)
}

func TestOneRefusedItemSavesNothing(t *testing.T) {
	f := newFixture(t)
	outsider := f.server.MustCreateCompany().MustAddMember()
	f.server.SetNow("2026-06-09 11:00")

	f.owner.Put("/attendance/corrections", apitest.JSON{"items": []apitest.JSON{
		{"memberId": f.employee.GetMemberID(), "date": "2026-06-09", "status": "present"},
		{"memberId": outsider.ID, "date": "2026-06-09", "status": "present"},
	}}).RequireError(api.ErrorCodeNotFound)

	assert.Empty(t, f.server.DumpTables()["attendance_corrections"])
}

func TestInvalidCorrectionsAreRefused(t *testing.T) {
	f := newFixture(t)
	f.server.SetNow("2026-06-09 11:00")
	memberID := f.employee.GetMemberID()

	f.owner.CorrectDay(memberID, "2026-06-10", "present").RequireError(api.ErrorCodeAttendanceInFuture)
	f.owner.CorrectDay(memberID, "2025-12-31", "present").RequireError(api.ErrorCodeNotEmployedOnDate)
	f.owner.CorrectDay(memberID, "2026-06-08", "onLeave").RequireFieldError("items.0.status", api.FieldErrorCodeInvalid)
	f.owner.CorrectDay(memberID, "2026-06-08", "present", apitest.JSON{"inTime": "09:00"}).RequireFieldError("items.0.outTime", api.FieldErrorCodeRequired)
	f.owner.CorrectDay(memberID, "2026-06-08", "present", apitest.JSON{"inTime": "09:30", "outTime": "06:30"}).RequireFieldError("items.0.outTime", api.FieldErrorCodeOutOfRange)
}

func TestHRCannotReviewTheirOwnDay(t *testing.T) {
	f := newFixture(t)
	hr := f.owner.MustAddHR()
	hr.MustPunchAt("2026-06-09 09:30", "in", twoKilometresAway)
	key := apitest.JSON{"memberId": hr.GetMemberID(), "date": "2026-06-09"}

	hr.CorrectDay(hr.GetMemberID(), "2026-06-09", "present").RequireError(api.ErrorCodeForbidden)
	hr.Post("/attendance/flag-acceptances", key).RequireError(api.ErrorCodeForbidden)
	hr.Post("/attendance/correction-removals", key).RequireError(api.ErrorCodeForbidden)
	assert.False(t, hr.MustGetAttendanceLog(hr.GetMemberID(), "2026-06-09").CanCorrect)
}

func TestAcceptedFlagsStayOnRecord(t *testing.T) {
	f := newFixture(t)
	f.employee.MustPunchAt("2026-06-09 09:30", "in", twoKilometresAway)
	f.server.SetNow("2026-06-10 09:00")

	f.owner.Post("/attendance/flag-acceptances", f.newDayKey("2026-06-09")).RequireSuccess()

	day := f.employee.MustGetOwnDay("2026-06-09")
	assert.False(t, day.Flagged)
	assert.Equal(t, []api.FlagReason{api.FlagReasonOutsideGeofence, api.FlagReasonNoPunchOut}, day.FlagReasons)
	assert.Len(t, f.listAuditEntries(api.AuditActionAttendanceFlagsAccepted), 1)
}

func TestLaterFlagNeedsItsOwnReview(t *testing.T) {
	f := newFixture(t)
	f.employee.MustPunchAt("2026-06-09 09:30", "in", twoKilometresAway)
	f.owner.Post("/attendance/flag-acceptances", f.newDayKey("2026-06-09")).RequireSuccess()

	f.employee.MustPunchAt("2026-06-09 18:30", "out", twoKilometresAway)

	assert.True(t, f.employee.MustGetOwnDay("2026-06-09").Flagged)
}
