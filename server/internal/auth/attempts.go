package auth

import (
	"context"
	"fmt"
	"net"
	"time"

	"gorm.io/gorm"

	"deskrover/server/internal/model"
)

type attemptLimit struct {
	name     string
	maxCount int
	window   time.Duration
}

// The first three limits count per email address, whether or not it has an account.
var (
	passwordLimit    = attemptLimit{name: "password", maxCount: 10, window: 15 * time.Minute}
	codeRequestLimit = attemptLimit{name: "code request", maxCount: 5, window: time.Hour}
	// A new code does not reset this limit, which is what makes six digits sufficient.
	codeEntryLimit = attemptLimit{name: "code entry", maxCount: 15, window: 24 * time.Hour}
	// A whole office can share one IP address.
	clientLimit = attemptLimit{name: "client", maxCount: 300, window: 15 * time.Minute}
)

const incrementCounterSQL = `INSERT INTO attempt_counters SET key_hash = @key, attempt_count = 1, expires_at = @expiry
	ON DUPLICATE KEY UPDATE
		attempt_count = IF(expires_at > @now, attempt_count + 1, 1),
		expires_at = IF(expires_at > @now, expires_at, @expiry)`

// AttemptLimitError refuses an attempt without checking it.
type AttemptLimitError struct {
	RetryAfter time.Duration
}

func (e *AttemptLimitError) Error() string {
	return fmt.Sprintf("attempt limit reached: retry after %s", e.RetryAfter)
}

// RecordClientAttempt counts a form submission of an IPv4 address, or of the /64 network that one IPv6 client controls.
func (s *Service) RecordClientAttempt(ctx context.Context, ipAddress string) error {
	if ip := net.ParseIP(ipAddress); ip.To4() == nil {
		ipAddress = ip.Mask(net.CIDRMask(64, 128)).String()
	}
	return s.recordAttempt(ctx, clientLimit, ipAddress)
}

// recordAttempt runs before the attempt is checked, so that parallel attempts cannot exceed the limit.
func (s *Service) recordAttempt(ctx context.Context, limit attemptLimit, subject string) error {
	keyHash, now := limit.hashKey(subject), s.clock()
	var counter model.AttemptCounter
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		err := tx.Exec(incrementCounterSQL, map[string]any{"key": keyHash, "now": now, "expiry": now.Add(limit.window)}).Error
		if err != nil {
			return err
		}
		return tx.Where("key_hash = ?", keyHash).Take(&counter).Error
	})
	if err != nil {
		return err
	}
	if counter.AttemptCount > limit.maxCount {
		return &AttemptLimitError{RetryAfter: counter.ExpiresAt.Sub(now)}
	}
	return nil
}

func resetAttempts(db *gorm.DB, limit attemptLimit, subject string) error {
	return db.Where("key_hash = ?", limit.hashKey(subject)).Delete(&model.AttemptCounter{}).Error
}

func (limit attemptLimit) hashKey(subject string) []byte {
	return hashText(limit.name + "\n" + subject)
}
