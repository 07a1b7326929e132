package httpapi

import "context"

func (h *Handlers) GetDashboard(ctx context.Context, _ GetDashboardRequestObject) (GetDashboardResponseObject, error) {
	home, err := h.Dashboard.Get(ctx, getActor(ctx))
	return GetDashboard200JSONResponse(home), err
}
