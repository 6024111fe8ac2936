package member

import (
	"context"
	"errors"
	"net/http"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ttc/internal/feature/access"
	"ttc/internal/feature/member/store"
	"ttc/internal/platform/fault"
)

var errIsStaff = fault.Define(http.StatusConflict, "cannot_suspend_staff")

// Suspend closes the team to a member, with a reason that they will read.
func (s *Service) Suspend(ctx context.Context, tx pgx.Tx, id uuid.UUID, reason string) error {
	_, err := store.New(tx).Suspend(ctx, store.SuspendParams{ID: id, Reason: reason})
	if errors.Is(err, pgx.ErrNoRows) {
		return errIsStaff
	}
	return err
}

// Reinstate lifts a suspension.
func (s *Service) Reinstate(ctx context.Context, tx pgx.Tx, id uuid.UUID) error {
	return store.New(tx).Reinstate(ctx, id)
}

// Profiles offers the name, picture and bio of members to moderation.
func (s *Service) Profiles() access.Content { return profiles{} }

type profiles struct{}

func (profiles) Lock(ctx context.Context, tx pgx.Tx, id uuid.UUID) (access.Item, error) {
	row, err := store.New(tx).LockProfile(ctx, id)
	return access.Item{
		Kind: access.Profile, ID: id, AuthorID: id, Visibility: access.Visibility(row.Visibility),
		Text: strings.TrimSpace(row.DisplayName + "\n" + row.Bio), ImageKey: orEmpty(row.AvatarKey),
	}, err
}

func (profiles) IsVisibleTo(ctx context.Context, tx pgx.Tx, id, viewerID uuid.UUID) (bool, error) {
	return store.New(tx).IsProfileVisible(ctx, store.IsProfileVisibleParams{ID: id, ViewerID: viewerID})
}

func (profiles) SetVisibility(ctx context.Context, tx pgx.Tx, item access.Item, to access.Visibility) error {
	_, err := store.New(tx).SetVisibility(ctx, store.SetVisibilityParams{ID: item.ID, Visibility: string(to)})
	return err
}

func (profiles) HideAllBy(ctx context.Context, tx pgx.Tx, authorID uuid.UUID) ([]uuid.UUID, error) {
	return store.New(tx).SetVisibility(ctx, store.SetVisibilityParams{ID: authorID, Visibility: string(access.Hidden)})
}
