-- +goose Up

-- The date for which a child who has since been deleted had done the shared task.
ALTER TABLE tasks ADD COLUMN finished_date date;

-- Whether the latest rejection set is_excused, so that undoing it revokes that excuse and no other.
ALTER TABLE instances ADD COLUMN is_excused_by_review boolean NOT NULL DEFAULT false;

-- The language of the account's e-mails and pushes. It is empty until a device has reported one.
ALTER TABLE accounts ADD COLUMN language text NOT NULL DEFAULT '';

-- +goose Down
ALTER TABLE accounts DROP COLUMN language;
ALTER TABLE instances DROP COLUMN is_excused_by_review;
ALTER TABLE tasks DROP COLUMN finished_date;
