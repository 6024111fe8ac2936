package roster

import (
	"context"
	"io"
	"slices"
	"strconv"
	"time"

	"github.com/google/uuid"

	"ttc/internal/feature/roster/store"
	"ttc/internal/platform/api"
	"ttc/internal/platform/sheet"
)

const exportedAtOnce = 2000

type exportWords struct {
	header                          []string
	member, staff, owner, suspended string
}

// exported holds the words of an exported file. An import reads its first four columns.
var exported = map[api.Language]exportWords{
	"fr": {
		[]string{"Nom", "E-mail", "E-mail du parrain", "Langue", "Statut", "Membre depuis", "Dernière activité", "Points", "Certificats", "Progression (%)"},
		"Membre", "Encadrement", "Responsable", "Suspendu",
	},
	"en": {
		[]string{"Name", "Email", "Sponsor’s email", "Language", "Status", "Member since", "Last active", "Points", "Certificates", "Progress (%)"},
		"Member", "Staff", "Owner", "Suspended",
	},
	"de": {
		[]string{"Name", "E-Mail", "E-Mail des Sponsors", "Sprache", "Status", "Mitglied seit", "Zuletzt aktiv", "Punkte", "Zertifikate", "Fortschritt (%)"},
		"Mitglied", "Teamleitung", "Inhaber", "Gesperrt",
	},
	"it": {
		[]string{"Nome", "Email", "Email dello sponsor", "Lingua", "Stato", "Membro dal", "Ultima attività", "Punti", "Certificati", "Progresso (%)"},
		"Membro", "Staff", "Titolare", "Sospeso",
	},
	"ar": {
		[]string{"الاسم", "البريد الإلكتروني", "بريد الراعي", "اللغة", "الحالة", "عضو منذ", "آخر نشاط", "النقاط", "الشهادات", "التقدّم (%)"},
		"عضو", "الإدارة", "المالك", "موقوف",
	},
}

// layout knows the columns of an export: the fixed ones, then one for each published course.
type layout struct {
	exportWords
	zone        *time.Location
	courseOf    map[uuid.UUID]int
	courseSizes []int
}

func (s *Service) layOut(ctx context.Context, language api.Language) (layout, error) {
	zone, err := s.deps.Settings.Zone(ctx)
	if err != nil {
		return layout{}, err
	}
	l := layout{exportWords: exported[language], zone: zone, courseOf: map[uuid.UUID]int{}}
	courses, err := s.queries.ListCourses(ctx)
	l.header = slices.Clone(l.header)
	for i, course := range courses {
		l.header, l.courseSizes = append(l.header, course.Title+" (%)"), append(l.courseSizes, len(course.LessonIds))
		for _, id := range course.LessonIds {
			l.courseOf[id] = i
		}
	}
	return l, err
}

func (l layout) cells(row store.ExportRow) []string {
	inCourse, inAll := make([]int, len(l.courseSizes)), 0
	for _, id := range row.CompletedIds {
		if course, isPublished := l.courseOf[id]; isPublished {
			inCourse[course]++
			inAll++
		}
	}
	cells := append(make([]string, 0, len(l.header)),
		row.DisplayName, row.Email, row.SponsorEmail, row.Language, l.standing(row), l.day(row.ApprovedAt), l.day(row.ActiveAt),
		strconv.Itoa(int(row.Points)), strconv.Itoa(int(row.Certificates)), strconv.Itoa(percent(inAll, len(l.courseOf))))
	for course, completed := range inCourse {
		cells = append(cells, strconv.Itoa(percent(completed, l.courseSizes[course])))
	}
	return cells
}

func (l layout) standing(row store.ExportRow) string {
	switch {
	case api.Status(row.Status) == api.Suspended:
		return l.suspended
	case row.IsOwner:
		return l.owner
	case row.Role == "staff":
		return l.staff
	}
	return l.member
}

func (l layout) day(moment *time.Time) string {
	if moment == nil {
		return ""
	}
	return string(api.DateAt(moment.In(l.zone)))
}

// export reads in pieces, so that a slow download holds no connection to Postgres.
// Who is in it is settled first, so that someone who is renamed meanwhile still appears once.
func (s *Service) export(ctx context.Context, caller api.Caller, _ *api.None) (api.Download, error) {
	l, err := s.layOut(ctx, caller.Language)
	if err != nil {
		return api.Download{}, err
	}
	everyone, err := s.queries.ListMemberIDs(ctx)
	return api.Download{Name: "members.csv", ContentType: sheet.ContentType, Write: func(w io.Writer) error {
		file, err := sheet.NewWriter(w, string(caller.Language), l.header)
		if err != nil {
			return err
		}
		for ids := range slices.Chunk(everyone, exportedAtOnce) {
			rows, err := s.queries.Export(ctx, ids)
			if err != nil {
				return err
			}
			for _, row := range rows {
				if err := file.Write(l.cells(row)...); err != nil {
					return err
				}
			}
		}
		return file.Close()
	}}, err
}
