package notification

import (
	"context"
	"time"

	"github.com/google/uuid"

	"ttc/internal/feature/notification/store"
	"ttc/internal/platform/api"
	"ttc/internal/platform/page"
)

// Notification is one row of a person's list.
type Notification struct {
	ID        uuid.UUID `json:"id" format:"uuid"`
	Type      Type      `json:"type"`
	TargetID  uuid.UUID `json:"targetId" format:"uuid"`
	Read      bool      `json:"read"`
	CreatedAt time.Time `json:"createdAt"`
	ActorName string    `json:"actorName,omitzero"`
	Subject   string    `json:"subject,omitzero"`
	Outcome   Outcome   `json:"outcome,omitzero"`
}

// Register adds the operations.
func (s *Service) Register(r *api.Router) {
	api.Handle(r, api.Op{ID: "listNotifications", Route: "GET /notifications", Access: api.Member, Summary: "List my notifications, newest first"},
		s.list)
	api.HandleEmpty(r, api.Op{ID: "readNotification", Route: "POST /notifications/{id}/read", Access: api.Member, Summary: "Mark a notification as read"},
		func(ctx context.Context, caller api.Caller, in *api.ByID) error {
			_, err := s.queries.Read(ctx, store.ReadParams{ID: in.ID, ProfileID: caller.ProfileID})
			return err
		})
	api.HandleEmpty(r, api.Op{ID: "readAllNotifications", Route: "POST /notifications/read", Access: api.Member, Summary: "Mark all my notifications as read"},
		func(ctx context.Context, caller api.Caller, _ *api.None) error {
			return s.queries.ReadAll(ctx, caller.ProfileID)
		})
}

func (s *Service) list(ctx context.Context, caller api.Caller, in *page.Request) (page.Page[Notification], error) {
	before, err := in.Before()
	if err != nil {
		return page.Page[Notification]{}, err
	}
	rows, err := s.queries.List(ctx, store.ListParams{
		ProfileID: caller.ProfileID, BeforeTime: before.Time(), BeforeID: before.ID, RowLimit: in.Fetch(),
	})
	return page.Of(*in, rows, func(row store.ListRow) (Notification, page.Key) {
		return Notification{
			ID: row.ID, Type: Type(row.Type), TargetID: row.TargetID, Read: row.Read, CreatedAt: row.CreatedAt,
			ActorName: row.ActorName, Subject: row.Subject, Outcome: Outcome(row.Outcome),
		}, page.At(row.CreatedAt, row.ID)
	}), err
}
