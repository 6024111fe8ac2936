package account

import (
	"archive/zip"
	"bufio"
	"context"
	_ "embed"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"os"
	"strings"

	"github.com/go-json-experiment/json/jsontext"
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/klauspost/compress/flate"
)

// partsSQL is not given to sqlc, whose functions hold all rows in memory.
//
//go:embed parts.sql
var partsSQL string

// writeParts writes a ZIP with a JSON file for each query of parts.sql, all as of one moment.
func (s *Service) writeParts(ctx context.Context, to io.Writer, profileID uuid.UUID) error {
	archive := zip.NewWriter(to)
	archive.RegisterCompressor(zip.Deflate, func(w io.Writer) (io.WriteCloser, error) { return flate.NewWriter(w, flate.BestSpeed) })
	snapshot := pgx.TxOptions{IsoLevel: pgx.RepeatableRead, AccessMode: pgx.ReadOnly}
	return errors.Join(pgx.BeginTxFunc(ctx, s.deps.Pool, snapshot, func(tx pgx.Tx) error {
		for _, part := range strings.Split(partsSQL, "\n-- file: ")[1:] {
			name, query, _ := strings.Cut(part, "\n")
			file, err := archive.CreateHeader(&zip.FileHeader{Name: name, Method: zip.Deflate, Modified: s.deps.Clock.Now()})
			if err != nil {
				return err
			}
			rows, _ := tx.Query(ctx, "SELECT row_to_json(part)::text FROM ("+strings.TrimRight(query, ";\n")+") part", profileID)
			if err := writeList(file, rows); err != nil {
				return fmt.Errorf("%s: %w", name, err)
			}
		}
		return nil
	}), archive.Close())
}

func writeList(to io.Writer, rows pgx.Rows) error {
	defer rows.Close()
	buffered := bufio.NewWriter(to)
	list := jsontext.NewEncoder(buffered, jsontext.WithIndent("  "))
	if err := list.WriteToken(jsontext.BeginArray); err != nil {
		return err
	}
	for rows.Next() {
		if err := list.WriteValue(rows.RawValues()[0]); err != nil {
			return err
		}
	}
	return errors.Join(rows.Err(), list.WriteToken(jsontext.EndArray), buffered.Flush())
}

// writeArchive passes on the parts as they were compressed, and adds the files.
func (s *Service) writeArchive(ctx context.Context, to io.Writer, spool *os.File, fileKeys []string) error {
	size, err := spool.Seek(0, io.SeekEnd)
	if err != nil {
		return err
	}
	parts, err := zip.NewReader(spool, size)
	if err != nil {
		return err
	}
	archive := zip.NewWriter(to)
	for _, part := range parts.File {
		if err := archive.Copy(part); err != nil {
			return err
		}
	}
	for _, key := range fileKeys {
		if err := s.addFile(ctx, archive, key); err != nil {
			return err
		}
	}
	return archive.Close()
}

func (s *Service) addFile(ctx context.Context, archive *zip.Writer, key string) error {
	content, err := s.deps.Media.OpenPersonal(ctx, key)
	if errors.Is(err, fs.ErrNotExist) {
		return nil // deleted since it was listed
	} else if err != nil {
		return err
	}
	defer content.Close()
	// Pictures are compressed already.
	file, err := archive.CreateHeader(&zip.FileHeader{Name: key, Method: zip.Store, Modified: s.deps.Clock.Now()})
	if err == nil {
		_, err = io.Copy(file, content)
	}
	return err
}
