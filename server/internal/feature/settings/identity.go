package settings

import (
	"context"
	"strings"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"ttc/internal/feature/media"
	"ttc/internal/feature/settings/store"
	"ttc/internal/platform/api"
	"ttc/internal/platform/db"
	"ttc/internal/platform/text"
)

// TeamInput changes the fields that it holds.
type TeamInput struct {
	Name     *string `json:"name,omitzero" minLength:"2" maxLength:"60"`
	TimeZone *string `json:"timeZone,omitzero" minLength:"1" maxLength:"64" doc:"An IANA name. Points stay on the days on which they were earned."`
	Accent   *string `json:"accent,omitzero" pattern:"^(#[0-9a-fA-F]{6})?$" doc:"Such as #1f5c4a. Empty for the app's own."`
	Contact  *string `json:"contact,omitzero" maxLength:"200"`
	LogoKey  *string `json:"logoKey,omitzero" maxLength:"200" doc:"The key of an upload made as a cover. An empty one removes the logo."`
}

// Identity shows the team to everyone, and lets its owner change it.
type Identity struct {
	*Service
	Pool  *pgxpool.Pool
	Media *media.Service
	// ZoneChanged is called once a new time zone is saved.
	ZoneChanged func()
}

// Register adds the operations.
func (i Identity) Register(r *api.Router) {
	api.Handle(r, api.Op{ID: "getTeam", Route: "GET /team", Access: api.Public, Summary: "Get the team's name, look, time zone and contact"},
		func(ctx context.Context, _ api.Caller, _ *api.None) (Team, error) { return i.show(ctx) })
	api.Handle(r, api.Op{ID: "updateTeam", Route: "PATCH /staff/team", Access: api.Owner, Summary: "Change the team's name, look, time zone or contact"},
		i.update)
}

func (i Identity) show(ctx context.Context) (Team, error) {
	team, err := i.Team(ctx)
	team.LogoURL = i.Media.ThumbnailURL(team.logoKey)
	return team, err
}

func (i Identity) update(ctx context.Context, caller api.Caller, request *api.Body[TeamInput]) (Team, error) {
	in := request.Body
	if in.TimeZone != nil {
		if _, err := text.Zone(*in.TimeZone, "timeZone"); err != nil {
			return Team{}, err
		}
		defer i.ZoneChanged()
	}
	if in.Accent != nil {
		in.Accent = new(strings.ToLower(*in.Accent))
	}
	if err := db.Transact(ctx, i.Pool, func(tx pgx.Tx) error {
		q := store.New(tx)
		oldKey, err := q.UpdateTeam(ctx, store.UpdateTeamParams{Name: in.Name, TimeZone: in.TimeZone, Accent: in.Accent, Contact: in.Contact})
		if err != nil || in.LogoKey == nil || *in.LogoKey == oldKey {
			return err
		}
		if *in.LogoKey != "" {
			if err := i.Media.Attach(ctx, tx, caller.ProfileID, media.Cover, *in.LogoKey, "logoKey"); err != nil {
				return err
			}
		}
		if err := i.Media.Release(ctx, tx, oldKey); err != nil {
			return err
		}
		return q.SetLogo(ctx, *in.LogoKey)
	}); err != nil {
		return Team{}, err
	}
	return i.show(ctx)
}
