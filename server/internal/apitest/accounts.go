package apitest

import (
	"fmt"
	"maps"
	"sync/atomic"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"kaamkaaj/api"
	"kaamkaaj/internal/messaging"
)

// The position of the first office of every test company.
const (
	OfficeLat = 12.9716
	OfficeLng = 77.5946
)

var mobileCount atomic.Int64

// NewMobile returns a mobile number that no other fixture has.
func NewMobile() string { return fmt.Sprintf("8%09d", mobileCount.Add(1)) }

// Merge returns base with the entries of overrides. A nil value removes its key.
func Merge(base JSON, overrides ...JSON) JSON {
	merged := maps.Clone(base)
	for _, override := range overrides {
		maps.Copy(merged, override)
	}
	maps.DeleteFunc(merged, func(_ string, value any) bool { return value == nil })
	return merged
}

// NewAddressBody returns {mobile} or {email}.
func NewAddressBody(address string) JSON {
	if messaging.IsEmail(address) {
		return JSON{"email": address}
	}
	return JSON{"mobile": address}
}

// MustRequestCode requests a sign-in code for address and returns it.
func (s *Server) MustRequestCode(address string) string {
	s.NewClient().Post("/auth/otp/request", NewAddressBody(address)).RequireSuccess()
	return s.Outbox.FindCode(address)
}

// VerifyCode submits code for address.
func (s *Server) VerifyCode(address, code string) *Response {
	return s.NewClient().Post("/auth/otp/verify", Merge(NewAddressBody(address), JSON{"code": code}))
}

// MustSignIn signs in with a mobile number or an e-mail address.
func (s *Server) MustSignIn(address string) *Client {
	return &Client{Server: s, Session: Decode[api.Session](s.VerifyCode(address, s.MustRequestCode(address)))}
}

// NewCompanyBody returns a valid body for POST /companies.
func NewCompanyBody() JSON {
	return JSON{
		"name": "Rao General Store", "state": "KA", "payrollDay": 1, "ownerName": "Suresh Rao",
		"office": JSON{"name": "Main shop", "lat": OfficeLat, "lng": OfficeLng, "radiusM": 100},
	}
}

// MustCreateTrialCompany creates a company as a new user and returns its owner. The company expires after 14 days.
func (s *Server) MustCreateTrialCompany(overrides ...JSON) *Client {
	owner := s.MustSignIn(NewMobile())
	owner.Session = Decode[api.Session](owner.Post("/companies", Merge(NewCompanyBody(), overrides...)))
	return owner
}

// MustCreateCompany is MustCreateTrialCompany with a plan that outlasts any test.
func (s *Server) MustCreateCompany(overrides ...JSON) *Client {
	owner := s.MustCreateTrialCompany(overrides...)
	err := s.DB.Session(s.T.Context()).Exec("UPDATE companies SET plan_ends_at = '2099-01-01' WHERE id = ?", owner.GetCompanyID()).Error
	require.NoError(s.T, err)
	return owner
}

// MustAddMember adds an invited employee with a new mobile number, who joined on 2026-01-01 and has no salary.
func (c *Client) MustAddMember(overrides ...JSON) api.Member {
	body := Merge(JSON{"name": "Asha Rao", "mobile": NewMobile(), "doj": "2026-01-01"}, overrides...)
	return Decode[api.Member](c.Post("/members", body))
}

// MustAddEmployee is MustAddMember followed by the member's first sign-in, at the server's current time.
func (c *Client) MustAddEmployee(overrides ...JSON) *Client {
	body := Merge(JSON{"mobile": NewMobile()}, overrides...)
	c.MustAddMember(body)
	return c.Server.MustSignIn(body["mobile"].(string))
}

// MustAddHR is MustAddEmployee with the hr role.
func (c *Client) MustAddHR(overrides ...JSON) *Client {
	return c.MustAddEmployee(Merge(JSON{"name": "Meena Iyer", "appRole": "hr"}, overrides...))
}

// GetMemberID returns the id of the signed-in member.
func (c *Client) GetMemberID() uuid.UUID { return c.Session.Member.ID }

// GetCompanyID returns the id of the selected company.
func (c *Client) GetCompanyID() uuid.UUID { return c.Session.Member.CompanyID }
