// Package goal keeps each member's private goals: a number to reach by a date.
package goal

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"ttc/internal/feature/goal/store"
	"ttc/internal/platform/api"
	"ttc/internal/platform/clock"
	"ttc/internal/platform/db"
	"ttc/internal/platform/fault"
	"ttc/internal/platform/page"
)

const highest = 999_999_999

// Deps is what the feature needs from the rest of the server.
type Deps struct {
	Pool  *pgxpool.Pool
	Clock clock.Clock
}

// Service is the feature.
type Service struct{ queries *store.Queries }

// New makes the Service.
func New(deps Deps) *Service { return &Service{store.New(db.Shared(deps.Pool))} }

// GoalFields is a goal as its owner writes it.
type GoalFields struct {
	Title    string   `json:"title" minLength:"1" maxLength:"120"`
	Target   int32    `json:"target" minimum:"1" maximum:"999999999"`
	Current  *int32   `json:"current,omitzero" minimum:"0" maximum:"999999999" doc:"Left out, an edit keeps the count, and so the steps made elsewhere."`
	Deadline api.Date `json:"deadline"`
}

// NewGoal is a goal to add. Sent again after a deletion, it undoes that.
type NewGoal struct {
	ID uuid.UUID `json:"id" format:"uuid"`
	GoalFields
}

// Goal is a goal in its owner's list.
type Goal struct {
	ID       uuid.UUID `json:"id" format:"uuid"`
	Title    string    `json:"title"`
	Target   int32     `json:"target"`
	Current  int32     `json:"current" doc:"May pass the target."`
	Deadline api.Date  `json:"deadline"`
}

// GoalStep is one +1. Its id counts once.
type GoalStep struct {
	ID uuid.UUID `json:"id" format:"uuid"`
}

// Register adds the operations.
func (s *Service) Register(r *api.Router) {
	op := func(id, route, summary string) api.Op {
		return api.Op{ID: id, Route: route, Access: api.Member, Summary: summary}
	}
	api.Handle(r, op("listGoals", "GET /goals", "List my goals by deadline, reached ones last"), s.list)
	api.Handle(r, op("createGoal", "POST /goals", "Add a goal"), s.create)
	api.Handle(r, op("updateGoal", "PUT /goals/{id}", "Edit a goal"), s.update)
	api.Handle(r, op("stepGoal", "POST /goals/{id}/steps", "Add one to a goal"), s.step)
	api.Handle(r, op("deleteGoal", "DELETE /goals/{id}", "Delete a goal, and get it as it last was"), s.delete)
}

func goalOf(row store.Goal) Goal {
	return Goal{row.ID, row.Title, row.Target, row.Current, api.DateOf(row.Deadline)}
}

func (s *Service) list(ctx context.Context, caller api.Caller, in *page.Request) (page.Page[Goal], error) {
	after, err := in.After()
	if err != nil {
		return page.Page[Goal]{}, err
	}
	rows, err := s.queries.List(ctx, store.ListParams{OwnerID: caller.ProfileID, AfterPlace: after.Number, RowLimit: in.Fetch()})
	return page.Of(*in, rows, func(row store.Goal) (Goal, page.Key) { return goalOf(row), page.Key{Number: row.Place} }), err
}

func (s *Service) create(ctx context.Context, caller api.Caller, in *api.Body[NewGoal]) (Goal, error) {
	params := store.CreateParams{
		ID: in.Body.ID, OwnerID: caller.ProfileID, Title: in.Body.Title, Target: in.Body.Target, Deadline: in.Body.Deadline.Column(),
	}
	if in.Body.Current != nil {
		params.CurrentCount = *in.Body.Current
	}
	row, err := s.queries.Create(ctx, params)
	if errors.Is(err, pgx.ErrNoRows) {
		err = fault.Conflict
	}
	return goalOf(row), err
}

func (s *Service) update(ctx context.Context, caller api.Caller, in *api.BodyByID[GoalFields]) (Goal, error) {
	row, err := s.queries.Update(ctx, store.UpdateParams{
		ID: in.ID, OwnerID: caller.ProfileID,
		Title: in.Body.Title, Target: in.Body.Target, CurrentCount: in.Body.Current, Deadline: in.Body.Deadline.Column(),
	})
	return goalOf(row), err
}

func (s *Service) step(ctx context.Context, caller api.Caller, in *api.BodyByID[GoalStep]) (Goal, error) {
	row, err := s.queries.Step(ctx, store.StepParams{ID: in.ID, OwnerID: caller.ProfileID, StepID: in.Body.ID, Highest: highest})
	return goalOf(row), err
}

func (s *Service) delete(ctx context.Context, caller api.Caller, in *api.ByID) (Goal, error) {
	row, err := s.queries.Delete(ctx, store.DeleteParams{ID: in.ID, OwnerID: caller.ProfileID})
	return goalOf(row), err
}
