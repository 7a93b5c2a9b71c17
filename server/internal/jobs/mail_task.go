package jobs

import (
	"context"
	"encoding/json"

	"github.com/hibiken/asynq"

	"deskrover/server/internal/mail"
)

const mailTaskType = "mail:deliver"

func (r Runner) enqueueMailTask(ctx context.Context, attempt mail.Attempt) error {
	payload, err := json.Marshal(attempt)
	if err != nil {
		return err
	}
	_, err = asynq.NewClientFromRedisClient(r.Redis).EnqueueContext(ctx, asynq.NewTask(mailTaskType, payload), asynq.MaxRetry(0))
	return err
}

func (r Runner) processMailTask(ctx context.Context, task *asynq.Task) error {
	var attempt mail.Attempt
	if err := json.Unmarshal(task.Payload(), &attempt); err != nil {
		return err
	}
	// MySQL holds the retry schedule, so asynq has no reason to archive a failed task.
	if err := r.MailQueue.DeliverMail(ctx, attempt); err != nil {
		r.Logger.ErrorContext(ctx, "mail delivery failed", "error", err)
	}
	return nil
}
