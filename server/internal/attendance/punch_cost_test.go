package attendance_test

import (
	"context"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kaamkaaj/api"
	"kaamkaaj/internal/access"
	"kaamkaaj/internal/apitest"
	"kaamkaaj/internal/database"
)

// countPunchRowsRead returns how many table rows and index entries of punches PostgreSQL reads to store one punch.
func (f fixture) countPunchRowsRead(punchType api.PunchType) int {
	const statement = `SELECT sum(pg_stat_get_xact_tuples_returned(oid)) FROM pg_class WHERE relname LIKE 'punches%'`
	actor := access.Actor{CompanyID: f.employee.GetCompanyID(), MemberID: f.employee.GetMemberID()}
	input := api.PunchInput{ID: database.NewID(), Type: punchType, DeviceAt: f.server.Clock.Now(), Lat: new(apitest.OfficeLat), Lng: new(apitest.OfficeLng)}
	var countBefore, countAfter int
	require.NoError(f.server.T, f.server.DB.Transaction(f.server.T.Context(), func(ctx context.Context) error {
		require.NoError(f.server.T, f.server.DB.Session(ctx).Raw(statement).Scan(&countBefore).Error)
		_, err := f.server.Services.Attendance.CreatePunch(ctx, actor, input)
		require.NoError(f.server.T, err)
		return f.server.DB.Session(ctx).Raw(statement).Scan(&countAfter).Error
	}))
	return countAfter - countBefore
}

func TestPunchReadsAFixedNumberOfRowsAfterTenThousandPunches(t *testing.T) {
	f := newFixture(t)
	session := f.server.DB.Session(t.Context())
	require.NoError(t, session.Exec(`
		INSERT INTO punches (member_id, id, company_id, sequence, type, at, device_at, inside_geofence)
		SELECT ?, gen_random_uuid(), ?, number, (ARRAY['out', 'in'])[number % 2 + 1], at, at, true
		FROM generate_series(1, 10000) AS number, LATERAL (SELECT timestamptz '2026-01-01' + number * interval '10 minutes' AS at) AS times`,
		f.employee.GetMemberID(), f.employee.GetCompanyID()).Error)
	require.NoError(t, session.Exec("ANALYZE punches").Error)
	f.employee.MustPunchAt("2026-06-09 09:30", "in")

	rowCount := f.countPunchRowsRead(api.PunchTypeOut)

	assert.Positive(t, rowCount)
	assert.Less(t, rowCount, 10)
}

func TestPunchRunsFourStatementsWithItsAuthorization(t *testing.T) {
	f := newFixture(t)

	assert.Equal(t, 4, f.server.CountQueries(func() { f.employee.MustPunchAt("2026-06-09 09:30", "in") }))
}
