package member_test

import (
	"context"
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kaamkaaj/api"
	"kaamkaaj/internal/apitest"
)

func countAccountNotifications(client *apitest.Client) int {
	return strings.Count(string(client.Get("/notifications").RequireSuccess().Body), "bankAccountChanged")
}

func TestUpdateKeepsOmittedAndMaskedFields(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).MustCreateCompany()
	added := owner.MustAddMember(identifiers, apitest.JSON{"dob": "1990-02-01", "notInEps": true})
	expected := owner.MustGetMember(added.ID)

	owner.UpdateMember(added.ID, apitest.JSON{"department": "Sales", "bankAccount": added.BankAccount, "pan": added.Pan}).RequireSuccess()

	expected.Department, expected.Version = "Sales", 2
	assert.Equal(t, expected, owner.MustGetMember(added.ID))
}

func TestNullStandsForAnOmittedField(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).MustCreateCompany()
	memberID := owner.MustAddMember(apitest.JSON{"pan": "ABCDE1234F"}).ID

	body := `{"email": null, "dob": null, "pan": null, "uan": null, "esiNo": null}`
	owner.SendBytes(http.MethodPatch, apitest.FormatMemberPath(memberID, ""), "application/json", []byte(body)).RequireSuccess()

	assert.Equal(t, "ABCDE1234F", owner.MustGetMember(memberID).Pan)
}

func TestEmptyTextClearsAField(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).MustCreateCompany()
	added := owner.MustAddMember(apitest.JSON{"dob": "1990-02-01", "pan": "ABCDE1234F", "email": "asha@example.com"})

	updated := apitest.Decode[api.Member](owner.UpdateMember(added.ID, apitest.JSON{"dob": "", "pan": "", "email": ""}))

	assert.Nil(t, updated.Dob)
	assert.Empty(t, updated.Pan+updated.Email)
}

func TestOnlyOneOfTwoEditsOfAVersionIsStored(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).MustCreateCompany()
	added := owner.MustAddMember()

	counts := apitest.SendConcurrently(2, func(index int) *apitest.Response {
		return owner.UpdateMember(added.ID, apitest.JSON{"department": fmt.Sprint("Counter ", index), "version": added.Version})
	})

	assert.Equal(t, map[string]int{"": 1, "EDIT_CONFLICT": 1}, counts)
}

func TestAPunchingMemberNeedsAMobile(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).MustCreateCompany()
	manual := owner.MustAddMember(apitest.JSON{"mobile": nil, "attendanceMode": "manual"})

	owner.UpdateMember(manual.ID, apitest.JSON{"attendanceMode": "punch"}).RequireFieldError("mobile", api.FieldErrorCodeRequired)
}

func TestHRCannotMakeTheOwnersChanges(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).MustCreateCompany()
	hr, otherHRID, employeeID := owner.MustAddHR(), owner.MustAddHR().GetMemberID(), owner.MustAddMember().ID
	responses := map[string]*apitest.Response{
		"add hr":               hr.Post("/members", apitest.JSON{"name": "Ravi", "mobile": "9000000001", "doj": "2026-01-01", "appRole": "hr"}),
		"grant hr":             hr.UpdateMember(employeeID, apitest.JSON{"appRole": "hr"}),
		"remove hr":            hr.UpdateMember(otherHRID, apitest.JSON{"appRole": "employee"}),
		"hr sign-in":           hr.UpdateMember(otherHRID, apitest.JSON{"email": "other@example.com"}),
		"edit the owner":       hr.UpdateMember(owner.GetMemberID(), apitest.JSON{"name": "Someone"}),
		"deactivate the owner": hr.DeactivateMember(owner.GetMemberID(), "2026-06-01"),
		"own bank account":     hr.UpdateMember(hr.GetMemberID(), apitest.JSON{"bankAccount": "123456789"}),
		"own shift":            hr.UpdateMember(hr.GetMemberID(), apitest.JSON{"shiftId": owner.MustAddNightShift().ID, "shiftEffectiveFrom": "2026-05-01"}),
		"own office":           hr.UpdateMember(hr.GetMemberID(), apitest.JSON{"officeId": owner.MustAddWarehouse().ID}),
		"own salary in edit":   hr.UpdateMember(hr.GetMemberID(), apitest.JSON{"salary": apitest.JSON{"basic": 1, "effectiveFrom": "2026-06-01"}}),
		"own salary":           hr.Post(apitest.FormatMemberPath(hr.GetMemberID(), "/salary-structures"), apitest.JSON{"basic": 1}),
	}
	for name, response := range responses {
		assert.Equal(t, api.ErrorCodeForbidden, response.GetProblem().Code, name)
	}
}

