package schedule_test

import (
	"context"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kaamkaaj/api"
	"kaamkaaj/internal/apitest"
	"kaamkaaj/internal/civil"
	"kaamkaaj/internal/schedule"
)

// finalisedUpTo is a PayrollHistory whose last finalised month is its value.
type finalisedUpTo string

func (month finalisedUpTo) GetLastFinalisedMonth(context.Context, uuid.UUID) (*civil.Month, error) {
	return new(civil.MustParseMonth(string(month))), nil
}

func getDefaultShiftPath(owner *apitest.Client) string {
	return "/shifts/" + owner.Session.Member.ShiftID.String()
}

func loadShift(t *testing.T, owner *apitest.Client, memberID uuid.UUID, date string) schedule.Terms {
	t.Helper()
	calendar, err := owner.Server.Services.Schedule.LoadCalendar(t.Context(), owner.GetCompanyID(), nil)
	require.NoError(t, err)
	return calendar.GetShift(memberID, civil.MustParseDate(date))
}

func TestAShiftOfMoreThan16HoursIsRefused(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).MustCreateCompany()
	owner.Post("/shifts", apitest.JSON{"name": "Long", "start": "20:00", "end": "12:00"}).RequireSuccess()

	owner.Post("/shifts", apitest.JSON{"name": "Longer", "start": "20:00", "end": "12:01"}).RequireFieldError("end", api.FieldErrorCodeShiftTooLong)
}

func TestAShiftNeedsAWorkingDay(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).MustCreateCompany()

	owner.Patch(getDefaultShiftPath(owner), apitest.JSON{"weekOffs": []int{0, 1, 2, 3, 4, 5, 6}}).RequireFieldError("weekOffs", api.FieldErrorCodeOutOfRange)
}

func TestAShiftEditAppliesFromToday(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).MustCreateCompany()
	owner.Server.SetNow("2026-06-10 12:00")

	owner.Patch(getDefaultShiftPath(owner), apitest.JSON{"start": "10:00"}).RequireSuccess()

	assert.Equal(t, "09:30", loadShift(t, owner, owner.GetMemberID(), "2026-06-09").Start.String())
	assert.Equal(t, "10:00", loadShift(t, owner, owner.GetMemberID(), "2026-06-10").Start.String())
}

func TestAnEarlierShiftEditReplacesLaterOnes(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).MustCreateCompany()
	owner.Patch(getDefaultShiftPath(owner), apitest.JSON{"start": "10:00", "effectiveFrom": "2026-07-01"}).RequireSuccess()

	owner.Patch(getDefaultShiftPath(owner), apitest.JSON{"start": "11:00", "effectiveFrom": "2026-06-15"}).RequireSuccess()

	assert.Equal(t, "11:00", loadShift(t, owner, owner.GetMemberID(), "2026-07-05").Start.String())
}

func TestAShiftEditInsideAFinalisedMonthIsRefused(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).MustCreateCompany()
	owner.Server.Services.Schedule.PayrollHistory = finalisedUpTo("2026-04")

	problem := owner.Patch(getDefaultShiftPath(owner), apitest.JSON{"start": "10:00", "effectiveFrom": "2026-04-30"}).RequireError(api.ErrorCodeMonthFinalised)

	assert.Equal(t, "01/05/2026", problem.Params["date"])
}

func TestAShiftEditStartsAfterAMonthThatWasFinalisedEarly(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).MustCreateCompany()
	owner.Server.Services.Schedule.PayrollHistory = finalisedUpTo("2026-05")

	shift := apitest.Decode[api.Shift](owner.Patch(getDefaultShiftPath(owner), apitest.JSON{"start": "10:00"}))

	assert.Equal(t, "2026-06-01", shift.EffectiveFrom.String())
}

func TestAMoveToAnotherShiftLeavesEarlierDays(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).MustCreateCompany()
	memberID, night := owner.MustAddMember().ID, owner.MustAddNightShift()

	moved := apitest.Decode[api.Member](owner.UpdateMember(memberID, apitest.JSON{"shiftId": night.ID, "shiftEffectiveFrom": "2026-06-10"}))

	assert.Equal(t, &api.ShiftChange{ShiftID: night.ID, EffectiveFrom: civil.MustParseDate("2026-06-10")}, moved.UpcomingShift)
	assert.Equal(t, "General", loadShift(t, owner, memberID, "2026-06-09").Name)
	assert.Equal(t, "Night", loadShift(t, owner, memberID, "2026-06-10").Name)
}

