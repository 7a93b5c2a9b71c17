package apitest

import (
	"net/http"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"deskrover/server/api"
	"deskrover/server/internal/changefeed"
	"deskrover/server/internal/model"
)

// CreateRecord posts body to path, requires 201 and returns the ID in the response.
func (c *Client) CreateRecord(path string, body any) uuid.UUID {
	c.t.Helper()
	return DecodeResponse[struct{ ID uuid.UUID }](c.t, c.Post(path, body), http.StatusCreated).ID
}

// CreateWorkspace returns a copy of the client that addresses a new workspace of its user.
func (c *Client) CreateWorkspace(name string) *Client {
	c.t.Helper()
	return c.WithWorkspace(c.WithoutWorkspace().CreateRecord("/workspaces", Body{"name": name}))
}

// AddMember returns the client of a new user who is a member of the same workspace.
func (c *Client) AddMember(displayName string, role api.Role) *Client {
	c.t.Helper()
	client := c.Server.CreateUser(displayName).WithWorkspace(c.WorkspaceID)
	writer := changefeed.NewWriter(c.Server.DB, changefeed.DiscardPublisher{}, time.Now)
	err := changefeed.RunWriteWithoutResult(c.t.Context(), writer, c.GetActor(), func(tx *changefeed.Transaction) error {
		member := &model.Member{WorkspaceID: c.WorkspaceID, UserID: client.User.ID, Role: role, JoinedAt: tx.Now}
		tx.MarkChanged(member)
		return tx.DB.Create(member).Error
	})
	require.NoError(c.t, err)
	return client
}

// InviteMember invites the user of invitee, accepts as that user, and returns their client for this workspace.
func (c *Client) InviteMember(invitee *Client, role api.Role) *Client {
	c.t.Helper()
	id := c.CreateRecord("/invitations", Body{"email": invitee.User.Email, "role": role})
	RequireStatus(c.t, invitee.WithoutWorkspace().Post("/invitations/"+id.String()+"/accept", nil), http.StatusOK)
	return invitee.WithWorkspace(c.WorkspaceID)
}

// GetActor returns the actor with which a test calls a service directly.
func (c *Client) GetActor() changefeed.Actor {
	return changefeed.Actor{WorkspaceID: c.WorkspaceID, UserID: c.User.ID}
}

// CreateTicket creates a ticket that has only a title.
func (c *Client) CreateTicket(title string) api.Ticket {
	c.t.Helper()
	return DecodeResponse[api.Ticket](c.t, c.Post("/tickets", Body{"title": title}), http.StatusCreated)
}

// GetTicket returns a ticket with its child lists.
func (c *Client) GetTicket(id uuid.UUID) api.Ticket {
	c.t.Helper()
	return DecodeResponse[api.Ticket](c.t, c.Get("/tickets/"+id.String()), http.StatusOK)
}

// CloseTicket closes the current version of a ticket.
func (c *Client) CloseTicket(id uuid.UUID) api.Ticket {
	c.t.Helper()
	body := Body{"version": c.GetTicket(id).Version, "resolution": "Replaced roller"}
	return DecodeResponse[api.Ticket](c.t, c.Post("/tickets/"+id.String()+"/close", body), http.StatusOK)
}

// PullChanges returns the feed page after cursor. An empty cursor starts a first pull.
func (c *Client) PullChanges(cursor string) api.ChangePage {
	c.t.Helper()
	return DecodeResponse[api.ChangePage](c.t, c.Get("/changes?cursor="+cursor), http.StatusOK)
}

// SendInParallel calls send from requestCount goroutines and returns the responses by index.
func SendInParallel(requestCount int, send func(index int) *Response) []*Response {
	responses := make([]*Response, requestCount)
	var group sync.WaitGroup
	for index := range responses {
		group.Go(func() { responses[index] = send(index) })
	}
	group.Wait()
	return responses
}
