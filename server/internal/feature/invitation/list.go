package invitation

import (
	"context"
	"io"
	"strings"
	"time"

	"github.com/google/uuid"

	"ttc/internal/feature/invitation/store"
	"ttc/internal/platform/api"
	"ttc/internal/platform/page"
	"ttc/internal/platform/sheet"
	"ttc/internal/platform/text"
)

const exportedAtOnce = 2000

var exportHeaders = map[api.Language][]string{
	"fr": {"Nom", "E-mail", "Parrain", "Langue", "Lien", "Valable jusqu’au"},
	"en": {"Name", "Email", "Sponsor", "Language", "Link", "Valid until"},
	"de": {"Name", "E-Mail", "Sponsor", "Sprache", "Link", "Gültig bis"},
	"it": {"Nome", "Email", "Sponsor", "Lingua", "Link", "Valido fino al"},
	"ar": {"الاسم", "البريد الإلكتروني", "الراعي", "اللغة", "الرابط", "صالح حتى"},
}

// Invitation is a place that nobody has claimed yet.
type Invitation struct {
	InvitedPerson
	ID        uuid.UUID `json:"id" format:"uuid"`
	ExpiresAt time.Time `json:"expiresAt"`
	IsExpired bool      `json:"isExpired"`
	Mail      string    `json:"mail" enum:"none,queued,sent,failed"`
}

// InvitationCounts sums the invitations up.
type InvitationCounts struct {
	Total   int64 `json:"total"`
	Expired int64 `json:"expired"`
	Queued  int64 `json:"queued" doc:"Working links whose email waits to go out."`
	Unsent  int64 `json:"unsent" doc:"Working links whose email failed, or was never asked for."`
	ByMail  bool  `json:"byMail" doc:"Whether there is a mail server."`
}

type searchRequest struct {
	page.Request
	Query string `query:"q" maxLength:"100" doc:"Parts of the name, or a part of the email."`
}

func (s *Service) list(ctx context.Context, _ api.Caller, in *searchRequest) (page.Page[Invitation], error) {
	after, err := in.After()
	if err != nil {
		return page.Page[Invitation]{}, err
	}
	rows, err := s.queries.List(ctx, store.ListParams{
		Words: strings.Fields(in.Query), Email: text.CanonicalEmail(in.Query), AfterName: after.Text, AfterID: after.ID, RowLimit: in.Fetch(),
	})
	now := s.deps.Clock.Now()
	return page.Of(in.Request, rows, func(row store.ListRow) (Invitation, page.Key) {
		i := row.Invitation
		person := InvitedPerson{i.DisplayName, i.Email, api.Language(i.Language), row.SponsorName}
		return Invitation{person, i.ID, i.ExpiresAt, !now.Before(i.ExpiresAt), i.Mail}, page.Key{Text: row.SortName, ID: i.ID}
	}), err
}

func (s *Service) count(ctx context.Context, _ api.Caller, _ *api.None) (InvitationCounts, error) {
	row, err := s.queries.Count(ctx, s.deps.Clock.Now())
	return InvitationCounts{row.Total, row.Expired, row.Queued, row.Unsent, s.deps.Mail != nil}, err
}

// export reads in pieces, so that a slow download holds neither the list nor a connection to Postgres.
func (s *Service) export(ctx context.Context, caller api.Caller, _ *api.None) (api.Download, error) {
	now := s.deps.Clock.Now()
	zone, err := s.deps.Settings.Zone(ctx)
	return api.Download{Name: "invitations.csv", ContentType: sheet.ContentType, Write: func(w io.Writer) error {
		file, err := sheet.NewWriter(w, string(caller.Language), exportHeaders[caller.Language])
		if err != nil {
			return err
		}
		for next := (store.ListParams{RowLimit: exportedAtOnce}); ; {
			rows, err := s.queries.List(ctx, next)
			if err != nil {
				return err
			}
			for _, row := range rows {
				i := row.Invitation
				if next.AfterName, next.AfterID = row.SortName, i.ID; !now.Before(i.ExpiresAt) {
					continue
				}
				if err := file.Write(i.DisplayName, i.Email, row.SponsorName, i.Language, s.linkTo(i), string(api.DateAt(i.ExpiresAt.In(zone)))); err != nil {
					return err
				}
			}
			if len(rows) < exportedAtOnce {
				return file.Close()
			}
		}
	}}, err
}
