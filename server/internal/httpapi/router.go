package httpapi

import (
	"io/fs"
	"log/slog"
	"net/http"
	"time"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"
	"github.com/prometheus/client_golang/prometheus"

	"kaamkaaj/internal/live"
)

// RouterOptions holds what the router needs besides the services.
type RouterOptions struct {
	Logger  *slog.Logger
	Metrics prometheus.Registerer
	// TrustedProxies lists the addresses and ranges whose X-Forwarded-For is believed.
	TrustedProxies []string
	// IsAllowedOrigin admits a browser origin other than the server's own.
	IsAllowedOrigin func(origin string) bool
	// WebApp is the exported web build, or nil.
	WebApp fs.FS
}

func init() { gin.SetMode(gin.ReleaseMode) }

// NewRouter returns the handler of the API, the health checks and the web app.
func NewRouter(h *Handlers, options RouterOptions) (*gin.Engine, error) {
	engine := gin.New()
	engine.ContextWithFallback = true
	engine.RemoteIPHeaders = []string{"X-Forwarded-For"}
	if err := engine.SetTrustedProxies(options.TrustedProxies); err != nil {
		return nil, err
	}
	engine.Use(
		observeRequest(options.Logger, options.Metrics), recoverPanic,
		setSecurityHeaders(h.UsesTLS), allowOrigins(options.IsAllowedOrigin),
	)
	engine.Match([]string{http.MethodGet, http.MethodHead}, "/healthz", reportHealth)
	engine.GET("/readyz", h.reportReadiness)
	engine.GET(BasePath+"/live", gin.WrapH(live.NewEndpoint(h.Live, h.authorizeSocket, options.IsAllowedOrigin)))
	engine.NoRoute(serveWebApp(options.WebApp))

	operations := engine.Group(BasePath, limitRequest, authorizeRequest(h.Auth), validateRequest)
	strictHandler := NewStrictHandlerWithOptions(h, []StrictMiddlewareFunc{copyContext, queuePeakOperations()}, StrictGinServerOptions{
		RequestErrorHandlerFunc:  writeBindingProblem,
		HandlerErrorFunc:         writeProblem,
		ResponseErrorHandlerFunc: writeProblem,
	})
	RegisterHandlersWithOptions(operations, strictHandler, GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { writeBindingProblem(c, err) },
	})
	return engine, nil
}

// copyContext hands services a copy: Gin reuses its context, which database/sql may still read after the response.
func copyContext(next StrictHandlerFunc, _ string) StrictHandlerFunc {
	return func(c *gin.Context, request any) (any, error) { return next(c.Copy(), request) }
}

func allowOrigins(isAllowedOrigin func(origin string) bool) gin.HandlerFunc {
	return cors.New(cors.Config{
		AllowOriginFunc:  isAllowedOrigin,
		AllowMethods:     []string{http.MethodGet, http.MethodPost, http.MethodPut, http.MethodPatch, http.MethodDelete},
		AllowHeaders:     []string{"Authorization", "Cache-Control", "Content-Type", "X-Session-Transport"},
		ExposeHeaders:    []string{"Content-Disposition", requestIDHeader},
		AllowCredentials: true,
		MaxAge:           time.Hour,
	})
}
