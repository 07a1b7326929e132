// Package textinput normalises text as people type and paste it.
package textinput

import (
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

// CleanLine returns text as one line in NFC, with single spaces and none at the ends.
// It drops control and direction marks, which arrive with text pasted from a contact list.
func CleanLine(text string) string {
	visible := strings.Map(func(character rune) rune {
		if isInvisible(character) {
			return -1
		}
		return character
	}, text)
	return norm.NFC.String(strings.Join(strings.Fields(visible), " "))
}

func isInvisible(character rune) bool {
	// The joiners select letter forms in Indian scripts.
	if unicode.IsSpace(character) || unicode.Is(unicode.Join_Control, character) {
		return false
	}
	return unicode.In(character, unicode.Cc, unicode.Cf)
}

// NormalizeDigits replaces Devanagari digits with ASCII digits.
func NormalizeDigits(text string) string {
	return strings.Map(func(character rune) rune {
		if character >= '०' && character <= '९' {
			return '0' + character - '०'
		}
		return character
	}, text)
}
