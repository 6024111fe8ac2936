// Package task keeps each member's to-do list: their own tasks, and those that their upline assigned.
package task

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"ttc/internal/feature/access"
	"ttc/internal/feature/notification"
	"ttc/internal/feature/task/store"
	"ttc/internal/platform/api"
	"ttc/internal/platform/clock"
	"ttc/internal/platform/db"
	"ttc/internal/platform/fault"
)

// Deps is what the feature needs from the rest of the server.
type Deps struct {
	Pool          *pgxpool.Pool
	Clock         clock.Clock
	Notifications *notification.Service
	Access        *access.Service
}

// Service is the feature.
type Service struct {
	deps    Deps
	queries *store.Queries
}

// New makes the Service.
func New(deps Deps) *Service { return &Service{deps, store.New(db.Shared(deps.Pool))} }

// TaskFields is what a task says.
type TaskFields struct {
	Title string   `json:"title" minLength:"1" maxLength:"120"`
	DueAt api.Date `json:"dueAt,omitzero"`
}

// NewTask is a task of one's own. Sent again after a deletion, it undoes that.
type NewTask struct {
	ID uuid.UUID `json:"id" format:"uuid"`
	TaskFields
	Done bool `json:"done,omitzero"`
}

// Task is a task as its owner sees it.
type Task struct {
	ID uuid.UUID `json:"id" format:"uuid"`
	TaskFields
	Done       bool           `json:"done"`
	AssignedBy *access.Person `json:"assignedBy,omitzero" doc:"Absent on one's own tasks, which alone can be edited and deleted."`
}

// TaskTick sets or clears a task's tick.
type TaskTick struct {
	Done bool `json:"done"`
}

// Register adds the operations.
func (s *Service) Register(r *api.Router) {
	op := func(id, route, summary string) api.Op {
		return api.Op{ID: id, Route: route, Access: api.Member, Summary: summary}
	}
	api.Handle(r, op("listTasks", "GET /tasks", "List my open tasks by due date, or my done ones, latest first"), s.list)
	api.Handle(r, op("createTask", "POST /tasks", "Add a task of my own"), s.create)
	api.Handle(r, op("updateTask", "PUT /tasks/{id}", "Edit a task of my own"), s.update)
	api.HandleEmpty(r, op("tickTask", "PUT /tasks/{id}/done", "Mark a task as done or open"), s.tick)
	api.HandleEmpty(r, op("deleteTask", "DELETE /tasks/{id}", "Delete a task of my own"), s.delete)
}

func taskOf(row store.Task) Task {
	return Task{ID: row.ID, TaskFields: TaskFields{row.Title, api.DateOf(row.DueAt)}, Done: row.DoneAt != nil}
}

func (s *Service) create(ctx context.Context, caller api.Caller, in *api.Body[NewTask]) (Task, error) {
	now := s.deps.Clock.Now()
	var doneAt *time.Time
	if in.Body.Done {
		doneAt = &now
	}
	row, err := s.queries.Create(ctx, store.CreateParams{
		ID: in.Body.ID, OwnerID: caller.ProfileID, Title: in.Body.Title, DueAt: in.Body.DueAt.Column(), DoneAt: doneAt, Now: now,
	})
	if errors.Is(err, pgx.ErrNoRows) {
		err = fault.Conflict
	}
	return taskOf(row), err
}

func (s *Service) update(ctx context.Context, caller api.Caller, in *api.BodyByID[TaskFields]) (Task, error) {
	row, err := s.queries.Update(ctx, store.UpdateParams{ID: in.ID, OwnerID: caller.ProfileID, Title: in.Body.Title, DueAt: in.Body.DueAt.Column()})
	return taskOf(row), s.explainMiss(ctx, caller, in.ID, err)
}

func (s *Service) delete(ctx context.Context, caller api.Caller, in *api.ByID) error {
	_, err := s.queries.Delete(ctx, store.DeleteParams{ID: in.ID, OwnerID: caller.ProfileID})
	return s.explainMiss(ctx, caller, in.ID, err)
}

// explainMiss tells an assigned task, which its owner sees but cannot change, from one that isn't theirs.
func (s *Service) explainMiss(ctx context.Context, caller api.Caller, id uuid.UUID, err error) error {
	if !errors.Is(err, pgx.ErrNoRows) {
		return err
	}
	if _, err := s.queries.Find(ctx, store.FindParams{ID: id, OwnerID: caller.ProfileID}); err != nil {
		return err
	}
	return fault.Forbidden
}

func (s *Service) tick(ctx context.Context, caller api.Caller, in *api.BodyByID[TaskTick]) error {
	assigner, err := s.queries.SetDone(ctx, store.SetDoneParams{ID: in.ID, OwnerID: caller.ProfileID, Done: in.Body.Done, Now: s.deps.Clock.Now()})
	if err != nil || assigner == nil {
		return err
	}
	return db.Transact(ctx, s.deps.Pool, func(tx pgx.Tx) error {
		return s.deps.Notifications.SettleFor(ctx, tx, caller.ProfileID, notification.Task, in.ID)
	})
}
