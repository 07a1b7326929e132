package encryption

import (
	"context"

	"kaamkaaj/internal/database"
)

// VerifyKeys returns an error unless the keyring holds every key that has encrypted data in db.
// It stores a sample under the current key, against which later starts are checked.
func (k *Keyring) VerifyKeys(ctx context.Context, db *database.DB) error {
	return db.Transaction(ctx, func(ctx context.Context) error {
		err := db.Session(ctx).Exec(
			"INSERT INTO encryption_samples (key_id, ciphertext) VALUES (?, ?) ON CONFLICT DO NOTHING",
			k.currentKeyID, k.Encrypt("sample"),
		).Error
		if err != nil {
			return err
		}
		var samples []Ciphertext
		if err := db.Session(ctx).Table("encryption_samples").Pluck("ciphertext", &samples).Error; err != nil {
			return err
		}
		for _, sample := range samples {
			if _, err := k.Decrypt(sample); err != nil {
				return err
			}
		}
		return nil
	})
}
