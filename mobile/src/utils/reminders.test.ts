import { buildChildToday, buildInstance, buildToday } from '../testing';
import { planReminders } from './reminders';

const instance = buildInstance({ reminderAt: '2027-01-12T23:45:00Z' });

function planForInstances(instances, overrides = {}) {
  return planReminders({
    today: buildToday({ children: [buildChildToday({ instances })] }),
    schedule: undefined,
    submissions: [],
    withdrawals: [],
    isEnabledByChildId: { mia: true },
    nowMs: Date.parse('2027-01-12T14:00:00Z'),
    ...overrides,
  });
}

it('names the child and the task', () => {
  expect(planForInstances([instance])).toEqual([
    {
      id: 'instance-1',
      fireAt: '2027-01-12T23:45:00Z',
      title: "Mia, it's time for a task",
      body: expect.stringContaining('Brush teeth is due at'),
      data: { type: 'reminder', childId: 'mia', instanceId: 'instance-1' },
    },
  ]);
});

it.each([
  ['a task without a reminder', buildInstance(), {}],
  ['a pending instance', { ...instance, state: 'pending' }, {}],
  ['a queued instance', instance, { submissions: [{ instance }] }],
  [
    'a withdrawn instance that is queued again',
    { ...instance, state: 'pending' },
    { withdrawals: [{ instance }], submissions: [{ instance }] },
  ],
  ['a withdrawn instance that was approved first', { ...instance, state: 'approved' }, { withdrawals: [{ instance }] }],
  ['a time that has passed', instance, { nowMs: Date.parse('2027-01-12T23:45:00Z') }],
  ['a child who is switched off', instance, { isEnabledByChildId: { mia: false } }],
  ['a child who never used this device', instance, { isEnabledByChildId: { leo: true } }],
])('plans nothing for %s', (_name, candidate, overrides) => {
  expect(planForInstances([candidate], overrides)).toEqual([]);
});

it('plans a pending instance whose withdrawal is queued', () => {
  const actual = planForInstances([{ ...instance, state: 'pending' }], { withdrawals: [{ instance }] });

  expect(actual.map(({ id }) => id)).toEqual(['instance-1']);
});

it('keeps the soonest 60', () => {
  const instances = Array.from({ length: 70 }, (_, index) =>
    buildInstance({
      id: `${index}`,
      date: '2027-01-13',
      reminderAt: new Date(Date.UTC(2027, 0, 13, 12, index)).toJSON(),
    }),
  );

  const actual = planForInstances([], { schedule: { days: [], instances: instances.toReversed() } });

  expect(actual.map(({ id }) => id)).toEqual(instances.slice(0, 60).map(({ id }) => id));
});
