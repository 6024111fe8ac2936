package app_test

import (
	"encoding/base64"
	"maps"
	"math"
	"math/rand/v2"
	"regexp"
	"slices"
	"strings"

	"github.com/danielgtaylor/huma/v2"
	"github.com/google/uuid"
)

// drawing makes values from the contract's schemas: mostly allowed but awkward ones, and some forbidden.
type drawing struct {
	*rand.Rand
	schemas huma.Registry
	// ids are those of real items, of every kind.
	ids []string
}

var anyID = regexp.MustCompile(`[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}`)

var awkwardTexts = []string{
	"", " ", "ab", "\x00", "a\x00b", "%", "_", `\`, `'"`, "*", "@", "{}", "{name}", "%s%n", "<b>&amp;", "=1+1", "../..", "\r\n", "a\r\nb: c",
	"😀", "ß", "İ", "\u0301\u0301", "\u200b\u200b", "\u202eab", "\ufdfa", "\uffff", "مُحَمَّد", "٢٥", "-1", "null", "Local", "UTC", "Asia/Kathmandu",
	"a@b.example", "https://a.example/\u202e", "https://", "#000000", "2027-03-28T02:30", "0000-01-01T00:00", "9999-12-31T23:59", "0000-01", "9999-12",
}

var awkwardDates = []string{"2027-03-10", "2028-02-29", "2027-02-30", "0000-01-01", "0001-01-01", "1969-12-31", "9999-12-31"}

func pick[T any](d *drawing, choices ...T) T { return choices[d.IntN(len(choices))] }

func (d *drawing) learn(answer string) { d.ids = append(d.ids, anyID.FindAllString(answer, 6)...) }

func (d *drawing) resolve(schema *huma.Schema) *huma.Schema {
	if schema.Ref != "" {
		return d.schemas.SchemaFromRef(schema.Ref)
	}
	return schema
}

// change replaces one or two values somewhere inside a valid one.
func (d *drawing) change(valid any, schema *huma.Schema) any {
	schema = d.resolve(schema)
	switch inner := valid.(type) {
	case JSON:
		names := slices.Sorted(maps.Keys(schema.Properties))
		for _, name := range slices.Compact([]string{pick(d, names...), pick(d, names...)}[d.IntN(2):]) {
			inner[name] = d.change(inner[name], schema.Properties[name])
		}
		return inner
	case []any:
		if len(inner) > 0 && d.IntN(2) == 0 {
			return append(inner[1:], pick(d, inner[len(inner)-1], d.change(inner[0], schema.Items)))
		}
	}
	return d.value(schema)
}

func (d *drawing) value(schema *huma.Schema) any {
	schema = d.resolve(schema)
	switch {
	case d.IntN(12) == 0:
		return pick[any](d, nil, true, 1.5, -1e308, "text", []any{nil}, JSON{"": nil})
	case len(schema.Enum) > 0:
		return pick(d, schema.Enum...)
	}
	switch schema.Type {
	case huma.TypeObject:
		object := JSON{}
		for _, name := range slices.Sorted(maps.Keys(schema.Properties)) {
			if slices.Contains(schema.Required, name) || d.IntN(2) == 0 {
				object[name] = d.value(schema.Properties[name])
			}
		}
		return object
	case huma.TypeArray:
		first := d.value(schema.Items)
		return pick(d, []any{}, []any{first}, []any{first, first}, []any{first, d.value(schema.Items)})
	case huma.TypeBoolean:
		return d.IntN(2) == 0
	case huma.TypeInteger, huma.TypeNumber:
		edges := []int64{0, 1, 2, -1, math.MaxInt32, math.MinInt32, math.MaxInt32 + 1, math.MaxInt64}
		if schema.Maximum != nil {
			edges = append(edges, int64(*schema.Maximum), int64(*schema.Maximum), int64(*schema.Maximum)+1)
		}
		return pick(d, edges...)
	}
	return d.text(schema)
}

func (d *drawing) text(schema *huma.Schema) string {
	noise := make([]byte, 24)
	for i := range noise {
		noise[i] = byte(d.Uint32())
	}
	switch schema.Format {
	case "uuid":
		return pick(d, pick(d, d.ids...), pick(d, d.ids[:6]...), pick(d, d.ids[len(d.ids)-6:]...), uuid.UUID(noise).String(), uuid.Nil.String())
	case "date":
		return pick(d, awkwardDates...)
	case "date-time":
		return pick(d, awkwardDates...) + pick(d, "T00:00:00Z", "T23:59:59.999999999-23:59", "T00:00:00+23:59")
	}
	text := pick(d, awkwardTexts...)
	switch d.IntN(6) {
	case 0:
		return base64.RawURLEncoding.EncodeToString(noise) // as a cursor is
	case 1, 2:
		if schema.MaxLength != nil && text != "" {
			return string([]rune(strings.Repeat(text, *schema.MaxLength))[:*schema.MaxLength])
		}
	}
	return text
}
