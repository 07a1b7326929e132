package httpapi

import "kaamkaaj/internal/payrollfile"

// FilesServices holds the services behind slips and payroll exports.
type FilesServices struct {
	PayrollFiles *payrollfile.Service
}
