package backup_test

import (
	"math"
	"net/url"
	"os"
	"os/exec"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kaamkaaj/api"
	"kaamkaaj/dev/demo"
	"kaamkaaj/internal/apitest"
	"kaamkaaj/internal/backup"
)

func newService(t *testing.T, server *apitest.Server) *backup.Service {
	databaseURL, err := url.Parse(server.DatabaseURL)
	require.NoError(t, err)
	return &backup.Service{DatabaseURL: databaseURL, Directory: t.TempDir(), Retention: 48 * time.Hour, Clock: server.Clock.Now}
}

func listFileNames(t *testing.T, service *backup.Service) (names []string) {
	entries, err := os.ReadDir(service.Directory)
	require.NoError(t, err)
	for _, entry := range entries {
		names = append(names, entry.Name())
	}
	return names
}

func TestRestoredBackupGivesIdenticalSlipsAndAttendance(t *testing.T) {
	t.Parallel()
	original := apitest.NewServer(t)
	require.NoError(t, demo.SeedIfEmpty(t.Context(), original.Services, &original.Clock))
	employee := original.MustSignIn(demo.EmployeeMobile)
	slips := apitest.Decode[api.PayslipList](employee.Get("/payslips")).Items
	require.Len(t, slips, 2)
	archivePath, err := newService(t, original).Create(t.Context())
	require.NoError(t, err)
	restoredURL := apitest.CreateEmptyDatabase(t)

	output, err := exec.Command("pg_restore", "--no-owner", "--single-transaction", "--dbname="+restoredURL, archivePath).CombinedOutput()

	require.NoError(t, err, string(output))
	restored := apitest.NewServerOn(t, restoredURL)
	assert.Equal(t, original.DumpTables(), restored.DumpTables())
	for _, path := range []string{"/payslips", "/payslips/" + slips[0].ID.String() + "/document", "/attendance?month=2026-04"} {
		assert.JSONEq(t, string(employee.Get(path).RequireSuccess().Body), string(employee.On(restored).Get(path).Body), path)
	}
}

func TestScheduleKeepsOneBackupADayWithinRetention(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	service := newService(t, server)

	for _, now := range []string{"2026-06-01T00:00:00Z", "2026-06-03T00:00:00Z", "2026-06-03T12:00:00Z", "2026-06-04T00:00:00Z"} {
		server.SetNow(now)
		require.NoError(t, service.CreateIfDue(t.Context()))
	}

	assert.Equal(t, []string{"kaamkaaj-20260603T000000Z.dump", "kaamkaaj-20260604T000000Z.dump"}, listFileNames(t, service))
}

func TestFailedBackupKeepsOldArchives(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	service := newService(t, server)
	require.NoError(t, service.CreateIfDue(t.Context()))
	expected := listFileNames(t, service)
	server.SetNow("2027-01-01 00:00")
	service.DatabaseURL.Path = "/missing_database"

	require.Error(t, service.CreateIfDue(t.Context()))

	assert.Equal(t, expected, listFileNames(t, service))
}

func TestAgeIsThatOfNewestBackup(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	service := newService(t, server)
	assert.Equal(t, math.Inf(1), service.GetAgeSeconds())
	server.SetNow("2026-06-01 10:00")
	require.NoError(t, service.CreateIfDue(t.Context()))

	server.SetNow("2026-06-01 10:05")

	assert.Equal(t, 300.0, service.GetAgeSeconds())
}
