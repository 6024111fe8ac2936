package contact_test

import (
	"archive/zip"
	"bytes"
	"fmt"
	"io"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ttc/internal/apptest"
	"ttc/internal/feature/contact"
	"ttc/internal/platform/api"
	"ttc/internal/platform/sheet/sheettest"
)

func send(who *apptest.Client, file string) *apptest.Response {
	return who.Do(http.MethodPost, "/contacts/import", []byte(file), "Content-Type", "text/csv")
}

func upload(who *apptest.Client, file string) contact.ContactImport {
	return apptest.As[contact.ContactImport](send(who, file))
}

func TestAnImportSaysWhatItAddedAndSkipped(t *testing.T) {
	t.Parallel()
	me := apptest.New(t).Member()
	add(me, JSON{"name": "Léa Roux", "phone": "+33 6 98 76 54 32"})
	file := "Mes contacts\n\nNom;Téléphone;Ville;Note\n" +
		"\"Dupont; Zoé\";0612345678\n" +
		"léa  roux;06 98 76 54 32\n" +
		"---;;Nantes\n" +
		"\"Dupont; Zoé\";06 12 34 56 78\n" +
		"Marc;3,36123E+10\n" +
		"Martin; Paul;0611111111;Lyon;Ami\n" +
		"Sam;;;Du club\nSam;;;Du marché\n"
	require.Equal(t, contact.ContactImport{Added: 3, Skipped: 5, IgnoredColumns: []string{"Ville"}, Remarks: []contact.ImportRemark{
		{Line: 6, Name: "---", Cause: contact.NoNameOrPhone, Skipped: true},
		{Line: 8, Name: "Marc", Cause: contact.RoundedPhone, Skipped: true},
		{Line: 9, Name: "Martin", Cause: contact.ExtraCells, Skipped: true},
		{Line: 5, Name: "léa roux", Cause: contact.Duplicate, Skipped: true},
		{Line: 7, Name: "Dupont; Zoé", Cause: contact.Duplicate, Skipped: true},
	}}, upload(me, file))

	zoe := walk(me, "/contacts?q=zoe")[0]
	require.Equal(t, "0612345678", zoe.Phone)
	me.Put("/contacts/"+zoe.ID.String(), JSON{"name": "Zoé", "phone": "0700000000"}).OK()
	require.Zero(t, upload(me, file).Added, "importing twice adds nothing, also after an edit")
	require.Len(t, walk(me, "/contacts?"), 4)
}

func numbered(rows int) string {
	var file strings.Builder
	file.WriteString("Name,Phone\n")
	for i := range rows {
		fmt.Fprintf(&file, "Person %d,06%08d\n", i, i)
	}
	return file.String()
}

func TestImportsAtOnceAddEachContactOnceAndAllAreExported(t *testing.T) {
	t.Parallel()
	me := apptest.New(t).Member()
	added := 0
	for _, result := range apptest.Parallel(4, func(int) contact.ContactImport { return upload(me, numbered(4000)) }) {
		added += result.Added
		require.Equal(t, result.Skipped, len(result.Remarks)+result.MoreRemarks)
		require.LessOrEqual(t, len(result.Remarks), 200)
	}
	require.Equal(t, 4000, added)
	require.Equal(t, 4001, bytes.Count(me.Get("/contacts/export").OK().Body, []byte("\r\n")))
}

func TestAnExcelFileImportsAsItsCSVWould(t *testing.T) {
	t.Parallel()
	me := apptest.New(t).Member()
	send(me, string(sheettest.Workbook(t, [][]any{{"Prénom", "Nom", "Téléphone", "Note"}, {"Zoé", "Dupont", "0612345678", "Marché\nsamedi"}}))).OK()
	added := apptest.Items[apptest.JSON](me, "/contacts")[0]
	require.Equal(t, []any{"Zoé Dupont", "0612345678", "Marché\nsamedi"}, []any{added["name"], added["phone"], added["note"]})
}

