package jobs

import (
	"context"
	"fmt"
	"time"

	"github.com/hibiken/asynq"
)

const (
	periodicRetryCount = 3
	periodicTimeout    = time.Hour
	// duplicateWindow is short because asynq keeps the lock of a failed task until it expires.
	duplicateWindow = time.Minute
)

// Periodic is a job on a schedule. Run must be idempotent: every server copy schedules it, and a failure is retried.
// An occurrence is skipped while Redis is down, so schedule a daily job hourly and let Run find what is due.
type Periodic struct {
	// Name is the task type, such as "payroll:prepare-drafts".
	Name string
	// Schedule is a cron expression in Indian Standard Time, or "@every 1h".
	Schedule string
	Run      func(ctx context.Context) error
}

func (r *Runner) registerPeriodic(mux *asynq.ServeMux, scheduler *asynq.Scheduler, job Periodic) error {
	mux.HandleFunc(job.Name, func(ctx context.Context, _ *asynq.Task) error {
		if r.IsSchedulePaused != nil && r.IsSchedulePaused() {
			return nil
		}
		return job.Run(ctx)
	})
	// Unique drops the occurrences of other server copies while this one is queued or running.
	_, err := scheduler.Register(job.Schedule, asynq.NewTask(job.Name, nil),
		asynq.Unique(duplicateWindow), asynq.Timeout(periodicTimeout), asynq.MaxRetry(periodicRetryCount))
	if err != nil {
		return fmt.Errorf("schedule job %s at %q: %w", job.Name, job.Schedule, err)
	}
	return nil
}
