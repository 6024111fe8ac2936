package roster_test

import (
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ttc/internal/apptest"
	"ttc/internal/feature/invitation"
	"ttc/internal/feature/roster"
	"ttc/internal/platform/page"
)

type JSON = apptest.JSON

func TestMain(m *testing.M) { apptest.Main(m) }

func named(name, email string) JSON { return JSON{"displayName": name, "email": email} }

func pathOf(person *apptest.Client) string { return "/staff/members/" + person.ID.String() }

func TestStaffFindAnyoneByNameOrEmail(t *testing.T) {
	t.Parallel()
	env := apptest.New(t)
	env.Owner().Patch("/me", JSON{"displayName": "Nadia"}).OK()
	staff := env.Staff(named("Karim", "k@team.example"))
	env.Recruit(staff, named("Hélène Weiß", "h_w-75@post.example")).Block(staff)
	env.Pending(named("أحمد منصور", "hxw-75@post.example"))
	env.Suspend(env.Member(named("Bob Weiss", "bob@team.example")))

	for query, expected := range map[string]string{
		"":                                "Bob Weiss,Hélène Weiß,Karim,Nadia,أحمد منصور",
		"q=weiss":                         "Bob Weiss,Hélène Weiß",
		"q=we":                            "Bob Weiss,Hélène Weiß",
		"q=weiss+helene":                  "Hélène Weiß",
		"q=" + url.QueryEscape("احمد"):    "أحمد منصور",
		"q=H_W-75":                        "Hélène Weiß",
		"q=@post.example":                 "Hélène Weiß,أحمد منصور",
		"q=.example":                      "Bob Weiss,Hélène Weiß,Karim,Nadia,أحمد منصور",
		"q=@team.example":                 "Bob Weiss,Karim,Nadia",
		"q=%25%25%25":                     "",
		"show=staff":                      "Karim,Nadia",
		"show=no_sponsor":                 "Karim",
		"show=pending":                    "أحمد منصور",
		"show=suspended":                  "Bob Weiss",
		"show=suspended&q=weiss":          "Bob Weiss",
		"show=no_sponsor&q=@team.example": "Karim",
	} {
		var names []string
		for cursor := ""; ; {
			found := apptest.As[page.Page[roster.Account]](staff.Get("/staff/members?limit=2&cursor=" + cursor + "&" + query))
			for _, account := range found.Items {
				names = append(names, account.DisplayName)
			}
			if cursor = found.NextCursor; cursor == "" {
				break
			}
		}
		assert.Equal(t, expected, strings.Join(names, ","), query)
	}
}

func TestTheOwnerGrantsAndRemovesStaffWithEffectAtOnce(t *testing.T) {
	t.Parallel()
	env := apptest.New(t)
	staff := env.Staff()
	staff.Get("/staff/members").OK()
	env.Owner().Put(pathOf(staff)+"/role", JSON{"role": "member"}).OK()
	staff.Get("/staff/members").Fails(403, "forbidden")

	env.Owner().Put(pathOf(env.Owner())+"/role", JSON{"role": "member"}).Fails(409, "conflict")
	env.Owner().Put(pathOf(env.Pending())+"/role", JSON{"role": "staff"}).Fails(409, "conflict")
	env.Owner().Put(pathOf(env.Suspended())+"/role", JSON{"role": "staff"}).Fails(409, "conflict")
	env.Owner().Put("/staff/members/"+uuid.NewString()+"/role", JSON{"role": "staff"}).Fails(404, "not_found")
}

func TestEndingSignInsStopsTokensAtOnceAndOnlyTheOwnerDoesItToStaff(t *testing.T) {
	t.Parallel()
	env := apptest.New(t)
	staff, member := env.Staff(), env.Member()
	credentials := JSON{"email": member.Email, "password": apptest.Password}
	env.Anonymous().Post("/auth/signin", credentials).OK()
	signIns := func() int64 { return apptest.As[roster.AccountDetails](staff.Get(pathOf(member))).SignIns }
	require.EqualValues(t, 2, signIns())

	staff.Delete(pathOf(member) + "/sign-ins").OK()
	member.Get("/me").Fails(401, "unauthorized")
	assert.Zero(t, signIns())
	env.Anonymous().Post("/auth/signin", credentials).OK()

	staff.Delete(pathOf(env.Owner())+"/sign-ins").Fails(403, "forbidden")
	env.Owner().Delete(pathOf(staff) + "/sign-ins").OK()
	staff.Get("/me").Fails(401, "unauthorized")
}

func TestTheExportHoldsProgressAsTextAndImportsOnAnotherServer(t *testing.T) {
	t.Parallel()
	env := apptest.New(t)
	env.Clock.Set(time.Date(2027, 3, 31, 22, 30, 0, 0, time.UTC))
	owner := env.Owner()
	owner.Patch("/me", JSON{"displayName": "Nadia", "language": "fr"}).OK()
	member := env.Recruit(owner, named("=Ada; 1+1", "ada@team.example"))
	env.Pending()
	course, lessons := uuid.NewString(), []string{uuid.NewString(), uuid.NewString(), uuid.NewString()}
	owner.Post("/staff/courses", JSON{"id": course, "title": "Débuter"}).OK()
	for _, id := range lessons {
		owner.Post("/staff/courses/"+course+"/lessons", JSON{"id": id, "title": "Leçon"}).OK()
		owner.Post("/staff/lessons/"+id+"/publish", nil).OK()
	}
	owner.Post("/staff/courses/"+course+"/publish", nil).OK()
	for _, id := range lessons[:2] {
		member.Post("/lessons/"+id+"/complete", nil).OK()
	}
	member.Get("/me").OK()

	assert.Equal(t, "\uFEFFNom;E-mail;E-mail du parrain;Langue;Statut;Membre depuis;Dernière activité;Points;Certificats;Progression (%);Débuter (%)\r\n"+
		`"'=Ada; 1+1";ada@team.example;`+owner.Email+";en;Membre;2027-04-01;2027-04-01;20;0;66;66\r\n"+
		"Nadia;"+owner.Email+";;fr;Responsable;2027-04-01;;0;0;0;0\r\n", string(owner.Get("/staff/members/export").OK().Body))
	details := apptest.As[roster.AccountDetails](owner.Get(pathOf(member)))
	assert.Equal(t, []any{66, int32(20), "Nadia"}, []any{details.Progress, details.Points, details.SponsorName})

	elsewhere := apptest.New(t).Owner()
	for _, language := range []string{"fr", "en", "de", "it", "ar"} {
		owner.Patch("/me", JSON{"language": language}).OK()
		report := apptest.As[invitation.MemberImport](elsewhere.Post("/staff/members/import/preview", owner.Get("/staff/members/export").Body))
		assert.Equal(t, invitation.ImportLine{Line: 2, Name: "=Ada; 1+1", Email: member.Email, SponsorEmail: owner.Email, Language: "en"}, report.Sample[0], language)
		assert.EqualValues(t, language, report.Sample[1].Language)
	}
}
