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

// simulator generates the family's days. Its choices come from a seeded generator, so runs that end at the same
// time give the same history.
type simulator struct {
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

// simulateHistory sets clock back by dayCount days, and simulates the days up to its original time.
func simulateHistory(ctx context.Context, handler http.Handler, clock *clockwork.FakeClock, dayCount int) error {
	location, err := calendar.LoadLocation(timezone)
	if err != nil {
		return err
	}
	s := &simulator{
		client:          client{ctx: ctx, handler: handler},
		clock:           clock,
		random:          rand.New(rand.NewPCG(randomSeed, randomSeed)), //nolint:gosec // The history must be repeatable.
		location:        location,
		endTime:         clock.Now().In(location),
		daysAgo:         dayCount,
		memberIDByName:  map[string]string{},
		rewardIDByTitle: map[string]string{},
	}

	s.setClock(s.getTime(0, 0))
	s.createFamily()
	s.createTasks()
	s.createShop()
	for ; s.daysAgo >= 0 && s.err == nil; s.daysAgo-- {
		s.simulateDay()
	}
	s.setClock(s.endTime)
	s.finishHistory()
	return s.err
}

// getTime returns a local time of the day that is being simulated.
func (s *simulator) getTime(hour, minute int) time.Time {
	year, month, day := s.endTime.Date()
	return time.Date(year, month, day-s.daysAgo, hour, minute, 0, 0, s.location)
}

func (s *simulator) setClock(instant time.Time) {
	s.clock.Advance(instant.Sub(s.clock.Now()))
	s.token = s.sessionToken
}

// enterPin gives the requests a parent token until the clock is set again.
func (s *simulator) enterPin() {
	var checked openapi.ParentToken
	s.send(http.MethodPost, "/members/"+s.memberIDByName[parentName]+"/pin-check", openapi.PinRequest{Pin: pin}, &checked)
	s.token = checked.ParentToken
}

// listChildDays returns today's state in the order of children.
func (s *simulator) listChildDays() []openapi.ChildToday {
	var today openapi.Today
	s.send(http.MethodGet, "/families/"+s.familyID+"/today", nil, &today)
	return today.Children
}

func (s *simulator) simulateDay() {
	s.setClock(s.getTime(0, 0))
	events := append(s.planSubmissions(), event{s.getTime(12, 40), s.reviewSubmissions}, event{s.getTime(15, 45), s.buyRewards})
	// The parent skips the last evenings, so that reviews and handovers wait at any time of day.
	if s.daysAgo > 1 {
		events = append(events,
			event{s.getTime(19, 5), s.reviewSubmissions},
			event{s.getTime(19, 20), s.resubmitRejected},
			event{s.getTime(19, 45), s.adjustStars},
			event{s.getTime(20, 10), s.processQueues},
		)
	}

	slices.SortStableFunc(events, func(first, second event) int { return first.time.Compare(second.time) })
	for _, event := range events {
		if event.time.Before(s.endTime) {
			s.setClock(event.time)
			event.run()
		}
	}
}

// finishHistory marks the celebrations as seen, renews the invite code and ends the session.
func (s *simulator) finishHistory() {
	for _, day := range s.listChildDays() {
		s.send(http.MethodPost, "/members/"+day.ID+"/celebrations/seen", day.Celebrations, nil)
	}
	s.enterPin()
	s.send(http.MethodPost, "/families/"+s.familyID+"/invite-code", nil, nil)
	s.send(http.MethodPost, "/auth/logout", nil, nil)
}
