package jobs

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
)

const (
	deliveryTaskType = "notification:deliver"
	// deliveryRetryCount spans about three hours.
	deliveryRetryCount = 25
	deliveryTimeout    = time.Minute
	// dispatchInterval bounds the delay of a notification whose task was never enqueued, or was lost with Redis.
	dispatchInterval = 2 * time.Second
)

// dispatchNotifications keeps a task queued for each pending row of the notifications table, until ctx ends.
// Requests only write that table, so they neither wait for Redis nor lose anything with it.
func (r *Runner) dispatchNotifications(ctx context.Context) {
	client := asynq.NewClientFromRedisClient(r.Redis)
	ticker := time.NewTicker(dispatchInterval)
	defer ticker.Stop()
	for {
		select {
		case <-ctx.Done():
			return
		case <-r.Notifications.GetRecordedSignal():
		case <-ticker.C:
		}
		if err := r.enqueuePendingNotifications(ctx, client); err != nil && ctx.Err() == nil {
			r.Logger.WarnContext(ctx, "notifications stay pending", "error", err)
		}
	}
}

func (r *Runner) enqueuePendingNotifications(ctx context.Context, client *asynq.Client) error {
	ids, err := r.Notifications.ListPendingIDs(ctx)
	if err != nil {
		return err
	}
	for _, id := range ids {
		_, err := client.EnqueueContext(ctx, asynq.NewTask(deliveryTaskType, id[:]),
			asynq.TaskID(id.String()), asynq.MaxRetry(deliveryRetryCount), asynq.Timeout(deliveryTimeout))
		if err != nil && !errors.Is(err, asynq.ErrTaskIDConflict) {
			return fmt.Errorf("enqueue notification %s: %w", id, err)
		}
	}
	return nil
}

func (r *Runner) deliverNotification(ctx context.Context, task *asynq.Task) error {
	id, err := uuid.FromBytes(task.Payload())
	if err != nil {
		return errors.Join(err, asynq.SkipRetry)
	}
	err = r.Notifications.Deliver(ctx, r.PushGateway, id)
	if retryCount, _ := asynq.GetRetryCount(ctx); err != nil && retryCount >= deliveryRetryCount {
		return errors.Join(err, r.Notifications.AbandonDelivery(context.WithoutCancel(ctx), id))
	}
	return err
}