func TestARefusedFileAddsNothing(t *testing.T) {
	t.Parallel()
	env := apptest.New(t)
	me := env.Member()
	var workbook bytes.Buffer
	archive := zip.NewWriter(&workbook)
	for _, name := range []string{"[Content_Types].xml", "xl/workbook.xml"} {
		_, err := archive.Create(name)
		require.NoError(t, err)
	}
	require.NoError(t, archive.Close())

	send(me, workbook.String()).Fails(415, "workbook")
	send(me, string(apptest.JPEG(9, 9))).Fails(415, "not_text")
	send(me, "").Fails(422, "empty_file")
	send(me, "Zoé;0612345678\nLéa;Mobile;0698765432").Fails(422, "no_header")
	send(me, "Qui;Téléphone\nZoé;0612345678").Fails(422, "no_header")
	send(me, "Name,Phone\nAda,1\n\"Bea,2\nCy,3\n").Invalid("line.3", "unclosed_quote")
	send(me, "BEGIN:VCARD\nFN:Ada\nEND:VCARD\nBEGIN:VCARD\nFN:Bea").Invalid("line.4", "unfinished_card")
	send(me, numbered(100_001)).Fails(413, "too_many_rows")
	send(me, strings.Repeat("BEGIN:VCARD\nEND:VCARD\n", 100_001)).Fails(413, "too_many_rows")

	tooLarge := strings.Repeat("\n", 20<<20+1)
	send(me, tooLarge[1:]).Fails(422, "empty_file")
	for _, body := range []io.Reader{strings.NewReader(tooLarge), io.MultiReader(strings.NewReader(tooLarge))} { // with and without a length
		request, answer := httptest.NewRequest(http.MethodPost, "/contacts/import", body), httptest.NewRecorder()
		request.Header.Set("Authorization", "Bearer "+me.Tokens().AccessToken)
		env.Handler.ServeHTTP(answer, request)
		require.Equal(t, 413, answer.Code)
	}
	require.Empty(t, walk(me, "/contacts?"))

	env.Exec(`INSERT INTO contacts (id, owner_id, name, phone, note, status, numbers, identity, first_identity)
		SELECT gen_random_uuid(), $1, '', '', '', 'new', '', 0, 0 FROM generate_series(1, 99999)`, me.ID)
	send(me, numbered(2)).Fails(409, "contacts_full")
	require.Equal(t, 1, upload(me, numbered(1)).Added)
}

func TestImportsAreRateLimited(t *testing.T) {
	t.Parallel()
	me := apptest.New(t).Member()
	for range 20 {
		upload(me, numbered(1))
	}
	require.Positive(t, send(me, numbered(1)).Fails(429, "rate_limited").RetryAfter)
}

func TestAnExportIsSafeAndImportsBackInEveryLanguage(t *testing.T) {
	t.Parallel()
	env := apptest.New(t)
	withoutIDs := func(who *apptest.Client) []contact.Contact {
		all := walk(who, "/contacts?")
		for i := range all {
			all[i].ID = uuid.Nil
		}
		return all
	}
	for _, language := range api.Languages {
		me, next := env.Member(JSON{"language": language}), env.Member()
		add(me, JSON{"name": "=1+1", "phone": "+33 6 12 34 56 78", "note": "@home;=2+2\n- one, \"two\"", "status": "follow_up", "nextContactAt": "2027-03-10"})
		add(me, JSON{"name": "Dupont; Zoé", "phone": "0612345678", "note": "'=quoted", "status": "in_touch"})
		add(me, JSON{"name": "عبد الله"})
		file := me.Get("/contacts/export").OK()
		require.Equal(t, "text/csv; charset=utf-8", file.Header.Get("Content-Type"))
		if language == "fr" {
			require.Equal(t, "\uFEFFNom;Téléphone;Note;Statut;Prochain contact\r\n"+
				"'=1+1;'+33 6 12 34 56 78;\"'@home;'=2+2\r\n'- one, \"\"two\"\"\";À relancer;2027-03-10\r\n"+
				"\"Dupont; Zoé\";'0612345678;''=quoted;En contact;\r\n"+
				"عبد الله;;;Nouveau;\r\n", string(file.Body))
		}
		require.Empty(t, upload(next, string(file.Body)).Remarks)
		require.Equal(t, withoutIDs(me), withoutIDs(next), language)
		require.Zero(t, upload(me, string(file.Body)).Added)
	}
}
