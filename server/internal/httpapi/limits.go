package httpapi

import (
	"context"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
)

const (
	megabyte         = 1 << 20
	maxJSONBodyBytes = megabyte
	// maxUploadBodyBytes is a 10 MB file with room for the other form fields.
	maxUploadBodyBytes = 10*megabyte + 64<<10

	requestTimeout  = 30 * time.Second
	transferTimeout = 10 * time.Minute
)

// limitRequest bounds the size of the body and the duration of the operation.
func limitRequest(c *gin.Context) {
	operation := findOperation(c)
	maxBodyBytes, timeout := int64(maxJSONBodyBytes), requestTimeout
	if operation.acceptsFile() {
		maxBodyBytes = maxUploadBodyBytes
	}
	if operation.acceptsFile() || operation.returnsFile() {
		timeout = transferTimeout
	}
	if c.Request.ContentLength > maxBodyBytes {
		writeProblem(c, &http.MaxBytesError{Limit: maxBodyBytes})
		return
	}
	ctx, cancel := context.WithTimeout(c.Request.Context(), timeout)
	defer cancel()
	c.Request = c.Request.WithContext(ctx)
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maxBodyBytes)
	c.Next()
}
