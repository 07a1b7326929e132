// Package encryption protects sensitive columns with AES-256-GCM.
package encryption

import (
	"crypto/aes"
	"crypto/cipher"
	"encoding/base64"
	"errors"
	"fmt"
	"strings"
)

const keyByteCount = 32

// Keyring encrypts with its first key and decrypts with any of its keys.
type Keyring struct {
	currentKeyID string
	ciphers      map[string]cipher.AEAD
}

// ParseKeyring parses "id:base64-key" entries separated by commas.
func ParseKeyring(text string) (*Keyring, error) {
	keyring := &Keyring{ciphers: map[string]cipher.AEAD{}}
	for index, entry := range strings.Split(text, ",") {
		keyID, encodedKey, _ := strings.Cut(strings.TrimSpace(entry), ":")
		key, err := base64.StdEncoding.DecodeString(encodedKey)
		if err != nil || keyID == "" || len(key) != keyByteCount {
			return nil, fmt.Errorf("key %d is not id:key with %d bytes in base64", index+1, keyByteCount)
		}
		if keyring.ciphers[keyID] != nil {
			return nil, fmt.Errorf("key id %q appears twice", keyID)
		}
		block, err := aes.NewCipher(key)
		if err != nil {
			return nil, err
		}
		if keyring.ciphers[keyID], err = cipher.NewGCMWithRandomNonce(block); err != nil {
			return nil, err
		}
		if index == 0 {
			keyring.currentKeyID = keyID
		}
	}
	return keyring, nil
}

// Ciphertext is "id:base64" for a text column. The empty Ciphertext stands for empty text.
type Ciphertext string

// Encrypt encrypts plaintext with the current key.
func (k *Keyring) Encrypt(plaintext string) Ciphertext {
	if plaintext == "" {
		return ""
	}
	sealed := k.ciphers[k.currentKeyID].Seal(nil, nil, []byte(plaintext), nil)
	return Ciphertext(k.currentKeyID + ":" + base64.RawStdEncoding.EncodeToString(sealed))
}

// Decrypt reverses Encrypt.
func (k *Keyring) Decrypt(ciphertext Ciphertext) (string, error) {
	if ciphertext == "" {
		return "", nil
	}
	keyID, encoded, _ := strings.Cut(string(ciphertext), ":")
	aead := k.ciphers[keyID]
	if aead == nil {
		return "", fmt.Errorf("key %q is missing", keyID)
	}
	sealed, err := base64.RawStdEncoding.DecodeString(encoded)
	if err != nil {
		return "", errors.New("ciphertext is not base64")
	}
	plaintext, err := aead.Open(nil, nil, sealed, nil)
	if err != nil {
		return "", fmt.Errorf("key %q cannot decrypt the value: %w", keyID, err)
	}
	return string(plaintext), nil
}
