package i18n

import "tidystar/backend/internal/openapi"

var spanish = Texts{
	Notices: map[openapi.LiveEventType]Text{
		openapi.LiveEventTypeReviewPending:     {Title: "Hay una tarea lista para revisar"},
		openapi.LiveEventTypePurchaseToDeliver: {Title: "Hay un premio por entregar"},
		openapi.LiveEventTypeDeviceJoined: {
			Title: "Un dispositivo nuevo se unió a tu familia",
			Body:  "Puedes verlo o quitarlo en Ajustes.",
		},
		openapi.LiveEventTypeJoinRequested: {
			Title: "Alguien quiere unirse como adulto",
			Body:  "Abre Tidystar para aceptar o rechazar la solicitud.",
		},
		openapi.LiveEventTypePinLocked: {
			Title: "Se bloqueó el PIN de un adulto",
			Body:  "Alguien escribió un PIN incorrecto cinco veces seguidas.",
		},
		openapi.LiveEventTypeChildDeleted: {
			Title: "Se eliminó el perfil de un niño",
			Body:  "Otro adulto eliminó el perfil de un niño de tu familia en Tidystar, con sus estrellas y fotos.",
		},
	},
	ResetMail: Text{
		Title: "Restablece tu contraseña de Tidystar",
		Body: `Tu código de Tidystar es %s

Escríbelo en la app en los próximos 15 minutos para elegir una contraseña nueva.

Si no lo pediste, puedes ignorar este correo. Tu contraseña sigue siendo la misma.
`,
	},
	OneReviewSubject:        "1 tarea espera tu revisión",
	OtherReviewCountSubject: "%d tareas esperan tu revisión",
	ReviewMailBody: `%s.

Abre Tidystar para echar un vistazo y repartir las estrellas.

Puedes desactivar estos correos en la app, en Ajustes > Notificaciones.
`,
}
