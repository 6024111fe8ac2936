package invitation

import (
	"context"
	"maps"
	"slices"

	"github.com/google/uuid"

	"ttc/internal/feature/invitation/store"
)

// known is someone whom the team already has, as a member or by an invitation.
type known struct{ memberID, invitationID *uuid.UUID }

// lookUp leaves out applicants: anyone can sign up with any email, and that must not earn them a branch.
func (l list) lookUp(ctx context.Context, q *store.Queries) (map[string]known, error) {
	emails := make(map[string]bool, len(l.people))
	for _, p := range l.people {
		emails[p.email], emails[p.sponsorEmail] = true, true
	}
	rows, err := q.FindKnown(ctx, slices.Collect(maps.Keys(emails)))
	team := make(map[string]known, len(rows))
	for _, row := range rows {
		if row.IsInvited {
			team[row.Email] = known{invitationID: &row.ID}
		} else if team[row.Email].invitationID == nil {
			team[row.Email] = known{memberID: &row.ID}
		}
	}
	return team, err
}

// plan finds each row's sponsor, in whatever order the rows stand. A row whose sponsor cannot be found is left out with
// its whole branch, so that a corrected file can still bring them in rightly, unless it may go withoutSponsor.
func (l list) plan(team map[string]known, withoutSponsor bool) {
	inFile := l.dropDuplicates(team)
	orphan := func(p *person, cause ImportCause) {
		if p.above = nil; withoutSponsor {
			p.doubts = append(p.doubts, cause)
		} else {
			p.fault = cause
		}
	}
	for _, p := range l.people {
		if p.fault != "" || p.sponsorEmail == "" {
			continue
		}
		if sponsor, isKnown := team[p.sponsorEmail]; isKnown {
			p.sponsor = sponsor
		} else if p.above = inFile[p.sponsorEmail]; p.above == nil {
			orphan(p, UnknownSponsor)
		}
	}

	walkOf := make(map[*person]int, len(l.people))
	var path []*person
	for i, start := range l.people {
		path = path[:0]
		p := start
		for ; p != nil && walkOf[p] == 0; p = p.above {
			walkOf[p], path = i+1, append(path, p)
		}
		if p != nil && walkOf[p] == i+1 {
			for _, inLoop := range path[slices.Index(path, p):] {
				inLoop.otherLine = inLoop.above.line
				orphan(inLoop, SponsorLoop)
			}
		}
		for _, below := range slices.Backward(path) {
			below.followAbove()
		}
	}
}

// dropDuplicates gives the row that stands for each email: the first that can be read.
func (l list) dropDuplicates(team map[string]known) map[string]*person {
	inFile := make(map[string]*person, len(l.people))
	for _, p := range l.people {
		first := inFile[p.email]
		switch {
		case p.fault != "":
		case team[p.email].memberID != nil:
			p.fault = AlreadyMember
		case team[p.email].invitationID != nil:
			p.fault = AlreadyInvited
		case first != nil && first.fault == "":
			p.fault, p.otherLine = Duplicate, first.line
		}
		if first == nil || p.fault == "" {
			inFile[p.email] = p
		}
	}
	return inFile
}

// followAbove leaves a row out with its sponsor's, and points at the line to mend.
func (p *person) followAbove() {
	if p.above == nil || p.above.fault == "" {
		return
	}
	p.fault, p.otherLine = SponsorLeftOut, p.above.line
	if p.above.fault == SponsorLeftOut {
		p.otherLine = p.above.otherLine
	}
}
