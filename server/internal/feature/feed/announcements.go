package feed

import (
	"context"
	"errors"
	"net/http"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ttc/internal/feature/feed/store"
	"ttc/internal/feature/notification"
	"ttc/internal/platform/api"
	"ttc/internal/platform/db"
	"ttc/internal/platform/fault"
)

// An announcement passes blocks and its author can still edit it, so a member's post cannot become one.
var errNotByStaff = fault.Define(http.StatusConflict, "not_by_staff")

func (s *Service) pinPost(ctx context.Context, caller api.Caller, in *api.ByID) error {
	return db.Transact(ctx, s.deps.Pool, func(tx pgx.Tx) error {
		if err := requireSight(ctx, store.New(tx), caller, in.ID); err != nil {
			return err
		}
		return s.pin(ctx, tx, in.ID)
	})
}

func (s *Service) pin(ctx context.Context, tx pgx.Tx, id uuid.UUID) error {
	pinned, err := store.New(tx).Pin(ctx, store.PinParams{ID: id, Now: s.deps.Clock.Now()})
	if err == nil && pinned == 0 {
		return errNotByStaff
	}
	db.AfterCommit(tx, s.announcing.Wake)
	return err
}

func (s *Service) unpinPost(ctx context.Context, caller api.Caller, in *api.ByID) error {
	if err := requireSight(ctx, s.queries, caller, in.ID); err != nil {
		return err
	}
	return s.queries.Unpin(ctx, in.ID)
}

// announce notifies everyone of each announcement that is due.
func (s *Service) announce(ctx context.Context) (err error) {
	for err == nil {
		err = db.Transact(ctx, s.deps.Pool, func(tx pgx.Tx) error {
			post, err := store.New(tx).ClaimAnnouncement(ctx)
			if err != nil {
				return err
			}
			return s.deps.Notifications.SendToEveryone(ctx, tx, notification.Event{
				Type: notification.Announcement, TargetID: post.ID, ActorID: post.AuthorID,
			})
		})
	}
	if errors.Is(err, pgx.ErrNoRows) {
		return nil
	}
	return err
}
