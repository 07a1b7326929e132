package identifier_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"kaamkaaj/internal/identifier"
)

func TestIdentifiersAreParsedAsPeopleTypeThem(t *testing.T) {
	cases := []struct {
		parse          func(string) (string, bool)
		text, expected string
	}{
		{identifier.ParsePAN, " abcde 1234 f", "ABCDE1234F"},
		{identifier.ParseTAN, "blra12345b", "BLRA12345B"},
		{identifier.ParseUAN, "1000-0000-0001", "100000000001"},
		{identifier.ParseESINumber, "१२३४५६७८९०", "1234567890"},
		{identifier.ParseIFSC, "hdfc0000123", "HDFC0000123"},
		{identifier.ParseBankAccount, "0012 3456 7890", "001234567890"},
		{identifier.ParseUPIID, " Asha.Rao@OKHDFC ", "asha.rao@okhdfc"},
	}
	for _, testCase := range cases {
		actual, isValid := testCase.parse(testCase.text)
		assert.True(t, isValid, testCase.text)
		assert.Equal(t, testCase.expected, actual)
	}
}

func TestMalformedIdentifiersAreRefused(t *testing.T) {
	parsersByText := map[string]func(string) (string, bool){
		"ABCD12345F":          identifier.ParsePAN,
		"ABCDE1234F":          identifier.ParseTAN,
		"10000000001":         identifier.ParseUAN,
		"12345678901":         identifier.ParseESINumber,
		"HDFCO000123":         identifier.ParseIFSC,
		"12345678":            identifier.ParseBankAccount,
		"1234567890123456789": identifier.ParseBankAccount,
		"asha.rao":            identifier.ParseUPIID,
	}
	for text, parse := range parsersByText {
		_, isValid := parse(text)
		assert.False(t, isValid, text)
	}
}
