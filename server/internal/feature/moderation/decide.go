package moderation

import (
	"context"
	"errors"
	"net/http"
	"slices"

	"github.com/danielgtaylor/huma/v2"
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ttc/internal/feature/access"
	"ttc/internal/feature/moderation/store"
	"ttc/internal/feature/notification"
	"ttc/internal/platform/api"
	"ttc/internal/platform/db"
	"ttc/internal/platform/fault"
)

var errAlreadyDecided = fault.Define(http.StatusConflict, "already_decided")

// Action is what staff do about an item, or about its author.
type Action string

const (
	dismiss    Action = "dismiss"
	hide       Action = "hide"
	restore    Action = "restore"
	warn       Action = "warn"
	suspend    Action = "suspend"
	reinstate  Action = "reinstate"
	hideAll    Action = "hide_all"
	restoreAll Action = "restore_all"
)

// Schema implements huma.SchemaProvider.
func (Action) Schema(huma.Registry) *huma.Schema {
	return api.Enum(dismiss, hide, restore, warn, suspend, reinstate, hideAll, restoreAll)
}

func (a Action) isSanction() bool { return slices.Contains([]Action{hide, warn, suspend, hideAll}, a) }

// told is how the author hears of each action. A suspended member reads the reason on signing in.
var told = map[Action]notification.Outcome{
	hide: notification.Hidden, hideAll: notification.Hidden, warn: notification.Warned,
	restore: notification.Restored, restoreAll: notification.Restored, reinstate: notification.Reinstated,
}

// DecisionInput names an action and an item. To act on a member without a report, name their profile.
type DecisionInput struct {
	ID         uuid.UUID   `json:"id" format:"uuid"`
	Action     Action      `json:"action"`
	TargetType access.Kind `json:"targetType"`
	TargetID   uuid.UUID   `json:"targetId" format:"uuid"`
	Reason     string      `json:"reason,omitzero" maxLength:"500" doc:"The member reads it. Needed to hide, warn or suspend."`
	AlsoHide   bool        `json:"alsoHide,omitzero" doc:"Hide the item too when warning or suspending."`
	CaseID     uuid.UUID   `json:"caseId,omitzero" format:"uuid" doc:"The decision is refused if a colleague has closed this case."`
}

func (in DecisionInput) hidesItem() bool {
	return in.Action == hide || (in.AlsoHide && (in.Action == warn || in.Action == suspend))
}

// closesCase leaves a report open when staff only lift something that concerns the member as a whole.
func (in DecisionInput) closesCase() bool { return in.Action != reinstate && in.Action != restoreAll }

func (s *Service) decide(ctx context.Context, caller api.Caller, request *api.Body[DecisionInput]) error {
	in := request.Body
	if in.Action.isSanction() && in.Reason == "" {
		return fault.Required.On("reason")
	}
	return db.Transact(ctx, s.deps.Pool, func(tx pgx.Tx) error {
		item, exists, err := s.lockTarget(ctx, tx, caller.ProfileID, in)
		if err != nil {
			return err
		}
		isNew, err := s.record(ctx, tx, caller.ProfileID, in, item)
		if err != nil || !isNew {
			return err
		}
		if in.closesCase() {
			if err := s.closeCase(ctx, tx, in); err != nil {
				return err
			}
		}
		if exists {
			if err := s.actOnItem(ctx, tx, in, item); err != nil {
				return err
			}
		}
		if err := s.actOnMember(ctx, tx, in, item.AuthorID); err != nil || told[in.Action] == "" {
			return err
		}
		return s.deps.Notifications.Send(ctx, tx, notification.Event{Type: notification.Warning, TargetID: in.ID, Outcome: told[in.Action]}, item.AuthorID)
	})
}

// lockTarget falls back on the snapshot of a deleted item. A message is within staff's reach only once it is reported.
func (s *Service) lockTarget(ctx context.Context, tx pgx.Tx, staffID uuid.UUID, in DecisionInput) (item access.Item, exists bool, err error) {
	item, err = s.deps.Content[in.TargetType].Lock(ctx, tx, in.TargetID)
	exists = err == nil
	if !exists && !errors.Is(err, pgx.ErrNoRows) {
		return item, false, err
	}
	if exists && item.Kind != access.Message && in.CaseID == uuid.Nil {
		return item, true, nil
	}
	reported, err := store.New(tx).FindLatestCase(ctx, store.FindLatestCaseParams{StaffID: staffID, Kind: string(in.TargetType), ItemID: in.TargetID})
	// Ids are made by apps, so someone else may have taken that of a deleted item.
	if exists && item.AuthorID == reported.AuthorID {
		return item, true, err
	}
	return access.Item{Kind: in.TargetType, ID: in.TargetID, AuthorID: reported.AuthorID, Text: reported.SnapshotText}, false, err
}

func (s *Service) record(ctx context.Context, tx pgx.Tx, staffID uuid.UUID, in DecisionInput, item access.Item) (isNew bool, err error) {
	q := store.New(tx)
	recorded, err := q.Record(ctx, store.RecordParams{
		ID: in.ID, Action: string(in.Action), MemberID: item.AuthorID, StaffID: staffID, Kind: string(item.Kind), ItemID: item.ID,
		ItemText: item.Text, HidesItem: in.hidesItem(), Reason: in.Reason, Now: s.deps.Clock.Now(),
	})
	if err != nil || recorded > 0 {
		return true, err
	}
	isRepeat, err := q.IsDecisionBy(ctx, store.IsDecisionByParams{ID: in.ID, StaffID: staffID})
	if err == nil && !isRepeat {
		err = fault.Conflict
	}
	return false, err
}

func (s *Service) closeCase(ctx context.Context, tx pgx.Tx, in DecisionInput) error {
	status := "dismissed"
	if in.Action.isSanction() {
		status = "actioned"
	}
	closed, err := store.New(tx).CloseCase(ctx, store.CloseCaseParams{Status: status, Kind: string(in.TargetType), ItemID: in.TargetID})
	if err != nil {
		return err
	}
	if in.CaseID != uuid.Nil && !slices.Contains(closed, in.CaseID) {
		return errAlreadyDecided
	}
	return s.deps.Notifications.Settle(ctx, tx, notification.Report, closed...)
}

func (s *Service) actOnItem(ctx context.Context, tx pgx.Tx, in DecisionInput, item access.Item) error {
	to := item.Visibility
	switch {
	case in.hidesItem():
		to = access.Hidden
	case in.Action == restore:
		to = access.Shown
		if err := store.New(tx).ForgetHiding(ctx, store.ForgetHidingParams{MemberID: item.AuthorID, Kind: string(item.Kind), ItemID: item.ID}); err != nil {
			return err
		}
	case item.Visibility == access.UnderReview && in.closesCase() && in.Action != hideAll:
		to = access.Shown
	}
	if to == item.Visibility {
		return nil
	}
	return s.deps.Content[item.Kind].SetVisibility(ctx, tx, item, to)
}

func (s *Service) actOnMember(ctx context.Context, tx pgx.Tx, in DecisionInput, memberID uuid.UUID) error {
	switch in.Action {
	case suspend:
		if err := s.deps.Members.Suspend(ctx, tx, memberID, in.Reason); err != nil {
			return err
		}
		return s.deps.Auth.SuspendSessions(ctx, tx, memberID)
	case reinstate:
		return s.deps.Members.Reinstate(ctx, tx, memberID)
	case hideAll:
		return s.hideEverything(ctx, tx, memberID)
	case restoreAll:
		return s.restoreEverything(ctx, tx, memberID)
	default:
		return nil
	}
}
