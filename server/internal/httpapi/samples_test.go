package httpapi_test

import (
	"encoding/json"
	"maps"
	"net/url"
	"slices"
	"strings"

	"github.com/stretchr/testify/require"

	"kaamkaaj/api"
	"kaamkaaj/internal/apitest"
	"kaamkaaj/internal/httpapi"
)

// sample is a request that an allowed caller sends with success. Parameters go into the path or the query by name.
type sample struct {
	params map[string]string
	body   JSON
	file   []byte
}

type params = map[string]string

// buildSample fills the path's id from the resource, and adds the memberId filter wherever the operation has one.
// An operation with a body or another required parameter needs a case in buildSampleInput.
func (f *fixture) buildSample(operation *httpapi.Operation, caller *apitest.Client) sample {
	defaults := params{}
	if resource, _, hasID := strings.Cut(operation.Route.Path, "/{id}"); hasID {
		defaults["id"] = f.getRecordID(resource)
	}
	if operation.Route.Operation.Parameters.GetByInAndName("query", "memberId") != nil {
		defaults["memberId"] = f.getEmployeeID()
	}
	input := f.buildSampleInput(operation.Route.Operation.OperationID, caller)
	maps.Copy(defaults, input.params)
	input.params = defaults
	return input
}

func (f *fixture) getRecordID(resource string) string {
	id, isKnown := params{
		"/offices": f.officeID, "/shifts": f.shiftID, "/holidays": f.holidayID, "/salary-structures": f.salaryID,
		"/members": f.getEmployeeID(), "/birthdays": f.getEmployeeID(), "/payroll/opening-figures": f.getEmployeeID(),
		"/leave": f.leaveID, "/leave/types": f.leaveTypeID, "/correction-requests": f.correctionRequestID,
		"/announcements": f.announcementID, "/feedback": f.feedbackID, "/deletion-requests": f.deletionRequestID,
		"/payroll/runs": f.draftRunID, "/payslips": f.payslipID, "/advances": f.advanceID,
	}[resource]
	require.True(f.server.T, isKnown, "the fixture has no record for %s", resource)
	return id
}

func (f *fixture) buildSampleInput(operationID string, caller *apitest.Client) sample {
	switch operationID {
	case "verifyCode":
		mobile := apitest.NewMobile()
		return sample{body: JSON{"mobile": mobile, "code": f.server.MustRequestCode(mobile)}}
	case "refreshSession", "signOut":
		return sample{body: JSON{"refreshToken": f.server.MustSignIn(apitest.NewMobile()).Session.RefreshToken}}
	case "sendBirthdayWish":
		if caller == f.employee {
			return sample{params: params{"id": f.colleague.GetMemberID().String()}}
		}
	}
	samples := f.buildPeopleSamples()
	maps.Copy(samples, f.buildDailySamples())
	maps.Copy(samples, f.buildPayrollSamples())
	return samples[operationID]
}

func (f *fixture) buildPeopleSamples() map[string]sample {
	return map[string]sample{
		"requestCode":             {body: JSON{"mobile": "9876543210"}},
		"createCompany":           {body: apitest.NewCompanyBody()},
		"updateCompany":           {body: JSON{"payrollDay": 5}},
		"deleteCompany":           {body: JSON{"companyName": companyName}},
		"redeemReceipt":           {body: JSON{"planId": "annual", "receipt": "any"}},
		"createDeletionRequest":   {body: JSON{"reason": "Leaving"}},
		"decideDeletionRequest":   {body: JSON{"status": "approved"}},
		"dismissSetupStep":        {body: JSON{"step": "leave"}},
		"createOffice":            {body: JSON{"name": "Branch", "lat": 13, "lng": 77}},
		"updateOffice":            {body: JSON{"radiusM": 200}},
		"createShift":             {body: JSON{"name": "Night", "start": "22:00", "end": "06:00"}},
		"updateShift":             {body: JSON{"graceMin": 5}},
		"createHoliday":           {body: JSON{"name": "Gandhi Jayanti", "date": "2026-10-02"}},
		"updateHoliday":           {body: JSON{"name": "Swatantrata Diwas"}},
		"createMember":            {body: JSON{"name": "Ravi", "mobile": "9876543210", "doj": "2026-07-01", "shiftId": f.shiftID, "officeId": f.officeID}},
		"updateMember":            {body: JSON{"department": "Sales"}},
		"updateMemberPreferences": {body: JSON{"language": "hi"}},
		"deactivateMember":        {body: JSON{"lastWorkingDay": "2026-07-31"}},
		"reactivateMember":        {params: params{"id": f.deactivated.GetMemberID().String()}, body: JSON{"rejoiningDate": "2026-07-15"}},
		"getMemberInvite":         {params: params{"id": f.invitedID}},
		"sendMemberInvite":        {params: params{"id": f.invitedID}},
		"createSalaryStructure":   {body: JSON{"basic": 30_000_00, "effectiveFrom": "2026-10-01"}},
		"getSalarySplit":          {params: params{"monthlyGross": "3000000"}},
		"importMembers":           {file: []byte("Name,Mobile,Date of joining\nRavi,9876543210,01/07/2026\n")},
	}
}

