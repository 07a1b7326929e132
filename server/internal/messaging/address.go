package messaging

import (
	"net/mail"
	"regexp"
	"strings"

	"kaamkaaj/internal/textinput"
)

var (
	mobileSeparators = strings.NewReplacer(" ", "", "-", "", "(", "", ")", "", ".", "")
	mobilePattern    = regexp.MustCompile(`^(?:\+91|0091|91)?0?([6-9][0-9]{9})$`)
)

// ParseMobile returns the ten digits of an Indian mobile number as people type it.
func ParseMobile(text string) (mobile string, isValid bool) {
	match := mobilePattern.FindStringSubmatch(mobileSeparators.Replace(textinput.NormalizeDigits(textinput.CleanLine(text))))
	if match == nil {
		return "", false
	}
	return match[1], true
}

// ParseEmail returns an e-mail address in lower case.
func ParseEmail(text string) (email string, isValid bool) {
	email = strings.ToLower(textinput.CleanLine(text))
	parsed, err := mail.ParseAddress(email)
	if err != nil || parsed.Address != email {
		return "", false
	}
	if _, domain, _ := strings.Cut(email, "@"); !strings.Contains(domain, ".") {
		return "", false
	}
	return email, true
}

// IsEmail reports whether a parsed address is an e-mail address and not a mobile number.
func IsEmail(address string) bool { return strings.Contains(address, "@") }
