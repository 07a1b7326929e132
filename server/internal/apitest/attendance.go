package apitest

import (
	"fmt"

	"github.com/google/uuid"

	"kaamkaaj/api"
)

// NewPunchBody returns a valid body for POST /punches: a new punch at the first office, sent at once.
func (c *Client) NewPunchBody(punchType api.PunchType, overrides ...JSON) JSON {
	return Merge(JSON{
		"id": uuid.New(), "type": punchType, "deviceAt": c.Server.Clock.Now(),
		"lat": OfficeLat, "lng": OfficeLng, "accuracyM": 10,
	}, overrides...)
}

// SendPunch sends NewPunchBody at the server's current time.
func (c *Client) SendPunch(punchType api.PunchType, overrides ...JSON) *Response {
	return c.Post("/punches", c.NewPunchBody(punchType, overrides...))
}

// MustPunchAt moves the clock to now, in the format of ParseTime, and punches.
func (c *Client) MustPunchAt(now string, punchType api.PunchType, overrides ...JSON) api.Punch {
	c.Server.SetNow(now)
	return Decode[api.Punch](c.SendPunch(punchType, overrides...))
}

// MustWorkDay punches in at 09:30 and out at 18:30 on date, and leaves the clock there.
func (c *Client) MustWorkDay(date string) {
	c.MustPunchAt(date+" 09:30", api.PunchTypeIn)
	c.MustPunchAt(date+" 18:30", api.PunchTypeOut)
}

// MustGetAttendanceLog returns the log of a member's date.
func (c *Client) MustGetAttendanceLog(memberID uuid.UUID, date string) api.AttendanceLog {
	return Decode[api.AttendanceLog](c.Get(fmt.Sprintf("/attendance/day?date=%s&memberId=%s", date, memberID)))
}

// MustGetOwnDay returns the signed-in member's date.
func (c *Client) MustGetOwnDay(date string) api.AttendanceDay {
	return c.MustGetAttendanceLog(c.GetMemberID(), date).Day
}

// CorrectDay sets the status of a member's date, with a reason.
func (c *Client) CorrectDay(memberID uuid.UUID, date string, status api.AttendanceStatus, overrides ...JSON) *Response {
	item := Merge(JSON{"memberId": memberID, "date": date, "status": status}, overrides...)
	return c.Put("/attendance/corrections", JSON{"reason": "Confirmed by the supervisor", "items": []JSON{item}})
}

// RequestCorrection asks for date to be corrected to 09:30-18:30.
func (c *Client) RequestCorrection(date string, overrides ...JSON) *Response {
	return c.Post("/correction-requests", Merge(JSON{"date": date, "inTime": "09:30", "outTime": "18:30", "reason": "Forgot my phone"}, overrides...))
}
