package payrollfile

import (
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"

	"kaamkaaj/internal/civil"
	"kaamkaaj/internal/payroll"
)

const (
	maxECRNameLength = 85
	// maxFileNameLength keeps a name in three-byte letters within a file system's 255 bytes.
	maxFileNameLength = 50
)

// formatECRName returns name in capital Latin letters, spaces and full stops, or "" if it is in another script.
func formatECRName(name string) string {
	var letters strings.Builder
	// Decomposing separates an accent from its letter.
	for _, character := range norm.NFD.String(strings.ToUpper(name)) {
		switch {
		case character == '.' || (character >= 'A' && character <= 'Z'):
			letters.WriteRune(character)
		case unicode.IsLetter(character):
			return ""
		case !unicode.IsMark(character) && character != '\'' && character != '’':
			letters.WriteByte(' ')
		}
	}
	if !strings.ContainsFunc(letters.String(), unicode.IsLetter) {
		return ""
	}
	return strings.TrimSpace(truncateText(joinWords(letters.String()), maxECRNameLength))
}

// formatESIName is formatECRName without full stops.
func formatESIName(name string) string {
	return joinWords(strings.ReplaceAll(formatECRName(name), ".", " "))
}

// formatSlipFileName keeps the letters of any script and nothing that a path could misread.
func formatSlipFileName(month civil.Month, employee payroll.Employee) string {
	isSeparator := func(character rune) bool { return !unicode.In(character, unicode.Letter, unicode.Mark, unicode.Digit) }
	words := strings.FieldsFunc(strings.ToLower(truncateText(employee.Name, maxFileNameLength)), isSeparator)
	return strings.Join(append([]string{"salary-slip", month.String()}, words...), "-") + ".pdf"
}

func joinWords(text string) string { return strings.Join(strings.Fields(text), " ") }

func truncateText(text string, maxLength int) string {
	characters := []rune(text)
	return string(characters[:min(len(characters), maxLength)])
}
