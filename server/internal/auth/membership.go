package auth

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"

	"kaamkaaj/api"
	"kaamkaaj/internal/access"
	"kaamkaaj/internal/apperror"
	"kaamkaaj/internal/database"
)

// ListMemberships returns the companies in which a member has the user's address. Any user may call it.
func (s *Service) ListMemberships(ctx context.Context, actor access.Actor, page database.Page) (api.MembershipList, error) {
	memberships, err := s.loadMemberships(ctx, actor.UserID)
	if err != nil {
		return api.MembershipList{}, err
	}
	items, nextCursor, err := database.SlicePage(memberships, page)
	return api.MembershipList{Items: items, NextCursor: nextCursor}, err
}

func (s *Service) loadMemberships(ctx context.Context, userID uuid.UUID) ([]api.Membership, error) {
	var rows []struct {
		api.Membership
		AccessEndsAt *time.Time
	}
	err := s.db.Session(ctx).Raw(`
		SELECT m.id AS member_id, m.company_id, c.name AS company_name, m.app_role, m.access_ends_at
		FROM users u
		JOIN members m ON m.mobile = u.address OR m.email = u.address
		JOIN companies c ON c.id = m.company_id
		WHERE u.id = ?
		ORDER BY c.name, c.id`, userID).Find(&rows).Error
	memberships := make([]api.Membership, len(rows))
	for index, row := range rows {
		memberships[index] = row.Membership
		memberships[index].Active = !hasAccessEnded(row.AccessEndsAt, s.clock())
	}
	return memberships, err
}

func hasAccessEnded(accessEndsAt *time.Time, now time.Time) bool {
	return accessEndsAt != nil && !now.Before(*accessEndsAt)
}

func filterActive(memberships []api.Membership) []api.Membership {
	return slices.DeleteFunc(slices.Clone(memberships), func(membership api.Membership) bool { return !membership.Active })
}

// selectMembership returns the membership of companyID, else the session's own, else the only active one.
// It returns nil when the user has to choose or has no company.
func selectMembership(memberships []api.Membership, current session, companyID *uuid.UUID) (*api.Membership, error) {
	var index int
	switch {
	case companyID != nil:
		index = slices.IndexFunc(memberships, func(candidate api.Membership) bool { return candidate.CompanyID == *companyID })
		if index < 0 {
			return nil, apperror.NotFound("company")
		}
	case current.MemberID != nil:
		index = slices.IndexFunc(memberships, func(candidate api.Membership) bool { return candidate.MemberID == *current.MemberID })
		if index < 0 {
			return nil, newSessionEndedError()
		}
	default:
		if active := filterActive(memberships); len(active) == 1 {
			return &active[0], nil
		}
		return nil, nil
	}
	if !memberships[index].Active {
		return nil, NewDeactivatedError()
	}
	return &memberships[index], nil
}

// NewDeactivatedError returns the refusal of a member whose access has ended.
func NewDeactivatedError() error {
	return apperror.New(api.ErrorCodeMemberDeactivated, "membership is inactive")
}
