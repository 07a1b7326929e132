package member_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kaamkaaj/api"
	"kaamkaaj/internal/apitest"
	"kaamkaaj/internal/civil"
)

// listTrackedDays returns the days from 1 to 15 June 2026 on which the member is tracked.
func listTrackedDays(t *testing.T, owner *apitest.Client, memberID uuid.UUID) []int {
	t.Helper()
	loaded, err := owner.Server.Services.Members.Load(t.Context(), owner.GetCompanyID(), memberID)
	require.NoError(t, err)
	var days []int
	for day := 1; day <= 15; day++ {
		if loaded.IsTrackedOn(civil.NewDate(2026, time.June, day)) {
			days = append(days, day)
		}
	}
	return days
}

func TestTrackingStartsTheDayAfterTheFirstSignIn(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).MustCreateCompany()
	added := owner.MustAddMember()
	assert.Empty(t, listTrackedDays(t, owner, added.ID))

	owner.Server.SetNow("2026-06-12 08:00")
	owner.Server.MustSignIn(added.Mobile)

	assert.Equal(t, []int{13, 14, 15}, listTrackedDays(t, owner, added.ID))
}

func TestManualDaysAndBothSwitchDaysAreUntracked(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).MustCreateCompany()
	memberID := owner.MustAddEmployee().GetMemberID()

	owner.Server.SetNow("2026-06-03 12:00")
	owner.UpdateMember(memberID, apitest.JSON{"attendanceMode": "manual"}).RequireSuccess()
	owner.Server.SetNow("2026-06-13 12:00")
	owner.UpdateMember(memberID, apitest.JSON{"attendanceMode": "punch"}).RequireSuccess()

	assert.Equal(t, []int{1, 2, 14, 15}, listTrackedDays(t, owner, memberID))
}

func TestDeactivationForTodayEndsAccessAtOnce(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).MustCreateCompany()
	employee := owner.MustAddEmployee()
	owner.Server.SetNow("2026-06-03 08:00")

	deactivated := apitest.Decode[api.Member](owner.DeactivateMember(employee.GetMemberID(), "2026-06-03"))

	assert.Equal(t, api.MemberStatusInactive, deactivated.Status)
	employee.Get("/company").RequireError(api.ErrorCodeMemberDeactivated)
	assert.Equal(t, []int{1, 2}, listTrackedDays(t, owner, deactivated.ID))
}

func TestAFutureLastWorkingDayKeepsAccessUntilItEnds(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).MustCreateCompany()
	employee := owner.MustAddEmployee()
	owner.DeactivateMember(employee.GetMemberID(), "2026-06-03").RequireSuccess()

	owner.Server.SetNow("2026-06-03 23:59")
	employee.Get("/company").RequireSuccess()
	owner.Server.SetNow("2026-06-04 00:00")
	employee.Get("/company").RequireError(api.ErrorCodeMemberDeactivated)
	assert.Equal(t, []int{1, 2, 3}, listTrackedDays(t, owner, employee.GetMemberID()))
}

func TestALeaverOnANightShiftCanFinishIt(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).MustCreateCompany()
	employee := owner.MustAddEmployee(apitest.JSON{"shiftId": owner.MustAddNightShift().ID})
	owner.DeactivateMember(employee.GetMemberID(), "2026-06-03").RequireSuccess()

	owner.Server.SetNow("2026-06-04 06:10")

	employee.Get("/company").RequireSuccess()
}

func TestALastWorkingDayMovesUntilAccessEnds(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).MustCreateCompany()
	memberID := owner.MustAddEmployee().GetMemberID()
	owner.DeactivateMember(memberID, "2026-06-02").RequireSuccess()

	owner.DeactivateMember(memberID, "2026-06-04").RequireSuccess()

	assert.Equal(t, []int{1, 2, 3, 4}, listTrackedDays(t, owner, memberID))
	owner.Server.SetNow("2026-06-05 09:00")
	owner.DeactivateMember(memberID, "2026-06-09").RequireError(api.ErrorCodeAlreadyDeactivated)
}

func TestEmploymentDatesMustStayInOrder(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).MustCreateCompany()
	memberID := owner.MustAddMember().ID

	owner.ReactivateMember(memberID, "2026-06-01").RequireError(api.ErrorCodeNotDeactivated)
	owner.DeactivateMember(memberID, "2025-12-31").RequireFieldError("lastWorkingDay", api.FieldErrorCodeBeforeJoining)
	owner.DeactivateMember(memberID, "2026-05-10").RequireSuccess()
	owner.ReactivateMember(memberID, "2026-05-10").RequireFieldError("rejoiningDate", api.FieldErrorCodeBeforeLastWorkingDay)
	owner.UpdateMember(memberID, apitest.JSON{"doj": "2026-05-11"}).RequireFieldError("doj", api.FieldErrorCodeAfterLastWorkingDay)
}

func TestReactivationOpensAPeriodAndTracksOnlyDaysWithAccess(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).MustCreateCompany()
	employee := owner.MustAddEmployee()
	owner.DeactivateMember(employee.GetMemberID(), "2026-06-02").RequireSuccess()
	owner.Server.SetNow("2026-06-12 15:00")

	rejoined := apitest.Decode[api.Member](owner.ReactivateMember(employee.GetMemberID(), "2026-06-10"))

	assert.Equal(t, []api.EmploymentPeriod{{From: rejoined.Doj, To: new(civil.MustParseDate("2026-06-02"))}, {From: civil.MustParseDate("2026-06-10")}}, rejoined.Periods)
	assert.Equal(t, []int{1, 2, 13, 14, 15}, listTrackedDays(t, owner, rejoined.ID))
	employee.Get("/company").RequireSuccess()
}

func TestRejoiningOnTheNextDayUndoesADeactivation(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).MustCreateCompany()
	added := owner.MustAddMember()
	owner.DeactivateMember(added.ID, "2026-05-30").RequireSuccess()

	assert.Equal(t, added.Periods, apitest.Decode[api.Member](owner.ReactivateMember(added.ID, "2026-05-31")).Periods)
}

func TestARejoinerLeavesADeletedShiftAndOffice(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).MustCreateCompany()
	added := owner.MustAddMember(apitest.JSON{"shiftId": owner.MustAddNightShift().ID, "officeId": owner.MustAddWarehouse().ID})
	owner.DeactivateMember(added.ID, "2026-05-01").RequireSuccess()
	owner.Delete("/shifts/" + added.ShiftID.String()).RequireSuccess()
	owner.Delete("/offices/" + added.OfficeID.String()).RequireSuccess()

	rejoined := apitest.Decode[api.Member](owner.ReactivateMember(added.ID, "2026-05-31"))

	assert.Equal(t, []any{owner.Session.Member.ShiftID, owner.Session.Member.OfficeID}, []any{rejoined.ShiftID, rejoined.OfficeID})
}
