package auth

import "ttc/internal/platform/api"

type wording struct{ subject, text string }

// letterWords hold nothing that a member typed, so that nobody can write to a stranger through them.
var letterWords = map[api.Language]map[letterKind]wording{
	"fr": {
		resetLetter: {
			"{team}\u00a0: votre code pour changer de mot de passe",
			"Voici votre code pour choisir un nouveau mot de passe\u00a0:\n\n{code}\n\nIl sert une fois, pendant 10 minutes. Ne le donnez à personne. Si vous n’avez rien demandé, ignorez ce message\u00a0: votre mot de passe ne change pas.\n",
		},
		newEmailLetter: {
			"{team}\u00a0: confirmez votre nouvelle adresse",
			"Saisissez ce code dans l’application pour confirmer votre nouvelle adresse\u00a0:\n\n{code}\n\nIl sert une fois, pendant 10 minutes. Si vous n’avez rien demandé, ignorez ce message.\n",
		},
		emailChangedLetter: {
			"{team}\u00a0: votre adresse a changé",
			"Votre compte {team} utilise désormais une autre adresse e-mail.\n\nSi ce n’est pas vous, prévenez l’équipe sans attendre.\n",
		},
	},
	"en": {
		resetLetter: {
			"{team}: your password reset code",
			"Here is your code to choose a new password:\n\n{code}\n\nIt works once, for 10 minutes. Give it to nobody. If you didn’t ask for it, ignore this message: your password stays as it is.\n",
		},
		newEmailLetter: {
			"{team}: confirm your new address",
			"Enter this code in the app to confirm your new address:\n\n{code}\n\nIt works once, for 10 minutes. If you didn’t ask for it, ignore this message.\n",
		},
		emailChangedLetter: {
			"{team}: your address has changed",
			"Your {team} account now uses another email address.\n\nIf this wasn’t you, tell the team at once.\n",
		},
	},
	"de": {
		resetLetter: {
			"{team}: dein Code für ein neues Passwort",
			"Mit diesem Code wählst du ein neues Passwort:\n\n{code}\n\nEr gilt einmal, 10 Minuten lang. Gib ihn niemandem. Wenn du ihn nicht angefordert hast, ignoriere diese Nachricht: Dein Passwort bleibt, wie es ist.\n",
		},
		newEmailLetter: {
			"{team}: Bestätige deine neue Adresse",
			"Gib diesen Code in der App ein, um deine neue Adresse zu bestätigen:\n\n{code}\n\nEr gilt einmal, 10 Minuten lang. Wenn du ihn nicht angefordert hast, ignoriere diese Nachricht.\n",
		},
		emailChangedLetter: {
			"{team}: Deine Adresse wurde geändert",
			"Dein Konto bei {team} verwendet jetzt eine andere E-Mail-Adresse.\n\nWenn du das nicht warst, sag dem Team sofort Bescheid.\n",
		},
	},
	"it": {
		resetLetter: {
			"{team}: il codice per reimpostare la password",
			"Ecco il codice per scegliere una nuova password:\n\n{code}\n\nVale una volta, per 10 minuti. Non darlo a nessuno. Se non l’hai chiesto tu, ignora questo messaggio: la password resta la stessa.\n",
		},
		newEmailLetter: {
			"{team}: conferma il nuovo indirizzo",
			"Inserisci questo codice nell’app per confermare il nuovo indirizzo:\n\n{code}\n\nVale una volta, per 10 minuti. Se non l’hai chiesto tu, ignora questo messaggio.\n",
		},
		emailChangedLetter: {
			"{team}: il tuo indirizzo è cambiato",
			"Il tuo account di {team} ora usa un altro indirizzo email.\n\nSe non l’hai cambiato tu, avvisa subito il team.\n",
		},
	},
	"ar": {
		resetLetter: {
			"رمز إعادة تعيين كلمة المرور في {team}",
			"هذا رمزك لاختيار كلمة مرور جديدة:\n\n{code}\n\nيُستخدم مرة واحدة خلال 10 دقائق. لا تعطه لأحد. إن لم تطلبه فتجاهل هذه الرسالة، ولن تتغيّر كلمة مرورك.\n",
		},
		newEmailLetter: {
			"أكّد عنوانك الجديد في {team}",
			"أدخل هذا الرمز في التطبيق لتأكيد عنوانك الجديد:\n\n{code}\n\nيُستخدم مرة واحدة خلال 10 دقائق. إن لم تطلبه فتجاهل هذه الرسالة.\n",
		},
		emailChangedLetter: {
			"تغيّر عنوانك في {team}",
			"أصبح حسابك في {team} يستخدم عنوان بريد إلكتروني آخر.\n\nإن لم تكن أنت من غيّره فأبلغ الفريق فورًا.\n",
		},
	},
}
