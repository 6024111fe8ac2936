package contact

import (
	"fmt"
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/unicode"

	"ttc/internal/platform/fault"
)

func vcard(lines ...string) string {
	return "BEGIN:VCARD\r\n" + strings.Join(lines, "\r\n") + "\r\nEND:VCARD\r\n"
}

func utf16(s string) string {
	encoded, _ := unicode.UTF16(unicode.LittleEndian, unicode.UseBOM).NewEncoder().String(s)
	return encoded
}

// Each file holds one contact, written here as name|phone|note.
var files = []struct{ about, file, expected string }{
	{"Excel in French", "\uFEFFNom;Téléphone\r\n\"Dupont; Zoé\";0612345678\r\n", "Dupont; Zoé|0612345678|"},
	{"Windows-1252", "Nom;T\xe9l\xe9phone\nZo\xe9 C\x9cur;0612345678", "Zoé Cœur|0612345678|"},
	{"a late accent", "Name,Phone\n" + strings.Repeat(",\n", 9000) + "Zo\xe9,1", "Zoé|1|"},
	{"Unicode text", utf16("الإسم\tرقم الهاتف\r\nأحمد\t٠٦١٢\r\n"), "أحمد|0612|"},
	{"an old Mac", "NAME,PHONE\rAda,1\r", "Ada|1|"},
	{"titles", "sep=;\nContacts;;\nPhone list, 2027\n;;\nName;Phone;\n\nAda;1;\nName;Phone;\n", "Ada|1|"},
	{"French parts", "NOM,Prenom,Tél. fixe,Portable,E-mail\nRoux,Léa,01 99,06 11,lea@team.example", "Léa Roux|06 11|01 99\nlea@team.example"},
	{"German parts", "Name;Vorname;Handy;Bemerkung\nWeiß;Jonas;0171 1;\"Zwei\nZeilen\"", "Jonas Weiß|0171 1|Zwei\nZeilen"},
	{"Italian parts", "Nome;Cognome;Numero di telefono\nGiulia;Conti;347", "Giulia Conti|347|"},
	{"Arabic parts", "الاسم,اللقب,الجوال\nليلى,حدّاد,055", "ليلى حدّاد|055|"},
	{"Google", "First Name,Last Name,Phonetic First Name,Phone 1 - Label,Phone 1 - Value\nAda,King,Ay,Mobile,11 ::: 22", "Ada King|11|22"},
	{"Outlook", "First Name,Company,Business Fax,Business Phone,Mobile Phone,E-mail Type\nAda,Mills,33,22,11,SMTP", "Ada|11|22\n33\nMills"},
	{"Google's labels", "Name,Phone 1 - Type,Phone 1 - Value,Phone 2 - Type,Phone 2 - Value,Phone 3 - Type,Phone 3 - Value\nAda,Home Fax,33,Pager,22,* Mobile,11", "Ada|11|22\n33"},
	{"numbered rows", "Numéro;Nom;Téléphone\n1;Ada;0611", "Ada|0611|"},
	{"a plain number", "Nom;Numéro\nAda;0611", "Ada|0611|"},
	{"words for numbers", "Name,Mobile,Phone,WhatsApp\nAda,N/A,0611,yes", "Ada|0611|WhatsApp: yes"},
	{"someone else's number", "Nom;Téléphone;Portable du parrain\nAda;;0611", "Ada||"},
	{"two programs", "Name,Phone,Note\nZoé,1,Caf\xe9", "Zoé|1|Café"},
	{"a vague column", "Contact,First name,Last name\nby mail,Ada,King", "Ada King||"},
	{"clients", "Cliente;Cellulare\nGiulia;347", "Giulia|347|"},
	{"one column", "Name\nDupont, Zoé", "Dupont, Zoé||"},
	{"a number alone", "Phone\n0612345678", "0612345678|0612345678|"},
	{"kept zeros", "Name,Phone,Phone 2,Phone 3\nAda,\"=\"\"0611\"\"\",'06 22,33612345678.0", "Ada|0611|06 22\n33612345678"},
	{"typed by hand", "Name, Phone\nJean \"JP\" Roux, \"06, 11\"", `Jean "JP" Roux|06, 11|`},
	{"Android", vcard("VERSION:2.1", "FN;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:Zo=C3=  ", "=A9 =D8=A3=", "", "TEL;CELL:11", "TEL;HOME:22", "TEL;WORK:1-1",
		"PHOTO;ENCODING=BASE64;JPEG:AAAA", " BBBB==", ""), "Zoé أ|11|22"},
	{"a named character set", vcard("VERSION:2.1", "N;CHARSET=windows-1256;QUOTED-PRINTABLE:;=C3=CD=E3=CF", `NOTE:C:\new`, " line"), `أحمد||C:\new line`},
	{"Outlook's vCard", vcard("VERSION:2.1", "N:M\xfcller;Eva;;Dr.", "TEL;WORK;FAX:22", "TEL;VOICE:11", "AGENT:", vcard("FN:Other", "TEL:99")), "Dr. Eva Müller|11|22"},
	{"iPhone", vcard("VERSION:3.0", `N:Roux\;Martin;Léa;;;`, "item1.TEL;type=pref:\u202a+33 6\u202c", `NOTE:a\, b\nZo`+"\xc3", " \xa9"), "Léa Roux;Martin|+33 6|a, b\nZoé"},
	{"a company", vcard("VERSION:3.0", "N:;;;;", "FN:", "ORG:Mills;Sales"), "Mills||"},
	{"version 4", utf16("\n" + strings.ToLower(vcard("VERSION:4.0", "FN:Ada", `TEL;VALUE=uri;LABEL="a:b":tel:+1-555`))), "ada|+1-555|"},
}

