package export

const (
	ofFamily   = "family_id = ?"
	ofChildren = "child_id = ANY (ARRAY(SELECT id FROM members WHERE family_id = ?))"
)

// table is one array of the JSON export.
type table struct {
	key  string
	name string
	// filter takes the family's ID.
	filter string
	// order follows an index, so that PostgreSQL need not sort the history.
	order string
	// columns is an allowlist, so that a secret in a new column is not exported by default.
	columns string
}

var tables = []table{
	{
		key: "families", name: "families", filter: "id = ?", order: "id",
		columns: "id name timezone created_at",
	},
	{
		key: "members", name: "members", filter: ofFamily, order: "created_at, id",
		columns: `id role display_name avatar birth_year is_owner purchase_pin_required picture_mode star_balance xp
			approved_count current_streak longest_streak created_at`,
	},
	{
		key: "devices", name: "sessions", filter: ofFamily, order: "created_at, id",
		columns: "name allowed_child_ids created_at last_seen_at",
	},
	{
		key: "tasks", name: "tasks", filter: ofFamily, order: "active, created_at, id",
		columns: `id title description icon stars assignee_ids photo_required due_time repeat repeat_days start_date
			deadline_date interval_weeks month_day assignment_mode auto_approve steps reminder_minutes active
			created_by created_at`,
	},
	{
		key: "instances", name: "instances", filter: ofFamily, order: "date, id",
		columns: `id task_id child_id date due_at due_time state title description icon stars photo_required
			reminder_minutes is_one_off first_submit_date last_submit_date submitted_at sent_late reviewed_at
			reviewed_by review_note assignment_mode is_excused day_off_reason auto_approve steps reversal_count`,
	},
	{
		key: "daysOff", name: "days_off", filter: ofFamily, order: "id",
		columns: "id child_id reason start_date end_date interval_weeks",
	},
	{
		key: "rewards", name: "rewards", filter: ofFamily, order: "active, created_at, id",
		columns: "id title icon cost stock handover child_ids active created_at",
	},
	{
		key: "goals", name: "goals", filter: ofChildren, order: "child_id",
		columns: "child_id reward_id set_at",
	},
	{
		key: "purchases", name: "purchases", filter: ofFamily, order: "created_at, id",
		columns: "id reward_id child_id title icon cost state refunded_by created_at",
	},
	{
		key: "starTransactions", name: "star_transactions", filter: ofChildren, order: "child_id, created_at, id",
		columns: "id child_id amount balance_after kind ref_id revision title icon reason parent_id created_at",
	},
	{
		key: "earnedAchievements", name: "earned_achievements", filter: ofChildren, order: "child_id, achievement_id",
		columns: "child_id achievement_id earned_at",
	},
	{
		key: "feedEvents", name: "feed_events", filter: ofFamily, order: "created_at, id",
		columns: "id child_id type ref_id title icon amount achievement_id reason parent_id created_at",
	},
}
