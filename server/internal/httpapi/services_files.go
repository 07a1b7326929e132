package httpapi

type FilesServices struct{}
