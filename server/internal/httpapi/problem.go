package httpapi

import (
	"context"
	"errors"
	"net/http"
	"strconv"

	"github.com/gin-gonic/gin"

	"kaamkaaj/api"
	"kaamkaaj/internal/apperror"
	"kaamkaaj/internal/database"
)

// writeProblem answers with err as problem JSON, and stops the middleware chain.
func writeProblem(c *gin.Context, err error) {
	refusal := convertError(err)
	status := GetContract().statuses[refusal.Code]
	if status >= http.StatusInternalServerError {
		_ = c.Error(err)
	}
	if c.Writer.Written() {
		// Dropping the connection keeps the client from taking half a file for a whole one.
		panic(http.ErrAbortHandler)
	}
	c.Writer.Header().Del("Content-Disposition")
	c.Writer.Header().Del("Content-Length")
	c.Header("Content-Type", "application/problem+json")
	c.AbortWithStatusJSON(status, api.Problem{
		Title: http.StatusText(status), Status: status,
		Code: refusal.Code, Detail: refusal.Detail, FieldErrors: refusal.FieldErrors, Params: refusal.Params,
	})
}

// writeBindingProblem answers a request that the generated server could not decode.
// The text of err can contain submitted values, so it is neither returned nor logged.
func writeBindingProblem(c *gin.Context, err error) {
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); !isTooLarge {
		err = apperror.New(api.ErrorCodeValidationFailed, "request does not match the contract")
	}
	writeProblem(c, err)
}

func convertError(err error) *apperror.Error {
	if refusal, isRefusal := errors.AsType[*apperror.Error](err); isRefusal {
		return refusal
	}
	if tooLarge, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		megabytes := strconv.FormatInt(tooLarge.Limit/megabyte, 10)
		return apperror.New(api.ErrorCodeRequestTooLarge, "request body exceeds %s MB", megabytes).WithParam("megabytes", megabytes)
	}
	if errors.Is(err, context.DeadlineExceeded) || errors.Is(err, context.Canceled) || database.IsUnavailable(err) {
		return apperror.New(api.ErrorCodeUnavailable, "request was interrupted; send it again")
	}
	return apperror.New(api.ErrorCodeInternal, "unexpected error")
}
