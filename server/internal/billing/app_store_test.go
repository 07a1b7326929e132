package billing_test

import (
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/rand"
	"crypto/x509"
	"crypto/x509/pkix"
	"encoding/asn1"
	"strings"
	"testing"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kaamkaaj/api"
	"kaamkaaj/internal/apitest"
	"kaamkaaj/internal/billing"
)

const applicationID = "example.kaamkaaj"

func toMillis(date string) int64 { return apitest.ParseTime(date + " 06:00").UnixMilli() }

type certifiedKey struct {
	certificate *x509.Certificate
	key         *ecdsa.PrivateKey
}

// issueCertificate returns a certificate that is valid during 2026. It is self-signed when issuer is nil.
func issueCertificate(t *testing.T, name string, issuer *certifiedKey, extensionIDs ...asn1.ObjectIdentifier) *certifiedKey {
	key, err := ecdsa.GenerateKey(elliptic.P256(), rand.Reader)
	require.NoError(t, err)
	template := &x509.Certificate{
		Subject: pkix.Name{CommonName: name}, IsCA: name != "leaf", BasicConstraintsValid: true,
		NotBefore: apitest.ParseTime("2026-01-01 00:00"), NotAfter: apitest.ParseTime("2027-01-01 00:00"),
	}
	for _, id := range extensionIDs {
		template.ExtraExtensions = append(template.ExtraExtensions, pkix.Extension{Id: id, Value: asn1.NullBytes})
	}
	if issuer == nil {
		issuer = &certifiedKey{template, key}
	}
	der, err := x509.CreateCertificate(rand.Reader, template, issuer.certificate, key.Public(), issuer.key)
	require.NoError(t, err)
	certificate, err := x509.ParseCertificate(der)
	require.NoError(t, err)
	return &certifiedKey{certificate, key}
}

// appStore signs transactions under a root of its own.
type appStore struct {
	t                        *testing.T
	leaf, intermediate, root *certifiedKey
}

func newAppStore(t *testing.T, canSignReceipts bool) appStore {
	var leafExtensionIDs []asn1.ObjectIdentifier
	if canSignReceipts {
		leafExtensionIDs = append(leafExtensionIDs, asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 11, 1})
	}
	root := issueCertificate(t, "root", nil)
	intermediate := issueCertificate(t, "intermediate", root, asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 2, 1})
	return appStore{t, issueCertificate(t, "leaf", intermediate, leafExtensionIDs...), intermediate, root}
}

func (s appStore) newVerifier() billing.StoreVerifier {
	roots := x509.NewCertPool()
	roots.AddCert(s.root.certificate)
	return billing.StoreVerifier{
		AppStore: &billing.AppStoreVerifier{Roots: roots, BundleID: applicationID, Environments: []string{"Production"}, Products: products},
	}
}

func (s appStore) signTransaction(overrides ...JSON) string {
	token := jwt.NewWithClaims(jwt.SigningMethodES256, jwt.MapClaims(apitest.Merge(JSON{
		"bundleId": applicationID, "environment": "Production", "productId": "annual", "inAppOwnershipType": "PURCHASED",
		"transactionId": "1", "originalTransactionId": "1", "signedDate": toMillis("2026-05-31"), "expiresDate": toMillis("2027-05-31"),
	}, overrides...)))
	token.Header["x5c"] = [][]byte{s.leaf.certificate.Raw, s.intermediate.certificate.Raw, s.root.certificate.Raw}
	receipt, err := token.SignedString(s.leaf.key)
	require.NoError(s.t, err)
	return receipt
}

func newAppStoreOwner(t *testing.T) (*apitest.Client, appStore) {
	store := newAppStore(t, true)
	return newTrialOwner(t, withVerifier(store.newVerifier())), store
}

var renewal = JSON{"transactionId": "2", "expiresDate": toMillis("2028-05-31")}

func TestAppStorePlanEndsAtSignedExpiry(t *testing.T) {
	owner, store := newAppStoreOwner(t)

	assert.Equal(t, "2027-05-31", getEndDate(redeemReceipt(owner, store.signTransaction())))
	assert.Equal(t, "2028-05-31", getEndDate(redeemReceipt(owner, store.signTransaction(renewal))))
}

func TestOlderTransactionDoesNotShortenPlan(t *testing.T) {
	owner, store := newAppStoreOwner(t)
	redeemReceipt(owner, store.signTransaction(renewal)).RequireSuccess()

	assert.Equal(t, "2028-05-31", getEndDate(redeemReceipt(owner, store.signTransaction())))
}

func TestRenewalServesOnlyFirstCompany(t *testing.T) {
	owner, store := newAppStoreOwner(t)
	redeemReceipt(owner, store.signTransaction()).RequireSuccess()

	redeemReceipt(owner.Server.MustCreateTrialCompany(), store.signTransaction(renewal)).RequireError(api.ErrorCodeReceiptInUse)
}

func TestExpiredTransactionIsRefused(t *testing.T) {
	owner, store := newAppStoreOwner(t)

	redeemReceipt(owner, store.signTransaction(JSON{"expiresDate": toMillis("2026-05-30")})).RequireError(api.ErrorCodeReceiptExpired)
}

func TestAppStoreVerifierRefusesUnprovenTransaction(t *testing.T) {
	store, otherStore := newAppStore(t, true), newAppStore(t, true)
	withOtherKey := store
	withOtherKey.leaf = &certifiedKey{store.leaf.certificate, otherStore.leaf.key}
	parts, renewalParts := strings.Split(store.signTransaction(), "."), strings.Split(store.signTransaction(renewal), ".")
	unsigned, err := jwt.New(jwt.SigningMethodNone).SignedString(jwt.UnsafeAllowNoneSignatureType)
	require.NoError(t, err)

	for _, refusal := range []struct{ receipt, expectedError string }{
		{"made up", "malformed"},
		{unsigned, "signing method none"},
		{otherStore.signTransaction(), "unknown authority"},
		{withOtherKey.signTransaction(), "signature is invalid"},
		{parts[0] + "." + renewalParts[1] + "." + parts[2], "signature is invalid"},
		{store.signTransaction(JSON{"signedDate": toMillis("2027-02-01")}), "certificate has expired"},
		{store.signTransaction(JSON{"bundleId": "example.other"}), "bundleId"},
		{store.signTransaction(JSON{"environment": "Sandbox"}), "environment"},
		{store.signTransaction(JSON{"productId": "stickers"}), "productId"},
		{store.signTransaction(JSON{"revocationDate": toMillis("2026-05-31")}), "revoked"},
		{store.signTransaction(JSON{"inAppOwnershipType": "FAMILY_SHARED"}), "inAppOwnershipType"},
	} {
		_, err := store.newVerifier().VerifyReceipt(refusal.receipt)

		assert.ErrorContains(t, err, refusal.expectedError)
	}
}

func TestAppStoreVerifierRefusesCertificateOfAnotherPurpose(t *testing.T) {
	store := newAppStore(t, false)

	_, err := store.newVerifier().VerifyReceipt(store.signTransaction())

	assert.ErrorContains(t, err, "not a chain for signing receipts")
}
