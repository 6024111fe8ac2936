package contact_test

import (
	"fmt"
	"net/url"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ttc/internal/apptest"
	"ttc/internal/feature/contact"
	"ttc/internal/platform/page"
)

type JSON = apptest.JSON

func TestMain(m *testing.M) { apptest.Main(m) }

func add(who *apptest.Client, fields JSON) contact.Contact {
	fields["id"] = uuid.New()
	return apptest.As[contact.Contact](who.Post("/contacts", fields))
}

// walk reads every page of a list, and calls between after each.
func walk(who *apptest.Client, path string, between ...func()) (all []contact.Contact) {
	for cursor := ""; ; {
		next := apptest.As[page.Page[contact.Contact]](who.Get(path + "&cursor=" + cursor))
		all = append(all, next.Items...)
		if cursor = next.NextCursor; cursor == "" {
			return all
		}
		for _, change := range between {
			change()
		}
	}
}

func names(contacts []contact.Contact) (all []string) {
	for _, c := range contacts {
		all = append(all, c.Name)
	}
	return all
}

func TestEditingRepeatsAndUndo(t *testing.T) {
	t.Parallel()
	me := apptest.New(t).Member()
	me.Post("/contacts", JSON{"id": uuid.New(), "name": " "}).Invalid("name", "required")
	me.Post("/contacts", JSON{"id": uuid.New(), "name": strings.Repeat("😀", 61)}).Invalid("name", "too_long")
	me.Post("/contacts", JSON{"id": uuid.New(), "name": "Zoé", "note": strings.Repeat("😀", 2001)}).Invalid("note", "too_long")
	me.Post("/contacts", JSON{"id": uuid.New(), "name": "Zoé", "status": "won"}).Invalid("status", "bad_value")

	first := add(me, JSON{"name": "Zoé", "phone": "٠٦١٢ ٣٤"})
	require.Equal(t, "0612 34", first.Phone)
	require.Equal(t, contact.Fresh, first.Status)
	require.Equal(t, first, apptest.As[contact.Contact](me.Post("/contacts", JSON{"id": first.ID, "name": "Again"})))

	path := "/contacts/" + first.ID.String()
	edited := apptest.As[contact.Contact](me.Put(path, JSON{"name": "Zoé R.", "note": "Met", "status": "in_touch", "nextContactAt": "2027-03-10"}))
	require.Equal(t, contact.ContactFields{Name: "Zoé R.", Note: "Met", NextContactAt: "2027-03-10"}, edited.ContactFields)
	require.Empty(t, walk(me, "/contacts?q=0612"))
	me.Delete(path).OK()
	me.Get(path).Fails(404, "not_found")
	me.Post("/contacts", edited).OK()
	require.Equal(t, []contact.Contact{edited}, walk(me, "/contacts?"))
}

func TestNeitherSponsorNorStaffFindAMembersContacts(t *testing.T) {
	t.Parallel()
	env := apptest.New(t)
	leader := env.Member()
	me := env.Member(JSON{"sponsorCode": apptest.As[JSON](leader.Get("/me"))["sponsorCode"]})
	secret := add(me, JSON{"name": "Secret", "phone": "0612345678", "nextContactAt": "2027-03-10"})
	for _, other := range []*apptest.Client{leader, env.Staff(), env.Owner()} {
		for _, path := range []string{"/contacts", "/contacts?q=secret", "/contacts?q=0612", "/contacts/due?today=2027-03-10", "/contacts/export"} {
			require.Contains(t, string(me.Get(path).Body), "Secret")
			require.NotContains(t, string(other.Get(path).OK().Body), "Secret")
		}
		other.Get("/contacts/"+secret.ID.String()).Fails(404, "not_found")
		other.Post("/contacts", JSON{"id": secret.ID, "name": "Mine"}).Fails(409, "conflict")
		require.Equal(t, 1, upload(other, "Name,Phone\nSecret,0612345678").Added, "a duplicate would give the contact away")
	}
	require.Equal(t, []contact.Contact{secret}, walk(me, "/contacts?"))
}

func TestSearch(t *testing.T) {
	t.Parallel()
	me := apptest.New(t).Member()
	add(me, JSON{"name": "Hélène Weiß", "phone": "06 12 34 56 78", "status": "follow_up"})
	add(me, JSON{"name": "أحمد", "phone": "+212 7-55.44.33.22", "note": "Wants 10% off\nOffice: (01) 99 88 77"})
	add(me, JSON{"name": "مُحَمَّد", "note": "Friend of Hélène"})
	for typed, expected := range map[string][]string{
		"helene": {"Hélène Weiß", "مُحَمَّد"}, "WEISS hel": {"Hélène Weiß"}, "احمد": {"أحمد"}, "محمد": {"مُحَمَّد"},
		"%": {"أحمد"}, "_": nil, `\`: nil, "nobody 6": nil,
		"0612": {"Hélène Weiß"}, "06": {"Hélène Weiß"}, "٣٤٥٦": {"Hélène Weiß"}, "+33 6 12 34 56 78": {"Hélène Weiß"},
		"0755443322": {"أحمد"}, "07 55 44": {"أحمد"}, "+212": {"أحمد"}, "998877": {"أحمد"},
	} {
		assert.Equal(t, expected, names(walk(me, "/contacts?limit=1&q="+url.QueryEscape(typed))), typed)
	}
	require.Equal(t, []string{"Hélène Weiß"}, names(walk(me, "/contacts?status=follow_up")))
	require.Equal(t, []string{"مُحَمَّد"}, names(walk(me, "/contacts?status=new&q=helene")))
}

func TestPagesStayRightWhileContactsComeAndGo(t *testing.T) {
	t.Parallel()
	me := apptest.New(t).Member()
	expected := []string{"Bea", "Bea", "Bea", "Élodie", "emma", "Zoé", strings.Repeat("ﷺ", 60), strings.Repeat("😀", 60), strings.Repeat("😀", 60)}
	for i := range expected {
		add(me, JSON{"name": expected[len(expected)-1-i]})
	}
	require.Equal(t, expected, names(walk(me, "/contacts?limit=2", func() { add(me, JSON{"name": "Ada"}) })))

	first := apptest.As[page.Page[contact.Contact]](me.Get("/contacts?limit=1&q=bea"))
	me.Delete("/contacts/" + first.Items[0].ID.String()).OK()
	require.Len(t, apptest.As[page.Page[contact.Contact]](me.Get("/contacts?q=bea&cursor="+first.NextCursor)).Items, 2)
	for _, cursor := range []string{"!", "AAAA", strings.Repeat("A", 30), strings.Repeat("_", 32)} {
		me.Get("/contacts?cursor="+cursor).Invalid("cursor", "bad_value")
	}
}

func TestDue(t *testing.T) {
	t.Parallel()
	env := apptest.New(t)
	me := env.Member()
	add(me, JSON{"name": "Undated"})
	for _, day := range []int{11, 10, 2, 10, 1} {
		add(me, JSON{"name": fmt.Sprint(day), "nextContactAt": fmt.Sprintf("2027-03-%02d", day)})
	}
	require.Equal(t, []string{"1", "2", "10", "10"}, names(walk(me, "/contacts/due?today=2027-03-10&limit=1")))
	me.Get("/contacts/due?today=soon").Invalid("today", "bad_value")
	for limit, expected := range map[int32][]string{2: {"1", "2"}, 9: {"1", "2", "10", "10"}} {
		due, err := env.Contacts.Due(t.Context(), me.ID, "2027-03-10", limit)
		require.NoError(t, err)
		require.Equal(t, expected, names(due.Items))
		require.Equal(t, 4, due.DueCount)
	}
}
