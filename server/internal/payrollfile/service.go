// Package payrollfile turns stored payslips into what people read and upload: the slip as a
// document and a PDF, the files for the bank and the government, and the list of payments due.
// It calculates no pay: every figure comes from the slips.
package payrollfile

import (
	"context"
	"io"

	"github.com/google/uuid"

	"kaamkaaj/api"
	"kaamkaaj/internal/access"
	"kaamkaaj/internal/apperror"
	"kaamkaaj/internal/audit"
	"kaamkaaj/internal/encryption"
	"kaamkaaj/internal/member"
	"kaamkaaj/internal/payroll"
)

// Service builds documents and files from the slips that the payroll service loads.
type Service struct {
	payroll *payroll.Service
	members *member.Service
	keyring *encryption.Keyring
	audit   *audit.Service
}

// File is a download whose content is produced while it is written.
type File struct {
	Name        string
	ContentType string
	Write       func(io.Writer) error
}

// NewService returns the payroll file service.
func NewService(payrolls *payroll.Service, members *member.Service, keyring *encryption.Keyring, audits *audit.Service) *Service {
	return &Service{payroll: payrolls, members: members, keyring: keyring, audit: audits}
}

// GetDocument returns a slip in language. An employee gets NOT_FOUND for a draft or another member's slip.
func (s *Service) GetDocument(ctx context.Context, actor access.Actor, payslipID uuid.UUID, language api.Language) (api.PayslipDocument, error) {
	detail, err := s.payroll.LoadSlip(ctx, actor, payslipID)
	if err != nil {
		return api.PayslipDocument{}, err
	}
	decrypted, err := decryptSlip(s.keyring, &detail.Payslip)
	if err != nil {
		return api.PayslipDocument{}, err
	}
	return buildDocument(detail.Run, decrypted, detail.YearToDate, language), nil
}

// GetPDF returns the document of GetDocument as a PDF.
func (s *Service) GetPDF(ctx context.Context, actor access.Actor, payslipID uuid.UUID, language api.Language) (File, error) {
	document, err := s.GetDocument(ctx, actor, payslipID, language)
	if err != nil {
		return File{}, err
	}
	write := func(output io.Writer) error { return writePDF(output, document) }
	return File{Name: document.FileName, ContentType: "application/pdf", Write: write}, nil
}

// GetDues returns what a run owes. It is for managers, and returns RUN_NOT_FINALISED for a draft.
func (s *Service) GetDues(ctx context.Context, actor access.Actor, runID uuid.UUID) (api.RunDues, error) {
	run, payslips, err := loadFinalisedRun(ctx, s.payroll.LoadRunPayments, actor, runID)
	if err != nil {
		return api.RunDues{}, err
	}
	return listDues(run, payslips), nil
}

// runLoader is LoadRunSlips or LoadRunPayments of the payroll service.
type runLoader func(context.Context, access.Actor, uuid.UUID) (payroll.Run, []payroll.Payslip, error)

func loadFinalisedRun(ctx context.Context, load runLoader, actor access.Actor, runID uuid.UUID) (payroll.Run, []payroll.Payslip, error) {
	run, payslips, err := load(ctx, actor, runID)
	if err == nil && !run.IsFinalised() {
		err = apperror.New(api.ErrorCodeRunNotFinalised, "run %s is a draft", runID)
	}
	return run, payslips, err
}
