package httpapi

import "kaamkaaj/internal/payroll"

// PayrollServices holds the service behind runs, slips, payroll settings and advances.
type PayrollServices struct {
	Payroll *payroll.Service
}
