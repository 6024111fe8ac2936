package contact

import (
	"context"
	"io"

	"ttc/internal/feature/contact/store"
	"ttc/internal/platform/api"
	"ttc/internal/platform/sheet"
)

const exportedAtOnce = 2000

type exportWords struct {
	header   []string
	statuses map[Status]string
}

// exported holds the words of an exported file. An import knows them all.
var exported = map[api.Language]exportWords{
	"fr": {[]string{"Nom", "Téléphone", "Note", "Statut", "Prochain contact"}, map[Status]string{Fresh: "Nouveau", InTouch: "En contact", FollowUp: "À relancer"}},
	"en": {[]string{"Name", "Phone", "Note", "Status", "Next contact"}, map[Status]string{Fresh: "New", InTouch: "In touch", FollowUp: "Follow-up"}},
	"de": {[]string{"Name", "Telefon", "Notiz", "Status", "Nächster Kontakt"}, map[Status]string{Fresh: "Neu", InTouch: "In Kontakt", FollowUp: "Nachfassen"}},
	"it": {[]string{"Nome", "Telefono", "Nota", "Stato", "Prossimo contatto"}, map[Status]string{Fresh: "Nuovo", InTouch: "In contatto", FollowUp: "Da ricontattare"}},
	"ar": {[]string{"الاسم", "الهاتف", "ملاحظة", "الحالة", "التواصل القادم"}, map[Status]string{Fresh: "جديد", InTouch: "على تواصل", FollowUp: "للمتابعة"}},
}

// export reads in pieces, so that a slow download holds neither the list nor a connection to Postgres.
func (s *Service) export(ctx context.Context, caller api.Caller, _ *api.None) (api.Download, error) {
	words := exported[caller.Language]
	next := store.ListParams{OwnerID: caller.ProfileID, Statuses: everyStatus, RowLimit: exportedAtOnce}
	rows, err := s.queries.List(ctx, next)
	return api.Download{Name: "contacts.csv", ContentType: sheet.ContentType, Write: func(w io.Writer) error {
		file, err := sheet.NewWriter(w, string(caller.Language), words.header)
		if err != nil {
			return err
		}
		for {
			for _, row := range rows {
				if err := file.Write(row.Name, row.Phone, row.Note, words.statuses[Status(row.Status)], string(api.DateOf(row.NextContactAt))); err != nil {
					return err
				}
				next.AfterName, next.AfterID = row.SortName, row.ID
			}
			if len(rows) < exportedAtOnce {
				return file.Close()
			}
			if rows, err = s.queries.List(ctx, next); err != nil {
				return err
			}
		}
	}}, err
}
