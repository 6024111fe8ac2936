package account_test

import (
	"io/fs"
	"maps"
	"os"
	"path/filepath"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ttc/internal/apptest"
)

// rule is what a deletion does to the rows that refer to the member, spelt as Postgres spells ON DELETE.
type rule string

const (
	deleted  rule = "c"
	nameless rule = "n"
	moved    rule = "a"
)

// references holds every foreign key to a profile, an account or a session.
var references = map[string]rule{
	"profiles.auth_uid": deleted, "profiles.sponsor_id": moved, "sessions.account_id": deleted,
	"suspended_sessions.account_id": deleted, "account_codes.account_id": deleted, "letters.account_id": deleted,
	"issued_codes.profile_id": deleted, "issued_codes.issuer_id": nameless,
	"uploads.owner_id":        nameless, // the sweep then erases all but the team's files
	"point_events.profile_id": deleted, "point_scores.profile_id": deleted, "point_slots.profile_id": deleted,
	"blocks.blocker_id": deleted, "blocks.blocked_id": deleted, "shunned_items.viewer_id": deleted,
	"notifications.profile_id": deleted, "notifications.actor_id": deleted,

	"enrollments.profile_id": deleted, "lesson_progress.profile_id": deleted, "quiz_attempts.profile_id": deleted,
	"assignments.profile_id": deleted, "assignments.graded_by": nameless,
	"certificates.profile_id": deleted, "reviews.profile_id": deleted, "watch_positions.profile_id": deleted,

	"posts.author_id": deleted, "likes.profile_id": deleted, "comments.author_id": deleted, "mentions.profile_id": deleted,
	"conversations.member_a": nameless, "conversations.member_b": nameless, "messages.sender_id": deleted, "messages.unread_by": nameless,
	"cases.author_id": deleted, "reports.reporter_id": nameless, "swept_items.member_id": deleted,
	"decisions.member_id": deleted, "decisions.staff_id": nameless,

	"tasks.owner_id": deleted, "tasks.assigned_by": nameless, "goals.owner_id": deleted, "contacts.owner_id": deleted,
	"events.created_by": nameless, "bookings.profile_id": deleted, "folders.created_by": nameless, "resources.created_by": nameless,

	"uplines.leader_id": deleted, "uplines.member_id": deleted, "downline_sizes.leader_id": deleted, "signals.member_id": deleted,
	"follow_notes.leader_id": deleted, "follow_notes.member_id": deleted,
	"recommendations.leader_id": deleted, "recommendations.member_id": deleted,

	"invitations.sponsor_id": moved, "audit_entries.actor_id": nameless, "audit_entries.member_id": nameless, "audit_entries.sponsor_id": nameless,

	"push_devices.session_id": deleted, "push_devices.profile_id": deleted, "push_preferences.profile_id": deleted,
}

const (
	goesWithItsRow = "can name the member or their items only in a row that cascades"
	neverAPerson   = "names no person and nothing of theirs"
	leadsNowhere   = "a waiting push holds only the ids of rows that cascade, and is dropped unsent without them"
)

// looseIDs holds every other uuid column that has no foreign key and is not a row's own id.
var looseIDs = map[string]string{
	"notifications.target_id": "notification.Forget", "notifications.source_id": "notification.Forget",
	"shunned_items.item_id": "access.Forget",
	"point_events.actor_id": "the trigger on likes", "point_events.cause_id": "points.Erase",
	"cases.item_id": goesWithItsRow, "decisions.item_id": goesWithItsRow, "swept_items.item_id": goesWithItsRow,
	"mentions.item_id": goesWithItsRow, "signals.subject_id": goesWithItsRow, "assignments.submission_ids": goesWithItsRow,
	"tasks.batch_id": neverAPerson, "events.series_id": neverAPerson,
	"pushes.session_id": leadsNowhere, "pushes.notification_id": leadsNowhere, "pushes.message_id": leadsNowhere,
}

