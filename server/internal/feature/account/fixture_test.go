package account_test

import (
	"maps"
	"testing"

	"github.com/google/uuid"

	"ttc/internal/apptest"
	"ttc/internal/feature/access"
	"ttc/internal/feature/media"
)

type JSON = apptest.JSON

func TestMain(m *testing.M) { apptest.Main(m) }

const (
	leaverName  = "Zebulon Quince"
	leaverEmail = "zquince@team.example"
	pushToken   = "ExponentPushToken[leaver]"
	// Everything that the leaver writes holds own, and everything private of the others holds secret.
	own    = "quince-"
	secret = "secret-"
)

var withPassword = JSON{"password": apptest.Password}

// life is a team in which the leaver, who was a member and is now staff, has done one of everything.
type life struct {
	*apptest.Env
	sponsor, leaver, recruit, friend *apptest.Client

	personalFiles, teamFiles                   []string
	items                                      []uuid.UUID
	course, friendPost, conversation, resource string
}

// create posts fields with a new id, and gives that id.
func create(person *apptest.Client, path string, fields JSON) uuid.UUID {
	body := JSON{"id": uuid.New()}
	maps.Copy(body, fields)
	person.Post(path, body).OK()
	return body["id"].(uuid.UUID)
}

func field(answer *apptest.Response, name string) any { return apptest.As[JSON](answer)[name] }

func newLife(t *testing.T) *life {
	l := &life{Env: apptest.New(t)}
	l.sponsor, l.friend = l.Member(), l.Member()
	l.Invite(leaverName+","+leaverEmail, "Their Recruit,recruit@x.example,"+leaverEmail) // never claimed
	l.leaver = l.Recruit(l.sponsor, JSON{"displayName": leaverName, "email": leaverEmail})
	l.recruit = l.Recruit(l.leaver)
	l.Recruit(l.recruit)
	l.leaver.Patch("/me", JSON{"avatarKey": l.leaver.Upload(media.Avatar)}).OK()
	l.leaver.Patch("/me", JSON{"avatarKey": l.upload(media.Avatar), "bio": own + "bio"}).OK()
	l.leaver.Upload(media.Post) // never attached
	l.Owner().Post("/staff/reset-codes", JSON{"memberId": l.leaver.ID, "password": apptest.Password}).OK()
	l.leaver.Put("/push/phone", JSON{"token": pushToken}).OK()
	l.leaver.Put("/push/preview", JSON{"on": true}).OK()
	l.talk()
	l.organise()
	l.quarrel()
	l.Exec("UPDATE profiles SET role = 'staff' WHERE id = $1", l.leaver.ID)
	l.teachAndLearn()
	l.administer()
	return l
}

func (l *life) upload(purpose media.Purpose) string {
	key := l.leaver.Upload(purpose)
	if purpose == media.Avatar || purpose == media.Post || purpose == media.Assignment {
		l.personalFiles = append(l.personalFiles, key)
	} else {
		l.teamFiles = append(l.teamFiles, key)
	}
	return key
}

func (l *life) talk() {
	post := create(l.leaver, "/posts", JSON{"text": own + "post", "imageKey": l.upload(media.Post)})
	path := "/posts/" + post.String()
	l.friend.Put(path+"/like", nil).OK()
	l.items = append(l.items, post,
		create(l.sponsor, path+"/comments", JSON{"text": "First"}),
		create(l.friend, path+"/comments", JSON{"text": "Second"}),
		create(l.friend, path+"/comments", JSON{"text": "Get rich", "sendAnyway": true}))

	l.friendPost = "/posts/" + create(l.friend, "/posts", JSON{"text": "Hello @" + leaverName, "mentionIds": []any{l.leaver.ID}}).String()
	l.leaver.Put(l.friendPost+"/like", nil).OK()
	l.sponsor.Put(l.friendPost+"/like", nil).OK()
	create(l.sponsor, l.friendPost+"/comments", JSON{"text": "Hi"})
	comment := create(l.leaver, l.friendPost+"/comments", JSON{"text": own + "comment"})

	l.conversation = l.leaver.ConversationWith(l.friend)
	l.friend.Say(l.conversation, secret+"message")
	message := l.leaver.Say(l.conversation, own+"message").ID
	l.leaver.Say(l.leaver.ConversationWith(l.recruit), own+"unanswered")
	l.items = append(l.items, comment, message)

	l.recruit.Report(access.Post, post).OK()
	l.recruit.Report(access.Comment, comment).OK()
	l.friend.Report(access.Message, message).OK()
	l.Member().Report(access.Profile, l.leaver.ID).OK()
	l.Owner().Decide("warn", access.Post, post).OK()
}

func (l *life) organise() {
	create(l.leaver, "/tasks", JSON{"title": own + "task"})
	create(l.leaver, "/goals", JSON{"title": own + "goal", "target": 10, "deadline": "2099-03-10"})
	create(l.leaver, "/contacts", JSON{"name": own + "contact"})
	create(l.leaver, "/downline/tasks", JSON{"title": "Call two people", "memberIds": []any{l.recruit.ID}})
	create(l.leaver, "/downline/"+l.recruit.ID.String()+"/notes", JSON{"text": own + "note"})
	create(l.sponsor, "/downline/"+l.leaver.ID.String()+"/notes", JSON{"text": secret + "note"})
	create(l.recruit, "/contacts", JSON{"name": secret + "contact"})
	create(l.recruit, "/tasks", JSON{"title": secret + "task"})
}

