// Package token signs and verifies session and parent tokens, and computes keyed digests.
package token

import (
	"crypto/hmac"
	"crypto/sha256"
	"errors"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/jonboulle/clockwork"
)

// How long each kind of token is valid.
const (
	SessionLifetime = 180 * 24 * time.Hour
	ParentLifetime  = 12 * time.Hour
)

// Claims is the content of a token with a valid signature.
type Claims struct {
	SessionID string
	// AccountID is empty in a session token.
	AccountID string
	IsExpired bool
}

type jwtClaims struct {
	jwt.RegisteredClaims
	SessionID string `json:"sid"`
}

// Signer holds the server's secret.
type Signer struct {
	secret []byte
	clock  clockwork.Clock
	parser *jwt.Parser
}

// NewSigner returns a Signer whose tokens expire by clock.
func NewSigner(secret []byte, clock clockwork.Clock) *Signer {
	parser := jwt.NewParser(
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}),
		jwt.WithExpirationRequired(),
		jwt.WithTimeFunc(clock.Now),
	)
	return &Signer{secret: secret, clock: clock, parser: parser}
}

// SignSessionToken returns the token of a device, which has child rights.
func (s *Signer) SignSessionToken(sessionID string) (string, error) {
	return s.signToken(sessionID, "", SessionLifetime)
}

// SignParentToken returns the token of the parent accountID on the device sessionID.
func (s *Signer) SignParentToken(sessionID, accountID string) (string, error) {
	return s.signToken(sessionID, accountID, ParentLifetime)
}

// ParseToken verifies the signature of signedToken. Expiry is not an error, because its consequence
// depends on the kind of token.
func (s *Signer) ParseToken(signedToken string) (Claims, error) {
	var claims jwtClaims
	_, err := s.parser.ParseWithClaims(signedToken, &claims, func(*jwt.Token) (any, error) { return s.secret, nil })
	// The parser checks the signature before the expiry.
	isExpired := errors.Is(err, jwt.ErrTokenExpired)
	if err != nil && !isExpired {
		return Claims{}, fmt.Errorf("parse token: %w", err)
	}
	return Claims{SessionID: claims.SessionID, AccountID: claims.Subject, IsExpired: isExpired}, nil
}

// ComputeHMAC returns a digest of parts that cannot be reversed by guessing without the secret.
func (s *Signer) ComputeHMAC(parts ...string) []byte {
	digest := hmac.New(sha256.New, s.secret)
	for _, part := range parts {
		// The length prefix separates the parts, and keeps the input distinct from that of any JWT.
		_, _ = fmt.Fprintf(digest, "%d:%s", len(part), part)
	}
	return digest.Sum(nil)
}

func (s *Signer) signToken(sessionID, accountID string, lifetime time.Duration) (string, error) {
	claims := jwtClaims{
		RegisteredClaims: jwt.RegisteredClaims{
			Subject:   accountID,
			ExpiresAt: jwt.NewNumericDate(s.clock.Now().Add(lifetime)),
		},
		SessionID: sessionID,
	}
	return jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.secret)
}
