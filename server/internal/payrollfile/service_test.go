package payrollfile_test

import (
	"archive/zip"
	"bytes"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kaamkaaj/api"
	"kaamkaaj/internal/apitest"
	"kaamkaaj/internal/civil"
	"kaamkaaj/internal/money"
)

const rupee = money.Rupee

// fixture is a company with one employee: basic ₹20,000, HRA ₹10,000, PF and ₹500 of TDS, and a draft for May 2026.
type fixture struct {
	owner, employee   *apitest.Client
	runPath, slipPath string
}

func newDraft(t *testing.T, overrides ...apitest.JSON) fixture {
	t.Parallel()
	f := fixture{owner: apitest.NewServer(t).MustCreateCompany()}
	f.employee = f.owner.MustAddEmployee(apitest.Merge(apitest.JSON{
		"name": "Asha Rao", "bankAccount": "000123456789", "ifsc": "HDFC0001234", "uan": "100000000001",
		"salary": apitest.JSON{"basic": 20_000 * rupee, "hra": 10_000 * rupee, "pfOptIn": true, "monthlyTds": 500 * rupee},
	}, overrides...))
	run := f.owner.MustCreateRun("2026-05")
	f.runPath = "/payroll/runs/" + run.ID.String()
	f.slipPath = "/payslips/" + f.owner.ListRunSlips(run.ID)[0].ID.String()
	return f
}

func newFinalised(t *testing.T, overrides ...apitest.JSON) fixture {
	f := newDraft(t, overrides...)
	f.owner.Post(f.runPath+"/finalise", nil).RequireSuccess()
	return f
}

func (f *fixture) updateEmployee(changes apitest.JSON) {
	f.owner.Patch("/members/"+f.employee.GetMemberID().String(), changes).RequireSuccess()
}

func (f *fixture) downloadText(exportType string) string {
	return string(f.owner.Get(f.runPath + "/exports/" + exportType).RequireSuccess().Body)
}

func TestEmployeeReadsTheirSlipInHindi(t *testing.T) {
	f := newFinalised(t)
	document := apitest.Decode[api.PayslipDocument](f.employee.Get(f.slipPath + "/document?language=hi"))
	assert.Equal(t, "वेतन पर्ची", document.Title)
	assert.Equal(t, 27_700*rupee, document.Net.Amount)
	assert.Nil(t, document.DraftNotice)
}

func TestEmployeeDownloadsTheirSlipAsAPDF(t *testing.T) {
	f := newFinalised(t)
	response := f.employee.Get(f.slipPath + "/pdf").RequireSuccess()
	assert.Equal(t, "application/pdf", response.Header.Get("Content-Type"))
	assert.Equal(t, "attachment; filename=salary-slip-2026-05-asha-rao.pdf", response.Header.Get("Content-Disposition"))
	assert.True(t, bytes.HasPrefix(response.Body, []byte("%PDF-")))
}

func TestYearToDateAddsEarlierSlips(t *testing.T) {
	f := newDraft(t)
	f.owner.MustFinaliseMonth("2026-04")
	document := apitest.Decode[api.PayslipDocument](f.owner.Get(f.slipPath + "/document"))
	assert.Contains(t, document.YearToDate.Fields, api.SlipField{Label: "Gross earnings", Value: "₹60,000"})
}

func TestDraftSlipIsMarkedForManagers(t *testing.T) {
	f := newDraft(t)
	assert.NotNil(t, apitest.Decode[api.PayslipDocument](f.owner.Get(f.slipPath+"/document")).DraftNotice)
}

func TestDraftSlipIsHiddenFromItsEmployee(t *testing.T) {
	f := newDraft(t)
	f.employee.Get(f.slipPath + "/pdf").RequireError(api.ErrorCodeNotFound)
}

func TestSlipIsHiddenFromAColleague(t *testing.T) {
	f := newFinalised(t)
	f.owner.MustAddEmployee().Get(f.slipPath + "/pdf").RequireError(api.ErrorCodeNotFound)
}

func TestExportsAreHiddenFromAnotherCompany(t *testing.T) {
	f := newFinalised(t)
	f.owner.Server.MustCreateCompany().Get(f.runPath + "/exports/bank").RequireError(api.ErrorCodeNotFound)
}

func TestDraftHasNoFilesOrDues(t *testing.T) {
	f := newDraft(t)
	for _, path := range []string{"/exports", "/exports/bank", "/dues"} {
		f.owner.Get(f.runPath + path).RequireError(api.ErrorCodeRunNotFinalised)
	}
}

