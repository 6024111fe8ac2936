package feed

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"ttc/internal/feature/feed/store"
	"ttc/internal/platform/api"
	"ttc/internal/platform/db"
	"ttc/internal/platform/fault"
)

// likeChange gathers the members who make the same change, since a post's row stays locked until each commit is on disk.
type likeChange struct {
	postID uuid.UUID
	isSet  bool
}

func (s *Service) setLike(isSet bool) func(context.Context, api.Caller, *api.ByID) error {
	return func(ctx context.Context, caller api.Caller, in *api.ByID) error {
		seesPost, err := s.likes.Do(ctx, likeChange{in.ID, isSet}, caller.ProfileID)
		if err == nil && !seesPost {
			return fault.NotFound
		}
		return err
	}
}

func (s *Service) changeLikes(ctx context.Context, change likeChange, memberIDs []uuid.UUID) (seesPost []bool, err error) {
	viewerIDs, err := s.storeLikes(ctx, change, memberIDs)
	return db.Convert(memberIDs, func(id uuid.UUID) bool { return slices.Contains(viewerIDs, id) }), err
}

func (s *Service) storeLikes(ctx context.Context, change likeChange, memberIDs []uuid.UUID) (viewerIDs []uuid.UUID, err error) {
	if !change.isSet {
		return s.queries.Unlike(ctx, store.UnlikeParams{ID: change.postID, MemberIds: memberIDs})
	}
	today, err := s.deps.Points.Today(ctx, s.deps.Pool)
	if err != nil {
		return nil, err
	}
	return s.queries.Like(ctx, store.LikeParams{ID: change.postID, MemberIds: memberIDs, Day: today})
}
