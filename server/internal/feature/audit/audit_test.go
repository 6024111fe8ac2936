package audit_test

import (
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ttc/internal/apptest"
	"ttc/internal/feature/access"
	"ttc/internal/feature/audit"
	"ttc/internal/platform/page"
)

type JSON = apptest.JSON

func TestMain(m *testing.M) { apptest.Main(m) }

func logOf(env *apptest.Env) []audit.AuditEntry {
	return apptest.Items[audit.AuditEntry](env.Owner(), "/staff/audit")
}

func TestAnEntryNamesItsItemAlsoOnceThatIsDeleted(t *testing.T) {
	t.Parallel()
	env := apptest.New(t)
	id := uuid.NewString()
	env.Owner().Post("/staff/folders", JSON{"id": id, "name": "Scripts"}).OK()
	env.Owner().Patch("/staff/folders/"+id, JSON{"name": "Posters"}).OK()
	env.Owner().Delete("/staff/folders/" + id).OK()
	var told []string
	for _, entry := range logOf(env) {
		told = append(told, entry.Kind+" "+entry.Operation+" "+entry.Title)
	}
	assert.Equal(t, []string{"removal deleteFolder Posters", "change renameFolder Posters", "change createFolder Scripts"}, told)
}

func TestWhatStaffDoAsMembersAndWhatIsRefusedLeaveNoEntry(t *testing.T) {
	t.Parallel()
	env := apptest.New(t)
	env.Owner().Post("/tasks", JSON{"id": uuid.New(), "title": "Private"}).OK()
	env.Owner().Post("/posts", JSON{"id": uuid.New(), "text": "Hello"}).OK()
	env.Owner().Get("/contacts/export").OK()
	env.Owner().Post("/staff/members/import/preview", apptest.MemberList("Ada,ada@team.example")).OK()
	env.Owner().Post("/staff/members/"+uuid.NewString()+"/approve", nil).Fails(404, "not_found")
	assert.Empty(t, logOf(env))

	env.Owner().Post("/posts", JSON{"id": uuid.New(), "text": "To all", "pinned": true}).OK()
	assert.Equal(t, "createPost", logOf(env)[0].Operation)
}

func TestADecisionKeepsNoTextAndDoesNotNameTheSenderOfAMessage(t *testing.T) {
	t.Parallel()
	env := apptest.New(t)
	sender, reader := env.Staff(), env.Member()
	message := sender.Say(sender.ConversationWith(reader), "between us").ID
	reader.Report(access.Message, message).OK()
	env.Owner().Decide("dismiss", access.Message, message).OK()
	env.Owner().Decide("suspend", access.Profile, reader.ID).OK()

	log := logOf(env)
	assert.Equal(t, []string{"suspend", reader.Name, "dismiss"}, []string{log[0].Choice, log[0].Member.DisplayName, log[1].Choice})
	assert.Nil(t, log[1].Member)
	assert.NotRegexp(t, "between us|Rule 2", apptest.Scalar[string](env, "SELECT string_agg(e::text, ' ') FROM audit_entries e"))
}

func TestABatchGivesAnEntryForEachPersonThatItChanged(t *testing.T) {
	t.Parallel()
	env := apptest.New(t)
	suspended, ada, bea := env.Suspended(), env.Pending(), env.Pending()
	env.Owner().Post("/staff/members/approve", JSON{"ids": []any{suspended.ID, ada.ID, bea.ID}}).OK()
	log := logOf(env)
	require.Len(t, log, 3)
	assert.ElementsMatch(t, []string{ada.Name, bea.Name}, []string{log[0].Member.DisplayName, log[1].Member.DisplayName})
}

func TestOnePersonsEntriesArePagedAndOutliveThemWithoutTheirName(t *testing.T) {
	t.Parallel()
	env := apptest.New(t)
	env.Invite("Ada,ada@team.example")
	ada, other := env.Claim("ada@team.example"), env.Member()
	env.Owner().Put("/staff/members/"+ada.ID.String()+"/role", JSON{"role": "staff"}).OK()
	ada.Put("/staff/members/"+other.ID.String()+"/sponsor", JSON{"sponsorId": ada.ID}).OK()

	path := "/staff/audit?limit=2&memberId=" + ada.ID.String()
	first := apptest.As[page.Page[audit.AuditEntry]](env.Owner().Get(path))
	entries := slices.Concat(first.Items, apptest.Items[audit.AuditEntry](env.Owner(), path+"&cursor="+first.NextCursor))
	require.Len(t, entries, 3)
	assert.Equal(t, []string{ada.Name, "staff", "showInvitationLink"}, []string{entries[0].SponsorName, entries[1].Choice, entries[2].Operation})

	ada.Post("/account/delete", JSON{"password": apptest.Password}).OK()
	log := logOf(env)
	assert.Equal(t, []any{audit.AuditPerson{}, "", &audit.AuditPerson{}}, []any{log[0].Actor, log[0].SponsorName, log[1].Member})
}

func TestNoActionRunsWithoutItsEntryAndOneThatBreaksStaysUnconfirmed(t *testing.T) {
	t.Parallel()
	env := apptest.New(t)
	owner := env.Owner()
	env.Exec("ALTER TABLE folders ADD CHECK (name <> 'Broken')")
	owner.Post("/staff/folders", JSON{"id": uuid.New(), "name": "Broken"}).Fails(500, "internal")
	assert.False(t, logOf(env)[0].IsConfirmed)

	env.Exec("ALTER TABLE audit_entries ADD CHECK (false) NOT VALID")
	owner.Post("/staff/folders", JSON{"id": uuid.New(), "name": "Unseen"}).Fails(500, "internal")
	assert.Empty(t, apptest.Items[JSON](owner, "/folders"))
}
