package payrollfile

import (
	"encoding/json"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"kaamkaaj/api"
	"kaamkaaj/internal/payroll"
)

func buildEnglishDocument(source slip) api.PayslipDocument {
	return buildDocument(newFinalisedRun(), source, payroll.Totals{}, api.LanguageEn)
}

func TestFullMonthExplainsTheMonthlyAmount(t *testing.T) {
	actual := buildEnglishDocument(newSlip()).Earnings.Lines[0].Explanation
	assert.Equal(t, "The full monthly amount of ₹20,000, since all 30 days are paid.", actual)
}

func TestPartMonthExplainsThePaidDays(t *testing.T) {
	source := newSlip()
	source.Pay.Attendance.PayableDays, source.Pay.Earnings.Basic = 53, 17_667*rupee
	actual := buildEnglishDocument(source).Earnings.Lines[0].Explanation
	assert.Equal(t, "₹20,000 a month × 26.5 of 30 days = ₹17,667, to the rupee.", actual)
}

func newSlipWithRaise() slip {
	source := newSlip()
	source.Pay.Rates = []payroll.MonthlyRate{
		{Components: payroll.Components{Basic: 20_000 * rupee}, From: june.FirstDay(), To: june.FirstDay() + 19, PayableDays: 40},
		{Components: payroll.Components{Basic: 24_000 * rupee}, From: june.FirstDay() + 20, To: june.LastDay(), PayableDays: 20},
	}
	source.Pay.Earnings.Basic = 21_333 * rupee
	return source
}

func TestRaiseExplainsTheDaysAtEachRate(t *testing.T) {
	actual := buildEnglishDocument(newSlipWithRaise()).Earnings.Lines[0].Explanation
	assert.Equal(t, "₹20,000 a month × 20 of 30 days + ₹24,000 a month × 10 of 30 days = ₹21,333, to the rupee.", actual)
}

func TestOverriddenDaysAcrossARaiseExplainTheAverageRate(t *testing.T) {
	source := newSlipWithRaise()
	source.Pay.Attendance.PayableDays, source.Pay.Attendance.OverrideReason = 30, "Agreed"
	assert.Contains(t, buildEnglishDocument(source).Earnings.Lines[0].Explanation, "average rate × 15 of 30 days")
}

func TestCappedPFExplainsTheCap(t *testing.T) {
	actual := buildEnglishDocument(newSlip()).Deductions.Lines[0].Explanation
	assert.Contains(t, actual, "12% of ₹15,000, the most on which PF is counted, in place of your earned basic of ₹20,000")
}

func TestESIUnderTheLabourCodesNamesCodeWages(t *testing.T) {
	source := newESISlip()
	source.Pay.RuleSet = api.RuleSetLabourCode
	assert.Contains(t, buildEnglishDocument(source).Deductions.Lines[0].Explanation, "0.75% of your wages under the Labour Codes, ₹18,000")
}

func TestSingleSalaryWithoutPFIsNotCalledBasic(t *testing.T) {
	assert.Equal(t, "Salary", buildEnglishDocument(newESISlip()).Earnings.Lines[0].Label)
}

func TestIdentifiersAreMasked(t *testing.T) {
	source := newESISlip()
	encoded, err := json.Marshal(buildEnglishDocument(source))
	require.NoError(t, err)
	for _, identifier := range []string{source.identifiers.BankAccount, source.identifiers.PAN, source.identifiers.UAN, source.identifiers.ESINo} {
		assert.NotContains(t, string(encoded), identifier)
		assert.Contains(t, string(encoded), "•"+identifier[len(identifier)-4:])
	}
}

func TestIssueDateIsTheIndianDateOfFinalising(t *testing.T) {
	assert.Contains(t, buildEnglishDocument(newSlip()).PayDetails.Fields, api.SlipField{Label: "Date of issue", Value: "01/07/2026"})
}

func TestUnpaidDatesAreGroupedByReason(t *testing.T) {
	source := newSlip()
	source.Pay.Attendance.UnpaidDays = []payroll.UnpaidDay{
		{Date: june.FirstDay(), Reason: api.UnpaidReasonAbsent, Length: payroll.FullDay},
		{Date: june.FirstDay() + 1, Reason: api.UnpaidReasonUnpaidLeave, Length: 1},
		{Date: june.FirstDay() + 2, Reason: api.UnpaidReasonAbsent, Length: payroll.FullDay},
	}
	expected := []api.SlipField{{Label: "Absent", Value: "01/06/2026, 03/06/2026"}, {Label: "Unpaid leave, half day", Value: "02/06/2026"}}
	assert.Equal(t, expected, buildEnglishDocument(source).UnpaidDays.Fields)
}

func TestNotesGiveTheOverrideReasonAndTheAdvanceBalance(t *testing.T) {
	source := newSlip()
	source.Pay.Attendance.OverrideReason, source.Pay.AdvanceBalance = "100% agreed", 8_000*rupee
	expected := []string{"HR set the paid days to 30. Reason: 100% agreed", "Advance still to be repaid: ₹8,000"}
	assert.Equal(t, expected, buildEnglishDocument(source).Notes)
}

func TestHindiDocumentSpellsTheNetInHindi(t *testing.T) {
	document := buildDocument(newFinalisedRun(), newSlip(), payroll.Totals{}, api.LanguageHi)
	assert.Equal(t, "जून 2026", document.Period)
	assert.Equal(t, "सत्ताईस हज़ार सात सौ रुपये मात्र", document.NetInWords)
}

func TestPrintedLinesAddUpToPrintedTotals(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		document := buildEnglishDocument(slipGenerator.Draw(t, "slip"))
		sumLines := func(section *api.SlipSection) (sum int64) {
			if section == nil {
				return 0
			}
			for _, line := range section.Lines {
				sum += line.Amount
			}
			assert.Equal(t, section.Total, sum, section.Title)
			return sum
		}
		sumLines(document.EmployerContributions)
		assert.Equal(t, document.Net.Amount, sumLines(&document.Earnings)+sumLines(document.Additions)-sumLines(&document.Deductions))
	})
}

func TestEveryPhraseIsFilledInBothLanguages(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		source := slipGenerator.Draw(t, "slip")
		for _, language := range []api.Language{api.LanguageEn, api.LanguageHi} {
			encoded, err := json.Marshal(buildDocument(newFinalisedRun(), source, payroll.Totals{}, language))
			require.NoError(t, err)
			// fmt marks a missing, spare or mistyped argument with "%!".
			assert.NotContains(t, string(encoded), "%!")
		}
	})
}
