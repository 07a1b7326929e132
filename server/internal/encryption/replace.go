package encryption

// Replace encrypts plaintext, unless stored already holds it. So the result differs from stored only after a change.
func (k *Keyring) Replace(stored Ciphertext, plaintext string) Ciphertext {
	if storedPlaintext, err := k.Decrypt(stored); err == nil && storedPlaintext == plaintext {
		return stored
	}
	return k.Encrypt(plaintext)
}
