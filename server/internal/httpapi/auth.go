package httpapi

import (
	"context"

	"kaamkaaj/internal/apperror"
)

func (h *Handlers) RequestCode(context.Context, RequestCodeRequestObject) (RequestCodeResponseObject, error) {
	return nil, apperror.NotFound("operation")
}
