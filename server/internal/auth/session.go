package auth

import (
	"context"
	"time"

	"github.com/google/uuid"

	"kaamkaaj/api"
	"kaamkaaj/internal/access"
	"kaamkaaj/internal/apperror"
	"kaamkaaj/internal/database"
)

type session struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	MemberID  *uuid.UUID
	ExpiresAt time.Time
}

// VerifyCode exchanges a code for a session, and creates the user on a first sign-in. Anyone may call it.
// It returns INVALID_OTP, RATE_LIMITED, or MEMBER_DEACTIVATED when every membership is inactive.
func (s *Service) VerifyCode(ctx context.Context, request api.CodeVerification) (api.Session, error) {
	address, err := parseAddress(request.Mobile, request.Email)
	if err != nil {
		return api.Session{}, err
	}
	if err := s.consumeCode(ctx, address, request.Code); err != nil {
		return api.Session{}, err
	}
	return database.Transact(ctx, s.db, func(ctx context.Context) (api.Session, error) {
		current, err := s.createSession(ctx, address)
		if err != nil {
			return api.Session{}, err
		}
		issued, err := s.issueTokens(ctx, current, refreshToken{}, nil)
		if err != nil {
			return api.Session{}, err
		}
		isCreatingCompany := request.CreateCompany != nil && *request.CreateCompany
		if len(issued.Memberships) > 0 && len(filterActive(issued.Memberships)) == 0 && !isCreatingCompany {
			return api.Session{}, NewDeactivatedError()
		}
		return issued, nil
	})
}

// Refresh exchanges a refresh token for new tokens, and selects companyID if it is set.
// It returns UNAUTHENTICATED, MEMBER_DEACTIVATED, or NOT_FOUND for a company that is not the user's.
func (s *Service) Refresh(ctx context.Context, tokenText string, companyID *uuid.UUID) (api.Session, error) {
	token, err := s.findRefreshToken(ctx, tokenText)
	if err != nil {
		return api.Session{}, err
	}
	return s.issueTokens(ctx, token.getSession(), token, companyID)
}

// SelectCompany moves the actor's session to a company that the user has just created.
func (s *Service) SelectCompany(ctx context.Context, actor access.Actor, companyID uuid.UUID) (api.Session, error) {
	return s.issueTokens(ctx, session{ID: actor.SessionID, UserID: actor.UserID}, refreshToken{}, &companyID)
}

// SignOut ends the session of a refresh token. A session that has already ended is no error.
func (s *Service) SignOut(ctx context.Context, tokenText string) error {
	token, err := s.findRefreshToken(ctx, tokenText)
	if apperror.HasCode(err, api.ErrorCodeUnauthenticated) {
		return nil
	}
	if err != nil {
		return err
	}
	memberships, err := s.loadMemberships(ctx, token.UserID)
	if err != nil {
		return err
	}
	if err := s.db.Session(ctx).Delete(&session{ID: token.SessionID}).Error; err != nil {
		return err
	}
	for _, membership := range memberships {
		s.hub.RecheckAccess(ctx, membership.CompanyID, membership.MemberID)
	}
	return nil
}

// RevokeSessions ends the sessions in which the user with address acts as memberID.
func (s *Service) RevokeSessions(ctx context.Context, memberID uuid.UUID, address string) error {
	return s.db.Session(ctx).
		Delete(&session{}, "member_id = ? AND user_id IN (SELECT id FROM users WHERE address = ?)", memberID, address).Error
}

func (s *Service) createSession(ctx context.Context, address string) (session, error) {
	var created session
	err := s.db.Session(ctx).Raw(`
		WITH signed_in_user AS (
			INSERT INTO users (id, address, created_at) VALUES (?, ?, ?)
			ON CONFLICT (address) DO UPDATE SET address = excluded.address RETURNING id
		)
		INSERT INTO sessions (id, user_id, expires_at) SELECT ?, id, ? FROM signed_in_user RETURNING *`,
		database.NewID(), address, s.clock(), database.NewID(), time.Now().Add(SessionLifetime),
	).Scan(&created).Error
	return created, err
}

func (s *Service) issueTokens(ctx context.Context, current session, exchanged refreshToken, companyID *uuid.UUID) (api.Session, error) {
	memberships, err := s.loadMemberships(ctx, current.UserID)
	if err != nil {
		return api.Session{}, err
	}
	selected, err := selectMembership(memberships, current, companyID)
	if err != nil {
		return api.Session{}, err
	}
	issued := api.Session{Memberships: memberships}
	if selected != nil {
		if issued.Member, err = s.enterCompany(ctx, current, *selected); err != nil {
			return api.Session{}, err
		}
		current.MemberID = &selected.MemberID
	}
	refreshText, err := s.rotateRefreshToken(ctx, current, exchanged)
	if err != nil {
		return api.Session{}, err
	}
	issued.RefreshToken = &refreshText
	issued.AccessToken, err = s.signAccessToken(current)
	return issued, err
}

// enterCompany returns the selected member, and records a sign-in if the session was not already theirs.
func (s *Service) enterCompany(ctx context.Context, current session, selected api.Membership) (*api.Member, error) {
	if current.MemberID == nil || *current.MemberID != selected.MemberID {
		if err := s.members.RecordSignIn(ctx, selected.CompanyID, selected.MemberID, current.UserID); err != nil {
			return nil, err
		}
	}
	actor := access.Actor{UserID: current.UserID, MemberID: selected.MemberID, CompanyID: selected.CompanyID, Role: selected.AppRole}
	record, err := s.members.Get(ctx, actor, selected.MemberID)
	return &record, err
}
