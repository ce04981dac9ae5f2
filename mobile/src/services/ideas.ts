import type { Reward, RewardInput, Task, TaskInput } from '../types';
import type { RequestOptions } from './client';
import { createReward, fetchRewards } from './rewards';
import { createTask, fetchTasks } from './tasks';

export interface IdeaInputs {
  tasks: TaskInput[];
  rewards: RewardInput[];
}

function isSameTitle(first: string, second: string): boolean {
  return first.toLowerCase() === second.toLowerCase();
}

export function hasTask(tasks: Task[], title: string, childId: string): boolean {
  return tasks.some((task) => isSameTitle(task.title, title) && task.assigneeIds.includes(childId));
}

export function hasReward(rewards: Reward[], title: string): boolean {
  return rewards.some((reward) => isSameTitle(reward.title, title));
}

/**
 * Creates what the family does not have yet, so that a retry adds nothing twice, also with a changed selection.
 * The idempotency keys cover a request that the server is still processing when the retry reads the lists.
 */
export async function createMissingIdeas(inputs: IdeaInputs, { idempotencyKey }: RequestOptions): Promise<void> {
  const [tasks, rewards] = await Promise.all([fetchTasks({}), fetchRewards(undefined, {})]);

  for (const [index, input] of inputs.tasks.entries()) {
    const assigneeIds = input.assigneeIds.filter((childId) => !hasTask(tasks, input.title, childId));
    if (assigneeIds.length > 0) {
      await createTask({ ...input, assigneeIds }, { idempotencyKey: `${idempotencyKey}.task.${index}` });
    }
  }
  for (const [index, input] of inputs.rewards.entries()) {
    if (!hasReward(rewards, input.title)) {
      await createReward(input, { idempotencyKey: `${idempotencyKey}.reward.${index}` });
    }
  }
}
