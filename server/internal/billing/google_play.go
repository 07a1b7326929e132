package billing

import (
	"crypto"
	"crypto/rsa"
	"crypto/sha1"
	"crypto/x509"
	"encoding/base64"
	"encoding/json"
	"errors"
	"time"

	"kaamkaaj/api"
)

const googlePlayPurchasedState = 0

// GooglePlayVerifier checks Google Play purchase data against the app's licensing key.
// The data holds no expiry and no renewals, so a purchase is prepaid for the length of its product.
type GooglePlayVerifier struct {
	PublicKey   *rsa.PublicKey
	PackageName string
	Products    Products
}

type googlePlayReceipt struct {
	// PurchaseData is the purchase's original JSON, byte for byte.
	PurchaseData string `json:"purchaseData"`
	Signature    []byte `json:"signature"`
}

type googlePlayPurchase struct {
	PackageName   string `json:"packageName"`
	ProductID     string `json:"productId"`
	PurchaseToken string `json:"purchaseToken"`
	PurchaseState int    `json:"purchaseState"`
	// PurchaseTime is in Unix milliseconds.
	PurchaseTime int64 `json:"purchaseTime"`
}

// ParseGooglePlayKey parses a licensing key in the Base64 form that the Play Console shows.
func ParseGooglePlayKey(text string) (*rsa.PublicKey, error) {
	der, err := base64.StdEncoding.DecodeString(text)
	if err != nil {
		return nil, err
	}
	key, err := x509.ParsePKIXPublicKey(der)
	if err != nil {
		return nil, err
	}
	rsaKey, isRSA := key.(*rsa.PublicKey)
	if !isRSA {
		return nil, errors.New("key is not an RSA key")
	}
	return rsaKey, nil
}

// VerifyReceipt implements ReceiptVerifier.
func (v *GooglePlayVerifier) VerifyReceipt(text string) (Purchase, error) {
	var receipt googlePlayReceipt
	if err := json.Unmarshal([]byte(text), &receipt); err != nil {
		return Purchase{}, errors.New("receipt must be JSON with purchaseData and a Base64 signature")
	}
	// Google Play signs with SHA1withRSA only.
	digest := sha1.Sum([]byte(receipt.PurchaseData))
	if err := rsa.VerifyPKCS1v15(v.PublicKey, crypto.SHA1, digest[:], receipt.Signature); err != nil {
		return Purchase{}, errors.New("signature does not match purchaseData")
	}
	var purchase googlePlayPurchase
	switch err := json.Unmarshal([]byte(receipt.PurchaseData), &purchase); {
	case err != nil:
		return Purchase{}, errors.New("purchaseData is not a purchase")
	case purchase.PackageName != v.PackageName:
		return Purchase{}, errors.New("packageName is of another app")
	case v.Products[purchase.ProductID] == 0:
		return Purchase{}, errUnknownProduct
	case purchase.PurchaseState != googlePlayPurchasedState:
		return Purchase{}, errors.New("purchase is pending or cancelled")
	}
	purchasedAt := time.UnixMilli(purchase.PurchaseTime).UTC()
	return Purchase{
		Source: api.PlanSourceGooglePlay, PlanID: purchase.ProductID,
		SubscriptionID: purchase.PurchaseToken, TransactionID: purchase.PurchaseToken,
		PrepaidAt: &purchasedAt, EndsAt: purchasedAt.AddDate(0, 0, v.Products[purchase.ProductID]),
	}, nil
}
