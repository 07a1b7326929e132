package main

import (
	"os"
	"runtime/debug"
)

const (
	defaultMemoryLimit = 100 << 20
	defaultGCPercent   = 200
)

// configureGarbageCollector collects seldom while the heap is small, and often enough during a large export to keep
// the process under 150 MB. The limit is soft. GOMEMLIMIT or GOGC replaces both defaults.
func configureGarbageCollector() {
	if os.Getenv("GOMEMLIMIT") == "" && os.Getenv("GOGC") == "" {
		debug.SetMemoryLimit(defaultMemoryLimit)
		debug.SetGCPercent(defaultGCPercent)
	}
}
