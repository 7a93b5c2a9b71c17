package realtime

import (
	"context"
	"encoding/json"
	"log/slog"

	"github.com/redis/go-redis/v9"
)

const redisChannel = "deskrover:events"

// Run exchanges events with the other replicas until ctx ends, and then closes every socket.
func (hub *Hub) Run(ctx context.Context, client *redis.Client, logger *slog.Logger) {
	go hub.forwardEvents(ctx, client, logger)
	go hub.receiveEvents(ctx, client)
	<-ctx.Done()
	hub.closeSockets()
}

func (hub *Hub) forwardEvents(ctx context.Context, client *redis.Client, logger *slog.Logger) {
	for {
		select {
		case <-ctx.Done():
			return
		case outgoing := <-hub.outgoingEvents:
			payload, err := json.Marshal(outgoing)
			if err == nil {
				err = client.Publish(ctx, redisChannel, payload).Err()
			}
			if err != nil {
				logger.WarnContext(ctx, "publishing an event to Redis failed", "error", err)
			}
		}
	}
}

func (hub *Hub) receiveEvents(ctx context.Context, client *redis.Client) {
	pubSub := client.Subscribe(ctx, redisChannel)
	context.AfterFunc(ctx, func() { _ = pubSub.Close() })
	for message := range pubSub.ChannelWithSubscriptions() {
		switch message := message.(type) {
		case *redis.Subscription:
			// Events that were published before this (re)subscription are lost.
			hub.reauthorizeSockets()
		case *redis.Message:
			var received event
			if json.Unmarshal([]byte(message.Payload), &received) == nil {
				hub.dispatchEvent(received)
			}
		}
	}
}

func (hub *Hub) reauthorizeSockets() {
	hub.mutex.Lock()
	defer hub.mutex.Unlock()
	for subscriber := range hub.subscribers {
		sendWithoutBlocking(subscriber.accessChanges, struct{}{})
	}
}
