package course

import (
	"context"
	"strings"
	"time"

	"github.com/google/uuid"

	"ttc/internal/feature/course/store"
	"ttc/internal/platform/api"
	"ttc/internal/platform/page"
	"ttc/internal/platform/text"
	"ttc/internal/platform/throttle"
)

// A serial holds 79 random bits, and is printed in groups.
const serialLength, serialGroup = 16, 4

var verifyLimit = throttle.Limit{Name: "verify-certificate", Max: 300, Window: 10 * time.Minute}

// CertificateFacts is all that the public check page shows.
type CertificateFacts struct {
	DisplayName string    `json:"displayName" doc:"The member's name when it was issued."`
	CourseTitle string    `json:"courseTitle" doc:"The course's title when it was issued."`
	IssuedAt    time.Time `json:"issuedAt"`
}

// Certificate is a certificate as its holder sees it.
type Certificate struct {
	CertificateFacts
	ID        uuid.UUID `json:"id" format:"uuid"`
	CourseID  uuid.UUID `json:"courseId" format:"uuid"`
	TeamName  string    `json:"teamName"`
	Serial    string    `json:"serial"`
	VerifyURL string    `json:"verifyUrl" doc:"The public check page, for the QR code."`
}

type bySerial struct {
	Serial string `path:"serial" maxLength:"64" doc:"Case, spaces and dashes don't matter."`
}

func (s *Service) getCertificate(ctx context.Context, caller api.Caller, in *api.ByID) (Certificate, error) {
	row, err := s.queries.GetCertificate(ctx, store.GetCertificateParams{ProfileID: caller.ProfileID, CourseID: in.ID})
	if err != nil {
		return Certificate{}, err
	}
	team, err := s.deps.Settings.Team(ctx)
	return s.certificateOf(row, team.Name), err
}

func (s *Service) listCertificates(ctx context.Context, caller api.Caller, in *page.Request) (page.Page[Certificate], error) {
	return s.Certificates(ctx, caller.ProfileID, *in)
}

// Certificates lists a member's certificates, newest first.
func (s *Service) Certificates(ctx context.Context, profileID uuid.UUID, request page.Request) (page.Page[Certificate], error) {
	before, err := request.Before()
	if err != nil {
		return page.Page[Certificate]{}, err
	}
	rows, err := s.queries.ListCertificates(ctx, store.ListCertificatesParams{
		ProfileID: profileID, BeforeTime: before.Time(), BeforeID: before.ID, FetchRows: request.Fetch(),
	})
	if err != nil || len(rows) == 0 {
		return page.Page[Certificate]{}, err
	}
	team, err := s.deps.Settings.Team(ctx)
	return page.Of(request, rows, func(row store.Certificate) (Certificate, page.Key) {
		return s.certificateOf(row, team.Name), page.At(row.IssuedAt, row.ID)
	}), err
}

func (s *Service) verifyCertificate(ctx context.Context, _ api.Caller, in *bySerial) (CertificateFacts, error) {
	if err := s.throttle.Take(ctx, verifyLimit, api.Address(ctx)); err != nil {
		return CertificateFacts{}, err
	}
	row, err := s.queries.FindCertificate(ctx, text.CanonicalCode(in.Serial))
	return factsOf(row), err
}

func factsOf(row store.Certificate) CertificateFacts {
	return CertificateFacts{DisplayName: row.MemberName, CourseTitle: row.CourseTitle, IssuedAt: row.IssuedAt}
}

func (s *Service) certificateOf(row store.Certificate, teamName string) Certificate {
	var groups []string
	for start := 0; start < len(row.Serial); start += serialGroup {
		groups = append(groups, row.Serial[start:min(start+serialGroup, len(row.Serial))])
	}
	serial := strings.Join(groups, "-")
	return Certificate{
		CertificateFacts: factsOf(row), ID: row.ID, CourseID: row.CourseID, TeamName: teamName,
		Serial: serial, VerifyURL: s.deps.PublicURL + "/app/verify/" + serial,
	}
}
