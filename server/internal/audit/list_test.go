package audit_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"kaamkaaj/api"
	"kaamkaaj/internal/apitest"
	"kaamkaaj/internal/audit"
)

type JSON = apitest.JSON

func newOwner(t *testing.T) *apitest.Client {
	t.Parallel()
	return apitest.NewServer(t).MustCreateCompany(JSON{"ownerName": "Asha Rao"})
}

func listEntries(owner *apitest.Client, query string) []api.AuditEntry {
	return apitest.Decode[api.AuditEntryList](owner.Get("/audit-entries?" + query)).Items
}

func TestEntryShowsWhoWhatWhenBeforeAndAfter(t *testing.T) {
	owner := newOwner(t)
	member := owner.MustAddMember(JSON{"name": "Ravi", "department": "Sales"})
	owner.Server.SetNow("2026-06-02 11:15")
	owner.UpdateMember(member.ID, JSON{"department": "Stores"}).RequireSuccess()

	entry := listEntries(owner, "")[0]

	assert.Equal(t, new("Asha Rao"), entry.ActorName)
	assert.Equal(t, new("Ravi"), entry.MemberName)
	assert.Equal(t, api.AuditActionMemberUpdated, entry.Action)
	assert.Equal(t, apitest.ParseTime("2026-06-02 11:15").UTC(), entry.At)
	assert.Equal(t, []api.AuditChange{{Field: "department", Before: new("Sales"), After: new("Stores")}}, entry.Changes)
}

func TestEntryNamesRecordsInPlaceOfIDs(t *testing.T) {
	owner := newOwner(t)
	member, warehouse := owner.MustAddMember(), owner.MustAddWarehouse()
	owner.UpdateMember(member.ID, JSON{"officeId": warehouse.ID}).RequireSuccess()

	entries := listEntries(owner, "")

	assert.Equal(t, new("Warehouse"), entries[0].Changes[0].After)
	assert.Equal(t, new("Warehouse"), entries[1].TargetName)
}

func TestLargeAmountHasNoExponent(t *testing.T) {
	owner := newOwner(t)
	salary := JSON{"basic": 1_00_00_000_00, "effectiveFrom": "2026-07-01"}
	owner.Post(apitest.FormatMemberPath(owner.MustAddMember().ID, "/salary-structures"), salary).RequireSuccess()

	assert.Contains(t, listEntries(owner, "")[0].Changes, api.AuditChange{Field: "basic", After: new("1000000000")})
}

func TestFiltersSelectEntries(t *testing.T) {
	owner := newOwner(t)
	hr := owner.MustAddHR()
	owner.Server.SetNow("2026-06-02 23:59")
	member := hr.MustAddMember()
	owner.Server.SetNow("2026-06-03 00:00")
	owner.MustAddWarehouse()

	for query, expected := range map[string][]api.AuditAction{
		"category=company":                     {api.AuditActionOfficeCreated, api.AuditActionCompanyCreated},
		"actorId=" + hr.GetMemberID().String(): {api.AuditActionMemberCreated},
		"memberId=" + member.ID.String():       {api.AuditActionMemberCreated},
		"from=2026-06-02&to=2026-06-02":        {api.AuditActionMemberCreated},
		"from=2026-06-03":                      {api.AuditActionOfficeCreated},
	} {
		var actual []api.AuditAction
		for _, entry := range listEntries(owner, query) {
			actual = append(actual, entry.Action)
		}
		assert.Equal(t, expected, actual, query)
	}
}

func TestReversedDatesAreRefused(t *testing.T) {
	newOwner(t).Get("/audit-entries?from=2026-06-02&to=2026-06-01").RequireFieldError("to", api.FieldErrorCodeOutOfRange)
}

func TestEveryActionHasCategory(t *testing.T) {
	for _, action := range listEnumValues("AuditAction") {
		assert.NotEmpty(t, audit.GetCategory(api.AuditAction(action.(string))), action)
	}
}
