import type { ChildToday, Device, Family, Instance, Me, Member, Page, Reward, Task, Today } from '../types';

export const SESSION_TOKEN = 'session-token';
export const PARENT_TOKEN = 'parent-token';

const FAMILY_ID = 'family-1';
const DATE = '2027-01-12';
const CREATED_AT = '2027-01-01T12:00:00Z';
const NO_PROGRESS = { starBalance: 0, xp: 0, level: 1, currentStreak: 0, longestStreak: 0 };
const MIA = { id: 'mia', displayName: 'Mia', avatar: 'fox', ...NO_PROGRESS };
const BRUSH_TEETH = {
  title: 'Brush teeth',
  description: '',
  icon: 'toothbrush',
  stars: 5,
  photoRequired: false,
  dueTime: '19:00',
};

export function buildPage<Item>(items: Item[], nextCursor: string | null = null): Page<Item> {
  return { items, nextCursor };
}

export function buildFamily(overrides: Partial<Family> = {}): Family {
  return { id: FAMILY_ID, name: 'The Parkers', timezone: 'America/New_York', createdAt: CREATED_AT, ...overrides };
}

export function buildChild(overrides: Partial<Member> = {}): Member {
  return {
    ...MIA,
    familyId: FAMILY_ID,
    role: 'child',
    isOwner: false,
    purchasePinRequired: false,
    pictureMode: false,
    ...overrides,
  };
}

export function buildParent(overrides: Partial<Member> = {}): Member {
  return buildChild({ id: 'mom', role: 'parent', displayName: 'Mom', avatar: 'owl', isOwner: true, ...overrides });
}

export function buildDevice(overrides: Partial<Device> = {}): Device {
  return {
    id: 'device-1',
    name: 'Test phone',
    allowedChildIds: null,
    joinedByCode: false,
    needsChildChoice: false,
    isCurrent: true,
    createdAt: CREATED_AT,
    lastSeenAt: CREATED_AT,
    ...overrides,
  };
}

export function buildMe(overrides: Partial<Me> = {}): Me {
  return {
    sessionToken: SESSION_TOKEN,
    family: buildFamily(),
    members: [buildParent(), buildChild()],
    device: buildDevice(),
    ...overrides,
  };
}

export function buildTask(overrides: Partial<Task> = {}): Task {
  return {
    ...BRUSH_TEETH,
    id: 'task-1',
    familyId: FAMILY_ID,
    autoApprove: false,
    assigneeIds: [MIA.id],
    repeat: 'daily',
    repeatDays: [],
    startDate: DATE,
    active: true,
    ...overrides,
  };
}

export function buildInstance(overrides: Partial<Instance> = {}): Instance {
  const date = overrides.date ?? DATE;
  return {
    ...BRUSH_TEETH,
    id: 'instance-1',
    taskId: 'task-1',
    childId: MIA.id,
    date,
    dueAt: `${date}T19:00:00-05:00`,
    state: 'open',
    firstSubmitDate: date,
    lastSubmitDate: date,
    sentLate: false,
    ...overrides,
  };
}

export function buildChildToday(overrides: Partial<ChildToday> = {}): ChildToday {
  const instances = overrides.instances ?? [];
  return {
    ...MIA,
    doneCount: instances.filter(({ state }) => state === 'approved').length,
    totalCount: instances.length,
    pendingCount: instances.filter(({ state }) => state === 'pending').length,
    hasTasks: instances.length > 0,
    instances,
    resubmittable: [],
    comingUp: [],
    celebrations: { achievementIds: [] },
    ...overrides,
  };
}

export function buildToday(overrides: Partial<Today> = {}): Today {
  return {
    date: DATE,
    time: '09:41',
    now: `${DATE}T14:41:00Z`,
    dayEndsAt: '2027-01-13T05:00:00Z',
    children: [buildChildToday()],
    ...overrides,
  };
}

export function buildReward(overrides: Partial<Reward> = {}): Reward {
  return {
    id: 'reward-1',
    familyId: FAMILY_ID,
    title: 'Ice cream',
    icon: 'ice-cream',
    cost: 20,
    stock: null,
    handover: false,
    active: true,
    ...overrides,
  };
}
