// Package i18n holds the texts of e-mails and pushes in the app's languages. Spanish and German are model-translated.
package i18n

import (
	"golang.org/x/text/language"

	"tidystar/backend/internal/openapi"
)

// Text is the title and body of a push, or the subject and body of an e-mail.
type Text struct {
	Title string
	Body  string
}

// Texts is the catalog of one language.
type Texts struct {
	// Notices has no Body for a notice whose body is the title of a task or a reward.
	Notices map[openapi.LiveEventType]Text
	// ResetMail.Body is a format that takes the code.
	ResetMail Text
	// The subjects of the review e-mail. OtherReviewCountSubject is a format that takes the count.
	OneReviewSubject        string
	OtherReviewCountSubject string
	// ReviewMailBody is a format that takes the subject.
	ReviewMailBody string
}

const fallbackLanguage = "en"

var textsByLanguage = map[string]*Texts{fallbackLanguage: &english, "es": &spanish, "de": &german}

// SelectLanguage returns the code of the first language in an Accept-Language header that has texts, or "en".
func SelectLanguage(acceptLanguage string) string {
	// A malformed header has no tags.
	tags, _, _ := language.ParseAcceptLanguage(acceptLanguage)
	for _, tag := range tags {
		if base, _ := tag.Base(); textsByLanguage[base.String()] != nil {
			return base.String()
		}
	}
	return fallbackLanguage
}

// GetTexts returns the texts of languageCode, or the English ones if it has none.
func GetTexts(languageCode string) *Texts {
	if texts, isTranslated := textsByLanguage[languageCode]; isTranslated {
		return texts
	}
	return &english
}
