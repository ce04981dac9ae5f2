// Package middleware enforces the OpenAPI contract before a handler runs: its access levels, its input
// limits and its idempotency keys. It also logs requests and recovers from panics.
package middleware

import (
	"context"
	"net/netip"
	"slices"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/gin-gonic/gin"

	"tidystar/backend/internal/apierror"
	"tidystar/backend/internal/familytx"
	"tidystar/backend/internal/requestcontext"
	"tidystar/backend/internal/session"
	"tidystar/backend/internal/token"
)

const (
	// requestTimeout is below the app's 15 seconds, so that the app gets an answer.
	requestTimeout = 10 * time.Second
	// transferTimeout applies to uploads and exports.
	transferTimeout = 2 * time.Minute

	idempotencyHeader = "Idempotency-Key"
	ipv6NetworkBits   = 64
)

// operation is what the contract declares for one route.
type operation struct {
	accessLevel accessLevel
	parameters  []*openapi3.Parameter
	// jsonBody is nil unless the operation takes JSON.
	jsonBody       *openapi3.Schema
	isBodyRequired bool
	isUpload       bool
	isExport       bool
	isIdempotent   bool
}

// Guard admits a request only if it meets its operation's contract.
type Guard struct {
	operationsByRoute map[string]*operation
	sessions          *session.Service
	runner            *familytx.Runner
	signer            *token.Signer
}

// NewGuard returns a Guard for the operations of contract.
func NewGuard(contract *openapi3.T, sessions *session.Service, runner *familytx.Runner, signer *token.Signer) *Guard {
	toGinPath := strings.NewReplacer("{", ":", "}", "")
	operationsByRoute := map[string]*operation{}
	for path, pathItem := range contract.Paths.Map() {
		for method, declaration := range pathItem.Operations() {
			operationsByRoute[method+" "+toGinPath.Replace(path)] = newOperation(pathItem, declaration)
		}
	}
	return &Guard{operationsByRoute: operationsByRoute, sessions: sessions, runner: runner, signer: signer}
}

func newOperation(pathItem *openapi3.PathItem, declaration *openapi3.Operation) *operation {
	parsed := &operation{
		accessLevel:  parseAccessLevel(declaration.Security),
		isExport:     slices.Contains(declaration.Tags, "export"),
		isIdempotent: declaration.Parameters.GetByInAndName(openapi3.ParameterInHeader, idempotencyHeader) != nil,
	}
	for _, parameter := range slices.Concat(pathItem.Parameters, declaration.Parameters) {
		parsed.parameters = append(parsed.parameters, parameter.Value)
	}
	if declaration.RequestBody != nil {
		body := declaration.RequestBody.Value
		parsed.isBodyRequired = body.Required
		parsed.isUpload = body.Content["multipart/form-data"] != nil
		if content := body.Content["application/json"]; content != nil {
			parsed.jsonBody = content.Schema.Value
		}
	}
	return parsed
}

// Handle is the Gin middleware.
func (g *Guard) Handle(c *gin.Context) {
	operation, isDeclared := g.operationsByRoute[c.Request.Method+" "+c.FullPath()]
	if !isDeclared || operation.accessLevel == accessDenied {
		apierror.Abort(c, apierror.NotFound("route"))
		return
	}

	timeout := requestTimeout
	if operation.isUpload || operation.isExport {
		timeout = transferTimeout
	}
	ctx, cancel := context.WithTimeout(c.Request.Context(), timeout)
	defer cancel()

	ctx, err := g.admitRequest(ctx, c, operation)
	if err != nil {
		apierror.Abort(c, err)
		return
	}
	c.Request = c.Request.WithContext(ctx)
	c.Next()
}

func (g *Guard) admitRequest(ctx context.Context, c *gin.Context, operation *operation) (context.Context, error) {
	caller, err := g.authorizeRequest(ctx, c.Request, operation.accessLevel)
	if err != nil {
		return nil, err
	}
	if err := validateParameters(ctx, c, operation.parameters); err != nil {
		return nil, err
	}
	body, err := validateBody(c, operation)
	if err != nil {
		return nil, err
	}

	ctx = requestcontext.WithCaller(ctx, caller)
	ctx = requestcontext.WithClientAddress(ctx, toRateLimitAddress(c.ClientIP()))
	if key := c.GetHeader(idempotencyHeader); operation.isIdempotent && key != "" {
		requestHMAC := g.signer.ComputeHMAC(c.Request.Method, c.Request.URL.Path, string(body))
		ctx = requestcontext.WithIdempotency(ctx, &requestcontext.Idempotency{Key: key, RequestHMAC: requestHMAC})
	}
	return ctx, nil
}

// toRateLimitAddress reduces an IPv6 address to its network, because one client owns a whole /64.
func toRateLimitAddress(clientIP string) string {
	address, err := netip.ParseAddr(clientIP)
	if err != nil || address.Unmap().Is4() {
		return clientIP
	}
	return netip.PrefixFrom(address, ipv6NetworkBits).Masked().String()
}

// SetResponseHeaders keeps responses, which are all private, out of caches and content sniffers.
func SetResponseHeaders(c *gin.Context) {
	c.Header("Cache-Control", "no-store")
	c.Header("X-Content-Type-Options", "nosniff")
}
