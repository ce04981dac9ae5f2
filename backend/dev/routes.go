package main

import (
	"net/http"
	"net/netip"
	"strings"
	"time"

	"github.com/gin-gonic/gin"

	"tidystar/backend/dev/fake"
	"tidystar/backend/internal/apierror"
	"tidystar/backend/internal/openapi"
)

// devRoutes serves the routes under /dev.
type devRoutes struct {
	clock      *settableClock
	queue      *fake.Queue
	mailSender *fake.MailSender
	pushSender *fake.PushSender
}

// wrapHandler adds the routes to apiHandler for loopback clients. They send no CORS headers, so a web page
// in the developer's browser cannot use them.
func (r *devRoutes) wrapHandler(apiHandler http.Handler) http.Handler {
	router := gin.New()
	router.PUT("/dev/clock", r.setClock)
	router.GET("/dev/mails", func(c *gin.Context) { c.JSON(http.StatusOK, gin.H{"items": r.mailSender.ListMessages()}) })
	router.GET("/dev/pushes", func(c *gin.Context) { c.JSON(http.StatusOK, gin.H{"items": r.pushSender.ListPushes()}) })

	return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		if strings.HasPrefix(request.URL.Path, "/dev/") && isLoopback(request) {
			router.ServeHTTP(writer, request)
		} else {
			apiHandler.ServeHTTP(writer, request)
		}
	})
}

func (r *devRoutes) setClock(c *gin.Context) {
	var body struct {
		Now time.Time `json:"now" binding:"required"`
	}
	if err := c.ShouldBindJSON(&body); err != nil {
		apierror.Abort(c, apierror.InvalidField("now", openapi.FieldErrorCodeInvalid))
		return
	}
	r.clock.setTime(body.Now)
	if err := r.queue.RunPeriodicJobs(c.Request.Context()); err != nil {
		apierror.Abort(c, apierror.New(openapi.ErrorCodeInternalError, "run periodic jobs: %v", err))
		return
	}
	c.Status(http.StatusNoContent)
}

// isLoopback reads the socket's address, since a client can forge headers.
func isLoopback(request *http.Request) bool {
	address, err := netip.ParseAddrPort(request.RemoteAddr)
	return err == nil && address.Addr().IsLoopback()
}
