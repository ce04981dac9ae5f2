import { apiStub, buildInstance, buildPage } from '../testing';
import { fetchSchedule } from './schedule';

const DAYS = [
  { date: '2027-01-12', endsAt: '2027-01-13T05:00:00Z' },
  { date: '2027-01-13', endsAt: '2027-01-14T05:00:00Z' },
];

beforeEach(() => apiStub.respond('GET /families/family-1/days', buildPage(DAYS)));

it('requests no instances before today', async () => {
  apiStub.respond('GET /instances', buildPage([]));

  await fetchSchedule('family-1', {});

  expect(apiStub.getRequests('GET /instances')).toMatchObject([{ params: { from: '2027-01-12' } }]);
});

describe('with more instances than the cache holds', () => {
  const fullPage = buildPage(Array(100).fill(buildInstance({ date: '2027-01-13' })), 'next');

  beforeEach(() => apiStub.respond('GET /instances', fullPage));

  it('stops at 500 instances', async () => {
    expect((await fetchSchedule('family-1', {})).instances).toHaveLength(500);
  });

  it('omits the day that is incomplete', async () => {
    expect((await fetchSchedule('family-1', {})).days).toEqual([DAYS[0]]);
  });
});
