package i18n

import "tidystar/backend/internal/openapi"

var english = Texts{
	Notices: map[openapi.LiveEventType]Text{
		openapi.LiveEventTypeReviewPending:     {Title: "A task is ready to review"},
		openapi.LiveEventTypePurchaseToDeliver: {Title: "A reward to hand over"},
		openapi.LiveEventTypeDeviceJoined: {
			Title: "A new device joined your family",
			Body:  "You can see it, or remove it, in Settings.",
		},
		openapi.LiveEventTypeJoinRequested: {
			Title: "A parent asks to join your family",
			Body:  "Open Tidystar to approve or decline.",
		},
		openapi.LiveEventTypePinLocked: {
			Title: "A parent PIN was locked",
			Body:  "Someone entered a wrong PIN five times in a row.",
		},
		openapi.LiveEventTypeChildDeleted: {
			Title: "A child's profile was deleted",
			Body:  "Another parent deleted a child's profile from your Tidystar family, with its stars and photos.",
		},
	},
	ResetMail: Text{
		Title: "Reset your Tidystar password",
		Body: `Your Tidystar code is %s

Enter it in the app within 15 minutes to choose a new password.

If you didn't ask for it, you can ignore this e-mail. Your password stays the same.
`,
	},
	OneReviewSubject:        "1 task is waiting for your review",
	OtherReviewCountSubject: "%d tasks are waiting for your review",
	ReviewMailBody: `%s.

Open Tidystar to take a look and hand out the stars.

You can turn these e-mails off in the app, under Settings > Notifications.
`,
}