func TestResendingTodaysShiftKeepsAnUpcomingMove(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).MustCreateCompany()
	added := owner.MustAddMember()
	owner.UpdateMember(added.ID, apitest.JSON{"shiftId": owner.MustAddNightShift().ID, "shiftEffectiveFrom": "2026-06-10"}).RequireSuccess()

	assert.NotNil(t, apitest.Decode[api.Member](owner.UpdateMember(added.ID, apitest.JSON{"shiftId": added.ShiftID})).UpcomingShift)
}

func TestAShiftThatAMemberWillMoveToCannotBeDeleted(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).MustCreateCompany()
	night := owner.MustAddNightShift()
	owner.UpdateMember(owner.MustAddMember().ID, apitest.JSON{"shiftId": night.ID, "shiftEffectiveFrom": "2026-06-10"}).RequireSuccess()

	problem := owner.Delete("/shifts/" + night.ID.String()).RequireError(api.ErrorCodeShiftInUse)

	assert.Equal(t, "Asha Rao", problem.Params["names"])
}

func TestADeletedShiftStillAppliesToEarlierDays(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).MustCreateCompany()
	night := owner.MustAddNightShift()
	memberID := owner.MustAddMember(apitest.JSON{"shiftId": night.ID}).ID
	owner.UpdateMember(memberID, apitest.JSON{"shiftId": owner.Session.Member.ShiftID}).RequireSuccess()

	owner.Delete("/shifts/" + night.ID.String()).RequireSuccess()

	assert.Len(t, apitest.Decode[api.ShiftList](owner.Get("/shifts")).Items, 1)
	assert.Equal(t, "Night", loadShift(t, owner, memberID, "2026-05-30").Name)
}

func TestADateHasOneHoliday(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).MustCreateCompany()
	owner.Post("/holidays", apitest.JSON{"date": "2026-11-08", "name": "Diwali"}).RequireSuccess()

	owner.Post("/holidays", apitest.JSON{"date": "2026-11-08", "name": "Deepavali"}).RequireFieldError("date", api.FieldErrorCodeDuplicate)
}

func TestAMovedHolidayIsListedUnderItsNewYear(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).MustCreateCompany()
	holiday := apitest.Decode[api.Holiday](owner.Post("/holidays", apitest.JSON{"date": "2026-12-31", "name": "New Year"}))

	moved := apitest.Decode[api.Holiday](owner.Patch("/holidays/"+holiday.ID.String(), apitest.JSON{"date": "2027-01-01"}))

	assert.Empty(t, apitest.Decode[api.HolidayList](owner.Get("/holidays?year=2026")).Items)
	assert.Equal(t, []api.Holiday{moved}, apitest.Decode[api.HolidayList](owner.Get("/holidays?year=2027")).Items)
}

func TestADeletedHolidayIsNoLongerListed(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).MustCreateCompany()
	holiday := apitest.Decode[api.Holiday](owner.Post("/holidays", apitest.JSON{"date": "2026-11-08", "name": "Diwali"}))

	owner.Delete("/holidays/" + holiday.ID.String()).RequireSuccess()

	assert.Empty(t, apitest.Decode[api.HolidayList](owner.Get("/holidays")).Items)
}

func TestSuggestionsAreTheNationalHolidaysNotYetAdded(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).MustCreateCompany()
	owner.Post("/holidays", apitest.JSON{"date": "2026-08-15", "name": "15 August"}).RequireSuccess()

	suggestions := apitest.Decode[api.HolidaySuggestionList](owner.Get("/holiday-suggestions?language=hi")).Items

	assert.Equal(t, []api.HolidayInput{
		{Date: civil.MustParseDate("2026-01-26"), Name: "गणतंत्र दिवस"}, {Date: civil.MustParseDate("2026-10-02"), Name: "गांधी जयंती"},
	}, suggestions)
}
