package httpapi

import (
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"
	"strconv"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"
)

const requestIDHeader = "X-Request-Id"

// observeRequest gives each request an id, an access-log line and a duration metric.
// It logs the route and not the URL, whose query can hold a name or a mobile number.
func observeRequest(logger *slog.Logger, registry prometheus.Registerer) gin.HandlerFunc {
	durations := promauto.With(registry).NewHistogramVec(prometheus.HistogramOpts{
		Name: "kaamkaaj_request_duration_seconds",
		Help: "Duration of API requests.",
	}, []string{"operation", "status"})

	return func(c *gin.Context) {
		startedAt, requestID := time.Now(), uuid.NewString()
		c.Header(requestIDHeader, requestID)
		defer func() {
			if failure := c.Errors.Last(); failure != nil {
				logger.Error("request failed", "requestId", requestID, "route", c.FullPath(), "error", failure.Err)
			}
			operation := findOperation(c)
			if operation == nil || operation.IsUnlogged {
				return
			}
			duration, status := time.Since(startedAt), c.Writer.Status()
			durations.WithLabelValues(operation.Route.Operation.OperationID, strconv.Itoa(status)).Observe(duration.Seconds())
			logger.Info("request", "requestId", requestID, "method", c.Request.Method, "route", c.FullPath(),
				"status", status, "durationMs", duration.Milliseconds())
		}()
		c.Next()
	}
}

// recoverPanic turns a panic into a 500. Gin's own recovery would log the request's URL and cookies.
func recoverPanic(c *gin.Context) {
	defer func() {
		switch recovered := recover(); recovered {
		case nil:
		case http.ErrAbortHandler:
			panic(recovered)
		default:
			writeProblem(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
		}
	}()
	c.Next()
}
