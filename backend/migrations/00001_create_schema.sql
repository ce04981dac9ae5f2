-- +goose Up

-- IDs are opaque text, so a lookup of a malformed ID finds nothing instead of failing a cast.
CREATE DOMAIN entity_id AS text COLLATE "C";

CREATE TABLE accounts (
    id                   entity_id PRIMARY KEY,
    email                text NOT NULL UNIQUE, -- Lowercase.
    password_hash        text NOT NULL,
    review_emails        boolean NOT NULL,
    review_email_sent_at timestamptz,
    created_at           timestamptz NOT NULL
);

CREATE TABLE password_resets (
    account_id    entity_id PRIMARY KEY REFERENCES accounts ON DELETE CASCADE,
    code_hash     text NOT NULL,
    attempt_count integer NOT NULL,
    expires_at    timestamptz NOT NULL
);

CREATE TABLE families (
    id                     entity_id PRIMARY KEY,
    name                   text NOT NULL,
    timezone               text NOT NULL,
    invite_code            text NOT NULL UNIQUE,
    invite_code_expires_at timestamptz NOT NULL,
    open_date              date NOT NULL,
    day_ends_at            timestamptz NOT NULL,
    created_at             timestamptz NOT NULL
);
CREATE INDEX ON families (day_ends_at);

CREATE TABLE members (
    id                    entity_id PRIMARY KEY,
    family_id             entity_id NOT NULL REFERENCES families ON DELETE CASCADE,
    role                  text NOT NULL CHECK (role IN ('parent', 'child')),
    display_name          text NOT NULL,
    avatar                text NOT NULL,
    birth_year            integer,
    account_id            entity_id UNIQUE REFERENCES accounts ON DELETE CASCADE,
    is_owner              boolean NOT NULL,
    pin_hash              text NOT NULL,
    pin_failure_count     integer NOT NULL,
    pin_locked_until      timestamptz,
    purchase_pin_required boolean NOT NULL,
    star_balance          integer NOT NULL CHECK (star_balance >= 0),
    xp                    integer NOT NULL CHECK (xp >= 0),
    approved_count        integer NOT NULL,
    current_streak        integer NOT NULL,
    longest_streak        integer NOT NULL,
    celebrated_level      integer NOT NULL,
    created_at            timestamptz NOT NULL,
    CHECK ((role = 'parent') = (account_id IS NOT NULL))
);
CREATE INDEX ON members (family_id);
CREATE UNIQUE INDEX members_one_owner ON members (family_id) WHERE is_owner;

CREATE TABLE join_requests (
    id           entity_id PRIMARY KEY,
    family_id    entity_id NOT NULL REFERENCES families ON DELETE CASCADE,
    account_id   entity_id NOT NULL UNIQUE REFERENCES accounts ON DELETE CASCADE,
    display_name text NOT NULL,
    avatar       text NOT NULL,
    pin_hash     text NOT NULL,
    created_at   timestamptz NOT NULL
);
CREATE INDEX ON join_requests (family_id, created_at, id);

-- A session is a device. One that joined by code has no account, so the check makes the deletion of
-- a family fail until those sessions are deleted.
CREATE TABLE sessions (
    id                 entity_id PRIMARY KEY,
    account_id         entity_id REFERENCES accounts ON DELETE CASCADE,
    family_id          entity_id REFERENCES families ON DELETE SET NULL,
    name               text NOT NULL,
    allowed_child_ids  jsonb, -- NULL allows every child.
    needs_child_choice boolean NOT NULL,
    pin_failure_count  integer NOT NULL,
    created_at         timestamptz NOT NULL,
    last_seen_at       timestamptz NOT NULL,
    CHECK (account_id IS NOT NULL OR family_id IS NOT NULL)
);
CREATE INDEX ON sessions (account_id);
CREATE INDEX ON sessions (family_id);

CREATE TABLE device_tokens (
    session_id entity_id NOT NULL REFERENCES sessions ON DELETE CASCADE,
    member_id  entity_id NOT NULL REFERENCES members ON DELETE CASCADE,
    token      text NOT NULL,
    platform   text NOT NULL CHECK (platform IN ('ios', 'android')),
    PRIMARY KEY (session_id, member_id)
);
CREATE INDEX ON device_tokens (member_id);

