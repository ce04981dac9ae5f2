package main

import (
	"net/http"
	"slices"

	"tidystar/backend/internal/dto"
	"tidystar/backend/internal/openapi"
)

const reminderMinutes = 15

func (s *simulator) createFamily() {
	var tokens openapi.Tokens
	s.send(http.MethodPost, "/auth/signup", openapi.SignUpRequest{Email: email, Password: password}, &tokens)
	s.sessionToken, s.token = tokens.SessionToken, tokens.ParentToken

	var created openapi.FamilyWithMembers
	s.send(http.MethodPost, "/families", openapi.FamilyCreation{
		Name:     familyName,
		Timezone: timezone,
		Parent:   openapi.ParentInput{DisplayName: parentName, Avatar: "owl", Pin: pin},
		Child:    s.toMemberInput(children[0]),
	}, &created)
	s.familyID = created.Family.ID
	members := created.Members
	for _, child := range children[1:] {
		var member openapi.Member
		s.send(http.MethodPost, "/members", s.toMemberInput(child), &member)
		members = append(members, member)
	}
	for _, member := range members {
		s.memberIDByName[member.DisplayName] = member.ID
	}
}

func (s *simulator) toMemberInput(child demoChild) openapi.MemberInput {
	return openapi.MemberInput{DisplayName: child.name, Avatar: child.avatar, BirthYear: new(s.endTime.Year() - child.age)}
}

func (s *simulator) createTasks() {
	for _, task := range tasks {
		input := openapi.TaskInput{
			Title:           task.title,
			Description:     &task.description,
			Icon:            &task.icon,
			Stars:           task.stars,
			AssigneeIds:     dto.ConvertAll(task.assignees, func(name *string) string { return s.memberIDByName[*name] }),
			PhotoRequired:   task.rejectionNote != "",
			DueTime:         task.dueTime,
			Repeat:          task.repeat,
			RepeatDays:      &task.repeatDays,
			ReminderMinutes: new(reminderMinutes),
		}
		s.send(http.MethodPost, "/tasks", input, nil)
	}
}

func (s *simulator) createShop() {
	for _, input := range slices.Concat(smallRewards, largeRewards) {
		var reward openapi.Reward
		s.send(http.MethodPost, "/rewards", input, &reward)
		s.rewardIDByTitle[reward.Title] = reward.ID
	}
	for _, child := range children {
		goal := openapi.GoalInput{RewardID: s.rewardIDByTitle[child.goal]}
		s.send(http.MethodPut, "/members/"+s.memberIDByName[child.name]+"/goal", goal, nil)
	}
}
