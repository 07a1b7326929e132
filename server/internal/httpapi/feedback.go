package httpapi

import "context"

func (h *Handlers) ListFeedback(ctx context.Context, request ListFeedbackRequestObject) (ListFeedbackResponseObject, error) {
	page, err := h.Feedback.List(ctx, getActor(ctx), request.Params)
	return ListFeedback200JSONResponse(page), err
}

func (h *Handlers) CreateFeedback(ctx context.Context, request CreateFeedbackRequestObject) (CreateFeedbackResponseObject, error) {
	created, err := h.Feedback.Create(ctx, getActor(ctx), *request.Body)
	return CreateFeedback201JSONResponse(created), err
}

func (h *Handlers) GetFeedbackSummary(ctx context.Context, _ GetFeedbackSummaryRequestObject) (GetFeedbackSummaryResponseObject, error) {
	summary, err := h.Feedback.GetSummary(ctx, getActor(ctx))
	return GetFeedbackSummary200JSONResponse(summary), err
}

func (h *Handlers) UpdateFeedback(ctx context.Context, request UpdateFeedbackRequestObject) (UpdateFeedbackResponseObject, error) {
	updated, err := h.Feedback.SetReviewed(ctx, getActor(ctx), request.ID, request.Body.Reviewed)
	return UpdateFeedback200JSONResponse(updated), err
}
