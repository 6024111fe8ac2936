package feed_test

import (
	"context"
	"errors"
	"fmt"
	"maps"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"ttc/internal/apptest"
	"ttc/internal/feature/access"
	"ttc/internal/feature/feed"
	"ttc/internal/feature/member"
	"ttc/internal/feature/notification"
	"ttc/internal/platform/db"
	"ttc/internal/platform/page"
)

type JSON = apptest.JSON

func TestMain(m *testing.M) { apptest.Main(m) }

// team has three members, and notes what the feed tells moderation.
type team struct {
	*apptest.Env
	t            *testing.T
	ann, bob, cy person

	mutex         sync.Mutex
	held, removed []uuid.UUID
}

type person struct{ *apptest.Client }

func newTeam(t *testing.T) *team {
	t.Parallel()
	tm := &team{Env: apptest.New(t), t: t}
	tm.Access.Moderator = tm
	tm.setClock("2027-03-10T09:00:00Z")
	tm.ann, tm.bob, tm.cy = tm.named("Ann"), tm.named("Bob"), tm.named("سي أحمد")
	return tm
}

func (tm *team) Hold(_ context.Context, _ pgx.Tx, item access.Item, _ []string) error {
	tm.mutex.Lock()
	defer tm.mutex.Unlock()
	tm.held = append(tm.held, item.ID)
	return nil
}

func (tm *team) Removed(_ context.Context, _ pgx.Tx, _ access.Kind, id uuid.UUID) error {
	tm.mutex.Lock()
	defer tm.mutex.Unlock()
	tm.removed = append(tm.removed, id)
	return nil
}

func (tm *team) named(name string) person { return person{tm.Member(JSON{"displayName": name})} }

func (tm *team) setClock(at string) {
	moment, err := time.Parse(time.RFC3339, at)
	require.NoError(tm.t, err)
	tm.Clock.Set(moment)
}

func (tm *team) inTx(fn func(ctx context.Context, tx pgx.Tx) error) {
	require.NoError(tm.t, db.Transact(tm.t.Context(), tm.Pool, func(tx pgx.Tx) error { return fn(tm.t.Context(), tx) }))
}

// set does what moderation does, and nothing if the item is gone.
func (tm *team) set(content access.Content, id uuid.UUID, to access.Visibility) {
	tm.inTx(func(ctx context.Context, tx pgx.Tx) error {
		item, err := content.Lock(ctx, tx, id)
		if errors.Is(err, pgx.ErrNoRows) {
			return nil
		}
		return errors.Join(err, content.SetVisibility(ctx, tx, item, to))
	})
}

func (tm *team) hideAllBy(author person) {
	tm.inTx(func(ctx context.Context, tx pgx.Tx) error {
		_, ofPosts := tm.Feed.Posts().HideAllBy(ctx, tx, author.ID)
		_, ofComments := tm.Feed.Comments().HideAllBy(ctx, tx, author.ID)
		return errors.Join(ofPosts, ofComments)
	})
}

func (tm *team) shun(reporter person, id uuid.UUID) {
	tm.inTx(func(ctx context.Context, tx pgx.Tx) error { return tm.Access.Shun(ctx, tx, reporter.ID, id) })
}

func (tm *team) erase(who person) {
	tm.Exec("DELETE FROM accounts WHERE id = (SELECT auth_uid FROM profiles WHERE id = $1)", who.ID)
}

func at(postID uuid.UUID) string { return "/posts/" + postID.String() }

func atComment(id uuid.UUID) string { return "/comments/" + id.String() }

func draft(text string, changes ...JSON) JSON {
	body := JSON{"id": uuid.New(), "text": text}
	for _, change := range changes {
		maps.Copy(body, change)
	}
	return body
}

func mentioning(people ...person) JSON {
	ids := []uuid.UUID{}
	for _, p := range people {
		ids = append(ids, p.ID)
	}
	return JSON{"mentionIds": ids}
}

func (p person) post(text string, changes ...JSON) uuid.UUID {
	return apptest.As[feed.Post](p.Post("/posts", draft(text, changes...))).ID
}

func (p person) comment(postID uuid.UUID, text string, changes ...JSON) uuid.UUID {
	return apptest.As[feed.Comment](p.Post(at(postID)+"/comments", draft(text, changes...))).ID
}

func (p person) like(postID uuid.UUID) { p.Put(at(postID)+"/like", nil).OK() }

func (p person) block(other person) { p.Put("/blocks/"+other.ID.String(), nil).OK() }

func (p person) read(postID uuid.UUID) feed.Post { return apptest.As[feed.Post](p.Get(at(postID))) }

func (p person) points() int { return int(apptest.As[member.Me](p.Get("/me")).Points) }

// texts reads a list of posts or comments to its end.
func (p person) texts(path string) []string {
	texts := []string{}
	for next := path; ; {
		list := apptest.As[page.Page[feed.Writing]](p.Get(next))
		for _, item := range list.Items {
			texts = append(texts, item.Text)
		}
		if list.NextCursor == "" {
			return texts
		}
		next = path + "&cursor=" + list.NextCursor
	}
}

// heard lists notifications from the feed, latest first, such as "reply Bob".
func (p person) heard() []string {
	heard := []string{}
	for _, n := range apptest.As[page.Page[notification.Notification]](p.Get("/notifications")).Items {
		if n.Type != notification.Approval && n.Type != notification.SignUp {
			heard = append(heard, fmt.Sprint(n.Type, " ", n.ActorName))
		}
	}
	return heard
}