func (f *fixture) buildDailySamples() map[string]sample {
	memberID := f.getEmployeeID()
	return map[string]sample{
		"createPunch":                {body: f.employee.NewPunchBody(api.PunchTypeIn)},
		"listAttendance":             {params: params{"month": "2026-07"}},
		"getAttendanceLog":           {params: params{"date": "2026-06-09"}},
		"exportMusterRoll":           {params: params{"month": "2026-07"}},
		"correctAttendance":          {body: JSON{"items": []any{JSON{"memberId": memberID, "date": "2026-07-06", "status": "present"}}}},
		"removeCorrection":           {body: JSON{"memberId": memberID, "date": "2026-07-07"}},
		"acceptAttendanceFlags":      {body: JSON{"memberId": memberID, "date": "2026-06-09"}},
		"createCorrectionRequest":    {body: JSON{"date": "2026-07-09", "inTime": "09:30", "outTime": "18:30", "reason": "Forgot"}},
		"decideCorrectionRequest":    {body: JSON{"status": "approved"}},
		"createLeaveType":            {body: JSON{"name": "Study", "annualQuota": 5}},
		"updateLeaveType":            {body: JSON{"annualQuota": 15}},
		"getLeaveStatement":          {params: params{"typeId": f.leaveTypeID}},
		"createLeaveAdjustment":      {body: JSON{"memberId": memberID, "typeId": f.leaveTypeID, "kind": "adjustment", "days": 1, "reason": "Overtime"}},
		"previewLeaveRequest":        {params: params{"typeId": f.leaveTypeID, "from": "2026-07-21", "to": "2026-07-22"}},
		"createLeaveRequest":         {body: JSON{"memberId": memberID, "typeId": f.leaveTypeID, "from": "2026-07-21", "to": "2026-07-22"}},
		"decideLeaveRequest":         {body: JSON{"status": "approved"}},
		"getLeaveCalendar":           {params: params{"month": "2026-07"}},
		"createAnnouncement":         {body: JSON{"title": "Uniforms", "body": "Collect yours"}},
		"updateAnnouncement":         {body: JSON{"pinned": true}},
		"createFeedback":             {body: JSON{"rating": 5}},
		"updateFeedback":             {body: JSON{"reviewed": true}},
		"sendNotification":           {body: JSON{"memberIds": []any{memberID}, "title": "Test", "body": "Test"}},
		"markNotificationsRead":      {body: JSON{}},
		"updateNotificationSettings": {body: JSON{"mutedCategories": []any{"birthdays"}}},
		"registerPushToken":          {body: JSON{"token": "device"}},
	}
}

func (f *fixture) buildPayrollSamples() map[string]sample {
	memberID, finalisedRun := f.getEmployeeID(), params{"id": f.finalisedRunID}
	return map[string]sample{
		"createPayrollRun":      {body: JSON{"month": "2026-07"}},
		"applyPayrollFix":       {body: JSON{"action": "markAbsent", "memberId": memberID, "date": "2026-06-09", "reason": "Left early"}},
		"markPayslipsPaid":      {params: finalisedRun, body: JSON{"paid": true, "payslipIds": []any{f.payslipID}}},
		"updatePayslip":         {params: params{"id": f.draftSlipID}, body: JSON{"arrears": 100_00}},
		"savePayrollSettings":   {body: JSON{"effectiveMonth": "2026-08", "pfRegistered": true}},
		"compareRuleSets":       {params: params{"pfRegistered": "true", "esiRegistered": "true"}},
		"previewSalary":         {body: JSON{"basic": 20_000_00, "memberId": memberID}},
		"saveOpeningFigures":    {body: JSON{"pay": 100_00, "tds": 0}},
		"createAdvance":         {body: JSON{"memberId": memberID, "amount": 500_00, "instalment": 100_00}},
		"updateAdvance":         {body: JSON{"instalment": 200_00}},
		"getRunDues":            {params: finalisedRun},
		"getPayrollExports":     {params: finalisedRun},
		"downloadPayrollExport": {params: params{"id": f.finalisedRunID, "exportType": string(api.PayrollExportTypeBank)}},
	}
}

func (s sample) send(operation *httpapi.Operation, caller *apitest.Client) *apitest.Response {
	path, query := operation.Route.Path, url.Values{}
	for name, value := range s.params {
		if placeholder := "{" + name + "}"; strings.Contains(path, placeholder) {
			path = strings.Replace(path, placeholder, url.PathEscape(value), 1)
		} else {
			query.Set(name, value)
		}
	}
	path += "?" + query.Encode()
	switch {
	case s.file != nil:
		return caller.Upload(path, "staff.csv", s.file, nil)
	case s.body != nil:
		return caller.Send(operation.Route.Method, path, s.body)
	default:
		return caller.Send(operation.Route.Method, path, nil)
	}
}

// mentions reports whether a parameter or the body holds one of ids.
func (s sample) mentions(ids ...string) bool {
	text, _ := json.Marshal([]any{s.params, s.body})
	return slices.ContainsFunc(ids, func(id string) bool { return strings.Contains(string(text), id) })
}
