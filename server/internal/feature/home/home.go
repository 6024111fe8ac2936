// Package home gathers what the first screen and the navigation's badges show.
package home

import (
	"context"

	"ttc/internal/feature/calendar"
	"ttc/internal/feature/chat"
	"ttc/internal/feature/contact"
	"ttc/internal/feature/course"
	"ttc/internal/feature/member"
	"ttc/internal/feature/moderation"
	"ttc/internal/feature/notification"
	"ttc/internal/feature/points"
	"ttc/internal/feature/task"
	"ttc/internal/feature/team"
	"ttc/internal/platform/api"
	"ttc/internal/platform/page"
)

const (
	latestCertificates = 3
	// rowsToday is how many tasks, contacts and people the Today list shows of each.
	rowsToday = 3
)

// Deps is what the feature needs from the rest of the server.
type Deps struct {
	Courses       *course.Service
	Points        *points.Service
	Notifications *notification.Service
	Members       *member.Service
	Chat          *chat.Service
	Moderation    *moderation.Service
	Tasks         *task.Service
	Contacts      *contact.Service
	Calendar      *calendar.Service
	Team          *team.Service
}

// Service is the home feature.
type Service struct{ deps Deps }

// Home is a member's first screen.
type Home struct {
	Standing        points.Standing           `json:"standing"`
	CurrentCourse   *course.CurrentCourse     `json:"currentCourse,omitzero" doc:"The unfinished course last worked on, or else a first one to start. Absent when none is left."`
	Certificates    []course.Certificate      `json:"certificates" doc:"The latest few."`
	NextEvent       *calendar.CalendarEvent   `json:"nextEvent,omitzero"`
	Tasks           task.OpenTasks            `json:"tasks"`
	Contacts        contact.DueContacts       `json:"contacts"`
	Attention       page.Page[team.Attention] `json:"attention" doc:"The most urgent few."`
	Recommendations []team.Recommendation     `json:"recommendations"`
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
	api.Handle(r, api.Op{ID: "getHome", Route: "GET /home", Access: api.Member, Summary: "Read what my first screen shows"}, s.getHome)
	api.Handle(r, api.Op{ID: "getBadges", Route: "GET /badges", Access: api.Member, Summary: "Count what waits for me"}, s.getBadges)
}

func (s *Service) getHome(ctx context.Context, caller api.Caller, in *team.OnDay) (home Home, err error) {
	today, err := s.deps.Team.DayOf(ctx, *in)
	if err != nil {
		return home, err
	}
	if home.Tasks, err = s.deps.Tasks.Next(ctx, caller.ProfileID, rowsToday); err != nil {
		return home, err
	}
	if home.Contacts, err = s.deps.Contacts.Due(ctx, caller.ProfileID, today, rowsToday); err != nil {
		return home, err
	}
	if home.Attention, err = s.deps.Team.NeedingAttention(ctx, caller.ProfileID, today, page.Request{Limit: rowsToday}); err != nil {
		return home, err
	}
	if home.Recommendations, err = s.deps.Team.RecommendedTo(ctx, caller.ProfileID); err != nil {
		return home, err
	}
	if home.NextEvent, err = s.deps.Calendar.Next(ctx, caller.ProfileID); err != nil {
		return home, err
	}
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
