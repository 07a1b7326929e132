package payroll_test

import (
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"

	"kaamkaaj/api"
	"kaamkaaj/internal/apitest"
	"kaamkaaj/internal/civil"
)

type JSON = apitest.JSON

var (
	standardSalary = JSON{"basic": 20_000 * rupee, "hra": 10_000 * rupee, "pfOptIn": true}
	// completeDetails leaves the review nothing to ask for.
	completeDetails = JSON{"bankAccount": "123456789012", "ifsc": "HDFC0001234", "uan": "100000000001", "pan": "ABCPR1234F"}
)

// fixture is a company with default settings, created on 31/05/2026.
type fixture struct {
	*apitest.Server
	owner *apitest.Client
}

func newFixture(t *testing.T) fixture {
	t.Parallel()
	server := apitest.NewServer(t)
	return fixture{Server: server, owner: server.MustCreateCompany()}
}

// addMember adds a member who never signs in, so that every unmarked day is paid.
func (f fixture) addMember(overrides ...JSON) uuid.UUID {
	return f.owner.MustAddMember(apitest.Merge(JSON{"salary": standardSalary}, overrides...)).ID
}

// addEmployee adds a member who signs in before June, so that every day without a punch is an absence.
func (f fixture) addEmployee(overrides ...JSON) *apitest.Client {
	return f.owner.MustAddEmployee(apitest.Merge(apitest.Merge(JSON{"salary": standardSalary}, completeDetails), overrides...))
}

func (f fixture) endJune() { f.SetNow("2026-07-01 10:00") }

func (f fixture) markDays(memberID uuid.UUID, status string, dates ...string) {
	var items []JSON
	for _, date := range dates {
		items = append(items, JSON{"memberId": memberID, "date": date, "status": status})
	}
	f.owner.Put("/attendance/corrections", JSON{"reason": "From the register", "items": items}).RequireSuccess()
}

// markJunePresent marks every day of June 2026 but Sundays and exceptions.
func (f fixture) markJunePresent(memberID uuid.UUID, exceptions ...string) {
	var dates []string
	june := civil.MustParseMonth("2026-06")
	for date := june.FirstDay(); date <= june.LastDay(); date++ {
		if date.Weekday() != time.Sunday && !slices.Contains(exceptions, date.String()) {
			dates = append(dates, date.String())
		}
	}
	f.markDays(memberID, "present", dates...)
}

// approveCorrectionRequest records that employee worked from inTime to the end of the shift.
func (f fixture) approveCorrectionRequest(employee *apitest.Client, date, inTime string) {
	request := apitest.Decode[api.CorrectionRequest](employee.RequestCorrection(date, JSON{"inTime": inTime, "outTime": "18:30"}))
	f.owner.Post("/correction-requests/"+request.ID.String()+"/decision", JSON{"status": "approved"}).RequireSuccess()
}

func (f fixture) deactivate(memberID uuid.UUID, lastWorkingDay string) {
	f.owner.Post("/members/"+memberID.String()+"/deactivation", JSON{"lastWorkingDay": lastWorkingDay}).RequireSuccess()
}

func (f fixture) draftSlip(month string, memberID uuid.UUID) api.Payslip {
	return f.owner.GetRunSlip(f.owner.MustCreateRun(month).ID, memberID)
}

func (f fixture) editSlip(slip api.Payslip, update JSON) api.Payslip {
	return apitest.Decode[api.Payslip](f.owner.Patch(getSlipPath(slip), update))
}

func (f fixture) regenerate(runID uuid.UUID) api.PayrollRun {
	return apitest.Decode[api.PayrollRun](f.owner.Post(getRunPath(runID)+"/regeneration", nil))
}

func (f fixture) getRun(runID uuid.UUID) api.PayrollRun {
	return apitest.Decode[api.PayrollRun](f.owner.Get(getRunPath(runID)))
}

func (f fixture) getReview(runID uuid.UUID) api.PayrollReview {
	return apitest.Decode[api.PayrollReview](f.owner.Get(getRunPath(runID) + "/review"))
}

func (f fixture) listReviewItems(runID uuid.UUID, kind api.ReviewKind) []api.ReviewItem {
	for _, group := range f.getReview(runID).Groups {
		if group.Kind == kind {
			return group.Items
		}
	}
	return nil
}

func (f fixture) applyFix(runID, memberID uuid.UUID, action string, overrides ...JSON) *apitest.Response {
	return f.owner.Post(getRunPath(runID)+"/fixes", apitest.Merge(JSON{"action": action, "memberId": memberID, "reason": "From the review"}, overrides...))
}

func (f fixture) execute(statement string) error {
	return f.DB.Session(f.T.Context()).Exec(statement).Error
}

func getRunPath(runID uuid.UUID) string   { return "/payroll/runs/" + runID.String() }
func getSlipPath(slip api.Payslip) string { return "/payslips/" + slip.ID.String() }

// figures is the part of a slip that the worked examples state, in rupees.
type figures struct {
	days           float64
	gross, pf, net int64
}

func getFigures(slip api.Payslip) figures {
	return figures{days: slip.PayableDays, gross: slip.Gross / rupee, pf: slip.PfEmployee / rupee, net: slip.Net / rupee}
}
