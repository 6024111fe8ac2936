package member_test

import (
	"fmt"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ttc/internal/apptest"
	"ttc/internal/feature/media"
	"ttc/internal/feature/member"
	"ttc/internal/feature/notification"
	"ttc/internal/platform/page"
)

type JSON = apptest.JSON

func TestMain(m *testing.M) { apptest.Main(m) }

func update(person *apptest.Client, changes JSON) member.Me {
	return apptest.As[member.Me](person.Patch("/me", changes))
}

func queue(staff *apptest.Client, query string) page.Page[member.Applicant] {
	return apptest.As[page.Page[member.Applicant]](staff.Get("/staff/applicants" + query))
}

func decide(staff, person *apptest.Client, verb string, body any) *apptest.Response {
	return staff.Post(fmt.Sprintf("/staff/members/%s/%s", person.ID, verb), body)
}

func notices(person *apptest.Client) (lines []string) {
	for _, n := range apptest.As[page.Page[notification.Notification]](person.Get("/notifications")).Items {
		lines = append(lines, fmt.Sprintf("%s:%s read=%t", n.Type, n.Outcome, n.Read))
	}
	return lines
}

func TestProfileCountsCodePointsAfterTidying(t *testing.T) {
	t.Parallel()
	person := apptest.New(t).Pending()
	assert.Equal(t, strings.Repeat("é", 60), update(person, JSON{"displayName": " " + strings.Repeat("e\u0301", 60) + "\n"}).DisplayName)
	assert.Equal(t, strings.Repeat("😀", 300), update(person, JSON{"bio": strings.Repeat("😀", 300)}).Bio)
	person.Patch("/me", JSON{"bio": strings.Repeat("😀", 301)}).Invalid("bio", "too_long")
	person.Patch("/me", JSON{"bio": "a\x00b"}).Invalid("bio", "bad_value")
	person.Patch("/me", JSON{"displayName": strings.Repeat("é", 61)}).Invalid("displayName", "too_long")
	person.Patch("/me", JSON{"displayName": "  "}).Invalid("displayName", "required")
}

func TestProfileChangesOnlyWhatIsSentAndAllowed(t *testing.T) {
	t.Parallel()
	person := apptest.New(t).Pending()
	expected := update(person, JSON{"bio": `<b>"Hi"</b>'; --`})
	assert.Equal(t, `<b>"Hi"</b>'; --`, expected.Bio)
	expected.Language = "ar"
	assert.Equal(t, expected, update(person, JSON{"language": "ar", "role": "staff", "status": "approved", "isOwner": true, "points": 9}))
	assert.Empty(t, update(person, JSON{"bio": ""}).Bio)
}

func TestAvatarIsSetReplacedAndRemoved(t *testing.T) {
	t.Parallel()
	env := apptest.New(t)
	person := env.Pending()
	key := person.Upload(media.Avatar)
	update(person, JSON{"avatarKey": key})
	first := update(person, JSON{"avatarKey": key}).AvatarURL // a retry
	person.Patch("/me", JSON{"avatarKey": "avatars/unknown.jpg", "bio": "Lost"}).Invalid("avatarKey", "bad_upload")
	assert.Empty(t, update(person, JSON{}).Bio)
	person.Get(first).OK()

	second := update(person, JSON{"avatarKey": person.Upload(media.Avatar)}).AvatarURL
	person.Get(first).Fails(404, "not_found")
	person.Get(second).OK()
	assert.Empty(t, update(person, JSON{"avatarKey": ""}).AvatarURL)
	person.Get(second).Fails(404, "not_found")
}

func TestRejectionThenApproval(t *testing.T) {
	t.Parallel()
	env := apptest.New(t)
	owner := env.Owner()
	person := env.Pending(JSON{"sponsorCode": update(owner, JSON{}).SponsorCode})
	waiting := queue(owner, "").Items
	require.Len(t, waiting, 1)
	assert.Equal(t, []string{person.Name, person.Email, owner.Name}, []string{waiting[0].DisplayName, waiting[0].Email, waiting[0].SponsorName})
	assert.Equal(t, []string{"signup: read=false"}, notices(owner))

	decide(owner, person, "reject", JSON{"reason": " "}).Invalid("reason", "required")
	for range 2 {
		decide(owner, person, "reject", JSON{"reason": "Who invited you?"}).OK()
	}
	assert.Equal(t, "Who invited you?", update(person, JSON{}).RejectReason)
	assert.Empty(t, queue(owner, "?status=pending").Items)
	assert.Equal(t, "Who invited you?", queue(owner, "?status=rejected").Items[0].RejectReason)
	assert.Equal(t, []string{"signup: read=true"}, notices(owner))

	apptest.Parallel(5, func(int) any { return decide(owner, person, "approve", nil).OK() })
	assert.Empty(t, update(person, JSON{}).RejectReason)
	assert.Equal(t, []string{"approval:approved read=false", "approval:rejected read=true"}, notices(person))
	decide(owner, person, "reject", JSON{"reason": "Too late"}).Fails(409, "conflict")
	decide(owner, env.Anonymous(), "approve", nil).Fails(404, "not_found")
	owner.Get("/staff/applicants?status=approved").Invalid("status", "bad_value")
}

func TestApprovingManyLeavesTheSuspendedOut(t *testing.T) {
	t.Parallel()
	env := apptest.New(t)
	owner, pending, rejected, suspended := env.Owner(), env.Pending(), env.Rejected(), env.Suspended()
	approve := func(ids []uuid.UUID) *apptest.Response { return owner.Post("/staff/members/approve", JSON{"ids": ids}) }
	approve([]uuid.UUID{}).Invalid("ids", "too_few")
	approve(make([]uuid.UUID, 101)).Invalid("ids", "too_many")

	apptest.Parallel(4, func(int) any {
		return approve(slices.Repeat([]uuid.UUID{pending.ID, rejected.ID, suspended.ID, uuid.New()}, 25)).OK()
	})
	assert.Equal(t, []string{"approval:approved read=false"}, notices(pending))
	rejected.Get("/levels").OK()
	decide(owner, suspended, "approve", nil).Fails(409, "conflict")
	suspended.Get("/levels").Fails(403, "forbidden")
}

func TestQueueIsOldestFirstWhileItChanges(t *testing.T) {
	t.Parallel()
	env := apptest.New(t)
	owner, a, b, c := env.Owner(), env.Pending(), env.Pending(), env.Pending()
	first := queue(owner, "?limit=2")
	decide(owner, a, "approve", nil).OK()
	d := env.Pending()
	second := queue(owner, "?limit=2&cursor="+first.NextCursor)
	var seen []uuid.UUID
	for _, applicant := range slices.Concat(first.Items, second.Items) {
		seen = append(seen, applicant.ID)
	}
	assert.Equal(t, []uuid.UUID{a.ID, b.ID, c.ID, d.ID}, seen)
	assert.Empty(t, second.NextCursor)
}
