package app_test

import (
	"maps"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ttc/internal/apptest"
	"ttc/internal/feature/audit"
	"ttc/internal/feature/invitation"
)

func (s scene) invitation() invitation.Invitation {
	email := uuid.NewString() + "@team.example"
	s.Invite("Invited Person," + email)
	return s.Invitation(email)
}

var oneToInvite = apptest.MemberList("Ada Lovelace,ada@team.example")

var adminCalls = callTable{
	"searchAccounts":   func(scene) call { return call{expected: staff} },
	"exportMembers":    func(scene) call { return call{expected: staff} },
	"getAccount":       func(s scene) call { return call{staff, s.member.ID, nil} },
	"endSignIns":       func(s scene) call { return call{staff, s.Pending().ID, nil} },
	"setRole":          func(s scene) call { return call{owner, s.Member().ID, JSON{"role": "staff"}} },
	"updateTeam":       func(scene) call { return call{owner, nil, JSON{"accent": "#aa3366"}} },
	"listAuditEntries": func(scene) call { return call{expected: staff} },

	"getDashboard":    func(scene) call { return call{expected: staff} },
	"getActivity":     func(scene) call { return call{expected: staff} },
	"listCompletions": func(scene) call { return call{expected: staff} },
	"getFunnel":       func(s scene) call { return call{staff, s.course().id, nil} },

	"previewMembers":     func(scene) call { return call{staff, nil, oneToInvite} },
	"importMembers":      func(scene) call { return call{staff, nil, oneToInvite} },
	"listInvitations":    func(scene) call { return call{expected: staff} },
	"countInvitations":   func(scene) call { return call{expected: staff} },
	"exportInvitations":  func(scene) call { return call{expected: staff} },
	"renewInvitations":   func(scene) call { return call{expected: staff} },
	"revokeInvitations":  func(scene) call { return call{expected: staff} },
	"showInvitationLink": func(s scene) call { return call{staff, s.invitation().ID, nil} },
	"renewInvitation":    func(s scene) call { return call{staff, s.invitation().ID, JSON{}} },
	"revokeInvitation": func(s scene) call {
		return call{outcome{401, 403, 403, 403, 403, 403, ok, 404}, s.invitation().ID, nil}
	},
	"mailInvitations": func(scene) call { // there is no mail server
		return call{expected: outcome{401, 403, 403, 403, 403, 403, 409, 409}}
	},
	"openInvitation": func(s scene) call { return call{anyone, nil, JSON{"token": s.InvitationToken(s.invitation().Email)}} },
	"claimInvitation": func(s scene) call { // the link is the permission, and works once
		token := JSON{"token": s.InvitationToken(s.invitation().Email)}
		return call{outcome{ok, 403, 403, 403, 403, 403, 403, 403}, nil, func() JSON { return apptest.SignUpBody(token) }}
	},
}

func TestEveryStaffWriteAndDownloadInTheContractIsAuditedAndNothingElse(t *testing.T) {
	t.Parallel()
	plain := apptest.New(t)
	mailing, _ := apptest.NewWithMail(t)
	member := plain.Member()
	document := apptest.As[struct {
		Paths map[string]map[string]struct {
			OperationID string
			Access      string `json:"x-access"`
			Responses   map[string]struct{ Content map[string]any }
		}
	}](plain.Anonymous().Get("/openapi.json"))
	calls := callTable{}
	for _, table := range callTables {
		maps.Copy(calls, table)
	}
	calls["handOver"] = func(s scene) call {
		return call{owner, nil, JSON{"memberId": s.Member().ID, "password": apptest.Password}}
	}

	audited := 0
	for _, pattern := range slices.Sorted(maps.Keys(document.Paths)) {
		for method, operation := range document.Paths[pattern] {
			id, s := operation.OperationID, scene{plain, member}
			if operation.Access != "staff" && operation.Access != "owner" {
				continue
			}
			if id == "mailInvitations" || id == "handOver" { // the first needs mail, and the second costs the owner her place
				s.Env = mailing
			}
			latest := func() []audit.AuditEntry { return apptest.Items[audit.AuditEntry](s.Owner(), "/staff/audit?limit=1") }
			c := calls[id](s)
			before := latest()
			answer := c.send(s.Owner(), strings.ToUpper(method), pattern)
			if slices.Contains(c.expected[:], ok) {
				answer.OK()
			}
			if isDownload := operation.Responses["200"].Content["application/octet-stream"] != nil; answer.Status >= 400 || id == "previewMembers" || (method == "get" && !isDownload) {
				assert.Equal(t, before, latest(), id)
				continue
			}
			entry := latest()[0]
			assert.NotContains(t, before, entry, id)
			assert.Equal(t, []any{id, s.Owner().Name, true}, []any{entry.Operation, entry.Actor.DisplayName, entry.IsConfirmed})
			audited++
		}
	}
	require.Greater(t, audited, 45)
	log := apptest.Scalar[string](plain, "SELECT string_agg(e::text, ' ') FROM audit_entries e")
	for _, private := range []string{apptest.Password, "@", member.Name, "Invited Person"} {
		assert.NotContains(t, log, private)
	}
}
