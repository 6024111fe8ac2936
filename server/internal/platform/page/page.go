// Package page cuts lists into pages by cursor, so that they stay right while rows are added.
package page

import (
	"encoding/base64"
	"encoding/binary"
	"math"
	"slices"
	"time"
	"unicode/utf8"

	"github.com/google/uuid"

	"ttc/internal/platform/fault"
)

// Request is embedded in the input of every list.
type Request struct {
	Cursor string `query:"cursor" maxLength:"256" doc:"The nextCursor of the page before."`
	Limit  int32  `query:"limit" default:"30" minimum:"1" maximum:"100"`
}

// Page is one page of a list.
type Page[T any] struct {
	Items      []T    `json:"items"`
	NextCursor string `json:"nextCursor,omitzero"`
}

// Key is a row's place in its list: a number, a time or a text, then the id to break ties.
type Key struct {
	Number int64
	// Text has 40 characters at most, so that the cursor stays within its limit.
	Text string
	ID   uuid.UUID
}

const keyBytes = 8 + 16

var endOfTime = time.Date(9999, 1, 1, 0, 0, 0, 0, time.UTC).UnixMicro()

// At is the key of a row in a list ordered by time.
func At(t time.Time, id uuid.UUID) Key { return Key{Number: t.UnixMicro(), ID: id} }

// Time reads a key made by At.
func (k Key) Time() time.Time { return time.UnixMicro(min(max(k.Number, 0), endOfTime)) }

// After gives the key that an ascending page starts after.
func (r Request) After() (Key, error) { return r.key(Key{Number: math.MinInt64}) }

// Before gives the key that a descending page starts before.
func (r Request) Before() (Key, error) { return r.key(Key{Number: math.MaxInt64}) }

// Fetch is the query's LIMIT: one row more than the page tells whether another follows.
func (r Request) Fetch() int32 { return r.Limit + 1 }

func (r Request) key(first Key) (Key, error) {
	if r.Cursor == "" {
		return first, nil
	}
	raw, err := base64.RawURLEncoding.DecodeString(r.Cursor)
	if err != nil || len(raw) < keyBytes || !utf8.Valid(raw[keyBytes:]) || slices.Contains(raw[keyBytes:], 0) {
		return Key{}, fault.BadValue.On("cursor")
	}
	return Key{int64(binary.BigEndian.Uint64(raw)), string(raw[keyBytes:]), uuid.UUID(raw[8:keyBytes])}, nil
}

// Of builds the page from the rows that Fetch asked for.
func Of[Row, Item any](r Request, rows []Row, convert func(Row) (Item, Key)) Page[Item] {
	hasMore := len(rows) > int(r.Limit)
	if hasMore {
		rows = rows[:r.Limit]
	}
	result := Page[Item]{Items: make([]Item, len(rows))}
	var last Key
	for i, row := range rows {
		result.Items[i], last = convert(row)
	}
	if hasMore {
		raw := binary.BigEndian.AppendUint64(nil, uint64(last.Number))
		result.NextCursor = base64.RawURLEncoding.EncodeToString(slices.Concat(raw, last.ID[:], []byte(last.Text)))
	}
	return result
}
