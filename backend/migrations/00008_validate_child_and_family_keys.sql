-- +goose Up
ALTER TABLE instances VALIDATE CONSTRAINT instances_child_id_family_id_fkey;
ALTER TABLE purchases VALIDATE CONSTRAINT purchases_child_id_family_id_fkey;
ALTER TABLE feed_events VALIDATE CONSTRAINT feed_events_child_id_family_id_fkey;

-- +goose Down
-- A validation changes no definition, so there is nothing to revert.
