// Package captions reads SRT and WebVTT files as plain, timed text.
package captions

import (
	"bufio"
	"cmp"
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

// maxLineBytes keeps a shielded line under the length at which astisub stops without a word.
const maxLineBytes = bufio.MaxScanTokenSize / 6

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
	looksTimed  = regexp.MustCompile(`^[\s\p{Cf}]*\d+:\S+\s*-->|(--?>|[–—]>|→)[\s\p{Zs}]*\d+:[\d:]+[.,]\d`)
	cueNumber   = regexp.MustCompile(`^\p{Cf}*\d+\p{Cf}*$`)
	aside       = regexp.MustCompile(`^(NOTE(\s|$)|STYLE$|REGION$)`)
	invisible   = regexp.MustCompile(`\p{Cf}`)
	escapes     = strings.NewReplacer("&", "&amp;", "-->", "--&gt;", "> <", ">&#32;<")
	loneBracket = regexp.MustCompile(`<[^>]*$`)
)

// Read gives the cues of a file in order, without their styles. It cuts the file at its times and has astisub read
// each cue, since astisub drops text wherever an empty line is missing or one too many.
func Read(file []byte) ([]Cue, error) {
	content, err := sheet.Open(file)
	if err != nil {
		return nil, errUnreadable
	}
	lines := strings.Split(sheet.Decode(string(content)), "\n")
	var timed []int
	for i, line := range lines {
		if len(line) > maxLineBytes {
			return nil, errUnreadable
		}
		if lines[i] = strings.TrimSpace(line); looksTimed.MatchString(line) {
			timed = append(timed, i)
		}
	}
	if len(timed) == 0 {
		return nil, errUnreadable
	}
	form := formOf(lines[:timed[0]])

	var cues []Cue
	for n, at := range timed {
		below := lines[at+1:]
		if n+1 < len(timed) {
			below = form.withoutNextLabel(lines[at+1 : timed[n+1]])
		}
		cue, isTimed := form.cue(lines[at], below)
		if !isTimed {
			return nil, sheet.AtLine(badTiming, at+1)
		}
		if cue.Text != "" {
			cues = append(cues, cue)
		}
	}
	if len(cues) == 0 {
		return nil, errUnreadable
	}
	slices.SortStableFunc(cues, func(a, b Cue) int { return cmp.Compare(a.Start, b.Start) })
	return cues, nil
}

// form is what the lines above the first times say about a file.
type form struct{ isWebVTT, isNumbered bool }

func formOf(head []string) form {
	last := lastWritten(head)
	return form{strings.HasPrefix(strings.Join(head, ""), "WEBVTT"), last >= 0 && cueNumber.MatchString(head[last])}
}

func lastWritten(lines []string) int {
	last := len(lines) - 1
	for last >= 0 && lines[last] == "" {
		last--
	}
	return last
}

// withoutNextLabel leaves out the number or name of the cue that follows these lines.
func (f form) withoutNextLabel(lines []string) []string {
	last := lastWritten(lines)
	if last < 0 {
		return nil
	}
	isNumber, standsAsLabel := cueNumber.MatchString(lines[last]), last > 0 && last == len(lines)-1 && lines[last-1] == ""
	if (isNumber && f.isNumbered) || (standsAsLabel && (isNumber || f.isWebVTT)) {
		return lines[:last]
	}
	return lines
}

func (f form) cue(times string, lines []string) (cue Cue, isTimed bool) {
	var block strings.Builder
	parse := astisub.ReadFromSRT
	if f.isWebVTT {
		parse = astisub.ReadFromWebVTT
		block.WriteString("WEBVTT\n\n")
	}
	// Editors put direction marks around the times in Arabic files.
	block.WriteString(invisible.ReplaceAllString(times, "") + "\n")
	isAside := false
	for i, line := range lines {
		isAside = line != "" && (isAside || (f.isWebVTT && i > 0 && lines[i-1] == "" && aside.MatchString(line)))
		if line != "" && !isAside {
			block.WriteString(shield(line) + "\n")
		}
	}
	parsed, err := parse(strings.NewReader(block.String()))
	if err != nil || len(parsed.Items) == 0 {
		return Cue{}, false
	}
	item := parsed.Items[0]
	return Cue{float64(item.StartAt.Milliseconds()) / 1000, float64(item.EndAt.Milliseconds()) / 1000, textOf(item)}, item.StartAt <= item.EndAt
}

// shield keeps astisub from losing text. It knows three entities, drops a space between tags, and takes any "<" for a
// tag and any "-->" for times.
func shield(line string) string {
	return loneBracket.ReplaceAllStringFunc(escapes.Replace(line), func(rest string) string { return strings.ReplaceAll(rest, "<", "&lt;") })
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
