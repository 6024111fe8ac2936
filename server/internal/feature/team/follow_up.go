package team

import (
	"context"
	"time"

	"github.com/google/uuid"

	"ttc/internal/feature/access"
	"ttc/internal/feature/course"
	"ttc/internal/feature/team/store"
	"ttc/internal/platform/api"
	"ttc/internal/platform/db"
	"ttc/internal/platform/fault"
)

// FollowUp is all that a leader sees of a member.
type FollowUp struct {
	access.Person
	JoinedAt      time.Time        `json:"joinedAt"`
	LastActiveDay api.Date         `json:"lastActiveDay" doc:"In the team's zone."`
	Progress      int              `json:"progress"`
	Courses       []CourseProgress `json:"courses"`
	Signals       []Signal         `json:"signals"`
}

// CourseProgress is how far a member is in one course.
type CourseProgress struct {
	ID             uuid.UUID `json:"id" format:"uuid"`
	Title          string    `json:"title"`
	Progress       int       `json:"progress"`
	NextLesson     string    `json:"nextLesson,omitzero" doc:"Its title."`
	HasCertificate bool      `json:"hasCertificate"`
	IsRecommended  bool      `json:"isRecommended" doc:"By me."`
}

// UplineView tells a member who follows them, and what those people see.
type UplineView struct {
	Leaders []access.Person `json:"leaders" doc:"My sponsor first."`
	Seen    FollowUp        `json:"seen"`
}

type followUpRequest struct {
	api.ByID
	OnDay
}

// requireCoached answers not found unless the leader can coach each of the members.
func requireCoached(ctx context.Context, conn db.Conn, leaderID uuid.UUID, memberIDs ...uuid.UUID) error {
	coached, err := store.New(conn).KeepCoached(ctx, store.KeepCoachedParams{LeaderID: leaderID, Ids: memberIDs})
	if err == nil && len(coached) < len(memberIDs) {
		return fault.NotFound
	}
	return err
}

func (s *Service) getFollowUp(ctx context.Context, caller api.Caller, in *followUpRequest) (FollowUp, error) {
	if err := requireCoached(ctx, s.deps.Pool, caller.ProfileID, in.ID); err != nil {
		return FollowUp{}, err
	}
	return s.followUp(ctx, caller.ProfileID, in.ID, in.OnDay)
}

func (s *Service) getUplineView(ctx context.Context, caller api.Caller, _ *api.None) (view UplineView, err error) {
	if view.Seen, err = s.followUp(ctx, caller.ProfileID, caller.ProfileID, OnDay{}); err != nil {
		return view, err
	}
	leaders, err := s.queries.ListUpline(ctx, caller.ProfileID)
	view.Leaders = db.Convert(leaders, func(row store.ListUplineRow) access.Person {
		return s.deps.Access.PersonOf(row.LeaderID, row.DisplayName, row.AvatarKey, row.Role)
	})
	return view, err
}

func (s *Service) followUp(ctx context.Context, viewerID, memberID uuid.UUID, on OnDay) (FollowUp, error) {
	row, err := s.queries.GetPresence(ctx, store.GetPresenceParams{ViewerID: viewerID, ID: memberID})
	if err != nil {
		return FollowUp{}, err
	}
	found := FollowUp{Person: s.deps.Access.PersonOf(memberID, row.DisplayName, row.AvatarKey, row.Role), JoinedAt: row.JoinedAt}
	if found.LastActiveDay, err = s.teamDay(ctx, row.ActiveAt); err != nil {
		return found, err
	}
	today, err := s.DayOf(ctx, on)
	if err != nil {
		return found, err
	}
	signals, err := s.signalsOf(ctx, viewerID, today, memberID)
	if err != nil {
		return found, err
	}
	courses, err := s.queries.ListProgress(ctx, store.ListProgressParams{LeaderID: viewerID, MemberID: memberID})
	var completed, lessons int
	found.Courses = db.Convert(courses, func(c store.ListProgressRow) CourseProgress {
		completed, lessons = completed+int(c.Completed), lessons+int(c.Lessons)
		return CourseProgress{c.ID, c.Title, course.Percent(int(c.Completed), int(c.Lessons)), c.NextLesson, c.HasCertificate, c.IsRecommended}
	})
	found.Progress, found.Signals = course.Percent(completed, lessons), signals[memberID]
	return found, err
}
