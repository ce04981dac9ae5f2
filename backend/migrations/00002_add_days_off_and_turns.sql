-- +goose Up
ALTER TABLE tasks
    DROP CONSTRAINT tasks_repeat_check,
    ADD CONSTRAINT tasks_repeat_check CHECK (repeat IN ('none', 'daily', 'weekdays', 'weekly', 'monthly')),
    ADD COLUMN interval_weeks  integer NOT NULL DEFAULT 0 CHECK (interval_weeks BETWEEN 0 AND 4), -- 0 unless weekly.
    ADD COLUMN month_day       integer NOT NULL DEFAULT 0 CHECK (month_day BETWEEN 0 AND 31), -- 0 unless monthly.
    ADD COLUMN assignment_mode text NOT NULL DEFAULT 'everyone'
        CHECK (assignment_mode IN ('everyone', 'take_turns', 'first_to_finish'));
UPDATE tasks SET interval_weeks = 1 WHERE repeat = 'weekly';

ALTER TABLE instances
    ADD COLUMN assignment_mode text NOT NULL DEFAULT 'everyone',
    ADD COLUMN is_excused      boolean NOT NULL DEFAULT false,
    ADD COLUMN day_off_reason  text NOT NULL DEFAULT ''; -- A copy, because history outlives the day off.
CREATE UNIQUE INDEX instances_one_claim ON instances (task_id, date)
    WHERE assignment_mode = 'first_to_finish' AND state IN ('pending', 'approved');

ALTER TABLE families ADD COLUMN has_days_off boolean NOT NULL DEFAULT false;

CREATE TABLE days_off (
    id             entity_id PRIMARY KEY,
    family_id      entity_id NOT NULL REFERENCES families ON DELETE CASCADE,
    child_id       entity_id REFERENCES members ON DELETE CASCADE, -- NULL covers every child.
    reason         text NOT NULL CHECK (reason IN ('sick', 'vacation', 'other_home')),
    start_date     date NOT NULL,
    end_date       date NOT NULL CHECK (end_date >= start_date),
    interval_weeks integer NOT NULL CHECK (interval_weeks BETWEEN 0 AND 2) -- 0 does not repeat.
);
CREATE INDEX ON days_off (family_id);
CREATE INDEX ON days_off (child_id);

-- +goose Down
DROP TABLE days_off;
ALTER TABLE families DROP COLUMN has_days_off;
ALTER TABLE instances DROP COLUMN assignment_mode, DROP COLUMN is_excused, DROP COLUMN day_off_reason;
-- The constraint fails while a monthly task exists, since the earlier schema cannot hold one.
ALTER TABLE tasks
    DROP COLUMN interval_weeks,
    DROP COLUMN month_day,
    DROP COLUMN assignment_mode,
    DROP CONSTRAINT tasks_repeat_check,
    ADD CONSTRAINT tasks_repeat_check CHECK (repeat IN ('none', 'daily', 'weekdays', 'weekly'));
