package spreadsheet_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"kaamkaaj/internal/spreadsheet"
)

var (
	csvTable      = &spreadsheet.Table{}
	workbookTable = &spreadsheet.Table{IsWorkbook: true}
)

func TestParseDateReadsTheDayBeforeTheMonth(t *testing.T) {
	for _, text := range []string{
		"03/04/2026", "3/4/26", "3.4.2026", "03-04-2026", "2026-04-03", "2026/4/3", "03-Apr-26", "3 April 2026", "3rd April, 2026",
		"Apr 3, 2026", "Friday, 3 April 2026", "03APR2026", "०३/०४/२०२६", "3 अप्रैल 2026", "03/04/2026 00:00:00", "3/4/2026 12:00 AM",
		"2026-04-03T00:00:00", "2026-04-02T18:30:00Z",
	} {
		date, isValid := csvTable.ParseDate(text, 2027)
		assert.True(t, isValid, text)
		assert.Equal(t, "2026-04-03", date.String(), text)
	}
}

func TestParseDatePutsALargeTwoDigitYearInTheLastCentury(t *testing.T) {
	date, _ := csvTable.ParseDate("15-Aug-85", 2027)
	assert.Equal(t, "1985-08-15", date.String())
}

func TestParseDateRefusesWhatItWouldHaveToGuess(t *testing.T) {
	for _, text := range []string{"31/02/2026", "04/15/2026", "3 April", "April 2026", "2026", "46115", "3/4/202", "1/1/1800", "soon"} {
		_, isValid := csvTable.ParseDate(text, 2027)
		assert.False(t, isValid, text)
	}
}

func TestParseDateReadsADayNumberInAWorkbook(t *testing.T) {
	date, _ := workbookTable.ParseDate("46115", 2027)
	assert.Equal(t, "2026-04-03", date.String())
}

func TestParseAmountReadsRupeesAsPeopleWriteThem(t *testing.T) {
	for text, expected := range map[string]int64{
		"20000": 20_000_00, "₹20,000.00": 20_000_00, "Rs. 12,000/-": 12_000_00, "1,00,000": 1_00_000_00, "100,000": 1_00_000_00,
		"INR 15000.5": 15_000_50, "रु. १२०००": 12_000_00, "20\u00a0000": 20_000_00, "8333.33333333": 8_333_33, "0": 0,
	} {
		actual, isValid := spreadsheet.ParseAmount(text)
		assert.True(t, isValid, text)
		assert.Equal(t, expected, actual, text)
	}
}

func TestParseAmountRefusesWhatItWouldHaveToGuess(t *testing.T) {
	for _, text := range []string{"20.000", "20000,50", "20.000,50", "-500", "(500)", "20k", "1.2E+05", "$500", "99999999999999999999"} {
		_, isValid := spreadsheet.ParseAmount(text)
		assert.False(t, isValid, text)
	}
}
