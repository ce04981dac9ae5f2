package i18n

import "tidystar/backend/internal/openapi"

var german = Texts{
	Notices: map[openapi.LiveEventType]Text{
		openapi.LiveEventTypeReviewPending:     {Title: "Eine Aufgabe wartet auf deine Prüfung"},
		openapi.LiveEventTypePurchaseToDeliver: {Title: "Eine Belohnung wartet auf die Übergabe"},
		openapi.LiveEventTypeDeviceJoined: {
			Title: "Ein neues Gerät ist deiner Familie beigetreten",
			Body:  "Du kannst es in den Optionen ansehen oder entfernen.",
		},
		openapi.LiveEventTypeJoinRequested: {
			Title: "Jemand möchte als Elternteil beitreten",
			Body:  "Öffne Tidystar, um zuzustimmen oder abzulehnen.",
		},
		openapi.LiveEventTypePinLocked: {
			Title: "Eine Eltern-PIN wurde gesperrt",
			Body:  "Jemand hat fünfmal hintereinander eine falsche PIN eingegeben.",
		},
		openapi.LiveEventTypeChildDeleted: {
			Title: "Das Profil eines Kindes wurde gelöscht",
			Body:  "Ein anderer Elternteil hat in Tidystar das Profil eines Kindes gelöscht, samt Sternen und Fotos.",
		},
	},
	ResetMail: Text{
		Title: "Setze dein Tidystar-Passwort zurück",
		Body: `Dein Tidystar-Code lautet %s

Gib ihn innerhalb von 15 Minuten in der App ein, um ein neues Passwort zu wählen.

Wenn du ihn nicht angefordert hast, kannst du diese E-Mail ignorieren. Dein Passwort bleibt unverändert.
`,
	},
	OneReviewSubject:        "1 Aufgabe wartet auf deine Prüfung",
	OtherReviewCountSubject: "%d Aufgaben warten auf deine Prüfung",
	ReviewMailBody: `%s.

Öffne Tidystar, um nachzusehen und die Sterne zu vergeben.

Du kannst diese E-Mails in der App abschalten, unter Optionen > Mitteilungen.
`,
}
