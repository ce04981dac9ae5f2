import { buildChildToday, buildInstance, buildToday } from '../testing';
import { buildChildDay } from './childDay';

const tuesday = buildInstance({ id: 'tuesday' });
const wednesday = buildInstance({ id: 'wednesday', date: '2027-01-13' });
const schedule = {
  days: [
    { date: '2027-01-12', endsAt: '2027-01-13T05:00:00Z' },
    { date: '2027-01-13', endsAt: '2027-01-14T05:00:00Z' },
  ],
  instances: [tuesday, wednesday, buildInstance({ id: 'sibling', childId: 'leo', date: '2027-01-13' })],
};

function buildDay(localTime, child = { instances: [tuesday] }, submissions = []) {
  const today = buildToday({ children: [buildChildToday(child)] });
  const nowMs = Date.parse(`${localTime}:00-05:00`);
  return buildChildDay({ today, schedule, submissions, withdrawals: [], childId: 'mia', nowMs });
}

const summarizeEntries = (entries) => entries.map(({ instance, status }) => `${instance.id} ${status}`);

it.each([
  ['2027-01-12T18:59', 'tuesday open'],
  ['2027-01-12T19:00', 'tuesday overdue'],
  ['2027-01-12T23:59', 'tuesday overdue'],
  ['2027-01-13T00:00', 'wednesday open'],
])('lists at %s only "%s"', (localTime, expected) => {
  expect(summarizeEntries(buildDay(localTime).today)).toEqual([expected]);
});

it('has no day after the end of the schedule', () => {
  expect(buildDay('2027-01-14T00:00')).toBeUndefined();
});

it('lists what needs the child first', () => {
  const instances = ['approved', 'pending', 'open', 'rejected'].map((state) => buildInstance({ id: state, state }));

  const actual = buildDay('2027-01-12T09:00', { instances }).today.map(({ status }) => status);

  expect(actual).toEqual(['rejected', 'open', 'pending', 'approved']);
});

it('keeps an unsent submission visible after midnight', () => {
  const actual = buildDay('2027-01-13T07:00', undefined, [{ instance: tuesday }]);

  expect(summarizeEntries(actual.earlier)).toEqual(['tuesday queued']);
});

it("omits a sibling's unsent submission", () => {
  const actual = buildDay('2027-01-12T09:00', {}, [{ instance: buildInstance({ childId: 'leo' }) }]);

  expect(actual.today).toEqual([]);
});

it.each([
  ['2027-01-12T23:59', ['monday rejected']],
  ['2027-01-13T00:00', []],
])("lists Monday's instance, rejected on Tuesday, at %s as %j", (localTime, expected) => {
  const monday = buildInstance({ id: 'monday', date: '2027-01-11', state: 'rejected', lastSubmitDate: '2027-01-12' });

  expect(summarizeEntries(buildDay(localTime, { resubmittable: [monday] }).earlier)).toEqual(expected);
});

it('keeps a one-off task under "Coming up" across an offline midnight', () => {
  const friday = buildInstance({ id: 'friday', date: '2027-01-15', firstSubmitDate: '2027-01-12' });

  expect(summarizeEntries(buildDay('2027-01-13T07:00', { comingUp: [friday] }).comingUp)).toEqual(['friday open']);
});
