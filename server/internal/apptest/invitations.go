package apptest

import (
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"ttc/internal/app"
	"ttc/internal/feature/invitation"
	"ttc/internal/platform/mail/mailtest"
)

// NewWithMail is New with a mail server.
func NewWithMail(t testing.TB) (*Env, *mailtest.Server) {
	inbox := mailtest.Start(t, nil)
	return New(t, func(c *app.Config) {
		c.Mail = app.MailOptions{SMTPHost: "127.0.0.1", SMTPPort: uint16(inbox.Port), SMTPUser: mailtest.User, SMTPPassword: mailtest.Password}
		require.NoError(t, c.Mail.MailFrom.UnmarshalText([]byte("team@team.example")))
	}), inbox
}

// MemberList is a file whose rows are "name,email,sponsor's email,language".
func MemberList(rows ...string) []byte {
	return []byte("Name,Email,Sponsor's email,Language\n" + strings.Join(rows, "\n"))
}

// Invite has the owner import the rows of a MemberList, all of which must be accepted.
func (e *Env) Invite(rows ...string) {
	e.t.Helper()
	report := As[invitation.MemberImport](e.Owner().Post("/staff/members/import", MemberList(rows...)))
	require.Equal(e.t, len(rows), report.Invited, "%+v", report.Findings)
}

// Invitation finds the invitation of an email.
func (e *Env) Invitation(email string) invitation.Invitation {
	e.t.Helper()
	found := Items[invitation.Invitation](e.Owner(), "/staff/invitations?q="+url.QueryEscape(email))
	require.Len(e.t, found, 1, email)
	return found[0]
}

// InvitationToken is the fragment of the present link for an email.
func (e *Env) InvitationToken(email string) string {
	e.t.Helper()
	link := As[invitation.InvitationLink](e.Owner().Post("/staff/invitations/"+e.Invitation(email).ID.String()+"/link", nil))
	_, token, _ := strings.Cut(link.URL, "#")
	return token
}

// Claim takes the place of an invited email. changes replace fields of the claim.
func (e *Env) Claim(email string, changes ...JSON) *Client {
	e.t.Helper()
	return e.enrol("/auth/claim", SignUpBody(append([]JSON{{"email": email, "token": e.InvitationToken(email)}}, changes...)...))
}
