package civil

import "fmt"

var hindiMonthNames = [...]string{"जनवरी", "फ़रवरी", "मार्च", "अप्रैल", "मई", "जून", "जुलाई", "अगस्त", "सितंबर", "अक्टूबर", "नवंबर", "दिसंबर"}

// FormatName returns the month as users read it: "जून 2026" if language is "hi", else "June 2026".
func (m Month) FormatName(language string) string {
	if language == "hi" {
		return fmt.Sprintf("%s %d", hindiMonthNames[m.MonthOfYear()-1], m.Year())
	}
	return fmt.Sprintf("%s %d", m.MonthOfYear(), m.Year())
}
