// Package calendar holds the team's meetings and live sessions, who has booked them, and their reminders.
package calendar

import (
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"ttc/internal/feature/access"
	"ttc/internal/feature/calendar/store"
	"ttc/internal/feature/notification"
	"ttc/internal/feature/settings"
	"ttc/internal/platform/api"
	"ttc/internal/platform/chore"
	"ttc/internal/platform/clock"
	"ttc/internal/platform/db"
)

const reminderInterval = 15 * time.Second

// Deps is what the feature needs from the rest of the server.
type Deps struct {
	Pool          *pgxpool.Pool
	Clock         clock.Clock
	Chores        *chore.List
	Settings      *settings.Service
	Notifications *notification.Service
	Access        *access.Service
}

// Service is the feature.
type Service struct {
	deps    Deps
	queries *store.Queries
}

// New makes the Service.
func New(deps Deps) *Service {
	s := &Service{deps, store.New(db.Shared(deps.Pool))}
	deps.Chores.Add("event reminders", reminderInterval, s.remind)
	return s
}

// Register adds the operations.
func (s *Service) Register(r *api.Router) {
	api.Handle(r, api.Op{ID: "listEvents", Route: "GET /events", Access: api.Member, Summary: "List the events that start in a period, earliest first"},
		s.listEvents)
	api.Handle(r, api.Op{ID: "getEvent", Route: "GET /events/{id}", Access: api.Member, Summary: "Get an event"}, s.getEvent)
	api.HandleEmpty(r, api.Op{ID: "bookEvent", Route: "PUT /events/{id}/booking", Access: api.Member, Summary: "Book an event, and get its reminders"},
		s.book)
	api.HandleEmpty(r, api.Op{ID: "unbookEvent", Route: "DELETE /events/{id}/booking", Access: api.Member, Summary: "Give up my booking"}, s.unbook)

	api.Handle(r, api.Op{ID: "createEvent", Route: "POST /staff/events", Access: api.Staff, Summary: "Create an event or a weekly series"}, s.createEvent)
	api.Handle(r, api.Op{ID: "getStaffEvent", Route: "GET /staff/events/{id}", Access: api.Staff, Summary: "Get an event as it is edited"}, s.getStaffEvent)
	api.Handle(r, api.Op{ID: "editEvent", Route: "PATCH /staff/events/{id}", Access: api.Staff, Summary: "Change one date, or it and the following"},
		s.editEvent)
	api.HandleEmpty(r, api.Op{ID: "setEventState", Route: "PUT /staff/events/{id}/state", Access: api.Staff, Summary: "Cancel, remove or restore dates"},
		s.setState)
	api.Handle(r, api.Op{ID: "listBookings", Route: "GET /staff/events/{id}/bookings", Access: api.Staff, Summary: "List who has booked, in the order they did"},
		s.listBookings)
}
