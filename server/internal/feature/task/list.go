package task

import (
	"context"
	"math"

	"github.com/google/uuid"

	"ttc/internal/feature/task/store"
	"ttc/internal/platform/api"
	"ttc/internal/platform/db"
	"ttc/internal/platform/page"
)

type listRequest struct {
	page.Request
	Done bool `query:"done"`
}

// OpenTasks is what a member has to do next.
type OpenTasks struct {
	Items     []Task `json:"items" doc:"The first few, by due date."`
	OpenCount int64  `json:"openCount"`
}

func (s *Service) listedTask(row store.ListOpenRow) Task {
	task := taskOf(row.Task)
	if row.Task.AssignedBy != nil {
		task.AssignedBy = new(s.deps.Access.PersonOf(*row.Task.AssignedBy, row.DisplayName, row.AvatarKey, row.Role))
	}
	return task
}

func (s *Service) list(ctx context.Context, caller api.Caller, in *listRequest) (page.Page[Task], error) {
	if in.Done {
		return s.listDone(ctx, caller.ProfileID, in.Request)
	}
	after, err := in.After()
	if err != nil {
		return page.Page[Task]{}, err
	}
	rows, err := s.queries.ListOpen(ctx, store.ListOpenParams{OwnerID: caller.ProfileID, AfterPlace: after.Number, RowLimit: in.Fetch()})
	return page.Of(in.Request, rows, func(row store.ListOpenRow) (Task, page.Key) {
		return s.listedTask(row), page.Key{Number: row.Task.Place}
	}), err
}

func (s *Service) listDone(ctx context.Context, ownerID uuid.UUID, in page.Request) (page.Page[Task], error) {
	before, err := in.Before()
	if err != nil {
		return page.Page[Task]{}, err
	}
	rows, err := s.queries.ListDone(ctx, store.ListDoneParams{OwnerID: ownerID, BeforeTime: before.Time(), BeforeID: before.ID, RowLimit: in.Fetch()})
	return page.Of(in, rows, func(row store.ListDoneRow) (Task, page.Key) {
		return s.listedTask(store.ListOpenRow(row)), page.At(*row.Task.DoneAt, row.Task.ID)
	}), err
}

// Next gives the first open tasks, the most overdue first and the undated last.
func (s *Service) Next(ctx context.Context, profileID uuid.UUID, limit int32) (OpenTasks, error) {
	rows, err := s.queries.ListOpen(ctx, store.ListOpenParams{OwnerID: profileID, AfterPlace: math.MinInt64, RowLimit: limit})
	open := OpenTasks{db.Convert(rows, s.listedTask), int64(len(rows))}
	if err == nil && len(rows) == int(limit) {
		open.OpenCount, err = s.queries.CountOpen(ctx, profileID)
	}
	return open, err
}
