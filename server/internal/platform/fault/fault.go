// Package fault is the API's one error model: stable codes that the app translates.
// A fault never carries the caller's input or an internal message.
package fault

import (
	"math"
	"net/http"
	"slices"
	"strings"
	"time"

	"github.com/danielgtaylor/huma/v2"
)

// Code names what went wrong with a request.
type Code string

// FieldCode names what is wrong with one field.
type FieldCode string

// Error is the body of every failed request.
type Error struct {
	status     int
	Code       Code         `json:"code"`
	Fields     []FieldError `json:"fields,omitzero"`
	RetryAfter int          `json:"retryAfter,omitzero" doc:"Seconds to wait before trying again."`
}

// FieldError points at one field, such as "title" or "questions.2.prompt".
type FieldError struct {
	Field string    `json:"field"`
	Code  FieldCode `json:"code"`
}

// The codes are collected so that the OpenAPI document lists them and the app must translate each.
var codes, fieldCodes []string

// Faults that any feature may answer with.
var (
	Malformed       = Define(http.StatusBadRequest, "malformed")
	Unauthorized    = Define(http.StatusUnauthorized, "unauthorized")
	Forbidden       = Define(http.StatusForbidden, "forbidden")
	NotFound        = Define(http.StatusNotFound, "not_found")
	TooSlow         = Define(http.StatusRequestTimeout, "too_slow")
	Conflict        = Define(http.StatusConflict, "conflict")
	EditedMeanwhile = Define(http.StatusConflict, "edited_meanwhile")
	TooLarge        = Define(http.StatusRequestEntityTooLarge, "too_large")
	Internal        = Define(http.StatusInternalServerError, "internal")
	Unavailable     = Define(http.StatusServiceUnavailable, "unavailable")

	invalid     = Define(http.StatusUnprocessableEntity, "invalid")
	rateLimited = Define(http.StatusTooManyRequests, "rate_limited")
)

// Field faults that any feature may answer with.
var (
	Required   = DefineField("required")
	TooShort   = DefineField("too_short")
	TooLong    = DefineField("too_long")
	TooFew     = DefineField("too_few")
	TooMany    = DefineField("too_many")
	OutOfRange = DefineField("out_of_range")
	Duplicate  = DefineField("duplicate")
	BadValue   = DefineField("bad_value")
)

// Define declares a fault. Call it from a package-level variable.
func Define(status int, code Code) *Error {
	codes = append(codes, string(code))
	return &Error{status: status, Code: code}
}

// DefineField declares a field fault. Call it from a package-level variable.
func DefineField(code FieldCode) FieldCode {
	fieldCodes = append(fieldCodes, string(code))
	return code
}

// On reports this code for one field.
func (c FieldCode) On(field string) *Error { return Invalid(FieldError{Field: field, Code: c}) }

// Invalid reports faults in several fields.
func Invalid(fields ...FieldError) *Error {
	return &Error{status: invalid.status, Code: invalid.Code, Fields: fields}
}

// RateLimited tells the caller how long to wait.
func RateLimited(wait time.Duration) *Error {
	seconds := max(1, int(math.Ceil(wait.Seconds())))
	return &Error{status: rateLimited.status, Code: rateLimited.Code, RetryAfter: seconds}
}

func (e *Error) Error() string {
	parts := []string{string(e.Code)}
	for _, field := range e.Fields {
		parts = append(parts, field.Field+":"+string(field.Code))
	}
	return strings.Join(parts, " ")
}

// GetStatus implements huma.StatusError.
func (e *Error) GetStatus() int { return e.status }

// Schema implements huma.SchemaProvider.
func (Code) Schema(huma.Registry) *huma.Schema { return enumOf(codes) }

// Schema implements huma.SchemaProvider.
func (FieldCode) Schema(huma.Registry) *huma.Schema { return enumOf(fieldCodes) }

func enumOf(values []string) *huma.Schema {
	schema := &huma.Schema{Type: huma.TypeString}
	for _, value := range slices.Sorted(slices.Values(values)) {
		schema.Enum = append(schema.Enum, value)
	}
	return schema
}
