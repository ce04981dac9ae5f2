package i18n

import (
	"regexp"
	"testing"

	"github.com/stretchr/testify/assert"
)

var formatVerbPattern = regexp.MustCompile(`%.`)

// describeTexts returns, for each text that is not empty, the verbs of its format.
func describeTexts(texts *Texts) map[string][]string {
	textsByName := map[string]string{
		"ResetMail.Title":         texts.ResetMail.Title,
		"ResetMail.Body":          texts.ResetMail.Body,
		"OneReviewSubject":        texts.OneReviewSubject,
		"OtherReviewCountSubject": texts.OtherReviewCountSubject,
		"ReviewMailBody":          texts.ReviewMailBody,
	}
	for noticeType, notice := range texts.Notices {
		textsByName[string(noticeType)+".Title"] = notice.Title
		textsByName[string(noticeType)+".Body"] = notice.Body
	}
	verbsByName := map[string][]string{}
	for name, text := range textsByName {
		if text != "" {
			verbsByName[name] = formatVerbPattern.FindAllString(text, -1)
		}
	}
	return verbsByName
}

func TestEveryLanguageHasTheTextsAndFormatVerbsOfEnglish(t *testing.T) {
	t.Parallel()
	for languageCode, texts := range textsByLanguage {
		assert.Equal(t, describeTexts(&english), describeTexts(texts), languageCode)
	}
}

func TestSelectLanguageTakesTheFirstThatHasTexts(t *testing.T) {
	t.Parallel()
	for acceptLanguage, expected := range map[string]string{
		"de":                     "de",
		"es-419":                 "es",
		"fr-CH, de;q=0.5":        "de",
		"en;q=0.2, es-MX;q=0.9":  "es",
		"fr":                     "en",
		"not a list; of tags = ": "en",
	} {
		assert.Equal(t, expected, SelectLanguage(acceptLanguage), acceptLanguage)
	}
}
