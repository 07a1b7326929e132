package application

import (
	"kaamkaaj/internal/httpapi"
	"kaamkaaj/internal/payrollfile"
)

func wireFiles(h *httpapi.Handlers, d Dependencies) {
	h.PayrollFiles = payrollfile.NewService(h.Payroll, h.Members, d.Keyring, h.Audit)
}
