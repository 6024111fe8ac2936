package course

import (
	"context"

	"github.com/danielgtaylor/huma/v2"
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ttc/internal/feature/media"
	"ttc/internal/platform/api"
)

// State says who sees a course or a lesson.
type State string

const (
	draft     State = "draft"
	published State = "published"
	archived  State = "archived"
)

// Schema implements huma.SchemaProvider.
func (State) Schema(huma.Registry) *huma.Schema { return api.Enum(draft, published, archived) }

// transition gives the state that an action leads to. Repeating an action changes nothing.
type transition func(State) (State, error)

func publish(from State) (State, error) {
	if from == archived {
		return from, errArchived
	}
	return published, nil
}

func unpublish(from State) (State, error) {
	if from == published {
		return draft, nil
	}
	return from, nil
}

func restore(from State) (State, error) {
	if from == archived {
		return draft, nil
	}
	return from, nil
}

// Ordering reorders courses or lessons.
type Ordering struct {
	IDs []uuid.UUID `json:"ids" format:"uuid" minItems:"1" maxItems:"1000" uniqueItems:"true" doc:"These swap places to stand in this order. Any left out stay where they are."`
}

// Removal tells what became of a removed course or lesson.
type Removal struct {
	Archived bool `json:"archived" doc:"False when it held no progress and was erased."`
}

// replaceCover leaves an unchanged key alone, since another editor may have uploaded it.
func (s *Service) replaceCover(ctx context.Context, tx pgx.Tx, editorID uuid.UUID, before, after string) error {
	if before == after {
		return nil
	}
	if after != "" {
		if err := s.deps.Media.Attach(ctx, tx, editorID, media.Cover, after, "coverKey"); err != nil {
			return err
		}
	}
	return s.deps.Media.Release(ctx, tx, before)
}
