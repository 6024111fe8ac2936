package team

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"

	"ttc/internal/feature/access"
	"ttc/internal/feature/team/store"
	"ttc/internal/platform/api"
	"ttc/internal/platform/db"
	"ttc/internal/platform/page"
)

// A page's key holds the urgency above the microseconds of a time.
const timeBits = 56

// Signal is one reason why someone needs their leader.
type Signal struct {
	Reason  string `json:"reason" enum:"stuck,overdue,new,certificate,not_started,away"`
	Subject string `json:"subject,omitzero" doc:"The title of the lesson, task or course."`
}

// Attention is someone who needs their leader.
type Attention struct {
	access.Person
	Signals []Signal `json:"signals" doc:"Most urgent first, and one of each reason."`
}

// OnDay is embedded in the input of a read that depends on the reader's own date.
type OnDay struct {
	Today api.Date `query:"today" doc:"The date on the reader's device. By default, that in the team's zone."`
}

type attentionRequest struct {
	page.Request
	OnDay
}

// DayOf gives the reader's date.
func (s *Service) DayOf(ctx context.Context, in OnDay) (api.Date, error) {
	if in.Today != "" {
		return in.Today, nil
	}
	return s.teamDay(ctx, s.deps.Clock.Now())
}

func (s *Service) teamDay(ctx context.Context, moment time.Time) (api.Date, error) {
	team, err := s.deps.Settings.Team(ctx)
	if err != nil {
		return "", err
	}
	zone, err := time.LoadLocation(team.TimeZone)
	if err != nil {
		return "", err
	}
	return api.DateAt(moment.In(zone)), nil
}

func (s *Service) listAttention(ctx context.Context, caller api.Caller, in *attentionRequest) (page.Page[Attention], error) {
	today, err := s.DayOf(ctx, in.OnDay)
	if err != nil {
		return page.Page[Attention]{}, err
	}
	return s.NeedingAttention(ctx, caller.ProfileID, today, in.Request)
}

// NeedingAttention lists who in a downline needs its leader, most urgent first.
func (s *Service) NeedingAttention(ctx context.Context, leaderID uuid.UUID, today api.Date, in page.Request) (page.Page[Attention], error) {
	found, err := s.findUrgent(ctx, leaderID, today, in)
	ids := page.Of(in, found, func(row store.AttentionSmallRow) (uuid.UUID, page.Key) {
		return row.MemberID, page.Key{Number: int64(row.Urgency)<<timeBits | max(0, row.Since.UnixMicro()), ID: row.MemberID}
	})
	if err != nil || len(found) == 0 {
		return page.Page[Attention]{Items: []Attention{}}, err
	}
	signals, err := s.signalsOf(ctx, leaderID, today, ids.Items...)
	if err != nil {
		return page.Page[Attention]{}, err
	}
	people, err := s.queries.ListPeople(ctx, store.ListPeopleParams{LeaderID: leaderID, Ids: ids.Items})
	return page.Page[Attention]{NextCursor: ids.NextCursor, Items: db.Convert(ids.Items, func(id uuid.UUID) Attention {
		var person store.ListPeopleRow
		if i := slices.IndexFunc(people, func(row store.ListPeopleRow) bool { return row.ID == id }); i >= 0 {
			person = people[i]
		}
		return Attention{s.deps.Access.PersonOf(id, person.DisplayName, person.AvatarKey, person.Role), signals[id]}
	})}, err
}

func (s *Service) findUrgent(ctx context.Context, leaderID uuid.UUID, today api.Date, in page.Request) ([]store.AttentionSmallRow, error) {
	before, err := in.Before()
	if err != nil {
		return nil, err
	}
	size, err := s.queries.GetSize(ctx, leaderID)
	if err != nil || size == 0 {
		return nil, err
	}
	params := store.AttentionSmallParams{
		LeaderID: leaderID, Now: s.deps.Clock.Now(), Today: today.Column(), RowLimit: in.Fetch(),
		BeforeUrgency: int32(before.Number >> timeBits), BeforeTime: time.UnixMicro(before.Number & (1<<timeBits - 1)), BeforeID: before.ID,
	}
	if size < largeDownline {
		return s.queries.AttentionSmall(ctx, params)
	}
	rows, err := s.queries.AttentionLarge(ctx, store.AttentionLargeParams(params))
	return db.Convert(rows, func(row store.AttentionLargeRow) store.AttentionSmallRow { return store.AttentionSmallRow(row) }), err
}

func (s *Service) signalsOf(ctx context.Context, leaderID uuid.UUID, today api.Date, ids ...uuid.UUID) (map[uuid.UUID][]Signal, error) {
	rows, err := s.queries.ListSignals(ctx, store.ListSignalsParams{LeaderID: leaderID, Now: s.deps.Clock.Now(), Today: today.Column(), Ids: ids})
	signals := make(map[uuid.UUID][]Signal, len(ids))
	for _, id := range ids {
		signals[id] = []Signal{}
	}
	for _, row := range rows {
		if known := signals[row.MemberID]; len(known) == 0 || known[len(known)-1].Reason != row.Reason {
			signals[row.MemberID] = append(known, Signal{row.Reason, row.Subject})
		}
	}
	return signals, err
}
