package privacy_test

import (
	"testing"

	"github.com/hibiken/asynq"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kaamkaaj/api"
	"kaamkaaj/internal/apitest"
	"kaamkaaj/internal/live"
)

func deleteCompany(owner *apitest.Client, typedName string) *apitest.Response {
	return owner.Post("/company/deletion", JSON{"companyName": typedName})
}

func TestDeletionRemovesEveryRowAndLeavesAnotherCompanyUntouched(t *testing.T) {
	server := newFilledCompany(t).server
	expected := server.DumpTables()
	deleted := fillCompany(server)
	server.MustRequestCode(deleted.mobile)

	deleteCompany(deleted.owner, companyName).RequireSuccess()

	actual := server.DumpTables()
	assert.Contains(t, actual["receipt_claims"], expected["receipt_claims"])
	assert.NotContains(t, actual["receipt_claims"], deleted.owner.GetCompanyID().String())
	actual["receipt_claims"] = expected["receipt_claims"]
	assert.Equal(t, expected, actual)
}

func TestDeletionKeepsUserOfAnotherCompany(t *testing.T) {
	t.Parallel()
	server, mobile := apitest.NewServer(t), apitest.NewMobile()
	elsewhere := server.MustCreateCompany().MustAddEmployee(JSON{"mobile": mobile})
	owner := server.MustCreateCompany(JSON{"name": companyName})
	owner.MustAddMember(JSON{"mobile": mobile})

	deleteCompany(owner, companyName).RequireSuccess()

	elsewhere.Get("/dashboard").RequireSuccess()
	owner.Get("/dashboard").RequireError(api.ErrorCodeUnauthenticated)
}

func TestDeletionNeedsCompanyName(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).MustCreateCompany(JSON{"name": companyName})

	deleteCompany(owner, "Sharma").RequireFieldError("companyName", api.FieldErrorCodeCompanyNameMismatch)

	owner.Get("/company").RequireSuccess()
}

func TestDeletionIgnoresCaseSpacesAndUnicodeForm(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).MustCreateCompany(JSON{"name": "Raj बा\u095bार"})

	deleteCompany(owner, " raj  बाज\u093cार ").RequireSuccess()
}

func TestDeletionClosesSockets(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner := server.MustCreateCompany(JSON{"name": companyName})
	socket := owner.MustAddEmployee().MustSubscribe(server.Listen())

	deleteCompany(owner, companyName).RequireSuccess()

	assert.Equal(t, live.CloseUnauthenticated, socket.WaitForClose())
}

func TestDeletionRemovesQueuedJobs(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner := server.MustCreateCompany(JSON{"name": companyName})
	employee := owner.MustAddEmployee()
	owner.MustPostAnnouncement()
	taskID, connection := employee.ListNotifications()[0].ID.String(), asynq.RedisClientOpt{Addr: server.Redis.Addr()}
	queue, inspector := asynq.NewClient(connection), asynq.NewInspector(connection)
	defer queue.Close()
	defer inspector.Close()
	task, err := queue.Enqueue(asynq.NewTask("notification:deliver", nil), asynq.TaskID(taskID))
	require.NoError(t, err)

	deleteCompany(owner, companyName).RequireSuccess()

	_, err = inspector.GetTaskInfo(task.Queue, taskID)
	assert.ErrorIs(t, err, asynq.ErrTaskNotFound)
}

func TestDeletionWorksWhileRedisIsDown(t *testing.T) {
	company := newFilledCompany(t)
	company.server.Redis.Close()

	deleteCompany(company.owner, companyName).RequireSuccess()

	assert.Empty(t, company.server.DumpTables()["companies"])
}
