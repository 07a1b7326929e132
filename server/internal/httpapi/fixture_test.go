package httpapi_test

import (
	"maps"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"kaamkaaj/api"
	"kaamkaaj/internal/apitest"
	"kaamkaaj/internal/httpapi"
)

type JSON = apitest.JSON

const companyName = "Fixture Traders"

// fixture is a company with a record of every kind, its callers, and the owner of another company.
// The personal records belong to employee.
type fixture struct {
	server                                                *apitest.Server
	owner, hr, employee, colleague, deactivated, outsider *apitest.Client

	officeID, shiftID, holidayID, salaryID, invitedID             string
	leaveTypeID, leaveID, correctionRequestID                     string
	announcementID, feedbackID, deletionRequestID                 string
	finalisedRunID, payslipID, draftRunID, draftSlipID, advanceID string
}

func getID(response *apitest.Response) string {
	return apitest.Decode[struct{ ID uuid.UUID }](response).ID.String()
}

func newFixture(t *testing.T) *fixture {
	server := apitest.NewServer(t)
	owner := server.MustCreateCompany(JSON{"name": companyName})
	f := &fixture{
		server: server, owner: owner, outsider: server.MustCreateCompany(), hr: owner.MustAddHR(),
		employee:    owner.MustAddEmployee(JSON{"dob": "1990-07-10", "salary": JSON{"basic": 20_000_00, "pfOptIn": true}}),
		colleague:   owner.MustAddEmployee(JSON{"dob": "1985-07-10"}),
		deactivated: owner.MustAddEmployee(),
	}
	// A flagged day of under an hour, which the payroll review proposes to mark absent.
	f.employee.MustPunchAt("2026-06-09 09:30", api.PunchTypeIn, JSON{"lat": apitest.OfficeLat + 1})
	f.employee.MustPunchAt("2026-06-09 10:00", api.PunchTypeOut)
	server.SetNow("2026-07-10 10:00")
	owner.Post("/members/"+f.deactivated.GetMemberID().String()+"/deactivation", JSON{"lastWorkingDay": "2026-05-15"}).RequireSuccess()
	f.createDailyRecords()
	f.createPayrollRecords()
	return f
}

func (f *fixture) getEmployeeID() string { return f.employee.GetMemberID().String() }

// listPersonalIDs returns the records that only the employee and managers may see.
func (f *fixture) listPersonalIDs() []string {
	return []string{f.getEmployeeID(), f.salaryID, f.leaveID, f.correctionRequestID, f.feedbackID, f.payslipID, f.draftSlipID, f.advanceID, f.deletionRequestID}
}

func (f *fixture) listIDs() []string {
	return append(f.listPersonalIDs(),
		f.owner.GetCompanyID().String(), f.colleague.GetMemberID().String(), f.deactivated.GetMemberID().String(), f.invitedID,
		f.officeID, f.shiftID, f.holidayID, f.leaveTypeID, f.announcementID, f.finalisedRunID, f.draftRunID)
}

func (f *fixture) createDailyRecords() {
	f.officeID = getID(f.owner.Post("/offices", JSON{"name": "Godown", "lat": 13, "lng": 77}))
	f.shiftID = getID(f.owner.Post("/shifts", JSON{"name": "Evening", "start": "14:00", "end": "22:00"}))
	f.holidayID = getID(f.owner.Post("/holidays", JSON{"name": "Independence Day", "date": "2026-08-15"}))
	f.invitedID = f.owner.MustAddMember().ID.String()
	f.salaryID = getID(f.owner.Post("/members/"+f.getEmployeeID()+"/salary-structures", JSON{"basic": 25_000_00, "effectiveFrom": "2026-09-01"}))
	f.leaveTypeID = getID(f.owner.Post("/leave/types", JSON{"name": "Earned", "annualQuota": 10, "paid": true}))
	f.leaveID = getID(f.employee.Post("/leave", JSON{"typeId": f.owner.GetLeaveTypeID("Sick"), "from": "2026-07-20", "to": "2026-07-20"}))
	f.correctionRequestID = getID(f.employee.RequestCorrection("2026-07-08"))
	f.owner.CorrectDay(f.employee.GetMemberID(), "2026-07-07", api.AttendanceStatusPresent).RequireSuccess()
	f.announcementID = getID(f.owner.Post("/announcements", JSON{"title": "Stock-taking", "body": "On Saturday"}))
	f.feedbackID = getID(f.employee.Post("/feedback", JSON{"rating": 4}))
	f.deletionRequestID = getID(f.employee.Post("/deletion-requests", nil))
}

func (f *fixture) createPayrollRecords() {
	f.finalisedRunID = getID(f.owner.Post("/payroll/runs", JSON{"month": "2026-05"}))
	f.owner.Post("/payroll/runs/"+f.finalisedRunID+"/finalise", nil).RequireSuccess()
	f.payslipID = f.getOnlySlipID(f.finalisedRunID)
	f.advanceID = getID(f.owner.Post("/advances", JSON{"memberId": f.getEmployeeID(), "amount": 500_00, "instalment": 100_00}))
	f.draftRunID = getID(f.owner.Post("/payroll/runs", JSON{"month": "2026-06"}))
	f.draftSlipID = f.getOnlySlipID(f.draftRunID)
}

func (f *fixture) getOnlySlipID(runID string) string {
	slips := apitest.Decode[api.PayslipList](f.owner.Get("/payroll/runs/" + runID + "/payslips")).Items
	require.Len(f.server.T, slips, 1)
	return slips[0].ID.String()
}

// runCase runs body as a subtest whose writes are undone.
func (f *fixture) runCase(t *testing.T, name string, body func(t *testing.T, transaction *gorm.DB)) {
	defer func() { f.server.T = t }()
	t.Run(name, func(t *testing.T) {
		f.server.T = t
		f.server.RunAndRollBack(func(transaction *gorm.DB) { body(t, transaction) })
	})
}

func listOperations() []*httpapi.Operation {
	operations := httpapi.GetContract().Operations
	var sorted []*httpapi.Operation
	for _, key := range slices.Sorted(maps.Keys(operations)) {
		sorted = append(sorted, operations[key])
	}
	return sorted
}
