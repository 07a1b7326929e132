package onboarding_test

import (
	"fmt"
	"os"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"kaamkaaj/api"
	"kaamkaaj/internal/apitest"
)

const oneRow = "Name,Mobile,DOJ\nOm,9100000011,05/02/2026\n"

func importText(client *apitest.Client, query, content string) api.MemberImport {
	return apitest.Decode[api.MemberImport](client.Upload("/member-imports?"+query, "staff", []byte(content), nil))
}

func readFixture(t *testing.T, name string) string {
	t.Helper()
	content, err := os.ReadFile("testdata/" + name)
	require.NoError(t, err)
	return string(content)
}

func listInputs(result api.MemberImport) []api.MemberInput {
	var inputs []api.MemberInput
	for _, item := range result.Items {
		inputs = append(inputs, item.Member)
	}
	return inputs
}

func listErrors(result api.MemberImport) []string {
	var descriptions []string
	for _, item := range result.Items {
		for _, rowError := range item.Errors {
			descriptions = append(descriptions, fmt.Sprint(item.RowNumber, " ", rowError.Field, " ", rowError.Code))
		}
	}
	return descriptions
}

func listEmployees(client *apitest.Client) []api.Member {
	return apitest.Decode[api.MemberList](client.Get("/members?appRole=employee&limit=500")).Items
}

func buildLargeFile(firstIndex, rowCount int) string {
	var content strings.Builder
	content.WriteString("Name,Mobile,DOJ,Salary,Account,IFSC,PAN\n")
	for index := firstIndex; index < firstIndex+rowCount; index++ {
		fmt.Fprintf(&content, "Worker %d,7%09d,05/02/2026,\"18,000\",5010%08d,UTIB0000789,ABCDE1234F\n", index, index, index)
	}
	return content.String()
}

func TestImportStoresEachRow(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).MustCreateCompany()

	result := importText(owner, "", readFixture(t, "plain.csv"))

	mira := owner.MustGetMember(*result.Items[0].MemberID)
	assert.Equal(t,
		[]any{"Mira Das", "9100000011", "2026-02-05", "Billing", int64(18_000_00), int64(7_200_00), "000456789012", "UTIB0000789"},
		[]any{mira.Name, mira.Mobile, mira.Doj.String(), mira.Department, mira.Salary.Basic, mira.Salary.Hra, mira.BankAccount, mira.Ifsc})
	assert.Len(t, listEmployees(owner), 2)
}

func TestOtherSpellingsOfAFileGiveTheSameMembers(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).MustCreateCompany()
	expected := listInputs(importText(owner, "dryRun=true", readFixture(t, "plain.csv")))

	for _, name := range []string{"titled.csv", "hindi.csv"} {
		result := importText(owner, "dryRun=true", readFixture(t, name))
		assert.Empty(t, listErrors(result), name)
		assert.Equal(t, expected, listInputs(result), name)
	}
}

func TestAWorkbookWithDateAndNumberCellsGivesTheSameMember(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).MustCreateCompany()
	workbook := excelize.NewFile()
	require.NoError(t, workbook.SetSheetRow("Sheet1", "B3", &[]any{"Name", "Mobile", "DOJ", "Basic"}))
	require.NoError(t, workbook.SetSheetRow("Sheet1", "B5", &[]any{"Om", 9100000011, time.Date(2026, time.February, 5, 0, 0, 0, 0, time.UTC), 8333.333}))
	content, err := workbook.WriteToBuffer()
	require.NoError(t, err)

	result := importText(owner, "dryRun=true", content.String())

	assert.Equal(t, listInputs(importText(owner, "dryRun=true", "Name,Mobile,DOJ,Basic\nOm,9100000011,5/2/2026,8333.33")), listInputs(result))
	assert.Equal(t, 5, result.Items[0].RowNumber)
}

func TestADryRunStoresNothing(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).MustCreateCompany()

	assert.Equal(t, 1, importText(owner, "dryRun=true", oneRow).ValidCount)

	assert.Empty(t, listEmployees(owner))
}

