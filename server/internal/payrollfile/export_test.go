package payrollfile

import (
	"bytes"
	"encoding/csv"
	"slices"
	"strconv"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"
	"pgregory.net/rapid"

	"kaamkaaj/api"
	"kaamkaaj/internal/payroll"
)

func selectSlips(exportType api.PayrollExportType, slips ...slip) ([]slip, api.PayrollExport) {
	index := slices.IndexFunc(exportFormats, func(format exportFormat) bool { return format.exportType == exportType })
	return exportFormats[index].selectSlips(newFinalisedRun(), slips)
}

func readBankRows(t require.TestingT, slips ...slip) [][]string {
	var output bytes.Buffer
	require.NoError(t, writeBankFile(&output, slips))
	rows, err := csv.NewReader(&output).ReadAll()
	require.NoError(t, err)
	return rows[1:]
}

func readECRRows(t require.TestingT, slips ...slip) (rows [][]string) {
	var output strings.Builder
	require.NoError(t, writeECR(&output, slips))
	for line := range strings.Lines(output.String()) {
		rows = append(rows, strings.Split(strings.TrimSpace(line), "#~#"))
	}
	return rows
}

func readWorkbook(t require.TestingT, content *bytes.Buffer) [][]string {
	workbook, err := excelize.OpenReader(content, excelize.Options{RawCellValue: true})
	require.NoError(t, err)
	defer workbook.Close()
	rows, err := workbook.GetRows(workbook.GetSheetName(0))
	require.NoError(t, err)
	return rows
}

func readESIRows(t require.TestingT, slips ...slip) [][]string {
	var output bytes.Buffer
	require.NoError(t, writeESISheet(&output, slips))
	return readWorkbook(t, &output)[1:]
}

func readRegister(t require.TestingT, slips ...slip) [][]string {
	var output bytes.Buffer
	require.NoError(t, writeRegister(&output, newFinalisedRun(), slips, api.LanguageEn))
	return readWorkbook(t, &output)
}

// sumColumns returns, in paise, the sum of columns of whole rupees.
func sumColumns(t require.TestingT, rows [][]string, columnIndexes ...int) (sum int64) {
	for _, row := range rows {
		for _, index := range columnIndexes {
			rupees, err := strconv.ParseInt(strings.TrimSuffix(row[index], ".00"), 10, 64)
			require.NoError(t, err)
			sum += rupees * rupee
		}
	}
	return sum
}

func TestBankRowKeepsLeadingZerosAndTwoDecimals(t *testing.T) {
	expected := [][]string{{"NEFT", "Asha Rao", "000123456789", "HDFC0001234", "27700.00", "Salary June 2026"}}
	assert.Equal(t, expected, readBankRows(t, newSlip()))
}

func TestBankModeIsRTGSFromTwoLakh(t *testing.T) {
	for net, expected := range map[int64]string{1_99_999: "NEFT", 2_00_000: "RTGS"} {
		source := newSlip()
		source.Pay.Net = net * rupee
		assert.Equal(t, expected, readBankRows(t, source)[0][0])
	}
}

func TestBankNameCannotBecomeAFormula(t *testing.T) {
	source := newSlip()
	source.Employee.Name = "=1+1"
	assert.Equal(t, "'=1+1", readBankRows(t, source)[0][1])
}

func TestECRLineHasElevenFields(t *testing.T) {
	source := newSlip()
	wages := 20_000 * rupee
	source.Pay.PF = payroll.ProvidentFund{
		Wages: wages, EPSWages: wages, EDLIWages: wages, Employee: 2_400 * rupee, EPS: 1_666 * rupee, EmployerEPF: 734 * rupee,
	}
	var output strings.Builder
	require.NoError(t, writeECR(&output, []slip{source}))
	assert.Equal(t, "100000000001#~#ASHA RAO#~#30000#~#20000#~#20000#~#20000#~#2400#~#1666#~#734#~#0#~#0\n", output.String())
}

func TestECRCountsOnlyWholeUnpaidDaysWhileEmployed(t *testing.T) {
	source := newSlip()
	source.Pay.Attendance = payroll.Attendance{EmployedDayCount: 15, PayableDays: 25}
	assert.Equal(t, "2", readECRRows(t, source)[0][9])
}

func TestECRNameKeepsOnlyLatinLettersSpacesAndFullStops(t *testing.T) {
	for name, expected := range map[string]string{
		"K. R. Asha": "K. R. ASHA", "René D'Souza-Rao": "RENE DSOUZA RAO", "Ravi #~# 2": "RAVI",
		"किरण Sharma": "", "...": "", strings.Repeat("a", 90): strings.Repeat("A", 85),
	} {
		assert.Equal(t, expected, formatECRName(name), name)
	}
}

