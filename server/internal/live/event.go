// Package live tells connected apps what changed, on every server copy.
package live

import (
	"slices"

	"github.com/google/uuid"

	"kaamkaaj/api"
	"kaamkaaj/internal/access"
)

// Event reports that resources changed. It carries no record: apps refetch over HTTP, with the usual checks.
type Event struct {
	CompanyID uuid.UUID
	Audience  Audience
	Topics    []api.LiveTopic
}

// NewEvent returns the event that reports topics to audience.
func NewEvent(companyID uuid.UUID, audience Audience, topics ...api.LiveTopic) Event {
	return Event{CompanyID: companyID, Audience: audience, Topics: topics}
}

// Audience selects the members of a company who receive an event.
type Audience struct {
	Everyone  bool        `json:",omitempty"`
	Managers  bool        `json:",omitempty"`
	MemberIDs []uuid.UUID `json:",omitempty"`
}

// ToEveryone selects every member.
func ToEveryone() Audience { return Audience{Everyone: true} }

// ToMembers selects memberIDs only.
func ToMembers(memberIDs ...uuid.UUID) Audience { return Audience{MemberIDs: memberIDs} }

// ToManagers selects the owner and HR.
func ToManagers() Audience { return Audience{Managers: true} }

// ToManagersAnd selects the owner, HR and memberIDs: those who may read the records of memberIDs.
func ToManagersAnd(memberIDs ...uuid.UUID) Audience {
	return Audience{Managers: true, MemberIDs: memberIDs}
}

func (a Audience) includes(actor access.Actor) bool {
	return a.Everyone || (a.Managers && actor.IsManager()) || slices.Contains(a.MemberIDs, actor.MemberID)
}