CREATE TABLE tasks (
    id               entity_id PRIMARY KEY,
    family_id        entity_id NOT NULL REFERENCES families ON DELETE CASCADE,
    title            text NOT NULL,
    description      text NOT NULL,
    icon             text NOT NULL,
    stars            integer NOT NULL CHECK (stars > 0),
    assignee_ids     jsonb NOT NULL, -- No foreign key: deleting a child must remove its ID here.
    photo_required   boolean NOT NULL,
    due_time         text NOT NULL,
    repeat           text NOT NULL CHECK (repeat IN ('none', 'daily', 'weekdays', 'weekly')),
    repeat_days      jsonb NOT NULL,
    start_date       date NOT NULL,
    deadline_date    date,
    reminder_minutes integer,
    active           boolean NOT NULL,
    created_by       entity_id REFERENCES members ON DELETE SET NULL,
    created_at       timestamptz NOT NULL
);
CREATE INDEX ON tasks (family_id, active, created_at, id);
CREATE INDEX ON tasks (created_by);

-- An instance holds its own copy of the task's fields, because an edit leaves some instances alone.
CREATE TABLE instances (
    id                    entity_id PRIMARY KEY,
    family_id             entity_id NOT NULL REFERENCES families ON DELETE CASCADE,
    task_id               entity_id NOT NULL REFERENCES tasks ON DELETE CASCADE,
    child_id              entity_id NOT NULL REFERENCES members ON DELETE CASCADE,
    date                  date NOT NULL,
    due_at                timestamptz NOT NULL,
    due_time              text NOT NULL,
    state                 text NOT NULL CHECK (state IN ('open', 'pending', 'approved', 'rejected', 'missed')),
    title                 text NOT NULL,
    description           text NOT NULL,
    icon                  text NOT NULL,
    stars                 integer NOT NULL,
    photo_required        boolean NOT NULL,
    reminder_minutes      integer,
    is_one_off            boolean NOT NULL,
    first_submit_date     date NOT NULL,
    last_submit_date      date NOT NULL,
    has_unsubmitted_photo boolean NOT NULL,
    submitted_at          timestamptz,
    sent_late             boolean NOT NULL,
    reviewed_at           timestamptz,
    reviewed_by           entity_id REFERENCES members ON DELETE SET NULL,
    review_note           text NOT NULL,
    UNIQUE (task_id, date, child_id),
    CHECK (first_submit_date <= date AND date <= last_submit_date)
);
CREATE INDEX ON instances (family_id, date);
CREATE INDEX ON instances (family_id, state, date);
CREATE INDEX ON instances (child_id, date);
CREATE INDEX instances_multi_day ON instances (family_id, last_submit_date) WHERE first_submit_date < last_submit_date;
CREATE INDEX instances_one_off ON instances (task_id) WHERE is_one_off;
CREATE INDEX ON instances (reviewed_by) WHERE reviewed_by IS NOT NULL;

-- A row outlives its instance and its family, until the object has been removed from the photo store.
CREATE TABLE photos (
    id          entity_id PRIMARY KEY,
    storage_key text NOT NULL,
    instance_id entity_id REFERENCES instances ON DELETE SET NULL,
    session_id  entity_id REFERENCES sessions ON DELETE SET NULL,
    source      text NOT NULL CHECK (source IN ('camera', 'gallery')),
    is_stored   boolean NOT NULL, -- False while the upload is in progress, and after it has failed.
    created_at  timestamptz NOT NULL
);
CREATE UNIQUE INDEX ON photos (instance_id) WHERE instance_id IS NOT NULL;
CREATE INDEX ON photos (session_id);
CREATE INDEX photos_unreferenced ON photos (created_at) WHERE instance_id IS NULL;