func TestHRCanSaveTheirOwnFormWithProtectedFieldsUnchanged(t *testing.T) {
	t.Parallel()
	hr := apitest.NewServer(t).MustCreateCompany().MustAddHR(identifiers)

	body := apitest.Merge(identifiers, apitest.JSON{"appRole": "hr", "mobile": hr.Session.Member.Mobile, "designation": "Manager"})

	assert.Equal(t, "Manager", apitest.Decode[api.Member](hr.UpdateMember(hr.GetMemberID(), body)).Designation)
}

func TestTheOwnerKeepsTheOwnerRole(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).MustCreateCompany()

	owner.UpdateMember(owner.GetMemberID(), apitest.JSON{"appRole": "hr"}).RequireFieldError("appRole", api.FieldErrorCodeInvalid)
}

func TestTheOwnerCannotRemoveTheAddressOfTheirSession(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).MustCreateCompany()

	owner.UpdateMember(owner.GetMemberID(), apitest.JSON{"mobile": "9000000001"}).RequireFieldError("mobile", api.FieldErrorCodeSignedInAddress)
}

func TestANewMobileSignsTheOldUserOutAndIsInvited(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).MustCreateCompany()
	employee := owner.MustAddEmployee()

	updated := apitest.Decode[api.Member](owner.UpdateMember(employee.GetMemberID(), apitest.JSON{"mobile": "9000000001"}))

	assert.Equal(t, api.MemberStatusInvited, updated.Status)
	assert.Len(t, owner.Server.Outbox.ListMessages("9000000001"), 1)
	employee.Get("/company").RequireError(api.ErrorCodeUnauthenticated)
}

func TestANewEmailKeepsTheSessionOfTheMobile(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).MustCreateCompany()
	employee := owner.MustAddEmployee(apitest.JSON{"email": "old@example.com"})

	owner.UpdateMember(employee.GetMemberID(), apitest.JSON{"email": "new@example.com"}).RequireSuccess()

	assert.Equal(t, api.MemberStatusActive, employee.MustGetMember(employee.GetMemberID()).Status)
}

func TestANewBankAccountNotifiesTheMemberAndTheOwnerOnce(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).MustCreateCompany()
	hr, employee := owner.MustAddHR(), owner.MustAddEmployee(identifiers)

	hr.UpdateMember(employee.GetMemberID(), apitest.JSON{"bankAccount": "999888777666"}).RequireSuccess()
	hr.UpdateMember(employee.GetMemberID(), apitest.JSON{"bankAccount": "9998 8877 7666"}).RequireSuccess()

	assert.Equal(t, []int{1, 1, 0}, []int{countAccountNotifications(employee), countAccountNotifications(owner), countAccountNotifications(hr)})
}

func TestMembersSetTheirOwnPreferencesOneAtATime(t *testing.T) {
	t.Parallel()
	employee := apitest.NewServer(t).MustCreateCompany().MustAddEmployee()
	employee.Patch("/member-preferences", apitest.JSON{"language": "hi"}).RequireSuccess()

	updated := apitest.Decode[api.Member](employee.Patch("/member-preferences", apitest.JSON{"hideBirthday": true}))

	assert.Equal(t, []any{api.LanguageHi, true}, []any{updated.Language, updated.HideBirthday})
}

func TestErasingRemovesTheSignInAndPersonalDetails(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).MustCreateCompany()
	employee := owner.MustAddEmployee(apitest.JSON{"email": "asha@example.com", "dob": "1990-02-01", "notes": "Lives nearby"})

	err := owner.Server.DB.Transaction(t.Context(), func(ctx context.Context) error {
		_, err := owner.Server.Services.Members.ErasePersonalData(ctx, owner.GetCompanyID(), employee.GetMemberID())
		return err
	})

	require.NoError(t, err)
	erased := owner.MustGetMember(employee.GetMemberID())
	assert.Empty(t, erased.Mobile+erased.Email+erased.Notes)
	assert.Nil(t, erased.Dob)
	employee.Get("/company").RequireError(api.ErrorCodeUnauthenticated)
}
