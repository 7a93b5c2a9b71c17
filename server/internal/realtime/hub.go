// Package realtime announces workspace revisions over WebSockets, across replicas through Redis pub/sub.
package realtime

import (
	"context"
	"sync"
	"time"

	"github.com/google/uuid"
)

// HeartbeatInterval is below the 60 s after which common proxies close an idle connection.
const HeartbeatInterval = 25 * time.Second

const outgoingEventCapacity = 1024

// event is a revision of a workspace or, with a UserID, a change to that user's access.
type event struct {
	WorkspaceID uuid.UUID `json:"workspaceId,omitzero"`
	Revision    int64     `json:"revision,omitzero"`
	UserID      uuid.UUID `json:"userId,omitzero"`
}

// Hub holds the sockets of one replica.
type Hub struct {
	heartbeatInterval time.Duration
	outgoingEvents    chan event
	stopped           chan struct{}
	handlers          sync.WaitGroup

	mutex       sync.Mutex
	subscribers map[*subscriber]struct{}
}

// subscriber holds what a socket has yet to process. Each channel has a capacity of 1
// and events are coalesced, so a slow socket never blocks the hub.
type subscriber struct {
	Subscription
	revisions     chan int64
	accessChanges chan struct{}
}

// NewHub returns a hub that reaches other replicas once Run is called.
func NewHub(heartbeatInterval time.Duration) *Hub {
	return &Hub{
		heartbeatInterval: heartbeatInterval,
		outgoingEvents:    make(chan event, outgoingEventCapacity),
		stopped:           make(chan struct{}),
		subscribers:       map[*subscriber]struct{}{},
	}
}

// PublishRevision announces a committed revision. It never blocks.
func (hub *Hub) PublishRevision(_ context.Context, workspaceID uuid.UUID, revision int64) {
	hub.publishEvent(event{WorkspaceID: workspaceID, Revision: revision})
}

// PublishAccessChange makes each socket of the user repeat its authorization. It never blocks.
func (hub *Hub) PublishAccessChange(userID uuid.UUID) {
	hub.publishEvent(event{UserID: userID})
}

func (hub *Hub) publishEvent(published event) {
	hub.dispatchEvent(published)
	// The queue is full only while Redis is unresponsive. The heartbeat covers a dropped event.
	sendWithoutBlocking(hub.outgoingEvents, published)
}

func (hub *Hub) dispatchEvent(received event) {
	hub.mutex.Lock()
	defer hub.mutex.Unlock()
	for subscriber := range hub.subscribers {
		if subscriber.WorkspaceID == received.WorkspaceID {
			subscriber.queueRevision(received.Revision)
		}
		if subscriber.UserID == received.UserID {
			sendWithoutBlocking(subscriber.accessChanges, struct{}{})
		}
	}
}

// addSubscriber returns false once the hub has stopped.
func (hub *Hub) addSubscriber(subscription Subscription) (*subscriber, bool) {
	hub.mutex.Lock()
	defer hub.mutex.Unlock()
	select {
	case <-hub.stopped:
		return nil, false
	default:
	}
	added := &subscriber{subscription, make(chan int64, 1), make(chan struct{}, 1)}
	hub.subscribers[added] = struct{}{}
	hub.handlers.Add(1)
	return added, true
}

func (hub *Hub) removeSubscriber(removed *subscriber) {
	hub.mutex.Lock()
	defer hub.mutex.Unlock()
	delete(hub.subscribers, removed)
	hub.handlers.Done()
}

func (hub *Hub) closeSockets() {
	hub.mutex.Lock()
	close(hub.stopped)
	hub.mutex.Unlock()
	hub.handlers.Wait()
}

// queueRevision requires the hub's mutex, which makes the caller the only sender.
func (subscriber *subscriber) queueRevision(revision int64) {
	select {
	case queuedRevision := <-subscriber.revisions:
		revision = max(revision, queuedRevision)
	default:
	}
	subscriber.revisions <- revision
}

func sendWithoutBlocking[T any](channel chan<- T, value T) {
	select {
	case channel <- value:
	default:
	}
}
