-- Without a transaction each statement holds one table lock, so none deadlocks with a running replica.
-- +goose NO TRANSACTION
-- +goose Up

-- The date for which a child who has since been deleted had done the shared task.
ALTER TABLE tasks ADD COLUMN IF NOT EXISTS finished_date date;

-- Whether the latest rejection set is_excused, so that undoing it revokes that excuse and no other.
ALTER TABLE instances ADD COLUMN IF NOT EXISTS is_excused_by_review boolean NOT NULL DEFAULT false;

-- The language of the account's e-mails and pushes. It is empty until a device has reported one.
ALTER TABLE accounts ADD COLUMN IF NOT EXISTS language text NOT NULL DEFAULT '';

-- +goose Down
ALTER TABLE accounts DROP COLUMN IF EXISTS language;
ALTER TABLE instances DROP COLUMN IF EXISTS is_excused_by_review;
ALTER TABLE tasks DROP COLUMN IF EXISTS finished_date;
