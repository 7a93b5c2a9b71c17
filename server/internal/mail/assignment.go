package mail

import (
	"deskrover/server/internal/changefeed"
	"deskrover/server/internal/model"
)

// AssignmentNotifier mails the new assignee of a ticket.
type AssignmentNotifier struct{}

// NotifyAssignment enqueues the mail in the transaction of the assignment.
func (AssignmentNotifier) NotifyAssignment(tx *changefeed.Transaction, ticket *model.Ticket, assignee model.User) error {
	var assigner model.User
	if err := tx.DB.Where("id = ?", tx.UserID).Take(&assigner).Error; err != nil {
		return err
	}
	return Enqueue(tx.DB, assignee.Email, assignment{assignerName: assigner.DisplayName, workspaceName: tx.Workspace.Name, ticket: ticket})
}
