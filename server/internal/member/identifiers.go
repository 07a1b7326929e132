package member

import (
	"errors"

	"kaamkaaj/internal/encryption"
)

// Identifiers holds a member's encrypted fields in clear text. A field that was not given is empty.
type Identifiers struct {
	BankAccount, UPIID, PAN, UAN, ESINo string
}

// Mask returns the identifiers as lists and slips show them.
func (i Identifiers) Mask() Identifiers {
	return Identifiers{
		BankAccount: encryption.Mask(i.BankAccount), UPIID: encryption.Mask(i.UPIID),
		PAN: encryption.Mask(i.PAN), UAN: encryption.Mask(i.UAN), ESINo: encryption.Mask(i.ESINo),
	}
}

// DecryptIdentifiers returns the member's encrypted fields in clear text.
func (s *Service) DecryptIdentifiers(member *Member) (Identifiers, error) {
	var failures error
	decrypt := func(ciphertext encryption.Ciphertext) string {
		plaintext, err := s.deps.Keyring.Decrypt(ciphertext)
		failures = errors.Join(failures, err)
		return plaintext
	}
	identifiers := Identifiers{
		BankAccount: decrypt(member.BankAccount), UPIID: decrypt(member.UPIID),
		PAN: decrypt(member.PAN), UAN: decrypt(member.UAN), ESINo: decrypt(member.ESINo),
	}
	return identifiers, failures
}
