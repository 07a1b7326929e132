package httpapi

import (
	"context"

	"kaamkaaj/internal/optional"
)

func (h *Handlers) ListDeletionRequests(ctx context.Context, request ListDeletionRequestsRequestObject) (ListDeletionRequestsResponseObject, error) {
	requests, err := h.Privacy.ListRequests(ctx, getActor(ctx), request.Params)
	return ListDeletionRequests200JSONResponse(requests), err
}

func (h *Handlers) CreateDeletionRequest(ctx context.Context, request CreateDeletionRequestRequestObject) (CreateDeletionRequestResponseObject, error) {
	created, err := h.Privacy.CreateRequest(ctx, getActor(ctx), optional.Get(request.Body))
	return CreateDeletionRequest201JSONResponse(created), err
}

func (h *Handlers) CancelDeletionRequest(ctx context.Context, request CancelDeletionRequestRequestObject) (CancelDeletionRequestResponseObject, error) {
	cancelled, err := h.Privacy.CancelRequest(ctx, getActor(ctx), request.ID)
	return CancelDeletionRequest200JSONResponse(cancelled), err
}

func (h *Handlers) DecideDeletionRequest(ctx context.Context, request DecideDeletionRequestRequestObject) (DecideDeletionRequestResponseObject, error) {
	decided, err := h.Privacy.DecideRequest(ctx, getActor(ctx), request.ID, *request.Body)
	return DecideDeletionRequest200JSONResponse(decided), err
}
