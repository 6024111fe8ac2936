package moderation

import (
	"context"
	"time"

	"github.com/google/uuid"

	"ttc/internal/feature/access"
	"ttc/internal/feature/moderation/store"
	"ttc/internal/platform/api"
	"ttc/internal/platform/page"
)

// Decision is what staff did, as the member concerned reads it.
type Decision struct {
	ID         uuid.UUID   `json:"id" format:"uuid"`
	Action     Action      `json:"action"`
	TargetType access.Kind `json:"targetType"`
	Text       string      `json:"text" doc:"The item as it was."`
	HidesItem  bool        `json:"hidesItem"`
	Reason     string      `json:"reason"`
	CreatedAt  time.Time   `json:"createdAt"`
}

// LoggedDecision is a row of staff's history.
type LoggedDecision struct {
	Decision
	TargetID  uuid.UUID     `json:"targetId" format:"uuid"`
	Member    access.Person `json:"member"`
	StaffName string        `json:"staffName,omitzero"`
	Undo      []Action      `json:"undo" doc:"The actions that would lift what still stands of it."`
}

func (s *Service) getDecision(ctx context.Context, caller api.Caller, in *api.ByID) (Decision, error) {
	row, err := s.queries.GetOwnDecision(ctx, store.GetOwnDecisionParams{ID: in.ID, MemberID: caller.ProfileID})
	return Decision{row.ID, Action(row.Action), access.Kind(row.Kind), row.ItemText, row.HidesItem, row.Reason, row.CreatedAt}, err
}

func (s *Service) listDecisions(ctx context.Context, caller api.Caller, in *page.Request) (page.Page[LoggedDecision], error) {
	before, err := in.Before()
	if err != nil {
		return page.Page[LoggedDecision]{}, err
	}
	rows, err := s.queries.ListDecisions(ctx, store.ListDecisionsParams{
		StaffID: caller.ProfileID, BeforeTime: before.Time(), BeforeID: before.ID, RowLimit: in.Fetch(),
	})
	return page.Of(*in, rows, func(row store.ListDecisionsRow) (LoggedDecision, page.Key) {
		return LoggedDecision{
			Decision: Decision{row.ID, Action(row.Action), access.Kind(row.Kind), row.ItemText, row.HidesItem, row.Reason, row.CreatedAt},
			TargetID: row.ItemID, Member: s.deps.Access.PersonOf(row.MemberID, row.DisplayName, row.AvatarKey, row.Role),
			StaffName: row.StaffName, Undo: undoing(row),
		}, page.At(row.CreatedAt, row.ID)
	}), err
}

func undoing(row store.ListDecisionsRow) []Action {
	actions := []Action{}
	if row.HidesItem {
		actions = append(actions, restore)
	}
	if Action(row.Action) == suspend && api.Status(row.MemberStatus) == api.Suspended {
		actions = append(actions, reinstate)
	}
	if Action(row.Action) == hideAll && row.IsSwept {
		actions = append(actions, restoreAll)
	}
	return actions
}
