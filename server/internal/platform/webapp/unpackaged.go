//go:build !packaged

package webapp

import "io/fs"

// Packaged is nil, since only `npm run package` puts the browser build inside the program.
func Packaged() (fs.FS, error) { return nil, nil }
