// Package jobs runs the mail tasks and the periodic clean-ups. Every replica runs all of them, so each is idempotent.
package jobs

import (
	"context"
	"log/slog"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
	"github.com/robfig/cron/v3"
	"gorm.io/gorm"

	"deskrover/server/internal/mail"
)

const (
	mailConcurrency      = 4
	mailDispatchInterval = time.Second
	taskCheckInterval    = 250 * time.Millisecond
	cleanupInterval      = 15 * time.Minute
	jobTimeout           = 5 * time.Minute
)

// Runner holds the dependencies of the jobs.
type Runner struct {
	DB        *gorm.DB
	Redis     *redis.Client
	MailQueue *mail.Queue
	Logger    *slog.Logger
}

// Run works until ctx ends, and then waits for the running jobs.
func (r Runner) Run(ctx context.Context) error {
	worker := asynq.NewServerFromRedisClient(r.Redis, asynq.Config{
		Concurrency:       mailConcurrency,
		TaskCheckInterval: taskCheckInterval,
		Logger:            asynqLogger{r.Logger},
		LogLevel:          asynq.WarnLevel,
	})
	if err := worker.Start(asynq.HandlerFunc(r.processMailTask)); err != nil {
		return err
	}
	defer worker.Shutdown()

	cronLogger := cron.PrintfLogger(slog.NewLogLogger(r.Logger.Handler(), slog.LevelError))
	scheduler := cron.New(cron.WithChain(cron.SkipIfStillRunning(cronLogger), cron.Recover(cronLogger)))
	scheduler.Schedule(cron.Every(mailDispatchInterval), r.newCronJob(ctx, "dispatch mails", func(ctx context.Context) error {
		return r.MailQueue.DispatchDueMails(ctx, r.enqueueMailTask)
	}))
	scheduler.Schedule(cron.Every(cleanupInterval), r.newCronJob(ctx, "delete expired rows", func(ctx context.Context) error {
		return DeleteExpiredRows(ctx, r.DB, time.Now())
	}))
	scheduler.Start()
	<-ctx.Done()
	<-scheduler.Stop().Done()
	return nil
}

func (r Runner) newCronJob(ctx context.Context, name string, job func(ctx context.Context) error) cron.FuncJob {
	return func() {
		jobContext, cancel := context.WithTimeout(ctx, jobTimeout)
		defer cancel()
		if err := job(jobContext); err != nil && ctx.Err() == nil {
			r.Logger.ErrorContext(ctx, "job failed", "job", name, "error", err)
		}
	}
}
