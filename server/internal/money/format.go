package money

import (
	"fmt"
	"strconv"
	"strings"
)

// Format returns amount with the rupee sign and lakh grouping, as in "₹1,23,456" or "-₹99.50".
func Format(amount int64) string {
	if amount < 0 {
		return "-" + Format(-amount)
	}
	text := "₹" + groupDigits(amount/Rupee)
	if paise := amount % Rupee; paise != 0 {
		text += fmt.Sprintf(".%02d", paise)
	}
	return text
}

// FormatDecimal returns a non-negative amount as rupees with two decimals, as in "123456.00".
func FormatDecimal(amount int64) string {
	return fmt.Sprintf("%d.%02d", amount/Rupee, amount%Rupee)
}

// FormatWholeRupees returns amount rounded to rupees, as plain digits.
func FormatWholeRupees(amount int64) string {
	return strconv.FormatInt(RoundHalfUp(amount)/Rupee, 10)
}

// String returns the rate as a percentage, as in "12%" or "0.75%".
func (r Rate) String() string {
	digits := fmt.Sprintf("%d.%02d", r/Percent, r%Percent)
	return strings.TrimSuffix(strings.TrimRight(digits, "0"), ".") + "%"
}

// groupDigits separates the last three digits, and then every two.
func groupDigits(rupees int64) string {
	digits := strconv.FormatInt(rupees, 10)
	for index := len(digits) - 3; index > 0; index -= 2 {
		digits = digits[:index] + "," + digits[index:]
	}
	return digits
}