func TestRowsWithErrorsAreLeftOut(t *testing.T) {
	t.Parallel()
	hr := apitest.NewServer(t).MustCreateCompany().MustAddHR()

	result := importText(hr, "", strings.Join([]string{
		"Name,Mobile,DOJ,Salary,Basic,Account,Shift,App role",
		"Om,9100000011,05/02/2026,9000,,N/A,general,",
		"Om again,+91 9100000011,05/02/2026,,,,,",
		"Lata,9100000013,30/02/2026,,,,,",
		"Uma,9100000014,05/02/2026,,,1.23E+11,,",
		"Dev,555,05/02/2026,9.000,,,,",
		"Jay,9100000016,05/02/2026,9000,9500,,Evening,HR",
		"???? ????,9100000017,,,,,,",
		"Raj,9100000018,05/02/2026,19,000,,,,",
		strings.Repeat("x", 101) + ",9100000019,05/02/2026,,,,,",
	}, "\n"))

	assert.Equal(t, []string{
		"3 mobile DUPLICATE", "4 doj INVALID_DATE", "5 bankAccount SHORTENED_NUMBER", "6 salary.monthlyGross INVALID_AMOUNT", "6 mobile INVALID",
		"7 shiftId UNKNOWN_OPTION", "7 salary.monthlyGross SALARY_MISMATCH", "7 appRole OWNER_ONLY",
		"8 name UNREADABLE_TEXT", "8 doj REQUIRED", "9 row EXTRA_CELLS", "10 name TOO_LONG",
	}, listErrors(result))
	assert.Len(t, listEmployees(hr), 1)
}

func TestAnErrorNamesItsCell(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).MustCreateCompany()

	result := importText(owner, "", "Name,Mobile,DOJ,A/c no\n\nOm,9100000011,05/02/2026,1.23E+11")

	assert.Equal(t, []api.ImportError{{Field: "bankAccount", Code: "SHORTENED_NUMBER", Cell: new("D3"), Value: new("1.23E+11")}}, result.Items[0].Errors)
}

func TestImportingAFileTwiceAtOnceCreatesNoDuplicates(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).MustCreateCompany()
	content := []byte("Name,Mobile,DOJ,Attendance mode\nOm,9100000011,05/02/2026,\nLata,,05/02/2026,Manual")

	counts := apitest.SendConcurrently(2, func(int) *apitest.Response { return owner.Upload("/member-imports", "staff.csv", content, nil) })

	assert.Equal(t, map[string]int{"": 2}, counts)
	assert.Len(t, listEmployees(owner), 2)
}

func TestAMonthlySalaryIsPaidInFull(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).MustCreateCompany()

	inputs := listInputs(importText(owner, "dryRun=true", "Name,Mobile,DOJ,Salary,Basic\nOm,9100000011,5/2/26,20000,\nUma,9100000012,5/2/26,20000,15000"))

	assert.Equal(t, &api.SalaryStructureInput{Basic: new(int64(10_000_00)), Hra: new(int64(4_000_00)), Special: new(int64(6_000_00))}, inputs[0].Salary)
	assert.Equal(t, &api.SalaryStructureInput{Basic: new(int64(15_000_00)), OtherAllowances: new(int64(5_000_00))}, inputs[1].Salary)
}

func TestHeadersThatOnlyResembleAFieldStayUnmatched(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).MustCreateCompany()

	result := importText(owner, "dryRun=true", "Employee No,Employee Code,Staff No,PF No,Salary (annual),Bank name,Name,Mobile\n1,2,3,4,5,6,Om,9100000011")

	for _, column := range result.Columns[:6] {
		assert.Empty(t, column.Field, column.Header)
	}
}

func TestTheUserCorrectsTheColumnMatching(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).MustCreateCompany()
	content := "Name,Kaun,Sampark,Kab se,Dept\nSeth ji,Om,9100000011,05/02/2026,Old"

	result := importText(owner, "dryRun=true&mapping=1=name,2=mobile,3=doj,4=", content)

	assert.Equal(t, listInputs(importText(owner, "dryRun=true", oneRow)), listInputs(result))
}

