package dashboard_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"kaamkaaj/api"
	"kaamkaaj/internal/apitest"
)

func getDashboard(client *apitest.Client) api.Dashboard {
	return apitest.Decode[api.Dashboard](client.Get("/dashboard"))
}

func listOpenSteps(owner *apitest.Client) (steps []api.SetupStep) {
	for _, item := range getDashboard(owner).Team.SetupChecklist {
		if !item.Done {
			steps = append(steps, item.Step)
		}
	}
	return steps
}

func TestAcceptance01HomeShowsNoEmployeesAndFourteenTrialDays(t *testing.T) {
	t.Parallel()

	home := getDashboard(apitest.NewServer(t).MustCreateTrialCompany())

	assert.Equal(t, 0, *home.Headcount)
	assert.Equal(t, api.PlanStatusTrial, home.PlanStatus)
	assert.Equal(t, 14, *home.PlanDaysLeft)
}

func TestNobodyIsAbsentWhileDayIsInProgress(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner := server.MustCreateCompany()
	owner.MustAddEmployee()
	owner.MustAddEmployee().MustPunchAt("2026-06-09 09:31", api.PunchTypeIn)
	server.SetNow("2026-06-09 09:32")

	home := getDashboard(owner)

	assert.Equal(t, []int{2, 1, 0, 0}, []int{*home.Headcount, *home.PresentCount, *home.LateCount, *home.AbsentCount})
}

func TestEmployeeGetsPunchCardWithoutTeamFigures(t *testing.T) {
	t.Parallel()

	home := getDashboard(apitest.NewServer(t).MustCreateCompany().MustAddEmployee())

	assert.NotNil(t, home.PunchStatus)
	assert.Nil(t, home.Team)
	assert.Nil(t, home.Headcount)
}

func TestPendingLeaveIsCounted(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).MustCreateCompany()
	request := apitest.JSON{"typeId": owner.GetLeaveTypeID("Casual"), "from": "2026-06-09", "to": "2026-06-09"}
	owner.MustAddEmployee().Post("/leave", request).RequireSuccess()

	assert.Equal(t, 1, getDashboard(owner).Team.Pending.Leave)
}

func TestSetupStepIsDoneByDoingIt(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).MustCreateCompany()

	owner.MustAddMember()
	owner.Post("/shifts", apitest.JSON{"name": "Evening", "start": "14:00", "end": "22:00"}).RequireSuccess()

	assert.Equal(t, []api.SetupStep{api.SetupStepLeave, api.SetupStepHolidays, api.SetupStepPayrollRules}, listOpenSteps(owner))
}

func TestChecklistDisappearsWhenEveryStepIsSkipped(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).MustCreateCompany()

	for _, step := range listOpenSteps(owner) {
		owner.Post("/company/dismissed-setup-steps", apitest.JSON{"step": step}).RequireSuccess()
	}

	assert.Empty(t, getDashboard(owner).Team.SetupChecklist)
}
