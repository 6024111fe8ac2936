// Package push carries notifications to phones through Expo's push service. Triggers fill its outbox in the
// transaction of each cause, and chores empty it.
package push

import (
	"context"
	"slices"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"ttc/internal/feature/push/store"
	"ttc/internal/platform/api"
	"ttc/internal/platform/chore"
	"ttc/internal/platform/clock"
	"ttc/internal/platform/db"
	"ttc/internal/platform/expo"
)

// Deps is what the feature needs. Without an address for Expo, nothing is sent.
type Deps struct {
	Pool   *pgxpool.Pool
	Clock  clock.Clock
	Chores *chore.List
	Expo   expo.Client
}

// Service keeps phones and preferences, and sends to them.
type Service struct {
	deps    Deps
	queries *store.Queries
}

// New makes the Service and adds its chores.
func New(deps Deps) *Service {
	s := &Service{deps, store.New(deps.Pool)}
	if s.isAvailable() {
		deps.Chores.Add("push", time.Second, s.sendDue)
		deps.Chores.Add("push receipts", time.Minute, s.checkReceipts)
	}
	deps.Chores.Add("expired pushes", 10*time.Minute, func(ctx context.Context) error {
		return s.queries.Expire(ctx, deps.Clock.Now().Add(-longestLife))
	})
	return s
}

func (s *Service) isAvailable() bool { return s.deps.Expo.URL != "" }

// PushSettings are one person's choices, for all their phones.
type PushSettings struct { //nolint:revive // a schema's name is unique across features
	Available bool          `json:"available" doc:"Whether this server sends push notifications."`
	Topics    []TopicSwitch `json:"topics"`
	Preview   bool          `json:"preview" doc:"Whether a push shows a message's text."`
}

// TopicSwitch is whether one topic is pushed.
type TopicSwitch struct {
	Topic Topic `json:"topic"`
	On    bool  `json:"on"`
}

// SwitchInput turns something on or off.
type SwitchInput struct {
	On bool `json:"on"`
}

// PhoneInput is where a phone is reached.
type PhoneInput struct {
	Token string `json:"token" maxLength:"200" pattern:"^Expo(nent)?PushToken\\[[!-Z^-~]+\\]$"`
}

type topicRequest struct {
	Topic Topic `path:"topic"`
	Body  SwitchInput
}

// Register adds the operations. Applicants may use them, to hear of their approval.
func (s *Service) Register(r *api.Router) {
	api.Handle(r, api.Op{ID: "getPushSettings", Route: "GET /push/settings", Access: api.Applicant, Summary: "Get my push settings"}, s.settings)
	api.HandleEmpty(r, api.Op{ID: "setPushTopic", Route: "PUT /push/topics/{topic}", Access: api.Applicant, Summary: "Turn push on or off for a topic"},
		func(ctx context.Context, caller api.Caller, in *topicRequest) error {
			return s.queries.SetTopic(ctx, store.SetTopicParams{ProfileID: caller.ProfileID, Topic: string(in.Topic), IsOn: in.Body.On})
		})
	api.HandleEmpty(r, api.Op{ID: "setPushPreview", Route: "PUT /push/preview", Access: api.Applicant, Summary: "Show or hide messages' text in a push"},
		func(ctx context.Context, caller api.Caller, in *api.Body[SwitchInput]) error {
			return s.queries.SetPreview(ctx, store.SetPreviewParams{ProfileID: caller.ProfileID, Preview: in.Body.On})
		})
	api.HandleEmpty(r, api.Op{ID: "registerPhone", Route: "PUT /push/phone", Access: api.Applicant, Summary: "Push to this phone while this sign-in lasts"}, s.register)
	api.HandleEmpty(r, api.Op{ID: "unregisterPhone", Route: "DELETE /push/phone", Access: api.SignedIn, Summary: "Stop pushing to this phone"},
		func(ctx context.Context, caller api.Caller, _ *api.None) error {
			return s.queries.ForgetDevice(ctx, caller.SessionID)
		})
}

func (s *Service) settings(ctx context.Context, caller api.Caller, _ *api.None) (PushSettings, error) {
	chosen, err := s.queries.GetPreferences(ctx, caller.ProfileID)
	settings := PushSettings{Available: s.isAvailable(), Preview: chosen.Preview}
	for _, topic := range topics {
		if topic != staffWork || caller.IsStaff {
			settings.Topics = append(settings.Topics, TopicSwitch{topic, !slices.Contains(chosen.Muted, string(topic))})
		}
	}
	return settings, err
}

// register takes the token from whoever held it: they signed out of that phone without reaching the server.
func (s *Service) register(ctx context.Context, caller api.Caller, in *api.Body[PhoneInput]) error {
	return db.Transact(ctx, s.deps.Pool, func(tx pgx.Tx) error {
		q := store.New(tx)
		if _, err := q.LockSession(ctx, caller.SessionID); err != nil {
			return err
		}
		if err := q.ReleaseOtherToken(ctx, store.ReleaseOtherTokenParams{SessionID: caller.SessionID, Token: in.Body.Token}); err != nil {
			return err
		}
		return q.RegisterDevice(ctx, store.RegisterDeviceParams{
			SessionID: caller.SessionID, ProfileID: caller.ProfileID, Token: in.Body.Token, Now: s.deps.Clock.Now(),
		})
	})
}
