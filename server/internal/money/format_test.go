package money_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"kaamkaaj/internal/money"
)

func TestFormatGroupsDigitsInLakhs(t *testing.T) {
	for amount, expected := range map[int64]string{
		0: "₹0", 999_00: "₹999", 1_000_00: "₹1,000", 1_23_456_00: "₹1,23,456",
		12_34_56_789_00: "₹12,34,56,789", 99_05: "₹99.05", -1_500_00: "-₹1,500",
	} {
		assert.Equal(t, expected, money.Format(amount))
	}
}

func TestFormatDecimalHasTwoDecimalsAndNoGrouping(t *testing.T) {
	assert.Equal(t, "123456.00", money.FormatDecimal(1_23_456*rupee))
}

func TestRatePrintsWithoutTrailingZeros(t *testing.T) {
	for rate, expected := range map[money.Rate]string{0: "0%", 50: "0.5%", 75: "0.75%", 1000: "10%", 833: "8.33%"} {
		assert.Equal(t, expected, rate.String())
	}
}

func TestSpellEnglishUsesLakhsAndCrores(t *testing.T) {
	for rupees, expected := range map[int64]string{
		0:             "Rupees Zero Only",
		1:             "Rupee One Only",
		27_700:        "Rupees Twenty-Seven Thousand Seven Hundred Only",
		1_23_456:      "Rupees One Lakh Twenty-Three Thousand Four Hundred Fifty-Six Only",
		120_00_00_019: "Rupees One Hundred Twenty Crore Nineteen Only",
	} {
		assert.Equal(t, expected, money.SpellEnglish(rupees*rupee))
	}
}

func TestSpellHindiUsesLakhsAndCrores(t *testing.T) {
	for rupees, expected := range map[int64]string{
		0:           "शून्य रुपये मात्र",
		1:           "एक रुपया मात्र",
		27_700:      "सत्ताईस हज़ार सात सौ रुपये मात्र",
		1_23_456:    "एक लाख तेईस हज़ार चार सौ छप्पन रुपये मात्र",
		2_79_68_099: "दो करोड़ उन्यासी लाख अड़सठ हज़ार निन्यानवे रुपये मात्र",
	} {
		assert.Equal(t, expected, money.SpellHindi(rupees*rupee))
	}
}
