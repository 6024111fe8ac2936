package team

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ttc/internal/feature/access"
	"ttc/internal/feature/notification"
	"ttc/internal/feature/task"
	"ttc/internal/feature/team/store"
	"ttc/internal/platform/api"
	"ttc/internal/platform/db"
	"ttc/internal/platform/page"
	"ttc/internal/platform/throttle"
)

var coachingPerLeader = throttle.Limit{Name: "tasks and recommendations", Max: 300, Window: time.Hour}

// Audience is who something is for. One of them outside the downline refuses the whole request.
type Audience struct {
	MemberIDs []uuid.UUID `json:"memberIds" format:"uuid" minItems:"1" maxItems:"500" uniqueItems:"true"`
}

// TaskAssignment gives each member a task of their own.
type TaskAssignment struct {
	ID uuid.UUID `json:"id" format:"uuid"`
	task.TaskFields
	Audience
}

// RecommendationInput recommends a course to those who have not finished it.
type RecommendationInput struct {
	CourseID uuid.UUID `json:"courseId" format:"uuid"`
	Audience
}

// Recommendation is an unfinished course that a leader recommends.
type Recommendation struct {
	CourseID uuid.UUID     `json:"courseId" format:"uuid"`
	Title    string        `json:"title"`
	Leader   access.Person `json:"leader"`
}

// Recommendations has one item for each course, in the order of the courses.
type Recommendations struct {
	Items []Recommendation `json:"items"`
}

type assignedRequest struct {
	page.Request
	MemberID uuid.UUID `query:"memberId" format:"uuid" doc:"Only this member's."`
}

type withdrawalRequest struct {
	api.ByID
	CourseID uuid.UUID `query:"courseId" format:"uuid" required:"true"`
}

func (s *Service) coach(ctx context.Context, leaderID uuid.UUID, audience Audience, act func(pgx.Tx) error) error {
	if err := s.throttle.Take(ctx, coachingPerLeader, leaderID.String()); err != nil {
		return err
	}
	return db.Transact(ctx, s.deps.Pool, func(tx pgx.Tx) error {
		if err := requireCoached(ctx, tx, leaderID, audience.MemberIDs...); err != nil {
			return err
		}
		return act(tx)
	})
}

func (s *Service) assignTask(ctx context.Context, caller api.Caller, in *api.Body[TaskAssignment]) error {
	return s.coach(ctx, caller.ProfileID, in.Body.Audience, func(tx pgx.Tx) error {
		return s.deps.Tasks.Assign(ctx, tx, caller.ProfileID, in.Body.ID, in.Body.TaskFields, in.Body.MemberIDs)
	})
}

func (s *Service) cancelTask(ctx context.Context, caller api.Caller, in *api.ByID) error {
	return db.Transact(ctx, s.deps.Pool, func(tx pgx.Tx) error {
		ownerID, err := s.deps.Tasks.Cancel(ctx, tx, caller.ProfileID, in.ID)
		if err != nil {
			return err
		}
		return requireCoached(ctx, tx, caller.ProfileID, ownerID)
	})
}

func (s *Service) listAssignedTasks(ctx context.Context, caller api.Caller, in *assignedRequest) (page.Page[task.AssignedTask], error) {
	return s.deps.Tasks.AssignedBy(ctx, caller.ProfileID, in.MemberID, in.Request)
}

func (s *Service) recommend(ctx context.Context, caller api.Caller, in *api.Body[RecommendationInput]) error {
	return s.coach(ctx, caller.ProfileID, in.Body.Audience, func(tx pgx.Tx) error {
		q := store.New(tx)
		title, err := q.GetCourseTitle(ctx, in.Body.CourseID)
		if err != nil {
			return err
		}
		added, err := q.Recommend(ctx, store.RecommendParams{
			LeaderID: caller.ProfileID, CourseID: in.Body.CourseID, MemberIds: in.Body.MemberIDs, Now: s.deps.Clock.Now(),
		})
		for _, row := range added {
			if err == nil {
				err = s.deps.Notifications.Send(ctx, tx, notification.Event{
					Type: notification.Recommendation, TargetID: in.Body.CourseID, SourceID: row.ID, ActorID: caller.ProfileID, Subject: title,
				}, row.MemberID)
			}
		}
		return err
	})
}

func (s *Service) withdraw(ctx context.Context, caller api.Caller, in *withdrawalRequest) error {
	return db.Transact(ctx, s.deps.Pool, func(tx pgx.Tx) error {
		if err := requireCoached(ctx, tx, caller.ProfileID, in.ID); err != nil {
			return err
		}
		ids, err := store.New(tx).Withdraw(ctx, store.WithdrawParams{LeaderID: caller.ProfileID, MemberID: in.ID, CourseID: in.CourseID})
		if err != nil {
			return err
		}
		return s.deps.Notifications.Withdraw(ctx, tx, []notification.Type{notification.Recommendation}, ids...)
	})
}

// RecommendedTo lists what a member's present leaders recommend.
func (s *Service) RecommendedTo(ctx context.Context, memberID uuid.UUID) ([]Recommendation, error) {
	rows, err := s.queries.ListRecommended(ctx, memberID)
	return db.Convert(rows, func(row store.ListRecommendedRow) Recommendation {
		return Recommendation{row.ID, row.Title, s.deps.Access.PersonOf(row.LeaderID, row.DisplayName, row.AvatarKey, row.Role)}
	}), err
}

func (s *Service) listRecommendations(ctx context.Context, caller api.Caller, _ *api.None) (Recommendations, error) {
	items, err := s.RecommendedTo(ctx, caller.ProfileID)
	return Recommendations{items}, err
}
