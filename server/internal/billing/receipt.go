package billing

import (
	"errors"
	"strings"
	"time"

	"kaamkaaj/api"
)

// Purchase is the content of a verified receipt.
type Purchase struct {
	Source api.PlanSource
	// PlanID is the store's product id.
	PlanID string
	// SubscriptionID is shared by a purchase and its renewals. TransactionID differs for each.
	SubscriptionID, TransactionID string
	// PrepaidAt is set when the purchase buys a duration, which is added to a running plan, and not a fixed end.
	PrepaidAt *time.Time
	EndsAt    time.Time
}

// getEndAfter returns the end of the purchased period for a company whose plan ends at currentEnd.
func (p Purchase) getEndAfter(currentEnd time.Time) time.Time {
	if p.PrepaidAt != nil && currentEnd.After(*p.PrepaidAt) {
		return currentEnd.Add(p.EndsAt.Sub(*p.PrepaidAt))
	}
	return p.EndsAt
}

// ReceiptVerifier proves that a store issued a receipt.
type ReceiptVerifier interface {
	// VerifyReceipt returns an error for any receipt that it cannot prove. The error's text reaches the client.
	VerifyReceipt(receipt string) (Purchase, error)
}

// StoreVerifier checks the stores' signatures offline. It refuses the receipts of a store whose verifier is nil.
type StoreVerifier struct {
	AppStore   *AppStoreVerifier
	GooglePlay *GooglePlayVerifier
}

// VerifyReceipt implements ReceiptVerifier.
func (v StoreVerifier) VerifyReceipt(receipt string) (Purchase, error) {
	receipt = strings.TrimSpace(receipt)
	isJSON := strings.HasPrefix(receipt, "{")
	switch {
	case isJSON && v.GooglePlay != nil:
		return v.GooglePlay.VerifyReceipt(receipt)
	case !isJSON && v.AppStore != nil:
		return v.AppStore.VerifyReceipt(receipt)
	default:
		return Purchase{}, errors.New("no key is configured for the store of this receipt")
	}
}

// Products maps each product id that buys a plan to its length in days.
type Products map[string]int

var errUnknownProduct = errors.New("productId is not a plan")
