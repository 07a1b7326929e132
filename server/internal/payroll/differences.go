package payroll

import (
	"context"

	"github.com/google/uuid"
)

// previousMonthEntry compares one member's slip of the previous month with what the current data would have paid.
type previousMonthEntry struct {
	memberName string
	// net is the stored slip's, or 0 without one.
	net int64
	// difference is owed to the member when positive. It is 0 unless the previous run is finalised.
	difference int64
}

// compareWithPreviousMonth returns an entry, by member id, for everyone who had a slip in the month before run
// or should have had one.
func (s *Service) compareWithPreviousMonth(ctx context.Context, run *Run, memberIDs []uuid.UUID) (map[uuid.UUID]previousMonthEntry, error) {
	previousRun, err := s.findRun(ctx, run.CompanyID, run.Month-1)
	if err != nil || previousRun == nil {
		return nil, err
	}
	slips, err := s.loadSlipsByMember(ctx, previousRun, memberIDs)
	if err != nil {
		return nil, err
	}
	entries := make(map[uuid.UUID]previousMonthEntry, len(slips))
	for memberID, slip := range slips {
		entry := previousMonthEntry{memberName: slip.Employee.Name, net: slip.Pay.Net}
		if previousRun.IsFinalised() {
			entry.difference = -(slip.Pay.Net + slip.Pay.sumAdvanceRecoveries())
		}
		entries[memberID] = entry
	}
	if !previousRun.IsFinalised() {
		return entries, nil
	}
	// Both sides leave advances out: what was recovered has already reduced their balances.
	recalculated, err := s.calculateWithAdvances(ctx, previousRun, memberIDs, nil)
	if err != nil {
		return nil, err
	}
	for index := range recalculated.rows {
		row := &recalculated.rows[index]
		entry := entries[row.Member.ID]
		entry.memberName = row.Member.Name
		entry.difference += row.pay.Net
		entries[row.Member.ID] = entry
	}
	return entries, nil
}
