package billing_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kaamkaaj/api"
	"kaamkaaj/internal/apitest"
	"kaamkaaj/internal/apperror"
	"kaamkaaj/internal/application"
	"kaamkaaj/internal/billing"
	"kaamkaaj/internal/civil"
)

type JSON = apitest.JSON

var (
	products = billing.Products{"monthly": 30, "annual": 365}
	holiday  = JSON{"name": "Diwali", "date": "2026-11-08"}
)

func newTrialOwner(t *testing.T, options ...apitest.Option) *apitest.Client {
	t.Parallel()
	return apitest.NewServer(t, options...).MustCreateTrialCompany()
}

func withVerifier(verifier billing.StoreVerifier) apitest.Option {
	return func(dependencies *application.Dependencies) { dependencies.Billing.Verifier = verifier }
}

func redeemReceipt(owner *apitest.Client, receipt string) *apitest.Response {
	return owner.Post("/billing/receipt", JSON{"planId": "annual", "receipt": receipt})
}

func getEndDate(response *apitest.Response) string {
	return civil.DateOf(apitest.Decode[api.Plan](response).PlanEndsAt).String()
}

func TestTrialCountsDown(t *testing.T) {
	owner := newTrialOwner(t)
	owner.Server.SetNow("2026-06-10 10:00")

	plan := apitest.Decode[api.Plan](owner.Get("/billing/plan"))

	assert.Equal(t, api.PlanStatusTrial, plan.PlanStatus)
	assert.Equal(t, new(4), plan.PlanDaysLeft)
}

func TestPurchaseEndsReadOnlyMode(t *testing.T) {
	owner := newTrialOwner(t)
	owner.Server.SetNow("2026-07-01 10:00")
	owner.Post("/holidays", holiday).RequireError(api.ErrorCodePlanExpired)

	plan := apitest.Decode[api.Plan](redeemReceipt(owner, "first"))

	assert.Equal(t, api.PlanStatusActive, plan.PlanStatus)
	assert.Equal(t, new(365), plan.PlanDaysLeft)
	owner.Post("/holidays", holiday).RequireSuccess()
}

func TestReadOnlyDaysAreNotAbsentAfterPurchase(t *testing.T) {
	owner := newTrialOwner(t)
	employee := owner.MustAddEmployee()
	owner.Server.SetNow("2026-06-20 10:00")
	redeemReceipt(owner, "first").RequireSuccess()
	owner.Server.SetNow("2026-06-25 10:00")

	days := apitest.Decode[struct{ Items []struct{ Status string } }](employee.Get("/attendance?month=2026-06")).Items

	assert.Empty(t, days[16].Status)
	assert.Equal(t, "absent", days[22].Status)
}

func TestResentReceiptChangesNothing(t *testing.T) {
	owner := newTrialOwner(t)

	counts := apitest.SendConcurrently(3, func(int) *apitest.Response { return redeemReceipt(owner, "first") })

	assert.Equal(t, map[string]int{"": 3}, counts)
	assert.Equal(t, "2027-05-31", getEndDate(owner.Get("/billing/plan")))
}

func TestPrepaidPurchaseAddsToRunningPlan(t *testing.T) {
	owner := newTrialOwner(t)
	redeemReceipt(owner, "first").RequireSuccess()

	assert.Equal(t, "2028-05-30", getEndDate(redeemReceipt(owner, "second")))
}

func TestReceiptServesOneCompany(t *testing.T) {
	first := newTrialOwner(t)
	owners := []*apitest.Client{first, first.Server.MustCreateTrialCompany()}

	counts := apitest.SendConcurrently(2, func(index int) *apitest.Response { return redeemReceipt(owners[index], "shared") })

	assert.Equal(t, map[string]int{"": 1, "RECEIPT_IN_USE": 1}, counts)
}

func TestReceiptStaysUsedAfterCompanyDeletion(t *testing.T) {
	owner := newTrialOwner(t)
	redeemReceipt(owner, "first").RequireSuccess()
	owner.Post("/company/deletion", JSON{"companyName": apitest.NewCompanyBody()["name"]}).RequireSuccess()

	redeemReceipt(owner.Server.MustCreateTrialCompany(), "first").RequireError(api.ErrorCodeReceiptInUse)
}

func TestReceiptOfAnotherPlanIsRefused(t *testing.T) {
	newTrialOwner(t).Post("/billing/receipt", JSON{"planId": "monthly", "receipt": "first"}).RequireError(api.ErrorCodeInvalidReceipt)
}

func TestEveryReceiptIsRefusedWithoutKeys(t *testing.T) {
	owner := newTrialOwner(t, withVerifier(billing.StoreVerifier{}))

	for _, receipt := range []string{"made up", newAppStore(t, true).signTransaction(), newGooglePlay(t).signPurchase()} {
		redeemReceipt(owner, receipt).RequireError(api.ErrorCodeInvalidReceipt)
	}
}

func TestGrantIsAuditedWithoutActor(t *testing.T) {
	owner := newTrialOwner(t)

	_, err := owner.Server.Services.Billing.GrantPlan(t.Context(), owner.GetCompanyID(), "annual", 30)

	require.NoError(t, err)
	entry := apitest.Decode[api.AuditEntryList](owner.Get("/audit-entries")).Items[0]
	assert.Nil(t, entry.ActorID)
	assert.Contains(t, entry.Changes, api.AuditChange{Field: "planEndsOn", Before: new("2026-06-14"), After: new("2026-06-30")})
}

func TestGrantToUnknownCompanyIsRefused(t *testing.T) {
	_, err := newTrialOwner(t).Server.Services.Billing.GrantPlan(t.Context(), uuid.New(), "annual", 30)

	assert.True(t, apperror.HasCode(err, api.ErrorCodeNotFound))
}
