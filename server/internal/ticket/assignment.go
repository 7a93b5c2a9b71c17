package ticket

import (
	"github.com/google/uuid"

	"deskrover/server/api"
	"deskrover/server/internal/apperror"
	"deskrover/server/internal/changefeed"
	"deskrover/server/internal/model"
	"deskrover/server/internal/optional"
)

const assigneeField = "assigneeId"

// AssignmentNotifier tells a member that another member assigned them a ticket.
// It writes through tx, so the notification exists only if the assignment commits.
type AssignmentNotifier interface {
	NotifyAssignment(tx *changefeed.Transaction, ticket *model.Ticket, assignee model.User) error
}

// DiscardNotifier is the AssignmentNotifier of a process that sends no mail.
type DiscardNotifier struct{}

// NotifyAssignment implements AssignmentNotifier.
func (DiscardNotifier) NotifyAssignment(*changefeed.Transaction, *model.Ticket, model.User) error {
	return nil
}

// UnassignMember clears the assignee of userID's unclosed tickets. Their status stays.
func UnassignMember(tx *changefeed.Transaction, userID uuid.UUID) error {
	tickets, err := findUnclosedTickets(tx, "assignee_id", userID)
	if err != nil {
		return err
	}
	for index := range tickets {
		edit := &ticketEdit{tx: tx, ticket: &tickets[index]}
		edit.ticket.Version++
		if _, err := edit.setAssignee(nil); err != nil {
			return err
		}
		if err := edit.updateTicket(); err != nil {
			return err
		}
	}
	return nil
}

// assignTicket applies an assignee that the user chose. A new assignee starts the ticket.
func (s *Service) assignTicket(edit *ticketEdit, assigneeID *uuid.UUID) error {
	if optional.AreEqual(edit.ticket.AssigneeID, assigneeID) {
		return nil
	}
	assignee, err := edit.setAssignee(assigneeID)
	if err != nil || assignee == nil {
		return err
	}
	edit.ticket.Status = api.TicketStatusInProgress
	if assignee.UserID == edit.tx.UserID {
		return nil
	}
	return s.notifier.NotifyAssignment(edit.tx, edit.ticket, assignee.User)
}

// setAssignee records the change of assignee and returns the new one, which is nil for a nil assigneeID.
func (e *ticketEdit) setAssignee(assigneeID *uuid.UUID) (*model.Member, error) {
	previous, err := findMemberOrNil(e.tx, e.ticket.AssigneeID)
	if err != nil {
		return nil, err
	}
	assignee, err := findMemberOrNil(e.tx, assigneeID)
	if err != nil {
		return nil, err
	}
	if assigneeID != nil && (assignee == nil || assignee.RemovedAt != nil) {
		return nil, apperror.NewFieldError(assigneeField, apperror.RuleUnknownReference)
	}
	e.ticket.AssigneeID = assigneeID
	e.addEvent(model.TicketEvent{
		Type:     api.TicketEventTypeAssigned,
		Field:    new(assigneeField),
		OldValue: optional.Map(previous, getDisplayName),
		NewValue: optional.Map(assignee, getDisplayName),
	})
	return assignee, nil
}

// findMemberOrNil returns a current or removed member with their user.
func findMemberOrNil(tx *changefeed.Transaction, userID *uuid.UUID) (*model.Member, error) {
	if userID == nil {
		return nil, nil
	}
	var members []model.Member
	err := tx.DB.Joins("User").Where("workspace_id = ? AND user_id = ?", tx.WorkspaceID, *userID).Find(&members).Error
	if err != nil || len(members) == 0 {
		return nil, err
	}
	return &members[0], nil
}

func getDisplayName(member model.Member) string {
	return member.User.DisplayName
}
