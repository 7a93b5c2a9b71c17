package ticket

import (
	"context"

	"deskrover/server/api"
	"deskrover/server/internal/apperror"
	"deskrover/server/internal/changefeed"
	"deskrover/server/internal/model"
)

// maxCommentCount bounds the feed, which sends all comments with every change of their ticket.
const maxCommentCount = 500

// CreateComment adds a comment to an unclosed ticket.
func (s *Service) CreateComment(ctx context.Context, actor changefeed.Actor, request api.CommentCreate) (*model.Ticket, error) {
	return s.addChild(ctx, actor, request.TicketID, func(tx *changefeed.Transaction, ticket *model.Ticket) error {
		if len(ticket.Comments) >= maxCommentCount {
			return apperror.New(api.ErrorCodeRecordLimitReached, "ticket %d has the maximum of %d comments", ticket.Number, maxCommentCount)
		}
		comment := model.TicketComment{
			ID:        model.ResolveID(request.ID),
			TicketID:  ticket.ID,
			AuthorID:  tx.UserID,
			Body:      request.Body,
			CreatedAt: tx.Now,
		}
		ticket.Comments = append(ticket.Comments, comment)
		return tx.DB.Create(&comment).Error
	})
}
