package audit

import (
	"context"
	"fmt"
	"maps"
	"slices"
	"strconv"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"kaamkaaj/api"
	"kaamkaaj/internal/access"
	"kaamkaaj/internal/apperror"
	"kaamkaaj/internal/database"
	"kaamkaaj/internal/optional"
)

type namedEntry struct {
	Entry
	ActorName, MemberName *string
}

// recordNamesQuery selects the company's settings records, which entries refer to by id.
const recordNamesQuery = `
	SELECT id, name FROM offices WHERE company_id = @companyID
	UNION ALL SELECT id, name FROM shifts WHERE company_id = @companyID
	UNION ALL SELECT id, name FROM holidays WHERE company_id = @companyID
	UNION ALL SELECT id, name FROM leave_types WHERE company_id = @companyID`

// List returns a page of the company's entries, newest first. The contract restricts it to the owner.
// It returns NOT_FOUND when a filter names a member of another company.
func (s *Service) List(ctx context.Context, actor access.Actor, params api.ListAuditEntriesParams) (api.AuditEntryList, error) {
	query, err := s.filterEntries(ctx, actor.CompanyID, params)
	if err != nil {
		return api.AuditEntryList{}, err
	}
	query = query.Select("audit_entries.*, actors.name AS actor_name, members.name AS member_name").
		Joins("LEFT JOIN members AS actors ON actors.id = actor_id").
		Joins("LEFT JOIN members ON members.id = member_id").
		Order("at DESC, audit_entries.id DESC")
	rows, nextCursor, err := database.FindPage[namedEntry](query, database.Page{Limit: params.Limit, Cursor: params.Cursor})
	if err != nil {
		return api.AuditEntryList{}, err
	}
	namesByID, err := s.loadRecordNames(ctx, actor.CompanyID)
	items := make([]api.AuditEntry, len(rows))
	for index, row := range rows {
		items[index] = row.present(namesByID)
	}
	return api.AuditEntryList{Items: items, NextCursor: nextCursor}, err
}

func (s *Service) filterEntries(ctx context.Context, companyID uuid.UUID, params api.ListAuditEntriesParams) (*gorm.DB, error) {
	if params.From != nil && params.To != nil && *params.To < *params.From {
		return nil, apperror.InvalidField("to", api.FieldErrorCodeOutOfRange)
	}
	for _, memberID := range []*uuid.UUID{params.ActorID, params.MemberID} {
		if memberID == nil {
			continue
		}
		member := s.db.InCompany(ctx, companyID).Table("members").Select("id").Where("id = ?", *memberID)
		if _, err := database.Take[struct{ ID uuid.UUID }](member, "member"); err != nil {
			return nil, err
		}
	}
	query := s.db.InCompany(ctx, companyID).Table("audit_entries")
	if params.Category != nil {
		query = query.Where("action IN ?", actionsByCategory[*params.Category])
	}
	if params.ActorID != nil {
		query = query.Where("actor_id = ?", *params.ActorID)
	}
	if params.MemberID != nil {
		query = query.Where("member_id = ?", *params.MemberID)
	}
	if params.From != nil {
		query = query.Where("at >= ?", params.From.Start())
	}
	if params.To != nil {
		query = query.Where("at < ?", params.To.AddDays(1).Start())
	}
	return query, nil
}

func (s *Service) loadRecordNames(ctx context.Context, companyID uuid.UUID) (map[string]string, error) {
	var records []struct{ ID, Name string }
	err := s.db.Session(ctx).Raw(recordNamesQuery, map[string]any{"companyID": companyID}).Scan(&records).Error
	namesByID := make(map[string]string, len(records))
	for _, record := range records {
		namesByID[record.ID] = record.Name
	}
	return namesByID, err
}

func (e namedEntry) present(namesByID map[string]string) api.AuditEntry {
	fields := Values{}
	maps.Copy(fields, e.Before)
	maps.Copy(fields, e.After)
	changes := make([]api.AuditChange, 0, len(fields))
	for _, field := range slices.Sorted(maps.Keys(fields)) {
		changes = append(changes, api.AuditChange{
			Field: api.AuditField(field), Before: e.Before.formatValue(field, namesByID), After: e.After.formatValue(field, namesByID),
		})
	}
	return api.AuditEntry{
		ID: e.ID, CompanyID: e.CompanyID, At: e.At.UTC(), Action: e.Action, Category: GetCategory(e.Action), Changes: changes,
		ActorID: e.ActorID, ActorName: e.ActorName, MemberID: e.MemberID, MemberName: e.MemberName,
		Target: e.Target, TargetName: optional.OmitZero(namesByID[e.Target.String()]),
	}
}

// formatValue returns the stored value of field as text, or nil if v lacks the field.
func (v Values) formatValue(field string, namesByID map[string]string) *string {
	stored, exists := v[field]
	if !exists {
		return nil
	}
	switch value := stored.(type) {
	case nil:
		return new("")
	case float64:
		return new(strconv.FormatFloat(value, 'f', -1, 64))
	case string:
		if name, isRecordID := namesByID[value]; isRecordID {
			return &name
		}
	}
	return new(fmt.Sprint(stored))
}
