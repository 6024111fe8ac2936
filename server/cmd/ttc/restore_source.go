package main

import (
	"bufio"
	"context"
	"errors"
	"fmt"
	"os"
	"path/filepath"
	"strings"

	"ttc/internal/feature/backup"
	"ttc/internal/platform/blob"
	"ttc/internal/platform/datadir"
	"ttc/internal/platform/vault"
)

// findBackups opens the vault to restore from, and lists its snapshots.
func (c *restoreCommand) findBackups(ctx context.Context) (*vault.Vault, []vault.Snapshot, error) {
	places, err := c.Storage.places()
	if err != nil {
		return nil, nil, err
	}
	place := places.backups.Place()
	if c.From != "" {
		if place, err = c.Storage.backupPlace(c.From, places.dir.Path); err != nil {
			return nil, nil, fmt.Errorf("a bucket %w", err)
		}
	}
	if _, isFolder := place.Store.(blob.Disk); isFolder {
		if _, err := os.Stat(filepath.Join(place.Name, vault.Folder)); err != nil {
			return nil, nil, fmt.Errorf("found no backups in %s: %w. Name the folder that holds %s", place.Name, errors.Unwrap(err), vault.Folder)
		}
	}
	for key, err := range c.keys(places.dir.Path, place) {
		if err != nil {
			return nil, nil, err
		}
		found := vault.New(place.Store, key)
		if snapshots, err := found.Snapshots(ctx); err != nil {
			return nil, nil, fmt.Errorf("cannot read %s: %w", place.Name, err)
		} else if len(snapshots) > 0 {
			return found, snapshots, found.Unlock(ctx)
		}
	}
	return nil, nil, fmt.Errorf("this recovery key opens no backup in %s. Check the key and the place", place.Name)
}

// keys gives the recovery keys to try: the one given, or else those of the secrets at hand, and last one that it asks for.
func (c *restoreCommand) keys(dataPath string, place backup.Place) func(func(vault.RecoveryKey, error) bool) {
	return func(try func(vault.RecoveryKey, error) bool) {
		if c.RecoveryKey != "" {
			try(vault.ParseKey(c.RecoveryKey))
			return
		}
		formers, _ := datadir.ReadSecret(place.Name) // the place may be a data folder that was moved aside
		own, _ := datadir.ReadSecret(dataPath)
		for _, secret := range [][]byte{[]byte(c.Storage.secret()), formers, own} {
			if len(secret) > 0 && !try(vault.KeyOf(secret), nil) {
				return
			}
		}
		fmt.Fprint(os.Stderr, "Recovery key: ")
		if typed, _ := bufio.NewReader(os.Stdin).ReadString('\n'); strings.TrimSpace(typed) != "" {
			try(vault.ParseKey(typed))
			return
		}
		fmt.Fprintln(os.Stderr)
		try("", errors.New("these backups open only with the team's recovery key. Type it, or set TTC_RECOVERY_KEY"))
	}
}

func (c *restoreCommand) choose(newestFirst []vault.Snapshot) (vault.Snapshot, error) {
	for _, snapshot := range newestFirst {
		// What a restore replaced comes back only by its whole name, or a second try would undo the first.
		if snapshot.Name() == c.At || (snapshot.Occasion != vault.BeforeRestore && strings.HasPrefix(snapshot.Name(), c.At)) {
			return snapshot, nil
		}
	}
	return vault.Snapshot{}, errors.New("no backup matches --at. See which there are with --list")
}
