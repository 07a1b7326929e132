package attendance_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"kaamkaaj/api"
	"kaamkaaj/internal/apitest"
	"kaamkaaj/internal/audit"
)

// twoKilometresAway overrides the position of a punch.
var twoKilometresAway = apitest.JSON{"lat": apitest.OfficeLat + 2000.0/metresPerDegreeOfLatitude}

// fixture is a company whose one employee is tracked from 01/06/2026.
type fixture struct {
	server          *apitest.Server
	owner, employee *apitest.Client
}

// newFixture also marks the test as parallel.
func newFixture(t *testing.T) fixture {
	t.Parallel()
	server := apitest.NewServer(t)
	owner := server.MustCreateCompany()
	return fixture{server: server, owner: owner, employee: owner.MustAddEmployee()}
}

func (f fixture) addShiftWorker(start, end string) *apitest.Client {
	body := apitest.JSON{"name": start, "start": start, "end": end, "graceMin": 10, "weekOffs": []int{0}}
	return f.owner.MustAddEmployee(apitest.JSON{"shiftId": apitest.Decode[api.Shift](f.owner.Post("/shifts", body)).ID})
}

func (f fixture) listTeam(query string) api.AttendanceList {
	return apitest.Decode[api.AttendanceList](f.owner.Get("/attendance/team?" + query))
}

func (f fixture) approveLeave(date string) {
	f.owner.MustRecordLeave(f.employee.GetMemberID(), "Casual", date, date)
}

func (f fixture) newDayKey(date string) apitest.JSON {
	return apitest.JSON{"memberId": f.employee.GetMemberID(), "date": date}
}

func (f fixture) listAuditEntries(action api.AuditAction) []audit.Entry {
	var entries []audit.Entry
	require.NoError(f.server.T, f.server.DB.Session(f.server.T.Context()).Where("action = ?", action).Order("id").Find(&entries).Error)
	return entries
}

// queuedAt overrides a punch as one that was made offline at deviceTime.
func queuedAt(deviceTime string) apitest.JSON {
	return apitest.JSON{"queued": true, "deviceAt": apitest.ParseTime(deviceTime)}
}

func listMonth(client *apitest.Client, month string) api.AttendanceList {
	return apitest.Decode[api.AttendanceList](client.Get("/attendance?month=" + month))
}

func listNames(list api.AttendanceList) []string {
	names := []string{}
	for _, day := range list.Items {
		names = append(names, day.MemberName)
	}
	return names
}
