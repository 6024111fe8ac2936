package invitation_test

import (
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/charmap"
	"golang.org/x/text/encoding/unicode"

	"ttc/internal/apptest"
	"ttc/internal/feature/invitation"
	"ttc/internal/platform/sheet/sheettest"
)

type JSON = apptest.JSON

func TestMain(m *testing.M) { apptest.Main(m) }

func send(env *apptest.Env, ending string, file []byte) invitation.MemberImport {
	return apptest.As[invitation.MemberImport](env.Owner().Post("/staff/members/import"+ending, file))
}

// linesOf writes each finding as "line" or "line>other line".
func linesOf(report invitation.MemberImport) map[string]string {
	found := map[string]string{}
	for _, finding := range report.Findings {
		var lines []string
		for _, line := range finding.Lines {
			lines = append(lines, strings.TrimSuffix(fmt.Sprintf("%d>%d", line.Line, line.OtherLine), ">0"))
		}
		found[string(finding.Cause)] = strings.Join(lines, " ")
	}
	return found
}

func counts(env *apptest.Env) invitation.InvitationCounts {
	return apptest.As[invitation.InvitationCounts](env.Owner().Get("/staff/invitations/counts"))
}

func TestAPreviewNamesEachFaultByLineAndTheImportDoesAsItSaid(t *testing.T) {
	t.Parallel()
	env := apptest.New(t)
	env.Invite("Earlier,earlier@x.example")
	file := apptest.MemberList(
		"Bea,bea@x.example,ADA@x.example",
		"Ada,ada@x.example,"+env.Owner().Email,
		"Ada again,Ada@X.example",
		"Cy,cy@x.example,nobody@x.example",
		"Eve,eve@x.example,dan@x.example",
		"Dan,dan@x.example,cy@x.example",
		"Hal,hal@x.example,fay@x.example",
		"Fay,fay@x.example,gus@x.example",
		"Gus,gus@x.example,fay@x.example",
		"Ivy,ivy@x.example,ivy@x.example",
		"Jo,jo at x.example",
		",kim@x.example",
		"Lee,lee@x.example,kim@x.example",
		"Owner,"+env.Owner().Email+",bea@x.example",
		"Earlier,earlier@x.example",
		strings.Repeat("é", 61)+",max@x.example,earlier@x.example,Klingon",
		"Roux,Ned,ned@x.example,,fr",
		"Oz,oz@x.example,"+env.Pending().Email,
	)
	preview := send(env, "/preview", file)
	assert.Equal(t, map[string]string{
		"duplicate": "4>3", "unknown_sponsor": "5 19", "sponsor_left_out": "6>5 7>5 8>9 14>13", "sponsor_loop": "9>10 10>9 11>11",
		"bad_email": "12", "no_name": "13", "already_member": "15", "already_invited": "16", "shortened": "17", "unknown_language": "17", "extra_cells": "18",
	}, linesOf(preview))
	assert.Equal(t, []int{3, 15}, []int{preview.Invited, preview.Skipped})
	assert.EqualValues(t, 1, counts(env).Total)

	assert.Equal(t, preview, send(env, "", file))
	assert.Zero(t, send(env, "", file).Invited)
	assert.Equal(t, 8, send(env, "?withoutSponsor=true", file).Invited)
	for email, sponsor := range map[string]string{"bea": "Ada", "ada": env.Owner().Name, "max": "Earlier", "cy": "", "eve": "Dan", "fay": "", "hal": "Fay"} {
		assert.Equal(t, sponsor, env.Invitation(email+"@x.example").SponsorName, email)
	}
}

func TestAListIsReadAsPeopleSaveIt(t *testing.T) {
	t.Parallel()
	env := apptest.New(t)
	const french = "Équipe 2027\r\n\r\nPrénom;NOM;Nom du parrain;E-mail du parrain;Adresse e-mail;Langue\r\nZoé;Weiß;Ali;ali@x.example;zoe@x.example;Français\r\n;;\r\nAli;B;;-;ali@x.example;\r\n"
	windows, err := charmap.Windows1252.NewEncoder().String(french)
	require.NoError(t, err)
	wide, err := unicode.UTF16(unicode.LittleEndian, unicode.UseBOM).NewEncoder().String(strings.ReplaceAll(french, ";", "\t"))
	require.NoError(t, err)
	for name, file := range map[string]string{
		"French": "\uFEFF" + french, "Windows-1252": windows, "UTF-16": wide,
		"German":   "Vorname;Nachname;E-Mail-Adresse;Sponsor;Sprache\nZoé;Weiß; ZOE@x.example ;Ali <ali@x.example>;Französisch\nAli;B;mailto:ali@x.example;#N/A",
		"Italian":  "Nome,Cognome,Email,Email dello sponsor,Lingua\nZoé,Weiß,zoe@x.example,ali@x.example,fr-FR\nAli,B,ali@x.example",
		"Arabic":   "الاسم,البريد الإلكتروني للراعي,البريد الإلكتروني,اللغة\nZoé Weiß,ali@x.example,\u200ezoe@x.example,الفرنسية\nعلي,,ali@x.example",
		"programs": "displayName,email,sponsorEmail,language\nZoé  Weiß,zoe@x.example,ali@x.example,fr\nAli,ali@x.example,null,ar",
		"Excel": string(sheettest.Workbook(t, [][]any{{"Read me"}}, [][]any{
			{"Team"}, {}, {"Name", "Email", "Sponsor's email", "Language"}, {"Zoé\nWeiß", "zoe@x.example", "ali@x.example", "FR", nil, "call her"}, {"Ali", "ali@x.example"},
		})),
	} {
		report := send(env, "/preview", []byte(file))
		assert.Empty(t, report.Findings, name)
		require.Equal(t, 2, report.Invited, name)
		assert.Equal(t, invitation.ImportLine{Line: report.Sample[0].Line, Name: "Zoé Weiß", Email: "zoe@x.example", SponsorEmail: "ali@x.example", Language: "fr"}, report.Sample[0], name)
	}

	unread := send(env, "/preview", []byte("Name,Email,Brought by\nZoé,zoe@x.example,ali@x.example"))
	assert.Equal(t, []any{false, []string{"Brought by"}}, []any{unread.HasSponsors, unread.IgnoredColumns})
	env.Owner().Post("/staff/members/import", []byte("Name,Phone\nZoé,1")).Fails(422, "no_member_header")
	env.Owner().Post("/staff/members/import", apptest.MemberList("Ada,ada@x.example", `"Bea,bea@x.example`, "Cy,cy@x.example")).Invalid("line.3", "unclosed_quote")
	assert.Zero(t, counts(env).Total)
}

func TestImportsAtOnceInviteEachPersonOfALongChainOnce(t *testing.T) {
	t.Parallel()
	env := apptest.New(t)
	rows := []string{"Top,p2500@x.example," + env.Owner().Email}
	for i := range 2500 {
		rows = append(rows, fmt.Sprintf("Person,p%d@x.example,p%d@x.example", i, i+1))
	}
	invited := apptest.Parallel(3, func(int) int { return send(env, "", apptest.MemberList(rows...)).Invited })
	assert.ElementsMatch(t, []int{2501, 0, 0}, invited)
	assert.Equal(t, 2501, strings.Count(string(env.Owner().Get("/staff/invitations/export").Body), "/app/claim#"))
	assert.Equal(t, env.Owner().Name, apptest.As[JSON](env.Claim("p0@x.example").Get("/me"))["sponsorName"])
}
