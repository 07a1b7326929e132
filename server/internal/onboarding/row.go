package onboarding

import (
	"regexp"
	"slices"
	"strings"

	"kaamkaaj/api"
	"kaamkaaj/internal/access"
	"kaamkaaj/internal/civil"
	"kaamkaaj/internal/member"
	"kaamkaaj/internal/optional"
	"kaamkaaj/internal/spreadsheet"
	"kaamkaaj/internal/validation"
)

var (
	blankMarkers = []string{"", "-", "--", "–", "—", "na", "n/a", "n.a.", "nil", "none", "null"}
	// digitGroupPattern matches what follows a comma in 1,00,000.
	digitGroupPattern = regexp.MustCompile(`^[0-9]{2,3}(?:\.[0-9]+)?(?:/-)?$`)
)

// rowChecker turns the rows of one file into member inputs, in order.
type rowChecker struct {
	actor  access.Actor
	table  *spreadsheet.Table
	layout *layout
	setup  member.Setup
	// usedKeys holds the addresses, and the names with joining dates, of the members and of the rows accepted so far.
	usedKeys              map[string]bool
	isManualWithoutMobile bool
}

func (c *rowChecker) reserveKeys(name string, doj civil.Date, mobile, email *string) {
	c.usedKeys[buildPersonKey(name, doj)] = true
	for _, address := range []*string{mobile, email} {
		if optional.Get(address) != "" {
			c.usedKeys[*address] = true
		}
	}
}

func buildPersonKey(name string, doj civil.Date) string {
	return doj.String() + " " + strings.ToLower(name)
}

func (c *rowChecker) checkRow(source spreadsheet.Row) (importRow, []api.ImportError) {
	row := importRow{table: c.table, setup: &c.setup}
	var fieldErrors validation.Errors
	if c.hasExtraCells(source) {
		fieldErrors.Add("row", api.FieldErrorCodeExtraCells)
	}
	for columnIndex, text := range source.Cells {
		fieldIndex := c.layout.fieldIndexes[columnIndex]
		if fieldIndex == unmatched || slices.Contains(blankMarkers, strings.ToLower(text)) {
			continue
		}
		if code := c.layout.fields[fieldIndex].read(&row, text); code != noError {
			fieldErrors.Add(c.layout.fields[fieldIndex].id, code)
		}
	}
	if c.isManualWithoutMobile && row.input.Mobile == nil && row.input.AttendanceMode == nil {
		row.input.AttendanceMode = new(api.AttendanceModeManual)
	}
	if !row.completeSalary() {
		fieldErrors.Add(monthlyGrossFieldID, api.FieldErrorCodeSalaryMismatch)
	}
	if !member.CanGrantRole(c.actor, row.input.AppRole) {
		fieldErrors.Add("appRole", api.FieldErrorCodeOwnerOnly)
	}
	var inputErrors validation.Errors
	row.input, inputErrors = c.setup.NormalizeNew(row.input)
	for _, inputError := range inputErrors {
		fieldErrors.Add(inputError.Field, inputError.Code)
	}
	c.checkDuplicate(row.input, &fieldErrors)
	if len(fieldErrors) == 0 {
		c.reserveKeys(*row.input.Name, *row.input.Doj, row.input.Mobile, row.input.Email)
	}
	return row, c.locateErrors(source, fieldErrors)
}

// hasExtraCells detects a CSV row that an unquoted comma has split, which moves values into the wrong columns.
func (c *rowChecker) hasExtraCells(source spreadsheet.Row) bool {
	width := len(c.layout.header.Cells)
	if c.table.IsWorkbook || width == 0 || len(source.Cells) <= width {
		return false
	}
	for columnIndex, fieldIndex := range c.layout.fieldIndexes[:width] {
		if fieldIndex != unmatched && c.layout.fields[fieldIndex].isAmount && digitGroupPattern.MatchString(source.Cells[columnIndex+1]) {
			return true
		}
	}
	return strings.Join(source.Cells[width:], "") != ""
}

func (c *rowChecker) checkDuplicate(input api.MemberInput, fieldErrors *validation.Errors) {
	if c.usedKeys[optional.Get(input.Mobile)] {
		fieldErrors.Add("mobile", api.FieldErrorCodeDuplicate)
	}
	if c.usedKeys[optional.Get(input.Email)] {
		fieldErrors.Add("email", api.FieldErrorCodeDuplicate)
	}
	hasAddress := optional.Get(input.Mobile) != "" || optional.Get(input.Email) != ""
	isComplete := len(*fieldErrors) == 0
	if isComplete && !hasAddress && c.usedKeys[buildPersonKey(*input.Name, *input.Doj)] {
		fieldErrors.Add("name", api.FieldErrorCodeDuplicate)
	}
}

func (c *rowChecker) locateErrors(source spreadsheet.Row, fieldErrors validation.Errors) []api.ImportError {
	located := make([]api.ImportError, len(fieldErrors))
	for index, fieldError := range fieldErrors {
		located[index] = api.ImportError{Field: fieldError.Field, Code: fieldError.Code}
		if columnIndex := c.layout.findColumn(fieldError.Field); columnIndex != unmatched {
			located[index].Cell = new(spreadsheet.FormatCellName(columnIndex, source.Number))
			located[index].Value = new(getExcerpt(source.GetCell(columnIndex)))
		}
	}
	return located
}

// completeSalary makes the components add up to the monthly salary, where the row gives one: it splits a salary
// without components, and adds what the components lack to other allowances. It returns false if they exceed it.
func (r *importRow) completeSalary() bool {
	salary := optional.Get(r.input.Salary)
	hasComponents := salary.Basic != nil || salary.Hra != nil || salary.Special != nil || salary.OtherAllowances != nil
	remainder := optional.Get(r.monthlyGross) -
		optional.Get(salary.Basic) - optional.Get(salary.Hra) - optional.Get(salary.Special) - optional.Get(salary.OtherAllowances)
	switch {
	case r.monthlyGross == nil && !hasComponents:
		// A structure with no pay would hide from the payroll review that the salary is missing.
		r.input.Salary = nil
	case r.monthlyGross == nil:
	case !hasComponents:
		split := member.SplitSalary(remainder)
		salary.Basic, salary.Hra, salary.Special = &split.Basic, &split.Hra, &split.Special
		r.input.Salary = &salary
	case remainder > 0:
		r.input.Salary.OtherAllowances = new(optional.Get(salary.OtherAllowances) + remainder)
	default:
		return remainder == 0
	}
	return true
}
