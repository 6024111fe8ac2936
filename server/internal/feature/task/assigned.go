package task

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ttc/internal/feature/access"
	"ttc/internal/feature/notification"
	"ttc/internal/feature/task/store"
	"ttc/internal/platform/page"
)

// AssignedTask is a task as the leader who assigned it sees it.
type AssignedTask struct {
	ID uuid.UUID `json:"id" format:"uuid"`
	TaskFields
	Done  bool          `json:"done"`
	Owner access.Person `json:"owner"`
}

// Assign gives each owner a task of their own to tick, and tells them. The caller has checked the downline.
// A repeat with the same batchID adds nothing.
func (s *Service) Assign(ctx context.Context, tx pgx.Tx, assignerID, batchID uuid.UUID, fields TaskFields, ownerIDs []uuid.UUID) error {
	added, err := store.New(tx).Assign(ctx, store.AssignParams{
		AssignerID: assignerID, BatchID: batchID, Title: fields.Title, DueAt: fields.DueAt.Column(), OwnerIds: ownerIDs, Now: s.deps.Clock.Now(),
	})
	for _, row := range added {
		if err == nil {
			event := notification.Event{Type: notification.Task, TargetID: row.ID, ActorID: assignerID, Subject: fields.Title}
			err = s.deps.Notifications.Send(ctx, tx, event, row.OwnerID)
		}
	}
	return err
}

// Cancel deletes a task that assignerID assigned, with its notification, or answers pgx.ErrNoRows.
// It gives the owner, so that the caller can check the downline before tx commits.
func (s *Service) Cancel(ctx context.Context, tx pgx.Tx, assignerID, taskID uuid.UUID) (ownerID uuid.UUID, err error) {
	if ownerID, err = store.New(tx).Cancel(ctx, store.CancelParams{ID: taskID, AssignerID: assignerID}); err != nil {
		return uuid.Nil, err
	}
	return ownerID, s.deps.Notifications.Withdraw(ctx, tx, []notification.Type{notification.Task}, taskID)
}

// AssignedBy lists what a leader assigned to people whom they still coach, latest first: to one owner, or to anyone for uuid.Nil.
func (s *Service) AssignedBy(ctx context.Context, assignerID, ownerID uuid.UUID, in page.Request) (page.Page[AssignedTask], error) {
	before, err := in.Before()
	if err != nil {
		return page.Page[AssignedTask]{}, err
	}
	if ownerID == uuid.Nil {
		rows, err := s.queries.ListAssigned(ctx, store.ListAssignedParams{AssignerID: assignerID, BeforeSerial: before.Number, RowLimit: in.Fetch()})
		return page.Of(in, rows, s.assignedTask), err
	}
	rows, err := s.queries.ListAssignedTo(ctx, store.ListAssignedToParams{
		AssignerID: assignerID, OwnerID: ownerID, BeforeSerial: before.Number, RowLimit: in.Fetch(),
	})
	return page.Of(in, rows, func(row store.ListAssignedToRow) (AssignedTask, page.Key) {
		return s.assignedTask(store.ListAssignedRow(row))
	}), err
}

func (s *Service) assignedTask(row store.ListAssignedRow) (AssignedTask, page.Key) {
	task := taskOf(row.Task)
	owner := s.deps.Access.PersonOf(row.Task.OwnerID, row.DisplayName, row.AvatarKey, row.Role)
	return AssignedTask{task.ID, task.TaskFields, task.Done, owner}, page.Key{Number: row.Task.Serial}
}
