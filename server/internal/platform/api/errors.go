package api

import (
	"context"
	"errors"
	"net/http"
	"strconv"
	"strings"

	"github.com/danielgtaylor/huma/v2"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"

	"ttc/internal/platform/db"
	"ttc/internal/platform/fault"
)

const (
	maxFieldErrors      = 50
	foreignKeyViolation = "23503"
)

// huma is configured through package variables. Its own errors would echo the request, passwords included.
func init() {
	huma.DefaultArrayNullable = false
	huma.NewError = func(status int, _ string, details ...error) huma.StatusError {
		switch status {
		case http.StatusUnprocessableEntity:
			return fault.Invalid(fieldErrors(details[:min(len(details), maxFieldErrors)])...)
		case http.StatusRequestEntityTooLarge:
			return fault.TooLarge
		case http.StatusRequestTimeout:
			return fault.TooSlow
		}
		// Handlers' errors go through publicError, so what is left is a request that huma could not read.
		return fault.Malformed
	}
}

var pathPunctuation = strings.NewReplacer("[", ".", "]", "")

func fieldErrors(details []error) []fault.FieldError {
	var fields []fault.FieldError
	for _, err := range details {
		detail, ok := errors.AsType[*huma.ErrorDetail](err)
		if !ok {
			continue
		}
		location := pathPunctuation.Replace(detail.Location)
		if name, missing := strings.CutPrefix(detail.Message, "expected required property "); missing {
			location += "." + strings.TrimSuffix(name, " to be present")
		} else if path, hasNUL := strings.CutPrefix(detail.Message, nulMessage); hasNUL {
			location += path
		}
		_, field, _ := strings.Cut(location, ".") // drops "body", "query" or "path"
		fields = append(fields, fault.FieldError{Field: field, Code: fieldCode(detail)})
	}
	return fields
}

func fieldCode(detail *huma.ErrorDetail) fault.FieldCode {
	says := func(prefix string) bool { return strings.HasPrefix(detail.Message, prefix) }
	switch {
	case says("expected required"), says("required"), says("expected length >=") && detail.Value == "":
		return fault.Required
	case says("expected length >="):
		return fault.TooShort
	case says("expected length <="):
		return fault.TooLong
	case says("expected array length >="):
		return fault.TooFew
	case says("expected array length <="):
		return fault.TooMany
	case says("expected array items to be unique"):
		return fault.Duplicate
	case says("expected number >"), says("expected number <"):
		return fault.OutOfRange
	}
	return fault.BadValue
}

// publicError decides what a caller learns of err. The cause of a 5xx goes to the request's log line.
func publicError(ctx context.Context, err error) *fault.Error {
	if known, ok := errors.AsType[*fault.Error](err); ok {
		if current := exchangeOf(ctx); current != nil && known.RetryAfter > 0 {
			current.response.Header().Set("Retry-After", strconv.Itoa(known.RetryAfter))
		}
		return known
	}
	if errors.Is(err, pgx.ErrNoRows) {
		return fault.NotFound
	}
	// The row that a write refers to was deleted while it ran, as with a deleted account.
	if failure, ok := errors.AsType[*pgconn.PgError](err); ok && failure.Code == foreignKeyViolation {
		return fault.Conflict
	}
	noteFailure(ctx, err)
	if ctx.Err() != nil || db.IsUnavailable(err) {
		return fault.Unavailable
	}
	return fault.Internal
}

// WriteError answers with the error model from outside an operation's handler.
func WriteError(w http.ResponseWriter, r *http.Request, err error) {
	public := publicError(r.Context(), err)
	w.Header().Set("Cache-Control", "no-store")
	writeJSON(w, public.GetStatus(), public)
}
