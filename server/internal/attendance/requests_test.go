package attendance_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kaamkaaj/api"
	"kaamkaaj/internal/apitest"
)

var approval = apitest.JSON{"status": "approved"}

// requestCorrection asks on 10/06 for 09/06 to be corrected, and returns the request's path.
func requestCorrection(client *apitest.Client, overrides ...apitest.JSON) string {
	client.Server.SetNow("2026-06-10 09:00")
	return "/correction-requests/" + apitest.Decode[api.CorrectionRequest](client.RequestCorrection("2026-06-09", overrides...)).ID.String()
}

func listPendingRequests(client *apitest.Client) []api.CorrectionRequest {
	return apitest.Decode[api.CorrectionRequestList](client.Get("/correction-requests")).Items
}

func TestRequestWaitsForAManagerAndNotifiesThem(t *testing.T) {
	f := newFixture(t)

	requestCorrection(f.employee)

	requests := listPendingRequests(f.owner)
	require.Len(t, requests, 1)
	assert.Equal(t, "Asha Rao", requests[0].MemberName)
	assert.Contains(t, f.server.DumpTables()["notifications"], api.NotificationKindCorrectionRequested)
	assertDay(t, f.employee.MustGetOwnDay("2026-06-09"), "absent", 0)
}

func TestApprovalGradesTheRequestedTimesLikePunches(t *testing.T) {
	f := newFixture(t)
	path := requestCorrection(f.employee, apitest.JSON{"inTime": "10:00"})

	f.owner.Post(path+"/decision", approval).RequireSuccess()

	assertDay(t, f.employee.MustGetOwnDay("2026-06-09"), "late", 510)
	assert.Empty(t, listPendingRequests(f.owner))
	assert.Contains(t, f.server.DumpTables()["notifications"], api.NotificationKindCorrectionDecided)
}

func TestRejectionNeedsAComment(t *testing.T) {
	f := newFixture(t)

	f.owner.Post(requestCorrection(f.employee)+"/decision", apitest.JSON{"status": "rejected", "comment": " "}).RequireFieldError("comment", api.FieldErrorCodeRequired)
}

func TestRejectionLeavesTheDayAndAllowsAnotherRequest(t *testing.T) {
	f := newFixture(t)

	f.owner.Post(requestCorrection(f.employee)+"/decision", apitest.JSON{"status": "rejected", "comment": "Shop was closed"}).RequireSuccess()

	log := f.employee.MustGetAttendanceLog(f.employee.GetMemberID(), "2026-06-09")
	assertDay(t, log.Day, "absent", 0)
	assert.Equal(t, new("Shop was closed"), log.CorrectionRequest.Comment)
	assert.True(t, log.CanRequestCorrection)
}

func TestDayHasOnePendingRequest(t *testing.T) {
	f := newFixture(t)
	requestCorrection(f.employee)

	f.employee.RequestCorrection("2026-06-09").RequireError(api.ErrorCodeCorrectionRequestExists)
}

func TestConcurrentDecisionsApplyOne(t *testing.T) {
	f := newFixture(t)
	path := requestCorrection(f.employee)

	counts := apitest.SendConcurrently(5, func(int) *apitest.Response { return f.owner.Post(path+"/decision", approval) })

	assert.Equal(t, map[string]int{"": 1, "CORRECTION_REQUEST_CLOSED": 4}, counts)
}

func TestRequestedTimesCannotBeInTheFuture(t *testing.T) {
	f := newFixture(t)
	f.server.SetNow("2026-06-09 12:00")

	f.employee.RequestCorrection("2026-06-09").RequireError(api.ErrorCodeAttendanceInFuture)
}

func TestOnlyTheOwnerDecidesARequestOfHR(t *testing.T) {
	f := newFixture(t)
	hr := f.owner.MustAddHR()
	path := requestCorrection(hr)

	assert.Empty(t, listPendingRequests(hr))
	hr.Post(path+"/decision", approval).RequireError(api.ErrorCodeForbidden)
	f.owner.Post(path+"/decision", approval).RequireSuccess()
}

func TestOnlyTheApplicantCancelsARequest(t *testing.T) {
	f := newFixture(t)
	path := requestCorrection(f.employee)

	f.owner.MustAddEmployee().Post(path+"/cancellation", nil).RequireError(api.ErrorCodeNotFound)
	f.employee.Post(path+"/cancellation", nil).RequireSuccess()

	assert.Empty(t, listPendingRequests(f.owner))
}
