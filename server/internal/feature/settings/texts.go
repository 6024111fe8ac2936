package settings

import (
	"context"
	"embed"
	"errors"

	"github.com/jackc/pgx/v5"

	"ttc/internal/feature/settings/store"
	"ttc/internal/platform/api"
	"ttc/internal/platform/fault"
)

//go:embed texts
var shippedTexts embed.FS

// TeamTexts are Markdown.
type TeamTexts struct {
	Rules    string `json:"rules" minLength:"1" maxLength:"20000"`
	Privacy  string `json:"privacy" minLength:"1" maxLength:"20000"`
	Contact  string `json:"contact" minLength:"1" maxLength:"2000"`
	Revision int32  `json:"revision" doc:"Send back the one that was read. Someone else's save in between is a conflict."`
}

type byLanguage struct {
	Language api.Language `path:"language"`
}

type textsRequest struct {
	Language api.Language `path:"language"`
	Body     TeamTexts
}

func (s *Service) getTexts(ctx context.Context, _ api.Caller, in *byLanguage) (TeamTexts, error) {
	row, err := s.queries.GetTexts(ctx, string(in.Language))
	if errors.Is(err, pgx.ErrNoRows) {
		return shippedIn(in.Language)
	}
	return TeamTexts(row), err
}

func (s *Service) saveTexts(ctx context.Context, _ api.Caller, in *textsRequest) (texts TeamTexts, err error) {
	texts = in.Body
	texts.Revision, err = s.queries.SaveTexts(ctx, store.SaveTextsParams{
		Language: string(in.Language), Rules: texts.Rules, Privacy: texts.Privacy, Contact: texts.Contact, Revision: texts.Revision,
	})
	if errors.Is(err, pgx.ErrNoRows) {
		err = fault.Conflict
	}
	return texts, err
}

func shippedIn(language api.Language) (TeamTexts, error) {
	var failure error
	read := func(name string) string {
		content, err := shippedTexts.ReadFile("texts/" + name + "." + string(language) + ".md")
		failure = errors.Join(failure, err)
		return string(content)
	}
	texts := TeamTexts{Rules: read("rules"), Privacy: read("privacy"), Contact: read("contact")}
	return texts, failure
}
