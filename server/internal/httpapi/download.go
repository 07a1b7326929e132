package httpapi

import (
	"io"
	"mime"
	"net/http"
)

// streamAttachment answers 200 with whatever write produces, as a download named fileName.
func streamAttachment(w http.ResponseWriter, fileName, contentType string, write func(io.Writer) error) error {
	w.Header().Set("Content-Type", contentType)
	w.Header().Set("Content-Disposition", mime.FormatMediaType("attachment", map[string]string{"filename": fileName}))
	return write(w)
}
