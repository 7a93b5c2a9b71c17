package mail_test

import (
	"context"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"deskrover/server/internal/database/databasetest"
	"deskrover/server/internal/mail"
	"deskrover/server/internal/servertest"
)

const queueRecipient = "queue@example.test"

type queueFixture struct {
	*mail.Queue
	inbox *servertest.Inbox
	now   time.Time
}

// newQueueWithMail returns a queue that holds only message.
func newQueueWithMail(t *testing.T, message mail.Message) *queueFixture {
	t.Helper()
	db := databasetest.GetDatabase().DB
	require.NoError(t, db.Exec("DELETE FROM mails").Error)
	require.NoError(t, mail.Enqueue(db, queueRecipient, message))
	queue := &queueFixture{inbox: servertest.StartInbox(t), now: time.Now()}
	queue.Queue = mail.NewQueue(db, func() time.Time { return queue.now }, queue.inbox.NewSender(), "https://desk.example.test")
	return queue
}

func (queue *queueFixture) dispatchAfter(t *testing.T, delay time.Duration) (attempts []mail.Attempt) {
	t.Helper()
	queue.now = queue.now.Add(delay)
	require.NoError(t, queue.DispatchDueMails(t.Context(), func(_ context.Context, attempt mail.Attempt) error {
		attempts = append(attempts, attempt)
		return nil
	}))
	return attempts
}

func TestMailOfALostTaskIsDispatchedAgainLater(t *testing.T) {
	queue := newQueueWithMail(t, mail.ExistingAccount{})

	assert.Len(t, queue.dispatchAfter(t, 0), 1)
	assert.Empty(t, queue.dispatchAfter(t, time.Second))
	assert.Len(t, queue.dispatchAfter(t, time.Minute), 1)
}

func TestMailStaysDueWhenItsTaskCannotBeEnqueued(t *testing.T) {
	queue := newQueueWithMail(t, mail.ExistingAccount{})

	err := queue.DispatchDueMails(t.Context(), func(context.Context, mail.Attempt) error { return assert.AnError })

	require.ErrorIs(t, err, assert.AnError)
	assert.Len(t, queue.dispatchAfter(t, 0), 1)
}

func TestDuplicateTasksSendOneMail(t *testing.T) {
	queue := newQueueWithMail(t, mail.ExistingAccount{})
	attempt := queue.dispatchAfter(t, 0)[0]
	var group sync.WaitGroup

	for range 8 {
		group.Go(func() { assert.NoError(t, queue.DeliverMail(t.Context(), attempt)) })
	}
	group.Wait()

	queue.inbox.WaitForMail(queueRecipient)
	_, hasSecondCopy := queue.inbox.DequeueMail(queueRecipient)
	assert.False(t, hasSecondCopy)
	assert.Empty(t, queue.dispatchAfter(t, time.Hour))
}

func TestExpiredCodeIsNotSent(t *testing.T) {
	queue := newQueueWithMail(t, mail.ResetCode("123456"))

	assert.Empty(t, queue.dispatchAfter(t, 15*time.Minute))
}
