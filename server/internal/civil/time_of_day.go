package civil

import (
	"fmt"
	"time"
)

// TimeOfDay is the number of minutes after midnight. It is stored in a smallint column.
type TimeOfDay int16

// NewTimeOfDay returns hour:minute.
func NewTimeOfDay(hour, minute int) TimeOfDay { return TimeOfDay(hour*60 + minute) }

// ParseTimeOfDay parses HH:mm.
func ParseTimeOfDay(text string) (TimeOfDay, error) {
	parsed, err := time.Parse("15:04", text)
	if err != nil {
		return 0, err
	}
	return NewTimeOfDay(parsed.Hour(), parsed.Minute()), nil
}

// String returns HH:mm.
func (t TimeOfDay) String() string { return fmt.Sprintf("%02d:%02d", t/60, t%60) }

// MarshalText implements encoding.TextMarshaler.
func (t TimeOfDay) MarshalText() ([]byte, error) { return []byte(t.String()), nil }

// UnmarshalText implements encoding.TextUnmarshaler.
func (t *TimeOfDay) UnmarshalText(text []byte) (err error) {
	*t, err = ParseTimeOfDay(string(text))
	return err
}
