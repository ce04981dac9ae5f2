import { buildChild, buildTask } from '../../../testing';
import { getNewTaskValues, getTaskValues } from './taskForm';
import { buildTaskInput, canStartTomorrow } from './taskInput';

const TUESDAY = '2027-01-12';
const SATURDAY = '2027-01-16';
const newValues = getNewTaskValues([buildChild()]);

describe('canStartTomorrow', () => {
  it.each([
    [{ repeat: 'daily' }, TUESDAY, true],
    [{ repeat: 'daily', deadlineDate: TUESDAY }, TUESDAY, false],
    [{ repeat: 'weekdays' }, TUESDAY, true],
    [{ repeat: 'weekdays' }, SATURDAY, false],
    [{ repeat: 'weekly', repeatDays: [2] }, TUESDAY, true],
    [{ repeat: 'weekly', repeatDays: [3] }, TUESDAY, false],
    [{ repeat: 'none' }, TUESDAY, true],
    [{ repeat: 'none', deadlineDate: SATURDAY }, TUESDAY, false],
  ])('for %j on %s is %s', (values, today, expected) => {
    expect(canStartTomorrow({ ...newValues, ...values }, today)).toBe(expected);
  });
});

describe('buildTaskInput', () => {
  it("starts on the day after the family's date", () => {
    expect(buildTaskInput({ ...newValues, startsTomorrow: true }, '2027-01-31').startDate).toBe('2027-02-01');
  });

  it('keeps a reminder of 0 minutes', () => {
    expect(buildTaskInput({ ...newValues, reminderMinutes: 0 }, TUESDAY).reminderMinutes).toBe(0);
  });

  it('omits the weekdays unless the task is weekly', () => {
    expect(buildTaskInput({ ...newValues, repeatDays: [1] }, TUESDAY).repeatDays).toBeUndefined();
  });

  it('dates an old repeating task today when it becomes a one-off', () => {
    const task = buildTask({ startDate: '2026-12-01' });

    expect(buildTaskInput({ ...getTaskValues(task), repeat: 'none' }, TUESDAY, task).startDate).toBe(TUESDAY);
  });

  it('does not restart an ended one-off that is edited', () => {
    const task = buildTask({ repeat: 'none', startDate: '2026-12-01' });

    expect(buildTaskInput(getTaskValues(task), TUESDAY, task).startDate).toBeUndefined();
  });
});
