package httpapi

import (
	"kaamkaaj/internal/billing"
	"kaamkaaj/internal/privacy"
)

// OpsServices manage a company's plan and its data as a whole.
type OpsServices struct {
	Billing *billing.Service
	Privacy *privacy.Service
}
