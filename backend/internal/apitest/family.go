package apitest

import (
	"github.com/stretchr/testify/require"

	"tidystar/backend/internal/model"
	"tidystar/backend/internal/openapi"
)

// What the helpers use for every account and family.
const (
	Password = "correct horse"
	Pin      = "2468"
	Timezone = "America/New_York"
)

// Account is a parent who is signed in on one device.
type Account struct {
	Email string

	server       *Server
	sessionToken string
	parentToken  string
}

// Family is a family with the owner "Alex" and the child "Mia", on the owner's device.
type Family struct {
	*Account
	ID         string
	InviteCode string
	ParentID   string
	ChildID    string
}

// SignUp creates an account that has no family.
func (s *Server) SignUp() *Account {
	s.t.Helper()
	email := model.NewID() + "@example.com"
	tokens := Decode[openapi.Tokens](s.NewClient("").Post("/auth/signup", Object{"email": email, "password": Password}))
	return &Account{Email: email, server: s, sessionToken: tokens.SessionToken, parentToken: tokens.ParentToken}
}

// LogIn signs the account in on another device.
func (a *Account) LogIn() *Account {
	a.server.t.Helper()
	response := a.server.NewClient("").Post("/auth/login", Object{"email": a.Email, "password": Password})
	tokens := Decode[openapi.Tokens](response)
	return &Account{Email: a.Email, server: a.server, sessionToken: tokens.SessionToken, parentToken: tokens.ParentToken}
}

// Child returns a client with the device's session token, which has child rights.
func (a *Account) Child() *Client {
	return a.server.NewClient(a.sessionToken)
}

// Parent returns a client with a parent token that is valid now, however far the clock has moved.
func (a *Account) Parent() *Client {
	a.server.t.Helper()
	claims, err := a.server.signer.ParseToken(a.parentToken)
	require.NoError(a.server.t, err)
	parentToken, err := a.server.signer.SignParentToken(claims.SessionID, claims.AccountID)
	require.NoError(a.server.t, err)
	return a.server.NewClient(parentToken)
}

// NewFamilyInput returns a valid body for POST /families.
func NewFamilyInput() Object {
	return Object{
		"name":     "The Parkers",
		"timezone": Timezone,
		"parent":   Object{"displayName": "Alex", "avatar": "owl", "pin": Pin},
		"child":    Object{"displayName": "Mia", "avatar": "fox"},
	}
}

// CreateFamily signs up a new account and creates its family in Timezone.
func (s *Server) CreateFamily() *Family {
	s.t.Helper()
	return s.CreateFamilyIn(Timezone)
}

// CreateFamilyIn is CreateFamily for another time zone.
func (s *Server) CreateFamilyIn(timezone string) *Family {
	s.t.Helper()
	account := s.SignUp()
	input := NewFamilyInput()
	input["timezone"] = timezone
	created := Decode[openapi.FamilyWithMembers](account.Parent().Post("/families", input))
	return &Family{
		Account:    account,
		ID:         created.Family.ID,
		InviteCode: *created.Family.InviteCode,
		ParentID:   created.Members[0].ID,
		ChildID:    created.Members[1].ID,
	}
}

// AddChild adds a child and returns its ID.
func (f *Family) AddChild(name string) string {
	f.server.t.Helper()
	return Decode[openapi.Member](f.Parent().Post("/members", Object{"displayName": name, "avatar": "panda"})).ID
}

// AddChildDevice returns a client of a new device without an account, limited to allowedChildIDs if any are given.
func (f *Family) AddChildDevice(allowedChildIDs ...string) *Client {
	f.server.t.Helper()
	now := f.server.Clock.Now()
	session := model.Session{
		ID:              model.NewID(),
		FamilyID:        &f.ID,
		AllowedChildIDs: allowedChildIDs,
		CreatedAt:       now,
		LastSeenAt:      now,
	}
	require.NoError(f.server.t, f.server.DB.Create(&session).Error)
	sessionToken, err := f.server.signer.SignSessionToken(session.ID)
	require.NoError(f.server.t, err)
	return f.server.NewClient(sessionToken)
}
