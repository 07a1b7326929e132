package payrollfile

import (
	"context"
	"fmt"
	"io"
	"slices"

	"github.com/google/uuid"

	"kaamkaaj/api"
	"kaamkaaj/internal/access"
	"kaamkaaj/internal/apperror"
	"kaamkaaj/internal/audit"
	"kaamkaaj/internal/payroll"
	"kaamkaaj/internal/spreadsheet"
)

// noOmission is the reason of a slip that a file includes.
const noOmission api.ExportOmissionReason = ""

// exportFormat describes one of a run's files.
type exportFormat struct {
	exportType api.PayrollExportType
	// fileNamePattern takes the month.
	fileNamePattern string
	contentType     string
	// findOmission is nil for a file that includes every slip.
	findOmission func(slip) api.ExportOmissionReason
	// outsideSchemeReason, when every slip has it, means that the company has no use for the file.
	outsideSchemeReason api.ExportOmissionReason
	getAmount           func(*payroll.Pay) int64
}

var exportFormats = []exportFormat{
	{
		exportType: api.PayrollExportTypeBank, fileNamePattern: "bank-transfer-%s.csv", contentType: spreadsheet.CSVContentType,
		findOmission: findBankOmission, getAmount: getNet,
	},
	{exportType: api.PayrollExportTypeRegister, fileNamePattern: "salary-register-%s.xlsx", contentType: spreadsheet.XLSXContentType, getAmount: getNet},
	{
		exportType: api.PayrollExportTypeEcr, fileNamePattern: "pf-ecr-%s.txt", contentType: "text/plain; charset=utf-8",
		findOmission: findECROmission, outsideSchemeReason: api.ExportOmissionReasonNotInPf,
		getAmount: func(pay *payroll.Pay) int64 { return pay.PF.Employee + pay.PF.EPS + pay.PF.EmployerEPF },
	},
	{
		exportType: api.PayrollExportTypeEsi, fileNamePattern: "esi-%s.xlsx", contentType: spreadsheet.XLSXContentType,
		findOmission: findESIOmission, outsideSchemeReason: api.ExportOmissionReasonNotInEsi,
		getAmount: func(pay *payroll.Pay) int64 { return pay.ESI.Employee + pay.ESI.Employer },
	},
	{exportType: api.PayrollExportTypeSlips, fileNamePattern: "salary-slips-%s.zip", contentType: "application/zip", getAmount: getNet},
}

func getNet(pay *payroll.Pay) int64 { return pay.Net }

// GetExports describes a run's files. It is for managers, and returns RUN_NOT_FINALISED for a draft.
func (s *Service) GetExports(ctx context.Context, actor access.Actor, runID uuid.UUID) (api.PayrollExports, error) {
	run, slips, err := s.loadExportSlips(ctx, s.payroll.LoadRunPayments, actor, runID, true)
	if err != nil {
		return api.PayrollExports{}, err
	}
	exports := api.PayrollExports{Files: []api.PayrollExport{}}
	for _, format := range exportFormats {
		_, summary := format.selectSlips(run, slips)
		isInScheme := func(omission api.ExportOmission) bool { return omission.Reason != format.outsideSchemeReason }
		if summary.MemberCount > 0 || slices.ContainsFunc(summary.Omissions, isInScheme) {
			exports.Files = append(exports.Files, summary)
		}
	}
	return exports, nil
}

// Export returns one of a run's files and audits the download, since some hold whole account numbers.
// It is for managers, and returns RUN_NOT_FINALISED for a draft.
func (s *Service) Export(ctx context.Context, actor access.Actor, runID uuid.UUID, exportType api.PayrollExportType, language api.Language) (File, error) {
	formatIndex := slices.IndexFunc(exportFormats, func(format exportFormat) bool { return format.exportType == exportType })
	if formatIndex < 0 {
		return File{}, apperror.InvalidField("exportType", api.FieldErrorCodeInvalid)
	}
	format := exportFormats[formatIndex]
	// The slips and the register stay exactly as they were finalised.
	run, allSlips, err := s.loadExportSlips(ctx, s.payroll.LoadRunSlips, actor, runID, format.findOmission != nil)
	if err != nil {
		return File{}, err
	}
	slips, summary := format.selectSlips(run, allSlips)

	file := File{Name: summary.FileName, ContentType: format.contentType}
	switch exportType {
	case api.PayrollExportTypeBank:
		file.Write = func(output io.Writer) error { return writeBankFile(output, slips) }
	case api.PayrollExportTypeRegister:
		file.Write = func(output io.Writer) error { return writeRegister(output, run, slips, language) }
	case api.PayrollExportTypeEcr:
		file.Write = func(output io.Writer) error { return writeECR(output, slips) }
	case api.PayrollExportTypeEsi:
		file.Write = func(output io.Writer) error { return writeESISheet(output, slips) }
	case api.PayrollExportTypeSlips:
		archive := slipArchive{run: run, slips: slips, language: language}
		if archive.yearToDate, err = s.payroll.LoadYearToDate(ctx, run); err != nil {
			return File{}, err
		}
		file.Write = func(output io.Writer) error { return archive.write(ctx, output) }
	}
	return file, s.audit.Record(ctx, actor, audit.Change{
		Action: api.AuditActionPayrollExported, Target: run.ID,
		After: audit.Values{"month": run.Month.String(), "exportType": exportType},
	})
}

func (s *Service) loadExportSlips(ctx context.Context, load runLoader, actor access.Actor, runID uuid.UUID, shouldFillDetails bool) (payroll.Run, []slip, error) {
	run, payslips, err := loadFinalisedRun(ctx, load, actor, runID)
	if err == nil && shouldFillDetails {
		err = s.fillMissingDetails(ctx, run.CompanyID, payslips)
	}
	if err != nil {
		return run, nil, err
	}
	slips, err := decryptSlips(s.keyring, payslips)
	return run, slips, err
}

// selectSlips returns the slips that the file includes, and a summary that accounts for every slip.
func (f exportFormat) selectSlips(run payroll.Run, slips []slip) ([]slip, api.PayrollExport) {
	summary := api.PayrollExport{ExportType: f.exportType, FileName: fmt.Sprintf(f.fileNamePattern, run.Month), Omissions: []api.ExportOmission{}}
	included := make([]slip, 0, len(slips))
	for _, candidate := range slips {
		if f.findOmission != nil {
			if reason := f.findOmission(candidate); reason != noOmission {
				summary.Omissions = append(summary.Omissions, api.ExportOmission{MemberID: candidate.MemberID, Name: candidate.Employee.Name, Reason: reason})
				continue
			}
		}
		included = append(included, candidate)
		summary.MemberCount++
		summary.Total += f.getAmount(&candidate.Pay)
		if candidate.PaidOn != nil {
			summary.PaidCount++
		}
	}
	if f.exportType == api.PayrollExportTypeSlips {
		summary.EstimatedByteCount = new(len(included) * typicalPDFByteCount)
	}
	return included, summary
}
