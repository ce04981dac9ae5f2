package apitest

import (
	"maps"

	"tidystar/backend/internal/openapi"
)

// NewDayOffInput returns a body for Mia being sick on the server's first day, 2027-03-01. The fields of
// overrides, which may be nil, replace its own.
func (f *Family) NewDayOffInput(overrides Object) Object {
	input := Object{"childId": f.ChildID, "reason": "sick", "startDate": "2027-03-01", "endDate": "2027-03-01"}
	maps.Copy(input, overrides)
	return input
}

// CreateDayOff creates the day off of NewDayOffInput.
func (f *Family) CreateDayOff(overrides Object) openapi.DayOff {
	f.server.t.Helper()
	return Decode[openapi.DayOff](f.Parent().Post("/days-off", f.NewDayOffInput(overrides)))
}

// Excuse excuses one instance.
func (f *Family) Excuse(instanceID string) openapi.Instance {
	f.server.t.Helper()
	return Decode[openapi.Instance](f.Parent().Put("/instances/"+instanceID+"/excuse", nil))
}
