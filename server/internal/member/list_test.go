package member_test

import (
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"

	"kaamkaaj/api"
	"kaamkaaj/internal/apitest"
)

// createTeam adds three members to the owner, Suresh Rao.
func createTeam(t *testing.T) *apitest.Client {
	t.Helper()
	owner := apitest.NewServer(t).MustCreateCompany()
	owner.MustAddEmployee(apitest.JSON{"name": "Asha Rao", "mobile": "9123456780", "department": "Sales"})
	owner.MustAddMember(apitest.JSON{"name": "किरण शर्मा", "mobile": "9555500001", "department": "Sales", "appRole": "hr"})
	leaver := owner.MustAddMember(apitest.JSON{"name": "bela Das", "mobile": "9555500002", "department": "Store"})
	owner.DeactivateMember(leaver.ID, "2026-05-01").RequireSuccess()
	return owner
}

func listNames(client *apitest.Client, query string) []string {
	var names []string
	for _, item := range apitest.Decode[api.MemberList](client.Get("/members?" + query)).Items {
		names = append(names, item.Name)
	}
	return names
}

func TestSearchMatchesNamesAndMobiles(t *testing.T) {
	t.Parallel()
	owner := createTeam(t)
	for search, expected := range map[string][]string{
		"RAO": {"Asha Rao", "Suresh Rao"}, "rao asha": {"Asha Rao"}, "शर्मा": {"किरण शर्मा"}, "+91 91234 56780": {"Asha Rao"},
		"९१२३४": {"Asha Rao"}, "+91 95555": {"bela Das", "किरण शर्मा"}, "%": nil, "_": nil,
	} {
		assert.ElementsMatch(t, expected, listNames(owner, "search="+url.QueryEscape(search)), search)
	}
}

func TestFiltersNarrowTheList(t *testing.T) {
	t.Parallel()
	owner := createTeam(t)
	for query, expected := range map[string][]string{
		"status=inactive": {"bela Das"}, "status=invited": {"किरण शर्मा"}, "department=Sales&appRole=employee": {"Asha Rao"},
		"search=95555&department=Store": {"bela Das"},
	} {
		assert.Equal(t, expected, listNames(owner, query), query)
	}
}

func TestEachFilterIsCountedUnderTheOtherFilters(t *testing.T) {
	t.Parallel()
	actual := apitest.Decode[api.MemberCounts](createTeam(t).Get("/member-counts?department=Sales"))

	assert.Equal(t, api.MemberCounts{
		Total:       2,
		AppRoles:    []api.FilterCount{{Value: "employee", Count: 1}, {Value: "hr", Count: 1}},
		Departments: []api.FilterCount{{Value: "Sales", Count: 2}, {Value: "Store", Count: 1}},
		Statuses:    []api.FilterCount{{Value: "active", Count: 1}, {Value: "invited", Count: 1}},
	}, actual)
}

func TestTheListTakesTheSameQueriesForAnyNumberOfMembers(t *testing.T) {
	t.Parallel()
	owner := createTeam(t)

	assert.Equal(t,
		owner.Server.CountQueries(func() { listNames(owner, "limit=1") }),
		owner.Server.CountQueries(func() { listNames(owner, "limit=4") }))
}
