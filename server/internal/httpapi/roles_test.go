package httpapi_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"kaamkaaj/api"
	"kaamkaaj/internal/apitest"
	"kaamkaaj/internal/httpapi"
)

// requesterOnlyOperations answer 404 to a manager, because the sample's record is the employee's.
var requesterOnlyOperations = []string{"cancelCorrectionRequest", "cancelDeletionRequest"}

// sharedOperations act on a colleague by design.
var sharedOperations = []string{"sendBirthdayWish"}

func needsMembership(operation *httpapi.Operation) bool {
	return !slices.Contains(operation.Roles, httpapi.RoleAnonymous) && !slices.Contains(operation.Roles, httpapi.RoleUser)
}

// checkEveryOperation runs check once for each operation of the contract, on one fixture.
func checkEveryOperation(t *testing.T, check func(t *testing.T, f *fixture, operation *httpapi.Operation, transaction *gorm.DB)) {
	t.Parallel()
	f := newFixture(t)
	for _, operation := range listOperations() {
		f.runCase(t, operation.Route.Operation.OperationID, func(t *testing.T, transaction *gorm.DB) { check(t, f, operation, transaction) })
	}
}

func (f *fixture) call(operation *httpapi.Operation, caller *apitest.Client) *apitest.Response {
	return f.buildSample(operation, caller).send(operation, caller)
}

func TestEveryOperationDeclaresItsAccess(t *testing.T) {
	for _, operation := range listOperations() {
		declaration := operation.Route.Operation
		assert.NotEmpty(t, operation.Roles, declaration.OperationID)
		assert.Subset(t, []string{"anonymous", "user", "employee", "hr", "owner"}, operation.Roles, declaration.OperationID)
		assert.Contains(t, declaration.Extensions, "x-allow-expired-plan", declaration.OperationID)
	}
}

func TestAnonymousCallerReachesOnlySignIn(t *testing.T) {
	checkEveryOperation(t, func(t *testing.T, f *fixture, operation *httpapi.Operation, _ *gorm.DB) {
		response := f.call(operation, f.server.NewClient())
		if slices.Contains(operation.Roles, httpapi.RoleAnonymous) {
			assert.Regexp(t, "^/auth/", operation.Route.Path)
			response.RequireSuccess()
		} else {
			response.RequireError(api.ErrorCodeUnauthenticated)
		}
	})
}

func (f *fixture) requireDeclaredAccess(operation *httpapi.Operation, caller *apitest.Client) {
	response := f.call(operation, caller)
	switch {
	case needsMembership(operation) && !slices.Contains(operation.Roles, string(caller.Session.Member.AppRole)):
		response.RequireError(api.ErrorCodeForbidden)
	case caller != f.employee && slices.Contains(requesterOnlyOperations, operation.Route.Operation.OperationID):
		response.RequireError(api.ErrorCodeNotFound)
	default:
		response.RequireSuccess()
	}
}

func TestEmployeeHasDeclaredAccess(t *testing.T) {
	checkEveryOperation(t, func(_ *testing.T, f *fixture, operation *httpapi.Operation, _ *gorm.DB) {
		f.requireDeclaredAccess(operation, f.employee)
	})
}

func TestHRHasDeclaredAccess(t *testing.T) {
	checkEveryOperation(t, func(_ *testing.T, f *fixture, operation *httpapi.Operation, _ *gorm.DB) {
		f.requireDeclaredAccess(operation, f.hr)
	})
}

func TestOwnerHasDeclaredAccess(t *testing.T) {
	checkEveryOperation(t, func(_ *testing.T, f *fixture, operation *httpapi.Operation, _ *gorm.DB) {
		f.requireDeclaredAccess(operation, f.owner)
	})
}

func TestDeactivatedMemberIsRefusedInsideCompany(t *testing.T) {
	checkEveryOperation(t, func(_ *testing.T, f *fixture, operation *httpapi.Operation, _ *gorm.DB) {
		if response := f.call(operation, f.deactivated); needsMembership(operation) {
			response.RequireError(api.ErrorCodeMemberDeactivated)
		} else {
			response.RequireSuccess()
		}
	})
}

func TestUserWithoutCompanyIsRefusedInsideCompany(t *testing.T) {
	checkEveryOperation(t, func(_ *testing.T, f *fixture, operation *httpapi.Operation, _ *gorm.DB) {
		if response := f.call(operation, f.server.MustSignIn(apitest.NewMobile())); needsMembership(operation) {
			response.RequireError(api.ErrorCodeForbidden)
		} else {
			response.RequireSuccess()
		}
	})
}

func TestOwnerOfAnotherCompanyFindsNoRecord(t *testing.T) {
	checkEveryOperation(t, func(t *testing.T, f *fixture, operation *httpapi.Operation, _ *gorm.DB) {
		request := f.buildSample(operation, f.outsider)
		response := request.send(operation, f.outsider)
		if request.mentions(f.listIDs()...) {
			response.RequireError(api.ErrorCodeNotFound)
			return
		}
		assert.Less(t, response.Status, http.StatusInternalServerError)
		for _, secret := range append(f.listIDs(), companyName) {
			assert.NotContains(t, string(response.Body), secret)
		}
	})
}

func TestEmployeeFindsNoRecordOfColleague(t *testing.T) {
	checkEveryOperation(t, func(t *testing.T, f *fixture, operation *httpapi.Operation, _ *gorm.DB) {
		request := f.buildSample(operation, f.colleague)
		response := request.send(operation, f.colleague)
		if request.mentions(f.listPersonalIDs()...) && !slices.Contains(sharedOperations, operation.Route.Operation.OperationID) {
			assert.Contains(t, []int{http.StatusForbidden, http.StatusNotFound}, response.Status)
		}
		assert.NotContains(t, string(response.Body), f.payslipID)
		assert.NotContains(t, string(response.Body), f.leaveID)
	})
}

func TestExpiredPlanAllowsOnlyDeclaredOperations(t *testing.T) {
	checkEveryOperation(t, func(t *testing.T, f *fixture, operation *httpapi.Operation, transaction *gorm.DB) {
		require.NoError(t, transaction.Exec("UPDATE companies SET plan_ends_at = NULL").Error)
		caller := f.owner
		if slices.Contains(operation.Roles, string(api.AppRoleEmployee)) {
			caller = f.employee
		}
		if response := f.call(operation, caller); operation.AllowsExpiredPlan {
			response.RequireSuccess()
		} else {
			assert.NotEqual(t, http.MethodGet, operation.Route.Method, "an expired company can still read")
			response.RequireError(api.ErrorCodePlanExpired)
		}
	})
}
