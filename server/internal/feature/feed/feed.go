// Package feed holds the posts, their comments and likes, and the staff's announcements.
package feed

import (
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"ttc/internal/feature/access"
	"ttc/internal/feature/feed/store"
	"ttc/internal/feature/media"
	"ttc/internal/feature/notification"
	"ttc/internal/feature/points"
	"ttc/internal/platform/api"
	"ttc/internal/platform/batch"
	"ttc/internal/platform/chore"
	"ttc/internal/platform/clock"
	"ttc/internal/platform/db"
	"ttc/internal/platform/page"
	"ttc/internal/platform/throttle"
)

// Deps is what the feature needs from the rest of the server.
type Deps struct {
	Pool          *pgxpool.Pool
	Clock         clock.Clock
	Chores        *chore.List
	Media         *media.Service
	Points        *points.Service
	Notifications *notification.Service
	Access        *access.Service
}

// Service manages the feed.
type Service struct {
	deps       Deps
	queries    *store.Queries
	throttle   *throttle.Throttle
	announcing *chore.Chore
	likes      *batch.Batcher[bool, like, bool]
	firstPages *batch.Batcher[page.Request, uuid.UUID, *commonPage]
}

// New makes the Service.
func New(deps Deps) *Service {
	s := &Service{deps: deps, queries: store.New(db.Shared(deps.Pool)), throttle: throttle.New(deps.Pool, deps.Clock)}
	s.likes, s.firstPages = batch.New(s.changeLikes), batch.New(s.shareFirstPage)
	s.announcing = deps.Chores.Add("announcements", time.Minute, s.announce)
	return s
}

// Register adds the operations.
func (s *Service) Register(r *api.Router) {
	member := func(id, route, summary string) api.Op {
		return api.Op{ID: id, Route: route, Access: api.Member, Summary: summary}
	}
	api.Handle(r, member("listPosts", "GET /posts", "List or search the posts, latest first"), s.listPosts)
	api.Handle(r, member("listPinnedPosts", "GET /posts/pinned", "List the pinned announcements, last pinned first"), s.listPinned)
	api.Handle(r, member("countNewPosts", "GET /posts/new", "Count the posts since a time"), s.countNewPosts)
	api.Handle(r, member("getPost", "GET /posts/{id}", "Get a post"), s.getPost)
	api.Handle(r, member("createPost", "POST /posts", "Publish a post"), s.createPost)
	api.Handle(r, member("editPost", "PATCH /posts/{id}", "Edit my post"), s.editPost)
	api.HandleEmpty(r, member("deletePost", "DELETE /posts/{id}", "Delete my post, with its comments and likes"), s.deletePost)
	api.HandleEmpty(r, member("likePost", "PUT /posts/{id}/like", "Set my like"), s.setLike(true))
	api.HandleEmpty(r, member("unlikePost", "DELETE /posts/{id}/like", "Clear my like"), s.setLike(false))

	api.Handle(r, member("listComments", "GET /posts/{id}/comments", "List a post's comments, latest first"), s.listComments)
	api.Handle(r, member("createComment", "POST /posts/{id}/comments", "Comment on a post"), s.createComment)
	api.Handle(r, member("editComment", "PATCH /comments/{id}", "Edit my comment"), s.editComment)
	api.HandleEmpty(r, member("deleteComment", "DELETE /comments/{id}", "Delete my comment"), s.deleteComment)

	api.HandleEmpty(r, api.Op{ID: "pinPost", Route: "PUT /staff/posts/{id}/pin", Access: api.Staff, Summary: "Pin a post by staff, and notify everyone once"},
		s.pinPost)
	api.HandleEmpty(r, api.Op{ID: "unpinPost", Route: "DELETE /staff/posts/{id}/pin", Access: api.Staff, Summary: "Unpin an announcement"},
		s.unpinPost)
}
