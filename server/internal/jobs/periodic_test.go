package jobs_test

import (
	"context"
	"log/slog"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"

	"kaamkaaj/internal/apitest"
	"kaamkaaj/internal/jobs"
)

// startCountingJob runs a job every second until the test ends, and returns its number of runs.
func startCountingJob(t *testing.T, isSchedulePaused func() bool) *atomic.Int64 {
	t.Parallel()
	server := apitest.NewServer(t)
	client := redis.NewClient(&redis.Options{Addr: server.Redis.Addr()})
	var runCount atomic.Int64
	runner := jobs.Runner{
		Redis: client, Logger: slog.New(slog.DiscardHandler), Notifications: server.Services.Notifications,
		IsSchedulePaused: isSchedulePaused,
		PeriodicJobs: []jobs.Periodic{{Name: "test:count", Schedule: "@every 1s", Run: func(context.Context) error {
			runCount.Add(1)
			return nil
		}}},
	}
	var running sync.WaitGroup
	running.Go(func() { assert.NoError(t, runner.Run(t.Context())) })
	t.Cleanup(func() {
		running.Wait()
		assert.NoError(t, client.Close())
	})
	return &runCount
}

func TestPeriodicJobRunsRepeatedly(t *testing.T) {
	runCount := startCountingJob(t, nil)

	apitest.WaitUntil(t, func() bool { return runCount.Load() >= 2 })
}

func TestPausedScheduleSkipsPeriodicJobs(t *testing.T) {
	var occurrenceCount atomic.Int64
	runCount := startCountingJob(t, func() bool { return occurrenceCount.Add(1) > 0 })

	apitest.WaitUntil(t, func() bool { return occurrenceCount.Load() >= 2 })

	assert.Zero(t, runCount.Load())
}
