package demo_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kaamkaaj/api"
	"kaamkaaj/dev/demo"
	"kaamkaaj/internal/apitest"
)

func TestDemoHasLoginForEachRoleOnAnyDate(t *testing.T) {
	for _, now := range []string{"2027-01-01 00:05", "2027-03-31 23:50", "2028-02-29 11:00"} {
		t.Run(now, func(t *testing.T) {
			t.Parallel()
			server := apitest.NewServer(t)
			server.SetNow(now)

			require.NoError(t, demo.SeedIfEmpty(t.Context(), server.Services, &server.Clock))

			assert.Equal(t, api.AppRoleOwner, server.MustSignIn(demo.OwnerMobile).Session.Member.AppRole)
			assert.Equal(t, api.AppRoleHr, server.MustSignIn(demo.HRMobile).Session.Member.AppRole)
			assert.Equal(t, api.AppRoleEmployee, server.MustSignIn(demo.EmployeeMobile).Session.Member.AppRole)
		})
	}
}

func TestDemoLeavesUsedDatabaseUnchanged(t *testing.T) {
	server := apitest.NewServer(t)
	server.MustCreateCompany()
	expected := server.DumpTables()

	require.NoError(t, demo.SeedIfEmpty(t.Context(), server.Services, &server.Clock))

	assert.Equal(t, expected, server.DumpTables())
}
