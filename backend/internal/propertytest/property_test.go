// Package propertytest runs random sequences of actions against both the API and a reference model, and
// compares them after each. To add an action, give the reference its rule, give machine a method that does
// it on both, and list that method in listActions.
//
// The run is seeded. To explore further: go test ./internal/propertytest -rapid.seed=0 -rapid.checks=500
package propertytest

import (
	"flag"
	"log"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"tidystar/backend/internal/apitest"
)

func TestMain(m *testing.M) {
	// The command line is parsed later, and overrides these.
	defaults := map[string]string{"rapid.seed": "1", "rapid.checks": "16", "rapid.steps": "60", "rapid.nofailfile": "true"}
	for name, value := range defaults {
		if err := flag.Set(name, value); err != nil {
			log.Fatalf("set the flag %s: %v", name, err)
		}
	}
	m.Run()
}

// machine holds one family, in the server and in the reference.
type machine struct {
	reference
	server *apitest.Server
	family *apitest.Family
}

func TestServerMatchesTheReferenceModel(t *testing.T) {
	server := apitest.NewServer(t)
	rapid.Check(t, func(t *rapid.T) {
		m := startMachine(t, server)
		t.Repeat(map[string]func(*rapid.T){"": m.compareStates, "act": m.runAnyAction})
	})
}

func startMachine(t *rapid.T, server *apitest.Server) *machine {
	location, err := time.LoadLocation(apitest.Timezone)
	require.NoError(t, err)
	m := &machine{reference: reference{location: location, hour: firstHour}, server: server}
	m.setServerClock()
	m.family = server.CreateFamily()
	m.children = []*child{{id: m.family.ChildID}, {id: m.family.AddChild("Leo")}, {id: m.family.AddChild("Ava")}}
	m.createTask(t)
	m.rewards = []*reward{
		{id: m.family.CreateReward(nil).ID, cost: 20},
		{id: m.family.CreateReward(apitest.Object{"stock": 1}).ID, cost: 20, stock: new(1)},
	}
	return m
}

func (m *machine) setServerClock() {
	m.server.SetTime(m.getTime(m.today, m.hour).Format(time.RFC3339))
}

// requireOutcome requires the server to accept exactly what the reference allows.
func requireOutcome(t *rapid.T, isAllowed bool, response *apitest.Response) {
	if isAllowed {
		require.Less(t, response.Status, http.StatusMultipleChoices, "body: %s", response.Body)
	} else {
		require.Equal(t, http.StatusConflict, response.Status, "body: %s", response.Body)
	}
}

func drawOne[Item any](t *rapid.T, items []Item, label string) Item {
	return items[rapid.IntRange(0, len(items)-1).Draw(t, label)]
}
