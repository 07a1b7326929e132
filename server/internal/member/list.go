package member

import (
	"context"
	"maps"
	"regexp"
	"slices"
	"strings"

	"gorm.io/gorm"

	"kaamkaaj/api"
	"kaamkaaj/internal/access"
	"kaamkaaj/internal/database"
	"kaamkaaj/internal/messaging"
	"kaamkaaj/internal/optional"
	"kaamkaaj/internal/textinput"
)

// statusExpression is SQL for Member.GetStatus. Its parameter is the current time.
const statusExpression = `CASE WHEN access_ends_at <= ? THEN 'inactive'
	WHEN auth_user_id IS NULL AND (mobile IS NOT NULL OR email IS NOT NULL) THEN 'invited' ELSE 'active' END`

var (
	partialMobilePattern = regexp.MustCompile(`^(?:\+91)?([0-9]+)$`)
	mobileSeparators     = strings.NewReplacer(" ", "", "-", "")
)

// List returns the members who match params, in order of name, with masked identifiers.
func (s *Service) List(ctx context.Context, actor access.Actor, params api.ListMembersParams) (api.MemberList, error) {
	query := filterBySearch(s.queryMembers(ctx, actor.CompanyID, allColumns), params.Search).Order(nameOrder)
	if params.AppRole != nil {
		query = query.Where("app_role = ?", *params.AppRole)
	}
	if params.Department != nil {
		query = query.Where("department = ?", textinput.CleanLine(*params.Department))
	}
	if params.Status != nil {
		query = query.Where(statusExpression+" = ?", s.deps.Clock(), *params.Status)
	}
	members, nextCursor, err := database.FindPage[Member](query, database.Page{Limit: params.Limit, Cursor: params.Cursor})
	if err != nil {
		return api.MemberList{}, err
	}
	items, err := s.presentMembers(ctx, actor, members, Identifiers.Mask)
	return api.MemberList{Items: items, NextCursor: nextCursor}, err
}

// Count returns how many members each value of each filter would list, given the other filters.
func (s *Service) Count(ctx context.Context, actor access.Actor, params api.GetMemberCountsParams) (api.MemberCounts, error) {
	var groups []struct {
		AppRole     api.AppRole
		Department  string
		Status      api.MemberStatus
		MemberCount int
	}
	err := filterBySearch(s.deps.DB.InCompany(ctx, actor.CompanyID).Table("members"), params.Search).
		Select("app_role, department, "+statusExpression+" AS status, count(*) AS member_count", s.deps.Clock()).
		Group("app_role, department, status").Scan(&groups).Error

	total, roles, departments, statuses := 0, map[string]int{}, map[string]int{}, map[string]int{}
	for _, group := range groups {
		matchesRole := params.AppRole == nil || *params.AppRole == group.AppRole
		matchesDepartment := params.Department == nil || textinput.CleanLine(*params.Department) == group.Department
		matchesStatus := params.Status == nil || *params.Status == group.Status
		if matchesDepartment && matchesStatus {
			roles[string(group.AppRole)] += group.MemberCount
		}
		if matchesRole && matchesStatus && group.Department != "" {
			departments[group.Department] += group.MemberCount
		}
		if matchesRole && matchesDepartment {
			statuses[string(group.Status)] += group.MemberCount
		}
		if matchesRole && matchesDepartment && matchesStatus {
			total += group.MemberCount
		}
	}
	return api.MemberCounts{Total: total, AppRoles: sortCounts(roles), Departments: sortCounts(departments), Statuses: sortCounts(statuses)}, err
}

func sortCounts(countsByValue map[string]int) []api.FilterCount {
	counts := []api.FilterCount{}
	for _, value := range slices.Sorted(maps.Keys(countsByValue)) {
		counts = append(counts, api.FilterCount{Value: value, Count: countsByValue[value]})
	}
	return counts
}

// filterBySearch matches part of a mobile number, or else every word of search within the names.
func filterBySearch(query *gorm.DB, search *string) *gorm.DB {
	text := textinput.CleanLine(optional.Get(search))
	if mobile, isMobile := messaging.ParseMobile(text); isMobile {
		return query.Where("mobile = ?", mobile)
	}
	if match := partialMobilePattern.FindStringSubmatch(mobileSeparators.Replace(textinput.NormalizeDigits(text))); match != nil {
		return query.Where("strpos(mobile, ?) > 0 OR strpos(name, ?) > 0", match[1], text)
	}
	for word := range strings.FieldsSeq(text) {
		query = query.Where("strpos(lower(name || ' ' || official_name), lower(?)) > 0", word)
	}
	return query
}
