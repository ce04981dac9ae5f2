package apitest

import (
	"net/http"

	"tidystar/backend/internal/openapi"
)

// JoinByCode joins a device to the family with its invite code, and returns the device's client.
func (f *Family) JoinByCode() *Client {
	f.server.t.Helper()
	joined := Decode[openapi.JoinedFamily](f.server.NewClient("").Post("/families/join", Object{"code": f.InviteCode}))
	return f.server.NewClient(joined.SessionToken)
}

// NewJoinInput returns a body for POST /families/join, for the second parent "Sam".
func (f *Family) NewJoinInput() Object {
	return Object{"code": f.InviteCode, "parent": Object{"displayName": "Sam", "avatar": "bear", "pin": Pin}}
}

// RequestToJoin asks the family to admit account as a parent, and returns the request's ID.
func (f *Family) RequestToJoin(account *Account) string {
	f.server.t.Helper()
	return Decode[openapi.OwnJoinRequest](account.Parent().Post("/families/join", f.NewJoinInput())).ID
}

// AddParent admits a new account as a parent, and returns the family as that parent's device has it.
func (f *Family) AddParent() *Family {
	f.server.t.Helper()
	joined := *f
	joined.Account = f.server.SignUp()
	path := "/join-requests/" + f.RequestToJoin(joined.Account) + "/approve"
	joined.ParentID = Decode[openapi.Member](f.Parent().Post(path, nil)).ID
	return &joined
}

// RegisterPushToken registers pushToken for the parent, on the parent's device.
func (f *Family) RegisterPushToken(pushToken string) {
	f.server.t.Helper()
	f.Parent().Put("/device-tokens", Object{"memberId": f.ParentID, "token": pushToken, "platform": "ios"}).RequireSuccess()
}

// LogOut ends the client's session.
func (c Client) LogOut() {
	c.server.t.Helper()
	c.Post("/auth/logout", nil).RequireSuccess()
}

// GetMe returns the body of GET /me.
func (c Client) GetMe() openapi.Me {
	c.server.t.Helper()
	return Decode[openapi.Me](c.Get("/me"))
}

// RequireSessionEnded fails the test unless the client's session has ended.
func (c Client) RequireSessionEnded() {
	c.server.t.Helper()
	c.Get("/me").RequireProblem(http.StatusUnauthorized, openapi.ErrorCodeSessionExpired)
}
