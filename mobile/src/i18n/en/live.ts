export const live = {
  review_pending: 'A finished task is ready for review',
  purchase_to_deliver: 'A new reward is waiting to be handed over',
  device_joined: 'A new device joined your family',
  join_requested: 'Someone asks to join as a parent',
  pin_locked: 'A parent PIN was locked after too many wrong tries',
  child_deleted: "A child's profile was deleted",
} as const;
