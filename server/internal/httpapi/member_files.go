package httpapi

import (
	"context"
	"errors"
	"mime/multipart"
	"net/http"

	"kaamkaaj/api"
	"kaamkaaj/internal/apperror"
	"kaamkaaj/internal/onboarding"
	"kaamkaaj/internal/optional"
)

// ImportMembers implements StrictServerInterface.
func (h *Handlers) ImportMembers(ctx context.Context, request ImportMembersRequestObject) (ImportMembersResponseObject, error) {
	file, err := findFilePart(request.Body)
	if err != nil {
		return nil, err
	}
	result, err := h.Onboarding.ImportMembers(ctx, getActor(ctx), file, request.Params)
	return ImportMembers200JSONResponse(result), err
}

// GetMemberImportTemplate implements StrictServerInterface.
func (h *Handlers) GetMemberImportTemplate(ctx context.Context, request GetMemberImportTemplateRequestObject) (GetMemberImportTemplateResponseObject, error) {
	file, err := h.Onboarding.GetTemplate(ctx, getActor(ctx), optional.Get(request.Params.Format), optional.Get(request.Params.Language))
	return memberFileResponse{file}, err
}

// ExportMembers implements StrictServerInterface.
func (h *Handlers) ExportMembers(ctx context.Context, request ExportMembersRequestObject) (ExportMembersResponseObject, error) {
	file, err := h.Onboarding.ExportMembers(ctx, getActor(ctx), optional.Get(request.Params.Format), optional.Get(request.Params.Language))
	return memberFileResponse{file}, err
}

func findFilePart(form *multipart.Reader) (*multipart.Part, error) {
	for {
		part, err := form.NextPart()
		if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
			return nil, err
		}
		if err != nil {
			return nil, apperror.InvalidField("file", api.FieldErrorCodeRequired)
		}
		if part.FormName() == "file" {
			return part, nil
		}
	}
}

type memberFileResponse struct{ file onboarding.MemberFile }

func (r memberFileResponse) VisitExportMembersResponse(w http.ResponseWriter) error {
	return streamAttachment(w, r.file.GetName(), r.file.GetContentType(), r.file.Write)
}

func (r memberFileResponse) VisitGetMemberImportTemplateResponse(w http.ResponseWriter) error {
	return r.VisitExportMembersResponse(w)
}
