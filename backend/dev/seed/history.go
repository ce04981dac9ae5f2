package main

import (
	"context"
	"math/rand/v2"
	"net/http"
	"slices"
	"time"

	"github.com/jonboulle/clockwork"

	"tidystar/backend/internal/calendar"
	"tidystar/backend/internal/openapi"
)

const (
	randomSeed           = 7
	rejectionProbability = 0.06
	purchaseProbability  = 0.2
)

// player plays the family's days. Its choices come from a seeded generator, so runs that end at the same
// time give the same history.
type player struct {
	client
	clock    *clockwork.FakeClock
	random   *rand.Rand
	location *time.Location
	endTime  time.Time
	daysAgo  int

	sessionToken    string
	familyID        string
	memberIDByName  map[string]string
	rewardIDByTitle map[string]string
}

type event struct {
	time time.Time
	run  func()
}

// playHistory sets clock back by dayCount days, and plays until the time at which it stood.
func playHistory(ctx context.Context, handler http.Handler, clock *clockwork.FakeClock, dayCount int) error {
	location, err := calendar.LoadLocation(timezone)
	if err != nil {
		return err
	}
	p := &player{
		client:          client{ctx: ctx, handler: handler},
		clock:           clock,
		random:          rand.New(rand.NewPCG(randomSeed, randomSeed)), //nolint:gosec // The history must be repeatable.
		location:        location,
		endTime:         clock.Now().In(location),
		daysAgo:         dayCount,
		memberIDByName:  map[string]string{},
		rewardIDByTitle: map[string]string{},
	}

	p.setClock(p.getTime(0, 0))
	p.createFamily()
	p.createTasks()
	p.createShop()
	for ; p.daysAgo >= 0 && p.err == nil; p.daysAgo-- {
		p.playDay()
	}
	p.setClock(p.endTime)
	p.finish()
	return p.err
}

// getTime returns a local time of the day that is being played.
func (p *player) getTime(hour, minute int) time.Time {
	year, month, day := p.endTime.Date()
	return time.Date(year, month, day-p.daysAgo, hour, minute, 0, 0, p.location)
}

func (p *player) setClock(instant time.Time) {
	p.clock.Advance(instant.Sub(p.clock.Now()))
	p.token = p.sessionToken
}

// enterPin gives the requests a parent token until the clock is set again.
func (p *player) enterPin() {
	var checked openapi.ParentToken
	p.send(http.MethodPost, "/members/"+p.memberIDByName[parentName]+"/pin-check", openapi.PinRequest{Pin: pin}, &checked)
	p.token = checked.ParentToken
}

// listChildDays returns today's state in the order of children.
func (p *player) listChildDays() []openapi.ChildToday {
	var today openapi.Today
	p.send(http.MethodGet, "/families/"+p.familyID+"/today", nil, &today)
	return today.Children
}

func (p *player) playDay() {
	p.setClock(p.getTime(0, 0))
	events := append(p.planSubmissions(), event{p.getTime(12, 40), p.reviewSubmissions}, event{p.getTime(15, 45), p.buyTreats})
	// The parent skips the last evenings, so that reviews and handovers wait at any time of day.
	if p.daysAgo > 1 {
		events = append(events,
			event{p.getTime(19, 5), p.reviewSubmissions},
			event{p.getTime(19, 20), p.resubmitRejected},
			event{p.getTime(19, 45), p.adjustStars},
			event{p.getTime(20, 10), p.finishEvening},
		)
	}

	slices.SortStableFunc(events, func(first, second event) int { return first.time.Compare(second.time) })
	for _, event := range events {
		if event.time.Before(p.endTime) {
			p.setClock(event.time)
			event.run()
		}
	}
}

// finish leaves the family as if its members had just put the phone down.
func (p *player) finish() {
	for _, day := range p.listChildDays() {
		p.send(http.MethodPost, "/members/"+day.ID+"/celebrations/seen", day.Celebrations, nil)
	}
	p.enterPin()
	p.send(http.MethodPost, "/families/"+p.familyID+"/invite-code", nil, nil)
	p.send(http.MethodPost, "/auth/logout", nil, nil)
}
