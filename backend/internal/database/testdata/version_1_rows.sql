-- Rows for every table of schema version 1. It is Monday 2027-03-01 in New York. Mia completed her task on
-- Sunday and spent the stars, and today's submission is pending.
INSERT INTO accounts VALUES
    ('alex', 'alex@example.com', 'set by the test', true, NULL, '2027-02-28 12:00Z'),
    ('sam', 'sam@example.com', 'unused', true, NULL, '2027-02-28 12:00Z');
INSERT INTO password_resets VALUES ('sam', 'code hash', 1, '2027-03-01 13:10Z');
INSERT INTO families VALUES
    ('parkers', 'The Parkers', 'America/New_York', 'K7M4QX', '2027-03-07 12:00Z', '2027-03-01', '2027-03-02 05:00Z',
        '2027-02-28 12:00Z');
INSERT INTO members VALUES
    ('dad', 'parkers', 'parent', 'Alex', 'owl', NULL, 'alex', true, 'PIN hash', 0, NULL, false, 0, 0, 0, 0, 0, 1,
        '2027-02-28 12:00Z'),
    ('mia', 'parkers', 'child', 'Mia', 'fox', 2019, NULL, false, '', 0, NULL, false, 2, 5, 1, 1, 1, 1,
        '2027-02-28 12:00Z');
INSERT INTO join_requests VALUES ('request', 'parkers', 'sam', 'Sam', 'bear', 'PIN hash', '2027-02-28 13:00Z');
INSERT INTO sessions VALUES ('tablet', NULL, 'parkers', 'iPad', '["mia"]', false, 0, '2027-02-28 13:00Z', '2027-03-01 12:00Z');
INSERT INTO device_tokens VALUES ('tablet', 'mia', 'push token', 'ios');
INSERT INTO tasks VALUES
    ('teeth', 'parkers', 'Brush teeth', 'Two minutes', 'toothbrush', 5, '["mia"]', false, '19:00', 'daily', '[]',
        '2027-02-28', NULL, 15, true, 'dad', '2027-02-28 12:00Z');

INSERT INTO instances
SELECT 'teeth-' || date, 'parkers', 'teeth', 'mia', date, (date + time '19:00') AT TIME ZONE 'America/New_York', '19:00',
    'open', 'Brush teeth', 'Two minutes', 'toothbrush', 5, false, 15, false, date, date, false, NULL, false, NULL, NULL, ''
FROM (SELECT date '2027-02-28' + day_index AS date FROM generate_series(0, 15) AS day_index) AS dates;
UPDATE instances
SET state = 'approved', submitted_at = '2027-02-28 14:00Z', reviewed_at = '2027-02-28 15:00Z', reviewed_by = 'dad'
WHERE date = '2027-02-28';
UPDATE instances SET state = 'pending', submitted_at = '2027-03-01 12:00Z' WHERE date = '2027-03-01';

INSERT INTO photos VALUES ('photo', 'photos/photo.jpg', 'teeth-2027-03-01', 'tablet', 'camera', true, '2027-03-01 12:00Z');
INSERT INTO rewards VALUES ('sticker', 'parkers', 'Sticker', 'gift', 3, 4, true, true, '2027-02-28 12:00Z');
INSERT INTO goals VALUES ('mia', 'sticker', '2027-02-28 17:00Z');
INSERT INTO purchases VALUES
    ('purchase', 'parkers', 'sticker', 'mia', 'Sticker', 'gift', 3, 'bought', NULL, '2027-02-28 16:00Z');
INSERT INTO star_transactions VALUES
    ('earned', 'mia', 5, 5, 'task', 'teeth-2027-02-28', 'Brush teeth', 'toothbrush', '', NULL, '2027-02-28 15:00Z'),
    ('spent', 'mia', -3, 2, 'purchase', 'purchase', 'Sticker', 'gift', '', NULL, '2027-02-28 16:00Z');
INSERT INTO child_days VALUES ('mia', '2027-02-28', 'complete', 1), ('mia', '2027-03-01', 'undecided', 2);
INSERT INTO earned_achievements VALUES ('mia', 'tasks_1', '2027-02-28 15:00Z', true);
INSERT INTO feed_events VALUES
    ('earned', 'parkers', 'mia', 'completion', 'teeth-2027-02-28', 'Brush teeth', 'toothbrush', 5, '', '', NULL,
        '2027-02-28 15:00Z');
INSERT INTO idempotency_records VALUES ('parkers', 'key', 'request HMAC', '{}', 'parkers', NULL, 'mia', '2027-02-28 16:00Z');
INSERT INTO rate_limits VALUES ('key HMAC', 1, '2027-03-01 13:10Z');
