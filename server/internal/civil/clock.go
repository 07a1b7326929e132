package civil

import "time"

// Clock returns the current business time. Production passes time.Now.
type Clock func() time.Time

// Today returns the current business date.
func (now Clock) Today() Date { return DateOf(now()) }
