package privacy_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kaamkaaj/api"
	"kaamkaaj/internal/apitest"
)

var approval = JSON{"status": "approved"}

func newPendingRequest(t *testing.T) (owner, employee *apitest.Client, request api.DeletionRequest) {
	t.Parallel()
	owner = apitest.NewServer(t).MustCreateCompany()
	employee = owner.MustAddEmployee()
	return owner, employee, mustRequestDeletion(employee)
}

func listRequests(client *apitest.Client) []api.DeletionRequest {
	return apitest.Decode[api.DeletionRequestList](client.Get("/deletion-requests")).Items
}

func countPendingRequests(manager *apitest.Client) int {
	return apitest.Decode[api.Dashboard](manager.Get("/dashboard")).Team.Pending.Deletions
}

func TestRequestBecomesTaskForOwner(t *testing.T) {
	owner, _, request := newPendingRequest(t)

	assert.Equal(t, []api.DeletionRequest{request}, listRequests(owner))
	assert.Equal(t, 1, countPendingRequests(owner))
	assert.Equal(t, api.NotificationKindDeletionRequested, owner.ListNotifications()[0].Kind)
}

func TestRequestIsHiddenFromHR(t *testing.T) {
	owner, _, _ := newPendingRequest(t)
	hr := owner.MustAddHR()

	assert.Empty(t, listRequests(hr))
	assert.Zero(t, countPendingRequests(hr))
}

func TestSecondRequestReturnsPendingOne(t *testing.T) {
	owner, employee, request := newPendingRequest(t)

	assert.Equal(t, request, mustRequestDeletion(employee))
	assert.Len(t, owner.ListNotifications(), 1)
}

func TestRejectionNeedsComment(t *testing.T) {
	owner, _, request := newPendingRequest(t)

	decideRequest(owner, request, JSON{"status": "rejected", "comment": " "}).RequireFieldError("comment", api.FieldErrorCodeRequired)
}

func TestEmployeeSeesRejectionWithComment(t *testing.T) {
	owner, employee, request := newPendingRequest(t)

	decideRequest(owner, request, JSON{"status": "rejected", "comment": "After your notice period"}).RequireSuccess()

	actual := listRequests(employee)[0]
	assert.Equal(t, api.DeletionRequestStatusRejected, actual.Status)
	assert.Equal(t, "After your notice period", actual.Comment)
	assert.Equal(t, api.NotificationKindDeletionDecided, employee.ListNotifications()[0].Kind)
}

func TestCancelledRequestCannotBeApproved(t *testing.T) {
	owner, employee, request := newPendingRequest(t)
	employee.Post("/deletion-requests/"+request.ID.String()+"/cancellation", nil).RequireSuccess()

	decideRequest(owner, request, approval).RequireError(api.ErrorCodeDeletionRequestClosed)

	assert.Empty(t, owner.ListNotifications())
	employee.Get("/dashboard").RequireSuccess()
}

func TestConcurrentDecisionsStoreOne(t *testing.T) {
	owner, _, request := newPendingRequest(t)
	decisions := []JSON{approval, {"status": "rejected", "comment": "Later"}}

	actual := apitest.SendConcurrently(2, func(index int) *apitest.Response { return decideRequest(owner, request, decisions[index]) })

	assert.Equal(t, map[string]int{"": 1, "DELETION_REQUEST_CLOSED": 1}, actual)
}

func TestApprovalErasesPersonalDataFromEveryTable(t *testing.T) {
	company := newFilledCompany(t)
	company.server.MustRequestCode(company.mobile)

	decideRequest(company.owner, company.request, approval).RequireSuccess()

	dump := company.server.DumpTables()
	for _, erased := range []string{company.mobile, "1990-06-10", "Allergic", "Pune", "birthdayWish"} {
		assert.NotContains(t, fmt.Sprint(dump), erased)
	}
	assert.NotContains(t, dump["punches"], fmt.Sprint(apitest.OfficeLat))
	company.employee.Get("/dashboard").RequireError(api.ErrorCodeUnauthenticated)
}

func TestApprovalKeepsSlipsAndPunchTimes(t *testing.T) {
	company := newFilledCompany(t)
	expectedSlips := company.server.DumpTables()["payslips"]

	decideRequest(company.owner, company.request, approval).RequireSuccess()

	assert.Equal(t, expectedSlips, company.server.DumpTables()["payslips"])
	days := apitest.Decode[struct{ Items []api.AttendanceDay }](company.owner.Get("/attendance?month=2026-06&memberId=" + company.request.MemberID.String()))
	assert.Equal(t, 540, days.Items[8].WorkedMin)
}

func TestApprovalTellsFormerAddress(t *testing.T) {
	company := newFilledCompany(t)

	decideRequest(company.owner, company.request, approval).RequireSuccess()

	messages := company.server.Outbox.ListMessages(company.mobile)
	require.NotEmpty(t, messages)
	assert.Contains(t, messages[0].Text, companyName+" has deleted your personal data")
}

func TestApprovalKeepsSignInToAnotherCompany(t *testing.T) {
	company := newFilledCompany(t)
	other := company.server.MustCreateCompany()
	other.MustAddMember(JSON{"mobile": company.mobile})

	decideRequest(company.owner, company.request, approval).RequireSuccess()

	assert.Contains(t, company.server.DumpTables()["users"], company.mobile)
	assert.Equal(t, other.GetCompanyID(), company.server.MustSignIn(company.mobile).GetCompanyID())
}
