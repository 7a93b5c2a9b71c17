package servertest

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/fasthttp/websocket"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
)

// Socket is a client's WebSocket.
type Socket struct {
	// HeartbeatCount counts the pings read so far. While it is 0, every message was caused by an event.
	HeartbeatCount int
	connection     *websocket.Conn
	t              *testing.T
}

// OpenSocket connects to a workspace and returns the first revision too.
func OpenSocket(t *testing.T, baseURL, accessToken string, workspaceID uuid.UUID) (*Socket, int64) {
	t.Helper()
	address := strings.Replace(baseURL, "http", "ws", 1) + "/w/" + workspaceID.String() + "/realtime"
	connection, response, err := websocket.DefaultDialer.DialContext(t.Context(), address, http.Header{"Authorization": {"Bearer " + accessToken}})
	require.NoError(t, err)
	defer response.Body.Close()
	t.Cleanup(func() { connection.Close() })
	socket := &Socket{connection: connection, t: t}
	sendPong := connection.PingHandler()
	connection.SetPingHandler(func(payload string) error {
		socket.HeartbeatCount++
		return sendPong(payload)
	})
	return socket, socket.ReadRevision()
}

// ReadRevision waits for the next message.
func (s *Socket) ReadRevision() int64 {
	s.t.Helper()
	require.NoError(s.t, s.connection.SetReadDeadline(time.Now().Add(Timeout)))
	var message struct{ Revision int64 }
	require.NoError(s.t, s.connection.ReadJSON(&message))
	return message.Revision
}

// WaitForRevision skips the messages below expectedRevision, and requires the next to equal it.
func (s *Socket) WaitForRevision(expectedRevision int64) {
	s.t.Helper()
	revision := s.ReadRevision()
	for deadline := time.Now().Add(Timeout); revision < expectedRevision && time.Now().Before(deadline); {
		revision = s.ReadRevision()
	}
	require.Equal(s.t, expectedRevision, revision)
}

// WaitForClose skips messages and returns the server's close code.
func (s *Socket) WaitForClose() int {
	s.t.Helper()
	err := s.connection.SetReadDeadline(time.Now().Add(Timeout))
	for err == nil {
		_, _, err = s.connection.ReadMessage()
	}
	var closeError *websocket.CloseError
	require.ErrorAs(s.t, err, &closeError)
	return closeError.Code
}
