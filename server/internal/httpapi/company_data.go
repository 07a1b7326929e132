package httpapi

import (
	"context"
	"net/http"

	"kaamkaaj/internal/privacy"
)

type companyExportResponse privacy.Export

func (r companyExportResponse) VisitExportCompanyResponse(w http.ResponseWriter) error {
	return streamAttachment(w, r.FileName, "application/zip", r.Write)
}

func (h *Handlers) ExportCompany(ctx context.Context, request ExportCompanyRequestObject) (ExportCompanyResponseObject, error) {
	export, err := h.Privacy.ExportCompany(ctx, getActor(ctx), resolveLanguage(request.Params.Language))
	return companyExportResponse(export), err
}

func (h *Handlers) DeleteCompany(ctx context.Context, request DeleteCompanyRequestObject) (DeleteCompanyResponseObject, error) {
	return DeleteCompany204Response{}, h.Privacy.DeleteCompany(ctx, getActor(ctx), request.Body.CompanyName)
}
