package main

import (
	"net/http"
	"slices"
	"time"

	"tidystar/backend/internal/openapi"
)

func (s *simulator) planSubmissions() []event {
	var events []event
	for index, day := range s.listChildDays() {
		child := children[index]
		for _, instance := range day.Instances {
			if s.daysAgo <= child.perfectDayCount || s.random.Float64() < child.completionProbability {
				leadTime := time.Duration(3+s.random.IntN(35)) * time.Minute
				events = append(events, event{instance.DueAt.Add(-leadTime), func() { s.submitInstance(instance) }})
			}
		}
	}
	return events
}

func (s *simulator) submitInstance(instance openapi.Instance) {
	if instance.PhotoRequired {
		s.uploadPhoto(instance.ID, instance.Icon)
	}
	s.send(http.MethodPost, "/instances/"+instance.ID+"/submit", nil, nil)
}

func (s *simulator) resubmitRejected() {
	for _, instance := range s.listInstances(openapi.InstanceStateRejected) {
		s.submitInstance(instance)
	}
}

func (s *simulator) listInstances(state openapi.InstanceState) []openapi.Instance {
	var instances openapi.InstanceList
	s.send(http.MethodGet, "/instances?state="+string(state), nil, &instances)
	return instances.Items
}

// reviewSubmissions approves most. Today's stay in the queue, with those of yesterday's afternoon.
func (s *simulator) reviewSubmissions() {
	if s.daysAgo == 0 {
		return
	}
	s.enterPin()
	for _, instance := range s.listInstances(openapi.InstanceStatePending) {
		review := openapi.Review{Decision: openapi.ReviewDecisionApprove}
		if instance.PhotoRequired && s.daysAgo > 1 && s.random.Float64() < rejectionProbability {
			task := tasks[slices.IndexFunc(tasks, func(task demoTask) bool { return task.title == instance.Title })]
			review = openapi.Review{Decision: openapi.ReviewDecisionReject, Note: &task.rejectionNote}
		}
		s.send(http.MethodPost, "/instances/"+instance.ID+"/review", review, nil)
	}
}

func (s *simulator) buyRewards() {
	for index, day := range s.listChildDays() {
		reward := smallRewards[s.random.IntN(len(smallRewards))]
		isBuying := s.random.Float64() < purchaseProbability && day.StarBalance >= reward.Cost+smallRewards[0].Cost
		if s.daysAgo == 1 && index == 0 {
			reward, isBuying = smallRewards[0], true
		}
		if isBuying {
			input := openapi.PurchaseInput{ChildID: day.ID, RewardID: s.rewardIDByTitle[reward.Title], ExpectedCost: reward.Cost}
			s.send(http.MethodPost, "/purchases", input, nil)
		}
	}
}

func (s *simulator) adjustStars() {
	for _, adjustment := range adjustments {
		if adjustment.daysAgo != s.daysAgo {
			continue
		}
		s.enterPin()
		s.send(http.MethodPost, "/adjustments", openapi.AdjustmentInput{
			ChildID: s.memberIDByName[adjustment.child],
			Kind:    adjustment.kind,
			Amount:  adjustment.amount,
			Reason:  adjustment.reason,
		}, nil)
	}
}

// processQueues approves the resubmissions and delivers the purchases.
func (s *simulator) processQueues() {
	s.enterPin()
	for _, instance := range s.listInstances(openapi.InstanceStatePending) {
		s.send(http.MethodPost, "/instances/"+instance.ID+"/review", openapi.Review{Decision: openapi.ReviewDecisionApprove}, nil)
	}
	var purchases openapi.PurchaseList
	s.send(http.MethodGet, "/purchases?state=bought", nil, &purchases)
	for _, purchase := range purchases.Items {
		s.send(http.MethodPost, "/purchases/"+purchase.ID+"/deliver", nil, nil)
	}
}
