package auth

import (
	"context"
	"crypto/rand"
	"encoding/base64"
	"strings"
	"time"

	"github.com/google/uuid"
	"golang.org/x/crypto/bcrypt"

	"kaamkaaj/internal/database"
)

// SessionLifetime is how long a session lasts without a refresh.
const SessionLifetime = 90 * 24 * time.Hour

const secretByteCount = 32

// refreshToken is the stored half of "id.secret". A token stays valid until a token issued in exchange
// for it is used, so a client whose response was lost can send the same token again.
type refreshToken struct {
	ID         uuid.UUID
	SessionID  uuid.UUID
	Generation int
	SecretHash string
	UserID     uuid.UUID  `gorm:"->"`
	MemberID   *uuid.UUID `gorm:"->"`
}

func (t refreshToken) getSession() session {
	return session{ID: t.SessionID, UserID: t.UserID, MemberID: t.MemberID}
}

// findRefreshToken returns the stored token with its session's columns, or UNAUTHENTICATED.
func (s *Service) findRefreshToken(ctx context.Context, text string) (refreshToken, error) {
	var token refreshToken
	idText, secret, _ := strings.Cut(text, ".")
	id, err := uuid.Parse(idText)
	if err != nil {
		return token, newSessionEndedError()
	}
	err = s.db.Session(ctx).Raw(`
		SELECT t.*, s.user_id, s.member_id FROM refresh_tokens t JOIN sessions s ON s.id = t.session_id
		WHERE t.id = ? AND s.expires_at > ?`, id, time.Now()).Find(&token).Error
	if err != nil {
		return token, err
	}
	if bcrypt.CompareHashAndPassword([]byte(token.SecretHash), []byte(secret)) != nil {
		return token, newSessionEndedError()
	}
	return token, nil
}

// rotateStatement extends the session, revokes the exchanged token's parent and siblings, and stores the new token.
// That token is never of an earlier generation than a stored one, also when no token was exchanged for it.
const rotateStatement = `
	WITH extended AS (
		UPDATE sessions SET member_id = @memberID, expires_at = @expiresAt WHERE id = @sessionID RETURNING id
	), revoked AS (
		DELETE FROM refresh_tokens
		WHERE session_id IN (SELECT id FROM extended) AND generation <= @generation AND id <> @exchangedID
	)
	INSERT INTO refresh_tokens (id, session_id, generation, secret_hash)
	SELECT @id, id, greatest(@generation + 1, (SELECT max(generation) FROM refresh_tokens WHERE session_id = @sessionID)), @secretHash
	FROM extended`

// rotateRefreshToken saves current and returns a token that succeeds exchanged, which is zero for a new session.
func (s *Service) rotateRefreshToken(ctx context.Context, current session, exchanged refreshToken) (string, error) {
	secretBytes := make([]byte, secretByteCount)
	if _, err := rand.Read(secretBytes); err != nil {
		return "", err
	}
	secret := base64.RawURLEncoding.EncodeToString(secretBytes)
	// 256 random bits cannot be guessed, so a higher cost would only slow the morning's refreshes.
	hash, err := bcrypt.GenerateFromPassword([]byte(secret), bcrypt.MinCost)
	if err != nil {
		return "", err
	}
	id := database.NewID()
	result := s.db.Session(ctx).Exec(rotateStatement, map[string]any{
		"id": id, "secretHash": string(hash), "exchangedID": exchanged.ID, "generation": exchanged.Generation,
		"sessionID": current.ID, "memberID": current.MemberID, "expiresAt": time.Now().Add(SessionLifetime),
	})
	if result.Error != nil {
		return "", result.Error
	}
	if result.RowsAffected == 0 {
		return "", newSessionEndedError()
	}
	return id.String() + "." + secret, nil
}
