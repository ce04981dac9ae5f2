package export

import (
	"bufio"
	"context"
	"database/sql"
	"time"

	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"tidystar/backend/internal/model"
	"tidystar/backend/internal/ratelimit"
	"tidystar/backend/internal/requestcontext"
)

// exportRule exists because an export is the one request whose cost grows with the family's history.
var exportRule = ratelimit.Rule{Name: "export", Limit: 20, Window: time.Hour}

// Service writes exports.
type Service struct {
	DB      *gorm.DB
	Clock   clockwork.Clock
	Limiter *ratelimit.Limiter
}

// ExportFamilyData returns the family's records as one JSON object. The caller closes the file.
func (s *Service) ExportFamilyData(ctx context.Context, familyID string) (*File, error) {
	return s.createExport(ctx, familyID, func(output *bufio.Writer, db *gorm.DB, family *model.Family) error {
		return writeFamilyData(output, db, family.ID, s.Clock.Now())
	})
}

// ExportStarHistory returns the family's star transactions as CSV. The caller closes the file.
func (s *Service) ExportStarHistory(ctx context.Context, familyID string, delimiter rune) (*File, error) {
	return s.createExport(ctx, familyID, func(output *bufio.Writer, db *gorm.DB, family *model.Family) error {
		return writeStarHistory(output, db, family, delimiter)
	})
}

// createExport runs write on one snapshot, so that balances match transactions, without the family's lock.
func (s *Service) createExport(
	ctx context.Context, familyID string, write func(*bufio.Writer, *gorm.DB, *model.Family) error,
) (*File, error) {
	caller := requestcontext.GetCaller(ctx)
	if err := caller.RequireFamily(familyID); err != nil {
		return nil, err
	}
	if err := s.Limiter.Acquire(ctx, exportRule, familyID); err != nil {
		return nil, err
	}
	return createFile(func(output *bufio.Writer) error {
		return s.DB.WithContext(ctx).Transaction(
			func(db *gorm.DB) error { return write(output, db, &caller.Family) },
			&sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true},
		)
	})
}

// forEachRow calls visit on each row of query as it arrives from PostgreSQL, so memory does not grow with the result.
func forEachRow(query *gorm.DB, visit func(*sql.Rows) error) error {
	rows, err := query.Rows()
	if err != nil {
		return err
	}
	defer rows.Close()
	for rows.Next() {
		if err := visit(rows); err != nil {
			return err
		}
	}
	return rows.Err()
}
