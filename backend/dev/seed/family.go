package main

import "tidystar/backend/internal/openapi"

const (
	email           = "demo@example.com"
	password        = "tidystar-demo"
	pin             = "1234"
	familyName      = "The Parkers"
	parentName      = "Mom"
	timezone        = "America/New_York"
	historyDayCount = 60
)

type demoChild struct {
	name, avatar, goal string
	age                int
	// completionProbability is the probability of doing a task, except in the last perfectDayCount days.
	completionProbability float64
	perfectDayCount       int
}

type demoTask struct {
	title, description, icon, dueTime string
	stars                             int
	assignees                         []string
	repeat                            openapi.Repeat
	repeatDays                        []int
	// rejectionNote is set for a task that needs a photo.
	rejectionNote string
}

type demoAdjustment struct {
	daysAgo, amount int
	child, reason   string
	kind            openapi.AdjustmentKind
}

var children = []demoChild{
	{name: "Mia", avatar: "fox", age: 8, goal: "Camping weekend", completionProbability: 0.92, perfectDayCount: 9},
	{name: "Leo", avatar: "panda", age: 11, goal: "New board game", completionProbability: 0.78, perfectDayCount: 1},
	{name: "Zoe", avatar: "unicorn", age: 5, goal: "Trip to the zoo", completionProbability: 0.85, perfectDayCount: 3},
}

var tasks = []demoTask{
	{
		title: "Brush teeth", description: "Two whole minutes. Don't forget the ones at the back!", icon: "toothbrush",
		dueTime: "07:45", stars: 2, assignees: []string{"Mia", "Leo", "Zoe"}, repeat: "daily",
	},
	{
		title: "Make your bed", icon: "bed", dueTime: "08:00", stars: 3, assignees: []string{"Mia", "Leo"}, repeat: "daily",
		rejectionNote: "Nearly! The blanket is still on the floor.",
	},
	{
		title: "Feed Biscuit", description: "One scoop, and fresh water.", icon: "dog",
		dueTime: "08:15", stars: 2, assignees: []string{"Mia"}, repeat: "daily",
	},
	{title: "Homework", icon: "homework", dueTime: "16:30", stars: 6, assignees: []string{"Leo"}, repeat: "weekdays"},
	{title: "Read for 20 minutes", icon: "books", dueTime: "17:00", stars: 4, assignees: []string{"Mia"}, repeat: "weekdays"},
	{
		title: "Practice piano", icon: "piano", dueTime: "17:30", stars: 5, assignees: []string{"Leo"},
		repeat: "weekly", repeatDays: []int{2, 4, 6},
	},
	{
		title: "Set the table", icon: "plate", dueTime: "18:00", stars: 3, assignees: []string{"Leo"}, repeat: "daily",
		rejectionNote: "We need forks too, please.",
	},
	{
		title: "Tidy your toys", description: "Everything back on the shelf.", icon: "teddy", dueTime: "18:30", stars: 4,
		assignees: []string{"Zoe"}, repeat: "daily", rejectionNote: "I can still see blocks under the bed.",
	},
	{
		title: "Water the plants", icon: "plant", dueTime: "10:00", stars: 5, assignees: []string{"Mia", "Zoe"},
		repeat: "weekly", repeatDays: []int{7},
	},
}

// smallRewards are bought during the simulation. Each child keeps enough stars to buy the first on the last evening.
var smallRewards = []openapi.RewardInput{
	{Title: "Ice cream", Icon: new("ice-cream"), Cost: 20, Handover: true},
	{Title: "30 min of games", Icon: new("video-game"), Cost: 30},
	{Title: "Pick the movie", Icon: new("movie"), Cost: 45},
	{Title: "Stay up late", Icon: new("late-night"), Cost: 60},
}

var largeRewards = []openapi.RewardInput{
	{Title: "Pizza night", Icon: new("pizza"), Cost: 150, Stock: new(2), Handover: true},
	{Title: "Trip to the zoo", Icon: new("zoo"), Cost: 300, Stock: new(1), Handover: true},
	{Title: "New board game", Icon: new("board-game"), Cost: 450, Stock: new(1), Handover: true},
	{Title: "Camping weekend", Icon: new("camping"), Cost: 600, Stock: new(1), Handover: true},
}

var adjustments = []demoAdjustment{
	{daysAgo: 47, child: "Leo", kind: "bonus", amount: 15, reason: "Great math test"},
	{daysAgo: 33, child: "Zoe", kind: "bonus", amount: 10, reason: "So brave at the dentist"},
	{daysAgo: 21, child: "Mia", kind: "penalty", amount: 5, reason: "Left the bike out in the rain"},
	{daysAgo: 12, child: "Leo", kind: "bonus", amount: 10, reason: "Carried the groceries in"},
	{daysAgo: 5, child: "Leo", kind: "penalty", amount: 5, reason: "Tablet after bedtime"},
	{daysAgo: 2, child: "Mia", kind: "bonus", amount: 10, reason: "Helped Zoe with her puzzle"},
}
