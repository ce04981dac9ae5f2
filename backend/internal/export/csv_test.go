package export_test

import (
	"bytes"
	"encoding/csv"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tidystar/backend/internal/apitest"
)

const byteOrderMark = "\xEF\xBB\xBF"

func getStarExport(family *apitest.Family, query string) *apitest.Response {
	return family.Parent().Get("/families/" + family.ID + "/export/stars?" + query)
}

// readLastRow returns the last row of the star history by column name.
func readLastRow(t *testing.T, family *apitest.Family) map[string]string {
	content := bytes.TrimPrefix(getStarExport(family, "").Body, []byte(byteOrderMark))
	records, err := csv.NewReader(bytes.NewReader(content)).ReadAll()
	require.NoError(t, err)
	row := map[string]string{}
	for index, columnName := range records[0] {
		row[columnName] = records[len(records)-1][index]
	}
	return row
}

func TestStarExportListsTheOwnFamilysTransactionsInItsTimeZone(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	server.CreateFamily().GrantBonus(7)
	family.GrantBonus(30)
	server.SetTime("2027-03-02T03:30:00Z")
	family.Buy(family.CreateReward(nil))

	expected := byteOrderMark + "Date,Time,Child,Kind,Stars,Balance,Title,Reason,Parent\r\n" +
		"2027-03-01,08:00,Mia,bonus,30,30,,Sunday lunch,Alex\r\n" +
		"2027-03-01,22:30,Mia,purchase,-20,10,Ice cream,,\r\n"
	assert.Equal(t, expected, string(getStarExport(family, "").Body))
}

func TestStarExportUsesTheRequestedDelimiter(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()

	expected := byteOrderMark + "Date;Time;Child;Kind;Stars;Balance;Title;Reason;Parent\r\n"
	assert.Equal(t, expected, string(getStarExport(family, "delimiter=semicolon").Body))
}

func TestUsersTextStaysTextInASpreadsheet(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	expectedByReason := map[string]string{
		"=1+1":               "'=1+1",
		"+49 170":            "'+49 170",
		"-2+3":               "'-2+3",
		"@SUM(A1)":           "'@SUM(A1)",
		"＝A1":                "'＝A1",
		"a;=A1":              "a;'=A1",
		`a,"=A1"`:            `a,'"=A1"`,
		"a\n=A1":             "a\n'=A1",
		"007":                "'007",
		"1/2":                "'1/2",
		"1e5":                "'1e5",
		"2 good deeds":       "2 good deeds",
		"well-done, A+":      "well-done, A+",
		"said \"hi\",\nthen": "said \"hi\",\nthen",
		"Zoë 手伝い 🍦":          "Zoë 手伝い 🍦",
	}

	for reason, expected := range expectedByReason {
		input := family.NewAdjustmentInput("bonus", 1)
		input["reason"] = reason
		family.Parent().Post("/adjustments", input).RequireSuccess()

		assert.Equal(t, expected, readLastRow(t, family)["Reason"])
	}
}

func TestNamesAndTitlesAreEscapedToo(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	for _, memberID := range []string{family.ChildID, family.ParentID} {
		family.Parent().Put("/members/"+memberID, apitest.Object{"displayName": "=A1", "avatar": "fox"}).RequireSuccess()
	}
	family.GrantBonus(20)
	family.Refund(family.Buy(family.CreateReward(apitest.Object{"title": "=A1"})).ID)

	row := readLastRow(t, family)

	assert.Equal(t, []string{"'=A1", "'=A1", "'=A1"}, []string{row["Child"], row["Title"], row["Parent"]})
}
