package points

import (
	"cmp"
	"context"
	"crypto/sha256"
	"fmt"
	"maps"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ttc/internal/feature/points/store"
	"ttc/internal/platform/api"
	"ttc/internal/platform/db"
	"ttc/internal/platform/fault"
)

var noLevelAtZero = fault.DefineField("no_level_at_zero")

var presetNames = map[string]map[api.Language]string{
	"start":    {"en": "Starter", "fr": "Départ", "de": "Einstieg", "it": "Partenza", "ar": "البداية"},
	"bronze":   {"en": "Bronze", "fr": "Bronze", "de": "Bronze", "it": "Bronzo", "ar": "برونزي"},
	"silver":   {"en": "Silver", "fr": "Argent", "de": "Silber", "it": "Argento", "ar": "فضي"},
	"gold":     {"en": "Gold", "fr": "Or", "de": "Gold", "it": "Oro", "ar": "ذهبي"},
	"platinum": {"en": "Platinum", "fr": "Platine", "de": "Platin", "it": "Platino", "ar": "بلاتيني"},
}

// Level is reached at MinPoints.
type Level struct {
	ID        uuid.UUID `json:"id" format:"uuid"`
	Name      string    `json:"name" minLength:"2" maxLength:"60"`
	MinPoints int32     `json:"minPoints" minimum:"0" maximum:"1000000"`
}

// LevelList is every level. One of them starts at 0 points.
type LevelList struct {
	Items    []Level `json:"items" minItems:"1" maxItems:"50"`
	Revision string  `json:"revision,omitzero" maxLength:"64" doc:"Send back the one that was read, and someone else's save in between is refused."`
}

func levelIn(language api.Language, row store.Level) Level {
	return Level{ID: row.ID, Name: cmp.Or(row.Name, presetNames[row.Preset][language]), MinPoints: row.MinPoints}
}

func revisionOf(rows []store.Level) string {
	return fmt.Sprintf("%.8x", sha256.Sum256(fmt.Append(nil, rows)))
}

func (s *Service) listLevels(ctx context.Context, caller api.Caller, _ *api.None) (LevelList, error) {
	rows, err := s.queries.ListLevels(ctx)
	list := LevelList{Revision: revisionOf(rows)}
	for _, row := range rows {
		list.Items = append(list.Items, levelIn(caller.Language, row))
	}
	return list, err
}

func (s *Service) saveLevels(ctx context.Context, caller api.Caller, in *api.Body[LevelList]) (LevelList, error) {
	if err := checkLevels(in.Body.Items); err != nil {
		return LevelList{}, err
	}
	if err := db.Transact(ctx, s.deps.Pool, func(tx pgx.Tx) error {
		return replaceLevels(ctx, store.New(tx), in.Body)
	}); err != nil {
		return LevelList{}, err
	}
	return s.listLevels(ctx, caller, nil)
}

func checkLevels(levels []Level) error {
	ids, thresholds := map[uuid.UUID]bool{}, map[int32]bool{}
	for i, level := range levels {
		if ids[level.ID] {
			return fault.Duplicate.On(fmt.Sprintf("items.%d.id", i))
		}
		if thresholds[level.MinPoints] {
			return fault.Duplicate.On(fmt.Sprintf("items.%d.minPoints", i))
		}
		ids[level.ID], thresholds[level.MinPoints] = true, true
	}
	if !thresholds[0] {
		return noLevelAtZero.On("items")
	}
	return nil
}

func replaceLevels(ctx context.Context, queries *store.Queries, list LevelList) error {
	// Readers go on; a second editor waits, so that two lists are never mixed.
	if err := queries.LockLevels(ctx); err != nil {
		return err
	}
	removed, err := queries.ListLevels(ctx)
	if err != nil {
		return err
	}
	if list.Revision != "" && list.Revision != revisionOf(removed) {
		return fault.EditedMeanwhile
	}
	if err := queries.DeleteLevels(ctx); err != nil {
		return err
	}
	presets := map[uuid.UUID]string{}
	for _, row := range removed {
		presets[row.ID] = row.Preset
	}
	for _, level := range list.Items {
		row := store.CreateLevelParams{ID: level.ID, Name: level.Name, MinPoints: level.MinPoints}
		// Any language counts, since the editor may have switched theirs after loading the list.
		if preset := presets[level.ID]; slices.Contains(slices.Collect(maps.Values(presetNames[preset])), level.Name) {
			row.Name, row.Preset = "", preset
		}
		if err := queries.CreateLevel(ctx, row); err != nil {
			return err
		}
	}
	return nil
}
