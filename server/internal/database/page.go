package database

import (
	"encoding/base64"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"deskrover/server/api"
	"deskrover/server/internal/apperror"
	"deskrover/server/internal/optional"
)

const defaultPageSize = 50

// PageKey is the position of a row in a list that is ordered by newest update first.
type PageKey struct {
	UpdatedAt time.Time
	ID        uuid.UUID
}

// PageRequest selects one page of such a list by keyset.
type PageRequest struct {
	after *PageKey
	size  int
}

// ParsePageRequest reads the optional cursor and limit parameters.
func ParsePageRequest(cursor *string, limit *int) (PageRequest, error) {
	request := PageRequest{size: optional.GetOrDefault(limit, defaultPageSize)}
	if cursor == nil || *cursor == "" {
		return request, nil
	}
	after, err := decodePageKey(*cursor)
	if err != nil {
		return request, apperror.New(api.ErrorCodeBadRequest, "cursor is not the nextCursor of a list response")
	}
	request.after = &after
	return request, nil
}

// LimitQuery restricts query to the page and one further row, which TrimPage removes.
func (r PageRequest) LimitQuery(query *gorm.DB) *gorm.DB {
	if r.after != nil {
		// MySQL uses no index range for the row constructor (updated_at, id) < (?, ?).
		query = query.Where("updated_at < ? OR (updated_at = ? AND id < ?)", r.after.UpdatedAt, r.after.UpdatedAt, r.after.ID)
	}
	return query.Order("updated_at DESC, id DESC").Limit(r.size + 1)
}

// TrimPage returns the page's rows, and the cursor of the next page if there is one.
func TrimPage[T any](request PageRequest, rows []T, getKey func(T) PageKey) ([]T, *string) {
	if len(rows) <= request.size {
		return rows, nil
	}
	return rows[:request.size], new(encodePageKey(getKey(rows[request.size-1])))
}

func encodePageKey(key PageKey) string {
	return base64.RawURLEncoding.EncodeToString(fmt.Appendf(nil, "%s %s", key.UpdatedAt.Format(time.RFC3339Nano), key.ID))
}

func decodePageKey(cursor string) (PageKey, error) {
	decoded, err := base64.RawURLEncoding.DecodeString(cursor)
	if err != nil {
		return PageKey{}, err
	}
	timeText, idText, _ := strings.Cut(string(decoded), " ")
	updatedAt, err := time.Parse(time.RFC3339Nano, timeText)
	if err != nil {
		return PageKey{}, err
	}
	id, err := uuid.Parse(idText)
	return PageKey{UpdatedAt: ClampTime(updatedAt), ID: id}, err
}
