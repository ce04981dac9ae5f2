-- +goose Up

-- steps is NULL for a task without a checklist.
ALTER TABLE tasks
    ADD COLUMN auto_approve boolean NOT NULL DEFAULT false,
    ADD COLUMN steps        jsonb;

ALTER TABLE instances
    ADD COLUMN auto_approve   boolean NOT NULL DEFAULT false,
    ADD COLUMN steps          jsonb,
    ADD COLUMN reversal_count integer NOT NULL DEFAULT 0;

-- revision is the instance's reversal_count when the transaction was posted. So an instance is paid once, and
-- once more only after each reversal.
ALTER TABLE star_transactions
    ADD COLUMN revision integer NOT NULL DEFAULT 0,
    DROP CONSTRAINT star_transactions_kind_check,
    ADD CONSTRAINT star_transactions_kind_check
        CHECK (kind IN ('task', 'bonus', 'penalty', 'purchase', 'refund', 'reversal'));
DROP INDEX star_transactions_once;
CREATE UNIQUE INDEX star_transactions_once ON star_transactions (ref_id, kind, revision) WHERE ref_id IS NOT NULL;

-- +goose Down

-- This fails once a review has been undone, because the earlier schema cannot hold a reversal.
ALTER TABLE star_transactions
    DROP COLUMN revision,
    DROP CONSTRAINT star_transactions_kind_check,
    ADD CONSTRAINT star_transactions_kind_check CHECK (kind IN ('task', 'bonus', 'penalty', 'purchase', 'refund'));
CREATE UNIQUE INDEX star_transactions_once ON star_transactions (ref_id, kind) WHERE ref_id IS NOT NULL;
ALTER TABLE instances DROP COLUMN auto_approve, DROP COLUMN steps, DROP COLUMN reversal_count;
ALTER TABLE tasks DROP COLUMN auto_approve, DROP COLUMN steps;
