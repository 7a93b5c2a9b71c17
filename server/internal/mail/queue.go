// Package mail stores each mail in MySQL with the write that causes it, and later renders and sends it.
package mail

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"deskrover/server/internal/changefeed"
	"deskrover/server/internal/model"
)

const (
	dispatchBatchSize = 100
	sendTimeout       = 25 * time.Second
	// minRetryDelay exceeds sendTimeout, so that two attempts for one mail never overlap.
	minRetryDelay      = 30 * time.Second
	maxBackoffExponent = 5
)

// Sender delivers a mail.
type Sender interface {
	SendMail(ctx context.Context, rendered RenderedMail) error
}

// Attempt identifies one delivery attempt. Of several tasks for the same Attempt, only one sends.
type Attempt struct {
	MailID uuid.UUID `json:"mailId"`
	Index  int       `json:"index"`
}

// Queue sends the stored mails.
type Queue struct {
	db        *gorm.DB
	clock     changefeed.Clock
	sender    Sender
	publicURL string
}

// NewQueue returns a queue whose mails link to publicURL.
func NewQueue(db *gorm.DB, clock changefeed.Clock, sender Sender, publicURL string) *Queue {
	return &Queue{db: db, clock: clock, sender: sender, publicURL: publicURL}
}

// Enqueue stores a mail in tx, so that it is sent only if tx commits.
func Enqueue(tx *gorm.DB, recipient string, message Message) error {
	built := message.buildContent()
	contentJSON, err := json.Marshal(built)
	if err != nil {
		return err
	}
	lifetime := notificationLifetime
	if built.Code != "" {
		lifetime = CodeLifetime
	}
	now := tx.NowFunc()
	return tx.Create(&model.Mail{
		ID: uuid.New(), Recipient: recipient, Content: contentJSON, NextAttemptAt: now, ExpiresAt: now.Add(lifetime),
	}).Error
}

// DispatchDueMails calls enqueueTask for each mail that is due. If the task is lost, the mail is due again later.
func (queue *Queue) DispatchDueMails(ctx context.Context, enqueueTask func(context.Context, Attempt) error) error {
	now := queue.clock()
	var dueMails []model.Mail
	err := queue.db.WithContext(ctx).Select("id", "attempt_count").
		Where("next_attempt_at <= ? AND expires_at > ?", now, now).
		Order("next_attempt_at").Limit(dispatchBatchSize).Find(&dueMails).Error
	if err != nil {
		return err
	}
	for _, dueMail := range dueMails {
		attempt := Attempt{MailID: dueMail.ID, Index: dueMail.AttemptCount}
		if err := enqueueTask(ctx, attempt); err != nil {
			return err
		}
		if err := queue.selectAttempt(ctx, attempt).Update("next_attempt_at", now.Add(minRetryDelay)).Error; err != nil {
			return err
		}
	}
	return nil
}

// DeliverMail claims the attempt, sends the mail and deletes it. A failed mail stays for the next attempt.
func (queue *Queue) DeliverMail(ctx context.Context, attempt Attempt) error {
	claim := queue.selectAttempt(ctx, attempt).Updates(map[string]any{
		"attempt_count":   attempt.Index + 1,
		"next_attempt_at": queue.clock().Add(minRetryDelay << min(attempt.Index, maxBackoffExponent)),
	})
	if claim.Error != nil || claim.RowsAffected == 0 {
		return claim.Error
	}
	var claimed model.Mail
	if err := queue.db.WithContext(ctx).Where("id = ?", attempt.MailID).Take(&claimed).Error; err != nil {
		return err
	}
	if err := queue.sendMail(ctx, claimed); err != nil {
		return fmt.Errorf("send mail %s, attempt index %d: %w", attempt.MailID, attempt.Index, err)
	}
	return queue.db.WithContext(context.WithoutCancel(ctx)).Delete(&claimed).Error
}

func (queue *Queue) sendMail(ctx context.Context, claimed model.Mail) error {
	var stored content
	if err := json.Unmarshal(claimed.Content, &stored); err != nil {
		return err
	}
	rendered, err := renderMail(claimed.Recipient, stored, queue.publicURL)
	if err != nil {
		return err
	}
	ctx, cancel := context.WithTimeout(ctx, sendTimeout)
	defer cancel()
	return queue.sender.SendMail(ctx, rendered)
}

func (queue *Queue) selectAttempt(ctx context.Context, attempt Attempt) *gorm.DB {
	return queue.db.WithContext(ctx).Model(&model.Mail{}).Where("id = ? AND attempt_count = ?", attempt.MailID, attempt.Index)
}
