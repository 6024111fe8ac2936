package audit

import (
	"cmp"
	"reflect"

	"github.com/danielgtaylor/huma/v2"
	"github.com/google/uuid"
)

// request is all that the log takes from an input: ids and a choice from a fixed list, and never anything typed.
type request struct {
	subjectID uuid.UUID
	sponsorID *uuid.UUID
	choice    string
	// isAnnouncement marks the one thing that staff do through an operation open to all members.
	isAnnouncement bool
}

func requestOf(input any) request {
	in := reflect.Indirect(reflect.ValueOf(input))
	body := fieldOf(in, "Body")
	return request{
		subjectID:      cmp.Or(valueOf[uuid.UUID](body, "ID"), valueOf[uuid.UUID](body, "MemberID"), valueOf[uuid.UUID](in, "ID")),
		sponsorID:      valueOf[*uuid.UUID](body, "SponsorID"),
		choice:         cmp.Or(choiceOf(body, "Action"), choiceOf(body, "Status"), choiceOf(body, "State"), choiceOf(body, "Role")),
		isAnnouncement: valueOf[bool](body, "Pinned"),
	}
}

func fieldOf(holder reflect.Value, name string) reflect.Value {
	if holder = reflect.Indirect(holder); holder.Kind() != reflect.Struct {
		return reflect.Value{}
	}
	return holder.FieldByName(name)
}

func valueOf[T any](holder reflect.Value, name string) (value T) {
	if field := fieldOf(holder, name); field.IsValid() {
		value, _ = reflect.TypeAssert[T](field)
	}
	return value
}

// choiceOf gives a field's value only where the contract lists the values that it can have.
func choiceOf(body reflect.Value, name string) string {
	field := fieldOf(body, name)
	if field.Kind() != reflect.String {
		return ""
	}
	declared, _ := reflect.Indirect(body).Type().FieldByName(name)
	described := valueOf[huma.SchemaProvider](body, name)
	if declared.Tag.Get("enum") == "" && (described == nil || described.Schema(nil).Enum == nil) {
		return ""
	}
	return field.String()
}
