package feed

import (
	"context"
	"time"

	"github.com/google/uuid"

	"ttc/internal/feature/access"
	"ttc/internal/feature/feed/store"
	"ttc/internal/platform/api"
	"ttc/internal/platform/fault"
	"ttc/internal/platform/page"
)

// Writing is what a post and a comment share.
type Writing struct {
	ID         uuid.UUID         `json:"id" format:"uuid"`
	Author     access.Person     `json:"author"`
	Text       string            `json:"text"`
	Mentions   []Mention         `json:"mentions,omitzero"`
	Visibility access.Visibility `json:"visibility" doc:"Only its author sees what is not shown."`
	Edited     bool              `json:"edited,omitzero"`
	CreatedAt  time.Time         `json:"createdAt"`
}

// Post is a post as one member sees it. Its counts leave out what that member cannot see.
type Post struct {
	Writing
	ImageURL     string `json:"imageUrl,omitzero"`
	Announcement bool   `json:"announcement,omitzero" doc:"It is or was pinned."`
	Pinned       bool   `json:"pinned,omitzero"`
	Liked        bool   `json:"liked"`
	LikeCount    int32  `json:"likeCount"`
	CommentCount int32  `json:"commentCount"`
}

// Comment is a comment on a post.
type Comment struct {
	Writing
	PostID uuid.UUID `json:"postId" format:"uuid"`
}

// NewPostCount tells whether the feed has grown.
type NewPostCount struct {
	Count int32 `json:"count" doc:"It stops at 99."`
}

type postsRequest struct {
	page.Request
	Q string `query:"q" maxLength:"100" doc:"Text to find in the posts."`
}

type newPostsRequest struct {
	After time.Time `query:"after" doc:"The createdAt of the latest post that I have."`
}

type commentsRequest struct {
	api.ByID
	page.Request
}

func (s *Service) postOf(row store.PostCard) Post {
	return Post{
		Writing: Writing{
			ID: row.ID, Author: s.deps.Access.PersonOf(row.AuthorID, row.AuthorName, row.AuthorAvatarKey, row.AuthorRole),
			Text: row.Text, Mentions: mentionsOf(row.Mentions), Visibility: access.Visibility(row.Visibility), Edited: row.Edited, CreatedAt: row.CreatedAt,
		},
		ImageURL: s.deps.Media.URL(row.ImageKey), Announcement: row.Announcement, Pinned: row.PinnedAt != nil,
		Liked: row.Liked, LikeCount: row.LikeCount, CommentCount: row.CommentCount,
	}
}

func (s *Service) commentOf(row store.GetCommentRow) Comment {
	return Comment{PostID: row.PostID, Writing: Writing{
		ID: row.ID, Author: s.deps.Access.PersonOf(row.AuthorID, row.AuthorName, row.AuthorAvatarKey, row.AuthorRole),
		Text: row.Text, Mentions: mentionsOf(row.Mentions), Visibility: access.Visibility(row.Visibility), Edited: row.Edited, CreatedAt: row.CreatedAt,
	}}
}

func (s *Service) listPosts(ctx context.Context, caller api.Caller, in *postsRequest) (page.Page[Post], error) {
	switch {
	case in.Q != "":
		return s.searchPosts(ctx, caller.ProfileID, in)
	case in.Cursor == "":
		return s.firstPage(ctx, caller.ProfileID, in.Request)
	}
	return s.readPosts(ctx, caller.ProfileID, in.Request)
}

func (s *Service) readPosts(ctx context.Context, viewerID uuid.UUID, in page.Request) (page.Page[Post], error) {
	before, err := in.Before()
	if err != nil {
		return page.Page[Post]{}, err
	}
	rows, err := s.queries.ListPosts(ctx, store.ListPostsParams{ViewerID: viewerID, BeforeTime: before.Time(), BeforeID: before.ID, RowLimit: in.Fetch()})
	return page.Of(in, rows, s.postByTime), err
}

func (s *Service) searchPosts(ctx context.Context, viewerID uuid.UUID, in *postsRequest) (page.Page[Post], error) {
	before, err := in.Before()
	if err != nil {
		return page.Page[Post]{}, err
	}
	rows, err := s.queries.SearchPosts(ctx, store.SearchPostsParams{
		ViewerID: viewerID, BeforeTime: before.Time(), BeforeID: before.ID, RowLimit: in.Fetch(), Q: in.Q,
	})
	return page.Of(in.Request, rows, s.postByTime), err
}

func (s *Service) postByTime(row store.PostCard) (Post, page.Key) {
	return s.postOf(row), page.At(row.CreatedAt, row.ID)
}

func (s *Service) listPinned(ctx context.Context, caller api.Caller, in *page.Request) (page.Page[Post], error) {
	before, err := in.Before()
	if err != nil {
		return page.Page[Post]{}, err
	}
	rows, err := s.queries.ListPinned(ctx, store.ListPinnedParams{
		ViewerID: caller.ProfileID, BeforeTime: before.Time(), BeforeID: before.ID, RowLimit: in.Fetch(),
	})
	return page.Of(*in, rows, func(row store.PostCard) (Post, page.Key) { return s.postOf(row), page.At(*row.PinnedAt, row.ID) }), err
}

func (s *Service) countNewPosts(ctx context.Context, caller api.Caller, in *newPostsRequest) (NewPostCount, error) {
	count, err := s.queries.CountNewPosts(ctx, store.CountNewPostsParams{ViewerID: caller.ProfileID, After: in.After})
	return NewPostCount{count}, err
}

func (s *Service) getPost(ctx context.Context, caller api.Caller, in *api.ByID) (Post, error) {
	return s.readPost(ctx, s.queries, caller, in.ID)
}

func (s *Service) readPost(ctx context.Context, q *store.Queries, caller api.Caller, id uuid.UUID) (Post, error) {
	row, err := q.GetPost(ctx, store.GetPostParams{ViewerID: caller.ProfileID, ID: id})
	return s.postOf(row), err
}

func (s *Service) readComment(ctx context.Context, q *store.Queries, caller api.Caller, id uuid.UUID) (Comment, error) {
	row, err := q.GetComment(ctx, store.GetCommentParams{ViewerID: caller.ProfileID, ID: id})
	return s.commentOf(row), err
}

func (s *Service) listComments(ctx context.Context, caller api.Caller, in *commentsRequest) (page.Page[Comment], error) {
	before, err := in.Before()
	if err != nil {
		return page.Page[Comment]{}, err
	}
	rows, err := s.queries.ListComments(ctx, store.ListCommentsParams{
		ViewerID: caller.ProfileID, PostID: in.ID, BeforeTime: before.Time(), BeforeID: before.ID, RowLimit: in.Fetch(),
	})
	if err == nil && len(rows) == 0 {
		err = requireSight(ctx, s.queries, caller, in.ID)
	}
	return page.Of(in.Request, rows, func(row store.ListCommentsRow) (Comment, page.Key) {
		return s.commentOf(store.GetCommentRow(row)), page.At(row.CreatedAt, row.ID)
	}), err
}

func requireSight(ctx context.Context, q *store.Queries, caller api.Caller, postID uuid.UUID) error {
	sees, err := q.SeesPost(ctx, store.SeesPostParams{ViewerID: caller.ProfileID, ID: postID})
	if err == nil && !sees {
		return fault.NotFound
	}
	return err
}