func TestAMappingToAnUnknownColumnOrFieldIsRefused(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).MustCreateCompany()
	for _, mapping := range []string{"9=name", "0=height", "name"} {
		owner.Upload("/member-imports?mapping="+mapping, "staff.csv", []byte(oneRow), nil).RequireFieldError("mapping", api.FieldErrorCodeInvalid)
	}
}

func TestAFileWithoutAHeaderKeepsItsFirstRow(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).MustCreateCompany()

	assert.Equal(t, 1, importText(owner, "mapping=0=name,1=mobile,2=doj", "Om,9100000011,05/02/2026").ValidCount)
}

func TestAFileWithoutRowsIsRefused(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).MustCreateCompany()
	for _, content := range []string{"", "Name,Mobile,DOJ\n,,\n"} {
		owner.Upload("/member-imports", "staff.csv", []byte(content), nil).RequireError(api.ErrorCodeFileEmpty)
	}
}

func TestTheRowLimitIsExact(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).MustCreateCompany()

	owner.Upload("/member-imports", "staff.csv", []byte(buildLargeFile(0, 10_001)), nil).RequireError(api.ErrorCodeFileTooManyRows)
}

func TestInvitesAreSentOnceAndOnlyOnRequest(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).MustCreateCompany()
	importText(owner, "", oneRow)
	importText(owner, "sendInvites=true", "Name,Mobile,DOJ\nUma,9100000012,05/02/2026")

	for range 2 {
		require.NoError(t, owner.Server.Services.Members.SendQueuedInvites(t.Context()))
	}

	assert.Empty(t, owner.Server.Outbox.ListMessages("9100000011"))
	assert.Len(t, owner.Server.Outbox.ListMessages("9100000012"), 1)
}

func TestAnOpeningBalanceReplacesTheQuota(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).MustCreateCompany()

	result := importText(owner, "", "Name,Mobile,DOJ,CL balance\nOm,9100000011,05/02/2026,4.5")

	balances := apitest.Decode[struct{ Items []struct{ Balance float64 } }](owner.Get("/leave/balances?memberId=" + result.Items[0].MemberID.String()))
	assert.Equal(t, 4.5, balances.Items[0].Balance)
}

func TestImportTakesTheSameQueriesFor5And500Rows(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).MustCreateCompany()

	assert.Equal(t,
		owner.Server.CountQueries(func() { importText(owner, "", buildLargeFile(0, 5)) }),
		owner.Server.CountQueries(func() { importText(owner, "", buildLargeFile(5, 500)) }))
}

func BenchmarkImport500Rows(b *testing.B) {
	server := apitest.NewServer(b)
	content := buildLargeFile(0, 500)
	for b.Loop() {
		b.StopTimer()
		owner := server.MustCreateCompany()
		b.StartTimer()
		require.Equal(b, 500, importText(owner, "", content).ValidCount)
	}
}

func TestRowsWithoutAMobileGetManualAttendanceOnRequest(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).MustCreateCompany()

	result := importText(owner, "manualWithoutMobile=true", oneRow+"Uma,,05/02/2026\nNeil,12345,05/02/2026")

	assert.Equal(t, 2, result.ValidCount)
	assert.NotEqual(t, new(api.AttendanceModeManual), result.Items[0].Member.AttendanceMode)
	assert.Equal(t, new(api.AttendanceModeManual), result.Items[1].Member.AttendanceMode)
	assert.NotEmpty(t, result.Items[2].Errors)
}

func TestAMemberWithoutAnAddressIsNotListedAsInvited(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).MustCreateCompany()
	importText(owner, "manualWithoutMobile=true", "Name,Mobile,DOJ\nUma,,05/02/2026")

	active := apitest.Decode[api.MemberList](owner.Get("/members?status=active&search=Uma"))

	require.Len(t, active.Items, 1)
	assert.Equal(t, api.MemberStatusActive, active.Items[0].Status)
}
