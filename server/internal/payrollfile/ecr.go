package payrollfile

import (
	"bufio"
	"io"
	"strconv"
	"strings"

	"kaamkaaj/api"
	"kaamkaaj/internal/money"
	"kaamkaaj/internal/payroll"
)

const (
	ecrSeparator = "#~#"
	// ecrAdvanceRefund is the refund of advances from the fund, which payroll does not handle.
	ecrAdvanceRefund = "0"
)

func findECROmission(candidate slip) api.ExportOmissionReason {
	switch {
	case !candidate.Pay.PF.IsCovered:
		return api.ExportOmissionReasonNotInPf
	case candidate.identifiers.UAN == "":
		return api.ExportOmissionReasonNoUan
	case formatECRName(candidate.getOfficialName()) == "":
		return api.ExportOmissionReasonNoLatinName
	default:
		return noOmission
	}
}

// writeECR writes the provident fund's electronic challan-cum-return: a line for each member, and no header.
func writeECR(output io.Writer, slips []slip) error {
	buffered := bufio.NewWriter(output)
	for _, source := range slips {
		pf := source.Pay.PF
		fields := []string{source.identifiers.UAN, formatECRName(source.getOfficialName())}
		for _, amount := range []int64{source.Pay.Gross, pf.Wages, pf.EPSWages, pf.EDLIWages, pf.Employee, pf.EPS, pf.EmployerEPF} {
			fields = append(fields, money.FormatWholeRupees(amount))
		}
		// A half-paid day has a contribution, so non-contributing days round down.
		nonContributingDays := int(source.Pay.Attendance.CountUnpaidDays() / payroll.FullDay)
		fields = append(fields, strconv.Itoa(nonContributingDays), ecrAdvanceRefund)
		if _, err := buffered.WriteString(strings.Join(fields, ecrSeparator) + "\n"); err != nil {
			return err
		}
	}
	return buffered.Flush()
}
