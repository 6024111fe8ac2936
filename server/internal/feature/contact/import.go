package contact

import (
	"context"
	"net/http"
	"slices"
	"time"

	"github.com/danielgtaylor/huma/v2"
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ttc/internal/feature/contact/store"
	"ttc/internal/platform/api"
	"ttc/internal/platform/db"
	"ttc/internal/platform/fault"
	"ttc/internal/platform/sheet"
	"ttc/internal/platform/throttle"
)

const (
	// bytesImportedAtOnce bounds the server's memory. Further imports wait.
	bytesImportedAtOnce = 2 * sheet.MaxBytes
	// leastWeight is an import's share of that however small its file, since it also holds its owner's list.
	leastWeight = bytesImportedAtOnce / 4
	// maxRemarks bounds the answer, for duplicates and for the other causes each.
	maxRemarks = 200
)

var (
	importLimit = throttle.Limit{Name: "contact import", Max: 20, Window: 10 * time.Minute}
	errListFull = fault.Define(http.StatusConflict, "contacts_full")
)

// Cause is why an entry was skipped, or was added otherwise than it stood.
type Cause string

// The causes.
const (
	Duplicate     Cause = "duplicate"
	NoNameOrPhone Cause = "no_name_or_phone"
	ExtraCells    Cause = "extra_cells"   // more cells than the header, so the columns may have slipped
	RoundedPhone  Cause = "rounded_phone" // such as 3.36E+10

	Shortened     Cause = "shortened"
	UnclearDate   Cause = "unclear_date"
	UnknownStatus Cause = "unknown_status"
)

var skipping = []Cause{Duplicate, NoNameOrPhone, ExtraCells, RoundedPhone}

// Schema implements huma.SchemaProvider.
func (Cause) Schema(huma.Registry) *huma.Schema {
	return api.Enum(slices.Concat(skipping, []Cause{Shortened, UnclearDate, UnknownStatus})...)
}

// ImportRemark is about the entry that starts at a line of the file.
type ImportRemark struct {
	Line    int    `json:"line"`
	Name    string `json:"name,omitzero"`
	Cause   Cause  `json:"cause"`
	Skipped bool   `json:"skipped"`
}

// ContactImport says what became of a file.
type ContactImport struct {
	Added          int            `json:"added"`
	Skipped        int            `json:"skipped"`
	Remarks        []ImportRemark `json:"remarks" doc:"By line, with duplicates last."`
	MoreRemarks    int            `json:"moreRemarks" doc:"How many are left out: those past 200 duplicates and 200 others."`
	IgnoredColumns []string       `json:"ignoredColumns" doc:"The first columns that held something and were not read."`
}

// importFile adds all that it can read, or nothing.
func (s *Service) importFile(ctx context.Context, caller api.Caller, _ *api.None, read api.ReadFile) (ContactImport, error) {
	if err := s.throttle.Take(ctx, importLimit, caller.ProfileID.String()); err != nil {
		return ContactImport{}, err
	}
	endTurn, err := s.awaitTurn(ctx, caller.ProfileID)
	if err != nil {
		return ContactImport{}, err
	}
	defer endTurn()
	file, err := read()
	if err != nil {
		return ContactImport{}, err
	}
	weight := int64(max(len(file), leastWeight))
	if err := s.importing.Acquire(ctx, weight); err != nil {
		return ContactImport{}, err
	}
	defer s.importing.Release(weight)
	list, err := parse(file)
	if err != nil {
		return ContactImport{}, err
	}
	return db.InTx(ctx, s.pool, func(tx pgx.Tx) (ContactImport, error) { return add(ctx, store.New(tx), caller.ProfileID, list) })
}

// awaitTurn lets a member hold one file in memory at a time.
func (s *Service) awaitTurn(ctx context.Context, profileID uuid.UUID) (end func(), err error) {
	for done := make(chan struct{}); ; {
		other, isTaken := s.turns.LoadOrStore(profileID, done)
		if !isTaken {
			return func() { s.turns.Delete(profileID); close(done) }, nil
		}
		select {
		case <-other.(chan struct{}):
		case <-ctx.Done():
			return nil, ctx.Err()
		}
	}
}

func add(ctx context.Context, q *store.Queries, ownerID uuid.UUID, list parsed) (ContactImport, error) {
	if err := q.AwaitOtherImports(ctx, ownerID); err != nil {
		return ContactImport{}, err
	}
	held, err := q.ListIdentities(ctx, ownerID)
	if err != nil {
		return ContactImport{}, err
	}
	known := make(map[int64]bool, len(held)+len(list.entries))
	for _, row := range held {
		known[row.Identity], known[row.FirstIdentity] = true, true
	}

	var report report
	rows := make([]store.AddParams, 0, len(list.entries))
	for _, e := range list.entries {
		if e.isSkipped() {
			report.note(e, e.causes...)
			continue
		}
		row := e.row(uuid.Must(uuid.NewV7()), ownerID)
		// Namesakes in one file are told apart by their notes, so that no note is lost.
		inFile := row.Identity ^ digestOf(row.Note)
		if known[row.Identity] || known[inFile] {
			report.note(e, Duplicate)
			continue
		}
		known[inFile] = true
		report.note(e, e.causes...)
		rows = append(rows, store.AddParams(row))
	}
	if len(rows) > 0 && len(held)+len(rows) > sheet.MaxRows {
		return ContactImport{}, errListFull
	}
	_, err = q.Add(ctx, rows)
	return ContactImport{
		Added: len(rows), Skipped: len(list.entries) - len(rows),
		Remarks: slices.Concat(report.others, report.duplicates), MoreRemarks: report.more, IgnoredColumns: list.ignoredColumns,
	}, err
}

type report struct {
	duplicates, others []ImportRemark
	more               int
}

func (r *report) note(e entry, causes ...Cause) {
	for _, cause := range causes {
		remarks := &r.others
		if cause == Duplicate {
			remarks = &r.duplicates
		}
		if len(*remarks) == maxRemarks {
			r.more++
			continue
		}
		*remarks = append(*remarks, ImportRemark{e.line, e.Name, cause, slices.Contains(skipping, cause)})
	}
}
