-- +goose Up

-- The parent tokens of member_id are invalid on the device session_id, until that parent unlocks it again.
CREATE TABLE parent_token_revocations (
    session_id entity_id NOT NULL REFERENCES sessions ON DELETE CASCADE,
    member_id  entity_id NOT NULL REFERENCES members ON DELETE CASCADE,
    PRIMARY KEY (member_id, session_id)
);
CREATE INDEX ON parent_token_revocations (session_id);

-- A token can exceed the size of a B-tree entry.
CREATE INDEX device_tokens_by_token ON device_tokens USING hash (token);

CREATE INDEX purchases_by_child_and_state ON purchases (child_id, state, created_at, id);

-- +goose Down
DROP INDEX purchases_by_child_and_state, device_tokens_by_token;
DROP TABLE parent_token_revocations;
