package fake

import (
	"github.com/google/uuid"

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

// ReusableReceipts makes every receipt a new purchase, so that one text serves any number of companies.
type ReusableReceipts struct{ Verifier billing.ReceiptVerifier }

// VerifyReceipt implements billing.ReceiptVerifier.
func (r ReusableReceipts) VerifyReceipt(receipt string) (billing.Purchase, error) {
	return r.Verifier.VerifyReceipt(receipt + uuid.NewString())
}
