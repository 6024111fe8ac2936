package settings

import (
	"context"
	"embed"
	"errors"

	"ttc/internal/platform/api"
)

//go:embed texts
var shippedTexts embed.FS

// TeamTexts are Markdown.
type TeamTexts struct {
	Rules   string `json:"rules"`
	Privacy string `json:"privacy"`
	Contact string `json:"contact"`
}

type byLanguage struct {
	Language api.Language `path:"language"`
}

func getTexts(_ context.Context, _ api.Caller, in *byLanguage) (TeamTexts, error) {
	var failure error
	read := func(name string) string {
		content, err := shippedTexts.ReadFile("texts/" + name + "." + string(in.Language) + ".md")
		failure = errors.Join(failure, err)
		return string(content)
	}
	texts := TeamTexts{Rules: read("rules"), Privacy: read("privacy"), Contact: read("contact")}
	return texts, failure
}
