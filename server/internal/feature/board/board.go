// Package board holds the folders of images, links, PDFs and ready-made texts that staff offer to members.
package board

import (
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"ttc/internal/feature/board/store"
	"ttc/internal/feature/media"
	"ttc/internal/platform/api"
	"ttc/internal/platform/clock"
	"ttc/internal/platform/db"
	"ttc/internal/platform/fault"
)

// Deps is what the feature needs from the rest of the server.
type Deps struct {
	Pool  *pgxpool.Pool
	Clock clock.Clock
	Media *media.Service
}

// Service is the feature.
type Service struct {
	deps    Deps
	queries *store.Queries
}

// New makes the Service.
func New(deps Deps) *Service { return &Service{deps, store.New(db.Shared(deps.Pool))} }

// Register adds the operations.
func (s *Service) Register(r *api.Router) {
	api.Handle(r, api.Op{ID: "listFolders", Route: "GET /folders", Access: api.Member, Summary: "List the Board's folders"}, s.listFolders)
	api.Handle(r, api.Op{ID: "getFolder", Route: "GET /folders/{id}", Access: api.Member, Summary: "Get a folder"}, s.getFolder)
	api.Handle(r, api.Op{ID: "listResources", Route: "GET /folders/{id}/resources", Access: api.Member, Summary: "List what a folder holds"}, s.listResources)
	api.Handle(r, api.Op{ID: "searchResources", Route: "GET /resources", Access: api.Member, Summary: "Search the titles, texts and links of all folders"},
		s.searchResources)
	api.Handle(r, api.Op{ID: "getResource", Route: "GET /resources/{id}", Access: api.Member, Summary: "Get a resource, with a fresh link"}, s.getResource)

	api.Handle(r, api.Op{ID: "createFolder", Route: "POST /staff/folders", Access: api.Staff, Summary: "Add a folder at the end"}, s.createFolder)
	api.Handle(r, api.Op{ID: "renameFolder", Route: "PATCH /staff/folders/{id}", Access: api.Staff, Summary: "Rename a folder"}, s.renameFolder)
	api.HandleEmpty(r, api.Op{ID: "deleteFolder", Route: "DELETE /staff/folders/{id}", Access: api.Staff, Summary: "Delete a folder and all that it holds"},
		s.deleteFolder)
	api.HandleEmpty(r, api.Op{ID: "reorderFolders", Route: "POST /staff/folders/order", Access: api.Staff, Summary: "Reorder folders"}, s.reorderFolders)
	api.Handle(r, api.Op{ID: "createResource", Route: "POST /staff/folders/{id}/resources", Access: api.Staff, Summary: "Add a resource at the end of a folder"},
		s.createResource)
	api.HandleEmpty(r, api.Op{ID: "reorderResources", Route: "POST /staff/folders/{id}/resources/order", Access: api.Staff, Summary: "Reorder a folder's resources"},
		s.reorderResources)
	api.Handle(r, api.Op{ID: "editResource", Route: "PATCH /staff/resources/{id}", Access: api.Staff, Summary: "Change a resource, or move it to another folder"},
		s.editResource)
	api.HandleEmpty(r, api.Op{ID: "deleteResource", Route: "DELETE /staff/resources/{id}", Access: api.Staff, Summary: "Delete a resource and its file"},
		s.deleteResource)
}

// BoardOrder deals out again the places that the named items hold, and leaves the others where they are.
type BoardOrder struct {
	IDs []uuid.UUID `json:"ids" minItems:"1" maxItems:"1000" uniqueItems:"true"`
}

// deal takes the locked positions of the named items, and gives one for each id in turn.
func (o BoardOrder) deal(positions []int64, err error) ([]int64, error) {
	if err == nil && len(positions) != len(o.IDs) {
		err = fault.NotFound
	}
	slices.Sort(positions)
	return positions, err
}
