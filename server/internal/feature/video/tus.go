package video

import (
	"bufio"
	"context"
	"encoding/json"
	"errors"
	"io"
	"net/http"
	"strings"

	"github.com/gabriel-vasile/mimetype"
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	tusd "github.com/tus/tusd/v2/pkg/handler"
	"golang.org/x/exp/slog"

	"ttc/internal/feature/media"
	"ttc/internal/feature/video/store"
	"ttc/internal/platform/api"
	"ttc/internal/platform/db"
	"ttc/internal/platform/fault"
	"ttc/internal/platform/ffmpeg"
)

const (
	incomingFolder = "incoming/"
	// partBytes is the most that a crash of the server loses. A cut connection loses nothing.
	partBytes    = 16 << 20
	readBytes    = 256 << 10
	sniffedBytes = 3072
)

// tusHandler speaks the core of tus. An upload is created by startUpload, which checks who asks.
func (s *Service) tusHandler() func(http.ResponseWriter, *http.Request) error {
	composer := tusd.NewStoreComposer()
	composer.UseCore(tusStore{s})
	protocol, err := tusd.NewHandler(tusd.Config{
		StoreComposer: composer, Cors: &tusd.CorsConfig{Disable: true},
		Logger: slog.New(slog.NewTextHandler(io.Discard, &slog.HandlerOptions{Level: slog.LevelError})),
	})
	if err != nil {
		panic(err) // the configuration is constant
	}
	handler := http.StripPrefix("/files/"+incomingFolder, protocol)
	return func(w http.ResponseWriter, r *http.Request) error {
		if err := s.deps.Media.VerifyResumable(r); err != nil {
			return err
		}
		handler.ServeHTTP(w, r)
		return nil
	}
}

// tusError words err as the rest of the API does. tusd would show its internal message.
func tusError(ctx context.Context, err error) error {
	if err == nil {
		return nil
	}
	public := api.PublicError(ctx, explain(err))
	body, err := json.Marshal(public)
	if err != nil {
		return err
	}
	return tusd.Error{ErrorCode: string(public.Code), HTTPResponse: tusd.HTTPResponse{
		StatusCode: public.GetStatus(), Body: string(body), Header: tusd.HTTPHeader{"Content-Type": "application/json"},
	}}
}

type tusStore struct{ service *Service }

func (tusStore) NewUpload(context.Context, tusd.FileInfo) (tusd.Upload, error) {
	return nil, tusd.ErrNotImplemented
}

func (t tusStore) GetUpload(ctx context.Context, signedID string) (tusd.Upload, error) {
	video, err := t.service.queries.GetVideo(ctx, uuid.MustParse(signedID))
	if Stage(video.State) == Failed {
		err = fault.NotFound
	}
	return tusUpload{t.service, video}, tusError(ctx, err)
}

type tusUpload struct {
	service *Service
	video   store.Video
}

func (u tusUpload) GetInfo(context.Context) (tusd.FileInfo, error) {
	return tusd.FileInfo{ID: u.video.ID.String(), Size: u.video.Size, Offset: u.video.Received}, nil
}

func (tusUpload) GetReader(context.Context) (io.ReadCloser, error) {
	return nil, tusd.ErrNotImplemented
}

func (u tusUpload) FinishUpload(context.Context) error {
	u.service.queue.Wake()
	return nil
}

func (u tusUpload) WriteChunk(ctx context.Context, offset int64, body io.Reader) (int64, error) {
	written, err := u.service.receive(ctx, u.video, offset, bufio.NewReaderSize(body, readBytes))
	return written, tusError(ctx, err)
}

// receive stores a request's body, which tusd ends early, without an error, when the connection is cut.
func (s *Service) receive(ctx context.Context, video store.Video, offset int64, body *bufio.Reader) (written int64, err error) {
	if start, err := body.Peek(int(min(sniffedBytes, video.Size))); err == nil && offset == 0 && isSomethingElse(start) {
		return 0, errors.Join(ffmpeg.ErrNotVideo, s.fail(ctx, video, ffmpeg.ErrNotVideo))
	}
	for {
		if next, _ := body.Peek(1); len(next) == 0 {
			return written, nil
		}
		length, err := s.addPart(ctx, video, offset+written, body)
		if err != nil {
			return written, err
		}
		written += length
	}
}

// isSomethingElse spares the upload of what is plainly no video. ffprobe judges the rest.
func isSomethingElse(start []byte) bool {
	kind := mimetype.Detect(start).String()
	return !strings.HasPrefix(kind, "video/") && !strings.HasPrefix(kind, "audio/") && !mimetype.EqualsAny(kind, "application/octet-stream", "application/ogg")
}

// addPart needs no lock while the bytes arrive: of two requests at one offset, the first to finish counts.
func (s *Service) addPart(ctx context.Context, video store.Video, start int64, body io.Reader) (int64, error) {
	part := &io.LimitedReader{R: body, N: partBytes}
	key, err := s.deps.Media.Stage(ctx, video.LessonID, media.SourcePart, part)
	if err != nil {
		return 0, err
	}
	length := partBytes - part.N
	err = db.Transact(ctx, s.deps.Pool, func(tx pgx.Tx) error {
		added, err := store.New(tx).AddPart(ctx, store.AddPartParams{ID: video.ID, Start: start, Length: length, Key: key, Now: s.deps.Clock.Now()})
		if err != nil {
			return err
		}
		if added == 0 {
			return fault.Conflict
		}
		return s.deps.Media.Keep(ctx, tx, key)
	})
	if err != nil {
		return 0, errors.Join(err, s.deps.Media.Unstage(ctx, key))
	}
	return length, nil
}
