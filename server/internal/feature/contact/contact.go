// Package contact keeps each member's private list of prospects, and imports and exports it.
package contact

import (
	"cmp"
	"context"
	"errors"
	"sync"

	"github.com/danielgtaylor/huma/v2"
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"golang.org/x/sync/semaphore"

	"ttc/internal/feature/contact/store"
	"ttc/internal/platform/api"
	"ttc/internal/platform/clock"
	"ttc/internal/platform/db"
	"ttc/internal/platform/fault"
	"ttc/internal/platform/sheet"
	"ttc/internal/platform/text"
	"ttc/internal/platform/throttle"
)

// Deps is what the feature needs from the rest of the server.
type Deps struct {
	Pool  *pgxpool.Pool
	Clock clock.Clock
}

// Service is the feature.
type Service struct {
	pool      *pgxpool.Pool
	queries   *store.Queries
	throttle  *throttle.Throttle
	importing *semaphore.Weighted
	// turns holds, for each member who is importing, a channel that closes when they are done.
	turns sync.Map
}

// New makes the Service.
func New(deps Deps) *Service {
	return &Service{
		pool: deps.Pool, queries: store.New(db.Shared(deps.Pool)), throttle: throttle.New(deps.Pool, deps.Clock),
		importing: semaphore.NewWeighted(bytesImportedAtOnce),
	}
}

// Status is how far a member has got with a contact.
type Status string

// The statuses.
const (
	Fresh    Status = "new"
	InTouch  Status = "in_touch"
	FollowUp Status = "follow_up"
)

// Schema implements huma.SchemaProvider.
func (Status) Schema(huma.Registry) *huma.Schema { return api.Enum(Fresh, InTouch, FollowUp) }

// The limits of ContactFields, for imports.
const (
	maxName  = 60
	maxPhone = 40
	maxNote  = 2000
)

// ContactFields is what a member knows of a contact.
type ContactFields struct {
	Name          string   `json:"name" minLength:"1" maxLength:"60"`
	Phone         string   `json:"phone,omitzero" maxLength:"40"`
	Note          string   `json:"note,omitzero" maxLength:"2000"`
	NextContactAt api.Date `json:"nextContactAt,omitzero"`
}

// ContactDraft is a contact as its owner writes it.
type ContactDraft struct {
	ContactFields
	Status Status `json:"status,omitzero" doc:"new, unless given."`
}

// NewContact is a contact to add. Sent again after a deletion, it undoes that.
type NewContact struct {
	ID uuid.UUID `json:"id" format:"uuid"`
	ContactDraft
}

// Contact is a contact in its owner's list.
type Contact struct {
	ID uuid.UUID `json:"id" format:"uuid"`
	ContactFields
	Status Status `json:"status"`
}

// Register adds the operations.
func (s *Service) Register(r *api.Router) {
	op := func(id, route, summary string) api.Op {
		return api.Op{ID: id, Route: route, Access: api.Member, Summary: summary}
	}
	api.Handle(r, op("listContacts", "GET /contacts", "List or search my contacts, by name"), s.list)
	api.Handle(r, op("listDueContacts", "GET /contacts/due", "List whom I meant to contact by today, earliest first"), s.listDue)
	api.Handle(r, op("createContact", "POST /contacts", "Add a contact"), s.create)
	api.Handle(r, op("getContact", "GET /contacts/{id}", "Read a contact"), s.get)
	api.Handle(r, op("updateContact", "PUT /contacts/{id}", "Edit a contact"), s.update)
	api.HandleEmpty(r, op("deleteContact", "DELETE /contacts/{id}", "Delete a contact"), s.delete)
	api.HandleUpload(r, op("importContacts", "POST /contacts/import", "Add the contacts of a vCard or CSV file"), sheet.MaxBytes, s.importFile)
	api.HandleDownload(r, op("exportContacts", "GET /contacts/export", "Get my contacts as CSV"), s.export)
}

func contactOf(row store.Contact) Contact {
	return Contact{row.ID, ContactFields{row.Name, row.Phone, row.Note, api.DateOf(row.NextContactAt)}, Status(row.Status)}
}

// row is the draft as it is stored.
func (d ContactDraft) row(id, ownerID uuid.UUID) store.CreateParams {
	phone := text.WesternDigits(d.Phone)
	identity := identityOf(d.Name, phone)
	return store.CreateParams{
		ID: id, OwnerID: ownerID, Name: d.Name, Phone: phone, Note: d.Note, Status: string(cmp.Or(d.Status, Fresh)),
		NextContactAt: d.NextContactAt.Column(), Numbers: numbersIn(phone + "\n" + d.Note), Identity: identity, FirstIdentity: identity,
	}
}

func (s *Service) create(ctx context.Context, caller api.Caller, in *api.Body[NewContact]) (Contact, error) {
	row, err := s.queries.Create(ctx, in.Body.row(in.Body.ID, caller.ProfileID))
	if errors.Is(err, pgx.ErrNoRows) {
		err = fault.Conflict
	}
	return contactOf(row), err
}

func (s *Service) get(ctx context.Context, caller api.Caller, in *api.ByID) (Contact, error) {
	row, err := s.queries.Get(ctx, store.GetParams{ID: in.ID, OwnerID: caller.ProfileID})
	return contactOf(row), err
}

func (s *Service) update(ctx context.Context, caller api.Caller, in *api.BodyByID[ContactDraft]) (Contact, error) {
	to := in.Body.row(in.ID, caller.ProfileID)
	row, err := s.queries.Update(ctx, store.UpdateParams{
		ID: to.ID, OwnerID: to.OwnerID, Name: to.Name, Phone: to.Phone, Note: to.Note, Status: to.Status,
		NextContactAt: to.NextContactAt, Numbers: to.Numbers, Identity: to.Identity,
	})
	return contactOf(row), err
}

func (s *Service) delete(ctx context.Context, caller api.Caller, in *api.ByID) error {
	_, err := s.queries.Delete(ctx, store.DeleteParams{ID: in.ID, OwnerID: caller.ProfileID})
	return err
}
