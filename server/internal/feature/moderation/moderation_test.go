package moderation_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ttc/internal/apptest"
	"ttc/internal/feature/access"
	"ttc/internal/feature/auth"
	"ttc/internal/feature/feed"
	"ttc/internal/feature/media"
	"ttc/internal/feature/member"
	"ttc/internal/feature/moderation"
	"ttc/internal/feature/notification"
	"ttc/internal/platform/fault"
)

type JSON = apptest.JSON

func TestMain(m *testing.M) { apptest.Main(m) }

func post(author *apptest.Client, fields JSON) (id uuid.UUID, path string) {
	id = uuid.New()
	fields["id"] = id
	author.Post("/posts", fields).OK()
	return id, "/posts/" + id.String()
}

func queue(staff *apptest.Client) []moderation.CaseSummary {
	return apptest.Items[moderation.CaseSummary](staff, "/staff/reports")
}

func onlyCase(t *testing.T, staff *apptest.Client) moderation.Case {
	t.Helper()
	waiting := queue(staff)
	require.Len(t, waiting, 1)
	return apptest.As[moderation.Case](staff.Get("/staff/reports/" + waiting[0].ID.String()))
}

func lastWord(t *testing.T, person *apptest.Client) (notification.Outcome, moderation.Decision) {
	t.Helper()
	told := apptest.Items[notification.Notification](person, "/notifications")[0]
	require.Equal(t, notification.Warning, told.Type)
	return told.Outcome, apptest.As[moderation.Decision](person.Get("/decisions/" + told.TargetID.String()))
}

func sees(person *apptest.Client, path string) bool { return person.Get(path).Status == http.StatusOK }

func TestThreeDifferentReportersHideAnItemUntilDismissal(t *testing.T) {
	t.Parallel()
	env := apptest.New(t)
	author, bystander, staff := env.Member(), env.Member(), env.Owner()
	reporters := []*apptest.Client{env.Member(), env.Member(), env.Member()}
	id, path := post(author, JSON{"text": "Buy now"})
	author.Report(access.Post, id).Fails(http.StatusNotFound, "not_found")
	apptest.Parallel(10, func(i int) *apptest.Response { return reporters[i%2].Report(access.Post, id).OK() })
	assert.True(t, sees(bystander, path), "two people, however often")

	reporters[2].Report(access.Post, id).OK()
	assert.False(t, sees(bystander, path))
	assert.Equal(t, access.UnderReview, apptest.As[feed.Post](author.Get(path)).Visibility)
	assert.Zero(t, apptest.As[member.Me](author.Get("/me")).Points)
	assert.Equal(t, []int{1, 1}, []int{staff.Badges().Reports, staff.Badges().Notifications})
	assert.Len(t, onlyCase(t, staff).Reports, 3)

	staff.Decide("dismiss", access.Post, id).OK()
	assert.Equal(t, []bool{true, false}, []bool{sees(bystander, path), sees(reporters[0], path)})
	assert.EqualValues(t, 2, apptest.As[member.Me](author.Get("/me")).Points)
	assert.Zero(t, staff.Badges())
	assert.Len(t, apptest.Items[JSON](author, "/notifications"), 1, "only the approval")

	reporters[0].Report(access.Post, id).OK()
	assert.Empty(t, queue(staff), "once for each person and item")
	env.Member().Report(access.Post, id).OK()
	assert.True(t, sees(bystander, path), "dismissed reports no longer count")
}

func TestHidingAProfileSuspendsNobody(t *testing.T) {
	t.Parallel()
	env := apptest.New(t)
	author, bystander := env.Member(), env.Member()
	for range 3 {
		env.Member().Report(access.Profile, author.ID).OK()
	}
	me := apptest.As[member.Me](author.Get("/me"))
	assert.Equal(t, []any{"approved", access.UnderReview}, []any{string(me.Status), me.Visibility})
	_, path := post(author, JSON{"text": "Still here"})
	assert.Empty(t, apptest.As[feed.Post](bystander.Get(path)).Author.DisplayName)
}

