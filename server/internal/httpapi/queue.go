package httpapi

import (
	"slices"

	"github.com/gin-gonic/gin"
	"golang.org/x/sync/semaphore"
)

// peakConcurrency leaves some of the pool's 16 connections to other requests.
const peakConcurrency = 12

// peakOperations are what every member sends at the start of a shift.
var peakOperations = []string{"CreatePunch", "RefreshSession"}

// queuePeakOperations runs peakOperations in order of arrival. database/sql hands a free connection to a random
// waiter, which makes the slowest requests of a peak take three times the average.
func queuePeakOperations() StrictMiddlewareFunc {
	slots := semaphore.NewWeighted(peakConcurrency)
	return func(next StrictHandlerFunc, operationID string) StrictHandlerFunc {
		if !slices.Contains(peakOperations, operationID) {
			return next
		}
		return func(c *gin.Context, request any) (any, error) {
			if err := slots.Acquire(c.Request.Context(), 1); err != nil {
				return nil, err
			}
			defer slots.Release(1)
			return next(c, request)
		}
	}
}
