package app_test

import (
	"path"

	"tidystar/backend/internal/apitest"
	"tidystar/backend/internal/openapi"
)

type arrangeFunc = func(*apitest.Server, *apitest.Family) accessRequest

var memberInput = apitest.Object{"displayName": "Leo", "avatar": "panda"}

// accessCases has one entry for each operationId of the contract.
var accessCases = map[string]accessCase{
	"checkLiveness":  {level: public},
	"checkReadiness": {level: public},
	"streamEvents":   {level: public},

	"signUp": {level: public},
	"logIn":  {level: public},
	"logOut": {level: sessionOnly},
	"getMe":  {level: sessionOnly},
	"checkPassword": {level: sessionOnly, arrange: func(_ *apitest.Server, family *apitest.Family) accessRequest {
		body := apitest.Object{"memberId": family.ParentID, "password": apitest.Password}
		return accessRequest{ownedID: family.ParentID, body: body}
	}},
	"checkPin": {level: sessionOnly, arrange: func(_ *apitest.Server, family *apitest.Family) accessRequest {
		return accessRequest{ownedID: family.ParentID, body: apitest.Object{"pin": apitest.Pin}}
	}},

	"createFamily":         {level: parentOnly, arrange: withBody(apitest.NewFamilyInput())},
	"updateFamily":         {level: parentOnly, arrange: withFamilyID(apitest.Object{"name": "Lee", "timezone": "UTC"})},
	"regenerateInviteCode": {level: parentOnly, arrange: withFamilyID(nil)},
	"createChild":          {level: parentOnly, arrange: withBody(memberInput)},
	"updateMember":         {level: parentOnly, arrange: withChildID(memberInput)},

	"exportFamilyData":  {level: parentOnly, arrange: withFamilyID(nil)},
	"exportStarHistory": {level: parentOnly, arrange: withFamilyID(nil)},

	"requestPasswordReset":       {level: public},
	"confirmPasswordReset":       {level: public},
	"getAccount":                 {level: parentOnly},
	"updateNotificationSettings": {level: parentOnly, arrange: withBody(apitest.Object{"reviewEmails": false})},
	"changePin":                  {level: parentOnly, arrange: withBody(apitest.Object{"pin": "1357"})},
	"changePassword": {
		level: parentOnly, arrange: withBody(apitest.Object{"currentPassword": apitest.Password, "newPassword": "another one"}),
	},

	"deleteMember":  {level: parentOnly, arrange: withChildID(nil)},
	"deleteAccount": {level: parentOnly, arrange: withBody(apitest.Object{"password": apitest.Password})},
	"deleteFamily":  {level: parentOnly, arrange: withFamilyID(apitest.Object{"password": apitest.Password})},

	"joinFamily":         {level: public},
	"listJoinRequests":   {level: parentOnly},
	"approveJoinRequest": {level: parentOnly, arrange: arrangeJoinRequest},
	"deleteJoinRequest":  {level: parentOnly, arrange: arrangeJoinRequest},

	"listDevices":          {level: parentOnly},
	"updateDevice":         {level: parentOnly, arrange: arrangeDevice},
	"revokeDevice":         {level: parentOnly, arrange: arrangeDevice},
	"chooseDeviceChildren": {level: sessionOnly, arrange: withBody(apitest.Object{"allowedChildIds": nil})},
	"registerDeviceToken":  {level: sessionOnly, arrange: arrangeDeviceToken, isAboutChild: true},

	"listTasks": {level: parentOnly, arrange: func(_ *apitest.Server, family *apitest.Family) accessRequest {
		family.CreateTask(nil)
		return accessRequest{}
	}},
	"createTask": {level: parentOnly, arrange: func(_ *apitest.Server, family *apitest.Family) accessRequest {
		return accessRequest{ownedID: family.ChildID, body: family.NewTaskInput(nil)}
	}},
	"updateTask": {level: parentOnly, arrange: arrangeTask},
	"deleteTask": {level: parentOnly, arrange: arrangeTask},

	"excuseInstance": {level: parentOnly, arrange: arrangeOpenInstance},
	"revokeExcuse":   {level: parentOnly, arrange: arrangeOpenInstance},
	"listDaysOff":    {level: parentOnly},
	"createDayOff": {level: parentOnly, arrange: func(_ *apitest.Server, family *apitest.Family) accessRequest {
		return accessRequest{ownedID: family.ChildID, body: family.NewDayOffInput(nil)}
	}},
	"deleteDayOff": {level: parentOnly, arrange: func(_ *apitest.Server, family *apitest.Family) accessRequest {
		return accessRequest{ownedID: family.CreateDayOff(nil).ID}
	}},

	"getToday":       {level: sessionOnly, arrange: withFamilyID(nil)},
	"listDays":       {level: sessionOnly, arrange: withFamilyID(nil)},
	"listInstances":  {level: sessionOnly, arrange: arrangeChildQuery, isAboutChild: true},
	"listFeedEvents": {level: sessionOnly, arrange: arrangeChildQuery},

	"listRewards": {level: sessionOnly, arrange: func(_ *apitest.Server, family *apitest.Family) accessRequest {
		family.CreateReward(nil)
		return accessRequest{}
	}},
	"createReward":    {level: parentOnly, arrange: withBody(apitest.NewRewardInput(nil))},
	"updateReward":    {level: parentOnly, arrange: arrangeReward},
	"deleteReward":    {level: parentOnly, arrange: arrangeReward},
	"getGoal":         {level: sessionOnly, arrange: withChildID(nil), isAboutChild: true},
	"setGoal":         {level: sessionOnly, arrange: arrangeGoal, isAboutChild: true},
	"clearGoal":       {level: sessionOnly, arrange: withChildID(nil), isAboutChild: true},
	"listPurchases":   {level: sessionOnly, arrange: arrangeChildQuery, isAboutChild: true},
	"createPurchase":  {level: sessionOnly, arrange: arrangeAffordableReward, isAboutChild: true},
	"deliverPurchase": {level: parentOnly, arrange: arrangePurchase},
	"refundPurchase":  {level: parentOnly, arrange: arrangePurchase},

	"createAdjustment": {level: parentOnly, arrange: func(_ *apitest.Server, family *apitest.Family) accessRequest {
		return accessRequest{ownedID: family.ChildID, body: family.NewAdjustmentInput("bonus", 5)}
	}},
	"listTransactions": {level: sessionOnly, arrange: withChildID(nil), isAboutChild: true},
	"listAchievements": {level: sessionOnly, arrange: withChildID(nil), isAboutChild: true},
	"markCelebrationsSeen": {
		level: sessionOnly, arrange: withChildID(apitest.Object{"achievementIds": []string{}}), isAboutChild: true,
	},
	"getStats": {level: sessionOnly, arrange: arrangeChildQuery, isAboutChild: true},

	"uploadPhoto":    {level: sessionOnly, arrange: arrangeOpenInstance, isAboutChild: true},
	"submitInstance": {level: sessionOnly, arrange: arrangeOpenInstance, isAboutChild: true},
	"getPhoto": {level: sessionOnly, isAboutChild: true, arrange: func(_ *apitest.Server, family *apitest.Family) accessRequest {
		uploaded := apitest.Decode[openapi.UploadedPhoto](family.Child().UploadPhoto(family.CreateInstance(nil).ID))
		return accessRequest{ownedID: path.Base(uploaded.PhotoURL)}
	}},
	"reviewInstance": {level: parentOnly, arrange: func(_ *apitest.Server, family *apitest.Family) accessRequest {
		instance := family.Submit(family.CreateInstance(nil).ID)
		return accessRequest{ownedID: instance.ID, body: apitest.Object{"decision": "approve"}}
	}},
	"markInstanceDone": {level: parentOnly, arrange: arrangeOpenInstance},
	// A batch has no ownedID, because it skips an instance that it does not find.
	"approveSubmissions": {level: parentOnly, arrange: func(_ *apitest.Server, family *apitest.Family) accessRequest {
		instance := family.Submit(family.CreateInstance(nil).ID)
		return accessRequest{body: apitest.NewBatchApproval(instance)}
	}},
	"withdrawSubmission": {level: sessionOnly, isAboutChild: true, arrange: func(_ *apitest.Server, family *apitest.Family) accessRequest {
		return accessRequest{ownedID: family.Submit(family.CreateInstance(nil).ID).ID}
	}},
	"undoReview": {level: parentOnly, arrange: func(_ *apitest.Server, family *apitest.Family) accessRequest {
		return accessRequest{ownedID: family.Complete(family.CreateInstance(nil).ID).ID}
	}},
}

