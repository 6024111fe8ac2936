// Package audit keeps the log of what staff do. It stands around the router, so no operation has to remember it.
package audit

import (
	"context"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"ttc/internal/feature/audit/store"
	"ttc/internal/platform/api"
	"ttc/internal/platform/clock"
	"ttc/internal/platform/db"
	"ttc/internal/platform/page"
)

// Service writes and lists the log.
type Service struct {
	queries *store.Queries
	clock   clock.Clock
	log     *slog.Logger
}

// New makes the Service.
func New(pool *pgxpool.Pool, clock clock.Clock, log *slog.Logger) *Service {
	return &Service{store.New(db.Shared(pool)), clock, log}
}

// Register adds the operation, and starts recording all others.
func (s *Service) Register(r *api.Router) {
	r.AuditWith(s.record)
	api.Handle(r, api.Op{ID: "listAuditEntries", Route: "GET /staff/audit", Access: api.Staff, Summary: "List what staff did, newest first"}, s.list)
}

// AuditPerson is someone in an entry. It is empty once their account is deleted.
type AuditPerson struct {
	ID          *uuid.UUID `json:"id,omitzero" format:"uuid"`
	DisplayName string     `json:"displayName,omitzero"`
}

// AuditEntry is one action.
type AuditEntry struct {
	ID          uuid.UUID    `json:"id" format:"uuid"`
	At          time.Time    `json:"at"`
	Actor       AuditPerson  `json:"actor"`
	Operation   string       `json:"operation" doc:"Its id in this document."`
	Kind        string       `json:"kind" enum:"change,removal,download"`
	Choice      string       `json:"choice,omitzero" doc:"The action, status, state or role that the request chose."`
	Title       string       `json:"title,omitzero" doc:"What the item was called then, or the name on an invitation that is still open."`
	Member      *AuditPerson `json:"member,omitzero"`
	SponsorName string       `json:"sponsorName,omitzero" doc:"The sponsor that the member was given."`
	Count       *int32       `json:"count,omitzero" doc:"How many people it concerned."`
	IsConfirmed bool         `json:"isConfirmed" doc:"False while the action runs, and where a failure leaves open whether it took effect."`
}

type listRequest struct {
	page.Request
	MemberID uuid.UUID `query:"memberId" format:"uuid" doc:"Only what was done by this person, or about them."`
}

func (s *Service) list(ctx context.Context, _ api.Caller, in *listRequest) (page.Page[AuditEntry], error) {
	before, err := in.Before()
	if err != nil {
		return page.Page[AuditEntry]{}, err
	}
	rows, err := s.queries.List(ctx, store.ListParams{
		IsWhole: in.MemberID == uuid.Nil, PersonID: in.MemberID, BeforeTime: before.Time(), BeforeID: before.ID, RowLimit: in.Fetch(),
	})
	return page.Of(in.Request, rows, func(row store.ListRow) (AuditEntry, page.Key) {
		e := row.AuditEntry
		entry := AuditEntry{
			ID: e.ID, At: e.At, Actor: AuditPerson{e.ActorID, row.ActorName}, Operation: e.Operation, Kind: e.Kind, Choice: e.Choice,
			Title: row.ShownTitle, SponsorName: row.SponsorName, Count: e.Count, IsConfirmed: e.IsConfirmed,
		}
		if e.IsAboutMember {
			entry.Member = &AuditPerson{e.MemberID, row.MemberName}
		}
		return entry, page.At(e.At, e.ID)
	}), err
}

// FollowClaim turns the entries about an invitation into entries about the member who claimed it.
func FollowClaim(ctx context.Context, tx pgx.Tx, invitationID, memberID uuid.UUID) error {
	return store.New(tx).FollowClaim(ctx, store.FollowClaimParams{InvitationID: invitationID, MemberID: memberID})
}
