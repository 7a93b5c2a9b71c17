package mail

import (
	"fmt"
	"time"

	"deskrover/server/internal/model"
)

// notificationLifetime outlasts an SMTP outage over a long weekend.
const notificationLifetime = 7 * 24 * time.Hour

// CodeLifetime is how long a mailed code is valid.
const CodeLifetime = 15 * time.Minute

const unrequestedFooter = "If you didn't ask for this, you can ignore this email."

// Message is a mail that can be enqueued.
type Message interface {
	buildContent() content
}

// content is stored as JSON until it is sent. Its links are completed at that time.
type content struct {
	Subject    string   `json:"subject"`
	Heading    string   `json:"heading"`
	Paragraphs []string `json:"paragraphs"`
	// HasJoinSteps adds the instructions for a new member.
	HasJoinSteps bool   `json:"hasJoinSteps,omitzero"`
	Code         string `json:"code,omitzero"`
	LinkLabel    string `json:"linkLabel,omitzero"`
	LinkPath     string `json:"linkPath,omitzero"`
	Footer       string `json:"footer"`
}

// Invitation tells an address how to join a workspace.
type Invitation struct {
	InviterName   string
	WorkspaceName string
	ExpiresAt     time.Time
}

func (invitation Invitation) buildContent() content {
	return content{
		Subject:      fmt.Sprintf("%s invited you to %s on Deskrover", invitation.InviterName, invitation.WorkspaceName),
		Heading:      "Join " + invitation.WorkspaceName,
		Paragraphs:   []string{invitation.InviterName + " invited you to work on tickets and assets in Deskrover."},
		HasJoinSteps: true,
		Footer:       "This invitation expires on " + invitation.ExpiresAt.Format("2 January 2006") + ".",
	}
}

type assignment struct {
	assignerName  string
	workspaceName string
	ticket        *model.Ticket
}

func (assignment assignment) buildContent() content {
	ticketName := fmt.Sprintf("#%d %s", assignment.ticket.Number, assignment.ticket.Title)
	return content{
		Subject:    "Assigned to you: " + ticketName,
		Heading:    ticketName,
		Paragraphs: []string{assignment.assignerName + " assigned this ticket to you."},
		LinkLabel:  "Open ticket",
		LinkPath:   fmt.Sprintf("/open/w/%s/tickets/%s", assignment.ticket.WorkspaceID, assignment.ticket.ID),
		Footer:     "You get this email as a member of " + assignment.workspaceName + ".",
	}
}

// ConfirmationCode proves that the recipient owns an address.
type ConfirmationCode string

func (code ConfirmationCode) buildContent() content {
	return buildCodeContent("Confirm your email address", string(code))
}

// ResetCode lets the recipient choose a new password.
type ResetCode string

func (code ResetCode) buildContent() content {
	return buildCodeContent("Reset your password", string(code))
}

func buildCodeContent(heading, code string) content {
	instruction := "Enter this code on the Deskrover sign-in page. It works for %.0f minutes. Don't give it to anyone."
	return content{
		Subject:    heading + " for Deskrover",
		Heading:    heading,
		Paragraphs: []string{fmt.Sprintf(instruction, CodeLifetime.Minutes())},
		Code:       code,
		Footer:     unrequestedFooter,
	}
}

// ExistingAccount answers a sign-up for an address that has an account, which the page must not reveal.
type ExistingAccount struct{}

func (ExistingAccount) buildContent() content {
	return content{
		Subject: "You already have a Deskrover account",
		Heading: "You already have an account",
		Paragraphs: []string{
			"Go back and sign in with this address. If you don't know your password, choose “Forgot your password?”.",
		},
		Footer: unrequestedFooter,
	}
}
