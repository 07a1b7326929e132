package leave

import (
	"context"

	"github.com/google/uuid"

	"kaamkaaj/api"
	"kaamkaaj/internal/access"
	"kaamkaaj/internal/civil"
)

// replaceAbsences lets an approved request decide the days on which its member was marked absent.
func (s *Service) replaceAbsences(ctx context.Context, actor access.Actor, records ledger, request Request) error {
	if request.Status != api.LeaveStatusApproved {
		return nil
	}
	return s.corrections.RemoveAbsences(ctx, actor, request.MemberID, records.listCountedDates(request.MemberID, request.Span))
}

// GuardBalances runs change, which alters corrections of memberIDs, in the transaction that ctx carries.
// It returns INSUFFICIENT_BALANCE when leave then counts again whose days have been spent since.
func (s *Service) GuardBalances(ctx context.Context, companyID uuid.UUID, memberIDs []uuid.UUID, firstDate civil.Date, change func() error) error {
	if len(memberIDs) == 0 {
		return change()
	}
	for _, memberID := range memberIDs {
		if err := s.lockMember(ctx, memberID); err != nil {
			return err
		}
	}
	before, err := s.loadLedger(ctx, companyID, memberIDs)
	if err != nil {
		return err
	}
	if err := change(); err != nil {
		return err
	}
	after, err := s.loadLedger(ctx, companyID, memberIDs)
	if err != nil {
		return err
	}
	firstYear := before.yearStart.GetYear(firstDate)
	for _, memberID := range memberIDs {
		for _, leaveType := range before.types {
			if refusal := checkBalance(before.getAccount(memberID, leaveType.ID), after.getAccount(memberID, leaveType.ID), firstYear); refusal != nil {
				return refusal
			}
		}
	}
	return nil
}
