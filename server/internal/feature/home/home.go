// Package home gathers what the first screen and the navigation's badges show.
package home

import (
	"context"

	"ttc/internal/feature/chat"
	"ttc/internal/feature/course"
	"ttc/internal/feature/member"
	"ttc/internal/feature/moderation"
	"ttc/internal/feature/notification"
	"ttc/internal/feature/points"
	"ttc/internal/platform/api"
	"ttc/internal/platform/page"
)

const latestCertificates = 3

// Deps is what the feature needs from the rest of the server.
type Deps struct {
	Courses       *course.Service
	Points        *points.Service
	Notifications *notification.Service
	Members       *member.Service
	Chat          *chat.Service
	Moderation    *moderation.Service
}

// Service is the home feature.
type Service struct{ deps Deps }

// Home is a member's first screen.
type Home struct {
	Standing      points.Standing       `json:"standing"`
	CurrentCourse *course.CurrentCourse `json:"currentCourse,omitzero" doc:"The unfinished course last worked on, or else a first one to start. Absent when none is left."`
	Certificates  []course.Certificate  `json:"certificates" doc:"The latest few."`
}

// Badges counts what waits for the caller.
type Badges struct {
	Notifications int `json:"notifications"`
	Messages      int `json:"messages"`
	Reports       int `json:"reports" doc:"0 except for staff."`
	Approvals     int `json:"approvals" doc:"0 except for staff."`
	Submissions   int `json:"submissions" doc:"0 except for staff."`
}

// New makes the Service.
func New(deps Deps) *Service { return &Service{deps} }

// Register adds the feature's operations.
func (s *Service) Register(r *api.Router) {
	api.Handle(r, api.Op{ID: "getHome", Route: "GET /home", Access: api.Member, Summary: "Read my level, course in progress and latest certificates"}, s.getHome)
	api.Handle(r, api.Op{ID: "getBadges", Route: "GET /badges", Access: api.Member, Summary: "Count what waits for me"}, s.getBadges)
}

func (s *Service) getHome(ctx context.Context, caller api.Caller, _ *api.None) (home Home, err error) {
	if home.Standing, err = s.deps.Points.StandingOf(ctx, caller); err != nil {
		return home, err
	}
	if home.CurrentCourse, err = s.deps.Courses.Current(ctx, caller.ProfileID); err != nil {
		return home, err
	}
	certificates, err := s.deps.Courses.Certificates(ctx, caller.ProfileID, page.Request{Limit: latestCertificates})
	home.Certificates = certificates.Items
	return home, err
}

func (s *Service) getBadges(ctx context.Context, caller api.Caller, _ *api.None) (badges Badges, err error) {
	if badges.Notifications, err = s.deps.Notifications.UnreadCount(ctx, caller.ProfileID); err != nil {
		return badges, err
	}
	badges.Messages, err = s.deps.Chat.UnreadCount(ctx, caller.ProfileID)
	if err != nil || !caller.Has(api.Staff) {
		return badges, err
	}
	if badges.Approvals, err = s.deps.Members.CountPending(ctx); err != nil {
		return badges, err
	}
	if badges.Reports, err = s.deps.Moderation.OpenCases(ctx, caller.ProfileID); err != nil {
		return badges, err
	}
	badges.Submissions, err = s.deps.Courses.WaitingSubmissions(ctx)
	return badges, err
}
