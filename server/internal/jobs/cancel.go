package jobs

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
)

const defaultQueueName = "default"

// CancelDeliveries removes the queued tasks of deleted notifications.
// A task that it misses finds no notification when it runs, and ends.
func CancelDeliveries(ctx context.Context, client *redis.Client, notificationIDs []uuid.UUID) error {
	inspector := asynq.NewInspectorFromRedisClient(client)
	for _, id := range notificationIDs {
		err := inspector.DeleteTask(defaultQueueName, id.String())
		if err != nil && !errors.Is(err, asynq.ErrTaskNotFound) && !errors.Is(err, asynq.ErrQueueNotFound) {
			return err
		}
		if err := ctx.Err(); err != nil {
			return err
		}
	}
	return nil
}
