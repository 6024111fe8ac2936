// Package team shows leaders their downline, and lets them coach it.
package team

import (
	"context"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"ttc/internal/feature/access"
	"ttc/internal/feature/notification"
	"ttc/internal/feature/settings"
	"ttc/internal/feature/task"
	"ttc/internal/feature/team/store"
	"ttc/internal/platform/api"
	"ttc/internal/platform/chore"
	"ttc/internal/platform/clock"
	"ttc/internal/platform/db"
	"ttc/internal/platform/throttle"
)

// largeDownline is the size from which it is quicker to look for people in the whole team than to read the downline.
const largeDownline = 500

// Deps is what the feature needs from the rest of the server.
type Deps struct {
	Pool          *pgxpool.Pool
	Clock         clock.Clock
	Chores        *chore.List
	PublicURL     string
	Settings      *settings.Service
	Notifications *notification.Service
	Access        *access.Service
	Tasks         *task.Service
}

// Service is the team feature.
type Service struct {
	deps     Deps
	queries  *store.Queries
	throttle *throttle.Throttle
}

// New makes the Service.
func New(deps Deps) *Service {
	s := &Service{deps, store.New(db.Shared(deps.Pool)), throttle.New(deps.Pool, deps.Clock)}
	deps.Chores.Add("ended signals", time.Hour, func(ctx context.Context) error { return s.queries.DeleteEndedSignals(ctx, deps.Clock.Now()) })
	return s
}

// Register adds the operations.
func (s *Service) Register(r *api.Router) {
	op := func(id, route, summary string) api.Op {
		return api.Op{ID: id, Route: route, Access: api.Member, Summary: summary}
	}
	api.Handle(r, op("getMyTeam", "GET /me/team", "Get my sponsor, my invitation and the size of my downline"), s.getMyTeam)
	api.Handle(r, op("getUplineView", "GET /me/upline", "Get who my leaders are, and what they see of me"), s.getUplineView)
	api.Handle(r, op("listDownline", "GET /downline", "List one person's recruits, or search my downline"), s.listDownline)
	api.Handle(r, op("listAttention", "GET /downline/attention", "List who in my downline needs me, most urgent first"), s.listAttention)
	api.Handle(r, op("getFollowUp", "GET /downline/{id}", "Get the progress of someone in my downline"), s.getFollowUp)

	api.Handle(r, op("listNotes", "GET /downline/{id}/notes", "List my notes on a member, newest first"), s.listNotes)
	api.Handle(r, op("createNote", "POST /downline/{id}/notes", "Write a note that only I can read"), s.createNote)
	api.Handle(r, op("updateNote", "PUT /notes/{id}", "Change a note"), s.updateNote)
	api.HandleEmpty(r, op("deleteNote", "DELETE /notes/{id}", "Delete a note"), s.deleteNote)

	api.Handle(r, op("listAssignedTasks", "GET /downline/tasks", "List the tasks that I assigned, latest first"), s.listAssignedTasks)
	api.HandleEmpty(r, op("assignTask", "POST /downline/tasks", "Assign a task to people in my downline"), s.assignTask)
	api.HandleEmpty(r, op("cancelTask", "DELETE /downline/tasks/{id}", "Cancel a task that I assigned"), s.cancelTask)

	api.HandleEmpty(r, op("recommendCourse", "POST /downline/recommendations", "Recommend a course to people in my downline"), s.recommend)
	api.HandleEmpty(r, op("withdrawRecommendation", "DELETE /downline/{id}/recommendations", "Take back a recommendation"), s.withdraw)
	api.Handle(r, op("listRecommendations", "GET /recommendations", "List the courses that my leaders recommend"), s.listRecommendations)
}
