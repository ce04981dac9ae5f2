package middleware

import (
	"context"
	"net/http"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"

	"tidystar/backend/internal/access"
)

type accessLevel int

const (
	accessDenied accessLevel = iota
	accessPublic
	// accessOptional authenticates a token if there is one, and leaves the decision to the service.
	accessOptional
	accessSession
	accessParent
)

// parseAccessLevel denies an operation that declares no security, or none that is known here.
func parseAccessLevel(security *openapi3.SecurityRequirements) accessLevel {
	if security == nil {
		return accessDenied
	}
	if len(*security) == 0 {
		return accessPublic
	}
	requirement := (*security)[0]
	_, needsSession := requirement["sessionToken"]
	_, needsParent := requirement["parentToken"]
	switch {
	case len(requirement) == 0:
		return accessOptional
	case needsParent:
		return accessParent
	case needsSession:
		return accessSession
	default:
		return accessDenied
	}
}

// authorizeRequest returns the caller, with the family's elapsed days closed, or nil for an anonymous request.
func (g *Guard) authorizeRequest(ctx context.Context, request *http.Request, level accessLevel) (*access.Caller, error) {
	signedToken := getBearerToken(request)
	if level == accessPublic || (level == accessOptional && signedToken == "") {
		return nil, nil
	}

	caller, err := g.sessions.Authenticate(ctx, signedToken)
	if err != nil {
		return nil, err
	}
	if level == accessParent {
		if err := caller.RequireParent(); err != nil {
			return nil, err
		}
	}
	if !caller.HasFamily() {
		return caller, nil
	}
	return caller, g.runner.CloseElapsedDays(ctx, &caller.Family)
}

func getBearerToken(request *http.Request) string {
	scheme, signedToken, _ := strings.Cut(request.Header.Get("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return ""
	}
	return signedToken
}
