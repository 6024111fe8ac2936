package main

import (
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5"

	"ttc/internal/app"
)

type recoverOwnerCommand struct {
	NewOwner string       `env:"-" placeholder:"EMAIL" help:"Make this approved member the owner instead. The former one stays staff."`
	Storage  storageFlags `embed:""`
}

func (c *recoverOwnerCommand) Run() error {
	return c.Storage.withTeam(func(ctx context.Context, server *app.App) error {
		if err := server.Members.NameOwner(ctx, c.NewOwner); err != nil {
			return err
		}
		ownerID, err := server.Members.OwnerID(ctx)
		if errors.Is(err, pgx.ErrNoRows) {
			return errors.New("there is no team yet. The server prints the link that creates one")
		} else if err != nil {
			return err
		}
		if err := server.Audit.RecordRecovery(ctx, ownerID); err != nil {
			return err
		}
		if c.NewOwner != "" {
			fmt.Println("The owner is now", c.NewOwner)
			return nil
		}
		code, email, err := server.Auth.IssueResetCode(ctx, ownerID, ownerID)
		if err == nil {
			fmt.Printf("Within 10 minutes, choose \"Forgot your password?\" at sign-in, and enter:\nEmail: %s\nCode: %s\n", email, code.Code)
		}
		return err
	})
}
