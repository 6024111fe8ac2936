package team

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ttc/internal/feature/team/store"
	"ttc/internal/platform/api"
	"ttc/internal/platform/fault"
	"ttc/internal/platform/page"
)

// FollowNote is for its author alone, while the member is in their downline.
type FollowNote struct {
	ID        uuid.UUID `json:"id" format:"uuid"`
	Text      string    `json:"text"`
	CreatedAt time.Time `json:"createdAt"`
}

// NoteText is what a leader writes.
type NoteText struct {
	Text string `json:"text" minLength:"1" maxLength:"2000"`
}

// NewNote is a note with the id that the app gave it.
type NewNote struct {
	ID uuid.UUID `json:"id" format:"uuid"`
	NoteText
}

type notesRequest struct {
	api.ByID
	page.Request
}

func (s *Service) listNotes(ctx context.Context, caller api.Caller, in *notesRequest) (page.Page[FollowNote], error) {
	before, err := in.Before()
	if err == nil {
		err = requireCoached(ctx, s.deps.Pool, caller.ProfileID, in.ID)
	}
	if err != nil {
		return page.Page[FollowNote]{}, err
	}
	rows, err := s.queries.ListNotes(ctx, store.ListNotesParams{
		LeaderID: caller.ProfileID, MemberID: in.ID, BeforeTime: before.Time(), BeforeID: before.ID, RowLimit: in.Fetch(),
	})
	return page.Of(in.Request, rows, func(row store.ListNotesRow) (FollowNote, page.Key) {
		return FollowNote(row), page.At(row.CreatedAt, row.ID)
	}), err
}

func (s *Service) createNote(ctx context.Context, caller api.Caller, in *api.BodyByID[NewNote]) (FollowNote, error) {
	if err := requireCoached(ctx, s.deps.Pool, caller.ProfileID, in.ID); err != nil {
		return FollowNote{}, err
	}
	row, err := s.queries.CreateNote(ctx, store.CreateNoteParams{
		ID: in.Body.ID, LeaderID: caller.ProfileID, MemberID: in.ID, Text: in.Body.Text, Now: s.deps.Clock.Now(),
	})
	if errors.Is(err, pgx.ErrNoRows) {
		err = fault.Conflict
	}
	return FollowNote(row), err
}

func (s *Service) updateNote(ctx context.Context, caller api.Caller, in *api.BodyByID[NoteText]) (FollowNote, error) {
	row, err := s.queries.UpdateNote(ctx, store.UpdateNoteParams{ID: in.ID, LeaderID: caller.ProfileID, Text: in.Body.Text})
	return FollowNote(row), err
}

func (s *Service) deleteNote(ctx context.Context, caller api.Caller, in *api.ByID) error {
	_, err := s.queries.DeleteNote(ctx, store.DeleteNoteParams{ID: in.ID, LeaderID: caller.ProfileID})
	return err
}
