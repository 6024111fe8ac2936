package app_test

import (
	"maps"
	"net/http"
	"path"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ttc/internal/apptest"
	"ttc/internal/feature/access"
	"ttc/internal/feature/media"
)

// trail is one of everything by an author, each with a marker that nothing else holds, around a viewer who sponsors them.
type trail struct {
	scene
	author, neighbour        *apptest.Client
	items                    map[access.Kind]uuid.UUID
	markers                  []string
	neighbourPost, course    string
	conversation, authorPost string
}

func newTrail(t *testing.T) trail {
	env := apptest.New(t).GoLive()
	viewer := env.Member()
	author := env.Recruit(viewer, JSON{"displayName": "Zebulon Quince"})
	avatar, picture := author.Upload(media.Avatar), author.Upload(media.Post)
	author.Patch("/me", JSON{"bio": "quince-bio", "avatarKey": avatar}).OK()
	w := trail{
		scene: scene{env, viewer}, author: author, neighbour: env.Member(), conversation: author.ConversationWith(viewer),
		items:   map[access.Kind]uuid.UUID{access.Post: uuid.New(), access.Comment: uuid.New(), access.Review: uuid.New(), access.Profile: author.ID},
		markers: []string{"Zebulon", "quince-bio", "quince-post", "quince-reply", "quince-comment", "quince-review", "quince-message", avatar, picture},
	}
	w.authorPost, w.neighbourPost = "/posts/"+w.items[access.Post].String(), "/posts/"+uuid.NewString()
	mention := func(id uuid.UUID, text string) JSON {
		return JSON{"id": id, "text": text + " @" + viewer.Name, "mentionIds": []uuid.UUID{viewer.ID}}
	}
	post := mention(w.items[access.Post], "quince-post")
	post["imageKey"] = picture
	author.Post("/posts", post).OK()
	w.neighbour.Post(w.authorPost+"/comments", mention(uuid.New(), "quince-reply")).OK()
	w.neighbour.Post("/posts", JSON{"id": path.Base(w.neighbourPost), "text": "Hello"}).OK()
	viewer.Post(w.neighbourPost+"/comments", JSON{"id": uuid.New(), "text": "Hi"}).OK()
	author.Post(w.neighbourPost+"/comments", mention(w.items[access.Comment], "quince-comment")).OK()
	author.Put(w.neighbourPost+"/like", nil).OK()
	course := w.scene.course()
	w.course = "/courses/" + course.id
	author.Post("/lessons/"+course.lesson+"/complete", nil).OK()
	author.Put(w.course+"/review", JSON{"id": w.items[access.Review], "stars": 1, "text": "quince-review"}).OK()
	w.items[access.Message] = author.Say(w.conversation, "quince-message").ID
	return w
}

// seen calls every read of the API, with every id and search that could lead to the author, and gives the markers found.
func (w trail) seen() (found []string) {
	document := apptest.As[struct {
		Paths map[string]map[string]struct{ OperationID string }
	}](w.Anonymous().Get("/openapi.json"))
	ids := []string{path.Base(w.neighbourPost), path.Base(w.course), path.Base(w.conversation), w.member.ID.String()}
	for _, id := range w.items {
		ids = append(ids, id.String())
	}
	var everything strings.Builder
	for pattern, methods := range document.Paths {
		// My own list of blocks names whom I blocked.
		if id := methods["get"].OperationID; id == "" || id == "listBlocks" {
			continue
		}
		for _, id := range ids {
			for _, query := range []string{"", "?q=quince", "?q=ze", "?period=month"} {
				everything.Write(w.member.Get(pathParameter.ReplaceAllLiteralString(pattern, id) + query).Body)
			}
			if !pathParameter.MatchString(pattern) {
				break
			}
		}
	}
	return slices.DeleteFunc(slices.Clone(w.markers), func(marker string) bool { return !strings.Contains(everything.String(), marker) })
}

func (w trail) counts() []any {
	post, course := apptest.As[JSON](w.member.Get(w.neighbourPost)), apptest.As[JSON](w.member.Get(w.course))
	listed := apptest.Items[JSON](w.member, "/courses")[0]
	var told []string
	for _, notification := range apptest.Items[JSON](w.member, "/notifications") {
		if kind := notification["type"].(string); notification["read"] == false && kind != "approval" && kind != "recruit" {
			told = append(told, kind)
		}
	}
	slices.Sort(told)
	return []any{post["commentCount"], post["likeCount"], course["reviewCount"], listed["reviewCount"], w.member.Badges().Messages, told}
}

func (w trail) eachItem(act func(kind access.Kind, id uuid.UUID)) {
	for _, kind := range slices.Sorted(maps.Keys(w.items)) {
		act(kind, w.items[kind])
	}
}

func TestNoReadShowsWhatIsBlockedReportedOrHidden(t *testing.T) {
	t.Parallel()
	var none []string
	for name, c := range map[string]struct {
		conceal func(trail)
		// A block leaves old messages readable, and takes likes out of the count too.
		isBlock bool
	}{
		"I block the author":   {func(w trail) { w.member.Block(w.author) }, true},
		"the author blocks me": {func(w trail) { w.author.Block(w.member) }, true},
		"I report each item": {func(w trail) {
			w.eachItem(func(kind access.Kind, id uuid.UUID) { w.member.Report(kind, id).OK() })
		}, false},
		"I report each item and staff dismiss that": {func(w trail) {
			w.eachItem(func(kind access.Kind, id uuid.UUID) {
				w.member.Report(kind, id).OK()
				w.Owner().Decide("dismiss", kind, id).OK()
			})
		}, false},
		"three others report each item": {func(w trail) {
			reporters := []*apptest.Client{w.neighbour, w.Member(), w.Member()}
			w.eachItem(func(kind access.Kind, id uuid.UUID) {
				if kind == access.Message { // only its recipient can
					w.member.Report(kind, id).OK()
					return
				}
				for _, reporter := range reporters {
					reporter.Report(kind, id).OK()
				}
			})
		}, false},
		"staff hide everything": {func(w trail) { w.Owner().Decide("hide_all", access.Profile, w.author.ID).OK() }, false},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			w := newTrail(t)
			require.Equal(t, w.markers, w.seen(), "at first the walk finds everything")
			require.Equal(t, []any{2.0, 1.0, 1.0, 1.0, 1, []string{"mention", "mention", "mention", "message"}}, w.counts())

			c.conceal(w)
			if c.isBlock {
				assert.Equal(t, []string{"quince-message"}, w.seen())
				assert.Equal(t, []any{1.0, 0.0, 0.0, 0.0, 0, none}, w.counts())
			} else {
				assert.Empty(t, w.seen())
				assert.Equal(t, []any{1.0, 1.0, 0.0, 0.0, 0, none}, w.counts())
			}
			w.member.Put(w.authorPost+"/like", nil).Fails(http.StatusNotFound, "not_found")

			socket := w.Connect(w.member)
			socket.Drain(w.Env)
			later := func() JSON {
				return JSON{"id": uuid.New(), "text": "@" + w.member.Name, "mentionIds": []uuid.UUID{w.member.ID}}
			}
			w.author.Post(w.authorPost+"/comments", later())
			w.neighbour.Post(w.authorPost+"/comments", later())
			if c.isBlock {
				w.author.Post("/posts", later()).OK()
				w.author.Post(w.neighbourPost+"/comments", later()).OK()
				w.author.Post(w.conversation+"/messages", later()).Fails(http.StatusConflict, "conversation_closed")
			}
			assert.Empty(t, socket.Drain(w.Env))
		})
	}
}
