package main

import (
	"sync/atomic"
	"time"

	"github.com/jonboulle/clockwork"
)

// settableClock is the system clock shifted by an offset, so it keeps running after it is set.
type settableClock struct {
	clockwork.Clock
	offset atomic.Int64
}

func newSettableClock() *settableClock {
	return &settableClock{Clock: clockwork.NewRealClock()}
}

func (c *settableClock) Now() time.Time {
	return c.Clock.Now().Add(time.Duration(c.offset.Load()))
}

func (c *settableClock) Since(instant time.Time) time.Duration {
	return c.Now().Sub(instant)
}

func (c *settableClock) Until(instant time.Time) time.Duration {
	return instant.Sub(c.Now())
}

func (c *settableClock) setTime(now time.Time) {
	c.offset.Store(int64(c.Clock.Until(now)))
}
