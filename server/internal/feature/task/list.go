package task

import (
	"context"
	"math"

	"github.com/google/uuid"

	"ttc/internal/feature/task/store"
	"ttc/internal/platform/api"
	"ttc/internal/platform/page"
)

type listRequest struct {
	page.Request
	Done bool `query:"done"`
}

// DueTasks is a member's day.
type DueTasks struct {
	Items     []Task `json:"items" doc:"The first of those due today or before."`
	DueCount  int    `json:"dueCount"`
	OpenCount int    `json:"openCount" doc:"With later and undated ones."`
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

// Due gives the first open tasks that are due by the member's own today, the most overdue first.
func (s *Service) Due(ctx context.Context, profileID uuid.UUID, today api.Date, limit int32) (DueTasks, error) {
	counts, err := s.queries.CountOpen(ctx, store.CountOpenParams{OwnerID: profileID, Today: today.Column()})
	due := DueTasks{Items: []Task{}, DueCount: int(counts.Due), OpenCount: int(counts.Open)}
	if err != nil || counts.Due == 0 {
		return due, err
	}
	rows, err := s.queries.ListOpen(ctx, store.ListOpenParams{OwnerID: profileID, AfterPlace: math.MinInt64, RowLimit: limit})
	for _, row := range rows {
		if task := s.listedTask(row); task.DueAt != "" && task.DueAt <= today {
			due.Items = append(due.Items, task)
		}
	}
	return due, err
}
