import type { TestFamily } from './family';

/** Adds Leo and six tasks. Mia has one approved, one rejected and one pending; Leo has one approved and one pending. */
export async function arrangeBusyDay(family: TestFamily): Promise<void> {
  const leo = await family.addChild('Leo', 'panda');
  const assigneeIds = [family.childId, leo.id];
  await family.addTask({ title: 'Make your bed', icon: 'bed', stars: 4, dueTime: '08:00', assigneeIds });
  await family.addTask({ title: 'Brush teeth', icon: 'toothbrush', dueTime: '19:30', assigneeIds });
  await family.addTask({ title: 'Tidy your toys', icon: 'teddy', stars: 8, photoRequired: true });
  await family.addTask({ title: 'Pack school bag', icon: 'backpack', stars: 4, assigneeIds: [leo.id] });
  await family.addTask({ title: 'Feed Biscuit', icon: 'dog', repeat: 'weekly', repeatDays: [2, 4, 6] });
  await family.addTask({ title: 'Science project', icon: 'books', repeat: 'none', deadlineDate: '2027-01-22' });
  await family.completeTask('Make your bed');
  await family.completeTask('Make your bed', leo.id);
  await family.submitTask('Brush teeth');
  await family.reviewTask('Brush teeth', { decision: 'reject', note: 'Missed back teeth' });
  await family.submitTask('Tidy your toys');
  await family.submitTask('Pack school bag', leo.id);
}
