import { readFileSync } from 'node:fs';
import path from 'node:path';

import { load } from 'js-yaml';

import { PIN_LENGTH } from '../components/ui';
import { EMAIL_PATTERN, LIMITS } from './limits';

const { schemas } = load(readFileSync(path.join(__dirname, '../../../backend/api/openapi.yaml'), 'utf8')).components;

const schemasByLimitName = {
  name: schemas.Name,
  email: schemas.Email,
  newPassword: schemas.NewPassword,
  birthYear: schemas.MemberInput.properties.birthYear,
  taskDescription: schemas.TaskInput.properties.description,
  taskSteps: schemas.Steps,
  taskStars: schemas.TaskInput.properties.stars,
  reminderMinutes: schemas.TaskInput.properties.reminderMinutes,
  monthDay: schemas.TaskInput.properties.monthDay,
  reviewNote: schemas.Review.properties.note,
  batchApproval: schemas.BatchApproval.properties.submissions,
  rewardCost: schemas.RewardInput.properties.cost,
  rewardStock: schemas.RewardInput.properties.stock,
  adjustmentAmount: schemas.AdjustmentInput.properties.amount,
  adjustmentReason: schemas.AdjustmentInput.properties.reason,
};

it.each(Object.entries(LIMITS))('has the limits of the OpenAPI file for %s', (name, actual) => {
  const { minimum, minLength, maximum, maxLength, maxItems } = schemasByLimitName[name];

  expect({ min: minimum ?? minLength, max: maximum ?? maxLength ?? maxItems }).toMatchObject(actual);
});

it('has the e-mail pattern of the OpenAPI file', () => {
  expect(EMAIL_PATTERN.source).toBe(schemas.Email.pattern);
});

it('has the PIN length of the OpenAPI file', () => {
  expect(`^[0-9]{${PIN_LENGTH}}$`).toBe(schemas.Pin.pattern);
});
