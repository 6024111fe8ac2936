package feed

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ttc/internal/feature/access"
	"ttc/internal/feature/feed/store"
	"ttc/internal/feature/media"
	"ttc/internal/platform/api"
	"ttc/internal/platform/db"
	"ttc/internal/platform/fault"
)

// NewPost is a post as its author sends it.
type NewPost struct {
	ID       uuid.UUID `json:"id" format:"uuid"`
	Text     string    `json:"text" minLength:"1" maxLength:"2000"`
	ImageKey string    `json:"imageKey,omitzero" maxLength:"200"`
	Pinned   bool      `json:"pinned,omitzero" doc:"For staff: pin it as an announcement."`
	Sending
}

// PostEdit changes a post.
type PostEdit struct {
	Text     string  `json:"text" minLength:"1" maxLength:"2000"`
	ImageKey *string `json:"imageKey,omitzero" maxLength:"200" doc:"Absent keeps the picture, and empty removes it."`
	Sending
}

func (s *Service) createPost(ctx context.Context, caller api.Caller, in *api.Body[NewPost]) (Post, error) {
	if in.Body.Pinned && !caller.IsStaff {
		return Post{}, fault.Forbidden
	}
	return write(ctx, s, caller, postLimit, func(tx pgx.Tx) (Post, error) {
		if err := s.storePost(ctx, tx, caller, in.Body); err != nil {
			return Post{}, err
		}
		return s.readPost(ctx, store.New(tx), caller, in.Body.ID)
	})
}

func (s *Service) storePost(ctx context.Context, tx pgx.Tx, caller api.Caller, draft NewPost) error {
	item := access.Item{Kind: access.Post, ID: draft.ID, AuthorID: caller.ProfileID, Text: draft.Text, ImageKey: draft.ImageKey, Visibility: access.Shown}
	created, err := store.New(tx).CreatePost(ctx, store.CreatePostParams{
		ID: item.ID, AuthorID: item.AuthorID, Text: item.Text, ImageKey: item.ImageKey, Now: s.deps.Clock.Now(),
	})
	if err != nil {
		return err
	}
	if created == 0 {
		return checkRepeat(ctx, tx, s.Posts(), item)
	}
	if err := s.attach(ctx, tx, item); err != nil {
		return err
	}
	if err := s.screen(ctx, tx, s.Posts(), caller, &item, draft.SendAnyway); err != nil {
		return err
	}
	if err := s.mention(ctx, tx, item, draft.MentionIDs); err != nil {
		return err
	}
	if draft.Pinned {
		if err := s.pin(ctx, tx, item.ID); err != nil {
			return err
		}
	}
	return s.deps.Points.AwardPost(ctx, tx, item.AuthorID, item.ID, item.Visibility == access.Shown)
}

func (s *Service) attach(ctx context.Context, tx pgx.Tx, post access.Item) error {
	if post.ImageKey == "" {
		return nil
	}
	return s.deps.Media.Attach(ctx, tx, post.AuthorID, media.Post, post.ImageKey, "imageKey")
}

func (s *Service) editPost(ctx context.Context, caller api.Caller, in *api.BodyByID[PostEdit]) (Post, error) {
	return write(ctx, s, caller, editLimit, func(tx pgx.Tx) (Post, error) {
		post, err := lockOwn(ctx, tx, s.Posts(), caller, in.ID)
		if err != nil {
			return Post{}, err
		}
		if err := s.changePost(ctx, tx, caller, post, in.Body); err != nil {
			return Post{}, err
		}
		return s.readPost(ctx, store.New(tx), caller, in.ID)
	})
}

func (s *Service) changePost(ctx context.Context, tx pgx.Tx, caller api.Caller, old access.Item, edit PostEdit) error {
	post := old
	post.Text = edit.Text
	if edit.ImageKey != nil && *edit.ImageKey != old.ImageKey {
		post.ImageKey = *edit.ImageKey
		if err := s.attach(ctx, tx, post); err != nil {
			return err
		}
		if err := s.deps.Media.Release(ctx, tx, old.ImageKey); err != nil {
			return err
		}
	}
	if post == old {
		return nil
	}
	if err := store.New(tx).EditPost(ctx, store.EditPostParams{ID: post.ID, Text: post.Text, ImageKey: post.ImageKey}); err != nil {
		return err
	}
	if err := s.screen(ctx, tx, s.Posts(), caller, &post, edit.SendAnyway); err != nil {
		return err
	}
	return s.mentionAgain(ctx, tx, post, edit.MentionIDs)
}

func (s *Service) deletePost(ctx context.Context, caller api.Caller, in *api.ByID) error {
	return db.Transact(ctx, s.deps.Pool, func(tx pgx.Tx) error {
		q := store.New(tx)
		post, err := lockOwn(ctx, tx, s.Posts(), caller, in.ID)
		if err != nil {
			return err
		}
		commentIDs, err := q.ListCommentIDs(ctx, post.ID)
		if err != nil {
			return err
		}
		if err := s.removed(ctx, tx, access.Comment, commentIDs...); err != nil {
			return err
		}
		if err := s.removed(ctx, tx, access.Post, post.ID); err != nil {
			return err
		}
		if err := s.deps.Points.RevokePost(ctx, tx, post.ID); err != nil {
			return err
		}
		if err := s.deps.Media.Release(ctx, tx, post.ImageKey); err != nil {
			return err
		}
		return q.DeletePost(ctx, post.ID)
	})
}
