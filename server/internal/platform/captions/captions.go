// Package captions reads SRT and WebVTT files as plain, timed text.
package captions

import (
	"bufio"
	"cmp"
	"fmt"
	"html"
	"net/http"
	"regexp"
	"slices"
	"strings"

	"github.com/asticode/go-astisub"

	"ttc/internal/platform/fault"
	"ttc/internal/platform/sheet"
)

// MaxBytes is the size of the largest file.
const MaxBytes = 2 << 20

var (
	errUnreadable = fault.Define(http.StatusUnprocessableEntity, "unreadable_captions")
	badTiming     = fault.DefineField("bad_timing")
)

// Cue is what is shown for a while.
type Cue struct {
	Start float64 `json:"start" doc:"In seconds."`
	End   float64 `json:"end"`
	Text  string  `json:"text" doc:"Plain text, on one line or more."`
}

var (
	looksTimed  = regexp.MustCompile(`^\s*\d+:\S+\s*-->|(--?>|[–—]>|→)\s*\d+:[\d:]+[.,]\d`)
	escapes     = strings.NewReplacer("&", "&amp;", "-->", "--&gt;", "> <", ">&#32;<")
	loneBracket = regexp.MustCompile(`<[^>]*$`)
)

// Read gives the cues of a file in order, without their styles.
func Read(file []byte) ([]Cue, error) {
	lines, err := sheet.Open(file)
	if err != nil {
		return nil, errUnreadable
	}
	content, err := shield(sheet.Decode(string(lines)))
	if err != nil {
		return nil, err
	}
	parse := astisub.ReadFromSRT
	if strings.HasPrefix(strings.TrimSpace(content), "WEBVTT") {
		parse = astisub.ReadFromWebVTT
	}
	parsed, err := parse(strings.NewReader(content))
	if err != nil {
		var line int
		if _, unnamed := fmt.Sscanf(err.Error(), "astisub: line %d", &line); unnamed != nil {
			return nil, errUnreadable
		}
		return nil, sheet.AtLine(badTiming, line)
	}
	var cues []Cue
	for _, item := range parsed.Items {
		if text := textOf(item); text != "" {
			cues = append(cues, Cue{float64(item.StartAt.Milliseconds()) / 1000, float64(item.EndAt.Milliseconds()) / 1000, text})
		}
	}
	if len(cues) == 0 {
		return nil, errUnreadable
	}
	slices.SortStableFunc(cues, func(a, b Cue) int { return cmp.Compare(a.Start, b.Start) })
	return cues, nil
}

// shield keeps astisub from losing text. It knows three entities, drops a space between tags, takes any "<" for a tag
// and any "-->" for times, reads mistyped times as text, and stops without a word at a long line.
func shield(content string) (string, error) {
	var shielded strings.Builder
	for i, line := range strings.Split(content, "\n") {
		if !looksTimed.MatchString(line) {
			line = loneBracket.ReplaceAllStringFunc(escapes.Replace(line), func(rest string) string { return strings.ReplaceAll(rest, "<", "&lt;") })
		} else if !strings.Contains(line, "-->") {
			return "", sheet.AtLine(badTiming, i+1)
		}
		if len(line) >= bufio.MaxScanTokenSize {
			return "", errUnreadable
		}
		shielded.WriteString(line + "\n")
	}
	return shielded.String(), nil
}

func textOf(item *astisub.Item) string {
	var lines []string
	for _, line := range item.Lines {
		if text := strings.TrimSpace(html.UnescapeString(line.String())); text != "" {
			lines = append(lines, text)
		}
	}
	return strings.Join(lines, "\n")
}
