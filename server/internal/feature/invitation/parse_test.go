package invitation

import (
	"testing"

	"github.com/stretchr/testify/require"

	"ttc/internal/platform/text"
)

func TestTheRightColumnsAreReadAmongLookAlikes(t *testing.T) {
	t.Parallel()
	for _, file := range []string{
		"Name,Email,Leader,Sponsor\nAda,ada@x.example,top@x.example,bea@x.example",
		"Name,Email,Leader's email,Sponsor's email\nAda,ada@x.example,top@x.example,bea@x.example",
		"Name,Email,Upline,Upline email\nAda,ada@x.example,Bea,bea@x.example",
		"Name,Email,Sponsor ID,Sponsor\nAda,ada@x.example,12,bea@x.example",
		"Name,Email verified,Email address,Sponsor\nAda,yes,ada@x.example,bea@x.example",
	} {
		l, err := parse([]byte(file), "en")
		require.NoError(t, err, file)
		require.Equal(t, "ada@x.example bea@x.example", l.people[0].email+" "+l.people[0].sponsorEmail, file)
	}
}

func FuzzAnyListGivesATreeOfDistinctPeople(f *testing.F) {
	f.Add([]byte("Nom;E-mail;Parrain\nAda;a@x.example;b@x.example\nBea;b@x.example;a@x.example\nCy;c@x.example;a@x.example\nDan;C@x.example"), true)
	f.Add([]byte("Name,Email,Sponsor\n,a@x.example\nBea,b@x.example,a@x.example\nAda,a@x.example"), false)
	f.Fuzz(func(t *testing.T, file []byte, withoutSponsor bool) {
		l, _ := parse(file, "en")
		l.plan(nil, withoutSponsor)
		seen := map[string]bool{}
		for _, p := range l.people {
			if p.fault != "" {
				continue
			}
			require.True(t, text.IsEmail(p.email) && !seen[p.email], p.email)
			seen[p.email] = true
			for steps, above := 0, p.above; above != nil; steps, above = steps+1, above.above {
				require.True(t, above.fault == "" && steps < len(l.people))
			}
		}
	})
}
