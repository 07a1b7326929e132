package leave_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kaamkaaj/api"
	"kaamkaaj/internal/apitest"
	"kaamkaaj/internal/civil"
)

func listApprovals(manager *apitest.Client) []api.LeaveApproval {
	return apitest.Decode[api.LeaveApprovalList](manager.Get("/leave/approvals")).Items
}

func TestInboxListsPendingRequestsOldestFirst(t *testing.T) {
	f := newFixture(t)
	older := f.mustApply("2026-06-22", "2026-06-22")
	f.mustTakeLeave("2026-06-15", "2026-06-15")
	newer := f.mustApply("2026-06-08", "2026-06-08")

	approvals := listApprovals(f.owner)

	require.Len(t, approvals, 2)
	assert.Equal(t, older.ID, approvals[0].Request.ID)
	assert.Equal(t, newer.ID, approvals[1].Request.ID)
	assert.Equal(t, new(11.0), approvals[0].Balance)
}

func TestInboxNamesWhoElseIsAwayFromTheSameDepartmentFirst(t *testing.T) {
	f := newFixture(t)
	recordLeave := func(name, department, date string) {
		f.owner.MustRecordLeave(f.owner.MustAddMember(JSON{"name": name, "department": department}).ID, "Sick", date, date)
	}
	recordLeave("Anil", "Store", "2026-06-08")
	recordLeave("Zoya", "Sales", "2026-06-09")
	recordLeave("Bela", "Sales", "2026-06-10")
	f.withEmployee(f.owner.MustAddEmployee(JSON{"department": "Sales"})).mustApply("2026-06-08", "2026-06-09")

	approval := listApprovals(f.owner)[0]

	assert.Equal(t, []string{"Zoya", "Anil"}, approval.AwayNames)
	assert.Equal(t, 2, approval.AwayCount)
}

func TestHRsOwnRequestWaitsOnlyForTheOwner(t *testing.T) {
	f := newFixture(t)
	hr := f.owner.MustAddHR()

	f.withEmployee(hr).mustApply("2026-06-08", "2026-06-08")

	assert.Empty(t, listApprovals(hr))
	assert.Len(t, listApprovals(f.owner), 1)
}

func TestInboxQueryCountDoesNotGrowWithRequests(t *testing.T) {
	f := newFixture(t)
	f.mustApply("2026-06-08", "2026-06-08")
	expected := f.server.CountQueries(func() { listApprovals(f.owner) })
	for range 3 {
		f.withEmployee(f.owner.MustAddEmployee()).mustApply("2026-06-08", "2026-06-08")
	}

	assert.Equal(t, expected, f.server.CountQueries(func() { listApprovals(f.owner) }))
}

func TestCalendarShowsOnlyCountedDatesOfTheMonth(t *testing.T) {
	f := newFixture(t)
	f.mustTakeLeave("2026-06-27", "2026-07-02")
	f.withEmployee(f.owner.MustAddEmployee(JSON{"name": "Zoya"})).mustApply("2026-06-29", "2026-06-29")
	f.addHoliday("2026-06-30").RequireSuccess()

	calendar := apitest.Decode[api.LeaveCalendar](f.owner.Get("/leave/calendar?month=2026-06"))

	saturday := civil.MustParseDate("2026-06-27")
	assert.Equal(t, []api.LeaveCalendarDay{
		{Date: saturday, ApprovedCount: 1},
		{Date: saturday + 1},
		{Date: saturday + 2, ApprovedCount: 1, PendingCount: 1},
		{Date: saturday + 3, HolidayName: new("Local festival")},
	}, calendar.Days[26:])
	require.Len(t, calendar.Absences, 2)
	assert.Equal(t, []civil.Date{saturday, saturday + 2}, calendar.Absences[0].Dates)
}
