// Package applink serves the two files by which iOS and Android let this server's links open the team's app.
package applink

import (
	"encoding/json"
	"errors"
	"net/http"
	"regexp"
	"strings"

	"github.com/go-chi/chi/v5"
)

var (
	appID       = regexp.MustCompile(`^[a-zA-Z][a-zA-Z0-9]*(\.[a-zA-Z][a-zA-Z0-9]*)+$`)
	appleTeam   = regexp.MustCompile(`^[A-Z0-9]{10}$`)
	fingerprint = regexp.MustCompile(`^(?i)[0-9a-f]{2}(:[0-9a-f]{2}){31}$`)
)

// App is how the stores know the team's app.
type App struct {
	AppID               string   `name:"app-id" placeholder:"ID" help:"The phone app's identifier, such as com.example.team, so that invite links open it."`
	AppleTeamID         string   `name:"apple-team-id" placeholder:"ID" help:"The ten characters of the Apple developer team that signs the app."`
	AndroidFingerprints []string `placeholder:"SHA256" help:"The SHA-256 fingerprints of the certificates that sign the Android app."`
}

// Validate is called as the command line is read. Phones ignore a wrong file without a word.
func (a App) Validate() error {
	if isUsed := a.AppID != "" || a.AppleTeamID != "" || len(a.AndroidFingerprints) > 0; isUsed && !appID.MatchString(a.AppID) {
		return errors.New("invite links need --app-id, such as com.example.team")
	}
	if a.AppleTeamID != "" && !appleTeam.MatchString(a.AppleTeamID) {
		return errors.New("--apple-team-id has ten capitals and digits, such as A1B2C3D4E5")
	}
	for _, each := range a.AndroidFingerprints {
		if !fingerprint.MatchString(each) {
			return errors.New("each of --android-fingerprints is 32 pairs such as 14:6D:E9:…, with a comma before the next")
		}
	}
	return nil
}

type object = map[string]any

// Serve adds the file of each platform that is set up. Android takes the path from the app's manifest instead.
func (a App) Serve(mux chi.Router, path string) {
	if a.AppleTeamID != "" {
		detail := object{"appIDs": []string{a.AppleTeamID + "." + a.AppID}, "components": []object{{"/": path}}}
		mux.Get("/.well-known/apple-app-site-association", answer(object{"applinks": object{"details": []object{detail}}}))
	}
	if len(a.AndroidFingerprints) > 0 {
		var fingerprints []string
		for _, each := range a.AndroidFingerprints {
			fingerprints = append(fingerprints, strings.ToUpper(each))
		}
		mux.Get("/.well-known/assetlinks.json", answer([]object{{
			"relation": []string{"delegate_permission/common.handle_all_urls"},
			"target":   object{"namespace": "android_app", "package_name": a.AppID, "sha256_cert_fingerprints": fingerprints},
		}}))
	}
}

func answer(document any) http.HandlerFunc {
	return func(w http.ResponseWriter, _ *http.Request) {
		w.Header().Set("Content-Type", "application/json")
		_ = json.NewEncoder(w).Encode(document)
	}
}
