package onboarding

import (
	"context"
	"io"
	"slices"
	"unicode/utf8"

	"kaamkaaj/api"
	"kaamkaaj/internal/access"
	"kaamkaaj/internal/audit"
	"kaamkaaj/internal/spreadsheet"
)

const minColumnWidth = 18

// MemberFile is an employee list that is ready to write.
type MemberFile struct {
	baseName string
	format   api.SpreadsheetFormat
	language api.Language
	fields   []field
	members  []api.Member
}

// GetTemplate returns a list with headers only. The zero format is .xlsx, and the zero language English.
func (s *Service) GetTemplate(ctx context.Context, actor access.Actor, format api.SpreadsheetFormat, language api.Language) (MemberFile, error) {
	setup, err := s.deps.Members.LoadSetup(ctx, actor.CompanyID)
	if err != nil {
		return MemberFile{}, err
	}
	fields, err := s.listTemplateFields(ctx, setup)
	return MemberFile{baseName: "employee-template", format: format, language: language, fields: fields}, err
}

// ExportMembers returns the present and former employees, and audits that, because the list holds whole identifiers.
func (s *Service) ExportMembers(ctx context.Context, actor access.Actor, format api.SpreadsheetFormat, language api.Language) (MemberFile, error) {
	setup, err := s.deps.Members.LoadSetup(ctx, actor.CompanyID)
	if err != nil {
		return MemberFile{}, err
	}
	members, err := s.deps.Members.ListUnmasked(ctx, actor)
	if err != nil {
		return MemberFile{}, err
	}
	file := MemberFile{
		baseName: "employees-" + setup.Today.String(), format: format, language: language,
		fields:  append(listMemberFields(setup), lastWorkingDayField),
		members: slices.DeleteFunc(members, func(entry api.Member) bool { return entry.AppRole == api.AppRoleOwner && entry.Salary == nil }),
	}
	change := audit.Change{Action: api.AuditActionMembersExported, Target: actor.CompanyID, After: audit.Values{"count": len(file.members)}}
	return file, s.deps.Audit.Record(ctx, actor, change)
}

// GetName returns the file's name with its extension.
func (f MemberFile) GetName() string {
	if f.isCSV() {
		return f.baseName + ".csv"
	}
	return f.baseName + ".xlsx"
}

// GetContentType returns the file's media type.
func (f MemberFile) GetContentType() string {
	if f.isCSV() {
		return spreadsheet.CSVContentType
	}
	return spreadsheet.XLSXContentType
}

// Write writes the file's content.
func (f MemberFile) Write(output io.Writer) error {
	sheet := spreadsheet.Sheet{Name: names{english: "Employees", hindi: "कर्मचारी"}.getLabel(f.language), Rows: f.iterateRows}
	for _, column := range f.fields {
		title := column.getLabel(f.language)
		width := max(minColumnWidth, utf8.RuneCountInString(title)+2)
		// Text columns also stop an Excel with American settings from reading 03/04 as 4 March.
		sheet.Columns = append(sheet.Columns, spreadsheet.Column{Title: title, Width: float64(width), IsText: !column.isAmount})
	}
	if !f.isCSV() {
		return spreadsheet.WriteXLSX(output, sheet)
	}
	if _, err := io.WriteString(output, spreadsheet.ByteOrderMark); err != nil {
		return err
	}
	return spreadsheet.WriteCSV(output, sheet)
}

func (f MemberFile) isCSV() bool { return f.format == api.SpreadsheetFormatCsv }

func (f MemberFile) iterateRows(yield func([]any) bool) {
	for index := range f.members {
		cells := make([]any, len(f.fields))
		for columnIndex, column := range f.fields {
			cells[columnIndex] = column.write(&f.members[index], f.language)
			// Without the apostrophe, Excel drops the leading zeros and last digits of an account number in a CSV file.
			if digits, _ := cells[columnIndex].(string); f.isCSV() && column.isDigits && digits != "" {
				cells[columnIndex] = "'" + digits
			}
		}
		if !yield(cells) {
			return
		}
	}
}
