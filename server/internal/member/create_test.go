package member_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"

	"kaamkaaj/api"
	"kaamkaaj/internal/apitest"
)

var identifiers = apitest.JSON{"pan": "ABCDE1234F", "uan": "100000000001", "esiNo": "3100000002", "bankAccount": "001234567890", "upiId": "asha.rao@okbank"}

func TestCreateFillsInTheDefaults(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).MustCreateCompany()
	owner.MustAddNightShift()
	owner.MustAddWarehouse()

	added := owner.MustAddMember(apitest.JSON{"salary": apitest.JSON{"basic": 20_000_00}})

	assert.Equal(t, []any{api.AppRoleEmployee, api.AttendanceModePunch}, []any{added.AppRole, added.AttendanceMode})
	assert.Equal(t, []any{owner.Session.Member.ShiftID, owner.Session.Member.OfficeID}, []any{added.ShiftID, added.OfficeID})
	assert.Equal(t, &api.SalaryStructure{ID: added.Salary.ID, MemberID: added.ID, Basic: 20_000_00, EffectiveFrom: added.Doj}, added.Salary)
}

func TestCreateCleansTypedInput(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).MustCreateCompany()

	added := owner.MustAddMember(apitest.JSON{"name": " Asha  Rao ", "mobile": "+91 ९०००० 00001", "email": " Asha@Example.com", "ifsc": "hdfc0000123"})

	assert.Equal(t, []string{"Asha Rao", "9000000001", "asha@example.com", "HDFC0000123"}, []string{added.Name, added.Mobile, added.Email, added.Ifsc})
}

func TestCreateRequiresNameJoiningDateAndMobile(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).MustCreateCompany()

	problem := owner.Post("/members", apitest.JSON{}).RequireError(api.ErrorCodeValidationFailed)

	assert.Equal(t, []api.FieldError{{Field: "name", Code: "REQUIRED"}, {Field: "doj", Code: "REQUIRED"}, {Field: "mobile", Code: "REQUIRED"}}, problem.FieldErrors)
}

func TestManualMembersNeedNoMobile(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).MustCreateCompany()
	owner.MustAddMember(apitest.JSON{"mobile": nil, "attendanceMode": "manual"})

	assert.Empty(t, owner.MustAddMember(apitest.JSON{"mobile": "", "attendanceMode": "manual"}).Mobile)
}

func TestCreateRefusesAnInvalidField(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).MustCreateCompany()
	invalidValues := apitest.JSON{
		"mobile": "12345", "email": "asha", "dob": "2030-01-01", "pan": "123", "bankAccount": "••••••••7890", "appRole": "owner",
	}
	for field, value := range invalidValues {
		body := apitest.Merge(apitest.JSON{"name": "Asha", "mobile": "9000000001", "doj": "2026-01-01"}, apitest.JSON{field: value})
		owner.Post("/members", body).RequireFieldError(field, api.FieldErrorCodeInvalid)
	}
}

func TestAnotherCompanysShiftAndOfficeAreNotFound(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).MustCreateCompany()
	memberID, stranger := owner.MustAddMember().ID, owner.Server.MustCreateCompany().Session.Member

	for _, reference := range []apitest.JSON{{"shiftId": stranger.ShiftID}, {"officeId": stranger.OfficeID}} {
		body := apitest.Merge(apitest.JSON{"name": "Asha", "mobile": "9000000001", "doj": "2026-01-01"}, reference)
		owner.Post("/members", body).RequireError(api.ErrorCodeNotFound)
		owner.UpdateMember(memberID, reference).RequireError(api.ErrorCodeNotFound)
	}
}

func TestAMobileBelongsToOneMemberOfACompany(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).MustCreateCompany()
	owner.MustAddMember(apitest.JSON{"mobile": "9000000001"})
	owner.Server.MustCreateCompany().MustAddMember(apitest.JSON{"mobile": "9000000001"})

	owner.Post("/members", apitest.JSON{"name": "Ravi", "mobile": "09000000001", "doj": "2026-01-01"}).RequireFieldError("mobile", api.FieldErrorCodeDuplicate)
}

func TestListsMaskIdentifiers(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).MustCreateCompany()
	owner.MustAddMember(identifiers)

	listed := apitest.Decode[api.MemberList](owner.Get("/members")).Items[0]

	assert.Equal(t,
		[]string{"••••••234F", "••••••••0001", "••••••0002", "••••••••7890", "•••••••••••bank"},
		[]string{listed.Pan, listed.Uan, listed.EsiNo, listed.BankAccount, listed.UpiID})
}

func TestEmployeesSeeTheirOwnIdentifiersButNotTheNotes(t *testing.T) {
	t.Parallel()
	employee := apitest.NewServer(t).MustCreateCompany().MustAddEmployee(identifiers, apitest.JSON{"notes": "On probation"})

	profile := employee.MustGetMember(employee.GetMemberID())

	assert.Equal(t, "001234567890", profile.BankAccount)
	assert.Empty(t, profile.Notes)
}

func TestEmployeesCannotSeeAColleague(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).MustCreateCompany()
	employee, colleagueID := owner.MustAddEmployee(), owner.MustAddMember().ID

	employee.Get(apitest.FormatMemberPath(colleagueID, "")).RequireError(api.ErrorCodeNotFound)
	employee.Get(apitest.FormatMemberPath(colleagueID, "/salary-structures")).RequireError(api.ErrorCodeNotFound)
}

func TestTheDatabaseAndTheLogsHoldNoIdentifierInClearText(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).MustCreateCompany(apitest.JSON{"pan": "ABCDE1234F"})
	owner.MustAddMember(identifiers)
	owner.UpdateMember(owner.MustAddMember().ID, identifiers).RequireSuccess()
	owner.Upload("/member-imports", "staff.csv", []byte("Name,Mobile,DOJ,PAN,Account\nOm,9000000001,1/1/2026,ABCDE1234F,001234567890"), nil).RequireSuccess()

	stored := fmt.Sprint(owner.Server.DumpTables(), owner.Server.GetLogs())

	for field, value := range identifiers {
		assert.NotContains(t, stored, value, field)
	}
}
