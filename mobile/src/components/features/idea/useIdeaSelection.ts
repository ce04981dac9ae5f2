import { useState } from 'react';

import { useChildren } from '../../../hooks/useMe';
import { useRewards } from '../../../hooks/useRewards';
import { useTasks } from '../../../hooks/useTasks';
import { useToday } from '../../../hooks/useToday';
import { hasReward, hasTask, type IdeaInputs } from '../../../services/ideas';
import { toggleItem } from '../../../utils/lists';
import { buildTaskInput } from '../task/taskInput';
import { useOverdueCheck } from '../task/useOverdueCheck';
import { REWARD_IDEAS, TASK_IDEAS, type RewardIdea, type TaskIdea } from './catalog';
import type { IdeaState } from './IdeaRow';
import { buildRewardIdeaInput, getTaskIdeaValues } from './ideas';

interface IdeaSelection {
  /** An idea that is selected for several children is one task. */
  inputs: IdeaInputs;
  getTaskState: (idea: TaskIdea, childId: string) => IdeaState;
  getRewardState: (idea: RewardIdea) => IdeaState;
  toggleTask: (idea: TaskIdea, childId: string) => void;
  toggleReward: (idea: RewardIdea) => void;
}

/** Tasks are selected per child, and rewards for the whole family. */
export function useIdeaSelection(): IdeaSelection {
  const today = useToday().data?.date;
  const childIds = useChildren().map(({ id }) => id);
  const tasks = useTasks().data ?? [];
  const rewards = useRewards().data ?? [];
  const isOverdueOnCreation = useOverdueCheck();
  const [childIdsByTaskIdea, setChildIdsByTaskIdea] = useState<Partial<Record<TaskIdea['id'], string[]>>>({});
  const [rewardIdeas, setRewardIdeas] = useState<RewardIdea[]>([]);

  function getTaskState(idea: TaskIdea, childId: string): IdeaState {
    if (hasTask(tasks, getTaskIdeaValues(idea).title, childId)) return 'added';
    return childIdsByTaskIdea[idea.id]?.includes(childId) ? 'selected' : 'unselected';
  }

  function getRewardState(idea: RewardIdea): IdeaState {
    if (hasReward(rewards, buildRewardIdeaInput(idea).title)) return 'added';
    return rewardIdeas.includes(idea) ? 'selected' : 'unselected';
  }

  const taskInputs = TASK_IDEAS.filter(({ id }) => id in childIdsByTaskIdea).flatMap((idea) => {
    const values = getTaskIdeaValues(idea);
    const assigneeIds = childIds.filter((childId) => getTaskState(idea, childId) === 'selected');
    if (assigneeIds.length === 0) return [];
    return buildTaskInput({ ...values, assigneeIds, startsTomorrow: isOverdueOnCreation(values) }, today);
  });

  return {
    inputs: {
      tasks: taskInputs,
      rewards: REWARD_IDEAS.filter((idea) => getRewardState(idea) === 'selected').map(buildRewardIdeaInput),
    },
    getTaskState,
    getRewardState,
    toggleTask: ({ id }, childId) =>
      setChildIdsByTaskIdea((current) => ({ ...current, [id]: toggleItem(current[id] ?? [], childId) })),
    toggleReward: (idea) => setRewardIdeas((current) => toggleItem(current, idea)),
  };
}
