package civil

// Period is a range of dates that includes both ends. To is nil while the period is open.
type Period struct {
	From Date  `json:"from"`
	To   *Date `json:"to"`
}

// Contains reports whether date is in the period.
func (p Period) Contains(date Date) bool { return p.Overlaps(date, date) }

// Overlaps reports whether the period shares a date with the range from to to.
func (p Period) Overlaps(from, to Date) bool { return p.From <= to && (p.To == nil || *p.To >= from) }

// FindEffective returns the entry that applies on date, from a non-empty history in ascending order of date.
// The first entry also applies to all earlier dates.
func FindEffective[T any](history []T, date Date, getEffectiveFrom func(T) Date) T {
	index := len(history) - 1
	for index > 0 && getEffectiveFrom(history[index]) > date {
		index--
	}
	return history[index]
}
