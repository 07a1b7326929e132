package attendance

import (
	"context"
	"fmt"
	"math"
	"strings"
	"time"

	"kaamkaaj/api"
	"kaamkaaj/internal/access"
	"kaamkaaj/internal/civil"
	"kaamkaaj/internal/member"
	"kaamkaaj/internal/spreadsheet"
)

const (
	nameColumnWidth   = 26
	statusColumnWidth = 6
	timesColumnWidth  = 13
	totalColumnWidth  = 11
)

// BuildMusterRoll returns the sheets of a month's muster roll: statuses with totals, times, and a legend.
// The caller must be a manager.
func (s *Service) BuildMusterRoll(ctx context.Context, actor access.Actor, month civil.Month, language api.Language) ([]spreadsheet.Sheet, error) {
	members, err := s.deps.Members.LoadRoster(ctx, actor.CompanyID, month.FirstDay(), month.LastDay())
	if err != nil {
		return nil, err
	}
	records, err := s.loadSnapshot(ctx, actor.CompanyID, member.GetIDs(members), month.FirstDay(), month.LastDay())
	if err != nil {
		return nil, err
	}
	roll := musterRoll{month: month, members: members, records: records, texts: getMusterTexts(language)}
	return []spreadsheet.Sheet{roll.buildStatusSheet(month.FormatName(string(language))), roll.buildTimesSheet(), roll.buildLegendSheet()}, nil
}

// musterRoll evaluates each member while their row is written, so the days of all members are never in memory together.
type musterRoll struct {
	month   civil.Month
	members []member.Member
	records *snapshot
	texts   musterTexts
}

func (r musterRoll) buildStatusSheet(name string) spreadsheet.Sheet {
	columns := r.buildColumns(statusColumnWidth)
	for _, status := range musterStatuses {
		columns = append(columns, spreadsheet.Column{Title: r.texts.statuses[status], Width: totalColumnWidth})
	}
	columns = append(columns, spreadsheet.Column{Title: r.texts.hours, Width: totalColumnWidth})
	return spreadsheet.Sheet{Name: name, Columns: columns, Rows: func(yield func([]any) bool) {
		for index := range r.members {
			days := r.records.evaluateDays(&r.members[index])
			if !yield(append(r.buildRow(&r.members[index], days, formatStatusCode), calculateMusterTotals(days)...)) {
				return
			}
		}
	}}
}

func (r musterRoll) buildTimesSheet() spreadsheet.Sheet {
	return spreadsheet.Sheet{Name: r.texts.timesSheet, Columns: r.buildColumns(timesColumnWidth), Rows: func(yield func([]any) bool) {
		for index := range r.members {
			if !yield(r.buildRow(&r.members[index], r.records.evaluateDays(&r.members[index]), formatTimes)) {
				return
			}
		}
	}}
}

func (r musterRoll) buildLegendSheet() spreadsheet.Sheet {
	columns := []spreadsheet.Column{{Title: r.texts.code}, {Title: r.texts.meaning, Width: 2 * nameColumnWidth}}
	return spreadsheet.Sheet{Name: r.texts.legendSheet, Columns: columns, Rows: func(yield func([]any) bool) {
		for _, entry := range r.texts.listLegend() {
			if !yield(entry) {
				return
			}
		}
	}}
}

func (r musterRoll) buildColumns(dayWidth float64) []spreadsheet.Column {
	columns := []spreadsheet.Column{{Title: r.texts.name, Width: nameColumnWidth}, {Title: r.texts.designation}}
	for dayOfMonth := 1; dayOfMonth <= r.month.DayCount(); dayOfMonth++ {
		columns = append(columns, spreadsheet.Column{Title: fmt.Sprintf("%02d", dayOfMonth), Width: dayWidth})
	}
	return columns
}

// buildRow leaves the dates outside employment blank.
func (r musterRoll) buildRow(person *member.Member, days []Day, formatDay func(Day) string) []any {
	dayCells := make([]any, r.month.DayCount())
	for _, day := range days {
		if text := formatDay(day); text != "" {
			dayCells[day.Date-r.records.from] = text
		}
	}
	return append([]any{person.Name, person.Designation}, dayCells...)
}

func formatStatusCode(day Day) string {
	code := statusCodes[day.Status]
	switch {
	case day.IsOtherHalfAbsent:
		code = halfLeaveAbsentCode
	case day.Leave.IsHalfDay:
		code = halfLeaveCode
	case day.Status == "" && day.HasEnded:
		code = notMarkedCode
	}
	if day.IsFlagged {
		return code + flaggedSuffix
	}
	return code
}

func formatTimes(day Day) string {
	var times []string
	for _, instant := range []time.Time{day.InAt, day.OutAt} {
		if !instant.IsZero() {
			times = append(times, instant.In(civil.IST).Format("15:04"))
		}
	}
	return strings.Join(times, "–")
}

// calculateMusterTotals returns the day count of each of musterStatuses, then the worked hours.
// A half-day leave is half a day of leave, and half a day of presence or absence.
func calculateMusterTotals(days []Day) []any {
	dayCounts := map[api.AttendanceStatus]float64{}
	workedMin := 0
	for _, day := range days {
		workedMin += day.WorkedMin
		if !day.Leave.IsHalfDay {
			dayCounts[day.Status]++
			continue
		}
		dayCounts[api.AttendanceStatusOnLeave] += 0.5
		if day.IsOtherHalfAbsent {
			dayCounts[api.AttendanceStatusAbsent] += 0.5
		} else if day.HasPunches || day.IsCorrected {
			dayCounts[api.AttendanceStatusPresent] += 0.5
		}
	}
	var totals []any
	for _, status := range musterStatuses {
		totals = append(totals, dayCounts[status])
	}
	return append(totals, math.Round(float64(workedMin)/60*100)/100)
}
