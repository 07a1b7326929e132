package leave

import (
	"context"
	"strconv"
	"strings"

	"kaamkaaj/api"
	"kaamkaaj/internal/access"
	"kaamkaaj/internal/apperror"
	"kaamkaaj/internal/audit"
	"kaamkaaj/internal/database"
	"kaamkaaj/internal/live"
)

// ListBalances returns a member's balance of each type in use. An employee can read only their own.
func (s *Service) ListBalances(ctx context.Context, actor access.Actor, params api.ListLeaveBalancesParams) (api.LeaveBalanceList, error) {
	memberID, err := actor.ResolveMemberID(params.MemberID)
	if err != nil {
		return api.LeaveBalanceList{}, err
	}
	records, err := s.loadMemberLedger(ctx, actor.CompanyID, memberID)
	if err != nil {
		return api.LeaveBalanceList{}, err
	}
	year := records.resolveYear(params.Year)
	var balances []api.LeaveBalance
	for _, leaveType := range records.types {
		if !leaveType.Archived {
			balances = append(balances, toAPIStatement(records.getAccount(memberID, leaveType.ID), year).Summary)
		}
	}
	items, nextCursor, err := database.SlicePage(balances, database.Page{Limit: params.Limit, Cursor: params.Cursor})
	return api.LeaveBalanceList{Items: items, NextCursor: nextCursor, Period: toAPIPeriod(records.yearStart, year)}, err
}

// GetStatement explains one balance. An employee can read only their own.
func (s *Service) GetStatement(ctx context.Context, actor access.Actor, params api.GetLeaveStatementParams) (api.LeaveStatement, error) {
	memberID, err := actor.ResolveMemberID(params.MemberID)
	if err != nil {
		return api.LeaveStatement{}, err
	}
	records, err := s.loadMemberLedger(ctx, actor.CompanyID, memberID)
	if err != nil {
		return api.LeaveStatement{}, err
	}
	if err := records.checkType(params.TypeID); err != nil {
		return api.LeaveStatement{}, err
	}
	return toAPIStatement(records.getAccount(memberID, params.TypeID), records.resolveYear(params.Year)), nil
}

// CreateAdjustment sets an opening balance, or adds or removes days. HR cannot adjust their own balance.
// It returns INSUFFICIENT_BALANCE when the leave already approved would no longer fit.
func (s *Service) CreateAdjustment(ctx context.Context, actor access.Actor, input api.LeaveAdjustmentInput) (api.LeaveStatement, error) {
	if err := actor.CheckNotOwnRecord(input.MemberID); err != nil {
		return api.LeaveStatement{}, err
	}
	adjustment := Adjustment{
		ID: database.NewID(), CompanyID: actor.CompanyID, MemberID: input.MemberID, TypeID: input.TypeID,
		Kind: input.Kind, Amount: ToHalfDays(input.Days), Reason: strings.TrimSpace(input.Reason), CreatedAt: s.clock(),
	}
	if err := adjustment.validate(); err != nil {
		return api.LeaveStatement{}, err
	}
	return database.Transact(ctx, s.db, func(ctx context.Context) (api.LeaveStatement, error) {
		records, err := s.lockLedger(ctx, actor.CompanyID, input.MemberID)
		if err != nil {
			return api.LeaveStatement{}, err
		}
		if err := records.checkType(input.TypeID); err != nil {
			return api.LeaveStatement{}, err
		}
		adjustment.Year = records.resolveYear(input.Year)
		before := records.getAccount(input.MemberID, input.TypeID)
		if before.Type.getPolicy(adjustment.Year).Unlimited {
			return api.LeaveStatement{}, apperror.InvalidField("typeId", api.FieldErrorCodeInvalid)
		}
		after := before.WithAdjustment(adjustment)
		if refusal := checkBalance(before, after, adjustment.Year); refusal != nil {
			return api.LeaveStatement{}, refusal
		}
		if err := s.db.Session(ctx).Create(&adjustment).Error; err != nil {
			return api.LeaveStatement{}, err
		}
		s.hub.Publish(ctx, live.NewEvent(actor.CompanyID, live.ToManagersAnd(input.MemberID), api.LiveTopicLeave))
		return toAPIStatement(after, adjustment.Year), s.audit.Record(ctx, actor, adjustment.toAuditChange())
	})
}

// checkBalance returns INSUFFICIENT_BALANCE when the change from before to after overdraws firstYear or a later year.
func checkBalance(before, after Account, firstYear int) *apperror.Error {
	shortfall, isShort := FindShortfall(before, after, firstYear)
	if !isShort {
		return nil
	}
	available := strconv.FormatFloat(shortfall.Available.ToDays(), 'f', -1, 64)
	return apperror.New(api.ErrorCodeInsufficientBalance, "leave year %d has %s days available", shortfall.Year, available).
		WithParam("available", available).WithParam("year", strconv.Itoa(shortfall.Year))
}

func (a Adjustment) validate() error {
	if a.Reason == "" {
		return apperror.InvalidField("reason", api.FieldErrorCodeRequired)
	}
	isNegativeOpening := a.Kind == api.LeaveAdjustmentKindOpening && a.Amount < 0
	isEmptyAdjustment := a.Kind == api.LeaveAdjustmentKindAdjustment && a.Amount == 0
	if isNegativeOpening || isEmptyAdjustment {
		return apperror.InvalidField("days", api.FieldErrorCodeOutOfRange)
	}
	return nil
}

func (a Adjustment) toAuditChange() audit.Change {
	return audit.Change{
		Action: api.AuditActionLeaveBalanceAdjusted, Target: a.ID, MemberID: &a.MemberID,
		After: audit.Values{"kind": a.Kind, "year": a.Year, "days": a.Amount.ToDays(), "reason": a.Reason},
	}
}

func toAPIPeriod(yearStart YearStart, year int) api.LeavePeriod {
	first, last := yearStart.GetBounds(year)
	return api.LeavePeriod{Year: year, From: first, To: last}
}

func toAPIStatement(account Account, year int) api.LeaveStatement {
	statement := account.BuildStatement(year)
	toLimitedDays := func(amount HalfDays) *float64 {
		if statement.Unlimited {
			return nil
		}
		return new(amount.ToDays())
	}
	lines := make([]api.LeaveStatementLine, len(statement.Lines))
	var runningBalance HalfDays
	for index, line := range statement.Lines {
		runningBalance += line.Amount
		lines[index] = api.LeaveStatementLine{
			Kind: line.Kind, Date: line.Date, To: line.To, Days: line.Amount.ToDays(), Balance: toLimitedDays(runningBalance), Reason: line.Reason,
		}
	}
	return api.LeaveStatement{
		Period: toAPIPeriod(account.YearStart, year),
		Lines:  lines,
		Summary: api.LeaveBalance{
			TypeID: account.Type.ID, Name: account.Type.Name, Paid: account.Type.Paid,
			Balance:     toLimitedDays(statement.Balance),
			Entitlement: toLimitedDays(statement.Balance + statement.Used),
			Available:   toLimitedDays(account.ReservePending().BuildStatement(year).Balance),
			Used:        statement.Used.ToDays(),
			Pending:     statement.Pending.ToDays(),
		},
	}
}
