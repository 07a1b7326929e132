package leave_test

import (
	"fmt"
	"testing"

	"github.com/google/uuid"

	"kaamkaaj/api"
	"kaamkaaj/internal/apitest"
)

type JSON = apitest.JSON

// fixture is a company on Monday 01/06/2026 with Sundays off. Its methods act on the employee's casual leave.
type fixture struct {
	server          *apitest.Server
	owner, employee *apitest.Client
	casualID        uuid.UUID
}

func newFixture(t *testing.T) fixture {
	t.Parallel()
	return createFixture(apitest.NewServer(t))
}

func createFixture(server *apitest.Server) fixture {
	server.SetNow("2026-06-01 10:00")
	owner := server.MustCreateCompany()
	return fixture{server: server, owner: owner, employee: owner.MustAddEmployee(), casualID: owner.GetLeaveTypeID("Casual")}
}

// withEmployee returns the fixture for another applicant.
func (f fixture) withEmployee(employee *apitest.Client) fixture {
	f.employee = employee
	return f
}

func (f fixture) apply(from, to string, overrides ...JSON) *apitest.Response {
	return f.employee.Post("/leave", apitest.Merge(JSON{"typeId": f.casualID, "from": from, "to": to, "reason": "Family function"}, overrides...))
}

func (f fixture) mustApply(from, to string, overrides ...JSON) api.LeaveRequest {
	return apitest.Decode[api.LeaveRequest](f.apply(from, to, overrides...))
}

func (f fixture) mustTakeLeave(from, to string, overrides ...JSON) api.LeaveRequest {
	return apitest.Decode[api.LeaveRequest](approve(f.owner, f.mustApply(from, to, overrides...)))
}

func (f fixture) adjust(kind string, dayCount float64, overrides ...JSON) *apitest.Response {
	body := JSON{"memberId": f.employee.GetMemberID(), "typeId": f.casualID, "kind": kind, "days": dayCount, "reason": "From the register"}
	return f.owner.Post("/leave/adjustments", apitest.Merge(body, overrides...))
}

func (f fixture) mustSetBalance(dayCount float64) { f.adjust("opening", dayCount).RequireSuccess() }

func (f fixture) updateType(patch JSON) *apitest.Response {
	return f.owner.Patch("/leave/types/"+f.casualID.String(), patch)
}

func (f fixture) addHoliday(date string) *apitest.Response {
	return f.owner.Post("/holidays", JSON{"date": date, "name": "Local festival"})
}

func (f fixture) mustCorrectDay(date string, status api.AttendanceStatus) {
	f.owner.CorrectDay(f.employee.GetMemberID(), date, status).RequireSuccess()
}

func (f fixture) getBalances(year int) api.LeaveBalanceList {
	return apitest.Decode[api.LeaveBalanceList](f.employee.Get(fmt.Sprintf("/leave/balances?year=%d", year)))
}

func (f fixture) getBalance(year int) float64 { return *f.getBalances(year).Items[0].Balance }

func (f fixture) getStatement(year int) api.LeaveStatement {
	return apitest.Decode[api.LeaveStatement](f.employee.Get(fmt.Sprintf("/leave/statement?typeId=%s&year=%d", f.casualID, year)))
}

func (f fixture) listRequests() []api.LeaveRequest {
	return apitest.Decode[api.LeaveRequestList](f.employee.Get("/leave")).Items
}

func (f fixture) listNotificationKinds(recipient *apitest.Client) []string {
	var kinds []string
	query := f.server.DB.Session(f.server.T.Context()).Table("notifications").Where("member_id = ?", recipient.GetMemberID())
	if err := query.Order("id").Pluck("kind", &kinds).Error; err != nil {
		f.server.T.Fatal(err)
	}
	return kinds
}

func decide(manager *apitest.Client, request api.LeaveRequest, body JSON) *apitest.Response {
	return manager.Post("/leave/"+request.ID.String()+"/decision", body)
}

func approve(manager *apitest.Client, request api.LeaveRequest) *apitest.Response {
	return decide(manager, request, JSON{"status": "approved"})
}

func reject(manager *apitest.Client, request api.LeaveRequest) *apitest.Response {
	return decide(manager, request, JSON{"status": "rejected", "comment": "Stock count that day"})
}

func cancel(client *apitest.Client, request api.LeaveRequest) *apitest.Response {
	return client.Post("/leave/"+request.ID.String()+"/cancellation", nil)
}
