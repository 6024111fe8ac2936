package dashboard

import (
	"context"

	"github.com/google/uuid"

	"ttc/internal/feature/dashboard/store"
	"ttc/internal/platform/api"
	"ttc/internal/platform/db"
	"ttc/internal/platform/page"
)

// Completion is how far the team has got in a course.
type Completion struct {
	ID       uuid.UUID `json:"id" format:"uuid"`
	Title    string    `json:"title"`
	Started  int64     `json:"started"`
	Finished int64     `json:"finished" doc:"Those who hold its certificate."`
}

// FunnelStep is a published lesson.
type FunnelStep struct {
	ID            uuid.UUID `json:"id" format:"uuid"`
	Title         string    `json:"title"`
	Completed     int64     `json:"completed"`
	DropOff       int64     `json:"dropOff" doc:"How many fewer completed it than the lesson before, or than started the course."`
	AwaitingGrade int64     `json:"awaitingGrade"`
}

// Funnel shows where a course loses people.
type Funnel struct {
	Started int64        `json:"started"`
	Lessons []FunnelStep `json:"lessons"`
}

func (s *Service) listCompletions(ctx context.Context, _ api.Caller, in *page.Request) (page.Page[Completion], error) {
	after, err := in.After()
	if err != nil {
		return page.Page[Completion]{}, err
	}
	rows, err := s.queries.ListCompletions(ctx, store.ListCompletionsParams{AfterPosition: after.Number, AfterID: after.ID, RowLimit: in.Fetch()})
	return page.Of(*in, rows, func(row store.ListCompletionsRow) (Completion, page.Key) {
		return Completion{row.ID, row.Title, row.Started, row.Finished}, page.Key{Number: int64(row.Position), ID: row.ID}
	}), err
}

func (s *Service) getFunnel(ctx context.Context, _ api.Caller, in *api.ByID) (Funnel, error) {
	started, err := s.queries.CountStarters(ctx, in.ID)
	if err != nil {
		return Funnel{}, err
	}
	rows, err := s.queries.ListSteps(ctx, in.ID)
	arrived := started
	return Funnel{started, db.Convert(rows, func(row store.ListStepsRow) FunnelStep {
		step := FunnelStep{row.ID, row.Title, row.Completed, max(0, arrived-row.Completed), row.AwaitingGrade}
		arrived = row.Completed
		return step
	})}, err
}
