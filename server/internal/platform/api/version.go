package api

import (
	"errors"
	"net/http"

	"golang.org/x/mod/semver"

	"ttc/internal/platform/fault"
)

var errUpdateRequired = fault.Define(http.StatusUpgradeRequired, "update_required")

// AppVersion is a version of the phone app, such as 1.4.0.
type AppVersion string

// Validate is called as the command line is read.
func (v AppVersion) Validate() error {
	if v != "" && !semver.IsValid(v.semantic()) {
		return errors.New("write a version such as 1.4.0")
	}
	return nil
}

func (v AppVersion) semantic() string { return "v" + string(v) }

// RequireVersion refuses apps older than oldest. A request that names no version, as a script's, passes.
func RequireVersion(oldest AppVersion) func(http.Handler) http.Handler {
	return func(next http.Handler) http.Handler {
		if oldest == "" {
			return next
		}
		return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			sent := AppVersion(r.Header.Get("X-App-Version")).semantic()
			if semver.IsValid(sent) && semver.Compare(sent, oldest.semantic()) < 0 {
				WriteError(w, r, errUpdateRequired)
				return
			}
			next.ServeHTTP(w, r)
		})
	}
}
