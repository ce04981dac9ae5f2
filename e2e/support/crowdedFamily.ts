import type { Schemas } from './api';
import type { TestFamily } from './family';
import { FAMILY_TIMEZONE } from './time';

/** Texts at the limits of the layouts. Each `longest` has the maximum of 60 characters. */
export const LONG_TEXTS = {
  familyName: 'Die Großfamilie Leutheusser-Schnarrenberger aus Unterhaching',
  childNames: {
    longest: 'Maximiliane-Charlotte Wilhelmina Leutheusser-Schnarrenberger',
    longWord: 'Konstantinopolitanus',
  },
  taskTitles: {
    longest: 'Geschirrspülmaschine ausräumen und Besteckschubladen wischen',
    longWord: 'Meerschweinchenkäfigreinigung',
    rejected: 'Hausaufgabenheft unterschreiben lassen',
    approved: 'Frühstückstisch abräumen',
  },
  rewardTitles: {
    longest: 'Ein ganzer Samstagnachmittag im Freizeitpark mit Zuckerwatte',
    longWord: 'Gutenachtgeschichtenverlängerung',
  },
  rejectionNote:
    'Die Unterschrift auf der Elternabendeinladung fehlt noch, bitte schau noch einmal im Schulranzen nach.',
};

interface CrowdedFamily {
  /** The child named `LONG_TEXTS.childNames.longest`, who has a task in each state, 1,240 stars and a purchase. */
  child: Schemas['Member'];
  /** All six children, starting with Mia. */
  childIds: string[];
}

async function addTasks(family: TestFamily, { child, childIds: assigneeIds }: CrowdedFamily): Promise<void> {
  const { longest, longWord, rejected, approved } = LONG_TEXTS.taskTitles;
  await family.addTask({ title: longest, icon: 'plate', stars: 100, assigneeIds, photoRequired: true });
  await family.addTask({ title: longWord, icon: 'teddy', assigneeIds, repeat: 'weekly', repeatDays: [1, 2, 4, 6] });
  await family.addTask({ title: rejected, stars: 12, assigneeIds, repeat: 'weekdays' });
  await family.addTask({ title: approved, icon: 'bed', dueTime: '08:00', assigneeIds });
  await family.completeTask(approved, child.id);
  await family.submitTask(longest, child.id);
  await family.submitTask(rejected, child.id);
  await family.reviewTask(rejected, { decision: 'reject', note: LONG_TEXTS.rejectionNote }, child.id);
}

async function addRewards(family: TestFamily, childId: string): Promise<void> {
  const { longest, longWord } = LONG_TEXTS.rewardTitles;
  await family.addReward({ title: longest, icon: 'ferris-wheel', cost: 10_000, stock: 2 });
  const reward = await family.addReward({ title: longWord, icon: 'ice-cream', cost: 30, handover: true });
  for (const amount of [500, 500, 265]) await family.grantStars(amount, childId);
  await family.api.POST('/purchases', { body: { rewardId: reward.id, childId, expectedCost: reward.cost } });
}

/** Extends `family` to six children with long names, four tasks for all of them, and two rewards. */
export async function arrangeCrowdedFamily(family: TestFamily): Promise<CrowdedFamily> {
  const body = { name: LONG_TEXTS.familyName, timezone: FAMILY_TIMEZONE };
  await family.api.PUT('/families/{id}', { params: { path: { id: family.id } }, body });
  const child = await family.addChild(LONG_TEXTS.childNames.longest, 'unicorn');
  const otherChildren = [
    await family.addChild(LONG_TEXTS.childNames.longWord, 'dinosaur'),
    await family.addChild('María de los Ángeles', 'rabbit'),
    await family.addChild('Leo', 'panda'),
    await family.addChild('Bo', 'penguin'),
  ];
  const crowdedFamily = { child, childIds: [family.childId, child.id, ...otherChildren.map(({ id }) => id)] };
  await addTasks(family, crowdedFamily);
  await addRewards(family, child.id);
  await family.skipCelebrations(child.id);
  return crowdedFamily;
}
