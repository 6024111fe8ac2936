package invitation

import (
	"context"
	"errors"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"

	"ttc/internal/feature/invitation/store"
	"ttc/internal/platform/mail"
)

const (
	postingInterval = time.Minute
	// maxAttempts, each twice as late as the last, outlast a mail provider's daily quota.
	maxAttempts = 10
	// After failuresInARow the mail server is likely away, and the rest wait for the next round.
	failuresInARow = 5
)

var letterWords = map[string]struct{ subject, text string }{
	"fr": {
		"{team}\u00a0: votre place vous attend",
		"Bonjour {name},\n\n{team} vous a gardé une place dans son application de formation et d’entraide. Ouvrez ce lien pour choisir votre mot de passe\u00a0:\n\n{link}\n\nIl est personnel et sert une fois, dans les 14 jours qui suivent l’invitation. Si vous ne connaissez pas cette équipe, ignorez ce message.\n",
	},
	"en": {
		"{team}: your place is waiting",
		"Hello {name},\n\n{team} has kept a place for you in its training and community app. Open this link to choose your password:\n\n{link}\n\nIt is yours alone and works once, within 14 days of the invitation. If you don’t know this team, ignore this message.\n",
	},
	"de": {
		"{team}: Dein Platz wartet auf dich",
		"Hallo {name},\n\n{team} hat in seiner App für Schulung und Austausch einen Platz für dich reserviert. Öffne diesen Link und wähle dein Passwort:\n\n{link}\n\nEr ist nur für dich und gilt einmal, bis 14 Tage nach der Einladung. Wenn du dieses Team nicht kennst, ignoriere diese Nachricht.\n",
	},
	"it": {
		"{team}: il tuo posto ti aspetta",
		"Ciao {name},\n\n{team} ti ha riservato un posto nella sua app di formazione e community. Apri questo link per scegliere la tua password:\n\n{link}\n\nÈ personale e vale una volta, entro 14 giorni dall’invito. Se non conosci questo team, ignora questo messaggio.\n",
	},
	"ar": {
		"{team}: مكانك في انتظارك",
		"مرحبًا {name}،\n\nحجز لك فريق {team} مكانًا في تطبيقه للتدريب والتواصل. افتح هذا الرابط لاختيار كلمة المرور:\n\n{link}\n\nالرابط خاص بك ويعمل مرة واحدة خلال 14 يومًا من الدعوة. إن كنت لا تعرف هذا الفريق فتجاهل هذه الرسالة.\n",
	},
}

func (s *Service) firstMailState(isWanted bool) string {
	if isWanted && s.deps.Mail != nil {
		return "queued"
	}
	return "none"
}

// post sends what is due. Only a crash between sending and noting it can send a letter twice, with the same link.
func (s *Service) post(ctx context.Context) error {
	var lastFailure error
	for failures := 0; s.deps.Mail != nil && failures < failuresInARow; {
		invited, err := s.queries.ClaimLetter(ctx, s.deps.Clock.Now())
		if errors.Is(err, pgx.ErrNoRows) {
			break
		} else if err != nil {
			return err
		}
		state, err := s.deliver(ctx, invited)
		if failures++; err == nil {
			failures = 0
		} else {
			lastFailure = err
		}
		if err := s.queries.NoteLetter(ctx, store.NoteLetterParams{ID: invited.ID, LinkSerial: invited.LinkSerial, Mail: state}); err != nil {
			return err
		}
	}
	return lastFailure
}

// deliver tries once, and gives the letter's next state.
func (s *Service) deliver(ctx context.Context, invited store.Invitation) (string, error) {
	if !s.deps.Clock.Now().Before(invited.ExpiresAt) {
		return "failed", nil
	}
	team, err := s.deps.Settings.Team(ctx)
	if err != nil {
		return "queued", err
	}
	words, fill := letterWords[invited.Language], strings.NewReplacer("{team}", team.Name, "{name}", invited.DisplayName, "{link}", s.linkTo(invited))
	err = s.deps.Mail.Send(ctx, mail.Message{
		SenderName: team.Name, To: invited.Email, Language: invited.Language, Subject: fill.Replace(words.subject), Text: fill.Replace(words.text),
	})
	switch {
	case err == nil:
		return "sent", nil
	case invited.MailAttempts >= maxAttempts:
		return "failed", err
	}
	return "queued", err
}
