// Package identifier parses Indian tax, insurance and bank identifiers as people type them.
// Each function returns the canonical form and whether it is valid.
package identifier

import (
	"regexp"
	"strings"

	"kaamkaaj/internal/textinput"
)

var (
	separators = strings.NewReplacer(" ", "", "-", "")

	panPattern         = regexp.MustCompile(`^[A-Z]{5}[0-9]{4}[A-Z]$`)
	tanPattern         = regexp.MustCompile(`^[A-Z]{4}[0-9]{5}[A-Z]$`)
	uanPattern         = regexp.MustCompile(`^[0-9]{12}$`)
	esiNumberPattern   = regexp.MustCompile(`^[0-9]{10}$`)
	ifscPattern        = regexp.MustCompile(`^[A-Z]{4}0[A-Z0-9]{6}$`)
	bankAccountPattern = regexp.MustCompile(`^[0-9]{9,18}$`)
	upiIDPattern       = regexp.MustCompile(`^[a-z0-9][a-z0-9._-]{1,63}@[a-z][a-z0-9.]{1,34}$`)
)

// ParsePAN parses a Permanent Account Number.
func ParsePAN(text string) (string, bool) { return parseCode(panPattern, text) }

// ParseTAN parses a Tax Deduction and Collection Account Number.
func ParseTAN(text string) (string, bool) { return parseCode(tanPattern, text) }

// ParseUAN parses a provident fund Universal Account Number.
func ParseUAN(text string) (string, bool) { return parseCode(uanPattern, text) }

// ParseESINumber parses an Employees' State Insurance number.
func ParseESINumber(text string) (string, bool) { return parseCode(esiNumberPattern, text) }

// ParseIFSC parses a bank branch code.
func ParseIFSC(text string) (string, bool) { return parseCode(ifscPattern, text) }

// ParseBankAccount parses an account number, keeping leading zeros.
func ParseBankAccount(text string) (string, bool) { return parseCode(bankAccountPattern, text) }

// ParseUPIID parses a UPI address such as name@bank.
func ParseUPIID(text string) (string, bool) {
	address := strings.ToLower(textinput.NormalizeDigits(textinput.CleanLine(text)))
	return address, upiIDPattern.MatchString(address)
}

func parseCode(pattern *regexp.Regexp, text string) (string, bool) {
	code := strings.ToUpper(separators.Replace(textinput.NormalizeDigits(textinput.CleanLine(text))))
	return code, pattern.MatchString(code)
}
