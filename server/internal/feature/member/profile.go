package member

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ttc/internal/feature/access"
	"ttc/internal/feature/media"
	"ttc/internal/feature/member/store"
	"ttc/internal/platform/api"
	"ttc/internal/platform/db"
)

// Me is a profile as its holder sees it.
type Me struct {
	ID           uuid.UUID         `json:"id" format:"uuid"`
	Email        string            `json:"email"`
	DisplayName  string            `json:"displayName"`
	AvatarURL    string            `json:"avatarUrl,omitzero"`
	Bio          string            `json:"bio"`
	Language     api.Language      `json:"language"`
	Status       api.Status        `json:"status"`
	RejectReason string            `json:"rejectReason,omitzero" doc:"The reason for a rejection or a suspension."`
	Role         string            `json:"role" enum:"member,staff"`
	IsOwner      bool              `json:"isOwner"`
	SponsorCode  string            `json:"sponsorCode"`
	SponsorID    *uuid.UUID        `json:"sponsorId,omitzero" format:"uuid"`
	SponsorName  string            `json:"sponsorName,omitzero"`
	Visibility   access.Visibility `json:"visibility"`
	Points       int32             `json:"points"`
	CreatedAt    time.Time         `json:"createdAt"`
}

// ProfileInput changes the fields that it holds.
type ProfileInput struct {
	DisplayName *string      `json:"displayName,omitzero" minLength:"2" maxLength:"60"`
	Bio         *string      `json:"bio,omitzero" maxLength:"300"`
	Language    api.Language `json:"language,omitzero"`
	AvatarKey   *string      `json:"avatarKey,omitzero" maxLength:"200" doc:"The key of an upload. An empty one removes the avatar."`
}

// Me reads a profile for its holder.
func (s *Service) Me(ctx context.Context, id uuid.UUID) (Me, error) {
	row, err := s.queries.GetMe(ctx, id)
	return Me{
		ID: row.ID, Email: row.Email, DisplayName: row.DisplayName, AvatarURL: s.media.ThumbnailURL(orEmpty(row.AvatarKey)),
		Bio: row.Bio, Language: api.Language(row.Language), Status: api.Status(row.Status), RejectReason: row.StatusReason,
		Role: row.Role, IsOwner: row.IsOwner, SponsorCode: row.SponsorCode, SponsorID: row.SponsorID,
		SponsorName: row.SponsorName, Visibility: access.Visibility(row.Visibility), Points: row.Points, CreatedAt: row.CreatedAt,
	}, err
}

// Update changes a profile for its holder.
func (s *Service) Update(ctx context.Context, id uuid.UUID, in ProfileInput) (Me, error) {
	changes := store.UpdateParams{ID: id, DisplayName: in.DisplayName, Bio: in.Bio}
	if in.Language != "" {
		changes.Language = new(string(in.Language))
	}
	if err := db.Transact(ctx, s.pool, func(tx pgx.Tx) error {
		avatarKey, err := store.New(tx).Update(ctx, changes)
		if err != nil || in.AvatarKey == nil || *in.AvatarKey == orEmpty(avatarKey) {
			return err
		}
		return s.replaceAvatar(ctx, tx, id, orEmpty(avatarKey), *in.AvatarKey)
	}); err != nil {
		return Me{}, err
	}
	return s.Me(ctx, id)
}

func (s *Service) replaceAvatar(ctx context.Context, tx pgx.Tx, id uuid.UUID, oldKey, newKey string) error {
	if newKey != "" {
		if err := s.media.Attach(ctx, tx, id, media.Avatar, newKey, "avatarKey"); err != nil {
			return err
		}
	}
	if err := s.media.Release(ctx, tx, oldKey); err != nil {
		return err
	}
	return store.New(tx).SetAvatar(ctx, store.SetAvatarParams{ID: id, AvatarKey: newKey})
}

func orEmpty(value *string) string {
	if value == nil {
		return ""
	}
	return *value
}
