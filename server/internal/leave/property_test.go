package leave_test

import (
	"fmt"
	"math/rand/v2"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"kaamkaaj/api"
	"kaamkaaj/internal/apitest"
	"kaamkaaj/internal/civil"
)

const (
	seedCount = 6
	stepCount = 120
)

// The dates straddle a year end and the quota is small, so most runs reach the limit of both years.
func TestRandomOperationsNeverOverdrawAndTheStatementSumsToTheBalance(t *testing.T) {
	for seed := range uint64(seedCount) {
		t.Run(fmt.Sprintf("seed %d", seed), func(t *testing.T) {
			f := newFixture(t)
			accrual := []string{"yearly", "monthly"}[seed%2]
			f.updateType(JSON{"annualQuota": 6, "accrual": accrual, "carryForwardLimit": seed / 2 * 2}).RequireSuccess()
			random := rand.New(rand.NewPCG(seed, seed))
			outcomes := map[api.ErrorCode]int{}

			for range stepCount {
				response := sendRandomOperation(f, random)
				require.Less(t, response.Status, http.StatusInternalServerError)
				outcomes[response.GetProblem().Code]++
				requireConsistentBalances(t, f)
			}

			require.Positive(t, outcomes[api.ErrorCodeInsufficientBalance], "the run never reached the limit")
		})
	}
}

func sendRandomOperation(f fixture, random *rand.Rand) *apitest.Response {
	from := civil.MustParseDate("2026-12-10").AddDays(random.IntN(45))
	var openRequests []api.LeaveRequest
	for _, request := range f.listRequests() {
		if request.CanCancel {
			openRequests = append(openRequests, request)
		}
	}
	operation := random.IntN(20)
	switch {
	case operation < 7 || len(openRequests) == 0:
		return f.apply(from.String(), from.AddDays(random.IntN(5)).String())
	case operation < 9:
		return f.apply(from.String(), from.String(), JSON{"halfDay": true})
	case operation < 10:
		return f.addHoliday(from.String())
	}
	request := openRequests[random.IntN(len(openRequests))]
	switch {
	case operation < 16:
		return approve(f.owner, request)
	case operation < 18:
		return reject(f.owner, request)
	default:
		return cancel(f.employee, request)
	}
}

func requireConsistentBalances(t *testing.T, f fixture) {
	var usedDays, approvedDays float64
	for _, year := range []int{2026, 2027} {
		statement := f.getStatement(year)
		var lineSum float64
		for _, line := range statement.Lines {
			lineSum += line.Days
		}
		require.Equal(t, f.getBalance(year), lineSum, "year %d", year)
		require.GreaterOrEqual(t, lineSum, 0.0, "year %d", year)
		require.GreaterOrEqual(t, *statement.Summary.Available, 0.0, "year %d", year)
		usedDays += statement.Summary.Used
	}
	for _, request := range f.listRequests() {
		if request.Status == api.LeaveStatusApproved {
			approvedDays += request.Days
		}
	}
	require.Equal(t, approvedDays, usedDays)
}