func TestFileOfAnUnusedSchemeIsNotListed(t *testing.T) {
	f := newFinalised(t)
	var actual []api.PayrollExportType
	for _, file := range apitest.Decode[api.PayrollExports](f.owner.Get(f.runPath + "/exports")).Files {
		actual = append(actual, file.ExportType)
	}
	assert.Equal(t, []api.PayrollExportType{"bank", "register", "ecr", "slips"}, actual)
}

func TestBankFileKeepsTheAccountOfTheDayOfFinalising(t *testing.T) {
	f := newFinalised(t, apitest.JSON{"uan": nil})
	f.updateEmployee(apitest.JSON{"bankAccount": "999999999999"})
	assert.Contains(t, f.downloadText("bank"), "NEFT,Asha Rao,000123456789,HDFC0001234,27700.00,Salary May 2026")
}

func TestUANAddedAfterFinalisingCompletesTheECR(t *testing.T) {
	f := newFinalised(t, apitest.JSON{"uan": nil})
	require.Empty(t, f.downloadText("ecr"))
	f.updateEmployee(apitest.JSON{"uan": "100000000002"})
	assert.Equal(t, "100000000002#~#ASHA RAO#~#30000#~#15000#~#15000#~#15000#~#1800#~#1250#~#550#~#0#~#0\n", f.downloadText("ecr"))
}

func TestOfficialNameAddedAfterFinalisingCompletesTheECR(t *testing.T) {
	f := newFinalised(t, apitest.JSON{"name": "किरण शर्मा"})
	require.Empty(t, f.downloadText("ecr"))
	f.updateEmployee(apitest.JSON{"officialName": "Kiran Sharma"})
	assert.Contains(t, f.downloadText("ecr"), "#~#KIRAN SHARMA#~#")
}

func TestSlipsExportIsAZipOfPDFs(t *testing.T) {
	f := newFinalised(t)
	content := []byte(f.downloadText("slips"))
	archive, err := zip.NewReader(bytes.NewReader(content), int64(len(content)))
	require.NoError(t, err)
	require.Len(t, archive.File, 1)
	assert.Equal(t, "salary-slip-2026-05-asha-rao.pdf", archive.File[0].Name)
}

func TestExportIsAudited(t *testing.T) {
	f := newFinalised(t)
	f.downloadText("register")
	assert.Contains(t, f.owner.Server.DumpTables()["audit_entries"], string(api.AuditActionPayrollExported))
}

func TestDuesListSalariesTDSAndPFWithTheirDates(t *testing.T) {
	f := newFinalised(t)
	seventh, fifteenth := civil.MustParseDate("2026-06-07"), civil.MustParseDate("2026-06-15")
	expected := api.RunDues{Total: 32_375 * rupee, Dues: []api.RunDue{
		{
			Kind: "salaries", Amount: 27_700 * rupee, DueOn: &seventh, UnpaidAmount: new(27_700 * rupee),
			Parts: []api.RunDuePart{{Kind: "byBank", Amount: 27_700 * rupee}},
		},
		{Kind: "tds", Amount: 500 * rupee, DueOn: &seventh, Parts: []api.RunDuePart{}},
		{Kind: "pf", Amount: 4_175 * rupee, DueOn: &fifteenth, Parts: []api.RunDuePart{
			{Kind: "employeeShare", Amount: 1_800 * rupee}, {Kind: "employerEpf", Amount: 550 * rupee},
			{Kind: "eps", Amount: 1_250 * rupee}, {Kind: "edli", Amount: 75 * rupee}, {Kind: "adminCharge", Amount: 500 * rupee},
		}},
	}}
	assert.Equal(t, expected, apitest.Decode[api.RunDues](f.owner.Get(f.runPath+"/dues")))
}

func TestOneOffDeductionStaysWithTheCompany(t *testing.T) {
	f := newDraft(t)
	f.owner.Patch(f.slipPath, apitest.JSON{"otherDeductions": []apitest.JSON{{"label": "Breakage", "amount": 700 * rupee}}}).RequireSuccess()
	f.owner.Post(f.runPath+"/finalise", nil).RequireSuccess()
	assert.Equal(t, 700*rupee, apitest.Decode[api.RunDues](f.owner.Get(f.runPath+"/dues")).RetainedDeductions)
}
