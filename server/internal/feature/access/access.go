// Package access decides what members see of each other: blocks, reported items and the word list.
// The definition of "visible to me" is in SQL, as can_see.
package access

import (
	"context"

	"github.com/danielgtaylor/huma/v2"
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"ttc/internal/feature/access/store"
	"ttc/internal/feature/media"
	"ttc/internal/platform/api"
	"ttc/internal/platform/clock"
	"ttc/internal/platform/db"
)

// Visibility is what moderation has made of an item. Unless it is Shown, its author alone sees it.
type Visibility string

// The visibilities.
const (
	Shown       Visibility = "shown"
	UnderReview Visibility = "review"
	Hidden      Visibility = "hidden"
)

// Schema implements huma.SchemaProvider.
func (Visibility) Schema(huma.Registry) *huma.Schema { return api.Enum(Shown, UnderReview, Hidden) }

// Kind is a kind of content that can be reported.
type Kind string

// The kinds of content.
const (
	Post    Kind = "post"
	Comment Kind = "comment"
	Review  Kind = "review"
	Message Kind = "message"
	Profile Kind = "profile"
)

// Schema implements huma.SchemaProvider.
func (Kind) Schema(huma.Registry) *huma.Schema {
	return api.Enum(Post, Comment, Review, Message, Profile)
}

// Item is a piece of content as moderation needs it.
type Item struct {
	Kind         Kind
	ID, AuthorID uuid.UUID
	// ParentID is where the item is read: a comment's post, a review's course or a message's conversation.
	ParentID       uuid.UUID
	Text, ImageKey string
	Visibility     Visibility
}

// Content is one kind of content, offered to moderation by the feature that owns it.
type Content interface {
	// Lock gives an item whatever its visibility, or pgx.ErrNoRows, and holds it until tx ends.
	Lock(ctx context.Context, tx pgx.Tx, id uuid.UUID) (Item, error)
	IsVisibleTo(ctx context.Context, tx pgx.Tx, id, viewerID uuid.UUID) (bool, error)
	// SetVisibility changes a locked item, and with it points, counts and notifications.
	SetVisibility(ctx context.Context, tx pgx.Tx, item Item, to Visibility) error
	// HideAllBy hides everything of this kind that one member wrote, and gives what was not hidden before.
	HideAllBy(ctx context.Context, tx pgx.Tx, authorID uuid.UUID) ([]uuid.UUID, error)
}

// Person is someone shown beside what they wrote or did. Without a name, their profile is not visible to the reader.
type Person struct {
	ID          uuid.UUID `json:"id" format:"uuid"`
	DisplayName string    `json:"displayName,omitzero" doc:"Absent when the profile is blocked, reported or hidden."`
	AvatarURL   string    `json:"avatarUrl,omitzero"`
	IsStaff     bool      `json:"isStaff,omitzero"`
}

// Service manages blocks and the word list.
type Service struct {
	pool    *pgxpool.Pool
	queries *store.Queries
	clock   clock.Clock
	media   *media.Service

	// Moderator is set by moderation, which stands above the features that call it.
	Moderator
}

// Moderator is how the features that hold content reach the queue of reports.
type Moderator interface {
	// Hold queues an item that matched the word list.
	Hold(ctx context.Context, tx pgx.Tx, item Item, phrases []string) error
	// Removed is told when an author deletes an item.
	Removed(ctx context.Context, tx pgx.Tx, kind Kind, id uuid.UUID) error
}

// New makes the Service.
func New(pool *pgxpool.Pool, clock clock.Clock, media *media.Service) *Service {
	return &Service{pool: pool, queries: store.New(db.Shared(pool)), clock: clock, media: media}
}

// PersonOf builds a Person from the columns of a LEFT JOIN on visible_profiles.
func (s *Service) PersonOf(id uuid.UUID, displayName, avatarKey, role string) Person {
	return Person{id, displayName, s.media.ThumbnailURL(avatarKey), role == "staff"}
}

// Register adds the operations.
func (s *Service) Register(r *api.Router) {
	api.Handle(r, api.Op{ID: "listBlocks", Route: "GET /blocks", Access: api.Member, Summary: "List whom I have blocked, latest first"},
		s.listBlocks)
	api.HandleEmpty(r, api.Op{ID: "block", Route: "PUT /blocks/{id}", Access: api.Member, Summary: "Block a member"}, s.block)
	api.HandleEmpty(r, api.Op{ID: "unblock", Route: "DELETE /blocks/{id}", Access: api.Member, Summary: "Lift my block"}, s.unblock)
	api.Handle(r, api.Op{ID: "listWords", Route: "GET /staff/words", Access: api.Staff, Summary: "Get the word list"}, s.listWords)
	api.Handle(r, api.Op{ID: "addWords", Route: "POST /staff/words", Access: api.Staff, Summary: "Add phrases to the word list"}, s.addWords)
	api.HandleEmpty(r, api.Op{ID: "deleteWord", Route: "DELETE /staff/words/{id}", Access: api.Staff, Summary: "Take a phrase off the word list"},
		func(ctx context.Context, _ api.Caller, in *api.ByID) error { return s.queries.DeleteWord(ctx, in.ID) })
}