func TestTheSnapshotOutlivesAnEditAndADeletion(t *testing.T) {
	t.Parallel()
	env := apptest.New(t)
	author, reporter, staff := env.Member(), env.Member(), env.Owner()
	id, path := post(author, JSON{"text": "Rude", "imageKey": author.Upload(media.Post)})
	reporter.Report(access.Post, id).OK()
	author.Patch(path, JSON{"text": "Polite"}).OK()
	found := onlyCase(t, staff)
	assert.Equal(t, []string{"Rude", "Polite", reporter.Name}, []string{found.Reports[0].Text, found.Current.Text, found.Reports[0].ReporterName})

	author.Delete(path).OK()
	require.NoError(t, env.Chores.RunOnce(t.Context()))
	squatter := env.Member()
	squatter.Post("/posts", JSON{"id": id, "text": "Innocent"}).OK()
	found = onlyCase(t, staff)
	assert.Nil(t, found.Current)
	assert.Contains(t, found.Reports[0].ImageURL, "data:image/jpeg;base64,/9j/")

	staff.Decide("warn", access.Post, id, JSON{"caseId": found.ID, "alsoHide": true}).OK()
	outcome, decision := lastWord(t, author)
	assert.Equal(t, []any{notification.Warned, "Rude", "Rule 2"}, []any{outcome, decision.Text, decision.Reason})
	assert.True(t, sees(env.Member(), path), "the post that took its id is left alone")
}

func TestAnAuthorNeverLearnsWhoReportedEvenAsStaff(t *testing.T) {
	t.Parallel()
	env := apptest.New(t)
	author, reporter := env.Staff(), env.Member()
	id, _ := post(author, JSON{"text": "Mine"})
	reporter.Report(access.Post, id).OK()
	message := author.Say(author.ConversationWith(reporter), "Private")
	reporter.Report(access.Message, message.ID).OK()

	assert.Len(t, queue(env.Owner()), 2)
	assert.NotContains(t, string(author.Get("/staff/reports/"+onlyCase(t, author).ID.String()).Body), reporter.Name)
	author.Decide("dismiss", access.Message, message.ID).Fails(http.StatusNotFound, "not_found")
	env.Owner().Decide("dismiss", access.Message, message.ID).OK()
	assert.Empty(t, apptest.Items[JSON](author, "/staff/decisions"))
}

func TestStaffSeeAReportedMessageAndNoOther(t *testing.T) {
	t.Parallel()
	env := apptest.New(t)
	sender, recipient, staff := env.Member(), env.Member(), env.Owner()
	conversation := sender.ConversationWith(recipient)
	private, rude := sender.Say(conversation, "Private"), sender.Say(conversation, "Rude")
	for _, outsider := range []*apptest.Client{staff, env.Member(), sender} {
		outsider.Report(access.Message, private.ID).Fails(http.StatusNotFound, "not_found")
	}
	recipient.Block(sender)
	recipient.Report(access.Message, rude.ID).OK()
	assert.Equal(t, "Rude", onlyCase(t, staff).Current.Text)
	staff.Decide("hide", access.Message, private.ID).Fails(http.StatusNotFound, "not_found")
	staff.Decide("hide_all", access.Message, rude.ID).OK()
	assert.NotContains(t, string(staff.Get("/staff/decisions").Body), "Private")
}

func TestOfTwoStaffAtOnceTheSecondIsToldAndARetryCountsOnce(t *testing.T) {
	t.Parallel()
	env := apptest.New(t)
	author, staff := env.Member(), []*apptest.Client{env.Owner(), env.Staff()}
	id, _ := post(author, JSON{"text": "Spam"})
	env.Member().Report(access.Post, id).OK()
	caseID := onlyCase(t, staff[0]).ID
	requests := []JSON{{"id": uuid.New(), "caseId": caseID}, {"id": uuid.New(), "caseId": caseID}}
	statuses := apptest.Parallel(4, func(i int) int { return staff[i%2].Decide("hide", access.Post, id, requests[i%2]).Status })
	assert.ElementsMatch(t, []int{204, 204, 409, 409}, statuses)
	assert.Len(t, apptest.Items[JSON](staff[0], "/staff/decisions"), 1)
}

