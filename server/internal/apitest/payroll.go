package apitest

import (
	"slices"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"kaamkaaj/api"
)

// MustCreateRun generates the draft for month, such as "2026-06".
func (c *Client) MustCreateRun(month string) api.PayrollRun {
	return Decode[api.PayrollRun](c.Post("/payroll/runs", JSON{"month": month}))
}

// FinaliseRun asks to finalise a run.
func (c *Client) FinaliseRun(runID uuid.UUID) *Response {
	return c.Post("/payroll/runs/"+runID.String()+"/finalise", nil)
}

// MustFinaliseMonth generates and finalises the run for month.
func (c *Client) MustFinaliseMonth(month string) api.PayrollRun {
	return Decode[api.PayrollRun](c.FinaliseRun(c.MustCreateRun(month).ID))
}

// ListRunSlips returns the first 500 slips of a run.
func (c *Client) ListRunSlips(runID uuid.UUID) []api.Payslip {
	return Decode[api.PayslipList](c.Get("/payroll/runs/" + runID.String() + "/payslips?limit=500")).Items
}

// GetRunSlip returns a member's slip in a run.
func (c *Client) GetRunSlip(runID, memberID uuid.UUID) api.Payslip {
	slips := c.ListRunSlips(runID)
	index := slices.IndexFunc(slips, func(slip api.Payslip) bool { return slip.MemberID == memberID })
	require.GreaterOrEqual(c.Server.T, index, 0, "the run has no slip for member %s", memberID)
	return slips[index]
}

// MustSavePayrollSettings changes the payroll settings from month on.
func (c *Client) MustSavePayrollSettings(month string, settings JSON) api.PayrollSettings {
	return Decode[api.PayrollSettings](c.Post("/payroll/settings", Merge(JSON{"effectiveMonth": month}, settings)))
}
