package feedback_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kaamkaaj/api"
	"kaamkaaj/internal/apitest"
)

func newTeam(t *testing.T) (owner, employee *apitest.Client) {
	t.Parallel()
	owner = apitest.NewServer(t).MustCreateCompany()
	return owner, owner.MustAddEmployee()
}

func mustSend(sender *apitest.Client, overrides ...apitest.JSON) api.Feedback {
	body := apitest.Merge(apitest.JSON{"rating": 4, "text": "The fan is broken."}, overrides...)
	return apitest.Decode[api.Feedback](sender.Post("/feedback", body))
}

func listFeedback(reader *apitest.Client, query string) []api.Feedback {
	return apitest.Decode[api.FeedbackList](reader.Get("/feedback" + query)).Items
}

func markReviewed(reviewer *apitest.Client, sent api.Feedback) *apitest.Response {
	return reviewer.Patch("/feedback/"+sent.ID.String(), apitest.JSON{"reviewed": true})
}

func TestNamedFeedbackShowsItsSender(t *testing.T) {
	owner, employee := newTeam(t)

	mustSend(employee)

	listed := listFeedback(owner, "")[0]
	assert.Equal(t, new(employee.GetMemberID()), listed.MemberID)
	assert.Equal(t, new("Asha Rao"), listed.MemberName)
}

func TestRatingOutsideOneToFiveIsRefused(t *testing.T) {
	_, employee := newTeam(t)

	for _, rating := range []int{0, 6} {
		employee.Post("/feedback", apitest.JSON{"rating": rating}).RequireFieldError("rating", api.FieldErrorCodeOutOfRange)
	}
}

func TestEmployeeCannotReadOrReviewFeedback(t *testing.T) {
	_, employee := newTeam(t)

	employee.Get("/feedback").RequireError(api.ErrorCodeForbidden)
	employee.Get("/feedback/summary").RequireError(api.ErrorCodeForbidden)
	markReviewed(employee, mustSend(employee)).RequireError(api.ErrorCodeForbidden)
}

func TestAnotherCompanyFindsNothing(t *testing.T) {
	owner, employee := newTeam(t)
	stranger := owner.Server.MustCreateCompany()

	markReviewed(stranger, mustSend(employee)).RequireError(api.ErrorCodeNotFound)

	assert.Empty(t, listFeedback(stranger, ""))
	assert.False(t, listFeedback(owner, "")[0].Reviewed)
}

func TestReviewedFeedbackLeavesTheUnreviewedList(t *testing.T) {
	owner, employee := newTeam(t)
	expected := mustSend(employee)

	markReviewed(owner, mustSend(employee)).RequireSuccess()

	assert.Equal(t, []api.Feedback{expected}, listFeedback(owner, "?reviewed=false"))
	require.Len(t, listFeedback(owner, "?reviewed=true"), 1)
}

func TestSummaryHasTheAverageAndTheDistribution(t *testing.T) {
	owner, employee := newTeam(t)
	markReviewed(owner, mustSend(employee, apitest.JSON{"rating": 1})).RequireSuccess()
	for _, rating := range []int{4, 5, 5} {
		mustSend(employee, apitest.JSON{"rating": rating})
	}

	expected := api.FeedbackSummary{TotalCount: 4, UnreviewedCount: 3, AverageRating: 3.75, RatingCounts: []int{1, 0, 0, 1, 2}}
	assert.Equal(t, expected, apitest.Decode[api.FeedbackSummary](owner.Get("/feedback/summary")))
}

func TestSummaryWithoutFeedbackIsZero(t *testing.T) {
	owner, _ := newTeam(t)

	expected := api.FeedbackSummary{RatingCounts: []int{0, 0, 0, 0, 0}}
	assert.Equal(t, expected, apitest.Decode[api.FeedbackSummary](owner.Get("/feedback/summary")))
}
