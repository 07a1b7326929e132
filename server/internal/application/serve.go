package application

import (
	"context"
	"errors"
	"log/slog"
	"net"
	"net/http"
	"net/http/pprof"
	"time"

	"github.com/klauspost/compress/gzhttp"
	"github.com/prometheus/client_golang/prometheus/promhttp"
	"golang.org/x/sync/errgroup"
)

const (
	headerTimeout   = 10 * time.Second
	transferTimeout = 10 * time.Minute
	idleTimeout     = 2 * time.Minute
	drainTimeout    = 25 * time.Second
	maxHeaderBytes  = 32 << 10
	// minCompressedBytes leaves small responses, among them those with tokens, uncompressed.
	minCompressedBytes = 4 << 10
)

// Run serves listener and runs the background work until ctx ends, and then drains both.
func (a *Application) Run(ctx context.Context, listener net.Listener) error {
	compress, err := gzhttp.NewWrapper(
		gzhttp.MinSize(minCompressedBytes),
		gzhttp.ContentTypes([]string{"application/json", "text/javascript", "text/html", "text/css", "font/ttf"}),
	)
	if err != nil {
		return err
	}
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return a.serveHTTP(ctx, listener, compress(a.Router)) })
	group.Go(func() error { return a.RunJobs(ctx) })
	group.Go(func() error {
		a.Services.Live.Run(ctx)
		return nil
	})
	return group.Wait()
}

// RunJobs delivers notifications and runs the periodic jobs until ctx ends.
func (a *Application) RunJobs(ctx context.Context) error {
	return newJobRunner(a.Services, a.dependencies).Run(ctx)
}

// ServeMetrics serves the Prometheus metrics and CPU profiles on listener until ctx ends.
func (a *Application) ServeMetrics(ctx context.Context, listener net.Listener) error {
	mux := http.NewServeMux()
	mux.Handle("/", promhttp.HandlerFor(a.Metrics, promhttp.HandlerOpts{}))
	mux.HandleFunc("/debug/pprof/profile", pprof.Profile)
	return a.serveHTTP(ctx, listener, mux)
}

func (a *Application) serveHTTP(ctx context.Context, listener net.Listener, handler http.Handler) error {
	server := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: headerTimeout,
		ReadTimeout:       transferTimeout,
		WriteTimeout:      transferTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          slog.NewLogLogger(a.dependencies.Logger.Handler(), slog.LevelWarn),
	}
	failure := make(chan error, 1)
	go func() { failure <- server.Serve(listener) }()
	select {
	case err := <-failure:
		return err
	case <-ctx.Done():
	}
	drainCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), drainTimeout)
	defer cancel()
	return errors.Join(server.Shutdown(drainCtx), server.Close())
}
