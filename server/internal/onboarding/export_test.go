package onboarding_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kaamkaaj/internal/apitest"
)

func TestAnExportImportsIntoAnotherCompanyUnchanged(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).MustCreateCompany()
	added := owner.MustAddMember(apitest.JSON{
		"name": "=Mira Das", "email": "mira@example.com", "dob": "1991-03-04", "gender": "female", "department": "बिलिंग", "designation": "Clerk",
		"relativeName": "Anil Das", "officialName": "MIRA DAS", "bankAccount": "000456789012345000", "ifsc": "UTIB0000789", "upiId": "mira@okbank",
		"pan": "ABCDE1234F", "uan": "100000000001", "esiNo": "0100000002", "paymentMode": "upi", "locationPolicy": "anywhere", "appRole": "hr",
		"attendanceMode": "manual", "sendInvite": false,
		"salary": apitest.JSON{"basic": 18_000_50, "hra": 7_200_00, "special": 100_00, "otherAllowances": 200_00, "monthlyTds": 300_00, "pfOptIn": true},
	})
	expected := owner.MustGetMember(added.ID)

	for _, query := range []string{"format=xlsx", "format=csv", "format=xlsx&language=hi", "format=csv&language=hi"} {
		otherOwner := owner.Server.MustCreateCompany()
		result := importText(otherOwner, "", string(owner.Get("/member-export?"+query).RequireSuccess().Body))

		require.Empty(t, listErrors(result), query)
		actual := otherOwner.MustGetMember(*result.Items[0].MemberID)
		actual.ID, actual.CompanyID, actual.ShiftID, actual.OfficeID = expected.ID, expected.CompanyID, expected.ShiftID, expected.OfficeID
		actual.Salary.ID, actual.Salary.MemberID = expected.Salary.ID, expected.ID
		assert.Equal(t, expected, actual, query)
	}
}

func TestANameThatStartsWithAnEqualsSignStaysText(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).MustCreateCompany()
	owner.MustAddMember(apitest.JSON{"name": "=1+1"})

	assert.Contains(t, string(owner.Get("/member-export?format=csv").RequireSuccess().Body), "\n'=1+1,")
}

func TestAFormerMemberInAnExportIsNotImportedAsEmployed(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).MustCreateCompany()
	owner.DeactivateMember(owner.MustAddMember().ID, "2026-05-01").RequireSuccess()

	result := importText(owner.Server.MustCreateCompany(), "", string(owner.Get("/member-export").RequireSuccess().Body))

	assert.Equal(t, []string{"2 lastWorkingDay ALREADY_LEFT"}, listErrors(result))
}

func TestEveryColumnOfTheTemplateIsRecognised(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).MustCreateCompany()
	for _, language := range []string{"en", "hi"} {
		template := owner.Get("/member-imports/template?format=csv&language=" + language).RequireSuccess().Body

		result := importText(owner, "dryRun=true", string(template)+"Om,9100000011,05/02/2026")

		assert.Equal(t, 1, result.ValidCount)
		for index, column := range result.Columns {
			assert.Equal(t, result.Fields[index].Field, column.Field, column.Header)
		}
	}
}