CREATE TABLE rewards (
    id         entity_id PRIMARY KEY,
    family_id  entity_id NOT NULL REFERENCES families ON DELETE CASCADE,
    title      text NOT NULL,
    icon       text NOT NULL,
    cost       integer NOT NULL CHECK (cost > 0),
    stock      integer CHECK (stock >= 0),
    handover   boolean NOT NULL,
    active     boolean NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX ON rewards (family_id, active, created_at, id);

CREATE TABLE goals (
    child_id  entity_id PRIMARY KEY REFERENCES members ON DELETE CASCADE,
    reward_id entity_id NOT NULL REFERENCES rewards ON DELETE CASCADE,
    set_at    timestamptz NOT NULL
);
CREATE INDEX ON goals (reward_id);

CREATE TABLE purchases (
    id          entity_id PRIMARY KEY,
    family_id   entity_id NOT NULL REFERENCES families ON DELETE CASCADE,
    reward_id   entity_id NOT NULL REFERENCES rewards ON DELETE CASCADE,
    child_id    entity_id NOT NULL REFERENCES members ON DELETE CASCADE,
    title       text NOT NULL,
    icon        text NOT NULL,
    cost        integer NOT NULL CHECK (cost > 0),
    state       text NOT NULL CHECK (state IN ('bought', 'delivered', 'refunded')),
    refunded_by entity_id REFERENCES members ON DELETE SET NULL,
    created_at  timestamptz NOT NULL
);
CREATE INDEX ON purchases (family_id, created_at, id);
CREATE INDEX ON purchases (family_id, state, created_at, id);
CREATE INDEX ON purchases (child_id, created_at, id);
CREATE INDEX ON purchases (reward_id);
CREATE INDEX ON purchases (refunded_by) WHERE refunded_by IS NOT NULL;

CREATE TABLE star_transactions (
    id            entity_id PRIMARY KEY,
    child_id      entity_id NOT NULL REFERENCES members ON DELETE CASCADE,
    amount        integer NOT NULL CHECK (amount <> 0),
    balance_after integer NOT NULL CHECK (balance_after >= 0),
    kind          text NOT NULL CHECK (kind IN ('task', 'bonus', 'penalty', 'purchase', 'refund')),
    ref_id        entity_id, -- The instance or the purchase.
    title         text NOT NULL,
    icon          text NOT NULL,
    reason        text NOT NULL,
    parent_id     entity_id REFERENCES members ON DELETE SET NULL,
    created_at    timestamptz NOT NULL
);
CREATE INDEX ON star_transactions (child_id, created_at, id);
CREATE INDEX ON star_transactions (parent_id) WHERE parent_id IS NOT NULL;
CREATE UNIQUE INDEX star_transactions_once ON star_transactions (ref_id, kind) WHERE ref_id IS NOT NULL;

-- Derived from instances by package progress. ordinal counts the child's days through date that are not empty.
CREATE TABLE child_days (
    child_id entity_id NOT NULL REFERENCES members ON DELETE CASCADE,
    date     date NOT NULL,
    status   text NOT NULL CHECK (status IN ('empty', 'complete', 'broken', 'undecided')),
    ordinal  integer NOT NULL DEFAULT 0,
    PRIMARY KEY (child_id, date)
);
CREATE INDEX child_days_broken ON child_days (child_id, date) WHERE status = 'broken';
CREATE INDEX child_days_between_runs ON child_days (child_id, date) WHERE status IN ('broken', 'undecided');

CREATE TABLE earned_achievements (
    child_id       entity_id NOT NULL REFERENCES members ON DELETE CASCADE,
    achievement_id text NOT NULL,
    earned_at      timestamptz NOT NULL,
    is_seen        boolean NOT NULL,
    PRIMARY KEY (child_id, achievement_id)
);

CREATE TABLE feed_events (
    id             entity_id PRIMARY KEY,
    family_id      entity_id NOT NULL REFERENCES families ON DELETE CASCADE,
    child_id       entity_id NOT NULL REFERENCES members ON DELETE CASCADE,
    type           text NOT NULL CHECK (type IN ('completion', 'achievement', 'purchase', 'adjustment')),
    ref_id         entity_id, -- The instance or the purchase.
    title          text NOT NULL DEFAULT '',
    icon           text NOT NULL DEFAULT '',
    amount         integer NOT NULL DEFAULT 0,
    achievement_id text NOT NULL DEFAULT '',
    reason         text NOT NULL DEFAULT '',
    parent_id      entity_id REFERENCES members ON DELETE SET NULL,
    created_at     timestamptz NOT NULL
);
CREATE INDEX ON feed_events (family_id, created_at, id);
CREATE INDEX ON feed_events (child_id, created_at, id);
CREATE INDEX ON feed_events (parent_id) WHERE parent_id IS NOT NULL;

-- scope_id is the family or the account that owns the key. The foreign keys name whose data the
-- response holds, so that it is deleted with them.
CREATE TABLE idempotency_records (
    scope_id     entity_id NOT NULL,
    key          text COLLATE "C" NOT NULL,
    request_hmac bytea NOT NULL,
    response     bytea NOT NULL,
    family_id    entity_id REFERENCES families ON DELETE CASCADE,
    account_id   entity_id REFERENCES accounts ON DELETE CASCADE,
    child_id     entity_id REFERENCES members ON DELETE CASCADE,
    created_at   timestamptz NOT NULL,
    PRIMARY KEY (scope_id, key)
);
CREATE INDEX ON idempotency_records (family_id);
CREATE INDEX ON idempotency_records (account_id) WHERE account_id IS NOT NULL;
CREATE INDEX ON idempotency_records (child_id) WHERE child_id IS NOT NULL;
CREATE INDEX ON idempotency_records (created_at);

CREATE TABLE rate_limits (
    key_hmac       bytea PRIMARY KEY,
    attempt_count  integer NOT NULL,
    window_ends_at timestamptz NOT NULL
);
CREATE INDEX ON rate_limits (window_ends_at);

-- +goose Down
DROP TABLE rate_limits, idempotency_records, feed_events, earned_achievements, star_transactions, purchases, goals,
    rewards, photos, instances, tasks, device_tokens, sessions, join_requests, members, families, password_resets,
    child_days, accounts;
DROP DOMAIN entity_id;
