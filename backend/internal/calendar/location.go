package calendar

import (
	"fmt"
	"regexp"
	"sync"
	"time"
	_ "time/tzdata" // The server must not depend on the host having a time zone database.
)

// zoneNamePattern excludes the names that time.LoadLocation resolves but IANA does not define, such
// as "", "localtime" and "Europe/./Berlin". That also bounds the size of locationCache.
var zoneNamePattern = regexp.MustCompile(`^[A-Z][\w+-]*(/[A-Z][\w+-]*)*$`)

var locationCache sync.Map

// LoadLocation returns the IANA time zone with the given name. Unlike time.LoadLocation, it caches
// the result and refuses names that stand for the host's own zone.
func LoadLocation(name string) (*time.Location, error) {
	cached, _ := locationCache.Load(name)
	if location, isCached := cached.(*time.Location); isCached {
		return location, nil
	}
	if name == "Local" || !zoneNamePattern.MatchString(name) {
		return nil, fmt.Errorf("time zone %q is not an IANA time zone name", name)
	}
	location, err := time.LoadLocation(name)
	if err != nil {
		return nil, fmt.Errorf("load time zone %q: %w", name, err)
	}
	locationCache.Store(name, location)
	return location, nil
}
