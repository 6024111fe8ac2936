package db

import (
	"slices"
	"sync"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgtype"
)

// heldRows is an answer that has left its connection. It has as much of pgx.Rows as generated queries call.
type heldRows struct {
	pgx.Rows
	*workspace
	read int
}

// workspace is kept for the next answer. A pgtype.Map serves one goroutine at a time.
type workspace struct {
	types  *pgtype.Map
	fields []pgconn.FieldDescription
	plans  []pgtype.ScanPlan
	values [][]byte
	bytes  []byte
}

var workspaces = sync.Pool{New: func() any {
	return &workspace{types: withOwnTypes(pgtype.NewMap()), bytes: []byte{}}
}}

func hold(rows pgx.Rows) *heldRows {
	w := workspaces.Get().(*workspace)
	w.fields, w.plans, w.values, w.bytes = w.fields[:0], w.plans[:0], w.values[:0], w.bytes[:0]
	for rows.Next() {
		if len(w.fields) == 0 {
			w.fields = append(w.fields, rows.FieldDescriptions()...)
		}
		for _, value := range rows.RawValues() {
			if value != nil {
				w.bytes = append(w.bytes, value...)
				value = slices.Clip(w.bytes[len(w.bytes)-len(value):])
			}
			w.values = append(w.values, value)
		}
	}
	return &heldRows{workspace: w}
}

func (r *heldRows) Next() bool {
	r.read += len(r.fields)
	return len(r.fields) > 0 && r.read <= len(r.values)
}

func (r *heldRows) Scan(into ...any) error {
	for i, value := range r.values[r.read-len(r.fields) : r.read] {
		if i == len(r.plans) {
			r.plans = append(r.plans, r.types.PlanScan(r.fields[i].DataTypeOID, r.fields[i].Format, into[i]))
		}
		if err := r.plans[i].Scan(value, into[i]); err != nil {
			return pgx.ScanArgError{ColumnIndex: i, FieldName: r.fields[i].Name, Err: err}
		}
	}
	return nil
}

func (r *heldRows) Err() error { return nil }

func (r *heldRows) Close() {
	if r.workspace != nil {
		workspaces.Put(r.workspace)
		r.workspace = nil
	}
}
