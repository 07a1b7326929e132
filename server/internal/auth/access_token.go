package auth

import (
	"context"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"kaamkaaj/api"
	"kaamkaaj/internal/access"
	"kaamkaaj/internal/apperror"
	"kaamkaaj/internal/company"
)

const accessTokenLifetime = 15 * time.Minute

type accessClaims struct {
	jwt.RegisteredClaims
	SessionID uuid.UUID  `json:"sid"`
	MemberID  *uuid.UUID `json:"mid,omitempty"`
}

// Identity is the current state of the caller behind an access token.
type Identity struct {
	Actor         access.Actor
	IsDeactivated bool
	IsPlanExpired bool
}

const identityQuery = `
	SELECT s.user_id, m.id AS member_id, m.company_id, m.app_role, m.access_ends_at, c.trial_ends_at, c.plan_ends_at
	FROM sessions s
	JOIN users u ON u.id = s.user_id
	LEFT JOIN members m ON m.id = ? AND u.address IN (m.mobile, m.email)
	LEFT JOIN companies c ON c.id = m.company_id
	WHERE s.id = ?`

type identityRow struct {
	UserID       uuid.UUID
	MemberID     uuid.UUID
	CompanyID    uuid.UUID
	AppRole      api.AppRole
	AccessEndsAt *time.Time
	TrialEndsAt  time.Time
	PlanEndsAt   *time.Time
}

// Authenticate reads the session and membership of accessToken from the database, so a sign-out,
// a new role or a deactivation applies at once. It returns UNAUTHENTICATED.
func (s *Service) Authenticate(ctx context.Context, accessToken string) (Identity, error) {
	var claims accessClaims
	_, err := jwt.ParseWithClaims(accessToken, &claims, func(*jwt.Token) (any, error) { return s.config.TokenSecret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}), jwt.WithExpirationRequired())
	if err != nil {
		return Identity{}, apperror.New(api.ErrorCodeUnauthenticated, "access token is missing, invalid or expired")
	}
	var row identityRow
	// Scan would also format the statement for a log, on every request.
	if err := s.db.Session(ctx).Raw(identityQuery, claims.MemberID, claims.SessionID).Find(&row).Error; err != nil {
		return Identity{}, err
	}
	if row.UserID == uuid.Nil || (claims.MemberID != nil && row.MemberID == uuid.Nil) {
		return Identity{}, newSessionEndedError()
	}
	now := s.clock()
	plan := company.Company{TrialEndsAt: row.TrialEndsAt, PlanEndsAt: row.PlanEndsAt}
	return Identity{
		Actor: access.Actor{
			UserID: row.UserID, SessionID: claims.SessionID, MemberID: row.MemberID, CompanyID: row.CompanyID, Role: row.AppRole,
		},
		IsDeactivated: hasAccessEnded(row.AccessEndsAt, now),
		IsPlanExpired: row.MemberID != uuid.Nil && plan.GetPlanStatus(now) == api.PlanStatusExpired,
	}, nil
}

func (s *Service) signAccessToken(current session) (string, error) {
	claims := accessClaims{
		RegisteredClaims: jwt.RegisteredClaims{
			Subject:   current.UserID.String(),
			ExpiresAt: jwt.NewNumericDate(time.Now().Add(accessTokenLifetime)),
		},
		SessionID: current.ID,
		MemberID:  current.MemberID,
	}
	return jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.config.TokenSecret)
}

func newSessionEndedError() error {
	return apperror.New(api.ErrorCodeUnauthenticated, "session has ended")
}
