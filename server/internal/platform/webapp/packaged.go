//go:build packaged

package webapp

import (
	"embed"
	"io/fs"
)

//go:embed all:build
var packaged embed.FS

// Packaged is the browser build inside this program.
func Packaged() (fs.FS, error) { return fs.Sub(packaged, "build") }
