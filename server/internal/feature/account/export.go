package account

import (
	"context"
	"crypto/hmac"
	"encoding/base64"
	"encoding/binary"
	"errors"
	"net/http"
	"os"
	"path"
	"slices"
	"time"

	"github.com/google/uuid"

	"ttc/internal/platform/api"
	"ttc/internal/platform/fault"
	"ttc/internal/platform/throttle"
)

const (
	linkLifetime    = 5 * time.Minute
	downloadTimeout = 2 * time.Hour
	// A link's claim is a session's id and an expiry.
	claimBytes = 16 + 8
)

// A browser may ask for one link twice, as when it hands the download to the system.
var (
	linksPerMember     = throttle.Limit{Name: "export links", Max: 10, Window: time.Hour}
	downloadsPerMember = throttle.Limit{Name: "exports", Max: 30, Window: time.Hour}
)

// ExportLink leads to a ZIP.
type ExportLink struct {
	URL string `json:"url" doc:"Works for 5 minutes, while this device stays signed in."`
}

func (s *Service) prepareExport(ctx context.Context, caller api.Caller, _ *api.None) (ExportLink, error) {
	if err := s.throttle.Take(ctx, linksPerMember, caller.ProfileID.String()); err != nil {
		return ExportLink{}, err
	}
	claim := binary.BigEndian.AppendUint64(caller.SessionID[:], uint64(s.deps.Clock.Now().Add(linkLifetime).Unix()))
	return ExportLink{s.deps.PublicURL + "/account/export/" + base64.RawURLEncoding.EncodeToString(slices.Concat(claim, s.linkKey.Sign(claim)))}, nil
}

func (s *Service) holderOfLink(ctx context.Context, encoded string) (uuid.UUID, error) {
	token, err := base64.RawURLEncoding.DecodeString(encoded)
	if err != nil || len(token) < claimBytes || !hmac.Equal(token[claimBytes:], s.linkKey.Sign(token[:claimBytes])) ||
		s.deps.Clock.Now().Unix() >= int64(binary.BigEndian.Uint64(token[16:])) {
		return uuid.Nil, fault.Forbidden
	}
	return s.queries.GetSessionHolder(ctx, uuid.UUID(token[:16]))
}

func (s *Service) downloadExport(w http.ResponseWriter, r *http.Request) error {
	ctx := r.Context()
	profileID, err := s.holderOfLink(ctx, path.Base(r.URL.Path))
	if err != nil {
		return err
	}
	if err := s.throttle.Take(ctx, downloadsPerMember, profileID.String()); err != nil {
		return err
	}
	_ = http.NewResponseController(w).SetWriteDeadline(time.Now().Add(downloadTimeout))

	// The rows go to a nameless file first, so that a slow download holds neither memory nor a connection to Postgres.
	spool, err := os.CreateTemp("", "ttc-export-")
	if err != nil {
		return err
	}
	defer spool.Close()
	if err := errors.Join(os.Remove(spool.Name()), s.writeParts(ctx, spool, profileID)); err != nil {
		return err
	}
	fileKeys, err := s.deps.Media.ListPersonal(ctx, profileID)
	if err != nil {
		return err
	}

	header := w.Header()
	header.Set("Content-Type", "application/zip")
	header.Set("Content-Disposition", `attachment; filename="my-data-`+s.deps.Clock.Now().UTC().Format(time.DateOnly)+`.zip"`)
	header.Set("Cache-Control", "no-store")
	if s.writeArchive(ctx, w, spool, fileKeys) != nil {
		// Cutting the connection keeps half a file from passing for a whole one.
		panic(http.ErrAbortHandler)
	}
	return nil
}
