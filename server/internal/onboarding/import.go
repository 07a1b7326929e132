package onboarding

import (
	"context"
	"io"

	"github.com/google/uuid"

	"kaamkaaj/api"
	"kaamkaaj/internal/access"
	"kaamkaaj/internal/apperror"
	"kaamkaaj/internal/audit"
	"kaamkaaj/internal/database"
	"kaamkaaj/internal/leave"
	"kaamkaaj/internal/member"
	"kaamkaaj/internal/optional"
	"kaamkaaj/internal/spreadsheet"
)

// ImportMembers checks every row of file and, unless it is a dry run, adds the valid rows in one transaction.
// It returns the errors of spreadsheet.Read, FILE_EMPTY, or VALIDATION_FAILED for the mapping.
func (s *Service) ImportMembers(ctx context.Context, actor access.Actor, file io.Reader, params api.ImportMembersParams) (api.MemberImport, error) {
	table, err := spreadsheet.Read(file)
	if err != nil {
		return api.MemberImport{}, err
	}
	return database.Transact(ctx, s.deps.DB, func(ctx context.Context) (api.MemberImport, error) {
		checker, err := s.newRowChecker(ctx, actor, table, optional.Get(params.Mapping))
		if err != nil {
			return api.MemberImport{}, err
		}
		checker.isManualWithoutMobile = optional.Get(params.ManualWithoutMobile)
		result := api.MemberImport{
			Items:   make([]api.ImportRow, len(checker.layout.rows)),
			Columns: checker.layout.presentColumns(), Fields: checker.layout.presentFields(optional.Get(params.Language)),
		}
		var validRows []importRow
		var validItems []*api.ImportRow
		for index, source := range checker.layout.rows {
			row, rowErrors := checker.checkRow(source)
			result.Items[index] = api.ImportRow{RowNumber: source.Number, Member: row.input, Errors: rowErrors}
			if len(rowErrors) == 0 {
				validRows, validItems = append(validRows, row), append(validItems, &result.Items[index])
			}
		}
		result.ValidCount, result.InvalidCount = len(validRows), len(result.Items)-len(validRows)
		if optional.Get(params.DryRun) || len(validRows) == 0 {
			return result, nil
		}
		memberIDs, err := s.storeRows(ctx, actor, checker.setup, validRows, optional.Get(params.SendInvites))
		for index := range memberIDs {
			validItems[index].MemberID = &memberIDs[index]
		}
		return result, err
	})
}

// newRowChecker takes the company's lock, so that two imports of one file cannot both add its rows.
func (s *Service) newRowChecker(ctx context.Context, actor access.Actor, table *spreadsheet.Table, mapping string) (*rowChecker, error) {
	setup, err := s.deps.Members.LoadSetup(ctx, actor.CompanyID)
	if err != nil {
		return nil, err
	}
	fields, err := s.listTemplateFields(ctx, setup)
	if err != nil {
		return nil, err
	}
	detected := detectLayout(table, append(fields, lastWorkingDayField))
	if err := detected.applyMapping(mapping); err != nil {
		return nil, err
	}
	detected.dropNonDataRows()
	if len(detected.rows) == 0 {
		return nil, apperror.New(api.ErrorCodeFileEmpty, "the file has no rows below its header")
	}
	if len(detected.rows) > spreadsheet.MaxRowCount {
		return nil, spreadsheet.NewRowLimitError()
	}
	members, err := s.deps.Members.LoadAll(ctx, actor.CompanyID)
	checker := &rowChecker{actor: actor, table: table, layout: &detected, setup: setup, usedKeys: map[string]bool{}}
	for index := range members {
		existing := &members[index]
		checker.reserveKeys(existing.Name, existing.GetJoiningDate(), existing.Mobile, existing.Email)
	}
	return checker, err
}

func (s *Service) listTemplateFields(ctx context.Context, setup member.Setup) ([]field, error) {
	fields := listMemberFields(setup)
	leaveTypes, err := s.deps.Leave.LoadTypes(ctx, setup.Company.ID)
	for _, leaveType := range leaveTypes {
		if !leaveType.Unlimited {
			fields = append(fields, newBalanceField(leaveType.ID, leaveType.Name))
		}
	}
	return fields, err
}

func (s *Service) storeRows(ctx context.Context, actor access.Actor, setup member.Setup, rows []importRow, shouldInvite bool) ([]uuid.UUID, error) {
	inputs := make([]api.MemberInput, len(rows))
	for index := range rows {
		inputs[index] = rows[index].input
	}
	members, err := s.deps.Members.CreateMany(ctx, actor, setup, inputs)
	if err != nil {
		return nil, err
	}
	memberIDs := member.GetIDs(members)
	var balances []leave.OpeningBalance
	for index := range rows {
		for _, balance := range rows[index].balances {
			balance.MemberID = memberIDs[index]
			balances = append(balances, balance)
		}
	}
	if err := s.deps.Leave.SetOpeningBalances(ctx, actor, balances); err != nil {
		return nil, err
	}
	if shouldInvite {
		if err := s.deps.Members.QueueInvites(ctx, actor.CompanyID, memberIDs); err != nil {
			return nil, err
		}
	}
	change := audit.Change{Action: api.AuditActionMembersImported, Target: actor.CompanyID, After: audit.Values{"count": len(rows)}}
	return memberIDs, s.deps.Audit.Record(ctx, actor, change)
}
