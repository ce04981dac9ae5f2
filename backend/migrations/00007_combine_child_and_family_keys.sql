-- +goose Up

-- A write of a running replica locks families first. Any other order would deadlock with it.
LOCK TABLE families, members, instances, purchases, feed_events;

-- One key for both columns saves each insert a check, and ensures that the child belongs to the family.
-- NOT VALID defers the scan of the existing rows to the next migration, which blocks no request.
ALTER TABLE members ADD CONSTRAINT members_id_family_id_key UNIQUE (id, family_id);
ALTER TABLE instances
    DROP CONSTRAINT instances_family_id_fkey,
    DROP CONSTRAINT instances_child_id_fkey,
    ADD FOREIGN KEY (child_id, family_id) REFERENCES members (id, family_id) ON DELETE CASCADE NOT VALID;
ALTER TABLE purchases
    DROP CONSTRAINT purchases_family_id_fkey,
    DROP CONSTRAINT purchases_child_id_fkey,
    ADD FOREIGN KEY (child_id, family_id) REFERENCES members (id, family_id) ON DELETE CASCADE NOT VALID;
ALTER TABLE feed_events
    DROP CONSTRAINT feed_events_family_id_fkey,
    DROP CONSTRAINT feed_events_child_id_fkey,
    ADD FOREIGN KEY (child_id, family_id) REFERENCES members (id, family_id) ON DELETE CASCADE NOT VALID;

-- +goose Down
ALTER TABLE instances
    DROP CONSTRAINT instances_child_id_family_id_fkey,
    ADD FOREIGN KEY (family_id) REFERENCES families ON DELETE CASCADE,
    ADD FOREIGN KEY (child_id) REFERENCES members ON DELETE CASCADE;
ALTER TABLE purchases
    DROP CONSTRAINT purchases_child_id_family_id_fkey,
    ADD FOREIGN KEY (family_id) REFERENCES families ON DELETE CASCADE,
    ADD FOREIGN KEY (child_id) REFERENCES members ON DELETE CASCADE;
ALTER TABLE feed_events
    DROP CONSTRAINT feed_events_child_id_family_id_fkey,
    ADD FOREIGN KEY (family_id) REFERENCES families ON DELETE CASCADE,
    ADD FOREIGN KEY (child_id) REFERENCES members ON DELETE CASCADE;
ALTER TABLE members DROP CONSTRAINT members_id_family_id_key;
