package payroll

import (
	"context"

	"github.com/google/uuid"
)

const advanceRecoveryColumn = `(
	SELECT coalesce(sum((line -> 'amount')::bigint), 0) FROM jsonb_array_elements(pay -> 'otherDeductions') AS line
	WHERE line ->> 'kind' = 'advance') AS advance_recovery`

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
	var slips []struct {
		MemberID             uuid.UUID
		Name                 string
		Net, AdvanceRecovery int64
	}
	err = s.queryMembers(ctx, run.CompanyID, memberIDs).Model(&Payslip{}).Where("run_id = ?", previousRun.ID).
		Select("member_id, name, net, " + advanceRecoveryColumn).Scan(&slips).Error
	if err != nil {
		return nil, err
	}
	entries := make(map[uuid.UUID]previousMonthEntry, len(slips))
	for _, slip := range slips {
		entry := previousMonthEntry{memberName: slip.Name, net: slip.Net}
		if previousRun.IsFinalised() {
			entry.difference = -(slip.Net + slip.AdvanceRecovery)
		}
		entries[slip.MemberID] = entry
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
