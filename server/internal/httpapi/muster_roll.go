package httpapi

import (
	"context"
	"io"
	"net/http"

	"kaamkaaj/internal/civil"
	"kaamkaaj/internal/optional"
	"kaamkaaj/internal/spreadsheet"
)

type musterRollResponse struct {
	month  civil.Month
	sheets []spreadsheet.Sheet
}

func (r musterRollResponse) VisitExportMusterRollResponse(w http.ResponseWriter) error {
	return streamAttachment(w, "muster-roll-"+r.month.String()+".xlsx", spreadsheet.XLSXContentType, func(output io.Writer) error {
		return spreadsheet.WriteXLSX(output, r.sheets...)
	})
}

func (h *Handlers) ExportMusterRoll(ctx context.Context, request ExportMusterRollRequestObject) (ExportMusterRollResponseObject, error) {
	sheets, err := h.Attendance.BuildMusterRoll(ctx, getActor(ctx), request.Params.Month, optional.Get(request.Params.Language))
	return musterRollResponse{month: request.Params.Month, sheets: sheets}, err
}
