package payrollfile

import (
	"io"
	"strconv"

	"kaamkaaj/api"
	"kaamkaaj/internal/money"
	"kaamkaaj/internal/payroll"
	"kaamkaaj/internal/spreadsheet"
)

// The portal's codes for a month with no paid days.
const (
	esiReasonNone        = "0"
	esiReasonOnLeave     = "1"
	esiReasonLeftService = "2"
)

var esiColumns = []spreadsheet.Column{
	{Title: "Insurance number", Width: 18}, {Title: "Name", Width: 32}, {Title: "Days paid", Width: 12}, {Title: "Wages", Width: 12},
	{Title: "Reason code for zero days", Width: 26}, {Title: "Last working day", Width: 18},
}

func findESIOmission(candidate slip) api.ExportOmissionReason {
	switch {
	case !candidate.Pay.ESI.IsCovered:
		return api.ExportOmissionReasonNotInEsi
	case candidate.identifiers.ESINo == "":
		return api.ExportOmissionReasonNoEsiNumber
	case formatESIName(candidate.getOfficialName()) == "":
		return api.ExportOmissionReasonNoLatinName
	default:
		return noOmission
	}
}

// writeESISheet writes the monthly contribution sheet. The portal requires every cell to be text.
func writeESISheet(output io.Writer, slips []slip) error {
	return spreadsheet.WriteXLSX(output, spreadsheet.Sheet{Name: "ESI", Columns: esiColumns, Rows: mapRows(slips, buildESIRow)})
}

func buildESIRow(source slip) []any {
	paidDayCount := int((source.Pay.Attendance.PayableDays + payroll.FullDay - 1) / payroll.FullDay)
	reasonCode, lastWorkingDay := esiReasonNone, ""
	if paidDayCount == 0 {
		reasonCode = esiReasonOnLeave
		if source.Employee.LastWorkingDay != nil {
			reasonCode, lastWorkingDay = esiReasonLeftService, source.Employee.LastWorkingDay.FormatIndian()
		}
	}
	return []any{
		source.identifiers.ESINo, formatESIName(source.getOfficialName()), strconv.Itoa(paidDayCount),
		money.FormatWholeRupees(source.Pay.ESI.Wages), reasonCode, lastWorkingDay,
	}
}