func TestHideAndRestoreWithoutAReport(t *testing.T) {
	t.Parallel()
	env := apptest.New(t)
	author, bystander, staff := env.Member(), env.Member(), env.Owner()
	author.Block(staff)
	hiddenAlone, hiddenPath := post(author, JSON{"text": "Worst"})
	_, otherPath := post(author, JSON{"text": "Fine"})
	staff.Decide("hide", access.Post, hiddenAlone, JSON{"reason": " "}).Invalid("reason", fault.Required)
	staff.Decide("hide", access.Post, hiddenAlone).OK()
	outcome, decision := lastWord(t, author)
	assert.Equal(t, []any{notification.Hidden, "Worst", true}, []any{outcome, decision.Text, decision.HidesItem}, "despite the block")

	visible := func() []bool {
		return []bool{sees(bystander, hiddenPath), sees(bystander, otherPath), sees(bystander, "/members/"+author.ID.String())}
	}
	staff.Decide("hide_all", access.Profile, author.ID).OK()
	assert.Equal(t, []bool{false, false, false}, visible())
	assert.Equal(t, []moderation.Action{"restore_all"}, apptest.Items[moderation.LoggedDecision](staff, "/staff/decisions")[0].Undo)
	staff.Decide("restore_all", access.Profile, author.ID).OK()
	assert.Equal(t, []bool{false, true, true}, visible())
	staff.Decide("restore", access.Post, hiddenAlone).OK()
	assert.Equal(t, []bool{true, true, true}, visible())
	for _, logged := range apptest.Items[moderation.LoggedDecision](staff, "/staff/decisions") {
		assert.Empty(t, logged.Undo, logged.Action)
	}
}

func TestSuspensionSignsOutAtOnceAndShowsItsReason(t *testing.T) {
	t.Parallel()
	env := apptest.New(t)
	person, staff := env.Member(), env.Staff()
	staff.Decide("suspend", access.Profile, env.Owner().ID).Fails(http.StatusConflict, "cannot_suspend_staff")
	staff.Decide("suspend", access.Profile, env.Pending().ID).Fails(http.StatusNotFound, "not_found")
	device := JSON{"refreshToken": person.Tokens().RefreshToken}
	staff.Decide("suspend", access.Profile, person.ID).OK()
	person.Get("/me").Fails(http.StatusUnauthorized, "unauthorized")
	require.NoError(t, env.Auth.Sweep(t.Context()))
	env.Anonymous().Post("/auth/refresh", device).Fails(http.StatusUnauthorized, "suspended")

	tokens := apptest.As[auth.Tokens](env.Anonymous().Post("/auth/signin", JSON{"email": person.Email, "password": apptest.Password}))
	again := env.WithToken(tokens.AccessToken)
	assert.Equal(t, "Rule 2", apptest.As[member.Me](again.Get("/me")).RejectReason)
	again.Get("/posts").Fails(http.StatusForbidden, "forbidden")

	staff.Decide("reinstate", access.Profile, person.ID).OK()
	outcome, _ := lastWord(t, again)
	assert.Equal(t, notification.Reinstated, outcome)
	env.Anonymous().Post("/auth/refresh", device).Fails(http.StatusUnauthorized, "unauthorized")
	require.NoError(t, env.Auth.Sweep(t.Context()))
	assert.Zero(t, apptest.Scalar[int](env, "SELECT count(*) FROM suspended_sessions"))
}

func TestAPostThatMatchesTheWordListWaits(t *testing.T) {
	t.Parallel()
	env := apptest.New(t)
	author, bystander, staff := env.Member(), env.Member(), env.Owner()
	id, path := post(author, JSON{"text": "Get rich", "sendAnyway": true})
	author.Patch(path, JSON{"text": "Easy money", "sendAnyway": true}).OK()
	reports := onlyCase(t, staff).Reports
	require.Len(t, reports, 1)
	assert.Equal(t, []string{"word_list", "easy money", "Easy money"}, []string{string(reports[0].Reason), reports[0].Details, reports[0].Text})
	assert.False(t, sees(bystander, path))
	staff.Decide("dismiss", access.Post, id).OK()
	assert.True(t, sees(bystander, path))

	_, path = post(author, JSON{"text": "Get rich", "sendAnyway": true})
	author.Delete(path).OK()
	assert.Zero(t, staff.Badges(), "nothing is left to review")
}

func TestReportsHaveARateLimit(t *testing.T) {
	t.Parallel()
	env := apptest.New(t)
	reporter, target := env.Member(), env.Member()
	for range 60 {
		reporter.Report(access.Profile, target.ID).OK()
	}
	assert.Positive(t, reporter.Report(access.Profile, target.ID).Fails(http.StatusTooManyRequests, "rate_limited").RetryAfter)
}
