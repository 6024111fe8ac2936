package feed

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ttc/internal/feature/access"
	"ttc/internal/feature/feed/store"
	"ttc/internal/platform/api"
	"ttc/internal/platform/db"
)

// CommentEdit is a comment's text.
type CommentEdit struct {
	Text string `json:"text" minLength:"1" maxLength:"500"`
	Sending
}

// NewComment is a comment as its author sends it.
type NewComment struct {
	ID uuid.UUID `json:"id" format:"uuid"`
	CommentEdit
}

func (s *Service) createComment(ctx context.Context, caller api.Caller, in *api.BodyByID[NewComment]) (Comment, error) {
	return write(ctx, s, caller, commentLimit, func(tx pgx.Tx) (Comment, error) {
		q := store.New(tx)
		if _, err := q.LockPost(ctx, in.ID); err != nil {
			return Comment{}, err
		}
		if err := requireSight(ctx, q, caller, in.ID); err != nil {
			return Comment{}, err
		}
		if err := s.storeComment(ctx, tx, caller, in.ID, in.Body); err != nil {
			return Comment{}, err
		}
		return s.readComment(ctx, q, caller, in.Body.ID)
	})
}

func (s *Service) storeComment(ctx context.Context, tx pgx.Tx, caller api.Caller, postID uuid.UUID, draft NewComment) error {
	item := access.Item{Kind: access.Comment, ID: draft.ID, AuthorID: caller.ProfileID, ParentID: postID, Text: draft.Text, Visibility: access.Shown}
	created, err := store.New(tx).CreateComment(ctx, store.CreateCommentParams{
		ID: item.ID, PostID: postID, AuthorID: item.AuthorID, Text: item.Text, Now: s.deps.Clock.Now(),
	})
	if err != nil {
		return err
	}
	if created == 0 {
		return checkRepeat(ctx, tx, s.Comments(), item)
	}
	if err := s.screen(ctx, tx, s.Comments(), caller, &item, draft.SendAnyway); err != nil {
		return err
	}
	return s.mention(ctx, tx, item, draft.MentionIDs)
}

func (s *Service) editComment(ctx context.Context, caller api.Caller, in *api.BodyByID[CommentEdit]) (Comment, error) {
	return write(ctx, s, caller, editLimit, func(tx pgx.Tx) (Comment, error) {
		comment, err := lockOwn(ctx, tx, s.Comments(), caller, in.ID)
		if err != nil {
			return Comment{}, err
		}
		if err := s.changeComment(ctx, tx, caller, comment, in.Body); err != nil {
			return Comment{}, err
		}
		// Under a post that the caller no longer sees, this is "not found" and undoes the edit.
		return s.readComment(ctx, store.New(tx), caller, in.ID)
	})
}

func (s *Service) changeComment(ctx context.Context, tx pgx.Tx, caller api.Caller, comment access.Item, edit CommentEdit) error {
	if comment.Text == edit.Text {
		return nil
	}
	comment.Text = edit.Text
	if err := store.New(tx).EditComment(ctx, store.EditCommentParams{ID: comment.ID, Text: comment.Text}); err != nil {
		return err
	}
	if err := s.screen(ctx, tx, s.Comments(), caller, &comment, edit.SendAnyway); err != nil {
		return err
	}
	return s.mentionAgain(ctx, tx, comment, edit.MentionIDs)
}

func (s *Service) deleteComment(ctx context.Context, caller api.Caller, in *api.ByID) error {
	return db.Transact(ctx, s.deps.Pool, func(tx pgx.Tx) error {
		if _, err := lockOwn(ctx, tx, s.Comments(), caller, in.ID); err != nil {
			return err
		}
		if err := s.removed(ctx, tx, access.Comment, in.ID); err != nil {
			return err
		}
		return store.New(tx).DeleteComment(ctx, in.ID)
	})
}
