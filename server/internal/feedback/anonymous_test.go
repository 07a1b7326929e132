package feedback_test

import (
	"fmt"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kaamkaaj/api"
	"kaamkaaj/internal/apitest"
	"kaamkaaj/internal/live"
)

var anonymous = apitest.JSON{"anonymous": true}

func selectColumn(server *apitest.Server, query string) (values []string) {
	require.NoError(server.T, server.DB.Session(server.T.Context()).Raw(query).Scan(&values).Error)
	return values
}

func TestAnonymousFeedbackAddsOneRowWithoutSenderOrTime(t *testing.T) {
	owner, employee := newTeam(t)
	expected := owner.Server.DumpTables()

	sent := mustSend(employee, anonymous)

	expected["feedback"] = fmt.Sprintf(`(%s,%s,,4,"The fan is broken.",f,2026-05-31)`, sent.ID, owner.GetCompanyID())
	assert.Equal(t, expected, owner.Server.DumpTables())
	assert.Equal(t, uuid.Version(4), sent.ID.Version())
}

func TestAnonymousFeedbackIsNotLogged(t *testing.T) {
	owner, employee := newTeam(t)
	expected := owner.Server.GetLogs()
	require.Contains(t, expected, "/members")

	mustSend(employee, anonymous)
	employee.Post("/feedback", apitest.JSON{"rating": 9, "anonymous": true}).RequireError(api.ErrorCodeValidationFailed)

	assert.Equal(t, expected, owner.Server.GetLogs())
}

func TestAnonymousFeedbackSendsNoLiveEvent(t *testing.T) {
	owner, employee := newTeam(t)
	socket := owner.MustSubscribe(owner.Server.Listen())

	mustSend(employee, anonymous)

	owner.Server.Services.Live.Publish(t.Context(), live.NewEvent(owner.GetCompanyID(), live.ToEveryone(), api.LiveTopicSchedule))
	assert.Equal(t, []api.LiveTopic{api.LiveTopicSchedule}, socket.WaitForTopic(api.LiveTopicSchedule))
}

func TestAnonymousFeedbackIsListedWithoutItsSender(t *testing.T) {
	owner, employee := newTeam(t)

	mustSend(employee, anonymous)

	listed := listFeedback(owner, "")[0]
	assert.True(t, listed.Anonymous)
	assert.Nil(t, listed.MemberID)
	assert.Nil(t, listed.MemberName)
}

func TestOneDaysAnonymousFeedbackIsOrderedOnlyByRandomID(t *testing.T) {
	owner, employee := newTeam(t)
	var ids []string
	for range 12 {
		ids = append(ids, mustSend(employee, anonymous).ID.String())
	}
	slices.Sort(ids)

	var listedIDs []string
	for _, listed := range slices.Backward(listFeedback(owner, "")) {
		listedIDs = append(listedIDs, listed.ID.String())
	}
	assert.Equal(t, ids, listedIDs)
	assert.Len(t, selectColumn(owner.Server, "SELECT DISTINCT xmin::text || '/' || cmin::text FROM feedback"), 1)
	assert.Equal(t, ids, selectColumn(owner.Server, "SELECT id FROM feedback ORDER BY ctid"))
}

func TestRewriteReplacesTheSendersTransactionID(t *testing.T) {
	owner, employee := newTeam(t)
	markReviewed(owner, mustSend(employee, anonymous)).RequireSuccess()
	expected, transactionIDs := listFeedback(owner, ""), selectColumn(owner.Server, "SELECT xmin::text FROM feedback")

	require.NoError(t, owner.Server.Services.Feedback.RewriteRecentRows(t.Context()))

	assert.NotEqual(t, transactionIDs, selectColumn(owner.Server, "SELECT xmin::text FROM feedback"))
	assert.Equal(t, expected, listFeedback(owner, ""))
}

func TestConcurrentAnonymousFeedbackAndReviewsLoseNothing(t *testing.T) {
	owner, employee := newTeam(t)
	first := mustSend(employee, anonymous)

	counts := apitest.SendConcurrently(20, func(index int) *apitest.Response {
		if index%2 == 0 {
			return markReviewed(owner, first)
		}
		return employee.Post("/feedback", apitest.JSON{"rating": 3, "anonymous": true})
	})

	assert.Equal(t, map[string]int{"": 20}, counts)
	assert.Len(t, listFeedback(owner, "?reviewed=false"), 10)
}
