package feed

import (
	"cmp"
	"context"
	"encoding/json"
	"regexp"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ttc/internal/feature/access"
	"ttc/internal/feature/feed/store"
	"ttc/internal/feature/notification"
)

// Mention is a member whom a text names.
type Mention struct {
	ID   uuid.UUID `json:"id" format:"uuid"`
	Name string    `json:"name" doc:"As it follows the @ in the text."`
}

func mentionsOf(encoded []byte) (mentions []Mention) {
	if encoded != nil {
		_ = json.Unmarshal(encoded, &mentions) // visible_mentions builds it, so it is well formed
	}
	return mentions
}

// names tells whether a text holds "@name", and not merely the start of a longer word.
func names(text, name string) bool {
	return regexp.MustCompile("@" + regexp.QuoteMeta(name) + `($|[^\pL\pN])`).MatchString(text)
}

func postIDOf(item access.Item) uuid.UUID { return cmp.Or(item.ParentID, item.ID) }

// mention records those of ids whom the item's text names and its author can see, and then tells whoever is due.
func (s *Service) mention(ctx context.Context, tx pgx.Tx, item access.Item, ids []uuid.UUID) error {
	if len(ids) == 0 {
		return s.tellReplies(ctx, tx, item, nil)
	}
	q := store.New(tx)
	candidates, err := q.ListMentionable(ctx, store.ListMentionableParams{ViewerID: item.AuthorID, Ids: ids})
	if err != nil {
		return err
	}
	named := store.SaveMentionsParams{PostID: postIDOf(item)}
	if item.Kind == access.Comment {
		named.CommentID = &item.ID
	}
	for _, person := range candidates {
		if names(item.Text, person.DisplayName) {
			named.ProfileIds, named.Names = append(named.ProfileIds, person.ID), append(named.Names, person.DisplayName)
		}
	}
	if err := q.SaveMentions(ctx, named); err != nil {
		return err
	}
	return s.tell(ctx, tx, item)
}

// mentionAgain follows an edit. Without a list of ids, the mentions that are still in the text stay.
func (s *Service) mentionAgain(ctx context.Context, tx pgx.Tx, item access.Item, ids []uuid.UUID) error {
	if err := store.New(tx).DropMentions(ctx, store.DropMentionsParams{ItemID: item.ID, KeptIds: ids, Text: item.Text}); err != nil {
		return err
	}
	return s.mention(ctx, tx, item, ids)
}

// tell sends what a shown item has not sent yet, to those who can see its post.
func (s *Service) tell(ctx context.Context, tx pgx.Tx, item access.Item) error {
	if item.Visibility != access.Shown {
		return nil
	}
	mentioned, err := store.New(tx).ClaimMentions(ctx, store.ClaimMentionsParams{ItemID: item.ID, PostID: postIDOf(item), AuthorID: item.AuthorID})
	if err != nil {
		return err
	}
	if err := s.deps.Notifications.Send(ctx, tx, eventOf(notification.Mention, item), mentioned...); err != nil {
		return err
	}
	return s.tellReplies(ctx, tx, item, mentioned)
}

// tellReplies tells the post's author and earlier commenters of a comment, but for those whom it has just mentioned.
func (s *Service) tellReplies(ctx context.Context, tx pgx.Tx, item access.Item, mentioned []uuid.UUID) error {
	if item.Kind != access.Comment || item.Visibility != access.Shown {
		return nil
	}
	party, err := store.New(tx).ClaimReplies(ctx, item.ID)
	if err != nil {
		return err
	}
	party = slices.DeleteFunc(party, func(id uuid.UUID) bool { return slices.Contains(mentioned, id) })
	return s.deps.Notifications.Send(ctx, tx, eventOf(notification.Reply, item), party...)
}

func eventOf(kind notification.Type, item access.Item) notification.Event {
	return notification.Event{Type: kind, TargetID: postIDOf(item), SourceID: item.ID, ActorID: item.AuthorID}
}

func (s *Service) withdraw(ctx context.Context, tx pgx.Tx, ids ...uuid.UUID) error {
	return s.deps.Notifications.Withdraw(ctx, tx, []notification.Type{notification.Reply, notification.Mention, notification.Announcement}, ids...)
}
