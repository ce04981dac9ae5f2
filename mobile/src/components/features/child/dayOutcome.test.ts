import { buildInstance } from '../../../testing';
import { getDayOutcome } from './dayOutcome';

const buildEntry = (status, fields) => ({ instance: buildInstance(fields), status });
const buildOptionalEntry = (status) => buildEntry(status, { assignmentMode: 'first_to_finish' });
const APPROVED = buildEntry('approved');

it.each([
  ['every task is approved', [APPROVED], 'approved'],
  ['a task is pending', [APPROVED, buildEntry('pending')], 'waiting'],
  ['a task is open', [APPROVED, buildEntry('open')], undefined],
  ['a first-to-finish task is open', [APPROVED, buildOptionalEntry('open')], 'optionalLeft'],
  ['a first-to-finish task can be resubmitted', [APPROVED, buildOptionalEntry('rejected')], 'optionalLeft'],
  ['a sibling has claimed the first-to-finish task', [APPROVED, buildOptionalEntry('claimed')], 'approved'],
  ['the only task is optional and open', [buildOptionalEntry('open')], undefined],
  ['there is no task', [], undefined],
])('derives the outcome when %s', (_description, today, expected) => {
  expect(getDayOutcome({ today, earlier: [] })).toBe(expected);
});

it.each([
  ['queued', 'waiting'],
  ['rejected', undefined],
])('includes a %s task of an earlier date', (status, expected) => {
  expect(getDayOutcome({ today: [APPROVED], earlier: [buildEntry(status)] })).toBe(expected);
});