func TestFilesAsPeopleSaveThem(t *testing.T) {
	t.Parallel()
	for _, f := range files {
		list, err := parse([]byte(f.file))
		if assert.NoError(t, err, f.about) && assert.Len(t, list.entries, 1, f.about) {
			e := list.entries[0]
			assert.Equal(t, f.expected, e.Name+"|"+e.Phone+"|"+e.Note, f.about)
			assert.Empty(t, e.causes, f.about)
		}
	}
}

func TestWhatCannotBeTakenAsItStandsIsKeptAndReported(t *testing.T) {
	t.Parallel()
	long := strings.Repeat("é", 61)
	list, err := parse(fmt.Appendf(nil, "Name,Phone,Fax,Status,Next contact,Note\nAda,,,Hot,03/10/2027\n%s\nBea,1,2,,,%s", long, strings.Repeat("x", 2000)))
	require.NoError(t, err)
	require.Equal(t, []Cause{UnknownStatus, UnclearDate}, list.entries[0].causes)
	require.Equal(t, ContactFields{Name: "Ada", Note: "Status: Hot\nNext contact: 03/10/2027"}, list.entries[0].ContactFields)
	require.Equal(t, ContactFields{Name: long[:118] + "…", Note: long}, list.entries[1].ContactFields)
	require.Equal(t, "2\n"+strings.Repeat("x", 1997)+"…", list.entries[2].Note)
	require.Equal(t, [][]Cause{{Shortened}, {Shortened}}, [][]Cause{list.entries[1].causes, list.entries[2].causes})
}

// FuzzParse checks that any file is refused with a known fault, or gives contacts that can be stored and edited.
func FuzzParse(f *testing.F) {
	for _, seed := range files {
		f.Add([]byte(seed.file[:min(len(seed.file), 400)]))
	}
	f.Fuzz(func(t *testing.T, file []byte) {
		list, err := parse(file)
		if err != nil {
			require.IsType(t, &fault.Error{}, err)
		}
		for _, e := range list.entries {
			require.Positive(t, e.line)
			require.True(t, e.Name != "" || e.isSkipped())
			for limit, value := range map[int]string{maxName: e.Name, maxPhone: e.Phone, maxNote: e.Note} {
				require.True(t, utf8.ValidString(value) && !strings.Contains(value, "\x00"), "%q", value)
				require.LessOrEqual(t, utf8.RuneCountInString(value), limit)
			}
		}
	})
}
