package payrollfile

import (
	"io"

	"kaamkaaj/api"
	"kaamkaaj/internal/money"
	"kaamkaaj/internal/spreadsheet"
)

const minRTGSAmount = 2 * money.Lakh

var bankColumns = []spreadsheet.Column{
	{Title: "Mode"}, {Title: "Beneficiary name"}, {Title: "Account number"}, {Title: "IFSC"}, {Title: "Amount"}, {Title: "Narration"},
}

func findBankOmission(candidate slip) api.ExportOmissionReason {
	switch {
	case candidate.Employee.PaymentMode != api.PaymentModeBank:
		return api.ExportOmissionReasonNotPaidByBank
	case candidate.Pay.Net == 0:
		return api.ExportOmissionReasonZeroNet
	case !hasBankAccount(&candidate.Employee):
		return api.ExportOmissionReasonNoBankAccount
	default:
		return noOmission
	}
}

// writeBankFile writes a CSV with one transfer for each slip. It has no total row, which a bank would try to pay.
func writeBankFile(output io.Writer, slips []slip) error {
	return spreadsheet.WriteCSV(output, spreadsheet.Sheet{Columns: bankColumns, Rows: mapRows(slips, func(source slip) []any {
		mode := "NEFT"
		if source.Pay.Net >= minRTGSAmount {
			mode = "RTGS"
		}
		narration := "Salary " + source.Month.FormatName(string(api.LanguageEn))
		return []any{mode, source.getOfficialName(), source.identifiers.BankAccount, source.Employee.IFSC, money.FormatDecimal(source.Pay.Net), narration}
	})})
}
