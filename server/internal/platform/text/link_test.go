package text_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"ttc/internal/platform/text"
)

func TestALinkIsHTTPSWithAHostAndNoCredentials(t *testing.T) {
	for typed, kept := range map[string]string{
		"https://meet.example/j/123?pwd=a%2Fb&x=1#top": "https://meet.example/j/123?pwd=a%2Fb&x=1#top",
		"Https://Meet.example:8443/Room":               "https://Meet.example:8443/Room",
		"https://réunion.example/قاعة":                 "https://réunion.example/قاعة",
		"https://meet.example/@team/19:a@thread":       "https://meet.example/@team/19:a@thread",
	} {
		link, err := text.Link(typed, "url")
		assert.NoError(t, err, typed)
		assert.Equal(t, kept, link)
	}
	for _, typed := range []string{
		"", "meet.example/j/1", "http://meet.example", "javascript:alert(1)", "//meet.example", "https://", "https:///path", "https:meet.example",
		"https://:443", "https://./", "https://me@meet.example", "https://me:secret@meet.example", "https://@meet.example",
		`https://meet.example\.other.example`, "https://meet.example/a b", "https://meet.example/\u202egpj", "https://meet.example/\nx",
		"https://meet.example:99999",
	} {
		_, err := text.Link(typed, "url")
		assert.EqualError(t, err, "invalid url:bad_link", typed)
	}
}

func FuzzAnAcceptedLinkIsHTTPSWithAHostAndNoCredentials(f *testing.F) {
	for _, typed := range []string{"Https://meet.example/a?b=@c#d", "https://a@b.example", `https://a.example\@b.example`, "https:///a", "https://[::1]:443"} {
		f.Add(typed)
	}
	f.Fuzz(func(t *testing.T, typed string) {
		if link, err := text.Link(typed, "url"); err == nil {
			assert.Regexp(t, `^https://[^/?#@\\\s]+([/?#][^\\\s]*)?$`, link)
		}
	})
}
