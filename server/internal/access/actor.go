// Package access describes who makes a request.
package access

import (
	"github.com/google/uuid"

	"kaamkaaj/api"
	"kaamkaaj/internal/apperror"
)

// Actor is the caller of a service method. MemberID, CompanyID and Role are zero until the user selects a company.
type Actor struct {
	UserID    uuid.UUID
	SessionID uuid.UUID
	MemberID  uuid.UUID
	CompanyID uuid.UUID
	Role      api.AppRole
}

// NewSystemActor returns the actor of a scheduled job or an operator command: an owner who is no member.
func NewSystemActor(companyID uuid.UUID) Actor {
	return Actor{CompanyID: companyID, Role: api.AppRoleOwner}
}

// IsOwner reports whether the actor owns the company.
func (a Actor) IsOwner() bool { return a.Role == api.AppRoleOwner }

// IsManager reports whether the actor is the owner or HR.
func (a Actor) IsManager() bool { return a.IsOwner() || a.Role == api.AppRoleHr }

// CanRead reports whether the actor's role allows reading the records of memberID.
// The query must still be scoped to the actor's company.
func (a Actor) CanRead(memberID uuid.UUID) bool { return a.IsManager() || a.MemberID == memberID }

// ResolveMemberID returns the member that an optional filter names, which defaults to the actor.
// It returns NOT_FOUND when an employee names another member.
func (a Actor) ResolveMemberID(memberID *uuid.UUID) (uuid.UUID, error) {
	if memberID == nil {
		return a.MemberID, nil
	}
	if !a.CanRead(*memberID) {
		return uuid.Nil, apperror.NotFound("member")
	}
	return *memberID, nil
}

// CheckNotOwnRecord returns FORBIDDEN when HR decides, corrects or pays themselves. The owner may.
func (a Actor) CheckNotOwnRecord(memberID uuid.UUID) error {
	if a.MemberID == memberID && !a.IsOwner() {
		return apperror.Forbidden("only the owner can change this for the calling member")
	}
	return nil
}
