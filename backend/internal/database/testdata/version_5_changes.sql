-- Values for the tables and columns that versions 2 to 5 have added to those of version_1_rows.sql.
UPDATE families SET has_days_off = true;
INSERT INTO days_off VALUES ('away', 'parkers', 'mia', 'other_home', '2027-03-06', '2027-03-07', 2);
UPDATE members SET picture_mode = true WHERE id = 'mia';
UPDATE rewards SET child_ids = '["mia"]';
UPDATE tasks SET auto_approve = true, steps = '["Top", "Bottom"]';
UPDATE instances SET auto_approve = true, steps = '["Top", "Bottom"]';
UPDATE instances SET day_off_reason = 'other_home' WHERE date BETWEEN '2027-03-06' AND '2027-03-07';
UPDATE instances SET is_excused = true WHERE date = '2027-03-02';
UPDATE instances SET reversal_count = 1 WHERE date = '2027-03-01';
INSERT INTO star_transactions VALUES
    ('undone', 'mia', 5, 7, 'task', 'teeth-2027-03-01', 'Brush teeth', 'toothbrush', '', NULL, '2027-03-01 12:10Z', 0),
    ('reversal', 'mia', -5, 2, 'reversal', 'teeth-2027-03-01', 'Brush teeth', 'toothbrush', '', 'dad', '2027-03-01 12:20Z', 0);
INSERT INTO parent_token_revocations VALUES ('tablet', 'dad');
