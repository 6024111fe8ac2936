package course

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ttc/internal/feature/access"
	"ttc/internal/feature/course/store"
	"ttc/internal/platform/api"
	"ttc/internal/platform/db"
	"ttc/internal/platform/fault"
	"ttc/internal/platform/page"
)

// OwnReview is a review without its author.
type OwnReview struct {
	ID         uuid.UUID         `json:"id" format:"uuid"`
	Stars      int32             `json:"stars"`
	Text       string            `json:"text"`
	Edited     bool              `json:"edited"`
	CreatedAt  time.Time         `json:"createdAt"`
	Visibility access.Visibility `json:"visibility"`
}

// Review is a review in a course's list.
type Review struct {
	OwnReview
	Author access.Person `json:"author"`
	Mine   bool          `json:"mine"`
}

// ReviewDraft is a review as its author sends it.
type ReviewDraft struct {
	ID    uuid.UUID `json:"id" format:"uuid" doc:"An existing review keeps its own id."`
	Stars int32     `json:"stars" minimum:"1" maximum:"5"`
	Text  string    `json:"text,omitzero" maxLength:"1000"`
}

type reviewsRequest struct {
	api.ByID
	page.Request
}

func ownReviewOf(row store.Review) OwnReview {
	return OwnReview{row.ID, row.Stars, row.Text, row.Edited, row.CreatedAt, access.Visibility(row.Visibility)}
}

func (s *Service) listReviews(ctx context.Context, caller api.Caller, in *reviewsRequest) (page.Page[Review], error) {
	before, err := in.Before()
	if err != nil {
		return page.Page[Review]{}, err
	}
	visible, err := s.queries.IsCoursePublished(ctx, in.ID)
	if err != nil {
		return page.Page[Review]{}, err
	}
	if !visible {
		return page.Page[Review]{}, fault.NotFound
	}
	rows, err := s.queries.ListReviews(ctx, store.ListReviewsParams{
		ViewerID: caller.ProfileID, CourseID: in.ID, BeforeTime: before.Time(), BeforeID: before.ID, FetchRows: in.Fetch(),
	})
	return page.Of(in.Request, rows, func(row store.ListReviewsRow) (Review, page.Key) {
		author := s.deps.Access.PersonOf(row.ProfileID, row.DisplayName, row.AvatarKey, row.Role)
		review := OwnReview{row.ID, row.Stars, row.Text, row.Edited, row.CreatedAt, access.Visibility(row.Visibility)}
		return Review{review, author, author.ID == caller.ProfileID}, page.At(row.CreatedAt, row.ID)
	}), err
}

func (s *Service) saveReview(ctx context.Context, caller api.Caller, in *api.BodyByID[ReviewDraft]) (OwnReview, error) {
	return db.InTx(ctx, s.deps.Pool, func(tx pgx.Tx) (OwnReview, error) {
		q := store.New(tx)
		if _, err := q.ShareCourse(ctx, in.ID); err != nil {
			return OwnReview{}, err
		}
		_, err := q.LockEnrollment(ctx, store.LockEnrollmentParams{ProfileID: caller.ProfileID, CourseID: in.ID})
		if errors.Is(err, pgx.ErrNoRows) {
			err = errCourseNotStarted
		}
		if err != nil {
			return OwnReview{}, err
		}
		row, err := q.SaveReview(ctx, store.SaveReviewParams{
			ID: in.Body.ID, CourseID: in.ID, ProfileID: caller.ProfileID, Stars: in.Body.Stars, Text: in.Body.Text, Now: s.deps.Clock.Now(),
		})
		return ownReviewOf(row), refuseTakenID(err, "reviews_pkey")
	})
}

func (s *Service) deleteReview(ctx context.Context, caller api.Caller, in *api.ByID) error {
	return db.Transact(ctx, s.deps.Pool, func(tx pgx.Tx) error {
		id, err := store.New(tx).DeleteReview(ctx, store.DeleteReviewParams{ProfileID: caller.ProfileID, CourseID: in.ID})
		if errors.Is(err, pgx.ErrNoRows) {
			return nil
		} else if err != nil {
			return err
		}
		return s.deps.Access.Removed(ctx, tx, access.Review, id)
	})
}
