package app

import (
	"ttc/internal/feature/account"
	"ttc/internal/feature/auth"
	"ttc/internal/feature/invitation"
	"ttc/internal/platform/api"
	"ttc/internal/platform/mail"
)

// MailOptions name the server that sends codes and invitations.
type MailOptions struct {
	SMTPHost     string       `and:"mail" placeholder:"HOST" help:"The mail server. Without one, staff hand out invitations and the owner issues password reset codes."`
	SMTPPort     uint16       `default:"587" help:"Its port: 465 for TLS from the start, any other for STARTTLS. Only loopback goes without TLS."`
	SMTPUser     string       `placeholder:"NAME" help:"The user name at the mail server."`
	SMTPPassword string       `placeholder:"SECRET" help:"Its password. Prefer the variable, which other users cannot list."`
	MailFrom     mail.Address `and:"mail" placeholder:"ADDRESS" help:"The address that mail comes from."`
}

func (o MailOptions) server() *mail.Server {
	if o.SMTPHost == "" {
		return nil
	}
	return &mail.Server{Host: o.SMTPHost, Port: int(o.SMTPPort), User: o.SMTPUser, Password: o.SMTPPassword, From: o.MailFrom}
}

// Accounts exports and deletes accounts.
func (a *App) Accounts() *account.Service {
	return account.New(account.Deps{
		Pool: a.Pool, Clock: a.Clock, Secret: a.Secret, PublicURL: a.PublicURL,
		Auth: a.Auth, Members: a.Members, Media: a.Media, NoteDeletion: a.noteDeletion,
		Contested:  []account.Contested{a.Feed, a.Chat},
		Forgetters: []account.Forgetter{a.Notifications, a.Access},
		Erasers:    []account.Eraser{a.Points, a.Feed, a.Chat, a.Media, invitation.Tree{Members: a.Members}, a.Auth},
	})
}

func (a *App) addAccounts(router *api.Router) {
	auth.NewCredentials(a.Auth, a.Mail.server(), a.Chores).Register(router)
	a.Accounts().Register(router)
	a.Chores.Add("vacated folders", sweepInterval, a.Media.SweepFolders)
}
