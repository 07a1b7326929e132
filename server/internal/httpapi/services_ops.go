package httpapi

type OpsServices struct{}
