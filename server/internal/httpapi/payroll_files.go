package httpapi

import (
	"cmp"
	"context"
	"net/http"

	"kaamkaaj/api"
	"kaamkaaj/internal/optional"
	"kaamkaaj/internal/payrollfile"
)

func (h *Handlers) GetPayslipDocument(ctx context.Context, request GetPayslipDocumentRequestObject) (GetPayslipDocumentResponseObject, error) {
	document, err := h.PayrollFiles.GetDocument(ctx, getActor(ctx), request.ID, resolveLanguage(request.Params.Language))
	return GetPayslipDocument200JSONResponse(document), err
}

func (h *Handlers) DownloadPayslip(ctx context.Context, request DownloadPayslipRequestObject) (DownloadPayslipResponseObject, error) {
	file, err := h.PayrollFiles.GetPDF(ctx, getActor(ctx), request.ID, resolveLanguage(request.Params.Language))
	return payrollFileResponse(file), err
}

func (h *Handlers) GetRunDues(ctx context.Context, request GetRunDuesRequestObject) (GetRunDuesResponseObject, error) {
	dues, err := h.PayrollFiles.GetDues(ctx, getActor(ctx), request.ID)
	return GetRunDues200JSONResponse(dues), err
}

func (h *Handlers) GetPayrollExports(ctx context.Context, request GetPayrollExportsRequestObject) (GetPayrollExportsResponseObject, error) {
	exports, err := h.PayrollFiles.GetExports(ctx, getActor(ctx), request.ID)
	return GetPayrollExports200JSONResponse(exports), err
}

func (h *Handlers) DownloadPayrollExport(ctx context.Context, request DownloadPayrollExportRequestObject) (DownloadPayrollExportResponseObject, error) {
	file, err := h.PayrollFiles.Export(ctx, getActor(ctx), request.ID, request.ExportType, resolveLanguage(request.Params.Language))
	return payrollFileResponse(file), err
}

func resolveLanguage(language *api.Language) api.Language {
	return cmp.Or(optional.Get(language), api.LanguageEn)
}

// payrollFileResponse replaces the generated responses, which need the content before they are sent.
type payrollFileResponse payrollfile.File

func (r payrollFileResponse) VisitDownloadPayslipResponse(w http.ResponseWriter) error {
	return streamAttachment(w, r.Name, r.ContentType, r.Write)
}

func (r payrollFileResponse) VisitDownloadPayrollExportResponse(w http.ResponseWriter) error {
	return streamAttachment(w, r.Name, r.ContentType, r.Write)
}
