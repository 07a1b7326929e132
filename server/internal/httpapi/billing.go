package httpapi

import "context"

func (h *Handlers) GetPlan(ctx context.Context, _ GetPlanRequestObject) (GetPlanResponseObject, error) {
	plan, err := h.Billing.GetPlan(ctx, getActor(ctx))
	return GetPlan200JSONResponse(plan), err
}

func (h *Handlers) RedeemReceipt(ctx context.Context, request RedeemReceiptRequestObject) (RedeemReceiptResponseObject, error) {
	plan, err := h.Billing.RedeemReceipt(ctx, getActor(ctx), *request.Body)
	return RedeemReceipt200JSONResponse(plan), err
}
