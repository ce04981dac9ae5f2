package main

import (
	"net/http"
	"slices"

	"tidystar/backend/internal/dto"
	"tidystar/backend/internal/openapi"
)

const reminderMinutes = 15

func (p *player) createFamily() {
	var tokens openapi.Tokens
	p.send(http.MethodPost, "/auth/signup", openapi.SignUpRequest{Email: email, Password: password}, &tokens)
	p.sessionToken, p.token = tokens.SessionToken, tokens.ParentToken

	var created openapi.FamilyWithMembers
	p.send(http.MethodPost, "/families", openapi.FamilyCreation{
		Name:     familyName,
		Timezone: timezone,
		Parent:   openapi.ParentInput{DisplayName: parentName, Avatar: "owl", Pin: pin},
		Child:    p.toMemberInput(children[0]),
	}, &created)
	p.familyID = created.Family.ID
	members := created.Members
	for _, child := range children[1:] {
		var member openapi.Member
		p.send(http.MethodPost, "/members", p.toMemberInput(child), &member)
		members = append(members, member)
	}
	for _, member := range members {
		p.memberIDByName[member.DisplayName] = member.ID
	}
}

func (p *player) toMemberInput(child demoChild) openapi.MemberInput {
	return openapi.MemberInput{DisplayName: child.name, Avatar: child.avatar, BirthYear: new(p.endTime.Year() - child.age)}
}

func (p *player) createTasks() {
	for _, task := range tasks {
		input := openapi.TaskInput{
			Title:           task.title,
			Description:     &task.description,
			Icon:            &task.icon,
			Stars:           task.stars,
			AssigneeIds:     dto.ConvertAll(task.assignees, func(name *string) string { return p.memberIDByName[*name] }),
			PhotoRequired:   task.rejectionNote != "",
			DueTime:         task.dueTime,
			Repeat:          task.repeat,
			RepeatDays:      &task.repeatDays,
			ReminderMinutes: new(reminderMinutes),
		}
		p.send(http.MethodPost, "/tasks", input, nil)
	}
}

func (p *player) createShop() {
	for _, input := range slices.Concat(treats, bigRewards) {
		var reward openapi.Reward
		p.send(http.MethodPost, "/rewards", input, &reward)
		p.rewardIDByTitle[reward.Title] = reward.ID
	}
	for _, child := range children {
		goal := openapi.GoalInput{RewardID: p.rewardIDByTitle[child.goal]}
		p.send(http.MethodPut, "/members/"+p.memberIDByName[child.name]+"/goal", goal, nil)
	}
}
