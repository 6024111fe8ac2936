// Package invitation moves an existing team in. Each imported person is an invitation, claimed through its link.
package invitation

import (
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"golang.org/x/sync/semaphore"

	"ttc/internal/feature/auth"
	"ttc/internal/feature/invitation/store"
	"ttc/internal/feature/member"
	"ttc/internal/feature/settings"
	"ttc/internal/platform/api"
	"ttc/internal/platform/chore"
	"ttc/internal/platform/clock"
	"ttc/internal/platform/keys"
	"ttc/internal/platform/mail"
	"ttc/internal/platform/sheet"
)

const (
	linkLifetime = 14 * 24 * time.Hour
	// filesAtOnce bounds the server's memory. Further imports wait.
	filesAtOnce = 2
)

// Deps is what the feature needs from the rest of the server.
type Deps struct {
	Pool      *pgxpool.Pool
	Clock     clock.Clock
	Secret    keys.Key
	PublicURL string
	Chores    *chore.List
	// Mail is nil where staff hand out the links.
	Mail     *mail.Server
	Settings *settings.Service
	Members  *member.Service
	Auth     *auth.Service
}

// Service is the invitation feature.
type Service struct {
	deps    Deps
	queries *store.Queries
	tree    Tree
	linkKey keys.Key
	reading *semaphore.Weighted
	posting *chore.Chore
}

// New makes the Service.
func New(deps Deps) *Service {
	s := &Service{
		deps: deps, queries: store.New(deps.Pool), tree: Tree{deps.Members},
		linkKey: deps.Secret.For("invitation links"), reading: semaphore.NewWeighted(filesAtOnce),
	}
	s.posting = deps.Chores.Add("invitation mail", postingInterval, s.post)
	return s
}

// Register adds the operations.
func (s *Service) Register(r *api.Router) {
	op := func(id, route, summary string) api.Op {
		return api.Op{ID: id, Route: route, Access: api.Staff, Summary: summary}
	}
	preview := op("previewMembers", "POST /staff/members/import/preview", "See what importing a CSV or Excel file would do")
	preview.IsPreview = true
	api.HandleUpload(r, preview, sheet.MaxBytes, s.preview)
	api.HandleUpload(r, op("importMembers", "POST /staff/members/import", "Invite the people in a CSV or Excel file"), sheet.MaxBytes, s.importFile)

	api.Handle(r, op("listInvitations", "GET /staff/invitations", "List or search who has not claimed their place, by name"), s.list)
	api.Handle(r, op("countInvitations", "GET /staff/invitations/counts", "Count the invitations by their state"), s.count)
	api.HandleDownload(r, op("exportInvitations", "GET /staff/invitations/export", "Download the links that still work as CSV"), s.export)
	api.HandleEmpty(r, op("renewInvitations", "POST /staff/invitations/renew", "Replace every expired link, and mail the new ones"), s.renewExpired)
	api.HandleEmpty(r, op("mailInvitations", "POST /staff/invitations/mail", "Mail the working links that have not gone out"), s.mailUnsent)
	api.HandleEmpty(r, op("revokeInvitations", "DELETE /staff/invitations", "Withdraw all invitations"), s.revokeAll)
	api.Handle(r, op("showInvitationLink", "POST /staff/invitations/{id}/link", "Get one link to hand out"), s.showLink)
	api.HandleEmpty(r, op("renewInvitation", "POST /staff/invitations/{id}/renew", "Replace one link, and mail the new one"), s.renew)
	api.HandleEmpty(r, op("revokeInvitation", "DELETE /staff/invitations/{id}", "Withdraw an invitation; its recruits move to its sponsor"), s.revoke)

	api.Handle(r, api.Op{ID: "openInvitation", Route: "POST /auth/invitation", Access: api.Public, Summary: "Find out whose place a link holds"}, s.open)
	api.Handle(r, api.Op{ID: "claimInvitation", Route: "POST /auth/claim", Access: api.Public, Summary: "Take that place, as an approved member"}, s.claim)
}
