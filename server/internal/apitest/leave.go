package apitest

import (
	"github.com/google/uuid"

	"kaamkaaj/api"
)

// GetLeaveTypeID returns the id of the leave type with name, such as "Casual" or "Unpaid".
func (c *Client) GetLeaveTypeID(name string) uuid.UUID {
	for _, leaveType := range Decode[api.LeaveTypeList](c.Get("/leave/types")).Items {
		if leaveType.Name == name {
			return leaveType.ID
		}
	}
	c.Server.T.Fatalf("no leave type is named %q", name)
	return uuid.Nil
}

// MustRecordLeave stores approved leave for another member. The client must be a manager.
func (c *Client) MustRecordLeave(memberID uuid.UUID, typeName, from, to string, overrides ...JSON) api.LeaveRequest {
	body := JSON{"memberId": memberID, "typeId": c.GetLeaveTypeID(typeName), "from": from, "to": to}
	return Decode[api.LeaveRequest](c.Post("/leave", Merge(body, overrides...)))
}