func (l *life) quarrel() {
	rival := l.Member()
	l.leaver.Post("/reports", JSON{"targetType": "post", "targetId": create(rival, "/posts", JSON{"text": "Buy"}), "reason": "spam", "details": "An advert"}).OK()
	l.leaver.Block(rival)
	l.Member().Block(l.leaver)
}

func (l *life) teachAndLearn() {
	id := create(l.leaver, "/staff/courses", JSON{"title": "Course", "coverKey": l.upload(media.Cover)}).String()
	lesson := create(l.leaver, "/staff/courses/"+id+"/lessons", JSON{
		"title": "Lesson", "instructions": "Write", "questions": []JSON{{"prompt": "Ready?", "options": []string{"Yes", "No"}, "correctIndex": 0}},
	}).String()
	l.leaver.Post("/staff/lessons/"+lesson+"/publish", nil).OK()
	l.leaver.Post("/staff/courses/"+id+"/publish", nil).OK()
	l.leaver.Put("/videos/"+l.leaver.AddVideo(lesson).String()+"/position", JSON{"seconds": 42}).OK()
	l.course, lesson = "/courses/"+id, "/lessons/"+lesson
	l.leaver.Post("/downline/recommendations", JSON{"courseId": id, "memberIds": []any{l.recruit.ID}}).OK()
	l.sponsor.Post("/downline/recommendations", JSON{"courseId": id, "memberIds": []any{l.leaver.ID}}).OK()

	finish := func(person, grader *apptest.Client, answer, review JSON) {
		person.Post(lesson+"/complete", nil).OK()
		create(person, lesson+"/quiz", JSON{"version": field(person.Get(lesson), "quiz").(JSON)["version"], "answers": []int{0}})
		create(person, lesson+"/assignment", answer)
		handedIn := apptest.Scalar[string](l.Env, "SELECT id::text FROM assignments WHERE profile_id = $1", person.ID)
		grader.Post("/staff/submissions/"+handedIn+"/grade", JSON{"status": "graded", "revision": 1}).OK()
		person.Put(l.course+"/review", review).OK()
	}
	review := uuid.New()
	finish(l.leaver, l.Owner(), JSON{"text": own + "answer", "imageKeys": []string{l.upload(media.Assignment)}}, JSON{"id": review, "stars": 1, "text": own + "review"})
	finish(l.friend, l.leaver, JSON{"text": secret + "answer"}, JSON{"id": uuid.New(), "stars": 5})
	l.recruit.Report(access.Review, review).OK()
	l.items = append(l.items, review)
}

func (l *life) administer() {
	event := create(l.leaver, "/staff/events", JSON{
		"title": "Call", "kind": "meeting", "videoLink": "https://meet.example/a", "date": "2099-01-05", "time": "20:00", "minutes": 60,
	})
	l.leaver.Put("/events/"+event.String()+"/booking", nil).OK()
	folder := create(l.leaver, "/staff/folders", JSON{"name": "Folder"}).String()
	l.resource = "/resources/" + create(l.leaver, "/staff/folders/"+folder+"/resources", JSON{"kind": "image", "title": "Poster", "key": l.upload(media.BoardImage)}).String()
	l.leaver.Decide("warn", access.Profile, l.sponsor.ID).OK()
	l.leaver.Put("/staff/members/"+l.recruit.ID.String()+"/sponsor", JSON{"sponsorId": l.leaver.ID}).OK()
	l.Invite("Invited Recruit,invited@x.example")

	l.Owner().Post("/staff/owner", JSON{"memberId": l.leaver.ID, "password": apptest.Password}).OK()
	l.leaver.Post("/staff/reset-codes", JSON{"memberId": l.friend.ID, "password": apptest.Password}).OK()
	l.leaver.Post("/staff/owner", JSON{"memberId": l.Owner().ID, "password": apptest.Password}).OK()

	// States that need a mail server, or that would hide the rest of this life.
	l.Exec("INSERT INTO letters (account_id, kind, recipient, due_at) SELECT id, 'reset', email, now() FROM accounts WHERE email = $1", leaverEmail)
	l.Exec("INSERT INTO suspended_sessions SELECT 'family', id FROM accounts WHERE email = $1", leaverEmail)
	l.Exec("UPDATE invitations SET sponsor_id = $1 WHERE email = 'invited@x.example'", l.leaver.ID)
	l.Exec("INSERT INTO swept_items VALUES ($1, 'post', $2)", l.leaver.ID, l.items[0])
	l.Exec("INSERT INTO conversations (id, member_a, member_b, last_message_at) VALUES (gen_random_uuid(), $1, NULL, now()), (gen_random_uuid(), NULL, $1, now())", l.leaver.ID)
}
