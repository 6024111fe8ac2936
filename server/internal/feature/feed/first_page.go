package feed

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"

	"ttc/internal/feature/feed/store"
	"ttc/internal/platform/db"
	"ttc/internal/platform/page"
)

// commonPage is the feed of all who are kept from nothing on it and have nothing hidden there. Only their likes differ.
type commonPage struct {
	page.Page[Post]
	likedIDs []uuid.UUID
}

// firstPage reads the top of the feed once for all who open it together, as after an announcement.
func (s *Service) firstPage(ctx context.Context, viewerID uuid.UUID, in page.Request) (page.Page[Post], error) {
	common, err := s.firstPages.Do(ctx, in, viewerID)
	if err != nil || common == nil {
		return s.readPosts(ctx, viewerID, in)
	}
	mine := page.Page[Post]{Items: slices.Clone(common.Items), NextCursor: common.NextCursor}
	for i := range mine.Items {
		mine.Items[i].Liked = slices.Contains(common.likedIDs, mine.Items[i].ID)
	}
	return mine, nil
}

// shareFirstPage answers nil for each viewer who has to read a page of their own.
func (s *Service) shareFirstPage(ctx context.Context, in page.Request, viewerIDs []uuid.UUID) ([]*commonPage, error) {
	pages := make([]*commonPage, len(viewerIDs))
	asNobody, err := s.readPosts(ctx, uuid.Nil, in)
	if err != nil || len(asNobody.Items) == 0 {
		return pages, err
	}
	var oldest time.Time // the last page reaches back to the beginning
	if asNobody.NextCursor != "" {
		oldest = asNobody.Items[len(asNobody.Items)-1].CreatedAt
	}
	viewers, err := s.queries.ListCommonViewers(ctx, store.ListCommonViewersParams{
		ViewerIds: viewerIDs, PostIds: db.Convert(asNobody.Items, func(post Post) uuid.UUID { return post.ID }),
		Oldest: oldest,
	})
	for _, viewer := range viewers {
		pages[viewer.Place-1] = &commonPage{asNobody, viewer.LikedIds}
	}
	return pages, err
}
