/** The input limits of backend/api/openapi.yaml that forms repeat. A test compares the two. */
export const LIMITS = {
  name: { min: 1, max: 60 },
  email: { max: 254 },
  newPassword: { min: 8, max: 72 },
  birthYear: { min: 1990 },
  taskDescription: { max: 300 },
  taskSteps: { max: 10 },
  taskStars: { min: 1, max: 100 },
  reminderMinutes: { min: 0, max: 1440 },
  monthDay: { min: 1, max: 31 },
  reviewNote: { max: 200 },
  batchApproval: { max: 100 },
  rewardCost: { min: 1, max: 10000 },
  rewardStock: { min: 0, max: 10000 },
  adjustmentAmount: { min: 1, max: 500 },
  adjustmentReason: { min: 1, max: 200 },
} as const;

export const EMAIL_PATTERN = /^[^@\s]+@[^@\s]+\.[^@\s]+$/;
