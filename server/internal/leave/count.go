package leave

import "kaamkaaj/internal/civil"

// Span is the dates of a request, both inclusive.
type Span struct {
	From    civil.Date `gorm:"column:from_date"`
	To      civil.Date `gorm:"column:to_date"`
	HalfDay bool
}

// Overlaps reports whether the spans share a date.
func (s Span) Overlaps(other Span) bool { return s.From <= other.To && other.From <= s.To }

// DayCapacity returns the most leave that one member can take on date.
// It is 0 on a holiday, on a week-off and outside employment.
type DayCapacity func(date civil.Date) HalfDays

// CountLeaveDays returns the leave that span consumes.
func CountLeaveDays(span Span, getCapacity DayCapacity) HalfDays {
	requestedPerDay := fullDay
	if span.HalfDay {
		requestedPerDay = halfDay
	}
	var total HalfDays
	for date := span.From; date <= span.To; date++ {
		total += min(requestedPerDay, getCapacity(date))
	}
	return total
}

// clip returns the part of the span from first to last. It has no dates when the two do not overlap.
func (s Span) clip(first, last civil.Date) Span {
	return Span{From: max(s.From, first), To: min(s.To, last), HalfDay: s.HalfDay}
}

func (s Span) countDates() int { return int(s.To-s.From) + 1 }