func TestEveryColumnThatCanReferToAMemberHasARule(t *testing.T) {
	t.Parallel()
	env := apptest.New(t)
	const toPeople = `FROM pg_constraint c JOIN pg_attribute a ON a.attrelid = c.conrelid AND a.attnum = c.conkey[1]
		WHERE c.contype = 'f' AND c.confrelid::regclass::text IN ('profiles', 'accounts', 'sessions')`
	assert.Equal(t, references, apptest.Scalar[map[string]rule](env, "SELECT json_object_agg(c.conrelid::regclass || '.' || a.attname, c.confdeltype) "+toPeople))
	assert.Empty(t, apptest.Scalar[[]string](env, "SELECT array_agg(c.conrelid::regclass || '.' || a.attname) "+toPeople+
		" AND NOT EXISTS (SELECT FROM pg_index i WHERE i.indrelid = c.conrelid AND i.indkey[0] = a.attnum)"), "a deletion would read these whole")
	assert.ElementsMatch(t, slices.Collect(maps.Keys(looseIDs)), apptest.Scalar[[]string](env, `
		SELECT array_agg(t.relname || '.' || a.attname) FROM pg_class t JOIN pg_attribute a ON a.attrelid = t.oid
		WHERE t.relkind = 'r' AND t.relnamespace = 'public'::regnamespace AND a.atttypid IN ('uuid'::regtype, 'uuid[]'::regtype) AND a.attname <> 'id'
		  AND NOT EXISTS (SELECT FROM pg_constraint c WHERE c.contype = 'f' AND c.conrelid = t.oid AND a.attnum = ANY(c.conkey))`))
}

// everything is each table and each file or folder of the server as text, by its name.
func (l *life) everything(t *testing.T) map[string]string {
	all := map[string]string{}
	for _, table := range apptest.Scalar[[]string](l.Env, "SELECT array_agg(tablename::text) FROM pg_tables WHERE schemaname = 'public'") {
		all[table] = apptest.Scalar[string](l.Env, "SELECT coalesce(string_agg(t::text, ' '), '') FROM "+table+" t")
	}
	require.NoError(t, filepath.WalkDir(l.FilesDir, func(path string, _ fs.DirEntry, err error) error {
		content, _ := os.ReadFile(path) // a folder has none
		all[path] = path + " " + string(content)
		return err
	}))
	return all
}

// placesOf looks for needle in all but two things. Other members' own words stay theirs. And the key of a file that was
// made for the team holds its uploader's id, which is random and leads nowhere once this search finds it nowhere else.
func (l *life) placesOf(all map[string]string, needle string) (places []string) {
	exceptions := []string{"hello @" + strings.ToLower(leaverName), ""}
	for _, key := range l.teamFiles {
		exceptions = append(exceptions, filepath.Dir(key), "")
	}
	for place, content := range all {
		if strings.Contains(strings.NewReplacer(exceptions...).Replace(strings.ToLower(content)), strings.ToLower(needle)) {
			places = append(places, place)
		}
	}
	return places
}

func TestNothingOfADeletedMemberIsLeftInAnyTableOrFile(t *testing.T) {
	t.Parallel()
	l := newLife(t)
	ids := apptest.Scalar[[]uuid.UUID](l.Env, `SELECT ARRAY[p.id, p.auth_uid] || ARRAY(SELECT id FROM sessions WHERE account_id = p.auth_uid) FROM profiles p WHERE p.id = $1`, l.leaver.ID)
	for reference := range references {
		table, column, _ := strings.Cut(reference, ".")
		assert.True(t, apptest.Scalar[bool](l.Env, "SELECT EXISTS (SELECT FROM "+table+" WHERE "+column+" = ANY($1))", ids), "give the leaver a row in %s", reference)
	}
	needles := slices.Concat([]string{"zebulon", "quince", leaverEmail, pushToken, field(l.leaver.Get("/me"), "sponsorCode").(string)}, l.personalFiles)
	for _, id := range slices.Concat(ids[:2], l.items, apptest.Scalar[[]uuid.UUID](l.Env, "SELECT array_agg(id) FROM cases WHERE author_id = $1", l.leaver.ID)) {
		needles = append(needles, id.String())
	}
	before := l.everything(t)

	l.leaver.Post("/account/delete", withPassword).OK()
	for range 2 { // the files, and then their folders
		require.NoError(t, l.Chores.RunOnce(t.Context()))
	}
	after := l.everything(t)
	for _, needle := range needles {
		assert.NotEmpty(t, l.placesOf(before, needle), "%s was there", needle)
		assert.Empty(t, l.placesOf(after, needle), "%s is left", needle)
	}
}
