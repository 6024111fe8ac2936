package invitation

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ttc/internal/feature/audit"
	"ttc/internal/feature/invitation/store"
	"ttc/internal/feature/member"
	"ttc/internal/platform/db"
)

// Tree keeps the sponsor tree right while some of its people are still invitations. A member whose sponsor has not
// claimed yet stands under the nearest member above, and moves down as those in between arrive.
type Tree struct{ Members *member.Service }

// changeTree takes its turn with every other change to the sponsor tree.
func (s *Service) changeTree(ctx context.Context, change func(pgx.Tx) error) error {
	return db.Transact(ctx, s.deps.Pool, func(tx pgx.Tx) error {
		if err := store.New(tx).LockTree(ctx); err != nil {
			return err
		}
		return change(tx)
	})
}

// replace puts a member where an invitation stood.
func (t Tree) replace(ctx context.Context, tx pgx.Tx, invited store.Invitation, memberID uuid.UUID) error {
	q := store.New(tx)
	sponsorID, err := q.FindNearestMember(ctx, invited.ID)
	if err != nil {
		return err
	}
	branch, err := q.ListBranch(ctx, invited.ID)
	if err != nil {
		return err
	}
	place := member.Place{InvitationID: invited.ID, SponsorID: sponsorID, AwaitedSponsorID: invited.SponsorInvitationID, Branch: branch}
	if err := t.Members.TakePlace(ctx, tx, memberID, place); err != nil {
		return err
	}
	if err := audit.FollowClaim(ctx, tx, invited.ID, memberID); err != nil {
		return err
	}
	return q.Remove(ctx, store.RemoveParams{ID: invited.ID, HeirID: &memberID})
}

// withdraw passes an invitation's recruits to its sponsor.
func (t Tree) withdraw(ctx context.Context, tx pgx.Tx, invited store.Invitation) error {
	if err := t.Members.AwaitInstead(ctx, tx, invited.ID, invited.SponsorInvitationID); err != nil {
		return err
	}
	return store.New(tx).Remove(ctx, store.RemoveParams{ID: invited.ID, HeirID: invited.SponsorID, HeirInvitationID: invited.SponsorInvitationID})
}

// Erase passes a leaver's invited recruits on, and withdraws an invitation to the leaver's own address.
func (t Tree) Erase(ctx context.Context, tx pgx.Tx, profileID uuid.UUID) error {
	q := store.New(tx)
	if err := q.LockTree(ctx); err != nil {
		return err
	}
	if err := q.PassRecruitsOn(ctx, profileID); err != nil {
		return err
	}
	own, err := q.FindByEmailOf(ctx, profileID)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil
	} else if err != nil {
		return err
	}
	return t.withdraw(ctx, tx, own)
}
