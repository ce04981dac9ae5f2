package dayoff

import (
	"gorm.io/gorm"

	"tidystar/backend/internal/calendar"
	"tidystar/backend/internal/familytx"
	"tidystar/backend/internal/model"
	"tidystar/backend/internal/openapi"
	"tidystar/backend/internal/schedule"
)

// maxPastDayCount is how many days back an excuse can be given or revoked.
const maxPastDayCount = 7

// Service holds the rules of excuses.
type Service struct {
	DB     *gorm.DB
	Runner *familytx.Runner
}

func getEarliestDate(family *model.Family) calendar.Date {
	return family.OpenDate.AddDays(-maxPastDayCount)
}

// finishExcuseChange follows a change to the excuses of dates. Today is refreshed too, since its turns may move.
func finishExcuseChange(tx *familytx.Tx, dates ...calendar.Date) error {
	if err := schedule.RescheduleTurns(tx.DB, tx.Family, tx.Now); err != nil {
		return err
	}
	// A phone refetches the coming days, from which it plans its reminders, only on a tasks event.
	tx.Publish(openapi.LiveEventTypeTasks, openapi.LiveEventTypeInstances)
	return tx.RefreshProgress(append(dates, tx.Family.OpenDate)...)
}
