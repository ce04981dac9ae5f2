package app

import (
	"fmt"
	"net/http"
	"time"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"

	"tidystar/backend/api"
	"tidystar/backend/internal/apierror"
	"tidystar/backend/internal/middleware"
	"tidystar/backend/internal/openapi"
	"tidystar/backend/internal/realtime"
)

// Gin's mode is global, and its default prints every route.
func init() {
	gin.SetMode(gin.ReleaseMode)
}

func newRouter(c *components) (http.Handler, error) {
	contract, err := api.LoadContract()
	if err != nil {
		return nil, err
	}
	router, err := newEngine(c)
	if err != nil {
		return nil, err
	}

	server := openapi.NewStrictHandlerWithOptions(
		newHandlers(c),
		[]openapi.StrictMiddlewareFunc{copyContext},
		openapi.StrictGinServerOptions{
			RequestErrorHandlerFunc:  abortMalformedRequest,
			HandlerErrorFunc:         apierror.Abort,
			ResponseErrorHandlerFunc: apierror.Abort,
		},
	)
	guard := middleware.NewGuard(contract, c.sessions, c.runner, c.signer)
	openapi.RegisterHandlersWithOptions(router.Group("", guard.Handle), server, openapi.GinServerOptions{
		ErrorHandler: func(ctx *gin.Context, err error, _ int) { abortMalformedRequest(ctx, err) },
	})

	router.HEAD("/healthz", server.CheckLiveness)
	router.HEAD("/readyz", server.CheckReadiness)
	router.GET("/events", gin.WrapH(realtime.NewHandler(c.Hub, realtime.HandlerOptions{
		Authenticate:   c.sessions.AuthenticateSubscriber,
		AllowedOrigins: c.CORSOrigins,
	})))
	router.NoRoute(func(ctx *gin.Context) { apierror.Abort(ctx, apierror.NotFound("route")) })
	return router, nil
}

// newEngine returns a router without routes, with the middleware that every request passes.
func newEngine(c *components) (*gin.Engine, error) {
	router := gin.New()
	router.ContextWithFallback = true
	router.RedirectTrailingSlash = false
	if err := router.SetTrustedProxies(c.TrustedProxies); err != nil {
		return nil, fmt.Errorf("set trusted proxies: %w", err)
	}

	if c.Observe != nil {
		router.Use(c.Observe)
	}
	router.Use(middleware.LogRequests(c.Logger), middleware.RecoverPanics(), middleware.SetResponseHeaders)
	if len(c.CORSOrigins) == 0 {
		return router, nil
	}

	config := cors.Config{
		AllowOrigins:  c.CORSOrigins,
		AllowMethods:  []string{http.MethodGet, http.MethodHead, http.MethodPost, http.MethodPut, http.MethodDelete},
		AllowHeaders:  []string{"Authorization", "Content-Type", "Idempotency-Key"},
		ExposeHeaders: []string{"Retry-After"},
		MaxAge:        time.Hour,
	}
	if err := config.Validate(); err != nil {
		return nil, fmt.Errorf("set CORS origins: %w", err)
	}
	router.Use(cors.New(config))
	return router, nil
}

// copyContext passes a handler a copy of the Gin context. Gin reuses the original for another request while
// goroutines of database/sql may still be reading it.
func copyContext(next openapi.StrictHandlerFunc, _ string) openapi.StrictHandlerFunc {
	return func(ctx *gin.Context, request any) (any, error) {
		return next(ctx.Copy(), request)
	}
}

// abortMalformedRequest answers what passes validation but cannot be bound, such as a repeated parameter.
func abortMalformedRequest(ctx *gin.Context, _ error) {
	apierror.Abort(ctx, apierror.InvalidField("request", openapi.FieldErrorCodeInvalid))
}
