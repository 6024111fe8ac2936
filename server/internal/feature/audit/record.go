package audit

import (
	"cmp"
	"context"
	"net/http"
	"time"

	"github.com/google/uuid"

	"ttc/internal/feature/audit/store"
	"ttc/internal/platform/api"
	"ttc/internal/platform/fault"
)

const closingTimeout = 5 * time.Second

var kinds = map[string]string{http.MethodDelete: "removal", http.MethodGet: "download"}

// notes is what a handler adds to its entry.
type notes struct {
	count     *int32
	isBatch   bool
	memberIDs []uuid.UUID
}

type notesKey struct{}

// NoteCount says how many people the running action concerned.
func NoteCount(ctx context.Context, count int64) {
	if noted, isRecorded := ctx.Value(notesKey{}).(*notes); isRecorded {
		noted.count = new(int32(count))
	}
}

// NoteEach gives the running action one entry for each of these members.
func NoteEach(ctx context.Context, memberIDs []uuid.UUID) {
	if noted, isRecorded := ctx.Value(notesKey{}).(*notes); isRecorded {
		noted.isBatch, noted.memberIDs = true, memberIDs
	}
}

// record writes the entry first, so that no crash can leave an action without one.
func (s *Service) record(ctx context.Context, op api.Op, caller api.Caller, input any, act func(context.Context) *fault.Error) error {
	asked := requestOf(input)
	if op.Access != api.Staff && op.Access != api.Owner && !asked.isAnnouncement {
		return asError(act(ctx))
	}
	id := uuid.Must(uuid.NewV7())
	if err := s.queries.Open(ctx, store.OpenParams{
		ID: id, Now: s.clock.Now(), ActorID: caller.ProfileID, Operation: op.ID, Kind: cmp.Or(kinds[op.Method()], "change"),
		Choice: asked.choice, SubjectID: asked.subjectID, SponsorID: asked.sponsorID,
	}); err != nil {
		return err
	}
	var noted notes
	failure := act(context.WithValue(ctx, notesKey{}, &noted))

	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), closingTimeout)
	defer cancel()
	var err error
	switch {
	case failure == nil && noted.isBatch:
		err = s.queries.ConfirmForEach(ctx, store.ConfirmForEachParams{ID: id, MemberIds: noted.memberIDs})
	case failure == nil:
		err = s.queries.Confirm(ctx, store.ConfirmParams{ID: id, SubjectID: asked.subjectID, Count: noted.count})
	case failure != fault.Internal && failure != fault.Unavailable: // after those two, the action may have committed
		err = s.queries.Discard(ctx, id)
	}
	if err != nil {
		s.log.ErrorContext(ctx, "an audit entry stays unconfirmed", "operation", op.ID, "error", err)
	}
	return asError(failure)
}

func asError(failure *fault.Error) error {
	if failure == nil {
		return nil
	}
	return failure
}

// RecordRecovery notes that whoever runs the server let this owner in.
func (s *Service) RecordRecovery(ctx context.Context, ownerID uuid.UUID) error {
	return s.record(ctx, api.Op{ID: "recoverOwner", Access: api.Owner}, api.Caller{ProfileID: ownerID}, &api.None{}, func(context.Context) *fault.Error { return nil })
}
