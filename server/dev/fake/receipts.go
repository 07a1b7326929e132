package fake

import (
	"kaamkaaj/api"
	"kaamkaaj/internal/billing"
	"kaamkaaj/internal/civil"
)

const (
	planID       = "annual"
	planDayCount = 365
)

// receiptVerifier accepts any text as the receipt of the annual plan, bought now.
type receiptVerifier struct{ clock civil.Clock }

func (v receiptVerifier) VerifyReceipt(receipt string) (billing.Purchase, error) {
	now := v.clock()
	return billing.Purchase{
		Source: api.PlanSourceGooglePlay, PlanID: planID, SubscriptionID: receipt, TransactionID: receipt,
		PrepaidAt: &now, EndsAt: now.AddDate(0, 0, planDayCount),
	}, nil
}
