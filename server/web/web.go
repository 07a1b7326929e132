// Package web embeds the web build that "npm run build" exports into files/dist.
package web

import (
	"embed"
	"io/fs"
)

//go:embed all:files
var files embed.FS

// GetFiles returns the web build, or nil when the binary was built without one.
func GetFiles() fs.FS {
	if _, err := fs.Stat(files, "files/dist/index.html"); err != nil {
		return nil
	}
	build, _ := fs.Sub(files, "files/dist")
	return build
}
