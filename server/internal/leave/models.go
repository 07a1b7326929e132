package leave

import (
	"time"

	"github.com/google/uuid"

	"kaamkaaj/api"
)

// Policy says how much leave a type grants in a year.
type Policy struct {
	Unlimited         bool             `json:"unlimited"`
	AnnualQuota       HalfDays         `json:"annualQuota" gorm:"column:annual_quota_half_days"`
	Accrual           api.LeaveAccrual `json:"accrual"`
	ProrateForJoiners bool             `json:"prorateForJoiners"`
	// CarryForwardLimit is the most that a year receives from the year before it.
	CarryForwardLimit HalfDays `json:"carryForwardLimit" gorm:"column:carry_forward_limit_half_days"`
}

// PastPolicy is a policy that applied up to and including LastYear.
type PastPolicy struct {
	LastYear int `json:"lastYear"`
	Policy
}

// Type is a kind of leave, such as casual or sick.
type Type struct {
	ID        uuid.UUID
	CompanyID uuid.UUID
	Name      string
	Paid      bool
	Policy
	// PastPolicies is ordered by LastYear. It keeps an edit from changing the balances of ended years.
	PastPolicies []PastPolicy `gorm:"serializer:json"`
	// Archived hides the type from new requests and from balances. Its requests stay.
	Archived  bool
	CreatedAt time.Time
}

// TableName implements schema.Tabler.
func (Type) TableName() string { return "leave_types" }

func (t Type) getPolicy(year int) Policy {
	for _, past := range t.PastPolicies {
		if year <= past.LastYear {
			return past.Policy
		}
	}
	return t.Policy
}

// Request is a member's application for leave.
type Request struct {
	ID        uuid.UUID
	CompanyID uuid.UUID
	MemberID  uuid.UUID
	TypeID    uuid.UUID
	Span
	Reason    string
	Status    api.LeaveStatus
	DecidedBy *uuid.UUID
	Comment   *string
	CreatedAt time.Time
}

// TableName implements schema.Tabler.
func (Request) TableName() string { return "leave_requests" }

// Adjustment is an opening balance or a signed change to one member's balance for a year.
type Adjustment struct {
	ID        uuid.UUID
	CompanyID uuid.UUID
	MemberID  uuid.UUID
	TypeID    uuid.UUID
	Year      int
	Kind      api.LeaveAdjustmentKind
	Amount    HalfDays `gorm:"column:half_days"`
	Reason    string
	CreatedAt time.Time
}

// TableName implements schema.Tabler.
func (Adjustment) TableName() string { return "leave_adjustments" }
