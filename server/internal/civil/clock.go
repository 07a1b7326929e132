package civil

import "time"

// Clock returns the current business time. Production passes time.Now.
type Clock func() time.Time

// Today returns the current business date.
func (now Clock) Today() Date { return DateOf(now()) }

// ParseInstant parses RFC 3339. It refuses years outside 1900 to 2100.
func ParseInstant(text string) (time.Time, error) { return parseWithinYearRange(time.RFC3339, text) }
