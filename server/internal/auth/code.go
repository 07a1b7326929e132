package auth

import (
	"context"
	"crypto/rand"
	"fmt"
	"math/big"
	"strings"
	"time"

	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm/clause"

	"kaamkaaj/api"
	"kaamkaaj/internal/apperror"
	"kaamkaaj/internal/messaging"
	"kaamkaaj/internal/ratelimit"
	"kaamkaaj/internal/textinput"
)

const (
	codeLifetime    = 10 * time.Minute
	maxCodeAttempts = 5
)

var (
	codesPerRecipient    = ratelimit.Limit{Name: "codes per recipient", MaxCount: 5, Window: time.Hour}
	failuresPerRecipient = ratelimit.Limit{Name: "failed codes per recipient", MaxCount: 20, Window: 24 * time.Hour}
	// A whole company may sign in from one office network on its first day.
	codesPerClient = ratelimit.Limit{Name: "codes per client address", MaxCount: 1000, Window: 24 * time.Hour}
)

type signInCode struct {
	Address      string `gorm:"primaryKey"`
	CodeHash     string
	AttemptCount int
	ExpiresAt    time.Time
}

// RequestCode sends a new code, which voids the previous one. Anyone may call it.
// It returns RATE_LIMITED, SMS_UNAVAILABLE or DELIVERY_FAILED.
func (s *Service) RequestCode(ctx context.Context, request api.CodeRequest, clientAddress string) (api.CodeDelivery, error) {
	delivery := api.CodeDelivery{ExpiresInSeconds: int(codeLifetime.Seconds())}
	address, err := parseAddress(request.Mobile, request.Email)
	if err != nil {
		return delivery, err
	}
	if err := s.messenger.CheckChannel(address); err != nil {
		return delivery, err
	}
	if err := s.limiter.Consume(ctx, codesPerClient, clientAddress, 1); err != nil {
		return delivery, err
	}
	if err := s.limiter.Consume(ctx, codesPerRecipient, address, 1); err != nil {
		return delivery, err
	}
	code, err := s.createCode(ctx, address)
	if err != nil {
		return delivery, err
	}
	return delivery, s.messenger.Send(ctx, composeCodeMessage(address, code, request.Language))
}

func (s *Service) createCode(ctx context.Context, address string) (string, error) {
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return "", err
	}
	code := fmt.Sprintf("%06d", number)
	hash, err := bcrypt.GenerateFromPassword([]byte(code), s.config.CodeHashCost)
	if err != nil {
		return "", err
	}
	row := signInCode{Address: address, CodeHash: string(hash), ExpiresAt: time.Now().Add(codeLifetime)}
	return code, s.db.Session(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(&row).Error
}

// consumeCode deletes the code of address if typedCode matches it, and returns INVALID_OTP otherwise.
// The attempt and the failure are counted before the comparison, so concurrent guesses cannot exceed a limit.
func (s *Service) consumeCode(ctx context.Context, address, typedCode string) error {
	var stored signInCode
	attempt := s.db.Session(ctx).Raw(
		"UPDATE sign_in_codes SET attempt_count = attempt_count + 1 WHERE address = ? AND expires_at > ? RETURNING *",
		address, time.Now(),
	).Scan(&stored)
	switch {
	case attempt.Error != nil:
		return attempt.Error
	case attempt.RowsAffected == 0:
		return newInvalidCodeError("expired")
	case stored.AttemptCount > maxCodeAttempts:
		return newInvalidCodeError("tooManyAttempts")
	}
	if err := s.limiter.Consume(ctx, failuresPerRecipient, address, 1); err != nil {
		return err
	}
	code := strings.ReplaceAll(textinput.NormalizeDigits(textinput.CleanLine(typedCode)), " ", "")
	if bcrypt.CompareHashAndPassword([]byte(stored.CodeHash), []byte(code)) != nil {
		if stored.AttemptCount == maxCodeAttempts {
			return newInvalidCodeError("tooManyAttempts")
		}
		return newInvalidCodeError("wrong")
	}
	deletion := s.db.Session(ctx).Delete(&stored, "code_hash = ?", stored.CodeHash)
	if deletion.Error != nil {
		return deletion.Error
	}
	if deletion.RowsAffected == 0 {
		return newInvalidCodeError("expired")
	}
	return s.limiter.Consume(ctx, failuresPerRecipient, address, -1)
}

func newInvalidCodeError(reason string) error {
	return apperror.New(api.ErrorCodeInvalidOtp, "code refused: %s", reason).WithParam("reason", reason)
}

func parseAddress(mobile, email *string) (string, error) {
	if mobile == nil && email == nil {
		return "", apperror.InvalidField("mobile", api.FieldErrorCodeRequired)
	}
	if mobile != nil {
		address, isValid := messaging.ParseMobile(*mobile)
		if !isValid || email != nil {
			return "", apperror.InvalidField("mobile", api.FieldErrorCodeInvalid)
		}
		return address, nil
	}
	address, isValid := messaging.ParseEmail(*email)
	if !isValid {
		return "", apperror.InvalidField("email", api.FieldErrorCodeInvalid)
	}
	return address, nil
}

func composeCodeMessage(address, code string, language *api.Language) messaging.Message {
	if language != nil && *language == api.LanguageHi {
		return messaging.Message{
			To:      address,
			Subject: "कामकाज साइन-इन कोड",
			Text:    code + " आपका कामकाज साइन-इन कोड है। यह 10 मिनट तक चलेगा। इसे किसी को न बताएँ।",
		}
	}
	return messaging.Message{
		To:      address,
		Subject: "Your Kaamkaaj sign-in code",
		Text:    code + " is your Kaamkaaj sign-in code. It is valid for 10 minutes. Do not share it.",
	}
}