func TestESIRowRoundsPaidDaysUp(t *testing.T) {
	source := newESISlip()
	source.Employee.OfficialName, source.Pay.Attendance.PayableDays = "K.Asha Rao", 51
	assert.Equal(t, [][]string{{"0123456789", "K ASHA RAO", "26", "18000", "0"}}, readESIRows(t, source))
}

func TestESIRowWithoutPaidDaysGivesTheReason(t *testing.T) {
	onLeave, leaver := newESISlip(), newESISlip()
	onLeave.Pay.Attendance.PayableDays, leaver.Pay.Attendance.PayableDays = 0, 0
	leaver.Employee.LastWorkingDay = new(june.FirstDay())
	rows := readESIRows(t, onLeave, leaver)
	assert.Equal(t, []string{"1"}, rows[0][4:])
	assert.Equal(t, []string{"2", "01/06/2026"}, rows[1][4:])
}

func TestRegisterLeavesOutColumnsThatNobodyUses(t *testing.T) {
	header := readRegister(t, newESISlip())[0]
	assert.Contains(t, header, "State insurance (ESI)")
	assert.NotContains(t, header, "Provident fund (PF)")
}

func TestOmissionsNameTheMemberAndTheReason(t *testing.T) {
	for _, row := range []struct {
		exportType api.PayrollExportType
		change     func(*slip)
		expected   api.ExportOmissionReason
	}{
		{api.PayrollExportTypeBank, func(s *slip) { s.Employee.PaymentMode = api.PaymentModeCash }, api.ExportOmissionReasonNotPaidByBank},
		{api.PayrollExportTypeBank, func(s *slip) { s.Pay.Net = 0 }, api.ExportOmissionReasonZeroNet},
		{api.PayrollExportTypeBank, func(s *slip) { s.Employee.IFSC = "" }, api.ExportOmissionReasonNoBankAccount},
		{api.PayrollExportTypeEcr, func(s *slip) { s.Pay.PF.IsCovered = false }, api.ExportOmissionReasonNotInPf},
		{api.PayrollExportTypeEcr, func(s *slip) { s.identifiers.UAN = "" }, api.ExportOmissionReasonNoUan},
		{api.PayrollExportTypeEcr, func(s *slip) { s.Employee.Name = "किरण शर्मा" }, api.ExportOmissionReasonNoLatinName},
		{api.PayrollExportTypeEsi, func(*slip) {}, api.ExportOmissionReasonNotInEsi},
		{api.PayrollExportTypeEsi, func(s *slip) { s.Pay.ESI.IsCovered = true }, api.ExportOmissionReasonNoEsiNumber},
	} {
		source := newSlip()
		row.change(&source)
		_, summary := selectSlips(row.exportType, source)
		assert.Equal(t, []api.ExportOmission{{MemberID: source.MemberID, Name: source.Employee.Name, Reason: row.expected}}, summary.Omissions)
	}
}

var slipsGenerator = rapid.SliceOfN(slipGenerator, 1, 8)

func TestEverySlipIsIncludedOrReportedAsOmitted(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		slips := slipsGenerator.Draw(t, "slips")
		for _, format := range exportFormats {
			included, summary := format.selectSlips(newFinalisedRun(), slips)
			assert.Len(t, slips, len(included)+len(summary.Omissions), format.exportType)
		}
	})
}

func TestBankFileTotalEqualsTheNetOfItsSlips(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		included, summary := selectSlips(api.PayrollExportTypeBank, slipsGenerator.Draw(t, "slips")...)
		assert.Equal(t, summary.Total, sumColumns(t, readBankRows(t, included...), 4))
	})
}

func TestECRTotalEqualsTheContributionsOfItsSlips(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		included, summary := selectSlips(api.PayrollExportTypeEcr, slipsGenerator.Draw(t, "slips")...)
		assert.Equal(t, summary.Total, sumColumns(t, readECRRows(t, included...), 6, 7, 8))
	})
}

func TestESISheetTotalEqualsTheWagesOfItsSlips(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		included, _ := selectSlips(api.PayrollExportTypeEsi, slipsGenerator.Draw(t, "slips")...)
		var expected int64
		for _, source := range included {
			expected += source.Pay.ESI.Wages
		}
		assert.Equal(t, expected, sumColumns(t, readESIRows(t, included...), 3))
	})
}

func TestRegisterRowsAndTotalRowEqualTheNetOfAllSlips(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		included, summary := selectSlips(api.PayrollExportTypeRegister, slipsGenerator.Draw(t, "slips")...)
		rows := readRegister(t, included...)
		netIndex, totalIndex := slices.Index(rows[0], "Net pay"), len(rows)-1
		assert.Equal(t, summary.Total, sumColumns(t, rows[1:totalIndex], netIndex))
		assert.Equal(t, summary.Total, sumColumns(t, rows[totalIndex:], netIndex))
	})
}
