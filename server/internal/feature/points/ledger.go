package points

import (
	"context"
	"time"

	"github.com/danielgtaylor/huma/v2"
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"

	"ttc/internal/feature/points/store"
	"ttc/internal/platform/api"
	"ttc/internal/platform/db"
)

// Reason is why points are given.
type Reason string

// The reasons for points. A like is awarded in SQL, by award_likes.
const (
	Lesson      Reason = "lesson"
	Certificate Reason = "certificate"
	Post        Reason = "post"
	Like        Reason = "like"
)

// Schema implements huma.SchemaProvider.
func (Reason) Schema(huma.Registry) *huma.Schema { return api.Enum(Lesson, Certificate, Post, Like) }

const paidPostsEachDay = 5

var amounts = map[Reason]int32{Lesson: 10, Certificate: 50, Post: 2}

// ForgetZone has the team's time zone read again. What was earned stays on its day, so no sum changes.
func (s *Service) ForgetZone() { s.zone.Store(nil) }

// Today is the day in the team's time zone.
func (s *Service) Today(ctx context.Context, conn db.Conn) (pgtype.Date, error) {
	zone := s.zone.Load()
	if zone == nil {
		name, err := store.New(conn).GetTimeZone(ctx)
		if err != nil {
			return pgtype.Date{}, err
		}
		if zone, err = time.LoadLocation(name); err != nil {
			return pgtype.Date{}, err
		}
		s.zone.Store(zone)
	}
	return pgtype.Date{Time: s.deps.Clock.Now().In(zone), Valid: true}, nil
}

// Award gives points in their cause's transaction, once for each person, reason and cause.
func (s *Service) Award(ctx context.Context, tx pgx.Tx, profileID uuid.UUID, reason Reason, causeID uuid.UUID) error {
	today, err := s.Today(ctx, tx)
	if err != nil {
		return err
	}
	return store.New(tx).Award(ctx, store.AwardParams{
		ProfileID: profileID, Reason: string(reason), CauseID: causeID, Amount: amounts[reason], Day: today,
	})
}

// AwardPost pays for a new post if it is among its author's first of the day. Unless it is live, the points wait.
func (s *Service) AwardPost(ctx context.Context, tx pgx.Tx, authorID, postID uuid.UUID, live bool) error {
	today, err := s.Today(ctx, tx)
	if err != nil {
		return err
	}
	return store.New(tx).AwardPost(ctx, store.AwardPostParams{
		ProfileID: authorID, PostID: postID, Amount: amounts[Post], Day: today, Live: live, Slots: paidPostsEachDay,
	})
}

// SetPostsLive takes back what posts and their likes earned, or returns it to the days on which it was earned.
func (s *Service) SetPostsLive(ctx context.Context, tx pgx.Tx, live bool, postIDs ...uuid.UUID) error {
	return store.New(tx).SetPostsLive(ctx, store.SetPostsLiveParams{PostIds: postIDs, Live: live})
}

// RevokePost erases what a post and its likes earned.
func (s *Service) RevokePost(ctx context.Context, tx pgx.Tx, postID uuid.UUID) error {
	return store.New(tx).RevokePost(ctx, postID)
}
