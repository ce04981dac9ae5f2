// Package app builds the HTTP handler and the background jobs from the adapters that an entry point hands in.
package app

import (
	"cmp"
	"log/slog"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/jonboulle/clockwork"
	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"

	"tidystar/backend/internal/credential"
	"tidystar/backend/internal/familytx"
	"tidystar/backend/internal/job"
	"tidystar/backend/internal/mail"
	"tidystar/backend/internal/photo"
	"tidystar/backend/internal/push"
	"tidystar/backend/internal/ratelimit"
	"tidystar/backend/internal/realtime"
	"tidystar/backend/internal/session"
	"tidystar/backend/internal/token"
)

const defaultHourlySignUpLimit = 20

// Dependencies holds everything that differs between production, development and tests.
type Dependencies struct {
	DB         *gorm.DB
	Clock      clockwork.Clock
	Logger     *slog.Logger
	PhotoStore photo.Store
	MailSender mail.Sender
	PushSender push.Sender
	Queue      job.Queue
	// Registry is the one that Queue's worker reads. New fills it.
	Registry  *job.Registry
	Hub       *realtime.Hub
	Publisher realtime.Publisher

	JWTSecret []byte
	// TrustedProxies lists the addresses or networks whose X-Forwarded-For header is trusted.
	TrustedProxies []string
	// CORSOrigins lists the browser origins that may call the API; "*" allows all.
	CORSOrigins []string
	// Observe, if set, is a middleware that runs first on every request.
	Observe gin.HandlerFunc
	// BcryptCost defaults to bcrypt.DefaultCost.
	BcryptCost int
	// HourlySignUpLimit limits sign-ups, and reset e-mails, per client address. It defaults to 20.
	HourlySignUpLimit int
}

// components holds the dependencies, and the services that features share.
type components struct {
	Dependencies
	signer       *token.Signer
	runner       *familytx.Runner
	limiter      *ratelimit.Limiter
	sessions     *session.Service
	credentials  *credential.Service
	deviceTokens *push.DeviceTokenRegistry
}

// New returns the API's handler, and registers the background jobs in dependencies.Registry.
func New(dependencies Dependencies) (http.Handler, error) {
	c := &components{Dependencies: dependencies}
	c.HourlySignUpLimit = cmp.Or(c.HourlySignUpLimit, defaultHourlySignUpLimit)
	c.signer = token.NewSigner(c.JWTSecret, c.Clock)
	c.deviceTokens = push.NewDeviceTokenRegistry(c.DB)
	notifier := &push.Notifier{Registry: c.deviceTokens, Sender: c.PushSender, Logger: c.Logger}
	c.runner = familytx.NewRunner(c.DB, c.Clock, c.Logger, c.Publisher, notifier)
	c.limiter = ratelimit.NewLimiter(c.DB, c.Clock, c.signer)
	c.sessions = session.NewService(c.DB, c.Clock, c.signer, c.runner)
	c.credentials = credential.NewService(c.DB, c.limiter, cmp.Or(c.BcryptCost, bcrypt.DefaultCost))

	registerJobs(c)
	return newRouter(c)
}
