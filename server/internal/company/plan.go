package company

import (
	"time"

	"kaamkaaj/api"
	"kaamkaaj/internal/civil"
)

// CountPlanDaysLeft returns the number of dates from now to the expiry, or nil once it has passed.
func (c Company) CountPlanDaysLeft(now time.Time) *int {
	if c.GetPlanStatus(now) == api.PlanStatusExpired {
		return nil
	}
	return new(int(civil.DateOf(c.GetExpiry()) - civil.DateOf(now)))
}
