package httpapi

import (
	"io/fs"
	"net/http"
	"path"
	"strings"

	"github.com/gin-gonic/gin"

	"kaamkaaj/internal/apperror"
)

// serveWebApp serves the exported web build, and its index.html for the app's own routes.
func serveWebApp(files fs.FS) gin.HandlerFunc {
	return func(c *gin.Context) {
		name, isFound := resolveWebFile(files, c.Request)
		if !isFound {
			writeProblem(c, apperror.NotFound("path"))
			return
		}
		c.Header("Cache-Control", "no-cache")
		// The bundler puts a content hash into the names of these files.
		if strings.HasPrefix(name, "_expo/") || strings.HasPrefix(name, "assets/") {
			c.Header("Cache-Control", "public, max-age=31536000, immutable")
		}
		c.Status(http.StatusOK)
		http.ServeFileFS(c.Writer, c.Request, files, name)
	}
}

func resolveWebFile(files fs.FS, request *http.Request) (name string, isFound bool) {
	if files == nil || (request.Method != http.MethodGet && request.Method != http.MethodHead) {
		return "", false
	}
	name = strings.TrimPrefix(path.Clean(request.URL.Path), "/")
	if info, err := fs.Stat(files, name); err == nil && !info.IsDir() {
		return name, true
	}
	switch firstSegment, _, _ := strings.Cut(name, "/"); firstSegment {
	case "api", "dev", "metrics", "_expo", "assets":
		return "", false
	default:
		return "index.html", true
	}
}
