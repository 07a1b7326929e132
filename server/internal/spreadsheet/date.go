package spreadsheet

import (
	"regexp"
	"slices"
	"strconv"
	"strings"
	"time"

	"github.com/xuri/excelize/v2"

	"kaamkaaj/internal/civil"
	"kaamkaaj/internal/textinput"
)

const monthAbbreviationLength = 3

var (
	// serialPattern matches the day numbers of 1927 and later, so that a bare year is not taken for one.
	serialPattern = regexp.MustCompile(`^[0-9]{5}(?:\.[0-9]+)?$`)
	// noisePattern matches a time of day and a weekday.
	noisePattern   = regexp.MustCompile(`[t ]\d{1,2}:\d\d(?::\d\d(?:\.\d+)?)?(?: ?[ap]m)?$|^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*`)
	ordinalPattern = regexp.MustCompile(`(\d)(?:st|nd|rd|th)\b`)
	tokenPattern   = regexp.MustCompile(`[0-9]+|[\pL\pM]+`)

	// hindiMonthNames are spelled without the nukta.
	hindiMonthNames = [][]string{
		{"जनवरी"}, {"फरवरी"}, {"मार्च"}, {"अप्रैल"}, {"मई"}, {"जून"}, {"जुलाई"}, {"अगस्त"},
		{"सितंबर", "सितम्बर"}, {"अक्टूबर", "अक्तूबर"}, {"नवंबर", "नवम्बर"}, {"दिसंबर", "दिसम्बर"},
	}
)

// ParseDate parses a date in which the day comes before the month, unless the year is first or the month is a word.
// A two-digit year is the latest such year that is not after latestYear.
func (t *Table) ParseDate(text string, latestYear int) (civil.Date, bool) {
	text = textinput.NormalizeDigits(textinput.CleanLine(text))
	if t.IsWorkbook && serialPattern.MatchString(text) {
		serial, _ := strconv.ParseFloat(text, 64)
		instant, err := excelize.ExcelDateToTime(serial, t.uses1904Dates)
		return civil.NewDate(instant.Date()), err == nil && civil.CheckYear(instant) == nil
	}
	if instant, err := time.Parse(time.RFC3339, text); err == nil {
		return civil.DateOf(instant), civil.CheckYear(instant) == nil
	}
	text = ordinalPattern.ReplaceAllString(noisePattern.ReplaceAllString(strings.ToLower(text), ""), "$1")
	tokens := tokenPattern.FindAllString(text, 4)
	if len(tokens) != 3 {
		return 0, false
	}
	day, month, year := tokens[0], tokens[1], tokens[2]
	if parseMonthName(day) != 0 {
		day, month = month, day
	} else if len(day) == len("2006") {
		day, year = year, day
	}
	return buildDate(day, month, year, latestYear)
}

func buildDate(dayText, monthText, yearText string, latestYear int) (civil.Date, bool) {
	day, dayErr := strconv.Atoi(dayText)
	year, yearErr := strconv.Atoi(yearText)
	month, monthErr := strconv.Atoi(monthText)
	if monthErr != nil {
		month = int(parseMonthName(monthText))
	}
	if len(yearText) == len("06") {
		year = latestYear - (latestYear-year)%100
	}
	instant := time.Date(year, time.Month(month), day, 0, 0, 0, 0, time.UTC)
	exists := instant.Day() == day && int(instant.Month()) == month
	return civil.NewDate(instant.Date()), dayErr == nil && yearErr == nil && exists && civil.CheckYear(instant) == nil
}

// parseMonthName returns 0 for text that is not a month in English or Hindi.
func parseMonthName(text string) time.Month {
	const nukta = "\u093C"
	for month := time.January; month <= time.December; month++ {
		isEnglishName := len(text) >= monthAbbreviationLength && strings.HasPrefix(strings.ToLower(month.String()), text)
		if isEnglishName || slices.Contains(hindiMonthNames[month-1], strings.ReplaceAll(text, nukta, "")) {
			return month
		}
	}
	return 0
}
