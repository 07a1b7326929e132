package member_test

import (
	"fmt"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kaamkaaj/api"
	"kaamkaaj/internal/apitest"
	"kaamkaaj/internal/civil"
	"kaamkaaj/internal/member"
)

func setSalary(client *apitest.Client, memberID uuid.UUID, basic int, effectiveFrom string) api.SalaryStructure {
	return apitest.Decode[api.SalaryStructure](client.Post(apitest.FormatMemberPath(memberID, "/salary-structures"), apitest.JSON{"basic": basic, "effectiveFrom": effectiveFrom}))
}

func listSalaries(client *apitest.Client, memberID uuid.UUID) []api.SalaryStructure {
	return apitest.Decode[api.SalaryStructureList](client.Get(apitest.FormatMemberPath(memberID, "/salary-structures"))).Items
}

func TestARaiseAppliesFromItsDate(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).MustCreateCompany()
	added := owner.MustAddMember(apitest.JSON{"salary": apitest.JSON{"basic": 20_000_00}})
	raise := setSalary(owner, added.ID, 24_000_00, "2026-06-21")

	assert.Equal(t, added.Salary, owner.MustGetMember(added.ID).Salary)
	owner.Server.SetNow("2026-06-21 00:00")
	assert.Equal(t, &raise, owner.MustGetMember(added.ID).Salary)
	assert.Equal(t, []api.SalaryStructure{raise, *added.Salary}, listSalaries(owner, added.ID))
}

func TestASalaryReplacesTheOneWithTheSameDate(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).MustCreateCompany()
	memberID := owner.MustAddMember(apitest.JSON{"salary": apitest.JSON{"basic": 2_000_00}}).ID

	corrected := setSalary(owner, memberID, 20_000_00, "2026-01-01")

	assert.Equal(t, []api.SalaryStructure{corrected}, listSalaries(owner, memberID))
}

func TestASalaryInAnUpdateNeedsItsDate(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).MustCreateCompany()

	response := owner.UpdateMember(owner.MustAddMember().ID, apitest.JSON{"salary": apitest.JSON{"basic": 24_000_00}})

	response.RequireFieldError("salary.effectiveFrom", api.FieldErrorCodeRequired)
}

func TestDeletingARaiseRestoresTheEarlierSalary(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).MustCreateCompany()
	added := owner.MustAddMember(apitest.JSON{"salary": apitest.JSON{"basic": 20_000_00}})
	raise := setSalary(owner, added.ID, 24_000_00, "2026-05-01")

	owner.Delete("/salary-structures/" + raise.ID.String()).RequireSuccess()

	assert.Equal(t, added.Salary, owner.MustGetMember(added.ID).Salary)
}

func TestTheOwnerIsEmployedFromTheirFirstSalary(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).MustCreateCompany()
	firstOfMay := civil.MustParseDate("2026-05-01")

	setSalary(owner, owner.GetMemberID(), 50_000_00, "2026-05-01")

	employed, err := owner.Server.Services.Members.LoadEmployed(t.Context(), owner.GetCompanyID(), firstOfMay, firstOfMay)
	require.NoError(t, err)
	assert.Equal(t, []uuid.UUID{owner.GetMemberID()}, member.GetIDs(employed))
}

func TestTheProposedSplitAddsUpToTheSalary(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).MustCreateCompany()
	for monthlyGross, expected := range map[int]api.SalarySplit{
		30_000_00: {Basic: 15_000_00, Hra: 6_000_00, Special: 9_000_00},
		12_345_50: {Basic: 6_173_00, Hra: 2_469_00, Special: 3_703_50},
		0:         {},
	} {
		assert.Equal(t, expected, apitest.Decode[api.SalarySplit](owner.Get(fmt.Sprint("/salary-split?monthlyGross=", monthlyGross))))
	}
}
