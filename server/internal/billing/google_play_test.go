package billing_test

import (
	"crypto"
	"crypto/rand"
	"crypto/rsa"
	"crypto/sha1"
	"crypto/x509"
	"encoding/base64"
	"encoding/json"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kaamkaaj/api"
	"kaamkaaj/internal/apitest"
	"kaamkaaj/internal/billing"
)

// googlePlay signs purchases with a key of its own.
type googlePlay struct {
	t   *testing.T
	key *rsa.PrivateKey
}

func newGooglePlay(t *testing.T) googlePlay {
	key, err := rsa.GenerateKey(rand.Reader, 2048)
	require.NoError(t, err)
	return googlePlay{t, key}
}

func (s googlePlay) newVerifier() billing.StoreVerifier {
	der, err := x509.MarshalPKIXPublicKey(s.key.Public())
	require.NoError(s.t, err)
	key, err := billing.ParseGooglePlayKey(base64.StdEncoding.EncodeToString(der))
	require.NoError(s.t, err)
	return billing.StoreVerifier{GooglePlay: &billing.GooglePlayVerifier{PublicKey: key, PackageName: applicationID, Products: products}}
}

func (s googlePlay) signPurchase(overrides ...JSON) string {
	purchaseData, err := json.Marshal(apitest.Merge(JSON{
		"packageName": applicationID, "productId": "annual", "purchaseToken": "token", "purchaseState": 0, "purchaseTime": toMillis("2026-05-30"),
	}, overrides...))
	require.NoError(s.t, err)
	digest := sha1.Sum(purchaseData)
	signature, err := rsa.SignPKCS1v15(nil, s.key, crypto.SHA1, digest[:])
	require.NoError(s.t, err)
	receipt, err := json.Marshal(JSON{"purchaseData": string(purchaseData), "signature": signature})
	require.NoError(s.t, err)
	return string(receipt)
}

func TestGooglePlayPlanRunsFromPurchaseTime(t *testing.T) {
	store := newGooglePlay(t)
	owner := newTrialOwner(t, withVerifier(store.newVerifier()))

	assert.Equal(t, "2027-05-30", getEndDate(redeemReceipt(owner, store.signPurchase())))
}

func TestOldGooglePlayPurchaseIsRefused(t *testing.T) {
	store := newGooglePlay(t)
	owner := newTrialOwner(t, withVerifier(store.newVerifier()))

	redeemReceipt(owner, store.signPurchase(JSON{"purchaseTime": toMillis("2025-05-30")})).RequireError(api.ErrorCodeReceiptExpired)
}

func TestGooglePlayVerifierRefusesUnprovenPurchase(t *testing.T) {
	store := newGooglePlay(t)

	for _, refusal := range []struct{ receipt, expectedError string }{
		{"{made up", "must be JSON"},
		{"{}", "signature"},
		{newGooglePlay(t).signPurchase(), "signature"},
		{strings.Replace(store.signPurchase(JSON{"productId": "monthly"}), "monthly", "annual", 1), "signature"},
		{store.signPurchase(JSON{"packageName": "example.other"}), "packageName"},
		{store.signPurchase(JSON{"productId": "stickers"}), "productId"},
		{store.signPurchase(JSON{"purchaseState": 4}), "pending"},
	} {
		_, err := store.newVerifier().VerifyReceipt(refusal.receipt)

		assert.ErrorContains(t, err, refusal.expectedError)
	}
}
