package billing

import (
	"crypto/x509"
	"crypto/x509/pkix"
	"encoding/asn1"
	"encoding/base64"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/golang-jwt/jwt/v5"

	"kaamkaaj/api"
)

// appStoreChainLength counts the signing certificate, the intermediate and the root.
const appStoreChainLength = 3

// Apple's root also certifies developers' keys. Only these extensions mark the chain that signs transactions.
var (
	receiptSigningOID = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 11, 1}
	intermediateOID   = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 2, 1}
)

// AppStoreVerifier checks App Store signed transactions: a JWS whose x5c header leads to one of Roots.
type AppStoreVerifier struct {
	// Roots must not be nil, which would trust the system's roots.
	Roots    *x509.CertPool
	BundleID string
	// Environments lists the accepted values of "Production" and "Sandbox".
	Environments []string
	Products     Products
}

// appStoreTransaction is the signed payload. Instants are Unix milliseconds.
type appStoreTransaction struct {
	jwt.RegisteredClaims
	BundleID              string `json:"bundleId"`
	Environment           string `json:"environment"`
	ProductID             string `json:"productId"`
	TransactionID         string `json:"transactionId"`
	OriginalTransactionID string `json:"originalTransactionId"`
	OwnershipType         string `json:"inAppOwnershipType"`
	SignedDate            int64  `json:"signedDate"`
	ExpiresDate           int64  `json:"expiresDate"`
	RevocationDate        int64  `json:"revocationDate"`
}

// VerifyReceipt implements ReceiptVerifier.
func (v *AppStoreVerifier) VerifyReceipt(receipt string) (Purchase, error) {
	var transaction appStoreTransaction
	getSigningKey := func(token *jwt.Token) (any, error) {
		// A transaction outlives its certificate, so the chain is checked as of the signing.
		return v.verifyChain(token.Header["x5c"], time.UnixMilli(transaction.SignedDate))
	}
	_, err := jwt.ParseWithClaims(receipt, &transaction, getSigningKey, jwt.WithValidMethods([]string{jwt.SigningMethodES256.Name}))
	switch {
	case err != nil:
		return Purchase{}, fmt.Errorf("verify signed transaction: %w", err)
	case transaction.BundleID != v.BundleID:
		return Purchase{}, errors.New("bundleId is of another app")
	case !slices.Contains(v.Environments, transaction.Environment):
		return Purchase{}, errors.New("environment is not accepted")
	case v.Products[transaction.ProductID] == 0:
		return Purchase{}, errUnknownProduct
	case transaction.RevocationDate != 0:
		return Purchase{}, errors.New("transaction is revoked")
	case transaction.OwnershipType != "PURCHASED":
		return Purchase{}, errors.New("inAppOwnershipType is not PURCHASED")
	}
	return Purchase{
		Source: api.PlanSourceAppStore, PlanID: transaction.ProductID, EndsAt: time.UnixMilli(transaction.ExpiresDate),
		SubscriptionID: transaction.OriginalTransactionID, TransactionID: transaction.TransactionID,
	}, nil
}

// verifyChain returns the public key of the first certificate in the x5c header.
func (v *AppStoreVerifier) verifyChain(header any, signedAt time.Time) (any, error) {
	certificates, err := parseChain(header)
	if err != nil {
		return nil, err
	}
	leaf, intermediate := certificates[0], certificates[1]
	intermediates := x509.NewCertPool()
	intermediates.AddCert(intermediate)
	_, err = leaf.Verify(x509.VerifyOptions{
		Roots: v.Roots, Intermediates: intermediates, CurrentTime: signedAt, KeyUsages: []x509.ExtKeyUsage{x509.ExtKeyUsageAny},
	})
	if err != nil {
		return nil, err
	}
	if !hasExtension(leaf, receiptSigningOID) || !hasExtension(intermediate, intermediateOID) {
		return nil, errors.New("x5c is not a chain for signing receipts")
	}
	return leaf.PublicKey, nil
}

func parseChain(header any) ([]*x509.Certificate, error) {
	entries, _ := header.([]any)
	if len(entries) != appStoreChainLength {
		return nil, fmt.Errorf("x5c must hold %d certificates", appStoreChainLength)
	}
	certificates := make([]*x509.Certificate, len(entries))
	for index, entry := range entries {
		text, _ := entry.(string)
		der, err := base64.StdEncoding.DecodeString(text)
		if err != nil {
			return nil, err
		}
		if certificates[index], err = x509.ParseCertificate(der); err != nil {
			return nil, err
		}
	}
	return certificates, nil
}

func hasExtension(certificate *x509.Certificate, id asn1.ObjectIdentifier) bool {
	return slices.ContainsFunc(certificate.Extensions, func(extension pkix.Extension) bool { return extension.Id.Equal(id) })
}
