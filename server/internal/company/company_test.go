package company_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kaamkaaj/api"
	"kaamkaaj/internal/apitest"
	"kaamkaaj/internal/civil"
)

func TestUpdateKeepsOmittedFields(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).MustCreateCompany(apitest.JSON{"pan": "abcde1234f", "allowUnlocatedPunch": true})

	updated := apitest.Decode[api.Company](owner.Patch("/company", apitest.JSON{"allowUnlocatedPunch": false, "tan": "blra 12345 b"}))

	assert.Equal(t, updated, apitest.Decode[api.Company](owner.Get("/company")))
	assert.Equal(t, []any{"Rao General Store", "ABCDE1234F", "BLRA12345B", false}, []any{updated.Name, updated.Pan, updated.Tan, updated.AllowUnlocatedPunch})
}

func TestUpdateReportsEveryInvalidField(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).MustCreateCompany()

	problem := owner.Patch("/company", apitest.JSON{"name": " ", "state": "XX", "pan": "123"}).RequireError(api.ErrorCodeValidationFailed)

	assert.Equal(t, []api.FieldError{{Field: "name", Code: "REQUIRED"}, {Field: "state", Code: "INVALID"}, {Field: "pan", Code: "INVALID"}}, problem.FieldErrors)
}

func TestUpdateOfAnEarlierVersionIsRefused(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).MustCreateCompany()
	owner.Patch("/company", apitest.JSON{"payrollDay": 5, "version": 1}).RequireSuccess()

	owner.Patch("/company", apitest.JSON{"payrollDay": 7, "version": 1}).RequireError(api.ErrorCodeEditConflict)
}

func TestFormerStateCodeBecomesTheCurrentOne(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).MustCreateCompany(apitest.JSON{"state": "TG"})

	assert.EqualValues(t, "TS", apitest.Decode[api.Company](owner.Get("/company")).State)
}

func TestEmployeesSeeTheCompanyPANMasked(t *testing.T) {
	t.Parallel()
	employee := apitest.NewServer(t).MustCreateCompany(apitest.JSON{"pan": "ABCDE1234F"}).MustAddEmployee()

	assert.Equal(t, "••••••234F", apitest.Decode[api.Company](employee.Get("/company")).Pan)
}

func TestASetupStepIsDismissedOnce(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).MustCreateCompany()
	owner.Post("/company/dismissed-setup-steps", apitest.JSON{"step": "holidays"}).RequireSuccess()
	owner.Post("/company/dismissed-setup-steps", apitest.JSON{"step": "holidays"}).RequireSuccess()

	assert.Equal(t, []api.SetupStep{"holidays"}, apitest.Decode[api.Company](owner.Get("/company")).DismissedSetupSteps)
}

func TestALapseStaysReadOnlyAfterAPurchase(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.SetNow("2026-06-01 10:00")
	companyID := server.MustCreateTrialCompany().GetCompanyID()
	server.SetNow("2026-06-20 10:00")
	_, err := server.Services.Companies.SetPlanEnd(t.Context(), companyID, apitest.ParseTime("2027-06-20 10:00"))
	require.NoError(t, err)

	company, err := server.Services.Companies.Load(t.Context(), companyID)

	require.NoError(t, err)
	for date, expected := range map[string]bool{"2026-06-14": false, "2026-06-15": true, "2026-06-20": true, "2026-06-21": false, "2027-06-20": true} {
		assert.Equal(t, expected, company.IsReadOnlyOn(civil.MustParseDate(date)), date)
	}
}

func TestOfficeRadiusDefaultsTo100Metres(t *testing.T) {
	t.Parallel()
	assert.Equal(t, 100, apitest.NewServer(t).MustCreateCompany().MustAddWarehouse().RadiusM)
}

func TestOfficeUpdateKeepsOmittedFields(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).MustCreateCompany()
	expected := owner.MustAddWarehouse()

	owner.Patch("/offices/"+expected.ID.String(), apitest.JSON{"radiusM": 250}).RequireSuccess()

	expected.RadiusM = 250
	assert.Equal(t, expected, apitest.Decode[api.OfficeList](owner.Get("/offices")).Items[1])
}

func TestOfficeNamesAreUnique(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).MustCreateCompany()

	owner.Post("/offices", apitest.JSON{"name": "main  SHOP", "lat": 1, "lng": 1}).RequireFieldError("name", api.FieldErrorCodeDuplicate)
}

func TestDeletingAnOfficeInUseNamesItsMembers(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).MustCreateCompany()
	office := owner.MustAddWarehouse()
	for _, name := range []string{"Dev", "Bela", "Chitra", "Amit"} {
		owner.MustAddMember(apitest.JSON{"name": name, "officeId": office.ID})
	}

	problem := owner.Delete("/offices/" + office.ID.String()).RequireError(api.ErrorCodeOfficeInUse)

	assert.Equal(t, map[string]string{"count": "4", "names": "Amit, Bela, Chitra…"}, problem.Params)
}

func TestAFormerMemberDoesNotKeepAnOfficeInUse(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).MustCreateCompany()
	office := owner.MustAddWarehouse()
	owner.DeactivateMember(owner.MustAddMember(apitest.JSON{"officeId": office.ID}).ID, "2026-05-01").RequireSuccess()

	owner.Delete("/offices/" + office.ID.String()).RequireSuccess()

	assert.Len(t, apitest.Decode[api.OfficeList](owner.Get("/offices")).Items, 1)
}

func TestDeletingTheCompanyRowRemovesItsPeopleAndSchedule(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).MustCreateCompany()
	owner.MustAddMember(apitest.JSON{"shiftId": owner.MustAddNightShift().ID, "salary": apitest.JSON{"basic": 100}})

	require.NoError(t, owner.Server.DB.Session(t.Context()).Exec("DELETE FROM companies").Error)

	for tableName, rows := range owner.Server.DumpTables() {
		assert.NotContains(t, rows, owner.GetCompanyID().String(), tableName)
	}
}
