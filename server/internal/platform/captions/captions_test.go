package captions_test

import (
	"flag"
	"fmt"
	"html"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/charmap"
	"golang.org/x/text/encoding/unicode"
	"pgregory.net/rapid"

	"ttc/internal/platform/captions"
)

const srt = "1\n00:00:01,500 --> 00:00:04,000\nBonjour Zoé,\nça va ?\n\n2\n01:02:03,004 --> 01:02:05,000\n2027\n"

func encoded(t *testing.T, as encoding.Encoding, text string) string {
	content, err := as.NewEncoder().String(text)
	require.NoError(t, err)
	return content
}

func TestAFileAsPeopleSaveItReadsLikeACleanOne(t *testing.T) {
	expected := []captions.Cue{{Start: 1.5, End: 4, Text: "Bonjour Zoé,\nça va ?"}, {Start: 3723.004, End: 3725, Text: "2027"}}
	for name, file := range map[string]string{
		"clean": srt, "with a BOM": "\ufeff" + srt, "no last line end": strings.TrimSpace(srt), "blank lines": "\n\n" + strings.ReplaceAll(srt, "\n\n", "\n \n\n") + "\n\n",
		"CRLF": strings.ReplaceAll(srt, "\n", "\r\n"), "CR": strings.ReplaceAll(srt, "\n", "\r"),
		"Windows-1252": encoded(t, charmap.Windows1252, srt), "UTF-16": encoded(t, unicode.UTF16(unicode.LittleEndian, unicode.UseBOM), srt),
		"double-spaced": strings.ReplaceAll(srt, "\n", "\n\n"), "no empty lines": strings.ReplaceAll(srt, "\n\n", "\n"),
		"double-spaced WebVTT":            "WEBVTT\n\n00:01.500 --> 00:04.000\n\nBonjour Zoé,\n\nça va ?\n\nNOTE to\ncheck\n\n01:02:03.004 --> 01:02:05.000\n\n2027\n",
		"direction marks":                 strings.NewReplacer("\n0", "\n\u200f0", "\n2\n", "\n\u200f2\n").Replace(srt),
		"neither numbers nor empty lines": "00:00:01,500 --> 00:00:04,000\nBonjour Zoé,\nça va ?\n01:02:03,004 --> 01:02:05,000\n2027",
		"out of order, unnumbered":        "01:02:03.004 --> 01:02:05.000\n2027\n\n0:00:01.5 --> 0:00:04.0\nBonjour Zoé,\nça va ?",
		"WebVTT": "\ufeffWEBVTT - Zoom\nKind: captions\n\nSTYLE\n::cue { color: red }\n\nNOTE by hand\n\nintro\n00:01.500 --> 00:04.000 align:start\n" +
			"<v Nadia>Bonjour<00:02.000><c> Zoé,</c>\nça va ?\n\n01:02:03.004 --> 01:02:05.000\n2027\n",
	} {
		cues, err := captions.Read([]byte(file))
		require.NoError(t, err, name)
		assert.Equal(t, expected, cues, name)
	}
}

func TestStylesGoAndEveryWordStays(t *testing.T) {
	for written, shown := range map[string]string{
		`{\an8}<font color="#00ff00"><b>[music]</b></font>`: "[music]",
		"<i>one</i> <b>two</b>":                             "one two",
		"Q&amp;A &gt; R&D &amp;lt; &#233;":                  "Q&A > R&D &lt; é",
		"<i>if</i> a<b then <3":                             "if a<b then <3",
		"1 < 2 > 0":                                         "1 < 2 > 0",
		"listen --> ask --> offer":                          "listen --> ask --> offer",
		encoded(t, charmap.Windows1256, "مرحبا بكم"):        "مرحبا بكم",
	} {
		cues, err := captions.Read([]byte("1\n00:00:01,000 --> 00:00:02,000\n" + written))
		require.NoError(t, err, written)
		assert.Equal(t, []captions.Cue{{Start: 1, End: 2, Text: shown}}, cues)
	}
}

func TestWhatIsNotCaptionsIsRefused(t *testing.T) {
	for _, file := range []string{"", "WEBVTT\n", "%PDF-1.7", "Just a transcript.\n", "\x00\x01", srt + strings.Repeat("x", 70_000) + "\n\n" + srt} {
		_, err := captions.Read([]byte(file))
		assert.EqualError(t, err, "unreadable_captions", "%.20q", file)
	}
	for _, mistake := range []string{"01:0x:03,004 --> 01:02:05,000", "01:02:03,004 -> 01:02:05,000", "01:02:03,004 -->", "01:02:03,004 --> 00:02:05,000"} {
		_, err := captions.Read([]byte(strings.Replace(srt, "01:02:03,004 --> 01:02:05,000", mistake, 1)))
		assert.EqualError(t, err, "invalid line.7:bad_timing", mistake)
	}
}

func TestAnyTextComesBackFromEitherFormat(t *testing.T) {
	require.NoError(t, flag.Set("rapid.seed", "1"))
	rapid.Check(t, func(t *rapid.T) {
		texts := rapid.SliceOfN(rapid.StringMatching(`[a1é<>&;ع😀-]([a1é<>&;ع😀 -]{0,12}[a1é<>&;])?`), 1, 20).Draw(t, "texts")
		file := []byte(rapid.SampledFrom([]string{"", "WEBVTT\n\n"}).Draw(t, "header"))
		var expected []captions.Cue
		for i, text := range texts {
			file = fmt.Appendf(file, "%d\n00:00:%02d.000 --> 00:00:%02[2]d.250\n%s\n\n", i+1, i, html.EscapeString(text))
			expected = append(expected, captions.Cue{Start: float64(i), End: float64(i) + 0.25, Text: text})
		}
		cues, err := captions.Read(file)
		require.NoError(t, err)
		require.Equal(t, expected, cues)
	})
}
