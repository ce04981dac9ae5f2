-- +goose Up
ALTER TABLE members ADD COLUMN picture_mode boolean NOT NULL DEFAULT false;

-- NULL offers the reward to every child. No foreign key: deleting a child must remove its ID here.
ALTER TABLE rewards ADD COLUMN child_ids jsonb;

-- +goose Down
ALTER TABLE rewards DROP COLUMN child_ids;
ALTER TABLE members DROP COLUMN picture_mode;
