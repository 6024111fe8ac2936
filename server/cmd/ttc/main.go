// Command ttc is the server of Team Training Community.
package main

import (
	"encoding/json"
	"fmt"
	"os"
	_ "time/tzdata" // the team's zone must load on a machine without zone files

	"github.com/alecthomas/kong"

	"ttc/internal/app"
)

// version is set when the program is packaged.
var version = "development"

type commands struct {
	Version kong.VersionFlag `env:"-" help:"Print the version."`

	Serve   serveCommand   `cmd:"" help:"Run the server."`
	OpenAPI openAPICommand `cmd:"" name:"openapi" help:"Print the OpenAPI document."`

	Backup      backupCommand      `cmd:"" help:"Back up the team now. The server may be running."`
	Restore     restoreCommand     `cmd:"" help:"Bring a team back from its backups."`
	RecoveryKey recoveryKeyCommand `cmd:"" help:"Print the key that opens the backups."`

	RecoverOwner recoverOwnerCommand `cmd:"" help:"Let a locked-out owner back in, or name a new one. The server may be running."`
}

func main() {
	command := kong.Parse(&commands{}, kong.Name("ttc"), kong.DefaultEnvars("TTC"), kong.Vars{"version": version},
		kong.Description("The server of Team Training Community."))
	err := checkVariables(command.Model, os.Environ())
	if err == nil {
		err = command.Run()
	}
	if err != nil {
		fmt.Fprintln(os.Stderr, "ttc:", err)
		os.Exit(1)
	}
}

type openAPICommand struct{}

func (openAPICommand) Run() error {
	encoder := json.NewEncoder(os.Stdout)
	encoder.SetIndent("", "  ")
	return encoder.Encode(app.New(app.Config{}).OpenAPI)
}
