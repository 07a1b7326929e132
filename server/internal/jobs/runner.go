// Package jobs runs background work on asynq. Every server copy runs a worker and a scheduler.
package jobs

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"

	"kaamkaaj/internal/civil"
	"kaamkaaj/internal/notification"
)

const (
	// workerCount leaves most database connections to requests.
	workerCount       = 4
	taskCheckInterval = 500 * time.Millisecond
	maxRetryDelay     = 10 * time.Minute
)

// Runner holds the jobs of the server and their dependencies.
type Runner struct {
	Redis         *redis.Client
	Logger        *slog.Logger
	Notifications *notification.Service
	PushGateway   notification.PushGateway
	PeriodicJobs  []Periodic
	// IsSchedulePaused, if set, skips periodic jobs while it returns true. Notifications are still delivered.
	IsSchedulePaused func() bool
}

// Run works until ctx ends, and then waits for running jobs. It starts without Redis and outlasts Redis outages.
func (r *Runner) Run(ctx context.Context) error {
	logger := asynqLogger{r.Logger.With("component", "asynq")}
	mux := asynq.NewServeMux()
	mux.HandleFunc(deliveryTaskType, r.deliverNotification)

	scheduler := r.newScheduler(logger)
	for _, job := range r.PeriodicJobs {
		if err := r.registerPeriodic(mux, scheduler, job); err != nil {
			return err
		}
	}

	worker := asynq.NewServerFromRedisClient(r.Redis, asynq.Config{
		Concurrency:              workerCount,
		TaskCheckInterval:        taskCheckInterval,
		DelayedTaskCheckInterval: time.Second,
		RetryDelayFunc:           getRetryDelay,
		ErrorHandler:             asynq.ErrorHandlerFunc(r.logFailure),
		Logger:                   logger,
		LogLevel:                 asynq.WarnLevel,
	})
	if err := worker.Start(mux); err != nil {
		return fmt.Errorf("start job worker: %w", err)
	}
	defer worker.Shutdown()
	if err := scheduler.Start(); err != nil {
		return fmt.Errorf("start job scheduler: %w", err)
	}
	defer scheduler.Shutdown()

	r.dispatchNotifications(ctx)
	return nil
}

// newScheduler opens a connection of its own, because asynq's scheduler logs an error when it stops on a shared one.
func (r *Runner) newScheduler(logger asynq.Logger) *asynq.Scheduler {
	shared := r.Redis.Options()
	connection := asynq.RedisClientOpt{
		Network: shared.Network, Addr: shared.Addr, DB: shared.DB,
		Username: shared.Username, Password: shared.Password, TLSConfig: shared.TLSConfig,
	}
	return asynq.NewScheduler(connection, &asynq.SchedulerOpts{Location: civil.IST, Logger: logger, LogLevel: asynq.WarnLevel})
}

// getRetryDelay doubles from one second up to maxRetryDelay.
func getRetryDelay(retryCount int, _ error, _ *asynq.Task) time.Duration {
	const maxExponent = 10
	return min(time.Second<<min(retryCount, maxExponent), maxRetryDelay)
}

func (r *Runner) logFailure(ctx context.Context, task *asynq.Task, err error) {
	retryCount, _ := asynq.GetRetryCount(ctx)
	r.Logger.ErrorContext(ctx, "job failed", "job", task.Type(), "retryCount", retryCount, "error", err)
}

// asynqLogger adapts slog to asynq.Logger.
type asynqLogger struct{ logger *slog.Logger }

func (l asynqLogger) Debug(args ...any) { l.logger.Debug(fmt.Sprint(args...)) }
func (l asynqLogger) Info(args ...any)  { l.logger.Info(fmt.Sprint(args...)) }
func (l asynqLogger) Warn(args ...any)  { l.logger.Warn(fmt.Sprint(args...)) }
func (l asynqLogger) Error(args ...any) { l.logger.Error(fmt.Sprint(args...)) }
func (l asynqLogger) Fatal(args ...any) { l.logger.Error(fmt.Sprint(args...)) }
