package invitation

import (
	"testing"

	"github.com/stretchr/testify/require"

	"ttc/internal/platform/text"
)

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
