package onboarding_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"kaamkaaj/api"
	"kaamkaaj/internal/apitest"
)

func TestAcceptance01SetupStartsATrialWithNoEmployees(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.SetNow("2026-06-01 10:00")

	owner := server.MustCreateTrialCompany()

	company := apitest.Decode[api.Company](owner.Get("/company"))
	assert.Equal(t, api.PlanStatusTrial, company.PlanStatus)
	assert.WithinDuration(t, apitest.ParseTime("2026-06-15 10:00"), company.TrialEndsAt, 0)
	assert.Len(t, apitest.Decode[api.OfficeList](owner.Get("/offices")).Items, 1)
	assert.Empty(t, apitest.Decode[struct{ Items []any }](owner.Get("/attendance/team?date=2026-06-01")).Items)
}

func TestANewCompanyHasTheDefaultShift(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).MustCreateCompany()

	shift := apitest.Decode[api.ShiftList](owner.Get("/shifts")).Items[0]

	assert.Equal(t, []any{"09:30", "18:30", 10, []int{0}}, []any{shift.Start.String(), shift.End.String(), shift.GraceMin, shift.WeekOffs})
}

func TestTheOwnerIsAnActiveManualMemberWithTheirAddress(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).MustSignIn("suresh@example.com")

	owner := apitest.Decode[api.Session](user.Post("/companies", apitest.NewCompanyBody())).Member

	assert.Equal(t,
		[]any{api.AppRoleOwner, api.MemberStatusActive, api.AttendanceModeManual, "suresh@example.com"},
		[]any{owner.AppRole, owner.Status, owner.AttendanceMode, owner.Email})
}

func TestInvalidSetupStoresNothing(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	response := server.MustSignIn(apitest.NewMobile()).Post("/companies", apitest.Merge(apitest.NewCompanyBody(), apitest.JSON{"ownerName": " "}))

	response.RequireFieldError("ownerName", api.FieldErrorCodeRequired)
	assert.NotContains(t, server.DumpTables()["companies"], "Rao General Store")
}
