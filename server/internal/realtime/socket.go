package realtime

import (
	"context"
	"time"

	"github.com/gofiber/contrib/v3/websocket"
	"github.com/google/uuid"

	"deskrover/server/api"
	"deskrover/server/internal/apperror"
)

// Close codes of the private range, named after the status that a request would get.
const (
	closeUnauthenticated   = 4401
	closeWorkspaceNotFound = 4404
)

const (
	writeTimeout         = 5 * time.Second
	pongTimeout          = time.Minute
	authorizationTimeout = 5 * time.Second
	// minRevisionInterval coalesces a burst of writes, since each message makes the client pull.
	minRevisionInterval = 200 * time.Millisecond
	// maxIncomingBytes is small, because a client sends nothing but control frames.
	maxIncomingBytes = 512
)

// Subscription is one member's interest in one workspace.
type Subscription struct {
	WorkspaceID uuid.UUID
	UserID      uuid.UUID
	// ExpiresAt is the expiry of the access token.
	ExpiresAt time.Time
	// Authorize checks the session and the membership again, and returns the workspace's revision.
	Authorize func(ctx context.Context) (int64, error)
}

type revisionMessage struct {
	Revision int64 `json:"revision"`
}

type socket struct {
	connection   *websocket.Conn
	authorize    func(ctx context.Context) (int64, error)
	sentRevision int64
}

// ServeSocket sends revisions until the client disconnects, its access ends or the hub stops.
func (hub *Hub) ServeSocket(connection *websocket.Conn, subscription Subscription) {
	defer connection.Close()
	socket := &socket{connection: connection, authorize: subscription.Authorize}
	subscriber, isAdded := hub.addSubscriber(subscription)
	if !isAdded {
		socket.sendClose(websocket.CloseGoingAway)
		return
	}
	defer hub.removeSubscriber(subscriber)

	disconnected := make(chan struct{})
	go socket.readUntilDisconnect(disconnected)
	heartbeats := time.Tick(hub.heartbeatInterval)
	tokenExpiry := time.After(time.Until(subscription.ExpiresAt))

	// The first revision is read after subscribing, so that no write falls between the two.
	for err := socket.sendCurrentRevision(); err == nil; {
		select {
		case revision := <-subscriber.revisions:
			// This replica's own events arrive twice: directly, and through Redis.
			if revision > socket.sentRevision {
				err = socket.sendRevision(revision)
				time.Sleep(minRevisionInterval)
			}
		case <-subscriber.accessChanges:
			err = socket.sendCurrentRevision()
		case <-heartbeats:
			err = socket.sendHeartbeat()
		case <-tokenExpiry:
			socket.sendClose(closeUnauthenticated)
			return
		case <-hub.stopped:
			socket.sendClose(websocket.CloseGoingAway)
			return
		case <-disconnected:
			return
		}
	}
}

func (s *socket) readUntilDisconnect(disconnected chan<- struct{}) {
	defer close(disconnected)
	extendDeadline := func(string) error { return s.connection.SetReadDeadline(time.Now().Add(pongTimeout)) }
	s.connection.SetReadLimit(maxIncomingBytes)
	s.connection.SetPongHandler(extendDeadline)
	for err := extendDeadline(""); err == nil; {
		_, _, err = s.connection.ReadMessage()
	}
}

// sendHeartbeat reads MySQL, so that a write or a loss of access takes effect even while Redis is down.
func (s *socket) sendHeartbeat() error {
	if err := s.connection.WriteControl(websocket.PingMessage, nil, time.Now().Add(writeTimeout)); err != nil {
		return err
	}
	return s.sendCurrentRevision()
}

func (s *socket) sendCurrentRevision() error {
	ctx, cancel := context.WithTimeout(context.Background(), authorizationTimeout)
	defer cancel()
	revision, err := s.authorize(ctx)
	if err != nil {
		s.sendClose(getCloseCode(err))
		return err
	}
	return s.sendRevision(revision)
}

func (s *socket) sendRevision(revision int64) error {
	if err := s.connection.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return err
	}
	s.sentRevision = revision
	return s.connection.WriteJSON(revisionMessage{Revision: revision})
}

// sendClose ignores a write error, because the connection is closed next either way.
func (s *socket) sendClose(code int) {
	_ = s.connection.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(code, ""), time.Now().Add(writeTimeout))
}

func getCloseCode(err error) int {
	switch {
	case apperror.HasCode(err, api.ErrorCodeUnauthenticated):
		return closeUnauthenticated
	case apperror.HasCode(err, api.ErrorCodeWorkspaceNotFound):
		return closeWorkspaceNotFound
	default:
		return websocket.CloseTryAgainLater
	}
}
