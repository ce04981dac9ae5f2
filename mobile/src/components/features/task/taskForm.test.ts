import { buildChild, buildTask } from '../../../testing';
import { getNewTaskValues, getTaskValues } from './taskForm';

describe('getNewTaskValues', () => {
  it('assigns an only child', () => {
    expect(getNewTaskValues([buildChild()]).assigneeIds).toEqual(['mia']);
  });

  it('assigns no one among several children', () => {
    expect(getNewTaskValues([buildChild(), buildChild({ id: 'leo' })]).assigneeIds).toEqual([]);
  });
});

describe('getTaskValues', () => {
  it('replaces an empty icon with the default', () => {
    expect(getTaskValues(buildTask({ icon: '' })).icon).toBe('sparkles');
  });
});
