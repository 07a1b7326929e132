package encryption_test

import (
	"bytes"
	"encoding/base64"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kaamkaaj/internal/apitest"
	"kaamkaaj/internal/encryption"
)

func formatKey(keyID string, fill byte) string {
	return keyID + ":" + base64.StdEncoding.EncodeToString(bytes.Repeat([]byte{fill}, 32))
}

func mustParseKeyring(t *testing.T, text string) *encryption.Keyring {
	t.Helper()
	keyring, err := encryption.ParseKeyring(text)
	require.NoError(t, err)
	return keyring
}

func TestOldValueDecryptsAfterNewKeyIsAdded(t *testing.T) {
	ciphertext := mustParseKeyring(t, formatKey("old", 1)).Encrypt("ABCDE1234F")

	plaintext, err := mustParseKeyring(t, formatKey("new", 2)+","+formatKey("old", 1)).Decrypt(ciphertext)

	require.NoError(t, err)
	assert.Equal(t, "ABCDE1234F", plaintext)
}

func TestEqualValuesEncryptDifferently(t *testing.T) {
	keyring := mustParseKeyring(t, formatKey("key", 1))
	first, second := keyring.Encrypt("ABCDE1234F"), keyring.Encrypt("ABCDE1234F")

	assert.NotEqual(t, first, second)
}

func TestMalformedKeysAreRefused(t *testing.T) {
	for _, text := range []string{"", "key", "key:c2hvcnQ=", formatKey("", 1), formatKey("key", 1) + "," + formatKey("key", 2)} {
		_, err := encryption.ParseKeyring(text)
		assert.Error(t, err, text)
	}
}

func TestVerifyKeysRefusesKeysThatCannotDecryptStoredData(t *testing.T) {
	db := apitest.NewServer(t).DB
	require.NoError(t, mustParseKeyring(t, formatKey("first", 1)).VerifyKeys(t.Context(), db))

	require.ErrorContains(t, mustParseKeyring(t, formatKey("first", 2)).VerifyKeys(t.Context(), db), "cannot decrypt")
	require.ErrorContains(t, mustParseKeyring(t, formatKey("second", 2)).VerifyKeys(t.Context(), db), "is missing")
	assert.NoError(t, mustParseKeyring(t, formatKey("first", 1)).VerifyKeys(t.Context(), db))
}
