package httpapi

type PayrollServices struct{}