func withBody(body any) arrangeFunc {
	return func(*apitest.Server, *apitest.Family) accessRequest {
		return accessRequest{body: body}
	}
}

func withFamilyID(body any) arrangeFunc {
	return func(_ *apitest.Server, family *apitest.Family) accessRequest {
		return accessRequest{ownedID: family.ID, body: body}
	}
}

func withChildID(body any) arrangeFunc {
	return func(_ *apitest.Server, family *apitest.Family) accessRequest {
		return accessRequest{ownedID: family.ChildID, body: body}
	}
}

func arrangeChildQuery(_ *apitest.Server, family *apitest.Family) accessRequest {
	return accessRequest{ownedID: family.ChildID, query: "childId=" + family.ChildID}
}

func arrangeTask(_ *apitest.Server, family *apitest.Family) accessRequest {
	return accessRequest{ownedID: family.CreateTask(nil).ID, body: family.NewTaskInput(nil)}
}

func arrangeReward(_ *apitest.Server, family *apitest.Family) accessRequest {
	return accessRequest{ownedID: family.CreateReward(nil).ID, body: apitest.NewRewardInput(nil)}
}

func arrangeGoal(_ *apitest.Server, family *apitest.Family) accessRequest {
	return accessRequest{ownedID: family.ChildID, body: apitest.Object{"rewardId": family.CreateReward(nil).ID}}
}

func arrangeAffordableReward(_ *apitest.Server, family *apitest.Family) accessRequest {
	family.GrantBonus(20)
	return accessRequest{ownedID: family.ChildID, body: family.NewPurchaseInput(family.CreateReward(nil))}
}

func arrangePurchase(_ *apitest.Server, family *apitest.Family) accessRequest {
	family.GrantBonus(20)
	return accessRequest{ownedID: family.Buy(family.CreateReward(apitest.Object{"handover": true})).ID}
}

func arrangeOpenInstance(_ *apitest.Server, family *apitest.Family) accessRequest {
	return accessRequest{ownedID: family.CreateInstance(nil).ID}
}

func arrangeJoinRequest(server *apitest.Server, family *apitest.Family) accessRequest {
	return accessRequest{ownedID: family.RequestToJoin(server.SignUp())}
}

func arrangeDevice(_ *apitest.Server, family *apitest.Family) accessRequest {
	return accessRequest{ownedID: family.JoinByCode().GetMe().Device.ID, body: apitest.Object{"allowedChildIds": nil}}
}

func arrangeDeviceToken(_ *apitest.Server, family *apitest.Family) accessRequest {
	body := apitest.Object{"memberId": family.ChildID, "token": "push-token", "platform": "android"}
	return accessRequest{ownedID: family.ChildID, body: body}
}
