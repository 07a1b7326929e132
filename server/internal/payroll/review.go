package payroll

import (
	"cmp"
	"context"
	"slices"
	"strings"

	"github.com/google/uuid"

	"kaamkaaj/api"
	"kaamkaaj/internal/access"
	"kaamkaaj/internal/civil"
)

// reviewOrder puts what blocks or changes pay before what only informs.
var reviewOrder = []api.ReviewKind{
	api.ReviewKindNegativeNet, api.ReviewKindNoSalary, api.ReviewKindPreviousMonthDifference,
	api.ReviewKindPendingLeave, api.ReviewKindPendingCorrections, api.ReviewKindUnreviewedFlags,
	api.ReviewKindNoWork, api.ReviewKindShortDay, api.ReviewKindOffDayWork,
	api.ReviewKindNotInPf, api.ReviewKindTdsEstimate, api.ReviewKindDeductionsAboveHalf, api.ReviewKindNetMoved,
	api.ReviewKindMissingBankAccount, api.ReviewKindMissingUan, api.ReviewKindMissingEsiNumber,
	api.ReviewKindJoiner, api.ReviewKindLeaver, api.ReviewKindUntrackedDays,
}

// findings holds review items by kind.
type findings map[api.ReviewKind][]api.ReviewItem

// GetReview lists what deserves a look before a draft is finalised, from the current data.
func (s *Service) GetReview(ctx context.Context, actor access.Actor, runID uuid.UUID) (api.PayrollReview, error) {
	review := api.PayrollReview{Groups: []api.ReviewGroup{}}
	run, err := s.loadRun(ctx, actor.CompanyID, runID)
	if err != nil || run.IsFinalised() {
		return review, err
	}
	calculated, found, err := s.inspectRun(ctx, &run, nil)
	if err != nil {
		return review, err
	}
	stored, err := s.loadSlipsByMember(ctx, &run, nil)
	if err != nil {
		return review, err
	}
	review.Outdated = isOutdated(stored, calculated.buildSlips())
	if len(calculated.settings) == 0 {
		review.Groups = append(review.Groups, api.ReviewGroup{Kind: api.ReviewKindRulesUnanswered, Items: []api.ReviewItem{}})
	}
	for _, kind := range reviewOrder {
		items := found[kind]
		for index := range items {
			if slip := stored[items[index].MemberID]; slip != nil {
				items[index].PayslipID = &slip.ID
			}
		}
		if len(items) > 0 {
			review.Groups = append(review.Groups, api.ReviewGroup{Kind: kind, Items: items})
		}
	}
	return review, nil
}

// inspectRun calculates and reviews the members of memberIDs, or all members when it is nil.
func (s *Service) inspectRun(ctx context.Context, run *Run, memberIDs []uuid.UUID) (calculation, findings, error) {
	previousMonth, err := s.compareWithPreviousMonth(ctx, run, memberIDs)
	if err != nil {
		return calculation{}, nil, err
	}
	calculated, err := s.calculateRun(ctx, run, memberIDs)
	if err != nil {
		return calculation{}, nil, err
	}
	taxHistories, err := s.loadTaxHistories(ctx, run.CompanyID, memberIDs, run.Month)
	if err != nil {
		return calculation{}, nil, err
	}
	pendingLeave, err := s.loadPendingLeaveDates(ctx, run)
	if err != nil {
		return calculation{}, nil, err
	}
	pendingCorrections, err := s.deps.Attendance.LoadPendingDates(ctx, run.CompanyID, run.Month.FirstDay(), run.Month.LastDay())
	if err != nil {
		return calculation{}, nil, err
	}

	found := findings{}
	settledDifferences := map[uuid.UUID]int64{}
	for index := range calculated.rows {
		row := &calculated.rows[index]
		id := row.Member.ID
		rowReview{
			row: row, found: found, previousNet: previousMonth[id].net, taxHistory: taxHistories[id],
			pendingLeave: pendingLeave[id], pendingCorrections: pendingCorrections[id],
		}.inspect()
		settledDifferences[id] = row.Edits.AcceptedDifference + row.Edits.DismissedDifference
	}
	found[api.ReviewKindPreviousMonthDifference] = listOpenDifferences(previousMonth, settledDifferences)
	return calculated, found, nil
}

// loadPendingLeaveDates returns the first date of each undecided request that touches the month, by member id.
func (s *Service) loadPendingLeaveDates(ctx context.Context, run *Run) (map[uuid.UUID][]civil.Date, error) {
	requests, err := s.deps.Leave.LoadPending(ctx, run.CompanyID, run.Month.FirstDay(), run.Month.LastDay())
	dates := map[uuid.UUID][]civil.Date{}
	for _, request := range requests {
		dates[request.MemberID] = append(dates[request.MemberID], request.From)
	}
	return dates, err
}

func listOpenDifferences(previousMonth map[uuid.UUID]previousMonthEntry, settled map[uuid.UUID]int64) []api.ReviewItem {
	var items []api.ReviewItem
	for memberID, entry := range previousMonth {
		if amount := entry.difference - settled[memberID]; amount != 0 {
			items = append(items, api.ReviewItem{MemberID: memberID, MemberName: entry.memberName, Amount: &amount})
		}
	}
	slices.SortFunc(items, func(a, b api.ReviewItem) int {
		return cmp.Or(strings.Compare(a.MemberName, b.MemberName), slices.Compare(a.MemberID[:], b.MemberID[:]))
	})
	return items
}
