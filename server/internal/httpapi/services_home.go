package httpapi

type HomeServices struct{}
