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

	"listTasks": {level: parentOnly, arrange: func(_ *apitest.Server, family *apitest.Family) accessRequest {
		family.CreateTask(nil)
		return accessRequest{}
	}},
	"createTask": {level: parentOnly, arrange: func(_ *apitest.Server, family *apitest.Family) accessRequest {
		return accessRequest{ownedID: family.ChildID, body: family.NewTaskInput(nil)}
	}},
	"updateTask": {level: parentOnly, arrange: arrangeTask},
	"deleteTask": {level: parentOnly, arrange: arrangeTask},

	"getToday":       {level: sessionOnly, arrange: withFamilyID(nil)},
	"listDays":       {level: sessionOnly, arrange: withFamilyID(nil)},
	"listInstances":  {level: sessionOnly, arrange: arrangeChildQuery, isAboutChild: true},
	"listFeedEvents": {level: sessionOnly, arrange: arrangeChildQuery},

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

func arrangeOpenInstance(_ *apitest.Server, family *apitest.Family) accessRequest {
	return accessRequest{ownedID: family.CreateInstance(nil).ID}
}
