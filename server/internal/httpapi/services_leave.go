package httpapi

type LeaveServices struct{}
