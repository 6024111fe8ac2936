package feed

import (
	"context"

	"github.com/google/uuid"

	"ttc/internal/feature/feed/store"
	"ttc/internal/platform/api"
	"ttc/internal/platform/db"
	"ttc/internal/platform/fault"
)

type like struct{ postID, memberID uuid.UUID }

func (s *Service) setLike(isSet bool) func(context.Context, api.Caller, *api.ByID) error {
	return func(ctx context.Context, caller api.Caller, in *api.ByID) error {
		seesPost, err := s.likes.Do(ctx, isSet, like{in.ID, caller.ProfileID})
		if err == nil && !seesPost {
			return fault.NotFound
		}
		return err
	}
}

// changeLikes gives those that arrive together one commit, since a post's row stays locked until that is on disk.
func (s *Service) changeLikes(ctx context.Context, isSet bool, likes []like) (seesPost []bool, err error) {
	places, err := s.storeLikes(ctx, isSet,
		db.Convert(likes, func(l like) uuid.UUID { return l.postID }), db.Convert(likes, func(l like) uuid.UUID { return l.memberID }))
	seesPost = make([]bool, len(likes))
	for _, place := range places {
		seesPost[place-1] = true
	}
	return seesPost, err
}

func (s *Service) storeLikes(ctx context.Context, isSet bool, postIDs, memberIDs []uuid.UUID) (allowedPlaces []int32, err error) {
	if !isSet {
		return s.queries.Unlike(ctx, store.UnlikeParams{PostIds: postIDs, MemberIds: memberIDs})
	}
	today, err := s.deps.Points.Today(ctx, s.deps.Pool)
	if err != nil {
		return nil, err
	}
	return s.queries.Like(ctx, store.LikeParams{PostIds: postIDs, MemberIds: memberIDs, Day: today})
}
