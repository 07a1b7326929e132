package spreadsheet

import (
	"regexp"
	"strconv"
	"strings"

	"kaamkaaj/internal/textinput"
)

var (
	scientificPattern = regexp.MustCompile(`^[0-9](?:[.,][0-9]+)?[eE]\+?[0-9]+$`)
	currencyPattern   = regexp.MustCompile(`(?i)₹|rupees|rs\.?|inr|रुपये|रुपए|रु\.?|रू\.?|/-|/=|\s`)
	// amountPattern takes rupees that are ungrouped, or grouped in lakhs or thousands, and up to two decimals.
	amountPattern = regexp.MustCompile(`^([0-9]{1,12}|[0-9]{1,3}(?:,[0-9]{2,3}){0,3},[0-9]{3})(?:\.([0-9]{1,2}))?$`)
	// longFractionPattern leaves out 20.000, whose point may separate thousands.
	longFractionPattern = regexp.MustCompile(`^(?:[0-9]+\.[0-9]{4,}|[0-9]{4,}\.[0-9]{3})$`)
)

// IsScientific reports whether text is a number such as 1.23E+11, which has lost its last digits.
func IsScientific(text string) bool { return scientificPattern.MatchString(text) }

// ParseAmount returns the paise of an amount in rupees, such as "Rs. 1,00,000/-".
// It refuses "20.000" and "20000,50", whose separators could mean either thing.
func ParseAmount(text string) (paise int64, isValid bool) {
	text = currencyPattern.ReplaceAllString(textinput.NormalizeDigits(textinput.CleanLine(text)), "")
	// The result of a formula, such as 8333.3333, has more decimals than its cell shows.
	if longFractionPattern.MatchString(text) {
		number, _ := strconv.ParseFloat(text, 64)
		text = strconv.FormatFloat(number, 'f', 2, 64)
	}
	match := amountPattern.FindStringSubmatch(text)
	if match == nil {
		return 0, false
	}
	paise, err := strconv.ParseInt(strings.ReplaceAll(match[1], ",", "")+(match[2] + "00")[:2], 10, 64)
	return paise, err == nil
}
