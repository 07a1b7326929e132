package apitest

import (
	"github.com/google/uuid"

	"kaamkaaj/api"
)

// FormatMemberPath returns /members/{id} followed by suffix.
func FormatMemberPath(memberID uuid.UUID, suffix string) string {
	return "/members/" + memberID.String() + suffix
}

// MustGetMember returns a member with unmasked identifiers.
func (c *Client) MustGetMember(memberID uuid.UUID) api.Member {
	return Decode[api.Member](c.Get(FormatMemberPath(memberID, "")))
}

// UpdateMember sends a PATCH for a member.
func (c *Client) UpdateMember(memberID uuid.UUID, body JSON) *Response {
	return c.Patch(FormatMemberPath(memberID, ""), body)
}

// DeactivateMember ends a member's employment on lastWorkingDay.
func (c *Client) DeactivateMember(memberID uuid.UUID, lastWorkingDay string) *Response {
	return c.Post(FormatMemberPath(memberID, "/deactivation"), JSON{"lastWorkingDay": lastWorkingDay})
}

// ReactivateMember employs a member again from rejoiningDate.
func (c *Client) ReactivateMember(memberID uuid.UUID, rejoiningDate string) *Response {
	return c.Post(FormatMemberPath(memberID, "/reactivation"), JSON{"rejoiningDate": rejoiningDate})
}

// MustAddNightShift adds the shift "Night", 22:00 to 06:00 with Sunday off.
func (c *Client) MustAddNightShift() api.Shift {
	return Decode[api.Shift](c.Post("/shifts", JSON{"name": "Night", "start": "22:00", "end": "06:00", "graceMin": 10, "weekOffs": []int{0}}))
}

// MustAddWarehouse adds the office "Warehouse", about 11 km north of the first.
func (c *Client) MustAddWarehouse() api.Office {
	return Decode[api.Office](c.Post("/offices", JSON{"name": "Warehouse", "lat": OfficeLat + 0.1, "lng": OfficeLng}))
}
