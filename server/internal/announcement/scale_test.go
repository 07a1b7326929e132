package announcement_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kaamkaaj/internal/apitest"
)

func insertMembers(owner *apitest.Client, memberCount int) {
	err := owner.Server.DB.Session(owner.Server.T.Context()).Exec(`
		INSERT INTO members (id, company_id, name, app_role, office_id, created_at)
		SELECT gen_random_uuid(), company_id, 'Member', 'employee', office_id, created_at
		FROM members, generate_series(1, ?) WHERE id = ?`, memberCount, owner.GetMemberID()).Error
	require.NoError(owner.Server.T, err)
}

func TestQueryCountOfAPostDoesNotGrowWithTheTeam(t *testing.T) {
	owner, _ := newTeam(t)
	countQueries := func() int { return owner.Server.CountQueries(func() { owner.MustPostAnnouncement() }) }
	expected := countQueries()

	insertMembers(owner, 500)

	assert.Equal(t, expected, countQueries())
}

func BenchmarkPostTo500Members(b *testing.B) {
	owner := apitest.NewServer(b).MustCreateCompany()
	insertMembers(owner, 500)

	for b.Loop() {
		owner.MustPostAnnouncement()
	}
}
