package api

import (
	"context"

	"github.com/danielgtaylor/huma/v2"
	"github.com/google/uuid"
)

// Access says who may call an operation.
type Access string

// The access levels, from widest to narrowest.
const (
	Public    Access = "public"
	SignedIn  Access = "signed-in" // any status, suspended included
	Applicant Access = "applicant" // pending, rejected or approved
	Member    Access = "member"    // approved
	Staff     Access = "staff"
	Owner     Access = "owner"
)

// maxBodyBytes is how much JSON a request may make the server hold. It is least for those whom nobody has approved.
func (a Access) maxBodyBytes() int64 {
	switch a {
	case Staff, Owner:
		return 512 << 10
	case Member:
		return 128 << 10
	}
	return 16 << 10
}

// Status is where a person stands with the team.
type Status string

// The statuses of a profile.
const (
	Pending   Status = "pending"
	Approved  Status = "approved"
	Rejected  Status = "rejected"
	Suspended Status = "suspended"
)

// Language is one of the interface languages.
type Language string

// Languages lists the interface languages.
var Languages = []Language{"fr", "en", "de", "it", "ar"}

// Caller is who made a request, read from the database for each one. It is zero on public operations.
type Caller struct {
	ProfileID uuid.UUID
	SessionID uuid.UUID
	Status    Status
	Language  Language
	IsStaff   bool
	IsOwner   bool
}

// Authenticator turns an access token into its Caller, or answers fault.Unauthorized.
type Authenticator func(ctx context.Context, accessToken string) (Caller, error)

// Has tells whether the caller holds an access level.
func (c Caller) Has(access Access) bool {
	switch access {
	case Public, SignedIn:
		return true
	case Applicant:
		return c.Status != Suspended
	case Member:
		return c.Status == Approved
	case Staff:
		return c.Status == Approved && c.IsStaff
	case Owner:
		return c.Status == Approved && c.IsOwner
	}
	return false
}

// Schema implements huma.SchemaProvider.
func (Status) Schema(huma.Registry) *huma.Schema { return Enum(Pending, Approved, Rejected, Suspended) }

// Schema implements huma.SchemaProvider.
func (Language) Schema(huma.Registry) *huma.Schema { return Enum(Languages...) }

// Enum is the schema of a string type with a fixed set of values.
func Enum[T ~string](values ...T) *huma.Schema {
	schema := &huma.Schema{Type: huma.TypeString}
	for _, value := range values {
		schema.Enum = append(schema.Enum, string(value))
	}
	schema.PrecomputeMessages()
	return schema
}
