package civil

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
)

func TestLateUTCEveningIsNextBusinessDate(t *testing.T) {
	assert.Equal(t, "2026-07-01", DateOf(time.Date(2026, time.June, 30, 18, 30, 0, 0, time.UTC)).String())
}

func TestDateBefore1970RoundTrips(t *testing.T) {
	assert.Equal(t, "15/08/1947", MustParseDate("1947-08-15").FormatIndian())
}

func TestParseDateRefusesImpossibleDates(t *testing.T) {
	for _, text := range []string{"2026-02-29", "9999-01-01", "0001-01-01", "01/06/2026", ""} {
		_, err := ParseDate(text)
		assert.Error(t, err, text)
	}
}

func TestFebruaryHasLeapDay(t *testing.T) {
	assert.Equal(t, 29, MustParseMonth("2028-02").DayCount())
}

func TestMonthAfterDecemberIsJanuary(t *testing.T) {
	assert.Equal(t, "2027-01", (MustParseMonth("2026-12") + 1).String())
}

func TestTimeOfDayIsInIndianStandardTime(t *testing.T) {
	instant := MustParseDate("2026-06-09").At(NewTimeOfDay(9, 30))

	assert.Equal(t, time.Date(2026, time.June, 9, 4, 0, 0, 0, time.UTC), instant.UTC())
}
