package httpapi

import "context"

func (h *Handlers) ListAuditEntries(ctx context.Context, request ListAuditEntriesRequestObject) (ListAuditEntriesResponseObject, error) {
	entries, err := h.Audit.List(ctx, getActor(ctx), request.Params)
	return ListAuditEntries200JSONResponse(entries), err
}
