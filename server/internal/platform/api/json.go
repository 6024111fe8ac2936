package api

import (
	"bytes"
	"errors"
	"io"
	"net/http"
	"strconv"
	"strings"
	"sync"

	"github.com/danielgtaylor/huma/v2"
	"github.com/go-json-experiment/json"
	"github.com/go-json-experiment/json/jsontext"
	"golang.org/x/text/unicode/norm"

	"ttc/internal/platform/text"
)

// nulMessage carries a field's name through huma, which keeps only an error's text.
const nulMessage = "NUL in "

// Decoded, a value takes up to fifty times its text. The largest real request, a full quiz, has about 2,000 tokens.
const (
	maxTokens = 10_000
	maxDepth  = 16
)

var (
	errNUL          = errors.New("NUL")
	errTooIntricate = errors.New("too many or too deeply nested values")
)

// jsonFormat tidies every string as it is read, so that limits count what is stored and no field can be forgotten.
var jsonFormat = huma.Format{
	Marshal: writeWhole,
	Unmarshal: func(data []byte, into any) error {
		if _, forValidation := into.(*any); forValidation {
			if isTooIntricate(data) {
				return errTooIntricate
			}
			return json.Unmarshal(data, into, tidyStrings)
		}
		err := json.Unmarshal(data, into, tidyStringsWithoutNUL)
		if semantic, ok := errors.AsType[*json.SemanticError](err); ok && errors.Is(err, errNUL) {
			return errors.New(nulMessage + strings.ReplaceAll(string(semantic.JSONPointer), "/", "."))
		}
		return err
	},
}

var (
	tidyStrings           = json.WithUnmarshalers(json.UnmarshalFromFunc(readString))
	tidyStringsWithoutNUL = json.WithUnmarshalers(json.UnmarshalFromFunc(func(decoder *jsontext.Decoder, into *string) error {
		if err := readString(decoder, into); err != nil {
			return err
		}
		if strings.ContainsRune(*into, 0) {
			return errNUL
		}
		return nil
	}))
)

var buffers = sync.Pool{New: func() any { return new(bytes.Buffer) }}

// writeWhole gathers an answer first. Piece by piece, and without its length, it would take several more system calls.
func writeWhole(w io.Writer, value any) error {
	buffer := buffers.Get().(*bytes.Buffer)
	defer buffers.Put(buffer)
	buffer.Reset()
	if err := json.MarshalWrite(buffer, value); err != nil {
		return err
	}
	w.(http.ResponseWriter).Header().Set("Content-Length", strconv.Itoa(buffer.Len()))
	_, err := w.Write(buffer.Bytes())
	return err
}

func isTooIntricate(data []byte) bool {
	decoder := jsontext.NewDecoder(bytes.NewBuffer(data))
	for tokens := 0; tokens < maxTokens && decoder.StackDepth() <= maxDepth; tokens++ {
		if _, err := decoder.ReadToken(); err != nil {
			return false
		}
	}
	return true
}

func readString(decoder *jsontext.Decoder, into *string) error {
	if decoder.PeekKind() != '"' {
		return errors.ErrUnsupported
	}
	token, err := decoder.ReadToken()
	if err != nil {
		return err
	}
	typed := token.String()
	// Spaces around a password belong to it.
	if strings.HasSuffix(strings.ToLower(decoder.StackPointer().LastToken()), "password") {
		*into = norm.NFC.String(typed)
	} else {
		*into = text.Tidy(typed)
	}
	return nil
}

func writeJSON(w http.ResponseWriter, status int, body any) {
	w.Header().Set("Content-Type", "application/json")
	w.WriteHeader(status)
	_ = json.MarshalWrite(w, body) // fails only when the caller has gone
}
