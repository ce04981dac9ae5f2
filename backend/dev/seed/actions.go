package main

import (
	"net/http"
	"slices"
	"time"

	"tidystar/backend/internal/openapi"
)

func (p *player) planSubmissions() []event {
	var events []event
	for index, day := range p.listChildDays() {
		child := children[index]
		for _, instance := range day.Instances {
			if p.daysAgo <= child.perfectDayCount || p.random.Float64() < child.diligence {
				earlyBy := time.Duration(3+p.random.IntN(35)) * time.Minute
				events = append(events, event{instance.DueAt.Add(-earlyBy), func() { p.submitInstance(instance) }})
			}
		}
	}
	return events
}

func (p *player) submitInstance(instance openapi.Instance) {
	if instance.PhotoRequired {
		p.uploadPhoto(instance.ID, instance.Icon)
	}
	p.send(http.MethodPost, "/instances/"+instance.ID+"/submit", nil, nil)
}

func (p *player) resubmitRejected() {
	for _, instance := range p.listInstances(openapi.InstanceStateRejected) {
		p.submitInstance(instance)
	}
}

func (p *player) listInstances(state openapi.InstanceState) []openapi.Instance {
	var instances openapi.InstanceList
	p.send(http.MethodGet, "/instances?state="+string(state), nil, &instances)
	return instances.Items
}

// reviewSubmissions approves most. Today's stay in the queue, with those of yesterday's afternoon.
func (p *player) reviewSubmissions() {
	if p.daysAgo == 0 {
		return
	}
	p.enterPin()
	for _, instance := range p.listInstances(openapi.InstanceStatePending) {
		review := openapi.Review{Decision: openapi.ReviewDecisionApprove}
		if instance.PhotoRequired && p.daysAgo > 1 && p.random.Float64() < rejectionProbability {
			task := tasks[slices.IndexFunc(tasks, func(task demoTask) bool { return task.title == instance.Title })]
			review = openapi.Review{Decision: openapi.ReviewDecisionReject, Note: &task.rejectionNote}
		}
		p.send(http.MethodPost, "/instances/"+instance.ID+"/review", review, nil)
	}
}

func (p *player) buyTreats() {
	for index, day := range p.listChildDays() {
		treat := treats[p.random.IntN(len(treats))]
		isBuying := p.random.Float64() < purchaseProbability && day.StarBalance >= treat.Cost+treats[0].Cost
		if p.daysAgo == 1 && index == 0 {
			treat, isBuying = treats[0], true
		}
		if isBuying {
			input := openapi.PurchaseInput{ChildID: day.ID, RewardID: p.rewardIDByTitle[treat.Title], ExpectedCost: treat.Cost}
			p.send(http.MethodPost, "/purchases", input, nil)
		}
	}
}

func (p *player) adjustStars() {
	for _, adjustment := range adjustments {
		if adjustment.daysAgo != p.daysAgo {
			continue
		}
		p.enterPin()
		p.send(http.MethodPost, "/adjustments", openapi.AdjustmentInput{
			ChildID: p.memberIDByName[adjustment.child],
			Kind:    adjustment.kind,
			Amount:  adjustment.amount,
			Reason:  adjustment.reason,
		}, nil)
	}
}

// finishEvening approves the resubmissions and hands the purchases over.
func (p *player) finishEvening() {
	p.enterPin()
	for _, instance := range p.listInstances(openapi.InstanceStatePending) {
		p.send(http.MethodPost, "/instances/"+instance.ID+"/review", openapi.Review{Decision: openapi.ReviewDecisionApprove}, nil)
	}
	var purchases openapi.PurchaseList
	p.send(http.MethodGet, "/purchases?state=bought", nil, &purchases)
	for _, purchase := range purchases.Items {
		p.send(http.MethodPost, "/purchases/"+purchase.ID+"/deliver", nil, nil)
	}
}
