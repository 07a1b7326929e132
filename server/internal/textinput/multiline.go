package textinput

import (
	"strings"
	"unicode"
)

// CleanText returns text without surrounding space, and without control characters other than newline and tab.
// It never makes text longer, so a length that was valid stays valid.
func CleanText(text string) string {
	return strings.TrimSpace(strings.Map(func(character rune) rune {
		if unicode.IsControl(character) && character != '\n' && character != '\t' {
			return -1
		}
		return character
	}, text))
}
